import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import Button from './Button';

export interface TimeInputProps {
  label: string;
  placeholder: string;
  /** `HH:MM`, or empty. */
  value: string;
  onChange: (time: string) => void;
}

export default function TimeInput({ placeholder, value, onChange }: TimeInputProps): ReactElement {
  // Made once for each opening: Android's dialog goes back to its first time whenever its props change.
  const [picker, setPicker] = useState<ReactElement | null>(null);
  const open = (): void =>
    setPicker(
      <DateTimePicker
        mode="time"
        is24Hour
        display={Platform.OS === 'ios' ? 'spinner' : 'default'}
        value={new Date(`2000-01-01T${value || '12:00'}:00`)}
        onDismiss={() => setPicker(null)}
        onValueChange={(_event, date) => {
          // iOS reports each turn of a wheel, so its picker stays until the button is pressed again.
          if (Platform.OS !== 'ios') setPicker(null);
          onChange(lightFormat(date, 'HH:mm'));
        }}
      />,
    );
  return (
    <View>
      <Button
        look="outlined"
        icon="time-outline"
        label={value || placeholder}
        onPress={picker ? () => setPicker(null) : open}
      />
      {picker}
    </View>
  );
}
