import { useSync } from '../../../context/ShopContext';
import { orderByCode } from '../../data/order-lookup';
import { go } from '../../navigation/go';

/** Opens the order whose exact number or reference was typed, and says whether there was one. */
export function useOpenOrder(): (text: string) => Promise<boolean> {
  const sync = useSync();
  return async (text) => {
    const repair = await orderByCode(sync, text).catch(() => undefined);
    if (repair) go('RepairDetail', { id: repair.id });
    return repair !== undefined;
  };
}
