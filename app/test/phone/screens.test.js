import { act, fireEvent, screen } from '@testing-library/react-native';
import { TestShop } from '../../../core/test/support/shop';
import { newId } from '../../src/device/ids';
import { t } from '../../src/i18n';
import { go, goBack } from '../../src/navigation/go';
import { openShop, settle } from './support/open-shop';

jest.useFakeTimers();
jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

// Each row of the Repairs list has one of these, and draws it whenever the row is drawn.
const mockPill = jest.fn(() => null);
jest.mock('../../src/components/Pill', () => ({
  ...jest.requireActual('../../src/components/Pill'),
  __esModule: true,
  default: ({ label }) => mockPill(label),
}));

async function stockedShop(locale) {
  const shop = new TestShop();
  await shop.write('editShop', { name: 'Noor Mobile', locale });
  const customer = await shop.addCustomer({ name: 'Ahmed' });
  const item = await shop.addItem({ name: 'A52 screen' });
  const repairs = [];
  for (const model of ['A52', 'A14', 'S23']) repairs.push(await shop.takeIn({ customerId: customer.id, model }));
  const lines = [{ id: newId(), itemId: item.id, qty: 1 }];
  const sale = await shop.write('createSale', { payType: 'debt', customerId: customer.id, lines });
  return { shop, customer, item, repairs, sale };
}

async function press(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await settle();
}

test.each(['en', 'ar'])('every signed-in screen draws in %s', async (locale) => {
  const { shop, customer, item, repairs, sale } = await stockedShop(locale);
  await openShop(shop);
  const tabs = {
    Repairs: /S23/,
    Inventory: /A52 screen/,
    Sales: /A52 screen/,
    Customers: /Ahmed/,
    Reports: t('needsServer'),
    Dashboard: t('openRepairs'),
  };
  for (const [tab, words] of Object.entries(tabs)) {
    await press(t(`tab.${tab}`), 'tab');
    expect(screen.getByText(words)).toBeOnTheScreen();
  }
  const pages = [
    ['RepairDetail', t('timeline'), repairs[0]],
    ['ItemDetail', t('movements'), item],
    ['SaleDetail', t('stillOwed'), sale],
    ['CustomerDetail', t('action.recordPayment'), customer],
    ['NewRepair', t('saveRepair')],
    ['NewSale', t('completeSale')],
    ['Categories', t('action.createCategory')],
    ['Expenses', t('needsServer')],
    ['Alerts', t('alerts')],
    ['Unsent', t('allSent')],
    ['Settings', t('team')],
  ];
  for (const [name, words, record] of pages) {
    act(() => go(name, record && { id: record.id }));
    await settle();
    expect(screen.getByText(words)).toBeOnTheScreen();
    act(goBack);
    await settle();
  }
});

test('a part is added through the phone’s sheet, and queued', async () => {
  const { shop, repairs } = await stockedShop('en');
  const replica = await openShop(shop);
  act(() => go('RepairDetail', { id: repairs[0].id }));
  await settle();
  await press('Add part');
  await press(/A52 screen/);
  await press('Add part');
  expect(screen.getByText('1 × 50.00 SAR')).toBeOnTheScreen();
  expect(replica.writes.map(({ action }) => action)).toEqual(['addPart']);
});

test('a change to one order redraws its row alone', async () => {
  const { shop, repairs } = await stockedShop('en');
  const replica = await openShop(shop);
  await press('Repairs', 'tab');
  mockPill.mockClear();
  const input = { repairId: repairs[1].id, status: 'diagnosing' };
  await act(() => replica.submit({ action: 'moveRepair', input, key: newId() }));
  await settle();
  expect(mockPill.mock.calls).toEqual([['Diagnosing']]);
});
