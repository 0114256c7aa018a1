import { isOpen, type RecordType, type TablePage, type Tables } from '@repair-shop/core';

export type PageNumbers = Partial<Record<RecordType, number[]>>;

/** A page of orders never changes, and a customer stays on their page, so a save looks only at the new pages. */
const customerPages = new WeakMap<TablePage<'repair'>, number[]>();

/** The pages with the open orders and their customers, which a start reads before the others. */
export function firstPagesOf({ repair, customer }: Tables): PageNumbers {
  const orders: number[] = [];
  const customers = new Set<number>();
  repair.pages.forEach((page, number) => {
    const named =
      customerPages.get(page) ??
      page.flatMap((order) => (order && isOpen(order) ? customer.pageOf(order.customerId) : []));
    customerPages.set(page, named);
    if (named.length > 0) orders.push(number);
    for (const customerPage of named) customers.add(customerPage);
  });
  return { repair: orders, customer: [...customers] };
}
