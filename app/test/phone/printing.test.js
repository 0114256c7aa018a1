import * as Print from 'expo-print';
import { Platform } from 'react-native';
import { print, sharePdf } from '../../src/device/printing';
import { phone, resetPhone } from './support/phone';

const page = { html: '<p>Slip</p>', width: 227, height: 500 };
const slip = { ...page, title: 'Intake receipt #1042' };

beforeEach(resetPhone);

test('the dialog gets the slip at its paper size, on Android as a finished PDF', async () => {
  await print(slip);
  expect(phone.printer.printed).toEqual([page]);
  expect(Print.printAsync).toHaveBeenLastCalledWith(Platform.OS === 'android' ? { uri: expect.any(String) } : page);
});

test('closing the dialog is no failure, but anything else is', async () => {
  phone.printer.userCancels = true;
  await expect(print(slip)).resolves.toBeUndefined();
  Print.printAsync.mockRejectedValueOnce(new Error('Jam'));
  await expect(print(slip)).rejects.toThrow('Jam');
});

test('sharing hands over the PDF that was made', async () => {
  await sharePdf(slip);
  expect(phone.shared.map((uri) => phone.printer.pdfs.get(uri))).toEqual([page]);
});
