import * as z from 'zod';
import * as kinds from './choices';

const text = z.string();
const int = z.number();
const flag = z.boolean();
const optionalText = text.nullable();
const optionalInt = int.nullable();
const fieldValue = z.union([text, int, flag, z.null()]);

const common = z.object({
  id: text,
  shopId: text,
  version: int,
  /** The order in which the server stored it; breaks ties between equal times. */
  position: int,
  createdAt: text,
  updatedAt: text,
});

/** Who last edited each field, and when: what decides a conflict. */
const editable = common.extend({
  edits: z.record(text, z.object({ at: text, version: int, by: text })).nullable(),
});

const eventDetail = z.object({
  verb: z.enum(['added', 'changed', 'removed', 'damaged', 'undamaged', 'labor', 'deposit', 'voided']).optional(),
  /** On a status event: the stage that was left, and the time spent in it. */
  from: z.enum(kinds.OPEN_STAGES).optional(),
  waitedMs: int.optional(),
  area: z.enum(kinds.FAULT_AREAS).optional(),
  outcome: z.enum(kinds.FINDING_OUTCOMES).optional(),
  name: text.optional(),
  qty: int.optional(),
  changes: z.array(z.object({ field: text, from: fieldValue, to: fieldValue })).optional(),
});

export const recordSchemas = {
  shop: editable.extend({
    name: text,
    logoUrl: optionalText,
    currency: text,
    fontScale: z.number(),
    locale: z.enum(kinds.LOCALES),
    timeZone: text,
    country: text,
    trialEndsAt: text,
    planStatus: z.enum(kinds.PLAN_STATUSES),
    hasAmounts: flag,
  }),
  member: editable.extend({ authUserId: text, role: z.enum(kinds.ROLES), name: text, active: flag }),
  customer: editable.extend({
    name: text,
    phone: optionalText,
    notes: optionalText,
    owedCents: int,
    lastSeenAt: optionalText,
    archived: flag,
  }),
  category: editable.extend({ name: text, kind: z.enum(kinds.ITEM_KINDS) }),
  item: editable.extend({
    categoryId: text,
    kind: z.enum(kinds.ITEM_KINDS),
    name: text,
    sku: optionalText,
    costCents: int,
    priceCents: int,
    qty: int,
    minQty: int,
    lastMovedAt: optionalText,
    lowSince: optionalText,
    lowReadAt: optionalText,
    archived: flag,
  }),
  stockMovement: common.extend({
    itemId: text,
    type: z.enum(kinds.MOVEMENT_TYPES),
    qtyDelta: int,
    refId: optionalText,
    reason: optionalText,
    byMemberId: text,
    at: text,
  }),
  repair: editable.extend({
    /** Null only on a device, until the server has numbered the order. */
    number: optionalInt,
    reference: text,
    customerId: text,
    brand: text,
    model: text,
    imei: optionalText,
    condition: text,
    reportedFault: text,
    hasPasscode: flag,
    status: z.enum(kinds.REPAIR_STATUSES),
    stageSince: text,
    waitingFor: optionalText,
    promisedDate: optionalText,
    technicianId: optionalText,
    laborCents: int,
    depositCents: int,
    estimateCents: int,
    agreedCents: optionalInt,
    openQuoteCents: optionalInt,
    partsCostCents: int,
    partsPriceCents: int,
    damagedCostCents: int,
    deliveredAt: optionalText,
    closedDay: optionalText,
    waitingReadAt: optionalText,
  }),
  repairEvent: common.extend({
    repairId: text,
    kind: z.enum(kinds.EVENT_KINDS),
    status: z.enum(kinds.REPAIR_STATUSES),
    note: text,
    amountCents: optionalInt,
    answer: z.enum(kinds.QUOTE_ANSWERS).nullable(),
    detail: eventDetail.nullable(),
    byMemberId: text,
    at: text,
  }),
  repairFinding: editable.extend({
    repairId: text,
    area: z.enum(kinds.FAULT_AREAS),
    note: text,
    outcome: z.enum(kinds.FINDING_OUTCOMES),
    byMemberId: text,
    at: text,
  }),
  repairPart: common.extend({
    repairId: text,
    itemId: text,
    name: text,
    qty: int,
    unitCostCents: int,
    unitPriceCents: int,
    findingId: optionalText,
    damaged: flag,
    removedAt: optionalText,
  }),
  sale: common.extend({
    customerId: optionalText,
    payType: z.enum(kinds.PAY_TYPES),
    summary: text,
    totalCents: int,
    costCents: int,
    interestCents: int,
    returnedCents: int,
    byMemberId: text,
    day: text,
    at: text,
  }),
  saleLine: common.extend({
    saleId: text,
    customerId: optionalText,
    itemId: text,
    name: text,
    qty: int,
    unitPriceCents: int,
    unitCostCents: int,
    returnedQty: int,
  }),
  saleReturn: common.extend({
    saleId: text,
    lines: z.array(z.object({ saleLineId: text, qty: int })),
    valueCents: int,
    costCents: int,
    interestCents: int,
    refundCents: int,
    byMemberId: text,
    day: text,
    at: text,
  }),
  installmentPlan: common.extend({
    saleId: text,
    customerId: text,
    downCents: int,
    ratePct: z.number(),
    count: int,
    period: z.enum(kinds.PERIODS),
    firstDue: text,
  }),
  installment: common.extend({
    planId: text,
    saleId: text,
    customerId: text,
    seq: int,
    dueDate: text,
    amountCents: int,
    paidCents: int,
    /** Stored as due or paid; overdue follows from the day it is read on. */
    status: z.enum(['due', 'paid', 'overdue']),
    dueReadAt: optionalText,
    overdueReadAt: optionalText,
  }),
  debt: common.extend({
    customerId: text,
    sourceType: z.enum(['sale', 'repair', 'manual']),
    sourceId: optionalText,
    note: optionalText,
    dueDate: text,
    amountCents: int,
    paidCents: int,
    status: z.enum(['due', 'paid']),
  }),
  payment: common.extend({
    customerId: optionalText,
    kind: z.enum(kinds.PAYMENT_KINDS),
    targetType: z.enum(kinds.PAYMENT_TARGETS),
    targetId: text,
    amountCents: int,
    method: z.enum(kinds.PAYMENT_METHODS),
    /** How a settlement was spread; the target is the first of these. */
    allocations: z.array(z.object({ type: z.enum(['debt', 'installment']), id: text, amountCents: int })),
    byMemberId: text,
    at: text,
    voidedAt: optionalText,
  }),
  expense: editable.extend({ category: text, amountCents: int, date: text, note: optionalText }),
};

