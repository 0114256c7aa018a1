import { useShop, useShopState } from '../../data/records';
import type { QueuedWrite } from '../../data/sync/queue';
import { writeFigures } from './write-text';

export function useWriteFigures(write: QueuedWrite): string {
  const { currency } = useShop();
  return useShopState(({ tables }) => writeFigures(write, tables, currency));
}
