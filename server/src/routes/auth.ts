import { accountInputs, fields, joinInput, recordSchemas, refuse, type SessionReply } from '@repair-shop/core';
import * as z from 'zod';
import { accountOfMember, findAccount, setPassword, signUp, verifiedAccount, type Account } from '../auth/accounts';
import { joinByInvite } from '../auth/joining';
import { passwordMatches } from '../auth/secrets';
import { endSession, renewSession, startSession, type MemberKey, type Tokens } from '../auth/sessions';
import { route, type Route } from '../http/route';
import type { Connection } from '../store/connection';
import { lockShop } from '../store/counter';
import type { Database } from '../store/database';
import { ShopReader } from '../store/reader';
import { asOf } from './present';

const answers = (): z.ZodType =>
  z.object({
    token: z.string(),
    refreshToken: z.string(),
    member: recordSchemas.member,
    shop: recordSchemas.shop,
    serverTime: z.string(),
  });

async function sessionReply(
  connection: Connection,
  { shopId, memberId, token, refreshToken }: MemberKey & Tokens,
  now: string,
): Promise<SessionReply> {
  const reader = new ShopReader(connection, shopId);
  const [member, shop] = [await reader.get('member', memberId), await reader.get('shop', shopId)];
  if (!member?.active || !shop) refuse('deactivated');
  return { token, refreshToken, member, shop: asOf('shop', shop, now, shop.timeZone), serverTime: now };
}

function signIn(database: Database, account: Account, now: string): Promise<SessionReply> {
  return database.write(async (connection) => {
    await lockShop(connection, account.shopId);
    // The password may have been changed while it was being checked.
    if ((await findAccount(connection, 'id', account.id))?.passwordHash !== account.passwordHash)
      refuse('bad_credentials');
    return sessionReply(connection, { ...account, ...startSession(connection, account, now) }, now);
  });
}

export const accountRoutes: Route[] = [
  route({
    summary: 'Found a shop on trial, or join one with an invite code',
    method: 'POST',
    path: '/auth/signup',
    access: 'open',
    body: accountInputs.signUp,
    answers,
    async handle({ database, changeSignal, throttle, body, now, request, reply }) {
      const key = fields.id.safeParse(request.headers['idempotency-key']).data;
      const account = await throttle.guess(request.ip, body.email, async () => {
        await throttle.spend('addressSignUps', request.ip);
        return signUp(database, body, now, key);
      });
      changeSignal.notify(account.shopId);
      reply.code(201);
      return signIn(database, account, now);
    },
  }),
  route({
    summary: 'Sign in',
    method: 'POST',
    path: '/auth/signin',
    access: 'open',
    body: accountInputs.signIn,
    answers,
    async handle({ database, throttle, body: { email, password }, now, request }) {
      return signIn(
        database,
        await throttle.guess(request.ip, email, () => verifiedAccount(database, email, password)),
        now,
      );
    },
  }),
  route({
    summary: 'Get a new access token',
    method: 'POST',
    path: '/auth/refresh',
    access: 'open',
    body: accountInputs.refresh,
    answers,
    handle: ({ database, body, now }) =>
      database.write(async (connection) =>
        sessionReply(connection, await renewSession(connection, body.refreshToken, now), now),
      ),
  }),
  route({
    summary: 'Change the password and sign out other devices',
    method: 'POST',
    path: '/auth/password',
    access: 'member',
    body: accountInputs.changePassword,
    answers,
    async handle({ database, throttle, caller, body, now, request }) {
      const { account } = await accountOfMember(database.direct, caller);
      await throttle.guess(request.ip, account.email, async () => {
        if (!(await passwordMatches(account.passwordHash, body.password))) refuse('wrong_password', 'password');
      });
      return signIn(database, await setPassword(database, account, body.newPassword), now);
    },
  }),
  route({
    summary: 'End this session',
    method: 'POST',
    path: '/auth/signout',
    access: 'open',
    body: accountInputs.refresh,
    async handle({ database, body }) {
      await database.write((connection) => endSession(connection, body.refreshToken));
      return {};
    },
  }),
  route({
    summary: 'Leave a shop that was never used, and join another with an invite code',
    method: 'POST',
    path: '/auth/join',
    access: 'owner',
    body: joinInput,
    answers,
    async handle({ database, changeSignal, throttle, caller, body, now, request }) {
      const { account } = await accountOfMember(database.direct, caller);
      const moved = await throttle.guess(request.ip, account.email, () =>
        joinByInvite(database, caller, body.inviteCode, now),
      );
      changeSignal.notify(moved.shopId);
      return signIn(database, moved, now);
    },
  }),
];
