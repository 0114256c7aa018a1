import type { ActionName, RecordType } from '@repair-shop/core';
import { isAbout, type QueuedWrite } from '../../data/sync/queue';

const SETTINGS_ACTIONS: readonly ActionName[] = ['editShop', 'setLogo', 'removeLogo', 'editMember'];

/** Whether a queued write belongs on this record's screen. */
export function concerns(write: QueuedWrite, type: RecordType, id: string): boolean {
  // A notice that was dismissed must not leave another in its place.
  if (write.action === 'dismissLostValue') return false;
  return type === 'shop' ? SETTINGS_ACTIONS.includes(write.action) : isAbout(write, id);
}

export function isDelivery({ action, input }: QueuedWrite): boolean {
  return action === 'moveRepair' && input.status === 'delivered';
}
