import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { colors, type Tone } from '../theme';

const MIRRORED = { transform: [{ scaleX: -1 }] };

export interface GlyphProps {
  name: keyof typeof Ionicons.glyphMap;
  size: number;
  tone: Tone;
  mirrored: boolean;
}

export default function Glyph({ name, size, tone, mirrored }: GlyphProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={colors[tone]} style={mirrored ? MIRRORED : undefined} />;
}
