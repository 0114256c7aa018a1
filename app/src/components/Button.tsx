import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { colors, type Tone } from '../theme';
import Icon, { type IconName } from './Icon';
import Tappable from './Tappable';
import Text from './Text';

const LOOKS = {
  primary: { box: 'border-primary bg-primary', tone: 'page' },
  outlined: { box: 'border-edge bg-page', tone: 'ink' },
  quiet: { box: 'border-transparent active:bg-line', tone: 'primary' },
  danger: { box: 'border-danger bg-danger', tone: 'page' },
  quietDanger: { box: 'border-transparent active:bg-line', tone: 'danger' },
  disabled: { box: 'border-line bg-line', tone: 'ink' },
} satisfies Record<string, { box: string; tone: Tone }>;

interface Props {
  label: string;
  onPress: () => void;
  look?: Exclude<keyof typeof LOOKS, 'disabled'>;
  icon?: IconName;
  small?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

/** Not Paper's Button, whose label cannot wrap at large font sizes. */
export default function Button({ label, onPress, look = 'primary', icon, small, busy, disabled }: Props): ReactElement {
  const { box, tone } = LOOKS[disabled ? 'disabled' : look];
  return (
    <Tappable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 rounded-full border py-1 active:opacity-70 ${box} ${small ? 'min-h-11 px-3' : 'min-h-[52px] px-5'}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={small ? 18 : 20} tone={tone} />
      )}
      <Text size={small ? 'secondary' : 'body'} weight="bold" tone={tone} centered className="shrink">
        {label}
      </Text>
    </Tappable>
  );
}
