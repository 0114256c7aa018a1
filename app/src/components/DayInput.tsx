import DateTimePicker from '@react-native-community/datetimepicker';
import { dayOfLocalDate, localDate } from '@repair-shop/core';
import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { t } from '../i18n';
import { formatDay } from '../i18n/format';
import Button from './Button';
import memoByLook from './memoByLook';

export interface DayInputProps {
  label: string;
  /** `YYYY-MM-DD`, or empty. */
  value: string;
  onChange: (day: string) => void;
  latest?: string;
}

/** Android's dialog goes back to its first day whenever it is given a new date or handler, so it is not redrawn. */
const Calendar = memoByLook(function Calendar({
  value,
  latest,
  onChange,
  onClose,
}: Omit<DayInputProps, 'label'> & { onClose: () => void }) {
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={value ? localDate(value) : new Date()}
      maximumDate={latest ? localDate(latest) : undefined}
      onDismiss={onClose}
      onValueChange={(_event, date) => {
        onClose();
        onChange(dayOfLocalDate(date));
      }}
    />
  );
});

export default function DayInput({ value, onChange, latest }: DayInputProps): ReactElement {
  const [picking, setPicking] = useState(false);
  return (
    <View>
      <Button
        look="outlined"
        icon="calendar-outline"
        label={value ? formatDay(value) : t('chooseDate')}
        onPress={() => setPicking(!picking)}
      />
      {picking && <Calendar value={value} latest={latest} onChange={onChange} onClose={() => setPicking(false)} />}
    </View>
  );
}
