import { DefaultTheme, type Theme } from '@react-navigation/native';
// Under its other name, MD3LightTheme, Paper's plugin does not know this theme and bundles every component.
import { DefaultTheme as PaperLight, type MD3Theme } from 'react-native-paper';
import type { Appearance } from '../../context/AppearanceContext';
import tokens from './tokens.json';

export const { colors, corners, type: typeSizes } = tokens;
export type Tone = 'ink' | 'muted' | 'primary' | 'warn' | 'danger' | 'success' | 'page';
export type TypeSize = keyof typeof typeSizes;

export function typeStyle(size: TypeSize, { fontScale, rtl }: Appearance): { fontSize: number; lineHeight: number } {
  const fontSize = Math.round(typeSizes[size] * fontScale);
  // Arabic letters reach further above and below the line.
  return { fontSize, lineHeight: Math.round(fontSize * (rtl ? 1.5 : 1.35)) };
}

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.primary,
    background: colors.page,
    card: colors.page,
    text: colors.ink,
    border: colors.line,
    notification: colors.danger,
  },
};

export const paperTheme: MD3Theme = {
  ...PaperLight,
  roundness: corners.field,
  colors: {
    ...PaperLight.colors,
    primary: colors.primary,
    onPrimary: colors.page,
    primaryContainer: colors.tint,
    onPrimaryContainer: colors.primary,
    secondary: colors.primary,
    onSecondary: colors.page,
    secondaryContainer: colors.tint,
    onSecondaryContainer: colors.primary,
    background: colors.field,
    onBackground: colors.ink,
    surface: colors.page,
    onSurface: colors.ink,
    surfaceVariant: colors.line,
    onSurfaceVariant: colors.muted,
    surfaceDisabled: colors.line,
    onSurfaceDisabled: colors.muted,
    outline: colors.edge,
    outlineVariant: colors.line,
    error: colors.danger,
    backdrop: colors.scrim,
  },
};
