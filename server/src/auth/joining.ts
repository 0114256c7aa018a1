import { randomUUID } from 'node:crypto';
import { lockShop } from '../store/counter';
import type { Database } from '../store/database';
import { lockAllServers } from '../store/migrate';
import { eraseUnusedShop } from '../store/unused-shop';
import { accountOfMember, addInvitedMember, nameFromEmail, type Account } from './accounts';
import { redeemInvite } from './invites';
import type { MemberKey } from './sessions';

/** For someone who signed up without their invite code: moves the account, and erases the shop that it founded. */
export function joinByInvite(database: Database, caller: MemberKey, code: string, now: string): Promise<Account> {
  return database.write(async (connection) => {
    await lockAllServers(connection);
    await lockShop(connection, caller.shopId);
    const { account, member } = await accountOfMember(connection, caller);
    await eraseUnusedShop(connection, caller.shopId);
    const invite = await redeemInvite(connection, code, now);
    const place = { shopId: invite.shopId, memberId: randomUUID() };
    const moved = { ...account, ...place };
    const name = member.name === nameFromEmail(account.email) ? invite.name : member.name;
    await addInvitedMember(database, connection, moved, { name, role: invite.role }, now);
    await connection.sql.updateTable('account').set(place).where('id', '=', account.id).execute();
    return moved;
  });
}
