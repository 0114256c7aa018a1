import type { Debt, Repair, Shop } from '@repair-shop/core';
import { deviceName, orderCode } from '../data/sync/subject';
import { t } from '../i18n';
import { formatPrice, isolated, latin } from '../i18n/format';
import { customerAmounts } from './amounts';

/** The WhatsApp update for an order's status. */
export function statusMessage(repair: Repair, debt: Debt | undefined, { currency }: Shop): string {
  const amounts = customerAmounts(repair, debt);
  const sentences = [
    t(`message.${repair.status}`, { device: isolated(deviceName(repair)), order: latin(orderCode(repair)) }),
  ];
  const say = (what: 'estimate' | 'agreed' | 'deposit' | 'balance' | 'change' | 'refunded', cents: number): void => {
    if (cents > 0) sentences.push(t(`message.${what}`, { amount: formatPrice(cents, currency) }));
  };
  if (amounts.stage === 'working') {
    say(amounts.priceKind, amounts.priceCents);
    say('deposit', amounts.depositCents);
  } else if (amounts.stage === 'cancelled') say('refunded', amounts.depositCents);
  else if (amounts.owedCents === 0) sentences.push(t('message.paidUp'));
  else say(amounts.owedCents > 0 ? 'balance' : 'change', Math.abs(amounts.owedCents));
  return sentences.join(' ');
}
