import { memo, type ReactElement } from 'react';
import Row from '../../components/Row';
import type { Listed } from '../../data/lists';
import { useRecord } from '../../data/records';
import { useFormat } from '../../hooks/useFormat';
import { t } from '../../i18n';
import { joined } from '../../i18n/format';
import { go } from '../../navigation/go';
import { paidBy } from './paid-by';

function SaleRow({ sale, flush }: { sale: Listed<'sale'>; flush?: boolean }): ReactElement {
  const customer = useRecord('customer', sale.customerId);
  const { money, moment } = useFormat();
  return (
    <Row
      flush={flush}
      title={sale.summary}
      detail={joined(customer?.name ?? sale.customerName, moment(sale.at))}
      value={money(sale.totalCents)}
      valueNote={joined(paidBy(sale), sale.returnedCents > 0 && t('returned'))}
      onPress={() => go('SaleDetail', { id: sale.id })}
    />
  );
}

export default memo(SaleRow);
