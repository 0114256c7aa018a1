import { LIMITS } from '@repair-shop/core';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { TextInput } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { inputAlignment } from '../device/direction';
import { t } from '../i18n';
import { colors, typeSizes } from '../theme';
import Box from './Box';
import Icon from './Icon';
import IconButton from './IconButton';

interface Props {
  label: string;
  value: string;
  onChange: (value: string) => void;
  /** Enter was pressed, as a hand scanner does. The box keeps the focus, for the next code. */
  onSubmit?: (value: string) => void;
  focusSignal?: number;
  /** A button at the end of the box while it is empty. */
  trailing?: ReactNode;
}

export default function SearchBox({ label, value, onChange, onSubmit, focusSignal, trailing }: Props): ReactElement {
  const { fontScale, rtl } = useAppearance();
  const ref = useRef<TextInput>(null);
  useEffect(() => {
    if (focusSignal) ref.current?.focus();
  }, [focusSignal]);
  return (
    <Box className="h-11 min-w-0 shrink grow flex-row items-center gap-2 rounded-full border border-edge bg-field ps-3">
      <Icon name="search" size={18} tone="muted" />
      <TextInput
        ref={ref}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={({ nativeEvent }) => onSubmit?.(nativeEvent.text)}
        blurOnSubmit={!onSubmit}
        maxLength={LIMITS.search}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        className="h-full w-0 flex-1 web:outline-none"
        style={[{ fontSize: Math.round(typeSizes.body * fontScale), color: colors.ink }, inputAlignment(rtl, false, 8)]}
      />
      {value ? <IconButton icon="close" label={t('clear')} onPress={() => onChange('')} /> : trailing}
    </Box>
  );
}
