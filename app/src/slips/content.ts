import {
  partCharge,
  repairTotals,
  stillOwed,
  type Customer,
  type Debt,
  type Repair,
  type RepairFinding,
  type RepairPart,
  type Shop,
} from '@repair-shop/core';
import { deviceName, orderCode } from '../data/sync/subject';
import { t } from '../i18n';
import { formatDay, formatMoment, formatPrice, isolated, joined, latin, phoneText } from '../i18n/format';
import { customerAmounts } from './amounts';

export type SlipKind = 'intake' | 'delivery';

export interface SlipFacts {
  shop: Shop;
  logo: string | null;
  repair: Repair;
  customer: Customer | undefined;
  findings: readonly RepairFinding[];
  parts: readonly RepairPart[];
  debt: Debt | undefined;
}

export interface SlipSection {
  title?: string;
  lines: { label: string; value: string; strong?: boolean }[];
}

type Lines = SlipSection['lines'];
const line = (label: string, value: string | null | undefined, strong?: boolean): Lines =>
  value ? [{ label, value, strong }] : [];

/** What the QR code holds. Search finds the order by either. */
export function qrText(repair: Repair): string {
  return orderCode(repair).replace('#', '');
}

function identity({ repair, customer, shop }: SlipFacts): Lines {
  return [
    ...line(t('customer'), customer?.name),
    ...line(t('field.phone'), customer?.phone && phoneText(customer.phone)),
    ...line(t('device'), deviceName(repair)),
    ...line(t('field.imei'), repair.imei && latin(repair.imei)),
    ...line(t('reference'), latin(repair.reference)),
    ...line(t('slip.received'), formatMoment(repair.createdAt, shop.timeZone)),
  ];
}

function intakeSections(facts: SlipFacts): SlipSection[] {
  const { repair, debt, shop } = facts;
  const money = (cents: number): string => formatPrice(cents, shop.currency);
  const amounts = customerAmounts(repair, debt);
  const price =
    amounts.stage === 'working'
      ? line(
          t(amounts.priceKind === 'agreed' ? 'agreedPrice' : 'field.estimateCents'),
          amounts.priceCents ? money(amounts.priceCents) : t('slip.afterDiagnosis'),
        )
      : [];
  return [
    {
      lines: [
        ...identity(facts),
        ...line(t('field.promisedDate'), repair.promisedDate && formatDay(repair.promisedDate)),
      ],
    },
    {
      lines: [...line(t('field.reportedFault'), repair.reportedFault), ...line(t('field.condition'), repair.condition)],
    },
    {
      lines: [
        ...price,
        ...line(t('total'), amounts.stage === 'final' ? money(amounts.totalCents) : null),
        ...line(
          t(amounts.stage === 'cancelled' ? 'depositRefunded' : 'deposit'),
          money(amounts.depositCents),
          amounts.stage !== 'final',
        ),
        ...(amounts.stage === 'final'
          ? line(t(amounts.owedCents < 0 ? 'toRefund' : 'stillOwed'), money(Math.abs(amounts.owedCents)), true)
          : []),
      ],
    },
  ];
}

function deliverySections(facts: SlipFacts): SlipSection[] {
  const { repair, findings, parts, debt, shop } = facts;
  const money = (cents: number): string => formatPrice(cents, shop.currency);
  const { totalCents, balanceCents } = repairTotals(repair);
  const owed = stillOwed(repair, debt);
  const fixed = findings.filter(({ outcome }) => outcome === 'fixed');
  const notFixed = findings.filter(({ outcome }) => outcome !== 'fixed' && outcome !== 'withdrawn');
  const charged = parts.filter((part) => !part.removedAt && !part.damaged);
  return [
    {
      lines: [
        ...identity(facts),
        ...line(t('slip.delivered'), repair.deliveredAt && formatMoment(repair.deliveredAt, shop.timeZone)),
      ],
    },
    { title: t('slip.fixed'), lines: fixed.map(({ area, note }) => ({ label: t(`area.${area}`), value: note })) },
    {
      title: t('slip.notFixed'),
      lines: notFixed.map(({ area, note, outcome }) => ({
        label: t(`area.${area}`),
        value: joined(note, outcome !== 'open' && t(`outcome.${outcome}`)),
      })),
    },
    {
      lines: [
        ...charged.flatMap((part) => line(`${isolated(part.name)} × ${part.qty}`, money(partCharge(part)))),
        ...line(t('field.laborCents'), money(repair.laborCents)),
        ...line(t('total'), money(totalCents), true),
        ...line(t('deposit'), repair.depositCents ? money(repair.depositCents) : null),
        ...line(t(balanceCents < 0 ? 'refunded' : 'paid'), money(Math.abs(balanceCents - owed))),
        ...line(t('stillOwed'), money(owed), true),
      ],
    },
  ];
}

/** A slip's words. Cost and the passcode note are never among them. */
export function slipSections(kind: SlipKind, facts: SlipFacts): SlipSection[] {
  return (kind === 'intake' ? intakeSections(facts) : deliverySections(facts)).filter(({ lines }) => lines.length > 0);
}
