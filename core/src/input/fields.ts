import * as z from 'zod';
import { LIMITS } from './limits';
import { plainText } from './typed-text';

// NUL and half surrogate pairs cannot be stored as they are.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;
const withinCalendar = (value: string): boolean => value >= '1970' && value < '3000';

export const id = z.guid().toLowerCase();
export const text = (max: number = LIMITS.text): z.ZodString =>
  z
    .string()
    .trim()
    .max(max)
    .refine((value) => !UNSTORABLE.test(value), 'bad_characters');
export const requiredText = (max: number = LIMITS.text): z.ZodString =>
  text(max)
    .overwrite((value) => (plainText(value) ? value : ''))
    .min(1, 'required');
export const name = requiredText(LIMITS.name);
/** Text that may be left out; empty text is stored as null. */
export const blankable = (max: number = LIMITS.text): z.ZodOptional<z.ZodType<string | null, string | null>> =>
  text(max)
    .nullable()
    .transform((value) => value || null)
    .optional();

export const amount = z.int().min(0, 'negative').max(LIMITS.amount, 'amount_too_big');
export const positiveAmount = z.int().min(1, 'not_positive').max(LIMITS.amount, 'amount_too_big');
export const count = z.int().min(0, 'negative').max(LIMITS.quantity);
export const quantity = z.int().min(1, 'not_positive').max(LIMITS.quantity);
export const quantityChange = z.int().min(-LIMITS.quantity).max(LIMITS.quantity);

export const day = z.iso.date('bad_date').refine(withinCalendar, 'bad_date');
export const timeOfDay = z.iso.time({ precision: -1, error: 'bad_time' });
export const warrantyDays = z.int().min(0, 'negative').max(LIMITS.warrantyDays);
export const month = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'bad_date')
  .refine(withinCalendar, 'bad_date');
export const time = z.iso
  .datetime({ offset: true, error: 'bad_date' })
  .refine(withinCalendar, 'bad_date')
  .transform((value) => new Date(value).toISOString());

export const email = z
  .string()
  .max(254)
  .overwrite(plainText)
  .toLowerCase()
  .min(1, 'required')
  .check(z.email('bad_email'));
export const password = z.string().min(1, 'required').max(LIMITS.passwordMax);
export const newPassword = z.string().min(LIMITS.passwordMin).max(LIMITS.passwordMax);

/** The version that an edit was made on. */
export const baseVersion = z.int().min(0).optional();
