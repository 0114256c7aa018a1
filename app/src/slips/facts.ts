import type { Customer, Debt, Payment, Repair, RepairFinding, RepairPart, Shop } from '@repair-shop/core';

export interface SlipFacts {
  shop: Shop;
  logo: string | null;
  repair: Repair;
  customer: Customer | undefined;
  findings: readonly RepairFinding[];
  parts: readonly RepairPart[];
  /** Those made on the order itself. What has since been paid off its debt shows in `debt`. */
  payments: readonly Payment[];
  debt: Debt | undefined;
}

export interface SlipLine {
  label: string;
  value: string;
  strong?: boolean;
}

export interface SlipSection {
  title?: string;
  lines: SlipLine[];
  /** The values are amounts, which stay whole while a long label wraps. Otherwise it is the value that wraps. */
  isBill?: boolean;
}
