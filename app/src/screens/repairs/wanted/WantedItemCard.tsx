import type { WantedItem, WantedPart } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Box from '../../../components/Box';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Row from '../../../components/Row';
import { useRecord } from '../../../data/records';
import { useEditing } from '../../../hooks/useEditing';
import { joined, latin, orderTitle } from '../../../i18n/format';
import { t } from '../../../i18n/index';
import { go } from '../../../navigation/go';
import ButtonGrid from '../ButtonGrid';
import OrderedSheet from './OrderedSheet';
import ReceiveSheet from './ReceiveSheet';
import { countedName, expectedText } from './want-text';
import WantPill from './WantPill';

function WaitingOrder({ want }: { want: WantedPart }): ReactElement {
  const repair = useRecord('repair', want.repairId);
  const customer = useRecord('customer', repair?.customerId);
  return (
    <Row
      flush
      title={repair ? orderTitle(repair) : t('loading')}
      detail={joined(customer?.name, want.qty > 1 && latin(`× ${want.qty}`), expectedText(want))}
      trailing={<WantPill want={want} />}
      onPress={() => go('RepairDetail', { id: want.repairId })}
    />
  );
}

export default function WantedItemCard({ wanted }: { wanted: WantedItem }): ReactElement {
  const { edit } = useEditing();
  const { name, wants, shortQty, unorderedQty } = wanted;
  return (
    <Box className="px-4 pt-3">
      <Card title={shortQty > 0 ? countedName({ name, qty: shortQty }) : name}>
        <Box>
          {wants.map((want) => (
            <WaitingOrder key={want.id} want={want} />
          ))}
        </Box>
        {shortQty > 0 && (
          <ButtonGrid>
            {unorderedQty > 0 && (
              <Button
                small
                look="outlined"
                label={t('markOrdered')}
                onPress={() => edit(<OrderedSheet wanted={wanted} />)}
              />
            )}
            <Button
              small
              look="outlined"
              label={t('receivePart')}
              onPress={() => edit(<ReceiveSheet wanted={wanted} />)}
            />
          </ButtonGrid>
        )}
      </Card>
    </Box>
  );
}
