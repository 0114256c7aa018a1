import { sum, type ActionInput, type RepairStatus, type Tables } from '@repair-shop/core';
import type { QueuedWrite } from '../../data/sync/queue';
import { hasString, t } from '../../i18n';
import { fieldLabel } from '../../i18n/fields';
import { formatPrice, isolated, joined, latin } from '../../i18n/format';

type Described = Pick<QueuedWrite, 'action' | 'input' | 'currency'>;
type Goods = { itemId?: string; qty?: number; qtyDelta?: number };

/** The currency that a write's amounts were typed in, which the shop may since have changed. */
export function currencyOf(write: Described, shopCurrency: string): string {
  return write.currency ?? shopCurrency;
}

export function movesMoney({ action, input }: Described): boolean {
  const { amountCents, depositCents, paidCents } = input;
  return action === 'createSale' || action === 'returnSale' || [amountCents, depositCents, paidCents].some(Boolean);
}

export function writeTitle({ action, input }: Described): string {
  const title = t(`action.${action}`);
  return action === 'moveRepair' ? `${title}: ${t(`status.${input.status as RepairStatus}`)}` : title;
}

function amountsOf({ action, input }: Described, tables: Tables): Record<string, unknown> {
  if (action !== 'createSale') return input;
  const { lines, plan } = input as ActionInput<'createSale'>;
  const priceOf = (itemId: string): number => tables.item.get(itemId)?.priceCents ?? 0;
  const expectedTotalCents = sum(lines, ({ itemId, qty, unitPriceCents = priceOf(itemId) }) => qty * unitPriceCents);
  return { expectedTotalCents, ...plan };
}

function goodsText({ itemId = '', qty, qtyDelta }: Goods, tables: Tables): string | undefined {
  if (qtyDelta) return `${fieldLabel('qtyDelta')} ${latin(qtyDelta > 0 ? `+${qtyDelta}` : String(qtyDelta))}`;
  if (!qty) return undefined;
  const name = tables.item.get(itemId)?.name;
  return name ? `${qty} × ${isolated(name)}` : `${fieldLabel('qty')} ${qty}`;
}

function unbroken(amount: string): string {
  return amount.replace(' ', '\u00A0');
}

/** The goods and money in a write, or '' if it has none. */
export function writeFigures(write: Described, tables: Tables, shopCurrency: string): string {
  const { input } = write;
  const currency = currencyOf(write, shopCurrency);
  const goods = ((input.lines ?? [input]) as Goods[]).map((line) => goodsText(line, tables));
  const amounts = Object.entries(amountsOf(write, tables))
    .filter(([name, cents]) => name.endsWith('Cents') && (cents || name === 'paidCents'))
    .map(([name, cents]) => `${fieldLabel(name)} ${unbroken(formatPrice(cents as number, currency))}`);
  const method = `method.${String(input.method)}`;
  return joined(...goods, ...amounts, amounts.length > 0 && !input.tenders && hasString(method) && t(method));
}
