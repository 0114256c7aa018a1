import { amountText, deviceFit, type ActionInput, type Repair } from '@repair-shop/core';
import { useState, type ReactElement } from 'react';
import Button from '../../../components/Button';
import { useRecord, useShop } from '../../../data/records';
import type { QueuedWrite } from '../../../data/sync/queue';
import { t } from '../../../i18n/index';
import ItemPicker from '../../inventory/ItemPicker';
import { currencyOf } from '../../sync/write-text';
import NewPartSheet, { type PartPick } from '../parts/NewPartSheet';

interface Props {
  repair: Repair;
  /** Whatever is picked is marked as wanted. */
  toWaitFor?: boolean;
  /** A part that the server refused. */
  correcting?: QueuedWrite;
}

function pickOf(write: QueuedWrite, shopCurrency: string): PartPick {
  const { itemId, qty, findingId, unitPriceCents } = write.input as ActionInput<'addPart'>;
  const price = unitPriceCents !== undefined && {
    priceCents: amountText(unitPriceCents, currencyOf(write, shopCurrency)),
  };
  return { source: 'use', itemId, values: { qty: String(qty), findingId: findingId ?? '', ...price } };
}

export default function AddPartSheet({ repair, toWaitFor, correcting }: Props): ReactElement {
  const { currency } = useShop();
  const refusedItem = useRecord('item', correcting?.input.itemId as string | undefined);
  const [pick, setPick] = useState(correcting && refusedItem && pickOf(correcting, currency));
  const fit = deviceFit(repair);
  if (pick)
    return (
      <NewPartSheet
        repair={repair}
        pick={pick}
        toWaitFor={toWaitFor}
        correcting={correcting}
        onPickAgain={() => setPick(undefined)}
      />
    );
  if (correcting)
    return (
      <ItemPicker title={t('action.addPart')} fit={fit} onPick={({ id }) => setPick({ source: 'use', itemId: id })} />
    );
  return (
    <ItemPicker
      title={t(toWaitFor ? 'choosePart' : 'action.addPart')}
      fit={fit}
      outOfStockLabel={t('canBeOrdered')}
      onPick={({ id, qty }) => setPick({ source: toWaitFor || qty === 0 ? 'want' : 'use', itemId: id })}
      onNew={(name) => setPick({ source: 'want', values: { name } })}
      footer={
        !toWaitFor &&
        ((name) => (
          <Button
            look="outlined"
            icon="bag-add-outline"
            label={t('boughtForJob')}
            onPress={() => setPick({ source: 'buy', values: { name } })}
          />
        ))
      }
    />
  );
}
