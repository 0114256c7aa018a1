import { msInStage, outstanding, type Alert } from '@repair-shop/core';
import type { ReactElement } from 'react';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Page from '../../components/Page';
import RecordList from '../../components/RecordList';
import Row from '../../components/Row';
import { useAlerts } from '../../data/figures';
import { useNow, useShopState } from '../../data/records';
import { useFormat } from '../../hooks/useFormat';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n';
import { formatDay, formatSpan, joined, orderTitle } from '../../i18n/format';
import { go } from '../../navigation/go';

const ICONS = {
  low_stock: 'cube-outline',
  installment_due: 'calendar-outline',
  installment_overdue: 'alert-circle-outline',
  repair_waiting: 'time-outline',
  part_arrived: 'cube-outline',
} as const;

export default function Alerts(): ReactElement {
  const [alerts, tables, now, write, { money }] = [
    useAlerts(),
    useShopState((state) => state.tables),
    useNow(),
    useWrite(),
    useFormat(),
  ];
  const about = ({ refId }: Alert): { detail: string; open: () => void } => {
    const [item, repair, due] = [tables.item.get(refId), tables.repair.get(refId), tables.installment.get(refId)];
    if (due)
      return {
        detail: joined(tables.customer.get(due.customerId)?.name, money(outstanding(due)), formatDay(due.dueDate)),
        open: () => go('SaleDetail', { id: due.saleId }),
      };
    if (repair)
      return {
        detail: joined(orderTitle(repair), formatSpan(msInStage(repair, now))),
        open: () => go('RepairDetail', { id: refId }),
      };
    return {
      detail: joined(item?.name, t('inStock', { qty: item?.qty ?? 0 })),
      open: () => go('ItemDetail', { id: refId }),
    };
  };
  const renderRow = (alert: Alert): ReactElement => {
    const { detail, open } = about(alert);
    return (
      <Row
        icon={ICONS[alert.type]}
        tone={alert.readAt ? 'muted' : alert.type === 'installment_overdue' ? 'danger' : 'primary'}
        title={t(`alert.${alert.type}`)}
        detail={detail}
        onPress={open}
        valueNote={alert.readAt ? t('read') : undefined}
        trailing={
          !alert.readAt && (
            <IconButton
              look="tinted"
              icon="checkmark"
              label={t('action.markAlert')}
              onPress={() => void write({ action: 'markAlert', input: { id: alert.id, readAt: now } })}
            />
          )
        }
      />
    );
  };
  return (
    <Page title={t('alerts')} body="list">
      <RecordList
        rows={alerts}
        renderRow={renderRow}
        empty={<EmptyState icon="notifications-outline" title={t('noAlerts')} />}
      />
    </Page>
  );
}
