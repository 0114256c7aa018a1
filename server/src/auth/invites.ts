import { DAY_MS, derivedId, isoTime, planStatusAt, refuse, type OpenInvite, type Role } from '@repair-shop/core';
import type { Connection } from '../store/connection';
import { ShopReader } from '../store/reader';
import { hashCode, randomCode } from './secrets';
import type { MemberKey } from './sessions';

const LIFETIME_MS = 7 * DAY_MS;

interface Invite {
  hash: string;
  shopId: string;
  name: string;
  role: Role;
  byMemberId: string;
  expiresAt: string;
}

function listed({ hash, name, role, byMemberId, expiresAt }: Invite): OpenInvite {
  const createdAt = isoTime(Date.parse(expiresAt) - LIFETIME_MS);
  return { id: derivedId(hash, 'invite'), name, role, byMemberId, createdAt, expiresAt };
}

export async function createInvite(
  connection: Connection,
  { shopId, memberId }: MemberKey,
  { name, role }: Pick<Invite, 'name' | 'role'>,
  now: string,
): Promise<OpenInvite & { code: string }> {
  const shop = await new ShopReader(connection, shopId).get('shop', shopId);
  if (!shop || planStatusAt(shop, now) === 'expired') refuse('trial_expired');
  const code = randomCode();
  const expiresAt = isoTime(Date.parse(now) + LIFETIME_MS);
  const invite = { hash: hashCode(code), shopId, byMemberId: memberId, expiresAt, name, role };
  connection.insert('invite', invite);
  return { ...listed(invite), code };
}

function unexpired(connection: Connection, shopId: string, now: string): Promise<Invite[]> {
  return connection.all<Invite>('open invites', { shopId, now }, (sql, $) =>
    sql
      .selectFrom('invite')
      .selectAll()
      .where('shopId', '=', $('shopId'))
      .where('expiresAt', '>', $('now'))
      .orderBy('expiresAt', 'desc')
      .orderBy('hash'),
  );
}

/** Includes those of a former owner, which would work again if that member were made an owner again. */
export async function openInvites(connection: Connection, shopId: string, now: string): Promise<OpenInvite[]> {
  return (await unexpired(connection, shopId, now)).map(listed);
}

/** Deletes the invite, and gives it if it was still open. Of two who race for one, only the first gets it. */
function take(connection: Connection, hash: string, now: string): Promise<Invite | undefined> {
  return connection.one<Invite>('take invite', { hash, now }, (sql, $) =>
    sql.deleteFrom('invite').where('hash', '=', $('hash')).where('expiresAt', '>', $('now')).returningAll(),
  );
}

export async function withdrawInvite(connection: Connection, shopId: string, id: string, now: string): Promise<void> {
  const invite = (await unexpired(connection, shopId, now)).find((open) => listed(open).id === id);
  if (!invite || !(await take(connection, invite.hash, now))) refuse('not_found');
}

/** Uses the code up. An invite dies with its author's right to give it. */
export async function redeemInvite(connection: Connection, code: string, now: string): Promise<Invite> {
  const invite = await take(connection, hashCode(code), now);
  const author = invite && (await new ShopReader(connection, invite.shopId).get('member', invite.byMemberId));
  return invite && author?.active && author.role === 'owner' ? invite : refuse('bad_invite', 'inviteCode');
}
