import * as z from 'zod';
import * as field from '../input/fields';
import { LIMITS } from '../input/limits';
import { refuse } from '../input/refusal';
import { cashUnitOf } from '../money/currency';
import { PERIODS } from '../records/choices';
import { addDays, addMonths } from '../time/days';

const hundredths = (ratePct: number): number => Math.round(ratePct * 100);

export const planTerms = z.strictObject({
  downCents: field.amount,
  ratePct: z
    .number()
    .min(0, 'negative')
    .max(100)
    .refine((rate) => hundredths(rate) / 100 === rate, { error: 'too_many_decimals', params: { max: 2 } }),
  count: z.int().min(1).max(LIMITS.installments),
  period: z.enum(PERIODS),
});
export type PlanTerms = z.infer<typeof planTerms>;

export interface Schedule {
  financedCents: number;
  interestCents: number;
  payments: { seq: number; dueDate: string; amountCents: number }[];
}

/** Flat interest on what the down payment leaves of the goods, in integers and rounded half up to the unit. */
export function interestOn(
  goodsCents: number,
  { downCents, ratePct }: Pick<PlanTerms, 'downCents' | 'ratePct'>,
  unitCents: number,
): number {
  const financed = BigInt(Math.max(0, goodsCents - downCents));
  const unit = BigInt(unitCents);
  return Number((financed * BigInt(hundredths(ratePct)) + 5000n * unit) / (10000n * unit)) * unitCents;
}

export function scheduleFor(totalCents: number, terms: PlanTerms, saleDay: string, currency: string): Schedule {
  const unitCents = cashUnitOf(currency);
  if (terms.downCents >= totalCents) refuse('down_too_high', 'plan.downCents');
  const financedCents = totalCents - terms.downCents;
  const interestCents = interestOn(totalCents, terms, unitCents);
  const owed = financedCents + interestCents;
  const each = Math.floor(owed / (terms.count * unitCents)) * unitCents;
  const payments = Array.from({ length: terms.count }, (_, index) => {
    const seq = index + 1;
    // Always counted from the sale, so that 31 January is followed by 28 February and then 31 March.
    const dueDate = terms.period === 'week' ? addDays(saleDay, 7 * seq) : addMonths(saleDay, seq);
    return { seq, dueDate, amountCents: seq === terms.count ? owed - each * index : each };
  });
  return { financedCents, interestCents, payments };
}
