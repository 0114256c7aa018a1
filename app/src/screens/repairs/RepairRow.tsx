import {
  dayOf,
  formatMoney,
  isCollectable,
  isLate,
  isOpen,
  isToldReady,
  likelyBalance,
  nextMove,
  quoteState,
  type Balance,
  type Repair,
  type RepairStatus,
} from '@repair-shop/core';
import { memo, type ReactElement } from 'react';
import { useAppearance } from '../../../context/AppearanceContext';
import Box from '../../components/Box';
import Pill, { type PillTone } from '../../components/Pill';
import Tappable from '../../components/Tappable';
import Text from '../../components/Text';
import { useRecord, useShop } from '../../data/records';
import type { Listed } from '../../data/server-pages';
import { orderCode } from '../../data/sync/subject';
import { formatDay, formatPrice, isolated, joined, latin, orderTitle } from '../../i18n/format';
import { t } from '../../i18n/index';
import { go } from '../../navigation/go';
import type { Tone } from '../../theme/index';
import { fromRest } from '../fromRest';
import { useDebt, useStuckDelivery, useWants } from './order-records';
import { contactText, promiseText, QUOTE_TONES, statusText, waitText } from './order-text';

const MoveSheet = fromRest('MoveSheet');
const MOVE_WIDTH = 104;
const STATUS_TONES: Record<RepairStatus, PillTone> = {
  received: 'primary',
  diagnosing: 'primary',
  waiting_parts: 'warn',
  repairing: 'primary',
  ready: 'success',
  delivered: 'muted',
  cancelled: 'muted',
};

/** A row gives only money that has yet to change hands. */
const BALANCE_TONES: Partial<Record<Balance['kind'], Tone>> = {
  balance: 'ink',
  expectedBalance: 'muted',
  toRefund: 'ink',
  stillOwed: 'danger',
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
  return repair.closedDay ? formatDay(repair.closedDay) : waitText(repair, now, 'short');
}

function balanceText({ kind, cents }: Balance, currency: string): string | null {
  if (!cents || !BALANCE_TONES[kind]) return null;
  if (kind === 'expectedBalance') return latin(`≈ ${formatMoney(cents, currency)}`);
  const amount = formatPrice(cents, currency);
  return kind === 'toRefund' ? t('refundOf', { amount }) : amount;
}

function RepairRow({ repair, now, edit, flush, showsPromise }: Props): ReactElement {
  const { currency, timeZone } = useShop();
  const moveWidth = MOVE_WIDTH * useAppearance().fontScale;
  const customer = useRecord('customer', repair.customerId);
  const technician = useRecord('member', repair.technicianId);
  const balance = likelyBalance(repair, useDebt(repair.id));
  const partArrived = useWants(repair.id).some(({ arrivedAt }) => arrivedAt);
  const isHandedOver = useStuckDelivery(repair) !== undefined;
  const amount = !isHandedOver && balanceText(balance, currency);
  const next = edit && !isHandedOver && nextMove(repair);
  const marks: Mark[] = isHandedOver
    ? [{ label: t('handedOver'), tone: 'danger' }]
    : marksOf(repair, isLate(repair, now, timeZone), partArrived);
  const facts = joined(
    (showsPromise && promiseText(repair, dayOf(now, timeZone))) || timeText(repair, now),
    isOpen(repair) && repair.shelf && t('onShelf', { shelf: isolated(repair.shelf) }),
    technician?.name,
    repair.waitingFor,
    isCollectable(repair) && !isHandedOver && (isToldReady(repair) ? contactText(repair, now, 'short') : t('notTold')),
  );
  return (
    <Box className={flush ? '' : 'border-b border-line'}>
      <Tappable
        role="button"
        onPress={() => go('RepairDetail', { id: repair.id })}
        className={`pb-1.5 pt-2 active:bg-field ${flush ? '' : 'px-4'}`}
      >
        <Box className="flex-row items-center gap-3">
          <Text weight="medium" numberOfLines={1} className="flex-1">
            {orderTitle(repair)}
          </Text>
          {amount && (
            <Text size="secondary" weight="bold" tone={BALANCE_TONES[balance.kind]}>
              {amount}
            </Text>
          )}
        </Box>
        <Text size="secondary" tone="muted" numberOfLines={1}>
          {joined(customer?.name ?? repair.customerName, repair.reportedFault)}
        </Text>
        <Box className="min-h-8 flex-row gap-2">
          <Box className="flex-1 flex-row flex-wrap content-center items-center gap-x-1">
            {marks.map((mark) => (
              <Pill key={mark.label} {...mark} />
            ))}
            <Text size="caption" tone="muted" numberOfLines={1} className="max-w-full">
              {facts}
            </Text>
          </Box>
          {next && <Box style={{ width: moveWidth }} />}
        </Box>
      </Tappable>
      {next && (
        <Tappable
          role="button"
          aria-label={`${t(`move.${next}`)} ${orderCode(repair)}`}
          onPress={() => edit(<MoveSheet id={repair.id} to={next} />)}
          style={{ width: moveWidth }}
          className="absolute bottom-0 end-4 min-h-11 justify-center active:opacity-60"
        >
          <Text size="caption" weight="bold" tone="primary" centered className="rounded-card border border-edge py-1">
            {t(`move.${next}`)}
          </Text>
        </Tappable>
      )}
    </Box>
  );
}

export default memo(RepairRow);
