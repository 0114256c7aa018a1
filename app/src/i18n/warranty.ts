import { isOpen, type Repair } from '@repair-shop/core';
import { t } from '.';
import { formatDay } from './format';

/** The warranty's last day or, until delivery fixes that, its length. Null if the order has none. */
export function warrantyText(repair: Repair): string | null {
  if (repair.warrantyUntil) return t('warranty.through', { day: formatDay(repair.warrantyUntil) });
  if (!isOpen(repair) || repair.unrepaired || repair.warrantyDays === 0) return null;
  return t('warranty.fromDelivery', { days: t('long.days', { count: repair.warrantyDays }) });
}
