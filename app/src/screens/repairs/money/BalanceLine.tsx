import type { Balance } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Line from '../../../components/Line';
import { useFormat } from '../../../hooks/useFormat';
import { t } from '../../../i18n/index';

export default function BalanceLine({ kind, cents }: Balance): ReactElement {
  const { money } = useFormat();
  if (cents === null) return <Line strong tone="muted" label={t(kind)} value={t('notPriced')} />;
  return <Line strong tone="primary" label={t(kind)} value={money(cents)} />;
}
