import {
  isSearched,
  refuse,
  tallied,
  type Attachments,
  type Books,
  type Change,
  type Records,
  type RecordType,
  type SearchedType,
  type WriteContext,
} from '@repair-shop/core';
import { storeAttachments } from './attachments';
import { slots, type Connection, type Row } from './connection';
import { cursorAt, lockShop, saveCounter, type Counter } from './counter';
import type { Database } from './database';
import { ShopReader } from './reader';
import { columnsOf, toColumn } from './rows';
import { changesSearchText, refreshDealingsOf, searchColumnsOf } from './search-text';
import { addTallies } from './tallies';

/** How a write's changes are kept for the feed. They take the positions up to the write's own. */
export type LoggedChange = [type: RecordType, id: string, created: 0 | 1];

/** A shop's books inside a write transaction that has the shop to itself. */
export class ShopWriter extends ShopReader implements Books {
  private readonly logged: LoggedChange[] = [];

  constructor(
    private readonly database: Database,
    connection: Connection,
    private readonly counter: Counter,
  ) {
    super(connection, counter.shopId);
  }

  static async lock(database: Database, connection: Connection, shopId: string): Promise<ShopWriter> {
    return new ShopWriter(database, connection, await lockShop(connection, shopId));
  }

  /** Where the feed stands once this write is in it. A write that changes nothing still takes a position. */
  get cursor(): string {
    return cursorAt(this.counter, this.position);
  }

  private get position(): number {
    return this.counter.position + Math.max(1, this.logged.length);
  }

  takeRepairNumber(): number {
    return ++this.counter.repairNumber;
  }

  /** Stores the changes, giving each record its version and position in place. */
  async store(changes: readonly Change[], timeZone: string, attachments: Attachments = {}): Promise<void> {
    for (const change of changes) {
      this.logged.push([change.type, change.id, change.before ? 0 : 1]);
      await this.storeChange(change);
    }
    addTallies(this.connection, this.shopId, tallied({}, changes, timeZone));
    await storeAttachments(this.database, this, attachments);
  }

  /** Ends the write: logs it for the change feed, with the reply that a repeat of it will get. */
  log(
    { key, memberId, at }: WriteContext,
    kept: { fingerprint: string; reply: string } = { fingerprint: '', reply: '' },
  ): void {
    const { position, shopId } = this;
    const arrivedAt = new Date().toISOString();
    this.connection.insert('write', {
      position,
      shopId,
      key,
      memberId,
      madeAt: at,
      arrivedAt,
      changes: JSON.stringify(this.logged),
      ...kept,
    });
    this.counter.position = position;
    this.logged.length = 0;
    saveCounter(this.connection, this.counter);
    this.database.announce(this.connection, shopId);
  }

  private async storeChange({ type, before, after }: Change): Promise<void> {
    const { connection } = this;
    const { search } = this.database;
    const position = before?.position ?? this.position;
    if (!after) {
      connection.send(`delete ${type}`, { position }, (sql, $) =>
        sql.deleteFrom(type).where('position', '=', $('position')),
      );
      if (isSearched(type)) await search.changed(connection, type, position);
      return;
    }
    after.position = position;
    after.version = (before?.version ?? 0) + 1;
    const row: Row = {};
    for (const column of columnsOf(type)) {
      const value = (after as Row)[column];
      if (!before || value !== (before as Row)[column]) row[column] = toColumn(value);
    }
    if (isSearched(type) && changesSearchText(type, row))
      Object.assign(row, await searchColumnsOf(this, after as Records[SearchedType]));
    if (before) this.update(type, position, row);
    else this.insert(type, row);
    if (type === 'member' && before && row.active === 1) this.endSessions(after.id);
    if (!isSearched(type)) return;
    if (!before) return search.added(connection, type, position);
    if ('search' in row || row.status === 'cancelled') await search.changed(connection, type, position);
    if (type === 'customer' && 'search' in row) await refreshDealingsOf(this, search, after);
  }

  /** A member who is let back in signs in afresh. */
  private endSessions(memberId: string): void {
    this.connection.send('end sessions of returning member', { shopId: this.shopId, memberId }, (sql, $) =>
      sql.deleteFrom('token').where('shopId', '=', $('shopId')).where('memberId', '=', $('memberId')),
    );
  }

  private insert(type: RecordType, row: Row): void {
    this.connection.send(
      `add ${type}`,
      row,
      (sql, $) =>
        sql
          .insertInto(type)
          .values(slots(Object.keys(row), $))
          .onConflict((conflict) => conflict.columns(['shopId', 'id']).doNothing()),
      ({ changed }) => changed || refuse('id_taken', 'id'),
    );
  }

  private update(type: RecordType, position: number, row: Row): void {
    const columns = Object.keys(row);
    this.connection.send(`update ${type} ${columns.join()}`, { ...row, position }, (sql, $) =>
      sql.updateTable(type).set(slots(columns, $)).where('position', '=', $('position')),
    );
  }
}
