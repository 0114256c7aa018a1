import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import { useAppearance } from '../../context/AppearanceContext';
import { colors, type Tone } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

const POINTS_ALONG = /^(arrow|chevron)-(back|forward)|^log-out/;
const MIRRORED = { transform: [{ scaleX: -1 }] };

// Asked for at once, or the first screen would be drawn without its icons and then again with them.
Ionicons.loadFont().catch(() => undefined);

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

function Icon({ name, size = 22, tone = 'ink', color = colors[tone] }: Props): ReactElement {
  const { rtl } = useAppearance();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color}
      style={rtl && POINTS_ALONG.test(name) ? MIRRORED : undefined}
    />
  );
}

export default memo(Icon);
