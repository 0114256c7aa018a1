import type { ReactElement } from 'react';
import Box from './Box';

interface Props {
  label: string;
  /** From 0 to 1. */
  filled: number;
  urgent?: boolean;
}

export default function Meter({ label, filled, urgent }: Props): ReactElement {
  const percent = Math.round(filled * 100);
  return (
    <Box
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      className="h-1.5 flex-row overflow-hidden rounded-full bg-line"
    >
      <Box className={`rounded-full ${urgent ? 'bg-danger' : 'bg-primary'}`} style={{ width: `${percent}%` }} />
    </Box>
  );
}
