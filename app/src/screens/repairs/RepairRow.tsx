import { dayOf, isCollectable, isLate, isOpen, quoteState, type Repair, type RepairStatus } from '@repair-shop/core';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Pill, { type PillTone } from '../../components/Pill';
import Tappable from '../../components/Tappable';
import Text from '../../components/Text';
import { useRecord, useShop } from '../../data/records';
import type { Listed } from '../../data/server-pages';
import { orderCode } from '../../data/sync/subject';
import { formatDay, formatPrice, formatSpan, isolated, joined, orderTitle } from '../../i18n/format';
import { t } from '../../i18n/index';
import { go } from '../../navigation/go';
import MoveSheet from './moves/MoveSheet';
import { useDebt, useStuckDelivery, useWants } from './order-records';
import {
  balanceOf,
  contactText,
  msWaiting,
  nextMove,
  promiseText,
  QUOTE_TONES,
  statusText,
  type Balance,
} from './standing';

const STATUS_TONES: Record<RepairStatus, PillTone> = {
  received: 'primary',
  diagnosing: 'primary',
  waiting_parts: 'warn',
  repairing: 'primary',
  ready: 'success',
  delivered: 'muted',
  cancelled: 'muted',
};

interface Props {
  repair: Listed<'repair'>;
  now: string;
  /** Without it, the row has no button to move the order on. */
  edit?: (sheet: ReactElement) => void;
  flush?: boolean;
  /** Gives the promise in place of the time in the stage. */
  showsPromise?: boolean;
}

type Mark = { label: string; tone: PillTone };

function marksOf(repair: Repair, late: boolean, partArrived: boolean): Mark[] {
  const { status, hold, unrepaired } = repair;
  const quote = isOpen(repair) && !unrepaired ? quoteState(repair)?.state : undefined;
  // These two marks say more exactly what the hold is about.
  const isExplained = (hold === 'customer' && quote === 'waiting') || (hold === 'parts' && partArrived);
  const marks: (Mark | false | null | undefined)[] = [
    !(hold && status === 'ready') && { label: statusText(repair), tone: STATUS_TONES[status] },
    late && { label: t('late'), tone: 'danger' },
    hold && { label: t(isExplained ? 'onHold' : `hold.${hold}`), tone: 'warn' },
    unrepaired && { label: t('notRepaired'), tone: 'danger' },
    partArrived && { label: t('want.arrived'), tone: 'success' },
    quote && { label: t(`quoteState.${quote}`), tone: QUOTE_TONES[quote] },
  ];
  return marks.filter((mark) => !!mark);
}

function timeText(repair: Repair, now: string): string {
  return repair.closedDay ? formatDay(repair.closedDay) : formatSpan(msWaiting(repair, now));
}

function balanceText({ label, cents }: Balance, currency: string): string | null {
  if (!cents) return null;
  if (label === 'toRefund') return t('refundOf', { amount: formatPrice(cents, currency) });
  return label === 'balance' || label === 'stillOwed' ? formatPrice(cents, currency) : null;
}

function RepairRow({ repair, now, edit, flush, showsPromise }: Props): ReactElement {
  const { currency, timeZone } = useShop();
  const customer = useRecord('customer', repair.customerId);
  const technician = useRecord('member', repair.technicianId);
  const balance = balanceText(balanceOf(repair, useDebt(repair.id)), currency);
  const partArrived = useWants(repair.id).some(({ arrivedAt }) => arrivedAt);
  const isHandedOver = useStuckDelivery(repair) !== undefined;
  const next = edit && !isHandedOver && nextMove(repair);
  const marks: Mark[] = isHandedOver
    ? [{ label: t('handedOver'), tone: 'danger' }]
    : marksOf(repair, isLate(repair, now, timeZone), partArrived);
  const facts = joined(
    (showsPromise && promiseText(repair, dayOf(now, timeZone))) || timeText(repair, now),
    isOpen(repair) && repair.shelf && t('onShelf', { shelf: isolated(repair.shelf) }),
    technician?.name,
    isCollectable(repair) ? !isHandedOver && contactText(repair, now, 'short') : repair.waitingFor,
  );
  return (
    <View className={flush ? '' : 'border-b border-line'}>
      <Tappable
        role="button"
        onPress={() => go('RepairDetail', { id: repair.id })}
        className={`py-1.5 active:bg-field ${flush ? '' : 'px-4'}`}
      >
        <View className="flex-row items-center gap-3">
          <Text weight="medium" numberOfLines={1} className="flex-1">
            {orderTitle(repair)}
          </Text>
          {balance && (
            <Text size="secondary" weight="bold" tone={isOpen(repair) ? 'ink' : 'danger'}>
              {balance}
            </Text>
          )}
        </View>
        <Text size="secondary" tone="muted" numberOfLines={1}>
          {joined(customer?.name ?? repair.customerName, repair.reportedFault)}
        </Text>
        <View className={`min-h-8 flex-row flex-wrap content-center items-center gap-x-1 ${next ? 'pe-28' : ''}`}>
          {marks.map((mark) => (
            <Pill key={mark.label} {...mark} />
          ))}
          <Text size="caption" tone="muted" numberOfLines={1} className="max-w-full">
            {facts}
          </Text>
        </View>
      </Tappable>
      {next && (
        <Tappable
          role="button"
          aria-label={`${t(`move.${next}`)} ${orderCode(repair)}`}
          onPress={() => edit(<MoveSheet id={repair.id} to={next} />)}
          className="absolute bottom-0 end-4 min-h-11 w-[104px] justify-center active:opacity-60"
        >
          <Text
            size="caption"
            weight="bold"
            tone="primary"
            centered
            className="rounded-card border border-edge px-1 py-1"
          >
            {t(`move.${next}`)}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

export default memo(RepairRow);
