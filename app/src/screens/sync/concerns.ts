import type { ActionName, RecordType, Tables } from '@repair-shop/core';
import type { QueuedWrite } from '../../data/sync/queue';

/** These name no record that Settings could look for. */
const SETTINGS_ACTIONS: readonly ActionName[] = ['editShop', 'setLogo', 'removeLogo', 'editMember'];

function textsIn(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return typeof value === 'object' && value !== null ? Object.values(value).flatMap(textsIn) : [];
}

/** A write to a debt, installment, payment or sale also changes what its customer, sale or order shows. */
function accountsOf(id: string, tables: Tables): (string | null | undefined)[] {
  const [debt, installment, payment] = [tables.debt.get(id), tables.installment.get(id), tables.payment.get(id)];
  const { customerId } = debt ?? installment ?? payment ?? tables.sale.get(id) ?? {};
  return [customerId, debt?.sourceId, installment?.saleId, payment?.targetId];
}

/** Whether a queued write belongs on this record's screen. */
export function concerns(write: QueuedWrite, type: RecordType, id: string, tables: Tables): boolean {
  if (write.action === 'dismissLostValue') return false;
  if (type === 'shop') return SETTINGS_ACTIONS.includes(write.action);
  if (write.repairId === id) return true;
  return textsIn(write.input).some((named) => named === id || accountsOf(named, tables).includes(id));
}

export function isDelivery({ action, input }: QueuedWrite): boolean {
  return action === 'moveRepair' && input.status === 'delivered';
}
