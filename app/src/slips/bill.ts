import {
  discountOf,
  isOpen,
  isUnpriced,
  partCharge,
  repairTotals,
  stillOwed,
  sum,
  toldPrice,
  type Payment,
} from '@repair-shop/core';
import { t } from '../i18n';
import { formatPrice, isolated } from '../i18n/format';
import type { SlipFacts, SlipLine } from './facts';

interface Amount {
  label: string;
  cents: number;
  strong?: boolean;
}

function charges({ repair, parts }: SlipFacts): Amount[] {
  return [
    ...parts
      .filter((part) => !part.removedAt && !part.damaged)
      .map((part) => ({ label: `${isolated(part.name)} × ${part.qty}`, cents: partCharge(part) })),
    ...nonZero(
      { label: t(repair.unrepaired ? 'field.feeCents' : 'field.laborCents'), cents: repair.laborCents },
      { label: t('field.discountCents'), cents: -discountOf(repair) },
      { label: t('adjustment'), cents: repair.adjustedCents },
    ),
    { label: t('total'), cents: repairTotals(repair).totalCents, strong: true },
  ];
}

/** From the total down to what is owed: less the deposit and what was paid, plus what was refunded. */
function settlement({ repair, payments, debt }: SlipFacts): Amount[] {
  const standing = payments.filter(({ kind, voidedAt }) => kind !== 'deposit' && !voidedAt);
  const owedCents = stillOwed(repair, debt);
  const laterCents = repairTotals(repair).balanceCents - sum(standing, ({ amountCents }) => amountCents) - owedCents;
  const paymentLine = ({ amountCents, method }: Payment): Amount => ({
    label: `${t(amountCents < 0 ? 'refunded' : 'paid')} (${t(`method.${method}`)})`,
    cents: Math.abs(amountCents),
  });
  return [
    ...nonZero({ label: t('deposit'), cents: repair.depositCents }, ...standing.map(paymentLine), {
      label: t('slip.paidLater'),
      cents: laterCents,
    }),
    { label: t(owedCents < 0 ? 'toRefund' : 'stillOwed'), cents: Math.abs(owedCents), strong: true },
  ];
}

function nonZero(...amounts: Amount[]): Amount[] {
  return amounts.filter(({ cents }) => cents !== 0);
}

/** An order's money as the customer may see it. Until it is ready and priced, the total is not final and is left out. */
export function billLines(facts: SlipFacts): SlipLine[] {
  const { repair, shop } = facts;
  const printed = ({ cents, ...line }: Amount): SlipLine => ({ ...line, value: formatPrice(cents, shop.currency) });
  const deposit = { label: t('deposit'), cents: repair.depositCents };
  if (repair.status === 'cancelled') {
    const fate = { ...deposit, label: t(repair.abandoned ? 'depositKept' : 'depositRefunded') };
    return [...nonZero(deposit, fate), { label: t('stillOwed'), cents: 0, strong: true }].map(printed);
  }
  if (isOpen(repair) && (repair.status !== 'ready' || isUnpriced(repair))) {
    const { kind, cents } = toldPrice(repair);
    const label = t(kind === 'quote' ? 'agreedPrice' : 'field.estimateCents');
    const noFigure = t(repair.underWarranty ? 'comeback.covered' : 'slip.afterDiagnosis');
    const hasFigure = !repair.underWarranty && (cents > 0 || kind === 'quote');
    return [hasFigure ? printed({ label, cents }) : { label, value: noFigure }, printed({ ...deposit, strong: true })];
  }
  return [...charges(facts), ...settlement(facts)].map(printed);
}
