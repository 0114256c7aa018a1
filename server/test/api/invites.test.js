import { describe, expect, test } from 'vitest';
import { call, clientFor, openShop, signIn, signUp } from '../support/client';
import { everyRow } from '../support/databases';
import { START, stagedServer } from '../support/stage';
import { outcome } from './trade';

const server = stagedServer();
const ask = ({ token }, method, path, body) => call(server.url, method, path, { token, body });
const invite = async (owner, name = 'Sami') =>
  (await ask(owner, 'POST', '/members/invite', { name, role: 'staff' })).body;
const listed = async (owner) => (await ask(owner, 'GET', '/members/invites')).body.items;
const withdraw = (owner, { id }) => ask(owner, 'DELETE', `/members/invites/${id}`);
const join = (member, inviteCode) => ask(member, 'POST', '/auth/join', { inviteCode });

describe('open invites', () => {
  test('are listed newest first, without their codes, until they are used or expire', async () => {
    const owner = await openShop(server);
    const { code: _code, ...first } = await invite(owner);
    expect(first).toMatchObject({ name: 'Sami', role: 'staff', byMemberId: owner.member.id, createdAt: START });
    server.travel('2027-03-10T09:30:00Z');
    const { code, ...second } = await invite(owner, 'Huda');
    expect(await listed(owner)).toEqual([second, first]);
    await signUp(server, { inviteCode: code });
    expect(await listed(owner)).toEqual([first]);
    server.travel(first.expiresAt);
    await owner.renew();
    expect(await listed(owner)).toEqual([]);
  });

  test('can be withdrawn, by their own shop only', async () => {
    const [owner, stranger] = [await openShop(server), await openShop(server)];
    const [wrong, right] = [await invite(owner), await invite(owner)];
    expect([await listed(stranger), (await withdraw(stranger, wrong)).status]).toEqual([[], 404]);
    expect((await withdraw(owner, wrong)).status).toBe(200);
    expect(await listed(owner)).toMatchObject([{ id: right.id }]);
    await expect(signUp(server, { inviteCode: wrong.code })).rejects.toThrow('bad_invite');
  });
});

describe('someone who signed up without their invite code', () => {
  test('joins with it later, and nothing is left of the empty shop', async () => {
    const owner = await openShop(server);
    const stray = await signUp(server);
    const { code } = await invite(owner);
    const { body: session } = await join(stray, ` ${code.toLowerCase()} `);
    expect(session).toMatchObject({ shop: { id: owner.shop.id }, member: { name: 'Sami', role: 'staff' } });
    expect(await clientFor(server, session).list('/members')).toHaveLength(2);
    expect((await signIn(server, stray.email)).member).toEqual(session.member);
    expect(outcome(await stray.tryGet(''))).toEqual([401, 'signed_out']);
    expect(JSON.stringify(await everyRow(server.database))).not.toContain(stray.shop.id);
    expect(await (await signUp(server)).list('/categories')).toHaveLength(3);
  });

  test('keeps the name that they typed, and can join after their own trial has ended', async () => {
    const stray = await signUp(server, { name: 'Sami Al-Harbi' });
    server.travel('2027-04-01T09:00:00Z');
    await stray.renew();
    const { code } = await invite(await openShop(server));
    expect((await join(stray, code)).body.member.name).toBe('Sami Al-Harbi');
  });

  test.each([
    ['the code is wrong', 'bad_invite', () => 'AAAA-BBBB-CCCC'],
    ["the code is their own shop's", 'bad_invite', async (stray) => (await invite(stray)).code],
    [
      'their shop has a customer',
      'shop_in_use',
      async (stray) => void (await stray.write('createCustomer', { name: 'Huda' })),
    ],
    ['their shop has another member', 'shop_in_use', async (stray) => void (await stray.invite())],
  ])('changes nothing if %s', async (_why, refusal, prepare) => {
    const stray = await signUp(server);
    const code = (await prepare(stray)) ?? (await invite(await openShop(server))).code;
    const before = await everyRow(server.database);
    expect(outcome(await join(stray, code))).toEqual([422, refusal]);
    expect(await everyRow(server.database)).toEqual(before);
  });
});
