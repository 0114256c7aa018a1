import type { ReactElement } from 'react';
import { openSheet } from '../../components/sheets';
import { useRecord } from '../../data/records';
import type { QueuedWrite } from '../../data/sync/queue';
import { go } from '../../navigation/go';
import PaymentSheet from '../customers/PaymentSheet';
import AddPartSheet from '../repairs/sheets/AddPartSheet';
import DeliverSheet from '../repairs/sheets/DeliverSheet';
import { isDelivery } from './concerns';
import { correctable } from './correctable';
import CorrectSheet from './CorrectSheet';

/** Opens a refused write in the form that made it, or else in a form of its typed fields. Null if nothing was typed. */
export function useCorrection(write: QueuedWrite): (() => void) | null {
  const repair = useRecord('repair', write.repairId);
  const customer = useRecord('customer', write.input.customerId as string | undefined);
  const opening = (sheet: ReactElement) => (): void => openSheet(sheet);
  if (write.action === 'createSale') return () => go('NewSale', { correcting: write.key });
  if (repair && isDelivery(write)) return opening(<DeliverSheet repair={repair} correcting={write} />);
  if (repair && write.action === 'addPart') return opening(<AddPartSheet repair={repair} correcting={write} />);
  if (customer && write.action === 'recordPayment')
    return opening(<PaymentSheet customer={customer} correcting={write} />);
  return correctable(write.input).length > 0 ? opening(<CorrectSheet write={write} />) : null;
}
