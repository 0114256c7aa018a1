import { isVoidableOn, type Repair } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Box from '../../../components/Box';
import Button from '../../../components/Button';
import Text from '../../../components/Text';
import { useIsOwner } from '../../../data/records';
import { useDelete } from '../../../hooks/useDelete';
import { useFormat } from '../../../hooks/useFormat';
import { joined } from '../../../i18n/format';
import { t } from '../../../i18n/index';
import { useMoneyLines } from '../order-records';

/** Every deposit, payment, refund and void, with its method. */
export default function MoneyLines({ repair }: { repair: Repair }): ReactElement[] {
  const { money, moment } = useFormat();
  const isOwner = useIsOwner();
  const remove = useDelete();
  return useMoneyLines(repair).map((line) => {
    const label = t(`moneyLine.${line.kind as 'deposit' | 'delivery' | 'settlement' | 'refund'}`);
    const voidIt = (): void =>
      remove(t('action.voidPayment'), t('voidDetail'), { action: 'voidPayment', input: { id: line.id } });
    return (
      <Box key={line.id} role="group" aria-label={label} className="flex-row items-center gap-1">
        <Box className="flex-1">
          <Text size="secondary" tone={line.voidedAt ? 'muted' : 'ink'}>
            {joined(label, t(`method.${line.method}`), line.voidedAt && t('voided'))}
          </Text>
          <Text size="caption" tone="muted">
            {moment(line.at)}
          </Text>
        </Box>
        {isOwner && isVoidableOn(repair, line) && <Button small look="quiet" label={t('voidIt')} onPress={voidIt} />}
        <Text tone={line.voidedAt ? 'muted' : 'ink'} className={line.voidedAt ? 'line-through' : ''}>
          {money(line.amountCents)}
        </Text>
      </Box>
    );
  });
}
