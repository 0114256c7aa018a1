import type { Writable } from 'node:stream';
import {
  amountText,
  cashUnitOf,
  decimalsOf,
  DESCRIPTIONS,
  monthOf,
  reportOf,
  sum,
  tallied,
  wallClock,
  type AnyRecord,
  type Change,
  type RecordType,
  type Shop,
} from '@repair-shop/core';
import { talliesByDay } from '../store/whole-shop';
import { COLUMNS, type ColumnName, type Format } from './columns';
import { Names, recordsNamedBy } from './names';
import { SHEETS, type Sheet, type SheetColumn } from './sheets';
import type { ExportSource } from './source';
import { inLanguage, WORDS, type Word, type Wording } from './wording';
import { cell, writeXlsx, type Table } from './xlsx';

const wordCell = (word: Word, { locale }: Shop): string => cell.text(inLanguage(WORDS[word], locale));

const FORMATS: Record<Format, { width: number; cellOf(value: never, shop: Shop): string }> = {
  text: { width: 20, cellOf: cell.text },
  name: { width: 32, cellOf: cell.text },
  long: { width: 48, cellOf: cell.text },
  word: { width: 20, cellOf: wordCell },
  flag: { width: 8, cellOf: (on: boolean, shop) => wordCell(on ? 'yes' : 'no', shop) },
  number: { width: 8, cellOf: cell.number },
  amount: { width: 16, cellOf: (cents: number, { currency }) => cell.amount(amountText(cents, currency)) },
  day: { width: 12, cellOf: cell.day },
  time: { width: 18, cellOf: (at: string, { timeZone }) => cell.time(wallClock(at, timeZone)) },
};
/** A heading is bold, and may share its cell with a filter's button. */
const HEADING_MARGIN = 4;

function tableOf(
  shop: Shop,
  name: Wording,
  columnNames: readonly ColumnName[],
  pages: AsyncIterable<unknown[][]>,
): Table {
  const columns = columnNames.map((columnName) => {
    const { format, heading: wording } = COLUMNS[columnName];
    const heading = inLanguage(wording, shop.locale) + (format === 'amount' ? ` (${shop.currency})` : '');
    const { width, cellOf } = FORMATS[format];
    return { heading, width: Math.max(width, heading.length + HEADING_MARGIN), cellOf };
  });
  async function* rows(): AsyncGenerator<(string | null)[][]> {
    for await (const page of pages)
      yield page.map((values) =>
        columns.map(({ cellOf }, index) =>
          (values[index] ?? '') === '' ? null : cellOf(values[index] as never, shop),
        ),
      );
  }
  return { name: inLanguage(name, shop.locale), columns, rows: rows() };
}

const DAILY_FIGURES = [
  ...(['day', 'revenueCents', 'costCents', 'expensesCents', 'profitCents'] as const),
  ...(['cash', 'card', 'transfer', 'interestCents', 'writtenOffCents'] as const),
];

function dailyTable({ shop, reader }: ExportSource): Table {
  async function* pages(): AsyncGenerator<unknown[][]> {
    for await (const { days, tallies } of talliesByDay(reader))
      yield days.map((day) => {
        const report = reportOf(tallies, day);
        const figures = { day, ...report, ...report.takenCents };
        return DAILY_FIGURES.map((figure) => figures[figure]);
      });
  }
  return tableOf(shop, ['Daily report', 'التقرير اليومي'], DAILY_FIGURES, pages());
}

/** What a record adds to a figure of the reports. Each amount is counted under its day and again under its month. */
function reportedAmount(type: RecordType, record: AnyRecord, figure: string, { timeZone }: Shop): number | null {
  const tallies = tallied({}, [{ type, id: record.id, before: null, after: record } as Change], timeZone);
  const days = Object.entries(tallies).filter(([bucket]) => bucket !== monthOf(bucket));
  return sum(days, ([, measures]) => measures[figure] ?? 0) || null;
}

interface RecordColumn {
  name: ColumnName;
  read(record: AnyRecord, names: Names): unknown;
}

function recordColumn(type: RecordType, column: SheetColumn<AnyRecord>): RecordColumn {
  if (Array.isArray(column)) return { name: column[0], read: column[1] };
  if (typeof column === 'object')
    return { name: column.reported, read: (record, { shop }) => reportedAmount(type, record, column.reported, shop) };
  const pointsAt = DESCRIPTIONS[type].pointers[column];
  if (pointsAt === 'repair') return { name: column, read: (record, names) => names.orderNumber(record[column]) };
  if (typeof pointsAt === 'string')
    return { name: column, read: (record, names) => names.of({ type: pointsAt, id: record[column] }) };
  return { name: column, read: (record) => record[column] };
}

function recordTable({ shop, reader, pages }: ExportSource, type: RecordType): Table {
  const sheet = SHEETS[type] as Sheet<AnyRecord>;
  const columns = sheet.columns.map((column) => recordColumn(type, column));
  async function* values(): AsyncGenerator<unknown[][]> {
    for await (const page of pages(type)) {
      const named = page.flatMap((record) => [...recordsNamedBy(type, record), ...(sheet.alsoNames?.(record) ?? [])]);
      const names = await Names.read(reader, shop, named);
      yield page.map((record) => columns.map(({ read }) => read(record, names)));
    }
  }
  const columnNames = columns.map(({ name }) => name);
  return tableOf(shop, sheet.name, columnNames, values());
}

/** A workbook for people: the shop's language, names in place of ids, and times on the shop's clock. */
export function writeSpreadsheet(source: ExportSource, out: Writable): Promise<void> {
  const { currency, locale } = source.shop;
  const tables = [
    dailyTable(source),
    ...(Object.keys(SHEETS) as RecordType[]).map((type) => recordTable(source, type)),
  ];
  const amountDecimals = cashUnitOf(currency) > 1 ? 0 : decimalsOf(currency);
  return writeXlsx({ tables, amountDecimals, rightToLeft: locale === 'ar' }, out);
}
