import type { Repair } from '@repair-shop/core';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { afterPaint } from '../../../components/afterPaint';
import FormPage from '../../../components/FormPage';
import { openSheet } from '../../../components/sheets';
import { showNotice } from '../../../components/Toasts';
import { usePhotoQueue } from '../../../data/photos/hooks';
import { useRecord } from '../../../data/records';
import AmountField from '../../../fields/AmountField';
import MethodChoice from '../../../fields/MethodChoice';
import { madeId, useWriteForm, type TypedAmounts, type Write } from '../../../hooks/useWriteForm';
import { t } from '../../../i18n';
import { failureText } from '../../../i18n/problems';
import type { ScreenProps } from '../../../navigation/types';
import { chosenCustomer } from '../../customers/choice';
import CustomerPicker from '../../customers/CustomerPicker';
import { useInterruptedIntake } from '../photos/camera-errand';
import PrintSheet from '../sheets/PrintSheet';
import ComebackCard from './ComebackCard';
import ImeiField from './ImeiField';
import IntakePhotos from './IntakePhotos';
import RepairFields from './RepairFields';
import { BLANK_INTAKE, comebackValues, repairDetails, type IntakeValues } from './values';

function intakeWrites(values: IntakeValues, typed: TypedAmounts, id: (label?: string) => string): (Write | false)[] {
  const { customerId, create } = chosenCustomer(values, typed, id('customer'), true);
  const { passcodeNote, method, comebackOf, underWarranty } = values;
  const depositCents = typed.amountOrZero(values.depositCents, 'depositCents');
  // Left unsaid, the cover follows from the first order's warranty.
  const comeback = comebackOf ? { comebackOf, underWarranty: underWarranty ? undefined : false } : {};
  const details = repairDetails(values, typed);
  return [
    create,
    {
      action: 'createRepair',
      input: { id: id(), customerId, ...details, passcodeNote, depositCents, method, ...comeback },
    },
  ];
}

export default function NewRepair({ navigation, route }: ScreenProps<'NewRepair'>): ReactElement {
  const { customerId = '', comebackOf = '' } = route.params ?? {};
  const first = useRecord('repair', comebackOf);
  const photoQueue = usePhotoQueue();
  const savedAs = useRef<string>(undefined);
  const form = useWriteForm<IntakeValues>({
    initial: { ...BLANK_INTAKE, customerId, comebackOf, ...(first && comebackValues(first)) },
    writes: intakeWrites,
    onSaved(key) {
      const repairId = madeId(key);
      savedAs.current = repairId;
      photoQueue
        .add(form.values.photoIds, { repairId })
        .catch((error: unknown) => showNotice(t('photo.notSaved'), failureText(error)));
      navigation.replace('RepairDetail', { id: repairId });
      afterPaint(() => openSheet(<PrintSheet id={repairId} kind="intake" offersAnother />));
    },
  });
  const { values } = form;

  const interrupted = useInterruptedIntake((state) => state.values);
  const resume = useEffectEvent(form.set);
  useEffect(() => {
    if (!interrupted) return;
    resume(interrupted);
    useInterruptedIntake.setState({ values: undefined });
  }, [interrupted]);

  // Someone else may bring the phone back, so a customer who is already chosen stays.
  const linkComeback = (earlier: Repair): void =>
    form.set({
      ...comebackValues(earlier),
      ...((values.customerId || values.adding) && { customerId: values.customerId }),
    });
  // After a browser's reload, the first order is read only once the form has opened.
  const fillDevice = useEffectEvent(() => first && values.comebackOf && !values.model && linkComeback(first));
  useEffect(() => void fillDevice(), [first?.id]);

  // A quick hand saves the order while its last picture is still being shrunk.
  const addPhotos = (ids: string[]): Promise<void> | void =>
    savedAs.current
      ? photoQueue.add(ids, { repairId: savedAs.current })
      : form.set({ photoIds: [...values.photoIds, ...ids] });
  const deposit = (
    <>
      <AmountField label={t('deposit')} {...form.field('depositCents')} />
      {values.depositCents ? <MethodChoice {...form.field('method')} /> : null}
    </>
  );
  return (
    <FormPage title={t('newRepair')} form={form} submitLabel={t('saveRepair')}>
      <CustomerPicker form={form} required autoFocus />
      <ImeiField form={form} onComeback={values.comebackOf ? undefined : linkComeback} />
      {values.comebackOf ? <ComebackCard form={form} /> : null}
      <RepairFields form={form} photos={<IntakePhotos form={form} onPicked={addPhotos} />} deposit={deposit} />
    </FormPage>
  );
}
