import type { Match } from './books';
import { RECORD_TYPES, type AnyRecord, type Records, type RecordType } from './schemas';

type Field<T extends RecordType> = keyof Records[T] & string;

/** One kind, or one of several, as another field of the record says. */
type Target<Name> = RecordType | { kindIn: Name; among: readonly RecordType[] };

export interface RecordRef {
  type: RecordType;
  id: string;
}

interface Description<Record, Name extends string> {
  /** The fields that hold another record's id. */
  pointers: { [field in Name]?: Target<Name> };
  /** Records that it names inside a nested value. */
  nestedPointers?(record: Record): RecordRef[];
  /** The pointer to the record that it is a part of. A whole and its parts are sent, kept and dropped together. */
  partOf?: Name;
  /** Other fields that it is looked up by. */
  lookups?: readonly Name[];
  ownerOnly?: true;
  /** The field that lists of it are ordered by, if not `createdAt`. */
  orderedBy?: Name;
  /** A device holds every record that matches this, and the whole that it is a part of. */
  heldWhile?: Partial<Record>;
  /** A device also holds the recent ones, by this day or time. */
  recentBy?: Name;
}

const OF_AN_ORDER = { partOf: 'repairId' } as const;
const OF_A_SALE = { partOf: 'saleId' } as const;

const descriptions: { [T in RecordType]: Description<Records[T], Field<T>> } = {
  shop: { pointers: {}, heldWhile: {} },
  member: { pointers: {}, heldWhile: {} },
  customer: { pointers: { mergedIntoId: 'customer' }, lookups: ['phone'], heldWhile: {} },
  category: { pointers: {}, heldWhile: {} },
  item: { pointers: { categoryId: 'category' }, lookups: ['skuKey'], heldWhile: { archived: false } },
  // Its `refId` is an order or a sale, and no field says which.
  stockMovement: { pointers: { itemId: 'item', byMemberId: 'member' } },
  repair: {
    pointers: { customerId: 'customer', technicianId: 'member', comebackOf: 'repair' },
    lookups: ['imei', 'number', 'reference'],
    heldWhile: { closedDay: null },
    recentBy: 'closedDay',
  },
  repairEvent: { ...OF_AN_ORDER, pointers: { repairId: 'repair', byMemberId: 'member' } },
  repairFinding: { ...OF_AN_ORDER, pointers: { repairId: 'repair', byMemberId: 'member' } },
  repairPart: { ...OF_AN_ORDER, pointers: { repairId: 'repair', itemId: 'item', findingId: 'repairFinding' } },
  wantedPart: { ...OF_AN_ORDER, pointers: { repairId: 'repair', itemId: 'item' } },
  repairAdjustment: { ...OF_AN_ORDER, pointers: { repairId: 'repair', technicianId: 'member', byMemberId: 'member' } },
  repairPhoto: { ...OF_AN_ORDER, pointers: { repairId: 'repair', findingId: 'repairFinding', byMemberId: 'member' } },
  sale: { pointers: { customerId: 'customer', byMemberId: 'member' }, recentBy: 'createdAt' },
  saleLine: { ...OF_A_SALE, pointers: { saleId: 'sale', customerId: 'customer', itemId: 'item' } },
  saleReturn: {
    ...OF_A_SALE,
    pointers: { saleId: 'sale', byMemberId: 'member' },
    nestedPointers: ({ lines }) => lines.map(({ saleLineId }) => ({ type: 'saleLine', id: saleLineId })),
  },
  installmentPlan: { ...OF_A_SALE, pointers: { saleId: 'sale', customerId: 'customer' } },
  installment: {
    ...OF_A_SALE,
    pointers: { saleId: 'sale', planId: 'installmentPlan', customerId: 'customer' },
    heldWhile: { status: 'due' },
  },
  debt: {
    pointers: { sourceId: { kindIn: 'sourceType', among: ['repair', 'sale'] }, customerId: 'customer' },
    partOf: 'sourceId',
    heldWhile: { status: 'due' },
  },
  payment: {
    pointers: {
      targetId: { kindIn: 'targetType', among: ['repair', 'sale', 'debt', 'installment'] },
      customerId: 'customer',
      byMemberId: 'member',
    },
    nestedPointers: ({ allocations }) => allocations,
    partOf: 'targetId',
  },
  expense: { pointers: {}, ownerOnly: true, orderedBy: 'date', recentBy: 'date' },
};

/** What each kind of record belongs to and points at, who may see it, and when a device must hold it. */
export const DESCRIPTIONS = descriptions as Record<RecordType, Description<AnyRecord, string>>;

const kindsOf = (target?: Target<string>): readonly RecordType[] =>
  typeof target === 'string' ? [target] : (target?.among ?? []);

/** Every field that holds the id of a record of this kind. */
export function pointersTo(target: RecordType): { type: RecordType; field: string }[] {
  return RECORD_TYPES.flatMap((type) =>
    Object.entries(DESCRIPTIONS[type].pointers)
      .filter(([, pointed]) => kindsOf(pointed).includes(target))
      .map(([field]) => ({ type, field })),
  );
}

/** The kinds that are parts of this one, each with the field that says whose. */
export function partsOf(whole: RecordType): { type: RecordType; field: string }[] {
  return pointersTo(whole).filter(({ type, field }) => DESCRIPTIONS[type].partOf === field);
}

function pointedAt(type: RecordType, record: Match<RecordType>, field: string): RecordRef | undefined {
  const values = record as Record<string, unknown>;
  const target = DESCRIPTIONS[type].pointers[field];
  const kind = typeof target === 'object' ? target.among.find((name) => name === values[target.kindIn]) : target;
  const id = values[field];
  return kind && typeof id === 'string' ? { type: kind, id } : undefined;
}

/** The records that this one's fields name. */
export function pointersOf(type: RecordType, record: Match<RecordType>): (RecordRef & { field: string })[] {
  return Object.keys(DESCRIPTIONS[type].pointers).flatMap((field) => {
    const named = pointedAt(type, record, field);
    return named ? [{ ...named, field }] : [];
  });
}

/** The record that this one is a part of, if any. */
export function parentOf(type: RecordType, record: Match<RecordType>): RecordRef | undefined {
  const { partOf } = DESCRIPTIONS[type];
  return partOf === undefined ? undefined : pointedAt(type, record, partOf);
}

/** A shop has few members, so an index by member would narrow nothing. */
export function indexedFields(type: RecordType): string[] {
  const { pointers, lookups = [] } = DESCRIPTIONS[type];
  return [...lookups, ...Object.keys(pointers).filter((field) => pointers[field] !== 'member')];
}
