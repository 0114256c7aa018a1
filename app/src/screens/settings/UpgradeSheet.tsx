import { useEffect, useState, type ReactElement } from 'react';
import { useSync } from '../../../context/ShopContext';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import { closeSheet } from '../../components/sheets';
import Text from '../../components/Text';
import { showNotice } from '../../components/Toasts';
import { useIsExpired } from '../../data/records';
import { billing, type Billing } from '../../device/billing';
import { t } from '../../i18n';
import { failureText } from '../../i18n/problems';

export default function UpgradeSheet({ store = billing }: { store?: Billing }): ReactElement {
  const sync = useSync();
  const expired = useIsExpired();
  const [connected, setConnected] = useState(true);
  useEffect(() => void store.getStatus().then((status) => setConnected(status !== null)), [store]);
  const ask = (call: 'purchase' | 'restore'): void => {
    store[call]().then(
      () => {
        sync.wake();
        closeSheet();
      },
      (error: unknown) => showNotice(failureText(error)),
    );
  };
  const footer = connected ? (
    <>
      <Button label={t('upgrade')} onPress={() => ask('purchase')} />
      <Button look="quiet" label={t('restorePurchase')} onPress={() => ask('restore')} />
    </>
  ) : (
    <Button label={t('done')} onPress={closeSheet} />
  );
  return (
    <Sheet title={t('upgrade')} footer={footer}>
      {expired && <Banner tone="warn" text={t('refusal.trial_expired')} />}
      {!connected && <Text>{t('billingNotConnected')}</Text>}
    </Sheet>
  );
}
