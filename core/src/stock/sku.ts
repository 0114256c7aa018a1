import type { Draft } from '../actions/draft';
import { refuse } from '../input/refusal';
import { plainText } from '../input/typed-text';
import type { Item } from '../records/schemas';

/** A SKU as it is compared: case, spaces and the style of digits aside. */
export function skuKeyOf(sku: string | null): string | null {
  return (
    plainText(sku ?? '')
      .replace(/\s/g, '')
      .toUpperCase() || null
  );
}

/** Another live item that has this one's SKU. */
export async function itemWithSku(draft: Draft, { id, sku }: Item): Promise<Item | undefined> {
  const skuKey = skuKeyOf(sku);
  return skuKey ? (await draft.find('item', { skuKey, archived: false })).find((other) => other.id !== id) : undefined;
}

/** Checks a new or changed SKU. One that stays as it was passes, so that stored duplicates can still be edited. */
export async function claimSku(draft: Draft, item: Item, skuBefore: string | null): Promise<void> {
  const skuKey = skuKeyOf(item.sku);
  if (skuKey === skuKeyOf(skuBefore)) return;
  const other = await itemWithSku(draft, item);
  if (other) refuse('sku_taken', 'sku', { name: other.name });
  draft.update('item', item, { skuKey });
}
