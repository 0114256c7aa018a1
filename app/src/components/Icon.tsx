import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { useAppearance } from '../../context/AppearanceContext';
import type { Tone } from '../theme';
import Glyph, { type GlyphProps } from './Glyph';

export type IconName = GlyphProps['name'];

const POINTS_ALONG = /^(arrow|chevron)-(back|forward)|^log-out/;

// Asked for at once, or the first screen would be drawn without its icons and then again with them.
Ionicons.loadFont().catch(() => undefined);

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export default function Icon({ name, size = 22, tone = 'ink' }: Props): ReactElement {
  const { rtl } = useAppearance();
  return <Glyph name={name} size={size} tone={tone} mirrored={rtl && POINTS_ALONG.test(name)} />;
}
