import { addDemoShop } from '../server/src/demo/demo';
import { call, clientFor } from '../server/test/support/client.js';
import { signIn, tap } from './shop.js';

/** Opens every screen and the main sheets of a demo shop, and calls `visit` on each. */
export async function tour(page, server, { locale, fontScale }, visit) {
  const account = await addDemoShop(server.database, { repairs: 60, seed: 1, now: new Date().toISOString() });
  const { email, password } = account;
  const owner = clientFor(server, (await call(server.url, 'POST', '/auth/signin', { body: { email, password } })).body);
  await owner.write('editShop', { locale, fontScale });
  const first = async (path, wanted = () => true) => {
    const { items } = await owner.get(path);
    return (items.find(wanted) ?? items[0]).id;
  };
  const repair = `/repairs/${await first('/repairs?status=repairing', (order) => order.partsCostCents > 0)}`;
  const stops = {
    dashboard: ['/'],
    repairs: ['/repairs'],
    repair: [repair],
    'new-repair': ['/new-repair'],
    'add-part': [repair, { en: 'Add part', ar: 'إضافة قطعة' }],
    'add-finding': [repair, { en: 'Add finding', ar: 'إضافة عطل' }],
    'mark-ready': [repair, { en: 'Mark ready', ar: 'جاهز للتسليم' }],
    whatsapp: [repair, { en: 'Send WhatsApp update', ar: 'إرسال تحديث عبر واتساب' }],
    deliver: [`/repairs/${await first('/repairs?status=ready')}`, { en: 'Deliver', ar: 'تسليم الجهاز' }],
    inventory: ['/inventory'],
    item: [`/inventory/${await first('/items')}`],
    categories: ['/categories'],
    sales: ['/sales'],
    'new-sale': ['/new-sale'],
    sale: [`/sales/${await first('/sales?limit=200', (sale) => sale.payType === 'installment')}`],
    customers: ['/customers'],
    customer: [`/customers/${await first('/customers?limit=200', (customer) => customer.owedCents > 0)}`],
    reports: ['/reports'],
    expenses: ['/expenses'],
    alerts: ['/alerts'],
    settings: ['/settings'],
    unsent: ['/unsent'],
  };
  await page.goto(server.url);
  await page.getByRole('heading').waitFor();
  await visit('sign-in');
  await signIn(page, server, account);
  for (const [name, [path, button]] of Object.entries(stops)) {
    await page.goto(server.url + path);
    await page.getByRole('heading').first().waitFor();
    if (button) await tap(page, button[locale]);
    await page.evaluate(() => document.fonts.ready);
    await page.waitForTimeout(300);
    await visit(name);
  }
}
