import type { ReactElement } from 'react';
import Choices from '../../../components/Choices';
import type { Bound } from '../../../hooks/useForm';
import { t } from '../../../i18n';

/** Whether the warranty covers what a phone came back with. */
export default function CoverChoice({ value, onChange, error }: Bound<boolean>): ReactElement {
  return (
    <Choices
      label={t('comeback.thisFault')}
      options={['covered', 'paid'] as const}
      labelOf={(cover) => t(`comeback.${cover}`)}
      value={value ? 'covered' : 'paid'}
      onChange={(cover) => onChange(cover === 'covered')}
      error={error}
    />
  );
}
