import type { Item, Repair } from '../records/schemas';
import { fold, searchSpelling } from '../search/fold';
import { itemNameField } from '../search/search-text';

/** The fit of an item whose name names this very model. */
export const FITS_MODEL = 100;
/** After a model's name, each of these makes it another model. */
const VARIANTS = new Set(
  'pro promax max plus mini ultra lite fe xl edge prime neo power play s e c t i برو ماكس بلس ميني الترا لايت'.split(
    ' ',
  ),
);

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

/** Runs of letters and of digits, so that "iphone13" reads as "iPhone 13". A slash or comma gives an empty word. */
function wordsOf(text: string): string[] {
  return text
    .split(/[/,\u060C]/)
    .flatMap((phrase) => [
      ...phrase.split(/[\s()-]+/).flatMap((word) => searchSpelling(word).match(/\d+|\D+/g) ?? []),
      '',
    ]);
}

function namesModel(words: readonly string[], model: string): boolean {
  return words.some((_, start) => {
    let end = start;
    let run = '';
    while (run.length < model.length && end < words.length) run += words[end++];
    return run === model && !VARIANTS.has(words[end] ?? '');
  });
}

/** How well an item's name fits the device, 0 for not at all. The model counts most, then its words, then the brand. */
export function deviceFit({ brand, model }: Pick<Repair, 'brand' | 'model'>): (item: Item) => number {
  const whole = wordsOf(model).join('');
  const words = model
    .split(/\s+/)
    .map(searchSpelling)
    .filter((word) => word.length > 1);
  const maker = searchSpelling(brand);
  return (item) => {
    const name = itemNameField(item);
    let fit = name.includes(whole) && namesModel(wordsOf(item.name), whole) ? FITS_MODEL : 0;
    for (const word of words) if (name.includes(word)) fit += 2;
    return fit + Number(name.includes(maker));
  };
}
