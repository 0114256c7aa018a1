import type { ReactElement } from 'react';
import Choices from '../../../components/Choices';
import { useRecords } from '../../../data/records';
import type { Bound } from '../../../hooks/useForm';
import { t } from '../../../i18n/index';
import { findingText } from '../../../slips/message';

export default function FindingChoice({
  repairId,
  ...bound
}: Bound<string> & { repairId: string }): ReactElement | null {
  const findings = useRecords('repairFinding', { repairId }).filter(({ outcome }) => outcome !== 'withdrawn');
  if (findings.length === 0) return null;
  const labelOf = (id: string): string => {
    const finding = findings.find((other) => other.id === id);
    return finding ? findingText(finding) : t('none');
  };
  return (
    <Choices
      label={t('field.findingId')}
      options={['', ...findings.map(({ id }) => id)]}
      labelOf={labelOf}
      {...bound}
    />
  );
}
