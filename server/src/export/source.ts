import type { RecordType, Shop } from '@repair-shop/core';

/** One shop at one moment. */
export interface ExportSource {
  shop: Shop;
  exportedAt: string;
  logo: Buffer | undefined;
  /** With `labelled`, the ids in those columns come with the names that they stand for. */
  pages(type: RecordType, labelled?: readonly string[]): AsyncGenerator<Record<string, unknown>[]>;
}
