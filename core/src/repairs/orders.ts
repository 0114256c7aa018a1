import * as z from 'zod';
import { defineAction } from '../actions/action';
import type { Draft } from '../actions/draft';
import { edit } from '../actions/edit';
import { markCustomerSeen } from '../customers/customers';
import * as field from '../input/fields';
import { LIMITS } from '../input/limits';
import { refuse } from '../input/refusal';
import { withinLimit } from '../money/sums';
import { PAYMENT_METHODS } from '../records/choices';
import { referenceOf } from '../records/ids';
import type { Repair } from '../records/schemas';
import { BLANK_ORDER } from './blank-order';
import { applyCover, linkComeback } from './comebacks';
import { logEvent, mustBeOpen } from './events';
import { cleanImei } from './imei';
import { takeDeposit } from './money';
import { logCharges } from './price';
import { discountOf } from './totals';

const details = {
  imei: field
    .text(LIMITS.name)
    .nullable()
    .transform((typed) => cleanImei(typed ?? '') || null)
    .optional(),
  condition: field.text().optional(),
  passcodeNote: field.blankable(LIMITS.passcode),
  promisedDate: field.day.nullable().optional(),
  promisedTime: field.timeOfDay.nullable().optional(),
  technicianId: field.id.nullable().optional(),
  shelf: field.blankable(LIMITS.shelf),
  leftWith: field.blankable(),
  warrantyDays: field.warrantyDays.optional(),
  underWarranty: z.boolean().optional(),
  laborCents: field.amount.optional(),
  estimateCents: field.amount.optional(),
};

async function checkTechnician(draft: Draft, technicianId: string | null | undefined): Promise<void> {
  if (technicianId) await draft.need('member', technicianId, 'technicianId');
}

function checkPromise({ promisedDate, promisedTime }: Repair): void {
  if (promisedTime && !promisedDate) refuse('required', 'promisedDate');
}

export const createRepair = defineAction({
  summary: 'Take a device in',
  method: 'POST',
  path: '/repairs',
  returns: 'repair',
  input: {
    id: field.id,
    customerId: field.id,
    brand: field.name,
    model: field.name,
    reportedFault: field.requiredText(),
    ...details,
    comebackOf: field.id.nullable().optional(),
    depositCents: field.amount.optional(),
    method: z.enum(PAYMENT_METHODS).optional(),
  },
  async run(draft, input) {
    const { id, customerId, brand, model, reportedFault, passcodeNote, depositCents, method, ...rest } = input;
    const { comebackOf, underWarranty, ...optional } = rest;
    const customer = await markCustomerSeen(draft, customerId);
    await checkTechnician(draft, optional.technicianId);
    const repair = draft.add(
      'repair',
      {
        number: draft.books.takeRepairNumber(),
        reference: referenceOf(id),
        customerId: customer.id,
        brand,
        model,
        reportedFault,
        hasPasscode: Boolean(passcodeNote),
        stageSince: draft.context.at,
        warrantyDays: draft.shop.warrantyDays,
        ...BLANK_ORDER,
        ...Object.fromEntries(Object.entries(optional).filter(([, value]) => value !== undefined)),
        ...(comebackOf && (await linkComeback(draft, id, comebackOf, underWarranty))),
      },
      id,
    );
    checkPromise(repair);
    logEvent(draft, repair, 'status');
    if (passcodeNote) draft.attachments.passcode = { repairId: id, note: passcodeNote };
    if (depositCents) takeDeposit(draft, repair, { amountCents: depositCents, method });
    return repair;
  },
});

/** These have events of their own. */
const LOGGED_APART = ['laborCents', 'discountCents', 'hasPasscode'];

async function moveDeposits(draft: Draft, { id, customerId }: Repair): Promise<void> {
  for (const payment of await draft.find('payment', { targetId: id })) draft.update('payment', payment, { customerId });
}

export const editRepair = defineAction({
  summary: "Edit an open order's details, customer, labour or discount",
  method: 'PATCH',
  path: '/repairs/:repairId',
  returns: 'repair',
  input: {
    repairId: field.id,
    customerId: field.id.optional(),
    brand: field.name.optional(),
    model: field.name.optional(),
    reportedFault: field.requiredText().optional(),
    ...details,
    discountCents: field.amount.optional(),
    baseVersion: field.baseVersion,
  },
  async run(draft, { repairId, baseVersion, passcodeNote, ...fields }) {
    const repair = mustBeOpen(await draft.need('repair', repairId), Object.keys(fields)[0]);
    await checkTechnician(draft, fields.technicianId);
    if (fields.customerId) fields.customerId = (await markCustomerSeen(draft, fields.customerId)).id;
    if (fields.promisedDate === null && repair.promisedTime) fields.promisedTime ??= null;
    const hasPasscode = passcodeNote === undefined ? undefined : passcodeNote !== null;
    const { record, changes } = edit(draft, 'repair', repair, { ...fields, hasPasscode }, baseVersion);
    if (fields.promisedTime) checkPromise(record);
    if (record.underWarranty && record.laborCents > repair.laborCents) refuse('under_warranty', 'laborCents');

    const edits = changes.filter((change) => !LOGGED_APART.includes(change.field));
    // The note is replaced only if this edit won the field; its text stays out of the timeline.
    if (passcodeNote !== undefined && record.edits?.hasPasscode?.at === draft.context.at) {
      draft.attachments.passcode = { repairId, note: passcodeNote };
      edits.push({ field: 'passcodeNote', from: null, to: null });
    }
    logCharges(draft, repair, record);
    if (edits.length > 0) logEvent(draft, record, 'edit', { detail: { changes: edits } });
    if (record.customerId !== repair.customerId) await moveDeposits(draft, record);
    if (record.underWarranty !== repair.underWarranty) await applyCover(draft, record);

    const edited = await draft.need('repair', repairId);
    withinLimit(edited.laborCents + edited.partsPriceCents, 'laborCents');
    if (fields.discountCents && discountOf(edited) < edited.discountCents) refuse('discount_too_high', 'discountCents');
    return edited;
  },
});
