export const ROLES = ['owner', 'staff'] as const;
export const LOCALES = ['en', 'ar'] as const;
export const PLAN_STATUSES = ['trial', 'active', 'expired'] as const;
export const OPEN_STAGES = ['received', 'diagnosing', 'waiting_parts', 'repairing', 'ready'] as const;
export const REPAIR_STATUSES = [...OPEN_STAGES, 'delivered', 'cancelled'] as const;
export const EVENT_KINDS = [
  'status',
  'finding',
  'part',
  'amount',
  'quote',
  'contact',
  'note',
  'edit',
  'hold',
  'photo',
] as const;
/** What happened, within an event's kind. */
export const EVENT_VERBS = [
  // To a finding, a part or a photo.
  ...(['added', 'changed', 'removed'] as const),
  // To a part, or to one that is wanted.
  ...(['damaged', 'undamaged', 'repriced', 'kept', 'wanted', 'ordered', 'unwanted'] as const),
  // Amounts.
  ...(['labor', 'discount', 'deposit', 'paid', 'refunded', 'voided', 'adjusted'] as const),
  // Holds.
  ...(['held', 'lifted'] as const),
  // Status events.
  ...(['unrepaired', 'resumed', 'abandoned'] as const),
  // A note on the first order of a comeback.
  'came_back',
] as const;
export const HOLD_REASONS = ['parts', 'customer', 'outside', 'rework'] as const;
export const UNREPAIRED_REASONS = ['declined', 'not_fixable', 'no_parts'] as const;
export const QUOTE_ANSWERS = ['accepted', 'declined'] as const;
export const FAULT_AREAS = [
  'screen',
  'battery',
  'charging',
  'camera',
  'audio',
  'network',
  'board',
  'water',
  'software',
  'body',
  'other',
] as const;
export const FINDING_OUTCOMES = ['open', 'fixed', 'not_fixable', 'declined', 'withdrawn'] as const;
export const ITEM_KINDS = ['device', 'part', 'accessory'] as const;
export const MOVEMENT_TYPES = ['purchase', 'sale', 'return', 'repair_use', 'adjust'] as const;
export const PAY_TYPES = ['cash', 'debt', 'installment'] as const;
export const PAYMENT_METHODS = ['cash', 'card', 'transfer'] as const;
export const PAYMENT_TARGETS = ['debt', 'installment', 'repair', 'sale'] as const;
export const PAYMENT_KINDS = ['deposit', 'delivery', 'sale', 'down', 'settlement', 'refund'] as const;
export const PERIODS = ['week', 'month'] as const;
export const ALERT_TYPES = [
  'low_stock',
  'installment_due',
  'installment_overdue',
  'repair_waiting',
  'part_arrived',
] as const;

export type Role = (typeof ROLES)[number];
export type Locale = (typeof LOCALES)[number];
export type PlanStatus = (typeof PLAN_STATUSES)[number];
export type OpenStage = (typeof OPEN_STAGES)[number];
export type RepairStatus = (typeof REPAIR_STATUSES)[number];
export type HoldReason = (typeof HOLD_REASONS)[number];
export type UnrepairedReason = (typeof UNREPAIRED_REASONS)[number];
export type FaultArea = (typeof FAULT_AREAS)[number];
export type FindingOutcome = (typeof FINDING_OUTCOMES)[number];
export type ItemKind = (typeof ITEM_KINDS)[number];
export type MovementType = (typeof MOVEMENT_TYPES)[number];
export type PayType = (typeof PAY_TYPES)[number];
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];
export type Period = (typeof PERIODS)[number];
export type AlertType = (typeof ALERT_TYPES)[number];
