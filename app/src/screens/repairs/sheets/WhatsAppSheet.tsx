import type { Repair } from '@repair-shop/core';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Sheet from '../../../components/Sheet';
import { closeSheet } from '../../../components/sheets';
import Text from '../../../components/Text';
import { showDone, showNotice } from '../../../components/Toasts';
import { useIsExpired, useRecord, useRecords, useShop } from '../../../data/records';
import { newId } from '../../../device/ids';
import { openWhatsApp } from '../../../device/whatsapp';
import { useWrite } from '../../../hooks/useWrite';
import { t } from '../../../i18n';
import { phoneText } from '../../../i18n/format';
import { statusMessage } from '../../../slips/message';

export default function WhatsAppSheet({ repair }: { repair: Repair }): ReactElement {
  const [shop, expired, write, [debt]] = [
    useShop(),
    useIsExpired(),
    useWrite(),
    useRecords('debt', { sourceId: repair.id }),
  ];
  const phone = useRecord('customer', repair.customerId)?.phone;
  const text = statusMessage(repair, debt, shop);
  const send = async (): Promise<void> => {
    if (!(await openWhatsApp(phone ?? '', text))) return showNotice(t('whatsAppFailed'));
    closeSheet();
    if (!expired)
      await write({ action: 'addRepairEvent', input: { repairId: repair.id, id: newId(), kind: 'contact' } });
  };
  const footer = (
    <>
      <Button icon="logo-whatsapp" label={t('openWhatsApp')} disabled={!phone} onPress={() => void send()} />
      <Button
        look="outlined"
        icon="copy-outline"
        label={t('copy')}
        onPress={() => void setStringAsync(text).then(() => showDone(t('copied')))}
      />
    </>
  );
  return (
    <Sheet title={t('sendWhatsApp')} footer={footer}>
      {phone ? <Text tone="muted">{phoneText(phone)}</Text> : <Banner tone="warn" text={t('noPhone')} />}
      <View className="rounded-tile bg-success-fill p-3">
        <Text selectable>{text}</Text>
      </View>
    </Sheet>
  );
}
