import {
  refuse,
  tallied,
  type Attachments,
  type Books,
  type Change,
  type Records,
  type RecordType,
  type WriteContext,
} from '@repair-shop/core';
import { slots, type Connection, type Row } from './connection';
import { cursorAt, lockShop, saveCounter, type Counter } from './counter';
import type { Database, SearchedType } from './database';
import { ShopReader } from './reader';
import { columnsOf, toColumn } from './rows';
import { isSearched, refreshOrdersOf, searchTextOf } from './search-text';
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
    await addTallies(this.connection, this.shopId, tallied({}, changes, timeZone));
    const { passcode, logo } = attachments;
    if (passcode) await this.replace('passcode', { repairId: passcode.repairId }, 'note', passcode.note);
    if (passcode) this.database.wipeErased();
    if (logo) await this.replace('logo', {}, 'base64', logo.base64);
  }

  /** Ends the write: logs it for the change feed, with the reply that a repeat of it will get. */
  async log(
    { key, memberId, at }: WriteContext,
    kept: { fingerprint: string; reply: string } = { fingerprint: '', reply: '' },
  ): Promise<void> {
    const { position, shopId } = this;
    const arrivedAt = new Date().toISOString();
    await this.connection.insert('write', {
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
    await saveCounter(this.connection, this.counter);
    await this.database.announce(this.connection, shopId);
  }

  private async storeChange({ type, before, after }: Change): Promise<void> {
    const { connection } = this;
    const position = before?.position ?? this.position;
    if (!after) {
      await connection.run(`delete ${type}`, { position }, (sql, $) =>
        sql.deleteFrom(type).where('position', '=', $('position')),
      );
      if (isSearched(type)) await this.database.search.put(connection, type, position, null, false);
      return;
    }
    after.position = position;
    after.version = (before?.version ?? 0) + 1;
    const row: Row = {};
    for (const column of columnsOf(type)) {
      const value = (after as Row)[column];
      if (!before || value !== (before as Row)[column]) row[column] = toColumn(value);
    }
    // Searched fields change only through an edit.
    if (isSearched(type) && 'edits' in row) {
      const search = (row.search = await searchTextOf(this, after as Records[SearchedType]));
      await this.database.search.put(connection, type, position, search, !before);
    }
    await (before ? this.update(type, position, row) : this.insert(type, row));
    if (type === 'customer' && before && ('name' in row || 'phone' in row))
      await refreshOrdersOf(this, this.database.search, after);
  }

  private async insert(type: RecordType, row: Row): Promise<void> {
    const { numAffectedRows } = await this.connection.run(`add ${type}`, row, (sql, $) =>
      sql
        .insertInto(type)
        .values(slots(Object.keys(row), $))
        .onConflict((conflict) => conflict.columns(['shopId', 'id']).doNothing()),
    );
    if (!numAffectedRows) refuse('id_taken', 'id');
  }

  private async update(type: RecordType, position: number, row: Row): Promise<void> {
    const columns = Object.keys(row);
    await this.connection.run(`update ${type} ${columns.join()}`, { ...row, position }, (sql, $) =>
      sql.updateTable(type).set(slots(columns, $)).where('position', '=', $('position')),
    );
  }

  private async replace(table: string, owner: Row, column: string, value: string | null): Promise<void> {
    const key = { ...owner, shopId: this.shopId };
    await this.connection.run(`clear ${table}`, key, (sql, $) =>
      sql.deleteFrom(table).where((eb) => eb.and(slots(Object.keys(key), $))),
    );
    if (value !== null) await this.connection.insert(table, { ...key, [column]: value });
  }
}
