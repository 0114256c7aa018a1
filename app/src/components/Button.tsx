import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActivityIndicator, TouchableRipple } from 'react-native-paper';
import { colors, type Tone } from '../theme';
import Icon, { type IconName } from './Icon';
import memoByLook from './memoByLook';
import Text from './Text';

const LOOKS = {
  primary: { fill: colors.primary, edge: colors.primary, tone: 'page' },
  outlined: { fill: colors.page, edge: colors.edge, tone: 'ink' },
  quiet: { fill: 'transparent', edge: 'transparent', tone: 'primary' },
  danger: { fill: colors.danger, edge: colors.danger, tone: 'page' },
  quietDanger: { fill: 'transparent', edge: 'transparent', tone: 'danger' },
  disabled: { fill: colors.line, edge: colors.line, tone: 'ink' },
} satisfies Record<string, { fill: string; edge: string; tone: Tone }>;

interface Props {
  label: string;
  onPress: () => void;
  look?: Exclude<keyof typeof LOOKS, 'disabled'>;
  icon?: IconName;
  small?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

/** Built on Paper's ripple rather than its Button, whose label cannot wrap at large font sizes. */
function Button({ label, onPress, look = 'primary', icon, small, busy, disabled }: Props): ReactElement {
  const { fill, edge, tone } = LOOKS[disabled ? 'disabled' : look];
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      borderless
      onPress={() => onPress()}
      style={{ backgroundColor: fill, borderColor: edge, borderWidth: 1, borderRadius: 999 }}
    >
      <View
        className={`flex-row items-center justify-center gap-2 py-1 ${small ? 'min-h-[42px] px-3' : 'min-h-[50px] px-5'}`}
      >
        {busy ? (
          <ActivityIndicator aria-hidden size={18} color={colors[tone]} />
        ) : (
          icon && <Icon name={icon} size={small ? 18 : 20} tone={tone} />
        )}
        <Text size={small ? 'secondary' : 'body'} weight="bold" tone={tone} centered className="shrink">
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

export default memoByLook(Button);
