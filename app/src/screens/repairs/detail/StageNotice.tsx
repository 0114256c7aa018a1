import type { ReactElement } from 'react';
import Box from '../../../components/Box';
import Button from '../../../components/Button';
import Icon, { type IconName } from '../../../components/Icon';
import { FILLS, type PillTone } from '../../../components/Pill';
import Text from '../../../components/Text';

interface Props {
  icon: IconName;
  tone: PillTone;
  title: string;
  detail?: string;
  action?: string;
  onAction?: () => void;
}

/** Something that has turned an order off its straight path, with the one thing to do about it. */
export default function StageNotice({ icon, tone, title, detail, action, onAction }: Props): ReactElement {
  return (
    <Box className={`flex-row items-center gap-2.5 rounded-tile ps-3 ${action ? '' : 'pe-3'} ${FILLS[tone]}`}>
      <Icon name={icon} size={20} tone={tone} />
      <Box className="flex-1 py-2">
        <Text size="secondary" weight="bold" tone={tone}>
          {title}
        </Text>
        {detail ? (
          <Text size="caption" tone={tone} numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </Box>
      {action && onAction ? <Button small look="quiet" label={action} onPress={onAction} /> : null}
    </Box>
  );
}
