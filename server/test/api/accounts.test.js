import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { setPlan } from '../../src/auth/operator';
import { call, PASSWORD, signUp } from '../support/client';
import { START, stagedServer } from '../support/stage';
import { openTrade, outcome } from './trade';

const server = stagedServer();
const post = (path, body, token) => call(server.url, 'POST', path, { body, token });
const join = (inviteCode) =>
  post('/auth/signup', { email: `${randomUUID()}@example.com`, password: PASSWORD, inviteCode });

describe('signing in', () => {
  test('sign-up founds a shop on a 14-day trial, under an e-mail that is the same however typed', async () => {
    const owner = await signUp(server, { email: ' Owner@Example.com ' });
    expect(owner).toMatchObject({
      member: { role: 'owner' },
      shop: { planStatus: 'trial', trialEndsAt: '2027-03-24T09:00:00.000Z' },
    });
    const again = { email: 'owner@example.com', password: PASSWORD };
    expect((await post('/auth/signin', again)).body.shop.id).toBe(owner.shop.id);
    expect(outcome(await post('/auth/signup', again))).toEqual([422, 'email_taken']);
    expect(outcome(await post('/auth/signin', { ...again, password: 'wrong' }))).toEqual([401, 'bad_credentials']);
  });

  test('each bad field is named', async () => {
    expect((await post('/auth/signup', { email: 'owner', password: 'short' })).body.fields).toEqual({
      email: 'This is not a valid e-mail address',
      password: 'Use at least 8 characters',
    });
  });

  test('a token lasts an hour, refreshing can be repeated, and signing out ends both', async () => {
    const owner = await signUp(server);
    server.travel('2027-03-10T10:00:00Z');
    expect(outcome(await owner.tryGet(''))).toEqual([401, 'signed_out']);
    await owner.renew();
    await owner.renew();
    expect((await owner.tryGet('')).status).toBe(200);
    await post('/auth/signout', { refreshToken: owner.refreshToken });
    expect((await owner.tryGet('')).status).toBe(401);
    await expect(owner.renew()).rejects.toThrow('401');
  });

  test('changing the password needs the old one and signs other devices out', async () => {
    const owner = await signUp(server);
    const change = (password) => post('/auth/password', { password, newPassword: 'a new password' }, owner.token);
    expect(outcome(await change('wrong'))).toEqual([422, 'wrong_password']);
    expect((await change(PASSWORD)).body).toHaveProperty('token');
    expect((await owner.tryGet('')).status).toBe(401);
    expect((await post('/auth/signin', { email: owner.email, password: 'a new password' })).status).toBe(200);
  });
});

