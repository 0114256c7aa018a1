import type { ReactElement, ReactNode } from 'react';
import Box from '../../components/Box';
import Icon, { type IconName } from '../../components/Icon';
import { FILLS, type PillTone } from '../../components/Pill';
import Text from '../../components/Text';

interface Props {
  tone: PillTone;
  icon: IconName;
  title: string;
  children: ReactNode;
  /** Small buttons: the ways to put it right. */
  actions?: ReactNode;
}

export default function Notice({ tone, icon, title, children, actions }: Props): ReactElement {
  return (
    <Box role="group" aria-label={title} className={`gap-1 rounded-tile p-3 ${FILLS[tone]}`}>
      <Box className="flex-row items-center gap-2">
        <Icon name={icon} size={18} tone={tone} />
        <Text size="secondary" weight="bold" tone={tone} className="flex-1">
          {title}
        </Text>
      </Box>
      {children}
      {actions ? <Box className="mt-1 flex-row flex-wrap gap-2">{actions}</Box> : null}
    </Box>
  );
}
