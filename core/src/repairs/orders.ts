import * as z from 'zod';
import { markCustomerSeen } from '../customers/customers';
import { defineAction } from '../actions/action';
import type { Draft } from '../actions/draft';
import { edit } from '../actions/edit';
import * as field from '../input/fields';
import { LIMITS } from '../input/limits';
import { withinLimit } from '../money/sums';
import { referenceOf } from '../records/ids';
import { PAYMENT_METHODS } from '../records/choices';
import { takeDeposit } from './deposits';
import { logEvent, mustBeOpen } from './events';
import { cleanImei } from './imei';
import { repairTotals } from './totals';

const details = {
  imei: field
    .text(LIMITS.name)
    .nullable()
    .transform((typed) => cleanImei(typed ?? '') || null)
    .optional(),
  condition: field.text().optional(),
  passcodeNote: field.blankable(LIMITS.passcode),
  promisedDate: field.day.nullable().optional(),
  technicianId: field.id.nullable().optional(),
  laborCents: field.amount.optional(),
  estimateCents: field.amount.optional(),
};

async function checkTechnician(draft: Draft, technicianId: string | null | undefined): Promise<void> {
  if (technicianId) await draft.need('member', technicianId, 'technicianId');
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
    depositCents: field.amount.optional(),
    method: z.enum(PAYMENT_METHODS).optional(),
  },
  async run(draft, input) {
    const { id, customerId, brand, model, reportedFault, passcodeNote, depositCents, method } = input;
    const {
      imei = null,
      condition = '',
      promisedDate = null,
      technicianId = null,
      laborCents = 0,
      estimateCents = 0,
    } = input;
    await markCustomerSeen(draft, customerId);
    await checkTechnician(draft, technicianId);
    const repair = draft.add(
      'repair',
      {
        number: draft.books.takeRepairNumber(),
        reference: referenceOf(id),
        customerId,
        brand,
        model,
        imei,
        condition,
        reportedFault,
        hasPasscode: Boolean(passcodeNote),
        status: 'received',
        stageSince: draft.context.at,
        waitingFor: null,
        promisedDate,
        technicianId,
        laborCents,
        depositCents: 0,
        estimateCents,
        agreedCents: null,
        openQuoteCents: null,
        partsCostCents: 0,
        partsPriceCents: 0,
        damagedCostCents: 0,
        deliveredAt: null,
        closedDay: null,
        waitingReadAt: null,
      },
      id,
    );
    logEvent(draft, repair, 'status');
    if (passcodeNote) draft.attachments.passcode = { repairId: id, note: passcodeNote };
    if (depositCents) takeDeposit(draft, repair, { amountCents: depositCents, method });
    return repair;
  },
});

export const editRepair = defineAction({
  summary: "Edit an open order's details or labour",
  method: 'PATCH',
  path: '/repairs/:repairId',
  returns: 'repair',
  input: {
    repairId: field.id,
    brand: field.name.optional(),
    model: field.name.optional(),
    reportedFault: field.requiredText().optional(),
    ...details,
    baseVersion: field.baseVersion,
  },
  async run(draft, { repairId, baseVersion, passcodeNote, ...fields }) {
    const repair = mustBeOpen(await draft.need('repair', repairId), Object.keys(fields)[0]);
    await checkTechnician(draft, fields.technicianId);
    const hasPasscode = passcodeNote === undefined ? undefined : passcodeNote !== null;
    const { record, changes } = edit(draft, 'repair', repair, { ...fields, hasPasscode }, baseVersion);
    withinLimit(repairTotals(record).totalCents, 'laborCents');

    const edits = changes.filter((change) => change.field !== 'laborCents' && change.field !== 'hasPasscode');
    // The note is replaced only if this edit won the field; its text stays out of the timeline.
    if (passcodeNote !== undefined && record.edits?.hasPasscode !== repair.edits?.hasPasscode) {
      draft.attachments.passcode = { repairId, note: passcodeNote };
      edits.push({ field: 'passcodeNote', from: null, to: null });
    }
    if (record.laborCents !== repair.laborCents) {
      logEvent(draft, record, 'amount', { amountCents: record.laborCents, detail: { verb: 'labor' } });
    }
    if (edits.length > 0) logEvent(draft, record, 'edit', { detail: { changes: edits } });
    return record;
  },
});