describe('members', () => {
  test('an invite joins its shop once, in any letter case, within seven days', async () => {
    const owner = await signUp(server);
    const invite = async () => (await post('/members/invite', { name: 'Sami', role: 'staff' }, owner.token)).body;
    const [first, second] = [await invite(), await invite()];
    expect((await join(` ${first.code.toLowerCase()} `)).body).toMatchObject({
      shop: { id: owner.shop.id },
      member: { name: 'Sami', role: 'staff' },
    });
    expect(outcome(await join(first.code))).toEqual([422, 'bad_invite']);
    expect(second.expiresAt).toBe('2027-03-17T09:00:00.000Z');
    server.travel(second.expiresAt);
    expect(outcome(await join(second.code))).toEqual([422, 'bad_invite']);
  });

  test('a change of role or a deactivation holds from the next request, and the last owner stays', async () => {
    const owner = await signUp(server);
    const other = await owner.invite('owner');
    await owner.write('editMember', { id: other.member.id, role: 'staff' });
    expect(outcome(await other.tryGet('/expenses'))).toEqual([403, 'owner_only']);
    await owner.write('editMember', { id: other.member.id, active: false });
    expect(outcome(await other.tryGet(''))).toEqual([401, 'deactivated']);
    for (const change of [{ role: 'staff' }, { active: false }])
      expect(outcome(await owner.tryWrite('editMember', { id: owner.member.id, ...change }))).toEqual([
        422,
        'last_owner',
      ]);
  });

  test('a member who is let back in signs in afresh', async () => {
    const owner = await signUp(server);
    const staff = await owner.invite();
    for (const active of [false, true]) await owner.write('editMember', { id: staff.member.id, active });
    expect(outcome(await staff.tryGet(''))).toEqual([401, 'signed_out']);
    await expect(staff.renew()).rejects.toThrow('signed_out');
    expect((await post('/auth/signin', { email: staff.email, password: PASSWORD })).status).toBe(200);
  });

  test("staff get 403 from the owner's routes", async () => {
    const staff = await (await signUp(server)).invite();
    const id = randomUUID();
    const replies = [
      ...['/reports?day=2027-03-10', '/expenses', `/expenses/${id}`, '/export'].map(staff.tryGet),
      ...['editShop', 'setLogo', 'removeLogo', 'createExpense'].map((action) => staff.tryWrite(action)),
      ...['editMember', 'editExpense', 'deleteExpense', 'voidPayment'].map((action) => staff.tryWrite(action, { id })),
      post('/members/invite', { name: 'Ali', role: 'owner' }, staff.token),
    ];
    expect((await Promise.all(replies)).map(({ status }) => status)).toEqual(replies.map(() => 403));
  });

  test('no expense and no sum of money reaches staff by any route', async () => {
    const owner = await openTrade(server);
    const staff = await owner.invite();
    await owner.write('createExpense', { category: 'Hidden rent', amountCents: 777_13 });
    for (const laborCents of [1000_01, 2000_02])
      await owner.deliver((await owner.takeIn({ laborCents })).id, laborCents);
    const { paths } = (await call(server.url, 'GET', '/openapi.json')).body;
    const lists = Object.keys(paths).filter((path) => paths[path].get && /^\/shops\/{shopId}[^{]*$/.test(path));
    const seenBy = async (member) => {
      const replies = lists.map((path) =>
        member.tryGet(`${path.slice('/shops/{shopId}'.length)}?tallies=true&limit=200&day=2027-03-10`),
      );
      return JSON.stringify((await Promise.all(replies)).map(({ body }) => (Buffer.isBuffer(body) ? '' : body)));
    };
    const [forOwner, forStaff] = [await seenBy(owner), await seenBy(staff)];
    for (const secret of [/Hidden rent/, /:77713\b/, /:300003\b/, /:222290\b/, /revenue|profit/]) {
      expect(forOwner).toMatch(secret);
      expect(forStaff).not.toMatch(secret);
    }
  });
});

describe('after the trial', () => {
  test('writes get 402, while reading, export, signing in and shutting a member out still work', async () => {
    const owner = await openTrade(server);
    const staff = await owner.invite();
    await owner.travel('2027-03-24T09:00:00Z');
    expect(outcome(await owner.tryWrite('createCustomer', { name: 'Late' }))).toEqual([402, 'trial_expired']);
    expect((await post('/members/invite', { name: 'Ali', role: 'staff' }, owner.token)).status).toBe(402);
    expect((await owner.tryGet('/export')).status).toBe(200);
    expect((await post('/auth/signin', { email: owner.email, password: PASSWORD })).body.shop.planStatus).toBe(
      'expired',
    );
    expect((await owner.write('editMember', { id: staff.member.id, active: false })).active).toBe(false);
  });

  test('writes made before it ended are taken for seven days, and any once the operator activates the shop', async () => {
    const owner = await openTrade(server);
    const sendQueued = async () => (await owner.tryWrite('createCustomer', { name: 'Queued' }, { at: START })).status;
    await owner.travel('2027-03-31T08:59:00Z');
    expect(await sendQueued()).toBe(201);
    await owner.travel('2027-03-31T09:00:00Z');
    expect(await sendQueued()).toBe(402);
    expect((await owner.tryWrite('editShop', { planStatus: 'active' })).body.fields).toHaveProperty('planStatus');
    await setPlan(server.database, owner.email, 'active', '2027-03-31T09:00:00.000Z');
    expect(await sendQueued()).toBe(201);
  });
});
