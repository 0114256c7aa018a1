import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Text from './Text';

export const FILLS = {
  primary: 'bg-tint',
  warn: 'bg-warn-fill',
  danger: 'bg-danger-fill',
  success: 'bg-success-fill',
  muted: 'bg-field',
};
export type PillTone = keyof typeof FILLS;

interface Props {
  label: string;
  tone: PillTone;
}

function Pill({ label, tone }: Props): ReactElement {
  return (
    <View className={`self-start rounded-full px-2 py-0.5 ${FILLS[tone]}`}>
      <Text size="caption" weight="bold" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

export default memo(Pill);
