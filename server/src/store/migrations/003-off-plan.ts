import { dayOf, skuKeyOf } from '@repair-shop/core';
import { sql } from 'kysely';
import type { Connection } from '../connection';

/** Column names by type. A `?` allows null, and the other numbers start at 0. */
type Columns = Partial<Record<'text' | 'int', string>>;

const NEW_COLUMNS: Record<string, Columns> = {
  shop: { text: 'phone? address? terms?', int: 'warrantyDays' },
  customer: { text: 'mergedIntoId?' },
  item: { text: 'skuKey? recentCounts?', int: 'oneOff wantedQty' },
  stockMovement: { int: 'unitCostCents?' },
  repair: {
    text: `hold? holdNote? holdChangedAt? unrepaired? lastContactAt? shelf? leftWith? warrantyUntil? comebackOf? comeback?
      promisedTime?`,
    int: 'abandoned warrantyDays underWarranty discountCents adjustedCents declinedCents?',
  },
  repairPart: { int: 'kept' },
  sale: { text: 'method?' },
  installmentPlan: { int: 'wholeUnits' },
  payment: { text: 'day?' },
};

/** Each belongs to an order. */
const NEW_TABLES: Record<string, Columns> = {
  wantedPart: { text: 'itemId name expectedDate? arrivedAt? arrivedReadAt? endedAt?', int: 'qty ordered' },
  repairAdjustment: { text: 'technicianId? reason byMemberId day at', int: 'amountCents refundCents' },
  repairPhoto: { text: 'findingId? byMemberId at' },
};
const OF_AN_ORDER: Columns = { text: 'id shopId createdAt updatedAt repairId', int: 'position version' };
const PAGE = 1000;

async function changeTables({ sql: db, kind }: Connection): Promise<void> {
  const types = kind === 'sqlite' ? { text: 'text', int: 'integer' } : { text: 'text collate "C"', int: 'bigint' };
  const definitions = (columns: Columns, required: string): string[] =>
    (['text', 'int'] as const).flatMap((type) =>
      (columns[type]?.split(/\s+/) ?? []).map(
        (name) => `"${name.replace('?', '')}" ${types[type]} ${name.endsWith('?') ? '' : required}`,
      ),
    );
  const statements = [
    ...Object.entries(NEW_COLUMNS).flatMap(([table, columns]) =>
      definitions(columns, 'not null default 0').map((column) => `alter table "${table}" add column ${column}`),
    ),
    ...Object.entries(NEW_TABLES).flatMap(([table, columns]) => [
      `create table "${table}" (${[OF_AN_ORDER, columns].flatMap((group) => definitions(group, 'not null')).join()},
        constraint "${table}_key" primary key (position))`,
      `create unique index "${table}_shopId_id" on "${table}" ("shopId", id)`,
      `create index "${table}_shopId_repairId" on "${table}" ("shopId", "repairId")`,
    ]),
    'create index "wantedPart_shopId_itemId" on "wantedPart" ("shopId", "itemId") where "endedAt" is null',
    'create index "item_shopId_skuKey" on item ("shopId", "skuKey") where "skuKey" is not null',
    'create index "repair_shopId_comebackOf" on repair ("shopId", "comebackOf") where "comebackOf" is not null',
  ];
  for (const statement of statements) await sql.raw(statement).execute(db);
}

/** Fills a column with what SQL cannot work out alike on both databases. */
async function fill(
  connection: Connection,
  table: string,
  column: string,
  from: string,
  valueOf: (source: string, timeZone: string) => unknown,
): Promise<void> {
  for (let after = -1; ;) {
    const { rows } = await sql<{ position: number; source: string; timeZone: string }>`
      select r.position, ${sql.id('r', from)} as source, (select "timeZone" from shop where shop."shopId" = r."shopId") as "timeZone"
      from ${sql.id(table)} r where r.position > ${after} and ${sql.id('r', from)} is not null
      order by r.position limit ${PAGE}`.execute(connection.sql);
    if (rows.length === 0) return;
    for (const { position, source, timeZone } of rows) {
      connection.send(`fill ${table} ${column}`, { position, value: valueOf(source, timeZone) }, (db, $) =>
        db
          .updateTable(table)
          .set({ [column]: $('value') })
          .where('position', '=', $('position')),
      );
      after = position;
    }
    await connection.sent;
  }
}

const ITS_EVENTS = 'from "repairEvent" e where e."shopId" = repair."shopId" and e."repairId" = repair.id';

/** What the new fields would hold had they always been there. */
const FROM_HISTORY = [
  `update repair set
    "lastContactAt" = (select max(e.at) ${ITS_EVENTS} and e.kind = 'contact'),
    "declinedCents" = (select case when e.answer = 'declined' then e."amountCents" end ${ITS_EVENTS} and e.kind = 'quote'
      order by e.position desc limit 1)
    where exists (select 1 ${ITS_EVENTS} and (e.kind = 'contact' or e.answer = 'declined'))`,
  `update sale set method = (select max(p.method) from payment p
    where p."shopId" = sale."shopId" and p."targetId" = sale.id and p.kind in ('sale', 'down'))`,
];

function tally(bucket: string, measure: string, amount: string, source: string): string {
  return `insert into tally ("shopId", bucket, measure, amount)
    select "shopId", ${bucket}, ${measure}, ${amount} from ${source} group by 1, 2, 3`;
}

const NEW_TALLIES = [
  ...['day', 'substr(day, 1, 7)'].map((bucket) =>
    tally(bucket, `'taken:' || method || 'Cents'`, 'sum("amountCents")', 'payment where "voidedAt" is null'),
  ),
  ...Object.entries({
    delivered: 'count("deliveredAt")',
    revenueCents: `sum(case status when 'delivered' then "laborCents" + "partsPriceCents" else 0 end)`,
    partsCostCents: 'sum("partsCostCents")',
  }).map(([name, amount]) =>
    tally(
      'substr("closedDay", 1, 7)',
      `'technician:' || "technicianId" || ':${name}'`,
      amount,
      'repair where "closedDay" is not null and "technicianId" is not null',
    ),
  ),
];

/** Holds, wanted parts, adjustments, photos, warranties, takings and each technician's month. */
export async function up(connection: Connection): Promise<void> {
  await changeTables(connection);
  await fill(connection, 'payment', 'day', 'at', dayOf);
  await fill(connection, 'item', 'skuKey', 'sku', skuKeyOf);
  for (const statement of [...FROM_HISTORY, ...NEW_TALLIES]) await sql.raw(statement).execute(connection.sql);
}
