import type { Records, RecordType, Shop } from '@repair-shop/core';
import type { ShopReader } from '../store/reader';

/** One shop at one moment. */
export interface ExportSource {
  shop: Shop;
  reader: ShopReader;
  exportedAt: string;
  logo: Buffer | undefined;
  pages<T extends RecordType>(type: T): AsyncGenerator<Records[T][]>;
}
