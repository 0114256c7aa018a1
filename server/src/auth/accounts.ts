import { randomUUID } from 'node:crypto';
import { foundShop, refuse, runWrite, type WriteContext } from '@repair-shop/core';
import type { Connection } from '../store/connection';
import { lockShop, startCounter } from '../store/counter';
import type { Database } from '../store/database';
import { lockAllServers } from '../store/migrate';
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

export interface SignUp {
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
    const context: WriteContext = { key: randomUUID(), at: now, shopId: made.shopId, memberId: made.memberId };
    const member = { authUserId: made.id, name: name ?? invite?.name ?? email.slice(0, email.indexOf('@')) };
    const writer = invite
      ? await ShopWriter.lock(database, connection, made.shopId)
      : new ShopWriter(database, connection, await startCounter(connection, made.shopId));
    const { changes } = invite
      ? await runWrite(writer, context, async (draft) =>
          draft.add('member', { ...member, role: invite.role, active: true }, made.memberId),
        )
      : foundShop(context, member);
    await writer.store(changes, 'UTC');
    writer.log(context);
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
