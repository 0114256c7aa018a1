import { expect, onTestFinished, test } from 'vitest';
import { RATES } from '../../src/http/throttle';
import { call, openShop, PASSWORD } from '../support/client';
import { startServer } from '../support/server';

const [SHOP_WIFI, ELSEWHERE] = ['198.51.100.7', '203.0.113.9'];

async function behindProxy(options) {
  const server = await startServer({ rateLimit: true, ...options });
  onTestFinished(() => server.close());
  const from = (address, method, path, request) =>
    call(server.url, method, path, { ...request, headers: { 'x-forwarded-for': address } });
  const signIn = (address, email, password) => from(address, 'POST', '/auth/signin', { body: { email, password } });
  return { server, from, signIn, owner: await openShop(server) };
}

/** How many attempts got through before the first 429. */
async function allowed(most, attempt) {
  let count = 0;
  while (count <= most && (await attempt(count)).status !== 429) count++;
  return count;
}

test("one person's wrong passwords stop that person at that address, and nobody else", async () => {
  const { signIn, owner } = await behindProxy();
  const staff = await owner.invite();
  const { points } = RATES.personGuesses;
  expect(await allowed(points, () => signIn(SHOP_WIFI, staff.email, 'wrong'))).toBe(points);
  for (let more = 0; more < RATES.addressGuesses.points; more++) await signIn(SHOP_WIFI, staff.email, 'wrong');

  const stopped = await signIn(SHOP_WIFI, staff.email, PASSWORD);
  expect([stopped.status, stopped.body.code]).toEqual([429, 'too_fast']);
  expect(Number(stopped.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await signIn(SHOP_WIFI, owner.email, PASSWORD)).status).toBe(200);
  expect((await signIn(ELSEWHERE, staff.email, PASSWORD)).status).toBe(200);
  expect((await staff.tryGet('/repairs')).status).toBe(200);
});

test('right passwords are not counted', async () => {
  const { signIn, owner } = await behindProxy();
  const { points } = RATES.personGuesses;
  expect(await allowed(points, () => signIn(SHOP_WIFI, owner.email, PASSWORD))).toBe(points + 1);
});

test('one address cannot try many e-mails, and many addresses cannot try one', async () => {
  const { signIn, owner } = await behindProxy();
  const [byAddress, byEmail] = [RATES.addressGuesses.points, RATES.emailGuesses.points];
  expect(await allowed(byAddress, (n) => signIn(ELSEWHERE, `guess${n}@example.com`, 'wrong'))).toBe(byAddress);
  expect(await allowed(byEmail, (n) => signIn(`192.0.2.${n}`, owner.email, 'wrong'))).toBe(byEmail);
});

test('a forwarded address is believed only from the proxy, and only the one that it added', async () => {
  const { points } = RATES.personGuesses;
  const proxied = await behindProxy();
  const forged = (n) => `192.0.2.${n}, ${ELSEWHERE}`;
  expect(await allowed(points, (n) => proxied.signIn(forged(n), 'a@example.com', 'wrong'))).toBe(points);
  const direct = await behindProxy({ trustProxy: '192.0.2.1' });
  expect(await allowed(points, (n) => direct.signIn(`192.0.2.${n}`, 'a@example.com', 'wrong'))).toBe(points);
});

test('sign-ups, and guesses at invite codes with them, are limited by address', async () => {
  const { from } = await behindProxy();
  const signUp = (address, n, inviteCode) =>
    from(address, 'POST', '/auth/signup', { body: { email: `new${n}@example.com`, password: PASSWORD, inviteCode } });
  const { points } = RATES.addressSignUps;
  expect(await allowed(points, (n) => signUp(ELSEWHERE, n, n % 2 ? 'AAAA-BBBB-CCCC' : undefined))).toBe(points);
  expect((await signUp(SHOP_WIFI, 'comer')).status).toBe(201);
});

test('guesses at invite codes by someone who is signed in are limited too', async () => {
  const { from, owner } = await behindProxy();
  const guess = { token: owner.token, body: { inviteCode: 'AAAA-BBBB-CCCC' } };
  const { points } = RATES.personGuesses;
  expect(await allowed(points, () => from(ELSEWHERE, 'POST', '/auth/join', guess))).toBe(points);
});

test('invites and exports are limited by shop', async () => {
  const { from, owner } = await behindProxy();
  const invite = { token: owner.token, body: { name: 'Sami', role: 'staff' } };
  const { invites, exports } = RATES;
  expect(await allowed(invites.points, () => from(SHOP_WIFI, 'POST', '/members/invite', invite))).toBe(invites.points);
  expect(await allowed(exports.points, () => owner.tryGet('/export'))).toBe(exports.points);
});

test('bad tokens are limited, and members at the same address go on', async () => {
  const { from, signIn, owner } = await behindProxy();
  const list = (token) => from(SHOP_WIFI, 'GET', `/shops/${owner.shop.id}/repairs`, { token });
  expect(await allowed(RATES.badTokens.points, () => list('made-up'))).toBe(RATES.badTokens.points);
  expect((await list(owner.token)).status).toBe(200);
  expect((await signIn(SHOP_WIFI, owner.email, PASSWORD)).status).toBe(200);
});

test('sign-in answers the same for an unknown e-mail as for a wrong password, also when it stops the tries', async () => {
  const { signIn, owner } = await behindProxy();
  for (let attempt = 0; attempt <= RATES.personGuesses.points; attempt++) {
    const [known, unknown] = [
      await signIn(ELSEWHERE, owner.email, 'wrong'),
      await signIn(ELSEWHERE, 'no@example.com', 'wrong'),
    ];
    expect([unknown.status, unknown.body.code, unknown.body.message]).toEqual([
      known.status,
      known.body.code,
      known.body.message,
    ]);
  }
});
