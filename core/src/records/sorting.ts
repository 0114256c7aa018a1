import type { CommonFields } from './schemas';

export function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}

export function oldestFirst(a: CommonFields, b: CommonFields): number {
  return compareText(a.createdAt, b.createdAt) || a.position - b.position;
}

export function newestFirst(a: CommonFields, b: CommonFields): number {
  return oldestFirst(b, a);
}

export function storedOrder(a: CommonFields, b: CommonFields): number {
  return a.position - b.position;
}
