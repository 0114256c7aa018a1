import * as z from 'zod';
import * as field from '../input/fields';
import { LIMITS } from '../input/limits';
import { validPhone } from '../input/phone';
import { REPAIR_STATUSES, type RepairStatus } from '../records/choices';
import type { Records, RecordType } from '../records/schemas';
import { cleanImei } from '../repairs/imei';
import { END_OF_DAY, isOpenStage } from '../repairs/stages';
import type { Condition } from './conditions';

export const NO_TECHNICIAN = 'none';

export interface Filter<Field extends string = string, Value = never> {
  schema: z.ZodType<Value>;
  /** `clock` is the shop's, as `YYYY-MM-DDTHH:mm`. */
  where(value: Value, clock: string): Condition<Field>[];
}

/** Records with equal values follow the order they were stored in, as all do when `by` is empty. */
export interface Sort<Field extends string = string> {
  /** Texts of a fixed length, which are compared as one. */
  by: readonly { field: Field; ifNull?: string }[];
  descending: boolean;
  where?: readonly Condition<Field>[];
}

export interface ListDescription<Field extends string = string> {
  path: string;
  /** What every record of the list passes. */
  where?: readonly Condition<Field>[];
  filters?: Record<string, Filter<Field, unknown>>;
  /** Those beside `newest`, which every list has. */
  sorts?: Record<string, Sort<Field>>;
  /** Left unfiltered, it follows the order of storing, which spares each write an index. */
  unindexed?: boolean;
}

function equal<Field extends string, Value extends string>(
  name: Field,
  schema: z.ZodType<Value>,
): Filter<Field, Value> {
  return { schema, where: (value) => [[name, '=', value]] };
}

function ids<Field extends string>(...names: Field[]): { [Name in Field]: Filter<Name, string> } {
  return Object.fromEntries(names.map((name) => [name, equal(name, field.id)])) as never;
}

/** A switch that filters when it is on, and not at all when it is off. */
function only<Field extends string>(...where: Condition<Field>[]): Filter<Field, boolean> {
  return { schema: z.boolean(), where: (on) => (on ? where : []) };
}

const archived: Filter<'archived', boolean> = {
  schema: z.boolean(),
  where: (value) => [['archived', '=', value]],
};

const OPEN = ['closedDay', '=', null] as const;

const late: Filter<keyof Records['repair'], boolean> = {
  schema: z.boolean(),
  where(on, clock) {
    if (!on) return [];
    const [today = '', time = ''] = clock.split('T');
    const notCollectable = [['status', '!=', 'ready'] as const, ['hold', '!=', null] as const];
    const passed = [['promisedDate', '<', today] as const, ['promisedTime', '<=', time] as const];
    return [OPEN, { any: notCollectable }, ['promisedDate', '<=', today], { any: passed }];
  },
};

/** Open and closed orders are indexed apart. */
const status: Filter<'status' | 'closedDay', RepairStatus> = {
  schema: z.enum(REPAIR_STATUSES),
  where: (stage) => [['status', '=', stage], isOpenStage(stage) ? OPEN : ['closedDay', '!=', null]],
};

const technicianId: Filter<'technicianId', string> = {
  schema: z.union([field.id, z.literal(NO_TECHNICIAN)]),
  where: (id) => [['technicianId', '=', id === NO_TECHNICIAN ? null : id]],
};

/** Every list of the API, which is also how a device lists the records that it holds. */
export const LISTS = {
  member: { path: 'members', unindexed: true },
  customer: {
    path: 'customers',
    // Neither merged nor erased.
    where: [['mergedIntoId', '=', null], { any: [['archived', '=', false] as const, ['lastSeenAt', '!=', null]] }],
    filters: {
      archived,
      owing: only(['owedCents', '>', 0]),
      phone: equal(
        'phone',
        field.text(LIMITS.name).transform((typed) => validPhone(typed) ?? typed),
      ),
    },
  },
  category: { path: 'categories', unindexed: true },
  item: {
    path: 'items',
    filters: {
      ...ids('categoryId'),
      archived,
      lowStock: only(['archived', '=', false], ['oneOff', '=', false], ['qty', '<=', { field: 'minQty' }]),
    },
  },
  stockMovement: { path: 'stock-movements', filters: ids('itemId'), unindexed: true },
  repair: {
    path: 'repairs',
    filters: {
      ...ids('customerId', 'comebackOf'),
      status,
      imei: equal('imei', field.text(LIMITS.name).transform(cleanImei)),
      technicianId,
      open: only(OPEN),
      held: only(OPEN, ['hold', '!=', null]),
      late,
    },
    sorts: {
      waiting: { by: [{ field: 'stageSince' }], descending: false, where: [OPEN] },
      promised: {
        by: [
          { field: 'promisedDate', ifNull: '9999-12-31' },
          { field: 'promisedTime', ifNull: END_OF_DAY },
        ],
        descending: false,
        where: [OPEN],
      },
    },
  },
  repairEvent: { path: 'repair-events', filters: ids('repairId'), unindexed: true },
  repairFinding: { path: 'repair-findings', filters: ids('repairId'), unindexed: true },
  repairPart: { path: 'repair-parts', filters: ids('repairId'), unindexed: true },
  wantedPart: { path: 'wanted-parts', where: [['endedAt', '=', null]], filters: ids('repairId', 'itemId') },
  sale: { path: 'sales', filters: ids('customerId') },
  saleLine: { path: 'sale-lines', filters: ids('saleId', 'customerId'), unindexed: true },
  installmentPlan: { path: 'installment-plans', filters: ids('saleId', 'customerId'), unindexed: true },
  installment: { path: 'installments', filters: ids('planId', 'saleId', 'customerId'), unindexed: true },
  debt: { path: 'debts', filters: ids('customerId') },
  payment: { path: 'payments', filters: ids('customerId') },
  expense: { path: 'expenses' },
} satisfies { [T in RecordType]?: ListDescription<keyof Records[T] & string> };

export type ListedType = keyof typeof LISTS;
export const LISTED_TYPES = Object.keys(LISTS) as ListedType[];

export const SEARCHED_TYPES = ['customer', 'item', 'repair', 'sale'] as const;
export type SearchedType = (typeof SEARCHED_TYPES)[number];

export function isSearched(type: string): type is SearchedType {
  return SEARCHED_TYPES.includes(type as SearchedType);
}
