import * as z from 'zod';
import * as choices from './choices';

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

/** Who last edited a field, and when: what decides a conflict. */
const editStamp = z.object({
  at: text,
  version: int,
  by: text,
  memberId: text.optional(),
  /** Values that lost a conflict, each with the members who have yet to dismiss it. */
  lost: z.array(z.object({ value: fieldValue, shownTo: z.array(text) })).optional(),
});
const editable = common.extend({ edits: z.record(text, editStamp).nullable() });

/** A correction of stock: the item's version that it was made on and the one it made, and the change asked and applied. */
const stockCount = z.object({
  base: optionalInt,
  version: int,
  by: text,
  memberId: text,
  at: text,
  asked: int,
  applied: int,
});

const eventDetail = z.object({
  verb: z.enum(choices.EVENT_VERBS).optional(),
  /** On a status event: the stage that was left, and the time spent in it. */
  from: z.enum(choices.OPEN_STAGES).optional(),
  waitedMs: int.optional(),
  area: z.enum(choices.FAULT_AREAS).optional(),
  outcome: z.enum(choices.FINDING_OUTCOMES).optional(),
  hold: z.enum(choices.HOLD_REASONS).optional(),
  /** On the event that ends a hold: how long it lasted. */
  heldMs: int.optional(),
  unrepaired: z.enum(choices.UNREPAIRED_REASONS).optional(),
  method: z.enum(choices.PAYMENT_METHODS).optional(),
  /** The payment, photo or other order that the event is about. */
  refId: text.optional(),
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
    locale: z.enum(choices.LOCALES),
    timeZone: text,
    country: text,
    phone: optionalText,
    address: optionalText,
    terms: optionalText,
    warrantyDays: int,
    trialEndsAt: text,
    planStatus: z.enum(choices.PLAN_STATUSES),
    hasAmounts: flag,
  }),
  member: editable.extend({ authUserId: text, role: z.enum(choices.ROLES), name: text, active: flag }),
  customer: editable.extend({
    name: text,
    phone: optionalText,
    notes: optionalText,
    owedCents: int,
    lastSeenAt: optionalText,
    mergedIntoId: optionalText,
    archived: flag,
  }),
  category: editable.extend({ name: text, kind: z.enum(choices.ITEM_KINDS) }),
  item: editable.extend({
    categoryId: text,
    kind: z.enum(choices.ITEM_KINDS),
    name: text,
    sku: optionalText,
    /** The SKU as it is compared. */
    skuKey: optionalText,
    costCents: int,
    priceCents: int,
    qty: int,
    minQty: int,
    /** Made from a repair for that one job, and not kept in stock. */
    oneOff: flag,
    /** How many open orders are waiting for. */
    wantedQty: int,
    recentCounts: z.array(stockCount).nullable(),
    lastMovedAt: optionalText,
    lowSince: optionalText,
    lowReadAt: optionalText,
    archived: flag,
  }),
  stockMovement: common.extend({
    itemId: text,
    type: z.enum(choices.MOVEMENT_TYPES),
    qtyDelta: int,
    unitCostCents: optionalInt,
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
    status: z.enum(choices.REPAIR_STATUSES),
    stageSince: text,
    waitingFor: optionalText,
    hold: z.enum(choices.HOLD_REASONS).nullable(),
    holdNote: optionalText,
    /** When the hold began or, without one, when the last one ended. */
    holdChangedAt: optionalText,
    unrepaired: z.enum(choices.UNREPAIRED_REASONS).nullable(),
    abandoned: flag,
    lastContactAt: optionalText,
    shelf: optionalText,
    leftWith: optionalText,
    warrantyDays: int,
    warrantyUntil: optionalText,
    comebackOf: optionalText,
    underWarranty: flag,
    /** On a comeback: the day it came, and the first order's technician and last day of cover. */
    comeback: z.object({ day: text, technicianId: optionalText, coveredUntil: optionalText }).nullable(),
    promisedDate: optionalText,
    promisedTime: optionalText,
    technicianId: optionalText,
    laborCents: int,
    discountCents: int,
    /** The sum of its adjustments after delivery. */
    adjustedCents: int,
    depositCents: int,
    estimateCents: int,
    agreedCents: optionalInt,
    openQuoteCents: optionalInt,
    /** The latest quote, if the customer turned it down. */
    declinedCents: optionalInt,
    partsCostCents: int,
    partsPriceCents: int,
    damagedCostCents: int,
    deliveredAt: optionalText,
    closedDay: optionalText,
    waitingReadAt: optionalText,
  }),
  repairEvent: common.extend({
    repairId: text,
    kind: z.enum(choices.EVENT_KINDS),
    status: z.enum(choices.REPAIR_STATUSES),
    note: text,
    amountCents: optionalInt,
    answer: z.enum(choices.QUOTE_ANSWERS).nullable(),
    detail: eventDetail.nullable(),
    byMemberId: text,
    at: text,
  }),
  repairFinding: editable.extend({
    repairId: text,
    area: z.enum(choices.FAULT_AREAS),
    note: text,
    outcome: z.enum(choices.FINDING_OUTCOMES),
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
    /** Someone chose to charge it although its finding was declined or withdrawn. */
    kept: flag,
    removedAt: optionalText,
  }),
  wantedPart: common.extend({
    repairId: text,
    itemId: text,
    name: text,
    qty: int,
    ordered: flag,
    expectedDate: optionalText,
    /** Since when stock has covered it. */
    arrivedAt: optionalText,
    arrivedReadAt: optionalText,
    endedAt: optionalText,
  }),
  repairAdjustment: common.extend({
    repairId: text,
    technicianId: optionalText,
    amountCents: int,
    reason: text,
    refundCents: int,
    byMemberId: text,
    day: text,
    at: text,
  }),
  repairPhoto: common.extend({ repairId: text, findingId: optionalText, byMemberId: text, at: text }),
  sale: common.extend({
    customerId: optionalText,
    payType: z.enum(choices.PAY_TYPES),
    /** How the money taken at the sale was paid, if any was. */
    method: z.enum(choices.PAYMENT_METHODS).nullable(),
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
    period: z.enum(choices.PERIODS),
    firstDue: text,
    /** Its interest and payments were worked in whole units of the currency. */
    wholeUnits: flag,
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
    status: z.enum(['due', 'paid', 'voided']),
  }),
  payment: common.extend({
    customerId: optionalText,
    kind: z.enum(choices.PAYMENT_KINDS),
    targetType: z.enum(choices.PAYMENT_TARGETS),
    targetId: text,
    amountCents: int,
    method: z.enum(choices.PAYMENT_METHODS),
    /** How a settlement was spread; the target is the first of these. */
    allocations: z.array(z.object({ type: z.enum(['debt', 'installment']), id: text, amountCents: int })),
    byMemberId: text,
    /** The shop's day that it counts on. Null only in an older device's cache. */
    day: optionalText,
    at: text,
    voidedAt: optionalText,
  }),
  expense: editable.extend({ category: text, amountCents: int, date: text, note: optionalText }),
};

export const alertSchema = z.object({
  id: text,
  shopId: text,
  type: z.enum(choices.ALERT_TYPES),
  refId: text,
  createdAt: text,
  readAt: optionalText,
});

export type RecordType = keyof typeof recordSchemas;
export type Records = { [T in RecordType]: z.infer<(typeof recordSchemas)[T]> };
export type AnyRecord = Records[RecordType];
export type CommonFields = z.infer<typeof common>;
export type EditableType = { [T in RecordType]: 'edits' extends keyof Records[T] ? T : never }[RecordType];
export type EditStamp = z.infer<typeof editStamp>;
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
export type WantedPart = Records['wantedPart'];
export type RepairPhoto = Records['repairPhoto'];
export type Sale = Records['sale'];
export type SaleLine = Records['saleLine'];
export type SaleReturn = Records['saleReturn'];
export type InstallmentPlan = Records['installmentPlan'];
export type Installment = Records['installment'];
export type Debt = Records['debt'];
export type Payment = Records['payment'];
export type Expense = Records['expense'];
