import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { GlyphProps } from './Glyph';

/** The library's own component searches the page's style sheet for its font each time that it is mounted. */
export default function Glyph({ name, size, tone, mirrored }: GlyphProps): ReactElement {
  return (
    <span
      aria-hidden
      className={`shrink-0 select-none leading-none text-${tone} ${mirrored ? '[scale:-1_1]' : ''}`}
      style={{ fontFamily: Ionicons.getFontFamily(), fontSize: size, width: size }}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </span>
  );
}
