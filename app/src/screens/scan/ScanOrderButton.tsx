import type { ReactElement } from 'react';
import { useSync } from '../../../context/ShopContext';
import { orderByCode } from '../../data/order-lookup';
import { t } from '../../i18n';
import { latin } from '../../i18n/format';
import { go } from '../../navigation/go';
import ScanButton from './ScanButton';
import type { Reading } from './ScanSheet';

/** A stranger's QR code may hold a whole page. */
const LETTERS_SHOWN = 40;

/** Opens the order of any slip or label. */
export default function ScanOrderButton(): ReactElement {
  const sync = useSync();
  const findOrder = (code: string): Promise<Reading> => {
    const named = { code: latin(code.slice(0, LETTERS_SHOWN)) };
    return orderByCode(sync, code).then(
      (repair) => (repair ? { value: repair.id } : { problem: t('scan.noOrder', named) }),
      () => ({ problem: t('scan.notHeld', named) }),
    );
  };
  return (
    <ScanButton
      icon="qr-code-outline"
      label={t('scan.order')}
      interpret={findOrder}
      onScan={(id) => go('RepairDetail', { id })}
    />
  );
}
