import type { RepairPart } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Button from '../../../components/Button';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import FormSheet from '../../../components/FormSheet';
import Labelled from '../../../components/Labelled';
import { closeSheet } from '../../../components/sheets';
import Stepper from '../../../components/Stepper';
import { changedFields, useWriteForm } from '../../../hooks/useWriteForm';
import { t } from '../../../i18n';
import { useDelete } from '../../../hooks/useDelete';
import FindingChoice from './FindingChoice';

export default function PartSheet({ part }: { part: RepairPart }): ReactElement {
  const remove = useDelete();
  const target = { repairId: part.repairId, id: part.id };
  const form = useWriteForm({
    initial: { qty: String(part.qty), findingId: part.findingId ?? '', damaged: part.damaged },
    writes: ({ qty, findingId, damaged }, typed) => [
      {
        action: 'editPart',
        input: {
          ...target,
          ...changedFields(part, { qty: typed.count(qty, 'qty'), findingId: findingId || null, damaged }),
        },
      },
    ],
  });
  const { damaged } = form.values;
  return (
    <FormSheet
      title={part.name}
      form={form}
      submitLabel={t('save')}
      secondary={
        !part.damaged && (
          <Button
            look="quietDanger"
            label={t('action.removePart')}
            onPress={() =>
              remove(t('remove'), t('removePartDetail'), { action: 'removePart', input: target }, closeSheet)
            }
          />
        )
      }
    >
      <Labelled label={t('field.qty')} error={form.errorAt('qty')}>
        <Stepper label={t('field.qty')} {...form.field('qty')} />
      </Labelled>
      <FindingChoice repairId={part.repairId} {...form.field('findingId')} />
      <Labelled label={t('field.condition')} hint={t('damagedHint')}>
        <ChipRow>
          <Chip role="checkbox" label={t('damaged')} chosen={damaged} onPress={() => form.set({ damaged: !damaged })} />
        </ChipRow>
      </Labelled>
    </FormSheet>
  );
}
