import type { Sale } from '@repair-shop/core';
import { t } from '../../i18n';

/** A sale that was paid at once goes by its method, so that one paid by card never reads as cash. */
export function paidBy({ payType, method }: Sale): string {
  return payType === 'cash' && method ? t(`method.${method}`) : t(`payType.${payType}`);
}
