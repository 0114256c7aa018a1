import { Fragment, type ReactElement } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import LoadState from '../../components/LoadState';
import Text from '../../components/Text';
import { t } from '../../i18n';
import { go } from '../../navigation/go';
import { useDealings, type Dealings, type DealingType } from './useDealings';

const CARD_ROWS = 5;

function cardOf<T extends DealingType>(
  customerId: string,
  { type, title, rows, hasMore, renderRow }: Dealings<T>,
): ReactElement | null {
  if (rows.length === 0) return null;
  const showAll = (rows.length > CARD_ROWS || hasMore) && (
    <Button
      small
      look="quiet"
      label={t('seeAll')}
      onPress={() => go('CustomerDetail', { id: customerId, list: type })}
    />
  );
  return (
    <Card title={title} action={showAll}>
      {rows.slice(0, CARD_ROWS).map((row) => (
        <Fragment key={row.id}>{renderRow(row)}</Fragment>
      ))}
    </Card>
  );
}

/** The top of each of a customer's lists that has anything in it. */
export default function DealingCards({ customerId }: { customerId: string }): ReactElement {
  const debts = useDealings('debt', customerId);
  const installments = useDealings('installment', customerId);
  const repairs = useDealings('repair', customerId);
  const sales = useDealings('sale', customerId);
  const payments = useDealings('payment', customerId);
  const lists = [debts, installments, repairs, sales, payments];
  const unsettled = lists.filter(({ status }) => status !== 'ready');
  return (
    <>
      {cardOf(customerId, debts)}
      {cardOf(customerId, installments)}
      {cardOf(customerId, repairs)}
      {cardOf(customerId, sales)}
      {cardOf(customerId, payments)}
      {unsettled[0] && (
        <LoadState partial status={unsettled[0].status} retry={() => unsettled.forEach(({ retry }) => retry())} />
      )}
      {lists.every(({ rows, whole }) => whole && rows.length === 0) && (
        <Text tone="muted" centered className="py-4">
          {t('noDealings')}
        </Text>
      )}
    </>
  );
}