export const alertSchema = z.object({
  id: text,
  shopId: text,
  type: z.enum(kinds.ALERT_TYPES),
  refId: text,
  createdAt: text,
  readAt: optionalText,
});

export type RecordType = keyof typeof recordSchemas;
export type Records = { [T in RecordType]: z.infer<(typeof recordSchemas)[T]> };
export type AnyRecord = Records[RecordType];
export type CommonFields = z.infer<typeof common>;
export type EditableType = { [T in RecordType]: 'edits' extends keyof Records[T] ? T : never }[RecordType];
export type EventDetail = z.infer<typeof eventDetail>;
export type FieldValue = z.infer<typeof fieldValue>;
export type Alert = z.infer<typeof alertSchema>;

export const RECORD_TYPES = Object.keys(recordSchemas) as RecordType[];

export type Shop = Records['shop'];
export type Member = Records['member'];
export type Customer = Records['customer'];
export type Category = Records['category'];
export type Item = Records['item'];
export type StockMovement = Records['stockMovement'];
export type Repair = Records['repair'];
export type RepairEvent = Records['repairEvent'];
export type RepairFinding = Records['repairFinding'];
export type RepairPart = Records['repairPart'];
export type Sale = Records['sale'];
export type SaleLine = Records['saleLine'];
export type SaleReturn = Records['saleReturn'];
export type InstallmentPlan = Records['installmentPlan'];
export type Installment = Records['installment'];
export type Debt = Records['debt'];
export type Payment = Records['payment'];
export type Expense = Records['expense'];
