import type { ReactElement } from 'react';
import { useAppearance } from '../../context/AppearanceContext';
import { inOwnDirection } from '../i18n/bidi';
import type { TextProps } from './Text';

const WEIGHTS = { regular: 'font-normal', medium: 'font-medium', bold: 'font-semibold' };
const LINES = ['whitespace-pre-wrap', 'truncate', 'line-clamp-2 whitespace-pre-wrap'];

/** Styled by classes alone, which a browser works out once for all the texts that share them. */
export default function Text({
  size = 'body',
  tone = 'ink',
  weight = 'regular',
  centered,
  numberOfLines,
  fixedSize,
  selectable,
  className = '',
  children,
  ...aria
}: TextProps): ReactElement {
  const { rtl } = useAppearance();
  return (
    <span
      {...aria}
      className={`words text-${size} text-${tone} ${WEIGHTS[weight]} ${LINES[numberOfLines ?? 0]} ${centered ? 'text-center' : 'text-start'} ${className}`}
      style={fixedSize ? { fontSize: fixedSize } : undefined}
    >
      {typeof children === 'string' ? inOwnDirection(children, rtl) : children}
    </span>
  );
}
