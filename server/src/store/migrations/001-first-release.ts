import { sql, type CreateTableBuilder, type RawBuilder } from 'kysely';
import type { Connection } from '../connection';

/** Column names by type. A `?` allows null. Flags are integers and nested values are JSON text. */
interface Columns {
  text?: string;
  int?: string;
  real?: string;
}

interface RecordTable extends Columns {
  /** Each starts with the shop's id, which is left out here. */
  indexes?: [columns: string, where?: string][];
  check?: string;
}

const RECORD_TABLES: Record<string, RecordTable> = {
  shop: {
    text: 'edits? name logoUrl? currency locale timeZone country trialEndsAt planStatus',
    int: 'hasAmounts',
    real: 'fontScale',
  },
  member: { text: 'edits? authUserId role name', int: 'active' },
  customer: {
    text: 'edits? name phone? notes? lastSeenAt? search',
    int: 'owedCents archived',
    check: '"owedCents" >= 0',
    indexes: [['createdAt position'], ['archived createdAt position']],
  },
  category: { text: 'edits? name kind' },
  item: {
    text: 'edits? categoryId kind name sku? lastMovedAt? lowSince? lowReadAt? search',
    int: 'costCents priceCents qty minQty archived',
    check: 'qty >= 0',
    indexes: [['createdAt position'], ['categoryId createdAt position']],
  },
  stockMovement: {
    text: 'itemId type refId? reason? byMemberId at',
    int: 'qtyDelta',
    indexes: [['createdAt position'], ['itemId createdAt position']],
  },
  repair: {
    text: `edits? reference customerId brand model imei? condition reportedFault status stageSince waitingFor? promisedDate?
      technicianId? deliveredAt? closedDay? waitingReadAt? search`,
    int: `number hasPasscode laborCents depositCents estimateCents agreedCents? openQuoteCents? partsCostCents partsPriceCents
      damagedCostCents`,
    check: '"depositCents" >= 0',
    indexes: [
      ['createdAt position'],
      ['status createdAt position'],
      ['customerId createdAt position'],
      ['imei createdAt position', 'imei is not null'],
      ['technicianId createdAt position', '"technicianId" is not null'],
      ['closedDay createdAt position', '"closedDay" is null'],
      ['closedDay stageSince position', '"closedDay" is null'],
    ],
  },
  repairEvent: {
    text: 'repairId kind status note answer? detail? byMemberId at',
    int: 'amountCents?',
    indexes: [['repairId']],
  },
  repairFinding: { text: 'edits? repairId area note outcome byMemberId at', indexes: [['repairId']] },
  repairPart: {
    text: 'repairId itemId name findingId? removedAt?',
    int: 'qty unitCostCents unitPriceCents damaged',
    indexes: [['repairId']],
  },
  sale: {
    text: 'customerId? payType summary byMemberId day at',
    int: 'totalCents costCents interestCents returnedCents',
    indexes: [['createdAt position'], ['customerId createdAt position']],
  },
  saleLine: {
    text: 'saleId customerId? itemId name',
    int: 'qty unitPriceCents unitCostCents returnedQty',
    check: '"returnedQty" <= qty',
    indexes: [['saleId'], ['customerId']],
  },
  saleReturn: {
    text: 'saleId lines byMemberId day at',
    int: 'valueCents costCents interestCents refundCents',
    indexes: [['saleId']],
  },
  installmentPlan: {
    text: 'saleId customerId period firstDue',
    int: 'downCents count',
    real: 'ratePct',
    indexes: [['saleId'], ['customerId']],
  },
  installment: {
    text: 'planId saleId customerId dueDate status dueReadAt? overdueReadAt?',
    int: 'seq amountCents paidCents',
    check: '"paidCents" between 0 and "amountCents"',
    indexes: [['saleId'], ['planId'], ['customerId'], ['status dueDate']],
  },
  debt: {
    text: 'customerId sourceType sourceId? note? dueDate status',
    int: 'amountCents paidCents',
    check: '"paidCents" between 0 and "amountCents"',
    indexes: [['createdAt position'], ['customerId createdAt position'], ['sourceId'], ['status']],
  },
  payment: {
    text: 'customerId? kind targetType targetId method allocations byMemberId at voidedAt?',
    int: 'amountCents',
    indexes: [['createdAt position'], ['customerId createdAt position'], ['targetId']],
  },
  expense: { text: 'edits? category date note?', int: 'amountCents', indexes: [['date position']] },
};

