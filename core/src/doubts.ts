import type { ActionInput, ActionName } from './catalogue';
import { oldestDueFirst, spread } from './customers/dues';
import { largeAmountOf } from './money/currency';
import type { Shop } from './records/schemas';
import { findIn, type Tables } from './records/tables';
import { promisedFor } from './repairs/stages';
import { addDays, dayOf, wallClock } from './time/days';

/** Something that the rules allow but that is probably a slip, so a form asks before saving it. */
export interface Doubt {
  code: 'large_amount' | 'free_item' | 'future_date' | 'old_date' | 'before_debt' | 'past_promise' | 'far_promise';
  /** The input it is about, as a path such as `lines.0.unitPriceCents`. */
  field: string;
  cents?: number;
  day?: string;
  name?: string;
}

interface View {
  shop: Shop;
  tables: Tables;
  now: string;
}

const YEAR_DAYS = 366;
/** These repeat a figure that the order already has. */
const NOT_TYPED = ['expectedTotalCents', 'paidCents', 'tenders'];

function largeAmounts(input: object, limitCents: number, above = ''): Doubt[] {
  return Object.entries(input).flatMap(([name, value]: [string, unknown]): Doubt[] => {
    if (NOT_TYPED.includes(name)) return [];
    if (typeof value === 'object' && value !== null) return largeAmounts(value, limitCents, `${above}${name}.`);
    const isLarge = name.endsWith('Cents') && typeof value === 'number' && Math.abs(value) >= limitCents;
    return isLarge ? [{ code: 'large_amount', field: above + name, cents: value }] : [];
  });
}

function oddDay(day: string | undefined, field: string, { shop, now }: View): Doubt[] {
  const today = dayOf(now, shop.timeZone);
  if (day && day > today) return [{ code: 'future_date', field, day }];
  return day && day < addDays(today, -YEAR_DAYS) ? [{ code: 'old_date', field, day }] : [];
}

function oddPromise(
  { promisedDate: day, promisedTime = null }: Pick<ActionInput<'editRepair'>, 'promisedDate' | 'promisedTime'>,
  { shop, now }: View,
): Doubt[] {
  if (!day) return [];
  const field = 'promisedDate';
  if ((promisedFor({ promisedDate: day, promisedTime }) ?? '') < wallClock(now, shop.timeZone))
    return [{ code: 'past_promise', field, day }];
  return day > addDays(dayOf(now, shop.timeZone), YEAR_DAYS) ? [{ code: 'far_promise', field, day }] : [];
}

function oddPaymentDay(
  { at, customerId, targetType, targetId, amountCents }: ActionInput<'recordPayment'>,
  view: View,
): Doubt[] {
  if (!at) return [];
  const { tables, shop } = view;
  const day = dayOf(at, shop.timeZone);
  const dues = [...findIn(tables.debt, { customerId }), ...findIn(tables.installment, { customerId })]
    .filter((due) => !targetId || due.id === targetId || ('saleId' in due ? due.saleId : due.sourceId) === targetId)
    .sort(oldestDueFirst);
  const paidFor =
    targetType === 'repair' ? [tables.repair.get(targetId ?? '')] : spread(amountCents, dues).map(({ due }) => due);
  const isEarly = paidFor.some((record) => record && day < dayOf(record.createdAt, shop.timeZone));
  return isEarly ? [{ code: 'before_debt', field: 'at', day }] : oddDay(day, 'at', view);
}

const CHECKS: { [Name in ActionName]?: (input: ActionInput<Name>, view: View) => Doubt[] } = {
  createExpense: ({ date }, view) => oddDay(date, 'date', view),
  editExpense: ({ date }, view) => oddDay(date, 'date', view),
  createRepair: oddPromise,
  editRepair(input, view) {
    if (input.promisedDate === undefined && input.promisedTime === undefined) return [];
    const repair = view.tables.repair.get(input.repairId);
    const { promisedDate = repair?.promisedDate, promisedTime = repair?.promisedTime } = input;
    return oddPromise({ promisedDate, promisedTime }, view);
  },
  recordPayment: oddPaymentDay,
  createSale: ({ lines }, { tables }) =>
    lines.flatMap(({ itemId, unitPriceCents }, index): Doubt[] => {
      const item = tables.item.get(itemId);
      const isFree = (unitPriceCents ?? item?.priceCents) === 0;
      return isFree ? [{ code: 'free_item', field: `lines.${index}.unitPriceCents`, name: item?.name ?? '' }] : [];
    }),
};

export function doubtsAbout({ action, input }: { action: ActionName; input: object }, view: View): Doubt[] {
  return [...largeAmounts(input, largeAmountOf(view.shop.currency)), ...(CHECKS[action]?.(input as never, view) ?? [])];
}
