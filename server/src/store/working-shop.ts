import {
  DESCRIPTIONS,
  HISTORY,
  historyStart,
  isAboutPhoto,
  isOpen,
  type DownloadSlice,
  type RecordLists,
  type RecordType,
} from '@repair-shop/core';
import { sql } from 'kysely';
import { Gathering } from './bundles';
import type { Narrow, ShopReader } from './reader';
import { toColumn } from './rows';

/** About as many records as are read in a millisecond or two. */
const SLICE_SIZE = 100;

interface Stage {
  type: RecordType;
  /** Recent history, as against what a device must hold. */
  recent?: true;
  /** About how many records each one brings with it, itself included. */
  weight: number;
  /** Most of the table is wanted, so it is walked, not looked up. */
  dense?: true;
}

/** The working shop, in the order that a counter needs it. */
export const STAGES: readonly Stage[] = [
  { type: 'shop', weight: 1 },
  { type: 'member', weight: 1 },
  { type: 'category', weight: 1 },
  { type: 'repair', weight: 10 },
  { type: 'item', weight: 1, dense: true },
  { type: 'customer', weight: 1, dense: true },
  { type: 'debt', weight: 10 },
  { type: 'installment', weight: 2 },
  { type: 'repair', recent: true, weight: 14 },
  { type: 'sale', recent: true, weight: 4 },
  { type: 'expense', recent: true, weight: 1 },
];

function within({ type, recent }: Stage): Narrow {
  const { heldWhile = {}, recentBy = 'createdAt' } = DESCRIPTIONS[type];
  const day = sql.id(recentBy);
  return recent
    ? (query, $) =>
        query.where(sql<boolean>`r.position in (select position from ${sql.id(type)}
          where "shopId" = ${$('shopId')} and ${day} >= ${$('since')}
          order by ${day} desc, position desc limit ${sql.lit(HISTORY.most)})`)
    : (query) =>
        Object.entries(heldWhile).reduce(
          (narrowed, [field, value]) =>
            narrowed.where(`r.${field}`, value === null ? 'is' : '=', sql.lit(toColumn(value))),
          query,
        );
}

const nameOf = ({ recent }: Stage): string => (recent ? 'recent' : 'held');

export async function sizeOf(reader: ShopReader, stage: Stage, now: string): Promise<number> {
  const [row] = await reader.rows<{ count: number }>(
    stage.type,
    `count ${nameOf(stage)}`,
    { since: historyStart(now) },
    (query, $) => within(stage)(query, $).select(sql`count(*)`.as('count')),
    { byPosition: stage.recent },
  );
  return (row?.count ?? 0) * stage.weight;
}

interface Slice {
  records: RecordLists;
  size: number;
  /** The position to go on from, or null at the stage's end. */
  reached: number | null;
}

/** The next few wholes of a stage, between two positions, with about `room` records at most. */
export async function readSlice(
  reader: ShopReader,
  stage: Stage,
  range: { after: number; before: number },
  room: number,
  now: string,
): Promise<Slice> {
  const next = await reader.select(
    stage.type,
    `slice ${nameOf(stage)}`,
    { ...range, since: historyStart(now) },
    (query, $) =>
      within(stage)(query, $)
        .where('r.position', '>', $('after'))
        .$if(stage.dense === true, (walk) => walk.where('r.position', '<', $('before')))
        // The plus keeps SQLite from walking years of rows in order, to find the few that an index has at hand.
        .orderBy(stage.dense || stage.recent ? sql`r.position` : sql`+r.position`)
        .limit(sql.lit(Math.ceil(SLICE_SIZE / stage.weight))),
    { byPosition: stage.dense ?? stage.recent },
  );
  const limit = Math.ceil(Math.min(room, SLICE_SIZE) / stage.weight);
  const found = next.slice(0, limit);
  const gathering = new Gathering(reader);
  await gathering.addWhole(stage.type, found);
  await gathering.addArchivedItems();
  // Open orders come before the customers, and are shown with their names.
  if (stage.type === 'repair' && !stage.recent) await gathering.addNamed('customer');
  return { records: gathering.lists, size: found.length * stage.weight, reached: found[limit - 1]?.position ?? null };
}

/** Their pictures need a connection anyway, so a device asks for a closed order's photos when it shows that order. */
export function withoutClosedPhotos(records: RecordLists): DownloadSlice {
  const { repair = [], repairEvent = [], repairPhoto = [] } = records;
  // Every photo has an event, which outlasts it.
  const photographed = new Set(
    repairEvent.flatMap((event) => (isAboutPhoto('repairEvent', event) ? event.repairId : [])),
  );
  const withoutPhotos = repair.flatMap((order) => (photographed.has(order.id) && !isOpen(order) ? order.id : []));
  if (withoutPhotos.length === 0) return records;
  return {
    ...records,
    repairEvent: repairEvent.filter(
      (event) => !isAboutPhoto('repairEvent', event) || !withoutPhotos.includes(event.repairId),
    ),
    repairPhoto: repairPhoto.filter(({ repairId }) => !withoutPhotos.includes(repairId)),
    withoutPhotos,
  };
}
