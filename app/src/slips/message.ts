import {
  dayOf,
  isCollectable,
  isOpen,
  isToldReady,
  isUnpriced,
  READY_ALERT_MS,
  repairTotals,
  stillOwed,
  toldPrice,
  uncollectedSince,
  type Debt,
  type Repair,
  type RepairFinding,
  type Shop,
} from '@repair-shop/core';
import { deviceName, orderCode } from '../data/sync/subject';
import { formatDay, formatPrice, isolated, joined, latin } from '../i18n/format';
import { t } from '../i18n/index';

export type MessageKind = 'update' | 'quote' | 'reminder';

interface Facts {
  repair: Repair;
  findings: readonly RepairFinding[];
  debt: Debt | undefined;
  shop: Shop;
}

type Sentence = string | false | null;
type Amount = 'estimate' | 'agreed' | 'quote' | 'deposit' | 'fee' | 'balance' | 'change' | 'refunded';

export function findingText({ area, note }: RepairFinding): string {
  return joined(t(`area.${area}`), note);
}

function naming(repair: Repair): Record<string, string> {
  return { device: isolated(deviceName(repair)), order: latin(orderCode(repair)) };
}

function say(what: Amount, cents: number, { currency }: Shop): Sentence {
  return cents > 0 && t(`message.${what}`, { amount: formatPrice(cents, currency) });
}

function opening(repair: Repair): string {
  if (repair.hold) return t(`message.hold.${repair.hold}`, naming(repair));
  if (repair.abandoned) return t('message.abandoned', naming(repair));
  return t(repair.unrepaired && isCollectable(repair) ? 'message.collect' : `message.${repair.status}`, naming(repair));
}

/** Until the phone can be collected, its total is not final, so the customer hears what they were told. */
function amounts({ repair, debt, shop }: Facts): Sentence[] {
  if (repair.status === 'cancelled') return [!repair.abandoned && say('refunded', repair.depositCents, shop)];
  const deposit = say('deposit', repair.depositCents, shop);
  if (isOpen(repair) && !isCollectable(repair)) {
    if (repair.openQuoteCents !== null) return [say('quote', repair.openQuoteCents, shop), deposit];
    const { kind, cents } = toldPrice(repair);
    const stands = !repair.unrepaired && !repair.underWarranty;
    return [stands && say(kind === 'quote' ? 'agreed' : kind, cents, shop), deposit];
  }
  if (isUnpriced(repair)) return [t('priceToConfirm')];
  const owed = stillOwed(repair, debt);
  return [
    repair.unrepaired && say('fee', repairTotals(repair).totalCents, shop),
    say(owed > 0 ? 'balance' : 'change', Math.abs(owed), shop) || t('message.paidUp'),
  ];
}

function warranty(repair: Repair): Sentence {
  if (repair.warrantyUntil) return t('message.warranty', { day: formatDay(repair.warrantyUntil) });
  const isToCome = isCollectable(repair) && !repair.unrepaired && repair.warrantyDays > 0;
  return isToCome && t('message.warrantyDays', { count: repair.warrantyDays });
}

function update(first: string, facts: Facts): string {
  const { repair } = facts;
  return [first, repair.unrepaired && t(`message.unrepaired.${repair.unrepaired}`), ...amounts(facts), warranty(repair)]
    .filter(Boolean)
    .join(' ');
}

function quote({ repair, findings, shop }: Facts): string {
  const found = findings
    .filter(({ outcome }) => outcome !== 'withdrawn' && outcome !== 'declined')
    .map(
      (finding) =>
        `• ${findingText(finding)}${finding.outcome === 'open' ? '' : ` (${t(`outcome.${finding.outcome}`)})`}`,
    );
  const price = t('message.quote', { amount: formatPrice(repair.openQuoteCents ?? 0, shop.currency) });
  const ask = [price, say('deposit', repair.depositCents, shop), t('message.goAhead')].filter(Boolean).join(' ');
  return [t('message.checked', naming(repair)), ...found, ask].join('\n');
}

/** The messages that can be sent about an order, the likeliest first. */
export function messageKinds(repair: Repair, now: string): [MessageKind, ...MessageKind[]] {
  const isQuoted = isOpen(repair) && repair.openQuoteCents !== null && !repair.unrepaired;
  const since = uncollectedSince(repair);
  if (!since) return isQuoted ? ['quote', 'update'] : ['update'];
  const last: MessageKind[] = isQuoted ? ['quote'] : [];
  const isOldNews = isToldReady(repair) || Date.parse(now) - Date.parse(since) > READY_ALERT_MS;
  return isOldNews ? ['reminder', 'update', ...last] : ['update', 'reminder', ...last];
}

/** A WhatsApp message to the customer. The shop's own notes stay out of it. */
export function messageOf(kind: MessageKind, facts: Facts): string {
  const { repair, shop } = facts;
  if (kind === 'quote') return quote(facts);
  const since = kind === 'reminder' && uncollectedSince(repair);
  if (!since) return update(opening(repair), facts);
  return update(t('message.reminder', { ...naming(repair), day: formatDay(dayOf(since, shop.timeZone)) }), facts);
}
