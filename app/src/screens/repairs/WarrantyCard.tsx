import type { Repair } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Banner from '../../components/Banner';
import Box from '../../components/Box';
import Button from '../../components/Button';
import Card from '../../components/Card';
import LoadState from '../../components/LoadState';
import Row from '../../components/Row';
import { useList } from '../../data/lists';
import { useRecord } from '../../data/records';
import { useBundle } from '../../data/remote';
import { orderCode } from '../../data/sync/subject';
import { useEditing } from '../../hooks/useEditing';
import { t } from '../../i18n';
import { joined, latin } from '../../i18n/format';
import { warrantyText } from '../../i18n/warranty';
import { go } from '../../navigation/go';
import CoverBanner from './CoverBanner';
import WorkDone from './WorkDone';

function LinkedOrder({ order, link }: { order: Repair; link: 'of' | 'as' }): ReactElement {
  return (
    <Row
      flush
      icon="repeat-outline"
      title={t(`comeback.${link}`, { order: latin(orderCode(order)) })}
      detail={joined(order.reportedFault, t(`status.${order.status}`))}
      onPress={() => go('RepairDetail', { id: order.id })}
    />
  );
}

function FirstOrder({ id }: { id: string }): ReactElement {
  const loading = useBundle('repair', id);
  const first = useRecord('repair', id);
  if (!first) return <LoadState partial {...loading} />;
  return (
    <Box>
      <LinkedOrder order={first} link="of" />
      <WorkDone repairId={id} />
    </Box>
  );
}

/** An order's warranty, the order that it came back from, and those that it came back as. */
export default function WarrantyCard({ repair }: { repair: Repair }): ReactElement | null {
  const { id, customerId, comebackOf } = repair;
  const { start } = useEditing();
  const isDelivered = repair.status === 'delivered';
  const comebacks = useList('repair', { filters: { comebackOf: id }, enabled: isDelivered }).rows;
  const warranty = warrantyText(repair);
  const takeBack = (): void => start('NewRepair', { customerId, comebackOf: id });
  if (!warranty && !comebackOf && comebacks.length === 0)
    return isDelivered ? (
      <Button small look="outlined" icon="repeat-outline" label={t('comeback.start')} onPress={takeBack} />
    ) : null;
  return (
    <Card title={t('warranty.title')}>
      {isDelivered ? (
        <CoverBanner repair={repair} onComeback={takeBack} />
      ) : (
        warranty && <Banner tone={repair.underWarranty ? 'success' : 'primary'} text={warranty} />
      )}
      {comebackOf && <FirstOrder id={comebackOf} />}
      {comebacks.map((order) => (
        <LinkedOrder key={order.id} order={order} link="as" />
      ))}
    </Card>
  );
}
