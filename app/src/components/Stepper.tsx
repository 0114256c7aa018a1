import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { t } from '../i18n';
import { colors, typeSizes } from '../theme';
import { plainText } from '@repair-shop/core';
import Box from './Box';
import IconButton from './IconButton';

interface Props {
  label: string;
  value: string;
  onChange: (value: string) => void;
  least?: number;
}

/** A quantity that can be tapped up and down, or typed. */
export default function Stepper({ label, value, onChange, least = 1 }: Props): ReactElement {
  const { fontScale } = useAppearance();
  const count = Number(plainText(value)) || 0;
  return (
    <Box className="flex-row items-center gap-1">
      <IconButton
        icon="remove"
        look="tinted"
        repeats
        label={t('fewer', { what: label })}
        disabled={count <= least}
        onPress={() => onChange(String(count - 1))}
      />
      <TextInput
        aria-label={label}
        inputMode="numeric"
        selectTextOnFocus
        value={value}
        onChangeText={onChange}
        className="h-11 w-14 rounded-field border border-edge bg-field"
        style={{ fontSize: Math.round(typeSizes.body * fontScale), color: colors.ink, textAlign: 'center' }}
      />
      <IconButton
        icon="add"
        look="tinted"
        repeats
        label={t('more', { what: label })}
        onPress={() => onChange(String(count + 1))}
      />
    </Box>
  );
}
