import type { ReactElement, ReactNode } from 'react';
import Box from './Box';
import Icon, { type IconName } from './Icon';
import Text from './Text';

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  children?: ReactNode;
}

export default function EmptyState({ icon, title, detail, children }: Props): ReactElement {
  return (
    <Box className="items-center gap-2 px-6 py-10">
      <Box className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-tint">
        <Icon name={icon} size={30} tone="primary" />
      </Box>
      <Text size="title" weight="bold" centered>
        {title}
      </Text>
      {detail && (
        <Text tone="muted" centered>
          {detail}
        </Text>
      )}
      {children && <Box className="mt-3">{children}</Box>}
    </Box>
  );
}
