import { randomBytes } from 'node:crypto';
import { refuse } from '@repair-shop/core';
import type { Connection } from './connection';
import { lockAllServers } from './migrate';

/** Each shop has a range of positions to itself, so its rows lie together and in order in every table. */
const POSITIONS_PER_SHOP = 2 ** 32;

/** A shop's last position, which orders its writes and changes, and its last order number. */
export interface Counter {
  shopId: string;
  epoch: string;
  position: number;
  repairNumber: number;
}

export function newEpoch(): string {
  return randomBytes(4).toString('hex');
}

export function cursorAt({ epoch }: Counter, position: number): string {
  return `${epoch}.${position}`;
}

/** The positions just outside the range that holds this one. */
export function rangeAround(position: number): { after: number; before: number } {
  const after = position - (position % POSITIONS_PER_SHOP);
  return { after, before: after + POSITIONS_PER_SHOP };
}

/** With `lock`, the shop's other writes wait for this transaction, which is what keeps numbers and stock right. */
export async function readCounter(connection: Connection, shopId: string, lock = false): Promise<Counter> {
  const counter = await connection.one<Counter>(`counter ${lock}`, { shopId }, (sql, $) => {
    const query = sql.selectFrom('counter').selectAll().where('shopId', '=', $('shopId'));
    return lock && connection.kind === 'postgres' ? query.forUpdate() : query;
  });
  return counter ?? refuse('not_found');
}

export function lockShop(connection: Connection, shopId: string): Promise<Counter> {
  return readCounter(connection, shopId, true);
}

export function saveCounter(connection: Connection, counter: Counter): void {
  connection.send('save counter', { ...counter }, (sql, $) =>
    sql
      .updateTable('counter')
      .set({ position: $('position'), repairNumber: $('repairNumber') })
      .where('shopId', '=', $('shopId')),
  );
}

export async function startCounter(connection: Connection, shopId: string): Promise<Counter> {
  await lockAllServers(connection);
  const last = await connection.one<{ position: number | null }>('last position', {}, (sql) =>
    sql.selectFrom('counter').select((eb) => eb.fn.max('position').as('position')),
  );
  const counter = {
    shopId,
    epoch: newEpoch(),
    position: last?.position ? rangeAround(last.position).before : 0,
    repairNumber: 0,
  };
  connection.insert('counter', counter);
  return counter;
}
