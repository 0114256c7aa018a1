import { amountText, type ActionInput, type PaymentMethod, type PayType, type Table } from '@repair-shop/core';
import type { QueuedWrite } from '../../data/sync/queue';
import { t } from '../../i18n';
import { problemText } from '../../i18n/problems';
import { NO_CUSTOMER, type CustomerChoice } from '../customers/choice';
import { currencyOf } from '../sync/write-text';
import type { CartLine } from './cart';
import type { PlanValues } from './plan-values';

interface SaleValues extends CustomerChoice, PlanValues {
  lines: CartLine[];
  payType: PayType;
  method: PaymentMethod;
}

export const EMPTY_SALE: SaleValues = {
  lines: [],
  ...NO_CUSTOMER,
  payType: 'cash',
  method: 'cash',
  downCents: '',
  ratePct: '',
  count: '3',
  period: 'month',
};

/** The form as it was filled in for a sale that the server refused. */
export function valuesOfRefusedSale(write: QueuedWrite, items: Table<'item'>, shopCurrency: string): SaleValues {
  const { lines, customerId, payType, method = 'cash', plan } = write.input as ActionInput<'createSale'>;
  const typedIn = currencyOf(write, shopCurrency);
  return {
    ...EMPTY_SALE,
    lines: lines.map(({ id, itemId, qty, unitPriceCents }, index) => {
      const problem = write.problems?.find(({ field }) => field?.startsWith(`lines.${index}.`));
      const { name = t('missingItem'), priceCents = 0 } = items.get(itemId) ?? {};
      // A price in another currency's minor units means nothing in this one.
      const soldAt = typedIn === shopCurrency ? unitPriceCents : undefined;
      return {
        id,
        itemId,
        name,
        unitPriceCents: soldAt ?? priceCents,
        qty: String(qty),
        refusal: problem && problemText(problem),
      };
    }),
    customerId: customerId ?? '',
    payType,
    method,
    ...(plan && {
      downCents: amountText(plan.downCents, typedIn),
      ratePct: String(plan.ratePct),
      count: String(plan.count),
      period: plan.period,
    }),
  };
}
