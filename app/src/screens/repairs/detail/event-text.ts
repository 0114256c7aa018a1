import type { RepairEvent } from '@repair-shop/core';
import { formatSpan, isolated, joined } from '../../../i18n/format';
import { t } from '../../../i18n/index';

/** What happened, in one line. */
export function eventHeadline(
  { kind, status, detail, amountCents, answer, note }: RepairEvent,
  money: (cents: number) => string,
): string {
  const { verb, area, outcome, name, qty, method, hold, heldMs, unrepaired } = detail ?? {};
  const amount = amountCents !== null && money(amountCents);
  const place = area && t(`area.${area}`);
  if (kind === 'quote') return joined(t(answer ? `quote.${answer}` : 'event.quote'), amount);
  if (kind === 'contact') return t(note ? 'event.spoke' : 'event.contact');
  if (kind === 'photo') return joined(t(verb === 'added' ? 'event.photo' : 'event.photoRemoved'), place);
  if (kind === 'finding')
    return joined(
      t(verb === 'added' ? 'event.finding' : 'event.findingChanged'),
      place,
      outcome && t(`outcome.${outcome}`),
    );
  if (!verb) return t(kind === 'status' ? `status.${status}` : kind === 'edit' ? 'event.edit' : 'event.note');
  return joined(
    t(`verb.${verb}`),
    name && `${isolated(name)} × ${qty}`,
    amount,
    method && t(`method.${method}`),
    hold && t(`hold.${hold}`),
    heldMs !== undefined && formatSpan(heldMs),
    unrepaired && t(`unrepaired.${unrepaired}`),
  );
}
