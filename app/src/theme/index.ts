import { DefaultTheme, type Theme } from '@react-navigation/native';
// Under its other name, MD3LightTheme, Paper's plugin does not know this theme and bundles every component.
import { DefaultTheme as PaperLight, type MD3Theme } from 'react-native-paper';
import tokens from './tokens.json';

export const { colors, corners, type: typeSizes } = tokens;
export type Tone = 'ink' | 'muted' | 'primary' | 'warn' | 'danger' | 'success' | 'page';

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
