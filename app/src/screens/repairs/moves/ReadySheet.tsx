import { likelyOutcome, quoteState, type FindingOutcome, type Repair, type RepairFinding } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Choices from '../../../components/Choices';
import Field from '../../../components/Field';
import FormSheet from '../../../components/FormSheet';
import { replaceSheet } from '../../../components/sheets';
import { useWriteForm, type Write } from '../../../hooks/useWriteForm';
import { isolated, orderTitle } from '../../../i18n/format';
import { t } from '../../../i18n/index';
import { findingText } from '../../../slips/message';
import ShelfField from '../intake/ShelfField';
import FinalPriceField, { priceWrite } from '../money/FinalPriceField';
import { partFates, type PartFates } from '../money/part-fates';
import PartFateChoices from '../money/PartFateChoices';
import { useWants, useWork } from '../order-records';
import { countedName } from '../wanted/want-text';
import UnrepairedSheet from './UnrepairedSheet';

const OUTCOMES = ['fixed', 'not_fixable', 'declined', 'open'] as const;

interface Values {
  totalCents: string | null;
  outcomes: Record<string, FindingOutcome>;
  keptIds: string[];
  /** Null until it is typed, so that a colleague's change meanwhile stands. */
  shelf: string | null;
  note: string;
}

/** Settles the findings, their parts and the price. An order that is Ready but on hold comes through here again. */
export default function ReadySheet({ repair }: { repair: Repair }): ReactElement {
  const repairId = repair.id;
  const { findings, parts } = useWork(repairId);
  const unfitted = useWants(repairId)
    .map((want) => countedName(want))
    .join(t('comma'));
  const open = findings.filter(({ outcome }) => outcome === 'open');
  const outcomeOf = ({ id, outcome }: RepairFinding, { outcomes }: Values): FindingOutcome =>
    outcome === 'open' ? (outcomes[id] ?? likelyOutcome(repair)) : outcome;
  const fatesBy = (values: Values): PartFates =>
    partFates(
      repair,
      parts,
      findings.map((finding) => ({ id: finding.id, outcome: outcomeOf(finding, values) })),
      values.keptIds,
    );
  const form = useWriteForm<Values>({
    initial: { totalCents: null, outcomes: {}, keptIds: [], shelf: null, note: '' },
    writes(values, typed) {
      const fates = fatesBy(values);
      const { shelf } = values;
      return [
        ...open.map((finding): Write | false => {
          const input = { repairId, id: finding.id, outcome: outcomeOf(finding, values), baseVersion: finding.version };
          return input.outcome !== 'open' && { action: 'editFinding', input };
        }),
        ...fates.writes,
        shelf !== null && { action: 'editRepair', input: { repairId, shelf, baseVersion: repair.version } },
        priceWrite(fates.after, values.totalCents, typed),
        repair.status === 'ready' && { action: 'liftHold', input: { repairId } },
        { action: 'moveRepair', input: { repairId, status: 'ready', note: values.note } },
      ];
    },
  });
  const { values } = form;
  const { asked, after } = fatesBy(values);
  const outcomes = findings.map((finding) => outcomeOf(finding, values));
  const allFixed = open.length > 0 && outcomes.every((outcome) => outcome === 'fixed' || outcome === 'withdrawn');
  const quote = repair.unrepaired ? null : quoteState(repair);
  return (
    <FormSheet
      title={orderTitle(repair)}
      form={form}
      submitLabel={t(allFixed ? 'allFixed' : 'move.ready')}
      secondary={
        quote?.state === 'declined' && (
          <Button
            look="outlined"
            label={t('action.returnUnrepaired')}
            onPress={() => replaceSheet(<UnrepairedSheet repair={repair} />)}
          />
        )
      }
    >
      {quote && quote.state !== 'agreed' && <Banner tone="warn" text={t(`notAgreed.${quote.state}`)} />}
      {unfitted ? <Banner tone="warn" text={t('notFitted', { parts: isolated(unfitted) })} /> : null}
      {open.map((finding) => (
        <Choices
          key={finding.id}
          label={findingText(finding)}
          options={OUTCOMES}
          value={outcomeOf(finding, values)}
          labelOf={(outcome) => t(`outcome.${outcome}`)}
          onChange={(outcome) => form.set({ outcomes: { ...values.outcomes, [finding.id]: outcome } })}
        />
      ))}
      <PartFateChoices parts={asked} {...form.field('keptIds')} />
      <FinalPriceField repair={after} {...form.field('totalCents')} />
      <ShelfField {...form.field('shelf')} value={values.shelf ?? repair.shelf ?? ''} />
      <Field label={t('field.note')} {...form.field('note')} />
    </FormSheet>
  );
}
