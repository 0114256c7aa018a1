import { useEffect, useRef, useState, type ReactElement } from 'react';
import { type TextInput as NativeInput, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';
import { useAppearance } from '../../context/AppearanceContext';
import { inputAlignment } from '../device/direction';
import { t } from '../i18n';
import { typeSizes } from '../theme';
import Box from './Box';
import IconButton from './IconButton';
import memoByLook from './memoByLook';
import Text from './Text';

const EXACT = { autoCapitalize: 'none', autoCorrect: false } as const;
const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  notes: { multiline: true },
  message: { multiline: true },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  exact: EXACT,
  amount: { inputMode: 'decimal', selectTextOnFocus: true },
  count: { inputMode: 'numeric', selectTextOnFocus: true },
  phone: { inputMode: 'tel' },
  email: { ...EXACT, inputMode: 'email', autoComplete: 'email' },
  address: { ...EXACT, inputMode: 'url' },
  password: { ...EXACT, autoComplete: 'current-password' },
  newPassword: { ...EXACT, autoComplete: 'new-password' },
} satisfies Record<string, TextInputProps>;
const WORDS = ['text', 'name', 'notes', 'message'];
const TALL: Record<string, number> = { notes: 72, message: 184 };

export interface InputProps extends Pick<TextInputProps, 'placeholder' | 'autoFocus' | 'onSubmitEditing' | 'editable'> {
  value: string;
  onChange: (value: string) => void;
  kind?: keyof typeof KINDS;
  /** Shown at the end, such as a currency. */
  unit?: string;
  /** The input takes the focus whenever this changes to a number above zero. */
  focusSignal?: number;
}

interface Props extends InputProps {
  label: string;
  required?: boolean;
  invalid: boolean;
}

/** The box of a `Field`. */
function Input({
  label,
  required,
  invalid,
  onChange,
  kind = 'text',
  unit,
  focusSignal,
  ...input
}: Props): ReactElement {
  const { fontScale, rtl } = useAppearance();
  const [revealed, setRevealed] = useState(false);
  const ref = useRef<NativeInput>(null);
  const secret = kind === 'password' || kind === 'newPassword';
  useEffect(() => {
    if (focusSignal) ref.current?.focus();
  }, [focusSignal]);
  // Latin input keeps its own order in Arabic, but still starts from the right.
  const reversed = rtl && !WORDS.includes(kind);
  return (
    <Box>
      <TextInput
        ref={ref}
        mode="outlined"
        dense
        aria-label={label}
        aria-required={required}
        error={invalid}
        autoComplete="off"
        {...KINDS[kind]}
        {...input}
        onChangeText={onChange}
        secureTextEntry={secret && !revealed}
        style={{
          fontSize: Math.round(typeSizes.body * fontScale),
          ...(TALL[kind] ? { minHeight: TALL[kind] } : { height: 48 }),
        }}
        contentStyle={[
          inputAlignment(rtl, reversed, secret || unit ? 56 : 16),
          kind in TALL && { paddingTop: 12, paddingBottom: 12 },
        ]}
      />
      {secret && (
        <Box className="absolute end-1 top-0.5">
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'hidePassword' : 'showPassword')}
            onPress={() => setRevealed(!revealed)}
          />
        </Box>
      )}
      {unit && (
        <Box className="pointer-events-none absolute bottom-0 end-3 top-0 justify-center">
          <Text size="secondary" tone="muted">
            {unit}
          </Text>
        </Box>
      )}
    </Box>
  );
}

export default memoByLook(Input);
