import type { Repair } from '@repair-shop/core';
import { useState, type ReactElement } from 'react';
import { useSync } from '../../../../context/ShopContext';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import Line from '../../../components/Line';
import Row from '../../../components/Row';
import { openSheet } from '../../../components/sheets';
import { showNotice } from '../../../components/Toasts';
import { useRecord } from '../../../data/records';
import { t } from '../../../i18n';
import { formatDay, isolated, latin, phoneText } from '../../../i18n/format';
import { failureText } from '../../../i18n/problems';
import { go } from '../../../navigation/go';
import WhatsAppSheet from '../sheets/WhatsAppSheet';

function Passcode({ repairId }: { repairId: string }): ReactElement {
  const sync = useSync();
  const [note, setNote] = useState<string | null>(null);
  const show = async (): Promise<void> => {
    const kept = await sync.replica.passcodes.get(repairId);
    setNote(kept);
    await sync.fetchPasscode(repairId).then(setNote, (error: unknown) => kept ?? showNotice(failureText(error)));
  };
  return note ? (
    <Line label={t('field.passcodeNote')} value={isolated(note)} />
  ) : (
    <Button small look="outlined" icon="eye-outline" label={t('showPasscode')} onPress={() => void show()} />
  );
}

export default function IntakeCard({ repair }: { repair: Repair }): ReactElement {
  const customer = useRecord('customer', repair.customerId);
  const technician = useRecord('member', repair.technicianId);
  return (
    <Card>
      <Row
        flush
        title={customer?.name ?? ''}
        detail={customer?.phone ? phoneText(customer.phone) : undefined}
        onPress={() => go('CustomerDetail', { id: repair.customerId })}
        trailing={
          <IconButton
            look="tinted"
            icon="logo-whatsapp"
            label={t('sendWhatsApp')}
            onPress={() => openSheet(<WhatsAppSheet repair={repair} />)}
          />
        }
      />
      <Line label={t('field.reportedFault')} value={isolated(repair.reportedFault)} />
      {repair.condition ? <Line label={t('field.condition')} value={isolated(repair.condition)} /> : null}
      {repair.imei && <Line label={t('field.imei')} value={latin(repair.imei)} />}
      {repair.promisedDate && <Line label={t('field.promisedDate')} value={formatDay(repair.promisedDate)} />}
      {technician && <Line label={t('field.technicianId')} value={technician.name} />}
      {repair.hasPasscode && <Passcode key={repair.updatedAt} repairId={repair.id} />}
    </Card>
  );
}
