import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, isoTime, refuse, type Role, type Shop } from '@repair-shop/core';
import type { Connection } from '../store/connection';
import { lockShop } from '../store/counter';
import { randomToken, sha256 } from './secrets';

const LIFETIME_MS = { access: HOUR_MS, refresh: 90 * DAY_MS };
type TokenKind = keyof typeof LIFETIME_MS;

export interface MemberKey {
  shopId: string;
  memberId: string;
}

/** Who is calling, read afresh on every request. */
export interface Caller extends MemberKey, Pick<Shop, 'timeZone' | 'position'> {
  sessionId: string;
  role: Role;
}

export async function callerOf(connection: Connection, token: string, kind: TokenKind, now: string): Promise<Caller> {
  const row = await connection.one<Caller & { active: number }>(
    'caller',
    { hash: sha256(token), kind, now },
    (sql, $) =>
      sql
        .selectFrom('token as t')
        .innerJoin('member as m', (join) => join.onRef('m.shopId', '=', 't.shopId').onRef('m.id', '=', 't.memberId'))
        .innerJoin('shop as s', (join) => join.onRef('s.shopId', '=', 't.shopId').onRef('s.id', '=', 't.shopId'))
        .select(['t.shopId', 't.memberId', 't.sessionId', 'm.role', 'm.active', 's.timeZone', 's.position'])
        .where('t.hash', '=', $('hash'))
        .where('t.kind', '=', $('kind'))
        .where('t.expiresAt', '>', $('now')),
  );
  if (!row) refuse('signed_out');
  return row.active ? row : refuse('deactivated');
}

const expiry = (kind: TokenKind, now: string): string => isoTime(Date.parse(now) + LIFETIME_MS[kind]);

function issue(
  connection: Connection,
  { shopId, memberId }: MemberKey,
  sessionId: string,
  kind: TokenKind,
  now: string,
): string {
  const token = randomToken();
  connection.send('drop expired tokens', { shopId, memberId, now }, (sql, $) =>
    sql
      .deleteFrom('token')
      .where('shopId', '=', $('shopId'))
      .where('memberId', '=', $('memberId'))
      .where('expiresAt', '<=', $('now')),
  );
  connection.insert('token', {
    hash: sha256(token),
    shopId,
    memberId,
    sessionId,
    kind,
    expiresAt: expiry(kind, now),
  });
  return token;
}

export interface Tokens {
  token: string;
  refreshToken: string;
}

export function startSession(connection: Connection, member: MemberKey, now: string): Tokens {
  const sessionId = randomUUID();
  return {
    token: issue(connection, member, sessionId, 'access', now),
    refreshToken: issue(connection, member, sessionId, 'refresh', now),
  };
}

/** The refresh token is kept and its life extended, so a reply lost on poor Wi-Fi signs nobody out. */
export async function renewSession(
  connection: Connection,
  refreshToken: string,
  now: string,
): Promise<MemberKey & Tokens> {
  await lockShop(connection, (await callerOf(connection, refreshToken, 'refresh', now)).shopId);
  // Again under the lock, or a renewal could outlive a change of password made at the same moment.
  const caller = await callerOf(connection, refreshToken, 'refresh', now);
  connection.send('extend token', { hash: sha256(refreshToken), expiresAt: expiry('refresh', now) }, (sql, $) =>
    sql
      .updateTable('token')
      .set({ expiresAt: $('expiresAt') })
      .where('hash', '=', $('hash')),
  );
  return { ...caller, refreshToken, token: issue(connection, caller, caller.sessionId, 'access', now) };
}

export async function endSession(connection: Connection, refreshToken: string): Promise<void> {
  const { sql } = connection;
  const session = await sql
    .selectFrom('token')
    .select(['shopId', 'memberId', 'sessionId'])
    .where('hash', '=', sha256(refreshToken))
    .executeTakeFirst();
  if (session)
    await sql
      .deleteFrom('token')
      .where((eb) => eb.and(session))
      .execute();
}

export async function endAllSessions({ sql }: Connection, { shopId, memberId }: MemberKey): Promise<void> {
  await sql.deleteFrom('token').where('shopId', '=', shopId).where('memberId', '=', memberId).execute();
}
