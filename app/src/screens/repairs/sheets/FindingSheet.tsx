import {
  FAULT_AREAS,
  FINDING_OUTCOMES,
  type FaultArea,
  type FindingOutcome,
  type Repair,
  type RepairFinding,
} from '@repair-shop/core';
import type { ReactElement } from 'react';
import Button from '../../../components/Button';
import Choices from '../../../components/Choices';
import Field from '../../../components/Field';
import FormSheet from '../../../components/FormSheet';
import { openSheet } from '../../../components/sheets';
import { changedFields, useWriteForm } from '../../../hooks/useWriteForm';
import { t } from '../../../i18n/index';
import { partFates, type PartFates } from '../money/part-fates';
import PartFateChoices from '../money/PartFateChoices';
import { useWork } from '../order-records';
import AddPhotoSheet from '../photos/AddPhotoSheet';
import PhotoStrip from '../photos/PhotoStrip';

export default function FindingSheet({ repair, finding }: { repair: Repair; finding?: RepairFinding }): ReactElement {
  const repairId = repair.id;
  const { parts } = useWork(repairId);
  const fatesBy = (outcome: FindingOutcome, keptIds: string[]): PartFates =>
    partFates(repair, parts, finding ? [{ id: finding.id, outcome }] : [], keptIds);
  const form = useWriteForm({
    initial: {
      area: finding?.area as FaultArea,
      note: finding?.note ?? '',
      outcome: finding?.outcome ?? 'open',
      keptIds: [] as string[],
    },
    writes: ({ keptIds, ...values }, _typed, id) => [
      finding
        ? {
            action: 'editFinding',
            input: { repairId, id: finding.id, baseVersion: finding.version, ...changedFields(finding, values) },
          }
        : { action: 'addFinding', input: { repairId, id: id(), ...values } },
      ...fatesBy(values.outcome, keptIds).writes,
    ],
  });
  return (
    <FormSheet
      title={t(finding ? 'action.editFinding' : 'action.addFinding')}
      form={form}
      submitLabel={t('save')}
      secondary={
        finding && (
          <Button
            look="quiet"
            icon="camera-outline"
            label={t('action.addPhoto')}
            onPress={() => openSheet(<AddPhotoSheet repairId={repairId} findingId={finding.id} />)}
          />
        )
      }
    >
      <Choices
        label={t('field.area')}
        required
        options={FAULT_AREAS}
        labelOf={(area) => t(`area.${area}`)}
        {...form.field('area')}
      />
      <Field label={t('field.note')} {...form.field('note')} />
      <Choices
        label={t('field.outcome')}
        options={FINDING_OUTCOMES.filter((outcome) => finding || outcome !== 'withdrawn')}
        labelOf={(outcome) => t(`outcome.${outcome}`)}
        {...form.field('outcome')}
      />
      <PartFateChoices parts={fatesBy(form.values.outcome, []).asked} {...form.field('keptIds')} />
      {finding && <PhotoStrip repairId={repairId} findingId={finding.id} />}
    </FormSheet>
  );
}
