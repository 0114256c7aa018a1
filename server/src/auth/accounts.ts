import { randomUUID } from 'node:crypto';
import { foundShop, refuse, runWrite, type Member, type WriteContext } from '@repair-shop/core';
import type { Connection } from '../store/connection';
import { lockShop, startCounter } from '../store/counter';
import type { Database } from '../store/database';
import { lockAllServers } from '../store/migrate';
import { ShopReader } from '../store/reader';
import { ShopWriter } from '../store/writer';
import { redeemInvite } from './invites';
import { hashPassword, passwordMatches } from './secrets';
import { endAllSessions, type MemberKey } from './sessions';

export interface Account extends MemberKey {
  id: string;
  email: string;
  passwordHash: string;
  signUpKey: string | null;
}

interface SignUp {
  email: string;
  password: string;
  name?: string | null;
  inviteCode?: string | null;
}

export function findAccount(
  connection: Connection,
  column: 'email' | 'id',
  value: string,
): Promise<Account | undefined> {
  return connection.one<Account>(`account by ${column}`, { value }, (sql, $) =>
    sql.selectFrom('account').selectAll().where(column, '=', $('value')),
  );
}

export async function verifiedAccount(database: Database, email: string, password: string): Promise<Account> {
  const account = await findAccount(database.direct, 'email', email);
  return (await passwordMatches(account?.passwordHash, password)) && account ? account : refuse('bad_credentials');
}

export async function accountOfMember(
  connection: Connection,
  { shopId, memberId }: MemberKey,
): Promise<{ account: Account; member: Member }> {
  const member = await new ShopReader(connection, shopId).get('member', memberId);
  const account = member && (await findAccount(connection, 'id', member.authUserId));
  return member && account ? { account, member } : refuse('signed_out');
}

/** The name of a member who gave none. */
export const nameFromEmail = (email: string): string => email.slice(0, email.indexOf('@'));

const firstWriteOf = ({ shopId, memberId }: Account, at: string): WriteContext => ({
  key: randomUUID(),
  at,
  shopId,
  memberId,
});

async function addShop(
  database: Database,
  connection: Connection,
  owner: Account,
  name: string,
  now: string,
): Promise<void> {
  const context = firstWriteOf(owner, now);
  const writer = new ShopWriter(database, connection, await startCounter(connection, owner.shopId));
  await writer.store(foundShop(context, { authUserId: owner.id, name }).changes, 'UTC');
  writer.log(context);
}

export async function addInvitedMember(
  database: Database,
  connection: Connection,
  account: Account,
  invited: Pick<Member, 'name' | 'role'>,
  now: string,
): Promise<void> {
  const context = firstWriteOf(account, now);
  const writer = await ShopWriter.lock(database, connection, account.shopId);
  const { changes } = await runWrite(writer, context, async (draft) =>
    draft.add('member', { ...invited, authUserId: account.id, active: true }, account.memberId),
  );
  await writer.store(changes, 'UTC');
  writer.log(context);
}

/** Founds a shop, or joins one by invite. With the same `signUpKey`, a repeat finds the account that it made. */
export async function signUp(
  database: Database,
  input: SignUp,
  now: string,
  signUpKey: string | null = null,
): Promise<Account> {
  const { email, password, name, inviteCode } = input;
  const passwordHash = await hashPassword(password);
  const account = await database.write(async (connection) => {
    await lockAllServers(connection);
    const existing = await findAccount(connection, 'email', email);
    if (existing) return signUpKey && existing.signUpKey === signUpKey ? null : refuse('email_taken', 'email');

    const invite = inviteCode ? await redeemInvite(connection, inviteCode, now) : undefined;
    const made: Account = {
      id: randomUUID(),
      shopId: invite?.shopId ?? randomUUID(),
      memberId: randomUUID(),
      email,
      passwordHash,
      signUpKey,
    };
    if (invite)
      await addInvitedMember(database, connection, made, { name: name ?? invite.name, role: invite.role }, now);
    else await addShop(database, connection, made, name ?? nameFromEmail(email), now);
    connection.insert('account', { ...made });
    return made;
  });
  return account ?? verifiedAccount(database, email, password);
}

/** Also signs the account out everywhere. */
export async function setPassword(database: Database, account: Account, password: string): Promise<Account> {
  const passwordHash = await hashPassword(password);
  await database.write(async (connection) => {
    await lockShop(connection, account.shopId);
    await connection.sql.updateTable('account').set({ passwordHash }).where('id', '=', account.id).execute();
    await endAllSessions(connection, account);
  });
  return { ...account, passwordHash };
}
