import { compareText, type Item } from '@repair-shop/core';

export const byName = (a: Item, b: Item): number => compareText(a.name, b.name);
