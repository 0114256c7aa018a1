import type { ReactElement } from 'react';
import type { Tone } from '../theme';
import Box from './Box';
import Text from './Text';

interface Props {
  label: string;
  value: string;
  /** The line that the others add up to. */
  strong?: boolean;
  tone?: Tone;
}

/** A label at the start and its value at the end. */
export default function Line({ label, value, strong, tone }: Props): ReactElement {
  return (
    <Box role="group" aria-label={label} className="flex-row flex-wrap items-baseline justify-between gap-x-4">
      <Text
        size={strong ? 'body' : 'secondary'}
        weight={strong ? 'bold' : 'regular'}
        tone={strong ? 'ink' : 'muted'}
        className="max-w-full"
      >
        {label}
      </Text>
      <Text weight={strong ? 'bold' : 'regular'} tone={tone} className="max-w-full">
        {value}
      </Text>
    </Box>
  );
}
