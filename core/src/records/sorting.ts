import type { CommonFields } from './schemas';

export function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}

export function oldestFirst(a: CommonFields, b: CommonFields): number {
  return compareText(a.createdAt, b.createdAt) || storedOrder(a, b);
}

/** A record that the server has yet to store has position 0, and comes after those that it has. */
export function storedOrder(a: CommonFields, b: CommonFields): number {
  return (a.position || Number.MAX_SAFE_INTEGER) - (b.position || Number.MAX_SAFE_INTEGER);
}
