import { holdTimes, MINUTE_MS, OPEN_STAGES, stageTimes, type Repair, type RepairEvent } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Box from '../../../components/Box';
import Text from '../../../components/Text';
import { formatSpan } from '../../../i18n/format';
import { t } from '../../../i18n/index';

interface Props {
  repair: Repair;
  events: RepairEvent[];
  now: string;
}

/** The time spent in each stage, and how much of it on hold. */
export default function StageTracker({ repair, events, now }: Props): ReactElement {
  const times = stageTimes(repair, events, now);
  const holds = holdTimes(repair, events, now);
  return (
    <Box className="flex-row gap-1">
      {OPEN_STAGES.map((stage) => {
        const spent = times[stage];
        const held = holds[stage] ?? 0;
        const isCurrent = stage === repair.status;
        const tone = !isCurrent ? 'muted' : repair.hold ? 'warn' : 'primary';
        const bar = spent === undefined ? 'bg-line' : tone === 'warn' ? 'bg-warn-edge' : 'bg-primary';
        return (
          <Box key={stage} className="flex-1">
            <Box className={`mb-1.5 h-1.5 rounded-full ${bar}`} />
            <Text size="caption" weight="medium" tone={tone} centered numberOfLines={1}>
              {t(`stage.${stage}`)}
            </Text>
            {spent !== undefined && (
              <Text size="caption" tone={tone} centered>
                {formatSpan(spent)}
              </Text>
            )}
            {held >= MINUTE_MS && (
              <Text size="caption" tone="warn" centered>
                {t('heldShare', { time: formatSpan(held) })}
              </Text>
            )}
          </Box>
        );
      })}
    </Box>
  );
}
