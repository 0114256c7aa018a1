import type { WriteContext } from '../records/books';
import { Draft } from '../actions/draft';
import { ITEM_KINDS, type ItemKind, type Locale } from '../records/choices';
import type { Shop } from '../records/schemas';
import { MemoryBooks } from '../records/tables';
import { trialFrom } from './plan';

export const STARTER_CATEGORIES: Record<Locale, Record<ItemKind, string>> = {
  en: { device: 'Devices', part: 'Parts', accessory: 'Accessories' },
  ar: { device: 'أجهزة', part: 'قطع غيار', accessory: 'إكسسوارات' },
};

/** The first write of a shop: the shop on trial, its owner and a category of each kind. */
export function foundShop(context: WriteContext, owner: { authUserId: string; name: string }): Draft {
  const fields = {
    name: '',
    logoUrl: null,
    currency: 'SAR',
    fontScale: 1,
    locale: 'en' as const,
    timeZone: 'Asia/Riyadh',
    country: 'SA',
    phone: null,
    address: null,
    terms: null,
    warrantyDays: 0,
    hasAmounts: false,
    ...trialFrom(context.at),
  };
  const draft = new Draft(new MemoryBooks(), context, fields as Shop);
  draft.add('shop', fields, context.shopId);
  draft.add('member', { ...owner, role: 'owner', active: true }, context.memberId);
  for (const kind of ITEM_KINDS) draft.add('category', { name: STARTER_CATEGORIES.en[kind], kind });
  return draft;
}

/** Shop Setup is what gives a shop its name. */
export function isSetUp(shop: Shop): boolean {
  return shop.name !== '';
}
