import type { RepairMoney, TechnicianMonth } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Box from '../../components/Box';
import Card from '../../components/Card';
import Line from '../../components/Line';
import Text from '../../components/Text';
import { useRecord } from '../../data/records';
import { useFormat } from '../../hooks/useFormat';
import { t } from '../../i18n';

function Technician({ memberId, delivered, revenueCents, partsCostCents, comebacks }: TechnicianMonth): ReactElement {
  const { money } = useFormat();
  const name = useRecord('member', memberId)?.name;
  return (
    <Box role="group" aria-label={name} className="gap-1 border-t border-line pt-2">
      <Text weight="medium">{name}</Text>
      <Line label={t('report.delivered')} value={String(delivered)} />
      <Line label={t('revenueCents')} value={money(revenueCents)} />
      <Line label={t('partsCostCents')} value={money(partsCostCents)} />
      <Line label={t('report.comebacks')} value={String(comebacks)} />
    </Box>
  );
}

/** The month's repairs, as a sum that can be followed from top to bottom, and each technician's share. */
export default function RepairCards({ repairs }: { repairs: RepairMoney }): ReactElement {
  const { money } = useFormat();
  const ifAny = (label: string, cents: number): ReactElement | false =>
    cents !== 0 && <Line label={label} value={money(cents)} />;
  return (
    <>
      <Card title={t('tab.Repairs')}>
        <Line label={t('laborCents')} value={money(repairs.laborCents)} />
        <Line label={t('partsPriceCents')} value={money(repairs.partsPriceCents)} />
        {ifAny(t('report.discounts'), -repairs.discountCents)}
        {ifAny(t('report.adjustments'), repairs.adjustmentsCents)}
        {ifAny(t('report.keptDeposits'), repairs.keptDepositsCents)}
        <Line strong label={t('report.repairRevenue')} value={money(repairs.revenueCents)} />
        <Line label={t('partsCostCents')} value={money(repairs.partsCostCents)} />
        {ifAny(t('damagedCostCents'), repairs.damagedCostCents)}
        {ifAny(t('report.comebackCost'), repairs.comebackCostCents)}
        <Line strong label={t('marginCents')} value={money(repairs.marginCents)} />
        <Line label={t('report.comebacks')} value={String(repairs.comebacks)} />
        <Line label={t('openPartsCostCents')} value={money(repairs.openPartsCostCents)} />
      </Card>
      {repairs.technicians.length > 0 && (
        <Card title={t('report.technicians')}>
          {repairs.technicians.map((month) => (
            <Technician key={month.memberId} {...month} />
          ))}
        </Card>
      )}
    </>
  );
}
