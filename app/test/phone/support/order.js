import { TestShop } from '../../../../core/test/support/shop';

/**
 * A slip's facts for order #1042, made by the real actions: labour 130, a screen of cost 37.77 and price 50, a damaged
 * battery, and a deposit of 30. A delivered order leaves 50 owed. `afterwards` is more writes to it, as [action, input].
 */
export async function orderAt(
  status,
  {
    name = 'Ahmed',
    shopName = 'Noura Phones',
    logo = null,
    profile,
    partName = 'A52 screen',
    afterwards = [],
    ...fields
  } = {},
) {
  const shop = new TestShop();
  const customer = await shop.addCustomer({ name, phone: '+966501234567' });
  const { id: repairId } = await shop.takeIn({
    customerId: customer.id,
    imei: '490154203237518',
    passcodeNote: 'zigzag',
    laborCents: 130_00,
    estimateCents: 200_00,
    depositCents: 30_00,
    ...fields,
  });
  const screen = await shop.addItem({ name: partName, costCents: 37_77 });
  const battery = await shop.addItem({ name: 'Spoilt battery', costCents: 11_11 });
  await shop.write('addPart', { repairId, itemId: screen.id, qty: 1 });
  const { id } = await shop.write('addPart', { repairId, itemId: battery.id, qty: 1 });
  await shop.write('editPart', { repairId, id, damaged: true });
  await shop.write('addFinding', { repairId, area: 'screen', note: 'Dead touch', outcome: 'fixed' });
  await shop.write('addFinding', { repairId, area: 'camera', note: 'Blurred', outcome: 'declined' });
  await shop.write('addFinding', { repairId, area: 'water', note: 'A mistake', outcome: 'withdrawn' });
  if (status === 'delivered') await shop.deliver(repairId, 180_00, 100_00);
  else if (status !== 'received') await shop.move(repairId, status);
  for (const [action, input] of afterwards)
    await shop.write(action, typeof input === 'function' ? input(shop) : { repairId, ...input });
  return {
    shop: { ...shop.settings, ...profile, name: shopName },
    logo,
    repair: { ...shop.read('repair', repairId), number: 1042 },
    customer,
    findings: shop.all('repairFinding'),
    parts: shop.all('repairPart'),
    payments: shop.all('payment', { targetId: repairId }),
    debt: shop.all('debt')[0],
  };
}
