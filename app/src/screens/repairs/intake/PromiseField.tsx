import type { ReactElement } from 'react';
import Box from '../../../components/Box';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import DayField from '../../../components/DayField';
import IconButton from '../../../components/IconButton';
import Labelled from '../../../components/Labelled';
import TimeInput from '../../../components/TimeInput';
import { useNow, useShop } from '../../../data/records';
import type { Form } from '../../../hooks/useForm';
import { t } from '../../../i18n';
import { offeredPromises } from './promises';

const NO_PROMISE = { promisedDate: '', promisedTime: '' };

export default function PromiseField({ form }: { form: Form<typeof NO_PROMISE> }): ReactElement {
  const { promisedDate, promisedTime } = form.values;
  const offered = offeredPromises(useNow(), useShop().timeZone);
  const time = form.field('promisedTime');
  return (
    <>
      <DayField
        label={t('field.promisedDate')}
        {...form.field('promisedDate')}
        onChange={(day) => form.set(day ? { promisedDate: day } : NO_PROMISE)}
      >
        <ChipRow scrolls>
          {offered.map(({ name, ...promise }) => {
            const chosen = promise.promisedDate === promisedDate && promise.promisedTime === promisedTime;
            return (
              <Chip
                key={name}
                label={t(`promised.${name}`)}
                chosen={chosen}
                onPress={() => form.set(chosen ? NO_PROMISE : promise)}
              />
            );
          })}
        </ChipRow>
      </DayField>
      {promisedDate ? (
        <Labelled label={t('field.promisedTime')} error={time.error}>
          <Box className="flex-row items-start gap-2">
            <Box className="flex-1">
              <TimeInput label={t('field.promisedTime')} placeholder={t('intake.chooseTime')} {...time} />
            </Box>
            {promisedTime ? (
              <IconButton icon="close" label={t('intake.clearTime')} onPress={() => time.onChange('')} />
            ) : null}
          </Box>
        </Labelled>
      ) : null}
    </>
  );
}
