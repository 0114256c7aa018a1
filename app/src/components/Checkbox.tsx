import type { ReactElement } from 'react';
import Icon from './Icon';
import Tappable from './Tappable';
import Text from './Text';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export default function Checkbox({ label, value, onChange }: Props): ReactElement {
  return (
    <Tappable
      role="checkbox"
      aria-checked={value}
      aria-label={label}
      onPress={() => onChange(!value)}
      className="min-h-11 flex-row items-center gap-2.5 active:opacity-60"
    >
      <Icon name={value ? 'checkbox' : 'square-outline'} size={24} tone={value ? 'primary' : 'muted'} />
      <Text className="flex-1">{label}</Text>
    </Tappable>
  );
}
