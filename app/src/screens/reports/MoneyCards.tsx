import { PAYMENT_METHODS, sum, type Report } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Card from '../../components/Card';
import Line from '../../components/Line';
import Text from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { t } from '../../i18n';

export default function MoneyCards({ report }: { report: Report }): ReactElement {
  const { money } = useFormat();
  const { profitCents, takenCents } = report;
  return (
    <>
      <Card title={t('totals')}>
        {(['revenueCents', 'costCents', 'expensesCents'] as const).map((name) => (
          <Line key={name} label={t(name)} value={money(report[name])} />
        ))}
        <Line
          strong
          label={t('profitCents')}
          value={money(profitCents)}
          tone={profitCents < 0 ? 'danger' : 'success'}
        />
        <Text size="caption" weight="bold" tone="muted" className="border-t border-line pt-2">
          {t('report.outsideProfit')}
        </Text>
        <Line label={t('report.interest')} value={money(report.interestCents)} />
        <Line label={t('report.writtenOff')} value={money(report.writtenOffCents)} />
      </Card>
      <Card title={t('report.takings')}>
        {PAYMENT_METHODS.map((method) => (
          <Line key={method} label={t(`method.${method}`)} value={money(takenCents[method])} />
        ))}
        <Line strong label={t('total')} value={money(sum(PAYMENT_METHODS, (method) => takenCents[method]))} />
        <Text size="caption" tone="muted">
          {t('report.takingsDetail')}
        </Text>
      </Card>
    </>
  );
}
