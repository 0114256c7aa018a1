import type { ReactElement } from 'react';
import Box from './Box';
import Icon, { type IconName } from './Icon';
import Tappable from './Tappable';

const FILLS = { plain: 'active:bg-line', tinted: 'bg-tint active:bg-line', filled: 'bg-primary active:opacity-70' };
const TONES = { plain: 'ink', tinted: 'primary', filled: 'page' } as const;

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  look?: keyof typeof FILLS;
  dot?: boolean;
  disabled?: boolean;
  /** Meant to be tapped several times running. */
  repeats?: boolean;
}

export default function IconButton({
  icon,
  label,
  onPress,
  look = 'plain',
  dot,
  disabled,
  repeats,
}: Props): ReactElement {
  return (
    <Tappable
      role="button"
      aria-label={label}
      disabled={disabled}
      repeats={repeats}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-full ${FILLS[look]} ${disabled ? 'opacity-30' : ''}`}
    >
      <Icon name={icon} tone={TONES[look]} />
      {dot && <Box className="absolute end-2.5 top-2 h-2.5 w-2.5 rounded-full border border-page bg-danger" />}
    </Tappable>
  );
}
