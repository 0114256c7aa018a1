import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { inOwnDirection } from '../i18n/bidi';
import { colors, typeStyle, type Tone, type TypeSize } from '../theme';
import type { AriaProps } from './Box';

const WEIGHTS = { regular: '400', medium: '500', bold: '600' } as const;

export interface TextProps extends AriaProps, Pick<NativeTextProps, 'className' | 'selectable' | 'children'> {
  size?: TypeSize;
  tone?: Tone;
  weight?: keyof typeof WEIGHTS;
  centered?: boolean;
  numberOfLines?: 1 | 2;
  /** A size that no font setting changes, for a label with no room to grow. */
  fixedSize?: number;
}

export default function Text({
  size = 'body',
  tone = 'ink',
  weight = 'regular',
  centered,
  fixedSize,
  children,
  ...rest
}: TextProps): ReactElement {
  const appearance = useAppearance();
  const { fontSize, lineHeight } = typeStyle(size, appearance);
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      allowFontScaling={!fixedSize}
      {...rest}
      style={{
        fontSize: fixedSize ?? fontSize,
        lineHeight,
        color: colors[tone],
        fontWeight: WEIGHTS[weight],
        // A phone takes left to mean the start.
        textAlign: centered ? 'center' : 'left',
        writingDirection: appearance.rtl ? 'rtl' : 'ltr',
      }}
    >
      {typeof children === 'string' ? inOwnDirection(children, appearance.rtl) : children}
    </NativeText>
  );
}
