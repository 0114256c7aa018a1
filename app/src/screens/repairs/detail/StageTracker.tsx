import { isLate, msInStage, OPEN_STAGES, stageTimes, type Repair, type RepairEvent } from '@repair-shop/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Card from '../../../components/Card';
import Pill from '../../../components/Pill';
import Text from '../../../components/Text';
import { useNow, useToday } from '../../../data/records';
import { t } from '../../../i18n';
import { formatDay, formatSpan, joined } from '../../../i18n/format';

export default function StageTracker({ repair, events }: { repair: Repair; events: RepairEvent[] }): ReactElement {
  const [now, today] = [useNow(), useToday()];
  const times = stageTimes(repair, events, now);
  const since = repair.closedDay
    ? formatDay(repair.closedDay)
    : t('inStageFor', { time: formatSpan(msInStage(repair, now), 'long') });
  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-x-3">
        <Text role="status" size="heading" weight="bold">
          {t(`status.${repair.status}`)}
        </Text>
        {isLate(repair, today) && (
          <View>
            <Pill label={t('late')} tone="danger" />
          </View>
        )}
      </View>
      <Text size="secondary" tone="muted">
        {joined(since, repair.waitingFor)}
      </Text>
      <View className="mt-1 flex-row gap-1">
        {OPEN_STAGES.map((stage) => {
          const spent = times[stage];
          const tone = stage === repair.status ? 'primary' : 'muted';
          return (
            <View key={stage} className="flex-1 gap-0.5">
              <View className={`mb-1 h-1.5 rounded-full ${spent === undefined ? 'bg-line' : 'bg-primary'}`} />
              <Text size="caption" weight="medium" tone={tone} centered numberOfLines={1}>
                {t(`stage.${stage}`)}
              </Text>
              <Text size="caption" tone={tone} centered>
                {spent === undefined ? '–' : formatSpan(spent)}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
