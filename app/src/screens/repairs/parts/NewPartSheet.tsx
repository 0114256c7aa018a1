import { amountText, plainText, stageRank, sum, type Repair } from '@repair-shop/core';
import { useState, type ReactElement } from 'react';
import Box from '../../../components/Box';
import Button from '../../../components/Button';
import Checkbox from '../../../components/Checkbox';
import Field from '../../../components/Field';
import FormSheet from '../../../components/FormSheet';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { useRecord, useRecords, useShop } from '../../../data/records';
import type { QueuedWrite } from '../../../data/sync/queue';
import AmountField from '../../../fields/AmountField';
import { useFormat } from '../../../hooks/useFormat';
import { useWriteForm } from '../../../hooks/useWriteForm';
import { t } from '../../../i18n/index';
import { useWants } from '../order-records';
import QuantityField from '../sheets/QuantityField';
import FindingChoice from './FindingChoice';
import { newPartWrites, type PartSource, type PartValues } from './new-part';

export interface PartPick {
  source: PartSource;
  itemId?: string;
  /** What the form starts with, where that is not the item's own. */
  values?: Partial<PartValues>;
}

interface Props {
  repair: Repair;
  pick: PartPick;
  /** The order is about to wait for it, so it can only be wanted. */
  toWaitFor?: boolean;
  correcting?: QueuedWrite;
  onPickAgain: () => void;
}

export default function NewPartSheet({ repair, pick, toWaitFor, correcting, onPickAgain }: Props): ReactElement {
  const [source, setSource] = useState(pick.source);
  const { currency } = useShop();
  const format = useFormat();
  const item = useRecord('item', pick.itemId);
  const [category] = useRecords('category', { kind: 'part' });
  const wantedHere = sum(useWants(repair.id), (want) => (want.itemId === item?.id ? want.qty : 0));
  const offersHold = !toWaitFor && !repair.hold && repair.status !== 'waiting_parts';
  const priceCents = repair.underWarranty ? 0 : item?.priceCents;
  const form = useWriteForm<PartValues>({
    initial: {
      name: '',
      costCents: format.typed(item?.costCents),
      priceCents: priceCents === undefined ? '' : amountText(priceCents, currency),
      qty: '1',
      findingId: '',
      holds: offersHold && stageRank(repair.status) > stageRank('waiting_parts'),
      ...pick.values,
    },
    errorField: { unitPriceCents: 'priceCents', unitCostCents: 'costCents', qtyDelta: 'qty' },
    correcting,
    writes: (values, typed, id) => newPartWrites({ repairId: repair.id, source, item, category }, values, typed, id),
  });
  const wants = source === 'want';
  const left = (item?.qty ?? 0) - (Number(plainText(form.values.qty)) || 0);
  const takesPromised = source === 'use' && left >= 0 && left < (item?.wantedQty ?? 0) - wantedHere;
  const otherWay = !toWaitFor && !correcting && (source !== 'use' || left < 0) && (
    <Button
      look="quiet"
      label={t(wants ? 'boughtForJob' : 'markWanted')}
      onPress={() => setSource(wants ? 'buy' : 'want')}
    />
  );
  return (
    <FormSheet
      title={t(wants ? 'action.wantPart' : 'action.addPart')}
      form={form}
      submitLabel={t(wants ? 'markWanted' : 'action.addPart')}
      secondary={otherWay}
    >
      {wants && (
        <Text size="secondary" tone="muted">
          {t('wantDetail')}
        </Text>
      )}
      {item ? (
        <Row
          flush
          title={item.name}
          detail={t('inStock', { qty: item.qty })}
          trailing={<Button small look="quiet" label={t('change')} onPress={onPickAgain} />}
        />
      ) : (
        <Field label={t('field.name')} required autoFocus {...form.field('name')} />
      )}
      {(!wants || !item) && (
        <Box className="flex-row gap-3">
          {source !== 'use' && (
            <Box className="flex-1">
              <AmountField label={t('field.costCents')} required={!wants} {...form.field('costCents')} />
            </Box>
          )}
          <Box className="flex-1">
            <AmountField
              label={t('field.priceCents')}
              required={!wants}
              editable={!repair.underWarranty}
              hint={repair.underWarranty ? t('field.underWarranty') : undefined}
              {...form.field('priceCents')}
            />
          </Box>
        </Box>
      )}
      <QuantityField warning={takesPromised ? t('promisedElsewhere') : undefined} {...form.field('qty')} />
      {!wants && <FindingChoice repairId={repair.id} {...form.field('findingId')} />}
      {wants && offersHold && <Checkbox label={t('holdForPart')} {...form.field('holds')} />}
    </FormSheet>
  );
}
