import type { Repair } from '@repair-shop/core';
import { useState, type ReactElement } from 'react';
import Banner from '../../../components/Banner';
import Choices from '../../../components/Choices';
import { closeSheet } from '../../../components/sheets';
import Text from '../../../components/Text';
import { showNotice } from '../../../components/Toasts';
import { useIsExpired, useNow, useRecord, useShop } from '../../../data/records';
import { newId } from '../../../device/ids';
import { openWhatsApp } from '../../../device/whatsapp';
import { useWrite } from '../../../hooks/useWrite';
import { phoneText } from '../../../i18n/format';
import { t } from '../../../i18n/index';
import { messageKinds, messageOf, type MessageKind } from '../../../slips/message';
import { useDebt, useWork } from '../order-records';
import MessageSheet from './MessageSheet';

export default function WhatsAppSheet({
  repair: opened,
  first,
}: {
  repair: Repair;
  first?: MessageKind;
}): ReactElement {
  const repair = useRecord('repair', opened.id) ?? opened;
  const phone = useRecord('customer', repair.customerId)?.phone;
  const { findings } = useWork(repair.id);
  const debt = useDebt(repair.id);
  const shop = useShop();
  const expired = useIsExpired();
  const write = useWrite();
  const kinds = messageKinds(repair, useNow());
  const [chosen, setChosen] = useState(first);
  const kind = kinds.find((offered) => offered === chosen) ?? kinds[0];
  const send = async (to: string, text: string): Promise<void> => {
    if (!(await openWhatsApp(to, text))) return showNotice(t('whatsAppFailed'));
    closeSheet();
    if (!expired)
      await write({ action: 'addRepairEvent', input: { repairId: repair.id, id: newId(), kind: 'contact' } });
  };
  return (
    <MessageSheet
      title={t('sendWhatsApp')}
      draft={messageOf(kind, { repair, findings, debt, shop })}
      sendLabel={t('openWhatsApp')}
      sendIcon="logo-whatsapp"
      onSend={phone ? (text) => void send(phone, text) : undefined}
    >
      {phone ? <Text tone="muted">{phoneText(phone)}</Text> : <Banner tone="warn" text={t('noPhone')} />}
      {kinds.length > 1 && (
        <Choices options={kinds} value={kind} labelOf={(name) => t(`messageKind.${name}`)} onChange={setChosen} />
      )}
    </MessageSheet>
  );
}
