import { oldestDueFirst, outstanding, type Due, type Records } from '@repair-shop/core';
import type { ReactElement } from 'react';
import { useList, type List, type Listed } from '../../data/lists';
import { useNow } from '../../data/records';
import { t } from '../../i18n';
import type { StringKey } from '../../i18n/strings';
import RepairRow from '../repairs/RepairRow';
import SaleRow from '../sales/SaleRow';
import DueRow from './DueRow';
import PaymentRow from './PaymentRow';

export const DEALING_TYPES = ['debt', 'installment', 'repair', 'sale', 'payment'] as const;
export type DealingType = (typeof DEALING_TYPES)[number];

interface Kind<T extends DealingType> {
  title: StringKey;
  order?: (a: Records[T], b: Records[T]) => number;
  row: (record: Listed<T>, flush: boolean, now: string) => ReactElement;
}

/** What is next to pay comes first, then what was settled last. */
function unpaidFirst(a: Due, b: Due): number {
  const isUnpaid = outstanding(a) > 0;
  return Number(outstanding(b) > 0) - Number(isUnpaid) || (isUnpaid ? oldestDueFirst(a, b) : oldestDueFirst(b, a));
}

const dueRow = (due: Due, flush: boolean): ReactElement => <DueRow flush={flush} due={due} />;
const KINDS: { [T in DealingType]: Kind<T> } = {
  debt: { title: 'debts', order: unpaidFirst, row: dueRow },
  installment: { title: 'installments', order: unpaidFirst, row: dueRow },
  repair: { title: 'tab.Repairs', row: (repair, flush, now) => <RepairRow flush={flush} repair={repair} now={now} /> },
  sale: { title: 'tab.Sales', row: (sale, flush) => <SaleRow flush={flush} sale={sale} /> },
  payment: { title: 'payments', row: (payment, flush) => <PaymentRow flush={flush} payment={payment} /> },
};

export interface Dealings<T extends DealingType> extends List<T> {
  type: T;
  title: string;
  renderRow: (record: Listed<T>) => ReactElement;
}

/** One of a customer's lists, with the way to draw it in a card (`flush`) or on a page of its own. */
export function useDealings<T extends DealingType>(type: T, customerId: string, { flush = true } = {}): Dealings<T> {
  const { title, order, row }: Kind<T> = KINDS[type];
  const now = useNow();
  // Every kind here has this filter, which the compiler cannot see through the type parameter.
  const list = useList(type, { filters: { customerId } as never, order });
  return { ...list, type, title: t(title), renderRow: (record) => row(record, flush, now) };
}
