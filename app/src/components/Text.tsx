import { memo, type ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { inOwnDirection } from '../i18n/bidi';
import { colors, typeSizes, type Tone } from '../theme';

const WEIGHTS = { regular: '400', medium: '500', bold: '600' } as const;

interface Props extends TextProps {
  size?: keyof typeof typeSizes;
  tone?: Tone;
  weight?: keyof typeof WEIGHTS;
  centered?: boolean;
}

function Text({
  size = 'body',
  tone = 'ink',
  weight = 'regular',
  centered,
  className = '',
  style,
  children,
  ...rest
}: Props): ReactElement {
  const { fontScale, rtl } = useAppearance();
  const fontSize = Math.round(typeSizes[size] * fontScale);
  // Arabic letters reach further above and below the line.
  const lineHeight = Math.round(fontSize * (rtl ? 1.5 : 1.35));
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      {...rest}
      className={`${centered ? 'text-center' : 'text-start native:text-left'} ${className}`}
      style={[
        {
          fontSize,
          lineHeight,
          color: colors[tone],
          fontWeight: WEIGHTS[weight],
          writingDirection: rtl ? 'rtl' : 'ltr',
        },
        style,
      ]}
    >
      {typeof children === 'string' ? inOwnDirection(children, rtl) : children}
    </NativeText>
  );
}

export default memo(Text);
