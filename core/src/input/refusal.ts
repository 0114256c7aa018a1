/** Why a request can be turned down. The app translates by code; the API sends these words. */
export const REFUSAL_MESSAGES = {
  required: 'This is required',
  invalid: 'This is not a valid value',
  unknown_field: 'This field cannot be set',
  too_long: 'Use at most {{max}} characters',
  too_short: 'Use at least {{min}} characters',
  too_many: 'At most {{max}} are allowed',
  too_small: 'Must be at least {{min}}',
  too_big: 'Must be at most {{max}}',
  not_positive: 'Must be more than zero',
  not_a_number: 'Use digits only',
  not_whole: 'Use a whole number',
  negative: 'Cannot be negative',
  amount_too_big: 'This amount is too large',
  too_many_decimals: 'Use at most {{max}} decimal places',
  ambiguous_amount: 'Type {{whole}} or {{fraction}}, so that it is clear which you mean',
  bad_characters: 'This holds characters that cannot be stored',
  bad_phone: 'This is not a valid phone number',
  bad_email: 'This is not a valid e-mail address',
  bad_date: 'This is not a real date',
  bad_currency: 'Use a three-letter currency code, such as SAR',
  bad_country: 'Use a two-letter country code, such as SA',
  bad_time_zone: 'Use a time zone such as Asia/Riyadh',
  bad_image: 'Use a PNG or JPEG of at most {{max}} pixels a side',
  bad_cursor: 'This cursor is not valid',
  bad_invite: 'This invite code is wrong, used or expired',
  bad_request: 'The request could not be read',
  email_taken: 'This e-mail already has an account',
  wrong_password: 'This is not your current password',
  id_taken: 'A record with this id already exists',
  key_reused: 'This key was already used for a different write',
  out_of_stock: 'Only {{inStock}} in stock',
  wrong_sign: 'A purchase adds to stock, and a return to the supplier takes from it',
  category_in_use: 'This category still holds items',
  name_taken: 'This name is already in use',
  backward_move: 'An order cannot go back to an earlier stage',
  not_ready: 'Only an order that is ready can be delivered',
  order_closed: 'This order is closed',
  total_changed: 'The total has changed. Check it and try again',
  part_damaged: 'A damaged part cannot be removed. Take the mark off first',
  no_quote: 'There is no quote to answer',
  overpayment: 'This is more than is owed',
  customer_required: 'Choose a customer',
  customer_owes: 'This customer still owes money',
  down_too_high: 'The down payment must be less than the total',
  return_too_many: 'Only {{left}} left to return',
  cannot_void: 'A refund, a sale’s payment and a closed order’s deposit cannot be voided',
  currency_locked: 'The currency cannot change once amounts are stored, because they would change in value',
  bad_time: 'Use a time such as 17:30',
  bad_photo: 'This is not a JPEG picture',
  too_many_photos: 'An order holds at most {{max}} photos',
  already_delivered: '{{name}} has already delivered this order, and took {{taken}}',
  not_delivered: 'This needs an order that has been delivered',
  not_collectable: 'Only an order that is ready can be closed as abandoned',
  on_hold: 'This order is on hold. Lift the hold first',
  discount_too_high: 'The discount is more than the labour and parts',
  tenders_differ: 'The amounts by method must add up to what was paid',
  below_zero: 'This would take the total below zero',
  under_warranty: 'Nothing is charged under warranty. Mark the order as not covered first',
  warranty_ended: 'The first order was not under warranty when the phone came back',
  sku_taken: '{{name}} already has this SKU',
  item_in_stock: 'This item still has {{inStock}} in stock. Adjust its stock to 0 first',
  item_wanted: 'An open repair is waiting for this item',
  customer_has_open_order: 'This customer still has an open repair',
  same_customer: 'Choose a different customer',
  debt_not_manual: 'This debt comes from a sale or a repair. Put it right there',
  debt_has_payments: 'Void the payments on this debt first',
  currency_changed: 'This was typed in {{typedIn}}, but the shop now uses {{currency}}. Check its amounts',
  shop_in_use: 'This account already has a shop with records in it',
  needs_https: 'A phone needs an https address. Ask whoever runs the server for it',
  last_owner: 'The shop needs at least one active owner',
  bad_credentials: 'Wrong e-mail or password',
  signed_out: 'Please sign in',
  deactivated: 'The owner has switched this account off',
  trial_expired: 'The trial has ended. The shop is read-only until the plan is active',
  owner_only: 'Only an owner can do this',
  not_found: 'This record was not found',
  too_large: 'This is too large to send',
  too_fast: 'Too many tries. Wait a little and try again',
  server_error: 'The server could not do this. Try again',
} as const;

export type RefusalCode = keyof typeof REFUSAL_MESSAGES;

export interface Problem {
  code: RefusalCode;
  /** The input it is about, as a path such as `lines.0.qty`. */
  field?: string;
  params?: Record<string, string | number>;
}

export function problemMessage({ code, params }: Problem): string {
  return REFUSAL_MESSAGES[code].replace(/{{(\w+)}}/g, (_, name: string) => String(params?.[name]));
}

export class Refusal extends Error {
  constructor(readonly problems: readonly [Problem, ...Problem[]]) {
    super(problemMessage(problems[0]));
  }

  get code(): RefusalCode {
    return this.problems[0].code;
  }
}

export function refuse(code: RefusalCode, field?: string, params?: Problem['params']): never {
  throw new Refusal([{ code, field, params }]);
}
