import type { PlanStatus } from '../records/choices';
import type { Shop } from '../records/schemas';
import { DAY_MS, isoTime } from '../time/days';

export const TRIAL_DAYS = 14;
const GRACE_DAYS = 7;
type Plan = Pick<Shop, 'planStatus' | 'trialEndsAt'>;

export function trialFrom(start: string): Plan {
  return { planStatus: 'trial', trialEndsAt: isoTime(Date.parse(start) + TRIAL_DAYS * DAY_MS) };
}

export function planStatusAt(plan: Plan, now: string): PlanStatus {
  return plan.planStatus === 'trial' && now >= plan.trialEndsAt ? 'expired' : plan.planStatus;
}

export function trialDaysLeft(plan: Plan, now: string): number {
  const days = Math.ceil((Date.parse(plan.trialEndsAt) - Date.parse(now)) / DAY_MS);
  return Math.min(TRIAL_DAYS, Math.max(0, days));
}

/** After expiry, writes that were queued before it are still taken for a week. */
export function takesWrite(plan: Plan, madeAt: string, now: string): boolean {
  if (planStatusAt(plan, now) !== 'expired') return true;
  return madeAt < plan.trialEndsAt && Date.parse(now) < Date.parse(plan.trialEndsAt) + GRACE_DAYS * DAY_MS;
}

/** The plan once an operator has set it. Expiring a running plan starts the week of grace from now. */
export function planSetTo(plan: Plan, status: PlanStatus, now: string): Plan {
  if (status === 'trial') return trialFrom(now);
  const endsNow = status === 'expired' && planStatusAt(plan, now) !== 'expired';
  return { planStatus: status, trialEndsAt: endsNow ? now : plan.trialEndsAt };
}
