import type { ReactElement } from 'react';
import Box from './Box';
import Text from './Text';

export const FILLS = {
  primary: 'bg-tint',
  warn: 'bg-warn-fill',
  danger: 'bg-danger-fill',
  success: 'bg-success-fill',
  muted: 'bg-field',
};
export type PillTone = keyof typeof FILLS;

interface Props {
  label: string;
  tone: PillTone;
}

export default function Pill({ label, tone }: Props): ReactElement {
  return (
    <Box className={`self-start rounded-full px-2 py-0.5 ${FILLS[tone]}`}>
      <Text size="caption" weight="bold" tone={tone}>
        {label}
      </Text>
    </Box>
  );
}
