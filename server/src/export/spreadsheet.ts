import type { Writable } from 'node:stream';
import { amountText, decimalsOf, RECORD_TYPES, wallClock, type RecordType, type Shop } from '@repair-shop/core';
import { LABELS } from '../store/labels';
import { columnsOf } from '../store/rows';
import type { ExportSource } from './source';
import { cell, writeXlsx, type Table } from './xlsx';

/** Bookkeeping of the sync, which means nothing to a reader. */
const LEFT_OUT = new Set(['shopId', 'version', 'position', 'edits', 'authUserId']);
const AMOUNT = /Cents$/;
const TIME = /^at$|At$|Since$/;
const DAY = /^(day|date|firstDue)$|Day$|Date$/;
const ID = /^id$|Id$/;
const STAMP = /^(created|updated)At$/;

function plainCell(value: unknown): string {
  if (typeof value === 'number') return cell.number(value);
  if (typeof value === 'boolean') return cell.flag(value);
  return cell.text(typeof value === 'string' ? value : JSON.stringify(value));
}

function cellMaker(field: string, { currency, timeZone }: Shop): (value: unknown) => string {
  if (AMOUNT.test(field)) return (cents) => cell.amount(amountText(cents as number, currency));
  if (TIME.test(field)) return (at) => cell.time(wallClock(at as string, timeZone));
  if (DAY.test(field)) return (day) => cell.day(day as string);
  return plainCell;
}

/** `partsCostCents` becomes "Parts cost (SAR)". */
function inWords(name: string, currency?: string): string {
  const words = name
    .replace(AMOUNT, ` (${currency})`)
    .replace(/(?<=[a-z])[A-Z]/g, (first) => ` ${first.toLowerCase()}`);
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function tableOf({ shop, pages }: ExportSource, type: RecordType): Table {
  const stored = columnsOf(type).filter((field) => !LEFT_OUT.has(field));
  // What a person reads comes first, and the ids that join the sheets come last.
  const fields = [
    ...stored
      .filter((field) => !STAMP.test(field))
      .flatMap((field) => (ID.test(field) ? (LABELS[field]?.as ?? []) : field)),
    ...stored.filter((field) => STAMP.test(field)),
    ...stored.filter((field) => ID.test(field)),
  ];
  const columns = fields.map((field) => ({ field, make: cellMaker(field, shop) }));
  async function* rows(): AsyncGenerator<(string | null)[][]> {
    for await (const page of pages(type, stored))
      yield page.map((record) =>
        columns.map(({ field, make }) => (record[field] === null ? null : make(record[field]))),
      );
  }
  return { name: inWords(type), headings: fields.map((field) => inWords(field, shop.currency)), rows: rows() };
}

/** A sheet for each type of record, with amounts in the currency's major unit and times on the shop's clock. */
export function writeSpreadsheet(source: ExportSource, out: Writable): Promise<void> {
  const tables = RECORD_TYPES.map((type) => tableOf(source, type));
  return writeXlsx({ tables, amountDecimals: decimalsOf(source.shop.currency) }, out);
}
