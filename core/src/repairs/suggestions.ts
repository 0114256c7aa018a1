import type { Item, Repair } from '../records/schemas';
import { fold } from '../search/fold';

/** The fit of an item whose name holds the whole model. */
export const FITS_MODEL = 10;

/** The values used most, each in the spelling that came first, topped up with the starters. */
export function commonest(used: readonly string[], starters: readonly string[], most: number): string[] {
  const tally = new Map<string, { value: string; uses: number }>();
  const count = (value: string, uses: number): void => {
    const key = fold(value);
    const entry = tally.get(key);
    if (entry) entry.uses += uses;
    else if (key) tally.set(key, { value, uses });
  };
  for (const value of used) count(value, 1);
  for (const value of starters) count(value, 0);
  return [...tally.values()]
    .sort((a, b) => b.uses - a.uses)
    .slice(0, most)
    .map(({ value }) => value);
}

/** How well an item's name fits the device, 0 for not at all. The model counts most, then its words, then the brand. */
export function deviceFit({ brand, model }: Pick<Repair, 'brand' | 'model'>): (item: Item) => number {
  const whole = fold(model);
  const words = model
    .split(/\s+/)
    .map(fold)
    .filter((word) => word.length > 1);
  const maker = fold(brand);
  return (item) => {
    const name = fold(item.name);
    return (
      (name.includes(whole) ? FITS_MODEL : 0) +
      words.filter((word) => name.includes(word)).length * 2 +
      Number(name.includes(maker))
    );
  };
}
