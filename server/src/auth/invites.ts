import { DAY_MS, isoTime, planStatusAt, refuse, type Role } from '@repair-shop/core';
import type { Connection } from '../store/connection';
import { ShopReader } from '../store/reader';
import { hashCode, randomCode } from './secrets';
import type { MemberKey } from './sessions';

const INVITE_DAYS = 7;

export interface Invite {
  shopId: string;
  name: string;
  role: Role;
  byMemberId: string;
}

export async function createInvite(
  connection: Connection,
  { shopId, memberId }: MemberKey,
  invited: Pick<Invite, 'name' | 'role'>,
  now: string,
): Promise<{ code: string; expiresAt: string }> {
  const shop = await new ShopReader(connection, shopId).get('shop', shopId);
  if (!shop || planStatusAt(shop, now) === 'expired') refuse('trial_expired');
  const code = randomCode();
  const expiresAt = isoTime(Date.parse(now) + INVITE_DAYS * DAY_MS);
  connection.insert('invite', { hash: hashCode(code), shopId, byMemberId: memberId, expiresAt, ...invited });
  return { code, expiresAt };
}

/** Uses the code up. An invite dies with its author's right to give it. */
export async function redeemInvite(connection: Connection, code: string, now: string): Promise<Invite> {
  const invite = await connection.one<Invite>('redeem invite', { hash: hashCode(code), now }, (sql, $) =>
    sql.deleteFrom('invite').where('hash', '=', $('hash')).where('expiresAt', '>', $('now')).returningAll(),
  );
  const author = invite && (await new ShopReader(connection, invite.shopId).get('member', invite.byMemberId));
  return invite && author?.active && author.role === 'owner' ? invite : refuse('bad_invite', 'inviteCode');
}
