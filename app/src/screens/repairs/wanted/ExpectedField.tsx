import { addDays } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import DayField from '../../../components/DayField';
import { useToday } from '../../../data/records';
import type { Bound } from '../../../hooks/useForm';
import { t } from '../../../i18n';

const DAYS_AHEAD = [0, 1, 3] as const;

export default function ExpectedField({ value, onChange, error }: Bound<string>): ReactElement {
  const today = useToday();
  return (
    <DayField label={t('field.expectedDate')} value={value} onChange={onChange} error={error}>
      <ChipRow>
        {DAYS_AHEAD.map((ahead) => {
          const day = addDays(today, ahead);
          const chosen = day === value;
          return (
            <Chip
              key={ahead}
              label={t(`promise.${ahead}`)}
              chosen={chosen}
              onPress={() => onChange(chosen ? '' : day)}
            />
          );
        })}
      </ChipRow>
    </DayField>
  );
}
