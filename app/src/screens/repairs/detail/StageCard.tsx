import {
  dayOf,
  isCollectable,
  isLate,
  isOpen,
  isToldReady,
  msOnHold,
  type HoldReason,
  type Repair,
  type RepairEvent,
} from '@repair-shop/core';
import type { ReactElement } from 'react';
import Box from '../../../components/Box';
import Card from '../../../components/Card';
import Pill from '../../../components/Pill';
import { openSheet } from '../../../components/sheets';
import Text from '../../../components/Text';
import { useNow, useShop } from '../../../data/records';
import type { QueuedWrite } from '../../../data/sync/queue';
import { formatDay, formatMoment, formatPrice, formatSpan, joined } from '../../../i18n/format';
import { t } from '../../../i18n/index';
import { messageKinds } from '../../../slips/message';
import { currencyOf } from '../../sync/write-text';
import { contactText, promiseText, statusText, waitText } from '../order-text';
import WhatsAppSheet from '../sheets/WhatsAppSheet';
import { useTapWrite } from '../useTapWrite';
import ArrivedParts from '../wanted/ArrivedParts';
import StageNotice from './StageNotice';
import StageTracker from './StageTracker';

function HoldNotice({ repair, hold, now }: { repair: Repair; hold: HoldReason; now: string }): ReactElement {
  const write = useTapWrite();
  return (
    <StageNotice
      icon="pause-circle-outline"
      tone="warn"
      title={t(`hold.${hold}`)}
      detail={joined(t('heldFor', { time: formatSpan(msOnHold(repair, now), 'long') }), repair.holdNote)}
      action={t('action.liftHold')}
      onAction={() => write({ action: 'liftHold', input: { repairId: repair.id } })}
    />
  );
}

function HandoverNotice({ delivery }: { delivery: QueuedWrite }): ReactElement {
  const amount = formatPrice(Number(delivery.input.paidCents), currencyOf(delivery, useShop().currency));
  return (
    <StageNotice
      icon="alert-circle-outline"
      tone="danger"
      title={t('handoverTook', { amount })}
      detail={t('handoverUnrecorded')}
    />
  );
}

function sinceText(repair: Repair, now: string): string {
  if (repair.closedDay) return formatDay(repair.closedDay);
  const time = waitText(repair, now, 'long');
  return t(isCollectable(repair) ? 'uncollectedFor' : 'inStageFor', { time });
}

interface Props {
  repair: Repair;
  events: RepairEvent[];
  stuckDelivery: QueuedWrite | undefined;
}

export default function StageCard({ repair, events, stuckDelivery }: Props): ReactElement {
  const now = useNow();
  const { timeZone } = useShop();
  const contact = contactText(repair, now, 'long');
  return (
    <Card>
      <Box className="mb-1">
        <Box className="flex-row flex-wrap items-center gap-x-3">
          <Text role="status" size="heading" weight="bold">
            {stuckDelivery ? t('handedOver') : statusText(repair)}
          </Text>
          {repair.hold && (
            <Box>
              <Pill label={t('onHold')} tone="warn" />
            </Box>
          )}
          {isLate(repair, now, timeZone) && (
            <Box>
              <Pill label={t('late')} tone="danger" />
            </Box>
          )}
        </Box>
        <Text size="secondary" tone="muted" numberOfLines={2}>
          {stuckDelivery
            ? formatMoment(stuckDelivery.at, timeZone)
            : joined(sinceText(repair, now), repair.waitingFor, promiseText(repair, dayOf(now, timeZone)))}
        </Text>
      </Box>
      <StageTracker repair={repair} events={events} now={now} />
      {stuckDelivery && <HandoverNotice delivery={stuckDelivery} />}
      {repair.hold && <HoldNotice repair={repair} hold={repair.hold} now={now} />}
      {repair.unrepaired && (
        <StageNotice
          icon="arrow-undo-outline"
          tone="danger"
          title={t('notRepaired')}
          detail={t(`unrepaired.${repair.unrepaired}`)}
        />
      )}
      {isOpen(repair) && <ArrivedParts repair={repair} />}
      {isCollectable(repair) && !stuckDelivery && (
        <StageNotice
          icon="chatbubble-outline"
          tone="primary"
          title={isToldReady(repair) ? contact : t('notTold')}
          detail={repair.lastContactAt && !isToldReady(repair) ? contact : undefined}
          action={t(messageKinds(repair, now)[0] === 'reminder' ? 'remind' : 'tellCustomer')}
          onAction={() => openSheet(<WhatsAppSheet repair={repair} />)}
        />
      )}
    </Card>
  );
}
