import type { ReactElement } from 'react';
import Box from './Box';
import Icon, { type IconName } from './Icon';
import Tappable from './Tappable';
import Text from './Text';

interface Props {
  icon: IconName;
  label: string;
  count?: number;
  onPress: () => void;
}

/** A quarter of a row. */
export default function Tile({ icon, label, count, onPress }: Props): ReactElement {
  return (
    <Tappable
      role="button"
      aria-label={count ? `${count} ${label}` : label}
      onPress={onPress}
      className="w-1/4 items-center gap-1.5 px-1 py-2 active:opacity-60"
    >
      <Box className="h-14 w-14 items-center justify-center rounded-tile bg-tint">
        <Icon name={icon} size={24} tone="primary" />
        {count ? (
          <Box className="absolute -end-1.5 -top-1.5 min-w-5 rounded-full bg-danger px-1.5">
            <Text size="caption" weight="bold" tone="page" centered>
              {count}
            </Text>
          </Box>
        ) : null}
      </Box>
      <Text size="caption" centered>
        {label}
      </Text>
    </Tappable>
  );
}
