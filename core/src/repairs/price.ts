import { defineAction } from '../actions/action';
import type { Draft } from '../actions/draft';
import { edit } from '../actions/edit';
import * as field from '../input/fields';
import { refuse } from '../input/refusal';
import type { Repair } from '../records/schemas';
import { logEvent, mustBeOpen } from './events';
import { isOpen } from './stages';
import { billOf, repairTotals } from './totals';

type Charges = Pick<Repair, 'laborCents' | 'discountCents'>;

export interface QuoteState {
  state: 'waiting' | 'agreed' | 'declined';
  cents: number;
}

/** Where the latest quote stands, or null if none was given. */
export function quoteState({ openQuoteCents, declinedCents, agreedCents }: Repair): QuoteState | null {
  if (openQuoteCents !== null) return { state: 'waiting', cents: openQuoteCents };
  if (declinedCents !== null) return { state: 'declined', cents: declinedCents };
  return agreedCents === null ? null : { state: 'agreed', cents: agreedCents };
}

export interface ToldPrice {
  kind: 'quote' | 'estimate';
  cents: number;
}

/** The price that the customer expects. An agreed quote takes the estimate's place. */
export function toldPrice({ agreedCents, estimateCents }: Repair): ToldPrice {
  return agreedCents === null ? { kind: 'estimate', cents: estimateCents } : { kind: 'quote', cents: agreedCents };
}

/** The figure that the total has passed. An estimate of 0 means that none was given. */
export function passedPrice(repair: Repair): ToldPrice | null {
  const told = toldPrice(repair);
  return (told.kind === 'quote' || told.cents > 0) && repairTotals(repair).totalCents > told.cents ? told : null;
}

/** The final price to offer on the way to Ready. What the customer was told is no guide to a free or unmade repair. */
export function proposedPrice(repair: Repair): number {
  const total = billOf(repair);
  if (repair.underWarranty || repair.unrepaired) return total;
  if (repair.agreedCents !== null) return repair.agreedCents;
  const followsEstimate = repair.laborCents === 0 && repair.declinedCents === null;
  return followsEstimate ? Math.max(total, repair.estimateCents) : total;
}

/** An open order that nobody has priced. Its total of 0 must not be passed on as the price. */
export function isUnpriced(repair: Repair): boolean {
  const isFree = repair.underWarranty || repair.unrepaired || repair.agreedCents === 0 || repair.discountCents > 0;
  return isOpen(repair) && billOf(repair) === 0 && !isFree;
}

/** Whether the labour seems to have been forgotten. */
export function lacksLabor(repair: Repair): boolean {
  return repair.laborCents === 0 && repair.discountCents === 0 && billOf(repair) < proposedPrice(repair);
}

/** What makes the total equal this price: upwards the discount goes and then labour is added, downwards a discount. */
export function chargesFor({ laborCents, partsPriceCents }: Repair, totalCents: number): Charges {
  const short = totalCents - laborCents - partsPriceCents;
  return { laborCents: laborCents + Math.max(0, short), discountCents: Math.max(0, -short) };
}

export function logCharges(draft: Draft, before: Repair, after: Repair): void {
  for (const [name, verb] of [
    ['laborCents', 'labor'],
    ['discountCents', 'discount'],
  ] as const)
    if (after[name] !== before[name]) logEvent(draft, after, 'amount', { amountCents: after[name], detail: { verb } });
}

/** Sets them whatever was edited before. An older edit that arrives later then loses, and is shown as lost. */
export function setCharges(draft: Draft, repair: Repair, charges: Charges): Repair {
  if (charges.laborCents === repair.laborCents && charges.discountCents === repair.discountCents) return repair;
  const { record } = edit(draft, 'repair', repair, charges, Infinity);
  logCharges(draft, repair, record);
  return record;
}

export const settlePrice = defineAction({
  summary: "Make an open order's total equal this price, through its labour and discount",
  method: 'POST',
  path: '/repairs/:repairId/price',
  returns: 'repair',
  input: { repairId: field.id, totalCents: field.amount },
  async run(draft, { repairId, totalCents }) {
    const repair = await draft.need('repair', repairId);
    if (totalCents === billOf(repair)) return repair;
    if (mustBeOpen(repair).underWarranty) refuse('under_warranty', 'totalCents');
    return setCharges(draft, repair, chargesFor(repair, totalCents));
  },
});
