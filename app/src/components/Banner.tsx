import type { ReactElement, ReactNode } from 'react';
import Box from './Box';
import Icon, { type IconName } from './Icon';
import { FILLS, type PillTone } from './Pill';
import Text from './Text';

const ICONS: Record<PillTone, IconName> = {
  primary: 'information-circle-outline',
  muted: 'cloud-offline-outline',
  warn: 'warning-outline',
  danger: 'alert-circle-outline',
  success: 'checkmark-circle-outline',
};

interface Props {
  text: string;
  tone: PillTone;
  action?: ReactNode;
}

export default function Banner({ text, tone, action }: Props): ReactElement {
  return (
    <Box
      role={tone === 'danger' ? 'alert' : undefined}
      className={`min-h-11 flex-row items-center gap-2 rounded-tile ps-3 ${action ? '' : 'pe-3'} ${FILLS[tone]}`}
    >
      <Icon name={ICONS[tone]} size={18} tone={tone} />
      <Text size="secondary" tone={tone} className="flex-1 py-2">
        {text}
      </Text>
      {action}
    </Box>
  );
}
