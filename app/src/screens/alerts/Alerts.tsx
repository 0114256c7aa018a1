import { alertSourceId, outstanding, type Alert, type Tables } from '@repair-shop/core';
import type { ReactElement } from 'react';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Page from '../../components/Page';
import RecordList from '../../components/RecordList';
import Row from '../../components/Row';
import { useAlerts } from '../../data/figures';
import { useNow, useRecord, useShop, useShopState } from '../../data/records';
import { useWrite } from '../../hooks/useWrite';
import { formatDay, formatPrice, joined, orderTitle } from '../../i18n/format';
import { t } from '../../i18n/index';
import { go } from '../../navigation/go';
import { contactText, waitText } from '../repairs/order-text';
import { countedName } from '../repairs/wanted/want-text';

const ALERTING_KINDS = ['item', 'installment', 'repair'] as const;
const ICONS = {
  low_stock: 'cube-outline',
  installment_due: 'calendar-outline',
  installment_overdue: 'alert-circle-outline',
  repair_waiting: 'time-outline',
  part_arrived: 'cube-outline',
} as const;

function subjectOfAlert(alert: Alert, tables: Tables, now: string, currency: string): string {
  const { refId } = alert;
  const due = tables.installment.get(refId);
  if (due)
    return joined(
      tables.customer.get(due.customerId)?.name,
      formatPrice(outstanding(due), currency),
      formatDay(due.dueDate),
    );
  const repair = tables.repair.get(refId);
  const want = tables.wantedPart.get(alertSourceId(alert));
  if (repair && want) return joined(orderTitle(repair), countedName(want));
  if (repair) return joined(orderTitle(repair), waitText(repair, now, 'short'), contactText(repair, now, 'short'));
  const item = tables.item.get(refId);
  return joined(item?.name, t('inStock', { qty: item?.qty ?? 0 }));
}

function AlertRow({ alert, now }: { alert: Alert; now: string }): ReactElement {
  const { id, type, refId, readAt } = alert;
  const { currency } = useShop();
  const detail = useShopState(({ tables }) => subjectOfAlert(alert, tables, now, currency));
  const due = useRecord('installment', refId);
  const write = useWrite();
  const open = (): void =>
    due
      ? go('SaleDetail', { id: due.saleId })
      : go(type === 'low_stock' ? 'ItemDetail' : 'RepairDetail', { id: refId });
  const markRead = (): void => void write({ action: 'markAlert', input: { id, readAt: now } });
  return (
    <Row
      icon={ICONS[type]}
      tone={readAt ? 'muted' : type === 'installment_overdue' ? 'danger' : 'primary'}
      title={t(`alert.${type}`)}
      detail={detail}
      onPress={open}
      valueNote={readAt ? t('read') : undefined}
      trailing={
        !readAt && <IconButton look="tinted" icon="checkmark" label={t('action.markAlert')} onPress={markRead} />
      }
    />
  );
}

export default function Alerts(): ReactElement {
  const alerts = useAlerts();
  const now = useNow();
  const status = useShopState(({ complete, loading, connection, storageTooSmall }) => {
    if (ALERTING_KINDS.every((kind) => complete.has(kind))) return 'ready';
    return loading || (connection !== 'offline' && !storageTooSmall) ? 'loading' : 'unreachable';
  });
  return (
    <Page title={t('alerts')} body="list">
      <RecordList
        status={status}
        rows={alerts}
        renderRow={(alert) => <AlertRow alert={alert} now={now} />}
        empty={<EmptyState icon="notifications-outline" title={t('noAlerts')} />}
      />
    </Page>
  );
}
