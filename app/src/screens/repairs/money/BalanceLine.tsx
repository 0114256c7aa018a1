import type { Repair } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Line from '../../../components/Line';
import { useFormat } from '../../../hooks/useFormat';
import { t } from '../../../i18n/index';
import { useDebt } from '../order-records';
import { balanceOf } from '../standing';

export default function BalanceLine({ repair }: { repair: Repair }): ReactElement {
  const { money } = useFormat();
  const { label, cents } = balanceOf(repair, useDebt(repair.id));
  if (cents === null) return <Line strong tone="muted" label={t(label)} value={t('notPriced')} />;
  return <Line strong tone="primary" label={t(label)} value={money(cents)} />;
}
