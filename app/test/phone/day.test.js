import { Platform } from 'react-native';
import { PASSWORD, signIn } from '../../../server/test/support/client';
import { media } from './support/media';
import { phone } from './support/phone';
import { eventually, fill, launch, see, tap, withPhoneAndServer } from './support/running-app';

const server = withPhoneAndServer();
const EMAIL = 'noura@example.com';
const PASSCODE = 'zigzag 2580';
const isAndroid = Platform.OS === 'android';

const storedText = (store) => [...store.values()].join();

const queueIsEmpty = () => eventually(() => expect([...phone.storage.keys()].join()).not.toContain('|write|'));

async function signUpAndSetUp() {
  launch();
  await tap('New here? Sign up');
  await fill({ 'Server address': server.url, 'E-mail': EMAIL, Password: PASSWORD });
  await tap('Create account');
  await tap('Continue');
  await fill({ 'Shop name': 'Noor Mobile' });
  await tap('Continue');
  await tap('Finish');
  await see('14 days left');
}

async function stock(values) {
  await tap('Add item');
  await tap('Parts', 'radio');
  await fill(values);
  await tap('Save');
}

async function takeInThoughKilledBehindTheCamera() {
  await tap('New repair');
  await fill({ Customer: 'Sara Hassan' });
  await tap(/New customer/);
  await fill({ Phone: '0551234567', Brand: 'Samsung', Model: 'A52', 'Reported fault': 'Broken screen' });
  await fill({ Estimate: '150', Deposit: '30' });

  media.allowsCamera = false;
  await tap('Take photo');
  await see(/The camera is not allowed/);
  Object.assign(media, { allowsCamera: true, next: 'killed' });
  await tap('Take photo');
  await eventually(() => expect(media.next).toBeNull());

  launch();
  await see('Your intake is back as you left it');
  // Only Android keeps the picture for an app that it has ended.
  if (!isAndroid) await tap('Take photo');
  await see('Remove photo 1', 'button');
  await fill({ 'Passcode note': PASSCODE });
  await tap('Save repair');
  await see('Share as PDF');
  await see('#1 Samsung A52');
}

async function printAfterCancellingOnce() {
  phone.printer.userCancels = true;
  await tap('Print');
  await eventually(() => expect(phone.printer.dialogs).toBe(1));
  phone.printer.userCancels = false;
  await tap('Print');
  await eventually(() => expect(phone.printer.printed).toHaveLength(1));
  const [{ html, width }] = phone.printer.printed;
  expect(html).toMatch(/Noor Mobile.*#1.*Sara Hassan.*30\.00/s);
  expect(html).not.toContain(PASSCODE);
  expect(width).toBeLessThan(230);
  await tap('Close');
  await tap('Back');
}

async function findByScan() {
  await tap('Repairs', 'tab');
  await tap('Scan a slip or label');
  await eventually(() => media.show('1'));
  await see('#1 Samsung A52', 'heading');
}

async function repairAndDeliver() {
  await tap('Start diagnosis');
  await tap('Start diagnosis');
  await tap('Add finding');
  await tap('Screen', 'radio');
  await tap('Save');
  await tap('Start repair');
  await tap('Start repair');
  await tap('Add part');
  await tap(/A52 screen/);
  await tap('Add part');
  await tap('Mark ready');
  await tap('All fixed, mark ready');
  await tap('Deliver');
  await fill({ 'Paid now': '70' });
  await tap('Deliver');
  await see('Share as PDF');
  await tap('Close');
  await tap('Back');
}

async function sellCable() {
  await tap('Sales', 'tab');
  await tap('New sale');
  await tap('Add to cart');
  await tap(/Cable/);
  await tap('Complete sale');
  await see('Return items');
  await tap('Back');
}

async function sellOfflineAndRestart() {
  await queueIsEmpty();
  phone.isOnline = false;
  await sellCable();
  launch();
  await tap('Offline · 1 waiting');
  await see(/1 × Cable · Total 15\.00 SAR/);
  phone.isOnline = true;
  await tap('Send now');
  await see('Everything is sent');
  await tap('Back');
}

async function switchToArabicAndSignOut() {
  await tap('Settings');
  await tap(/العربية/, 'radio');
  await eventually(() => expect(phone.reloads).toBe(1));
  await tap('الإعدادات');
  await queueIsEmpty();
  await tap('تسجيل الخروج');
  await see('تسجيل الدخول', 'button');
}

test('a whole day on a phone ends with everything on the server, once', async () => {
  await signUpAndSetUp();
  await stock({ Name: 'A52 screen', Cost: '30', Price: '50', Quantity: '3' });
  await stock({ Name: 'Cable', Cost: '5', Price: '15', Quantity: '10' });
  await takeInThoughKilledBehindTheCamera();
  expect(storedText(phone.secureStore)).toContain(PASSCODE);
  expect(storedText(phone.storage)).not.toContain(PASSCODE);
  await printAfterCancellingOnce();
  await findByScan();
  await repairAndDeliver();
  await sellCable();
  await sellOfflineAndRestart();
  await switchToArabicAndSignOut();

  expect(phone).toMatchObject({ reloads: 1, forcesRtl: true });
  expect(phone.secureStore.size).toBe(0);
  const owner = await signIn(server, EMAIL);
  const [repair, ...others] = await owner.list('/repairs');
  expect(others).toEqual([]);
  expect(await owner.get(`/repairs/${repair.id}`)).toMatchObject({
    status: 'delivered',
    laborCents: 100_00,
    findings: [{ area: 'screen', outcome: 'fixed' }],
    parts: [{ name: 'A52 screen', qty: 1 }],
    photos: [{ repairId: repair.id }],
  });
  expect(await owner.list('/customers')).toMatchObject([{ phone: '+966551234567', owedCents: 50_00 }]);
  expect(await owner.list('/sales')).toMatchObject([{ totalCents: 15_00 }, { totalCents: 15_00 }]);
  expect((await owner.list('/items')).map(({ qty }) => qty).sort()).toEqual([2, 8]);
}, 360_000);
