import type { Due, InstallmentPlan } from '@repair-shop/core';
import { useRecords } from '../../data/records';

/** The debt, or the plan and its installments, that a sale left to pay. */
export function useSaleCredit(saleId: string): { plan: InstallmentPlan | undefined; dues: Due[] } {
  const [plan] = useRecords('installmentPlan', { saleId });
  const debts = useRecords('debt', { sourceId: saleId });
  const installments = useRecords('installment', { saleId });
  return { plan, dues: [...debts, ...installments] };
}
