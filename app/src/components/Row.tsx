import type { ReactElement, ReactNode } from 'react';
import type { Tone } from '../theme';
import Box from './Box';
import Icon, { type IconName } from './Icon';
import Tappable from './Tappable';
import Text from './Text';

interface Props {
  title: string;
  detail?: string;
  /** Under the detail, such as pills. */
  children?: ReactNode;
  value?: string;
  valueNote?: string;
  tone?: Tone;
  icon?: IconName;
  onPress?: () => void;
  /** A control of its own at the end. */
  trailing?: ReactNode;
  /** Inside a card or a sheet, which has its own margins. */
  flush?: boolean;
}

export default function Row({
  title,
  detail,
  children,
  value,
  valueNote,
  tone,
  icon,
  onPress,
  trailing,
  flush,
}: Props): ReactElement {
  const layout = `min-h-12 flex-1 flex-row items-center gap-3 py-2 ${flush ? '' : trailing ? 'ps-4' : 'px-4'}`;
  // A list's row opens a screen with all of its text. In a card or a cart there may be no other place to read it.
  const lines = flush ? undefined : 2;
  const content = (
    <>
      {icon && (
        <Box className="h-10 w-10 items-center justify-center rounded-tile bg-tint">
          <Icon name={icon} size={20} tone={tone ?? 'primary'} />
        </Box>
      )}
      <Box className="flex-1">
        <Text weight="medium" numberOfLines={lines}>
          {title}
        </Text>
        {detail ? (
          <Text size="secondary" tone="muted" numberOfLines={lines}>
            {detail}
          </Text>
        ) : null}
        {children}
      </Box>
      {value || valueNote ? (
        <Box className="max-w-[50%] items-end">
          {value ? (
            <Text size="secondary" weight="bold" tone={tone}>
              {value}
            </Text>
          ) : null}
          {valueNote ? (
            <Text size="caption" tone="muted">
              {valueNote}
            </Text>
          ) : null}
        </Box>
      ) : null}
    </>
  );
  return (
    <Box className={`flex-row items-center ${flush ? '' : 'border-b border-line'}`}>
      {onPress ? (
        <Tappable role="button" onPress={onPress} className={`${layout} active:bg-field`}>
          {content}
        </Tappable>
      ) : (
        <Box className={layout}>{content}</Box>
      )}
      {trailing ? <Box className={flush ? 'ps-2' : 'pe-4 ps-2'}>{trailing}</Box> : null}
    </Box>
  );
}
