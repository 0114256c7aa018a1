import { cleanImei, hasWrongCheckDigit, type Repair } from '@repair-shop/core';
import { useState, type ReactElement } from 'react';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Field from '../../../components/Field';
import { deviceName } from '../../../data/sync/subject';
import type { Form } from '../../../hooks/useForm';
import { t } from '../../../i18n';
import { isolated } from '../../../i18n/format';
import ScanButton from '../../scan/ScanButton';
import DeviceHistory from '../DeviceHistory';
import type { RepairValues } from './values';

interface Props {
  form: Form<RepairValues>;
  /** The order being edited. */
  repair?: Repair;
  onComeback?: (first: Repair) => void;
}

/** The IMEI with its device's history. A model that it fills in follows it; one that the user gave stays. */
export default function ImeiField({ form, repair, onComeback }: Props): ReactElement {
  const { imei, brand, model } = form.values;
  const [known, setKnown] = useState<Repair>();
  const [filledFrom, setFilledFrom] = useState<Repair>();
  const isShown = (order: Repair): boolean => order.brand === brand && order.model === model;
  const fill = (order?: Repair): void => {
    setFilledFrom(order);
    form.set({ brand: order?.brand ?? '', model: order?.model ?? '' });
  };
  const follow = (latest?: Repair): void => {
    setKnown(latest);
    if ((latest && !model) || (filledFrom && isShown(filledFrom))) fill(latest);
  };
  return (
    <>
      <Field
        label={t('field.imei')}
        kind="code"
        warning={hasWrongCheckDigit(imei) ? t('imeiCheckDigit') : undefined}
        trailing={<ScanButton label={t('scan.imei')} onScan={(scanned) => form.set({ imei: scanned })} />}
        {...form.field('imei')}
      />
      {cleanImei(imei) !== repair?.imei && (
        <>
          <DeviceHistory imei={cleanImei(imei)} except={repair?.id} onKnown={follow} onComeback={onComeback} />
          {known && !isShown(known) && (
            <Banner
              tone="warn"
              text={t('intake.knownAs', { device: isolated(deviceName(known)) })}
              action={<Button small look="quiet" label={t('intake.useKnown')} onPress={() => fill(known)} />}
            />
          )}
        </>
      )}
    </>
  );
}
