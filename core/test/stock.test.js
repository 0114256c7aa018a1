import { beforeEach, describe, expect, test } from 'vitest';
import { TestShop } from './support/shop';

let shop, item;
const stored = () => shop.read('item', item.id);
const adjust = (type, qtyDelta) => shop.refusal('adjustStock', { itemId: item.id, type, qtyDelta, reason: 'Counted' });

beforeEach(async () => {
  shop = new TestShop();
  item = await shop.addItem({ qty: 5 });
});

describe('items', () => {
  test("the form's quantity is an opening movement, and on an edit a correction by the difference", async () => {
    await shop.sell(item, 1);
    await shop.write('editItem', { id: item.id, priceCents: 60_00, qtyDelta: 2, baseVersion: item.version });
    expect(shop.all('stockMovement').map(({ type, qtyDelta }) => [type, qtyDelta])).toEqual([
      ['purchase', 5],
      ['sale', -1],
      ['adjust', 2],
    ]);
    expect(stored().qty).toBe(6);
    expect(await shop.problem('editItem', { id: item.id, qty: 5 })).toMatchObject({
      code: 'unknown_field',
      field: 'qty',
    });
  });

  test('a purchase adds, a return goes back to the supplier, and stock never falls below zero', async () => {
    expect([
      await adjust('purchase', -1),
      await adjust('return', 1),
      await adjust('adjust', 0),
      await adjust('adjust', -6),
    ]).toEqual(['wrong_sign', 'wrong_sign', 'not_positive', 'out_of_stock']);
    await adjust('purchase', 4);
    await adjust('return', -2);
    expect(stored().qty).toBe(7);
  });

  test('buying stock is neither an expense nor a cost', async () => {
    await adjust('purchase', 4);
    expect(shop.report('2027-03')).toMatchObject({ expensesCents: 0, costCents: 0 });
  });

  test("an item has its category's kind", async () => {
    const [devices] = shop.all('category', { kind: 'device' });
    expect([item.kind, (await shop.write('editItem', { id: item.id, categoryId: devices.id })).kind]).toEqual([
      'part',
      'device',
    ]);
  });

  test('an item with history is archived, and one without is deleted', async () => {
    const unused = await shop.addItem({ qty: 0 });
    await shop.sell(item, 5);
    for (const { id } of [item, unused]) await shop.write('deleteItem', { id });
    expect(shop.all('item')).toMatchObject([{ id: item.id, archived: true }]);
  });

  test('a return brings an archived item back, into a category that exists', async () => {
    const sale = await shop.sell(item, 5);
    await shop.write('deleteItem', { id: item.id });
    await shop.write('deleteCategory', { id: item.categoryId });
    await shop.takeBack(sale, 1);
    expect(stored()).toMatchObject({ archived: false, qty: 1 });
    expect(shop.read('category', stored().categoryId)).toMatchObject({ kind: 'part' });
  });
});

describe('categories', () => {
  test('a new shop has one of each kind, which follow its language until renamed', async () => {
    await shop.write('editCategory', { id: item.categoryId, name: 'Spares' });
    await shop.write('editShop', { locale: 'ar' });
    expect(shop.all('category').map(({ kind, name }) => [kind, name])).toEqual([
      ['device', 'أجهزة'],
      ['part', 'Spares'],
      ['accessory', 'إكسسوارات'],
    ]);
  });

  test('one that holds items cannot be deleted, and a name cannot repeat within a kind', async () => {
    expect(await shop.refusal('deleteCategory', { id: item.categoryId })).toBe('category_in_use');
    expect(await shop.refusal('createCategory', { name: ' parts', kind: 'part' })).toBe('name_taken');
    expect(await shop.problem('createCategory', { name: 'Parts', kind: 'device' })).toBeNull();
  });
});
