import { refuse, type FindingOutcome, type Repair, type RepairStatus } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Choices from '../../../components/Choices';
import Field from '../../../components/Field';
import FormSheet from '../../../components/FormSheet';
import Line from '../../../components/Line';
import LoadState from '../../../components/LoadState';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import { useRecord, useRecords } from '../../../data/records';
import { useBundle } from '../../../data/remote';
import { useFormat } from '../../../hooks/useFormat';
import { useWriteForm, type Write } from '../../../hooks/useWriteForm';
import { t } from '../../../i18n';
import { joined, orderTitle } from '../../../i18n/format';
import DeliverSheet from './DeliverSheet';

const SETTLED = ['fixed', 'not_fixable', 'declined', 'open'] as const;

function StageSheet({ repair, to }: { repair: Repair; to: RepairStatus }): ReactElement {
  const { money } = useFormat();
  const open = useRecords('repairFinding', { repairId: repair.id, outcome: 'open' });
  const asked = to === 'ready' ? open : [];
  const form = useWriteForm({
    initial: { note: '', outcomes: {} as Record<string, FindingOutcome> },
    writes({ note, outcomes }) {
      if (to === 'waiting_parts' && !note.trim()) refuse('required', 'note');
      const settled = asked
        .filter(({ id }) => outcomes[id] !== 'open')
        .map(({ id, version }): Write => ({
          action: 'editFinding',
          input: { repairId: repair.id, id, outcome: outcomes[id] ?? 'fixed', baseVersion: version },
        }));
      return [...settled, { action: 'moveRepair', input: { repairId: repair.id, status: to, note } }];
    },
  });
  const { outcomes } = form.values;
  const allFixed = asked.length > 0 && asked.every(({ id }) => (outcomes[id] ?? 'fixed') === 'fixed');
  return (
    <FormSheet
      title={orderTitle(repair)}
      form={form}
      danger={to === 'cancelled'}
      submitLabel={t(allFixed ? 'allFixed' : `move.${to}`)}
    >
      <Text tone="muted">{t(to === 'cancelled' ? 'cancelDetail' : 'moveDetail', { stage: t(`status.${to}`) })}</Text>
      {to === 'cancelled' && repair.depositCents > 0 && (
        <Line strong label={t('toRefund')} value={money(repair.depositCents)} />
      )}
      {asked.map(({ id, area, note }) => (
        <Choices
          key={id}
          label={joined(t(`area.${area}`), note)}
          options={SETTLED}
          value={outcomes[id] ?? 'fixed'}
          labelOf={(outcome) => t(`outcome.${outcome}`)}
          onChange={(outcome) => form.set({ outcomes: { ...outcomes, [id]: outcome } })}
        />
      ))}
      <Field
        label={t(to === 'waiting_parts' ? 'whichPart' : 'field.note')}
        required={to === 'waiting_parts'}
        {...form.field('note')}
      />
    </FormSheet>
  );
}

/** The second tap of a move, since none can be undone. */
export default function MoveSheet({ id, to }: { id: string; to: RepairStatus }): ReactElement {
  const whole = useBundle('repair', id);
  const repair = useRecord('repair', id);
  if (!repair)
    return (
      <Sheet title={t(`move.${to}`)}>
        <LoadState {...whole} />
      </Sheet>
    );
  return to === 'delivered' ? <DeliverSheet repair={repair} /> : <StageSheet repair={repair} to={to} />;
}
