import type { ReactElement, ReactNode } from 'react';
import Box from './Box';
import Text from './Text';

interface Props {
  title?: string;
  /** A small button beside the title. */
  action?: ReactNode;
  children: ReactNode;
}

export default function Card({ title, action, children }: Props): ReactElement {
  return (
    <Box role={title ? 'region' : undefined} aria-label={title} className="gap-2 rounded-card border border-line p-4">
      {title && (
        <Box className="flex-row items-center justify-between gap-2">
          <Text role="heading" aria-level={2} weight="bold" className="shrink">
            {title}
          </Text>
          {action ? <Box className="-my-2.5 -me-3 shrink">{action}</Box> : null}
        </Box>
      )}
      {children}
    </Box>
  );
}
