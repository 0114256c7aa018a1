import * as z from 'zod';
import { defineAction } from '../actions/action';
import type { Draft } from '../actions/draft';
import { edit } from '../actions/edit';
import * as field from '../input/fields';
import { LIMITS } from '../input/limits';
import { isCountry } from '../input/phone';
import { refuse } from '../input/refusal';
import { isCurrency } from '../money/currency';
import { LOCALES, ROLES, type Locale } from '../records/choices';
import { isTimeZone } from '../time/days';
import { STARTER_CATEGORIES } from './founding';

/** Starter categories follow the shop's language until someone renames them. */
async function translateStarterCategories(draft: Draft, to: Locale): Promise<void> {
  for (const category of await draft.find('category', {})) {
    if (category.name !== STARTER_CATEGORIES[draft.shop.locale][category.kind]) continue;
    draft.update('category', category, { name: STARTER_CATEGORIES[to][category.kind] });
  }
}

export const editShop = defineAction({
  summary: "Change the shop's settings",
  method: 'PATCH',
  path: '',
  returns: 'shop',
  ownerOnly: true,
  input: {
    name: field.name.optional(),
    currency: z.string().trim().toUpperCase().refine(isCurrency, 'bad_currency').optional(),
    locale: z.enum(LOCALES).optional(),
    fontScale: z.number().min(0.85).max(1.3).optional(),
    timeZone: field.text(LIMITS.name).refine(isTimeZone, 'bad_time_zone').optional(),
    country: z.string().trim().toUpperCase().refine(isCountry, 'bad_country').optional(),
    /** Printed as typed, since a shop may give two numbers or a short one. */
    phone: field.blankable(LIMITS.name),
    address: field.blankable(),
    terms: field.blankable(),
    warrantyDays: field.warrantyDays.optional(),
    baseVersion: field.baseVersion,
  },
  async run(draft, { baseVersion, ...fields }) {
    const { shop } = draft;
    if (shop.hasAmounts && fields.currency && fields.currency !== shop.currency) refuse('currency_locked', 'currency');
    const { record } = edit(draft, 'shop', shop, fields, baseVersion);
    if (record.locale !== shop.locale) await translateStarterCategories(draft, record.locale);
    return record;
  },
});

/** Each logo has its own address, so a device knows when its copy is old. */
export function logoUrlOf(shopId: string, writeKey: string): string {
  return `/shops/${shopId}/logo?v=${writeKey}`;
}

export const setLogo = defineAction({
  summary: 'Set the logo: a PNG or JPEG, in base64',
  method: 'PUT',
  path: '/logo',
  returns: 'shop',
  ownerOnly: true,
  input: {
    base64: z
      .string()
      .min(1, 'required')
      .max((LIMITS.logoBytes * 4) / 3, 'too_large'),
  },
  async run(draft, { base64 }) {
    draft.attachments.logo = { base64 };
    return draft.update('shop', draft.shop, { logoUrl: logoUrlOf(draft.shop.id, draft.context.key) });
  },
});

export const removeLogo = defineAction({
  summary: 'Remove the logo',
  method: 'DELETE',
  path: '/logo',
  returns: 'shop',
  ownerOnly: true,
  input: {},
  async run(draft) {
    draft.attachments.logo = { base64: null };
    return draft.update('shop', draft.shop, { logoUrl: null });
  },
});

export const editMember = defineAction({
  summary: "Change a member's name or role, or switch them off or on",
  method: 'PATCH',
  path: '/members/:id',
  returns: 'member',
  ownerOnly: true,
  input: {
    id: field.id,
    name: field.name.optional(),
    role: z.enum(ROLES).optional(),
    active: z.boolean().optional(),
    baseVersion: field.baseVersion,
  },
  worksExpired: ({ name, role, active }) => active === false && role === undefined && name === undefined,
  async run(draft, { id, baseVersion, ...fields }) {
    const { record } = edit(draft, 'member', await draft.need('member', id), fields, baseVersion);
    const owners = await draft.find('member', { role: 'owner', active: true });
    if (owners.length === 0) refuse('last_owner', fields.role === 'staff' ? 'role' : 'active');
    return record;
  },
});
