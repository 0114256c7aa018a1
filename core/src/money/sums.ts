import { LIMITS } from '../input/limits';
import { refuse } from '../input/refusal';

export function sum<T>(list: readonly T[], valueOf: (entry: T) => number): number {
  return list.reduce((total, entry) => total + valueOf(entry), 0);
}

/** Refuses a total that has grown past the largest amount, before it can lose precision. */
export function withinLimit(cents: number, field: string): number {
  return cents <= LIMITS.amount ? cents : refuse('amount_too_big', field);
}
