import { setPlan } from '../server/src/auth/operator';
import { call, PASSWORD, signUp } from '../server/test/support/client.js';
import {
  addItem,
  addRepair,
  confirm,
  control,
  expect,
  fill,
  line,
  press,
  sheet,
  signIn,
  tap,
  test,
  text,
} from './shop.js';
import { card, rows, searchBox } from './trade.js';

async function pick(page, field, typed, name) {
  await press(rows(page, new RegExp(`^${field}: `)));
  await searchBox(page).fill(typed);
  await press(rows(sheet(page), name));
}

test('someone who signed up without their invite code joins from Shop setup', async ({ page, server, owner }) => {
  const invite = { token: owner.token, body: { name: 'Sami', role: 'staff' } };
  const { code } = (await call(server.url, 'POST', '/members/invite', invite)).body;
  await signIn(page, server, await signUp(server));
  await tap(page, 'I have an invite code');
  await fill(page, { 'Invite code': 'AAAA-BBBB-CCCC' });
  await tap(page, 'Join the shop');
  await expect(sheet(page).getByRole('alert')).toContainText('invite code');
  await fill(page, { 'Invite code': code });
  await confirm(page, 'Join the shop');
  await expect(text(page, 'Noor Mobile')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(5);
});

test('a trial that ended before setup offers the upgrade and signing out', async ({ page, server }) => {
  const late = await signUp(server);
  await setPlan(server.database, late.email, 'expired', new Date().toISOString());
  await signIn(page, server, late);
  await tap(page, 'Upgrade');
  await expect(sheet(page)).toContainText('Contact whoever runs your server');
  await confirm(page, 'Done');
  await tap(page, 'Sign out');
  await expect(control(page, 'Sign in')).toBeVisible();
});

test('Sign-in says who can reset a password', async ({ page, server }) => {
  await page.goto(server.url);
  await tap(page, 'Forgot your password?');
  await expect(text(page, 'Whoever runs your shop’s server can reset it')).toBeVisible();
});

test('the currency and the time zone follow the country', async ({ page, server }) => {
  const owner = await signUp(server);
  await signIn(page, server, owner);
  await tap(page, 'Continue');
  await fill(page, { 'Shop name': 'Noor Mobile' });
  await pick(page, 'Country', 'germ', 'Germany');
  await expect(control(page, 'Currency', 'textbox')).toHaveValue('EUR');
  await expect(control(page, 'Time zone: Germany')).toBeVisible();
  await pick(page, 'Country', 'canada', 'Canada');
  await expect(sheet(page)).toHaveAccessibleName('Time zone');
  await searchBox(page).fill('toronto');
  await press(rows(sheet(page), /^Canada · Toronto/));
  await tap(page, 'Continue');
  await tap(page, 'Finish');
  await expect.poll(() => owner.get('')).toMatchObject({ country: 'CA', currency: 'CAD', timeZone: 'America/Toronto' });
});

test('an Arabic shop picks its time zone by an Arabic name', async ({ page, server, owner }) => {
  await owner.write('editShop', { locale: 'ar' });
  await signIn(page, server, owner, '/settings');
  await tap(page, 'تعديل بيانات المحل');
  await pick(page, 'المنطقة الزمنية', 'السودان', /^السودان/);
  await confirm(page, 'حفظ');
  await expect.poll(() => owner.get('')).toMatchObject({ country: 'SA', timeZone: 'Africa/Khartoum' });
});

test('a member is renamed, and an invite is listed and withdrawn', async ({ page, server, owner }) => {
  await owner.invite('staff', 'Smai');
  await signIn(page, server, owner, '/settings');
  const team = card(page, 'Team');
  await press(rows(team, /Smai/));
  await fill(page, { Name: 'Sami' });
  await confirm(page);
  await expect(rows(team, /Sami/)).toBeVisible();
  await tap(page, 'Invite');
  await fill(page, { Name: 'Layla' });
  await tap(page, 'Make a code');
  const inviteCode = await text(page, /^\w{4}-\w{4}-\w{4}$/).textContent();
  await tap(page, 'Close');
  await tap(page, 'Withdraw invite Layla');
  await confirm(page, 'Withdraw invite');
  await expect(team).not.toContainText('Layla');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expect(signUp(server, { inviteCode })).rejects.toThrow('bad_invite');
});

test('the shop’s phone, address, warranty and terms are set in Settings', async ({ page, server, owner }) => {
  await signIn(page, server, owner, '/settings');
  await tap(page, 'Edit Slips and warranty');
  await fill(page, {
    'Shop phone': '920001234',
    Address: 'Olaya Street',
    'Warranty in days': '٣٠',
    Terms: 'No refunds.',
  });
  await confirm(page);
  await expect(line(page, 'Warranty in days')).toContainText('30');
  await expect
    .poll(() => owner.get(''))
    .toMatchObject({ phone: '920001234', address: 'Olaya Street', warrantyDays: 30, terms: 'No refunds.' });
});

test('until the shop has been downloaded, nothing says that it is empty', async ({ page, server, owner }) => {
  await addItem(owner);
  await addRepair(owner);
  await page.route(/\/shops\//, (route) => route.abort());
  await page.goto(server.url);
  await fill(page, { 'E-mail': owner.email, Password: PASSWORD });
  await tap(page, 'Sign in');
  await expect(card(page, 'Open repairs')).toContainText('Received');
  await expect(card(page, 'Open repairs')).not.toContainText('0');
  await expect(card(page, 'Revenue')).toHaveCount(0);
  for (const tab of ['Inventory', 'Sales', 'Customers']) {
    await tap(page, tab, 'tab');
    await expect(searchBox(page)).toBeVisible();
    await expect(text(page, /^No \w+ yet|^0$/)).toHaveCount(0);
  }
});
