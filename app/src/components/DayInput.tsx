import DateTimePicker from '@react-native-community/datetimepicker';
import { dayOfLocalDate, localDate } from '@repair-shop/core';
import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { t } from '../i18n';
import { formatDay } from '../i18n/format';
import Button from './Button';

export interface DayInputProps {
  label: string;
  /** `YYYY-MM-DD`, or empty. */
  value: string;
  onChange: (day: string) => void;
  latest?: string;
}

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
      {picking && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          value={value ? localDate(value) : new Date()}
          maximumDate={latest ? localDate(latest) : undefined}
          onDismiss={() => setPicking(false)}
          onValueChange={(_event, date) => {
            setPicking(false);
            onChange(dayOfLocalDate(date));
          }}
        />
      )}
    </View>
  );
}
