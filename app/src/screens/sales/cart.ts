import { linesTotal, plainText, type Item } from '@repair-shop/core';

export interface CartLine {
  /** Only on a line of a sale that is being corrected, since a queued return may name it. */
  id?: string;
  itemId: string;
  name: string;
  unitPriceCents: number;
  /** As typed. */
  qty: string;
  /** Why the server refused this line, until it is changed. */
  refusal?: string;
}

/** For the running total: a quantity that cannot be read counts as none until it is put right. */
function unitsOf({ qty }: CartLine): number {
  const units = Number(plainText(qty));
  return Number.isSafeInteger(units) && units > 0 ? units : 0;
}

export function cartTotal(lines: CartLine[]): number {
  return linesTotal(lines.map((line) => ({ ...line, qty: unitsOf(line) })));
}

export function withOneMore(lines: CartLine[], { id: itemId, name, priceCents }: Item): CartLine[] {
  if (!lines.some((line) => line.itemId === itemId))
    return [...lines, { itemId, name, unitPriceCents: priceCents, qty: '1' }];
  return lines.map((line) => (line.itemId === itemId ? { ...line, qty: String(unitsOf(line) + 1) } : line));
}
