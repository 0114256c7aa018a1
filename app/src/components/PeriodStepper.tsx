import type { ReactElement } from 'react';
import { t } from '../i18n';
import Box from './Box';
import IconButton from './IconButton';
import Text from './Text';

interface Props {
  onStep: (by: -1 | 1) => void;
  /** The period's name, or a control that picks it. */
  children: string | ReactElement;
}

export default function PeriodStepper({ onStep, children }: Props): ReactElement {
  return (
    <Box className="flex-row items-center gap-2">
      <IconButton repeats look="tinted" icon="chevron-back" label={t('earlier')} onPress={() => onStep(-1)} />
      <Box className="flex-1">
        {typeof children === 'string' ? (
          <Text size="title" weight="medium" centered>
            {children}
          </Text>
        ) : (
          children
        )}
      </Box>
      <IconButton repeats look="tinted" icon="chevron-forward" label={t('later')} onPress={() => onStep(1)} />
    </Box>
  );
}