const OTHER_TABLES: Record<string, Columns & { key: string }> = {
  counter: { key: 'shopId', text: 'shopId epoch', int: 'position repairNumber' },
  write: { key: 'position', text: 'shopId key fingerprint memberId madeAt arrivedAt changes reply', int: 'position' },
  tally: { key: 'shopId bucket measure', text: 'shopId bucket measure', int: 'amount' },
  passcode: { key: 'shopId repairId', text: 'shopId repairId note' },
  logo: { key: 'shopId', text: 'shopId base64' },
  account: { key: 'id', text: 'id shopId memberId email passwordHash signUpKey?' },
  token: { key: 'hash', text: 'hash shopId memberId sessionId kind expiresAt' },
  invite: { key: 'hash', text: 'hash shopId name role byMemberId expiresAt' },
};

const words = (list = ''): string[] => list.split(/\s+/).filter(Boolean);

export async function up({ sql: db, kind }: Connection): Promise<void> {
  const sqlite = kind === 'sqlite';
  const types: Record<keyof Columns, RawBuilder<unknown>> = {
    text: sqlite ? sql`text` : sql`text collate "C"`,
    // SQLite's integer has 64 bits, and as a primary key it is the row's own address.
    int: sqlite ? sql`integer` : sql`bigint`,
    real: sqlite ? sql`real` : sql`double precision`,
  };
  const table = (name: string, key: string, ...groups: Columns[]): CreateTableBuilder<string, string> => {
    let builder = db.schema.createTable(name) as CreateTableBuilder<string, string>;
    for (const group of groups) {
      for (const type of ['text', 'int', 'real'] as const) {
        for (const column of words(group[type])) {
          builder = builder.addColumn(column.replace('?', ''), types[type], (it) =>
            column.endsWith('?') ? it : it.notNull(),
          );
        }
      }
    }
    builder = builder.addPrimaryKeyConstraint(`${name}_key`, words(key));
    return sqlite && (name === 'tally' || name === 'counter' || name === 'token')
      ? builder.modifyEnd(sql`without rowid`)
      : builder;
  };
  const index = async (
    name: string,
    columns: string,
    options: { unique?: boolean; where?: string } = {},
  ): Promise<void> => {
    let builder = db.schema
      .createIndex([name, ...words(columns)].join('_'))
      .on(name)
      .columns(words(columns));
    if (options.unique) builder = builder.unique();
    if (options.where) builder = builder.where(sql.raw<boolean>(options.where));
    await builder.execute();
  };

  for (const [name, { indexes = [], check, ...columns }] of Object.entries(RECORD_TABLES)) {
    const builder = table(
      name,
      'position',
      { text: 'id shopId createdAt updatedAt', int: 'position version' },
      columns,
    );
    await (check ? builder.addCheckConstraint(`${name}_check`, sql.raw(check)) : builder).execute();
    await index(name, 'shopId id', { unique: true });
    for (const [indexed, where] of indexes) await index(name, `shopId ${indexed}`, { where });
  }
  for (const [name, { key, ...columns }] of Object.entries(OTHER_TABLES)) await table(name, key, columns).execute();
  await index('repair', 'shopId number', { unique: true });
  await index('write', 'shopId key', { unique: true });
  await index('account', 'email', { unique: true });
  await index('token', 'shopId memberId');

  if (!sqlite) await sql`create extension if not exists pg_trgm`.execute(db);
  for (const name of ['repair', 'customer', 'item']) {
    const searchIndex = sql.id(`${name}Search`);
    await (
      sqlite
        ? sql`create virtual table ${searchIndex} using fts5(windows, content='', contentless_delete=1, detail=none, tokenize='ascii', prefix='2 3')`
        : sql`create index ${searchIndex} on ${sql.id(name)} using gin (search gin_trgm_ops)`
    ).execute(db);
  }
}
