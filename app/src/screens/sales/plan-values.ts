import type { Period, PlanTerms } from '@repair-shop/core';
import { TypedAmounts } from '../../hooks/useWriteForm';

export interface PlanValues {
  downCents: string;
  ratePct: string;
  count: string;
  period: Period;
}

export const PLAN_ERROR_FIELDS = { 'plan.downCents': 'downCents', 'plan.ratePct': 'ratePct', 'plan.count': 'count' };

export function readPlan({ downCents, ratePct, count, period }: PlanValues, typed: TypedAmounts): PlanTerms {
  return {
    downCents: typed.amountOrZero(downCents, 'downCents'),
    ratePct: typed.percent(ratePct || '0', 'ratePct'),
    count: typed.count(count, 'count'),
    period,
  };
}
