import { isOpen, type Repair } from '@repair-shop/core';
import { deviceName, orderCode } from '../data/sync/subject';
import { t } from '../i18n';
import { formatDay, formatMoment, joined, latin, phoneText } from '../i18n/format';
import { warrantyText } from '../i18n/warranty';
import { billLines } from './bill';
import type { SlipFacts, SlipLine, SlipSection } from './facts';

export type SlipKind = 'intake' | 'delivery';

/** All that a slip says. Cost and the passcode note are never among it. */
export interface SlipContent {
  logo: string | null;
  shopName: string;
  contacts: string[];
  title: string;
  code: string;
  /** Set in a frame, for an order that did not end in a repair. */
  stamp: string | null;
  sections: SlipSection[];
  warranty: string | null;
  terms: string | null;
  closing: string[];
}

const line = (label: string, value: string | null | undefined | false): SlipLine[] => (value ? [{ label, value }] : []);

/** What the QR code holds. The scanner and search find the order by either. */
export function qrText({ number, reference }: Repair): string {
  return String(number ?? reference);
}

function identity({ repair, customer, shop }: SlipFacts): SlipSection {
  const { promisedDate, promisedTime, deliveredAt } = repair;
  const promised =
    isOpen(repair) && promisedDate && [formatDay(promisedDate), promisedTime].filter(Boolean).join(t('comma'));
  return {
    lines: [
      ...line(t('customer'), customer?.name),
      ...line(t('field.phone'), customer?.phone && phoneText(customer.phone)),
      ...line(t('device'), deviceName(repair)),
      ...line(t('field.imei'), repair.imei && latin(repair.imei)),
      ...line(t('field.leftWith'), repair.leftWith),
      ...line(t('reference'), latin(repair.reference)),
      ...line(t('slip.received'), formatMoment(repair.createdAt, shop.timeZone)),
      ...line(t('field.promisedDate'), promised),
      ...line(t('slip.delivered'), deliveredAt && formatMoment(deliveredAt, shop.timeZone)),
    ],
  };
}

function complaint({ repair }: SlipFacts): SlipSection[] {
  return [
    {
      lines: [...line(t('field.reportedFault'), repair.reportedFault), ...line(t('field.condition'), repair.condition)],
    },
  ];
}

function outcomes({ findings }: SlipFacts): SlipSection[] {
  const fixed = findings.filter(({ outcome }) => outcome === 'fixed');
  const notFixed = findings.filter(({ outcome }) => outcome !== 'fixed' && outcome !== 'withdrawn');
  return [
    { title: t('slip.fixed'), lines: fixed.map(({ area, note }) => ({ label: t(`area.${area}`), value: note })) },
    {
      title: t('slip.notFixed'),
      lines: notFixed.map(({ area, note, outcome }) => ({
        label: t(`area.${area}`),
        value: joined(note, outcome !== 'open' && t(`outcome.${outcome}`)),
      })),
    },
  ];
}

function stampOf({ status, abandoned, unrepaired }: Repair): string | null {
  if (status === 'cancelled') return joined(t('status.cancelled'), abandoned && t('abandoned'));
  return unrepaired && joined(t('notRepaired'), t(`unrepaired.${unrepaired}`));
}

export function slipContent(kind: SlipKind, facts: SlipFacts): SlipContent {
  const { shop, logo, repair } = facts;
  const isIntake = kind === 'intake';
  const sections = [
    identity(facts),
    ...(isIntake ? complaint : outcomes)(facts),
    { lines: billLines(facts), isBill: true },
  ];
  return {
    logo,
    shopName: shop.name,
    contacts: [shop.address, shop.phone && latin(shop.phone)].flatMap((contact) => contact || []),
    title: t(`slip.${kind}`),
    code: orderCode(repair),
    stamp: stampOf(repair),
    sections: sections.filter(({ lines }) => lines.length > 0),
    warranty: warrantyText(repair),
    terms: isIntake ? shop.terms : null,
    closing: [t(isOpen(repair) ? 'slip.bringThis' : 'slip.thanks'), t('slip.notTaxInvoice')],
  };
}
