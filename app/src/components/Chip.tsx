import type { ReactElement } from 'react';
import Box from './Box';
import Tappable from './Tappable';
import Text from './Text';

interface Props {
  label: string;
  chosen: boolean;
  onPress: () => void;
  count?: number;
  role?: 'radio' | 'checkbox';
}

export default function Chip({ label, chosen, onPress, count, role = 'radio' }: Props): ReactElement {
  const text = count === undefined ? label : `${label} ${count}`;
  return (
    <Tappable
      role={role}
      aria-checked={chosen}
      aria-label={text}
      onPress={onPress}
      className="min-h-11 min-w-11 max-w-full justify-center py-1 active:opacity-60"
    >
      <Box
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-sheet border px-3.5 py-0.5 ${chosen ? 'border-warn-edge bg-warn-fill' : 'border-edge bg-page'}`}
      >
        <Text
          size="secondary"
          tone={chosen ? 'warn' : 'ink'}
          weight={chosen ? 'medium' : 'regular'}
          numberOfLines={2}
          className="shrink"
        >
          {label}
        </Text>
        {count !== undefined && (
          <Text size="caption" weight="bold" tone={chosen ? 'warn' : 'muted'}>
            {count}
          </Text>
        )}
      </Box>
    </Tappable>
  );
}
