import { randomUUID } from 'node:crypto';
import { checked, fields, planSetTo, runWrite, type PlanStatus } from '@repair-shop/core';
import type { Database } from '../store/database';
import { ShopWriter } from '../store/writer';
import { findAccount, setPassword, type Account } from './accounts';
import { randomCode } from './secrets';

async function accountOf(database: Database, email: string): Promise<Account> {
  const account = await findAccount(database.direct, 'email', checked(fields.email, email));
  if (!account) throw new Error(`No account has the e-mail ${email}.`);
  return account;
}

export async function setPlan(database: Database, email: string, status: PlanStatus, now: string): Promise<void> {
  const { shopId, memberId } = await accountOf(database, email);
  await database.write(async (connection) => {
    const writer = await ShopWriter.lock(database, connection, shopId);
    if ((await writer.get('member', memberId))?.role !== 'owner')
      throw new Error(`${email} is not the owner of a shop.`);
    const context = { key: randomUUID(), at: now, shopId, memberId };
    const { changes } = await runWrite(writer, context, async (draft) =>
      draft.update('shop', draft.shop, planSetTo(draft.shop, status, now)),
    );
    await writer.store(changes, 'UTC');
    writer.log(context);
  });
}

export async function resetPassword(database: Database, email: string): Promise<string> {
  const password = randomCode();
  await setPassword(database, await accountOf(database, email), password);
  return password;
}
