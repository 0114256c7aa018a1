import {
  alertsAt,
  allowedMoves,
  FAULT_AREAS,
  FINDING_OUTCOMES,
  findIn,
  HOLD_REASONS,
  EDITABLE_TYPES,
  PAYMENT_METHODS,
  UNREPAIRED_REASONS,
  isOpen,
  isVoidable,
  ITEM_KINDS,
  outstanding,
  PAY_TYPES,
  REPAIR_STATUSES,
  repairTotals,
} from '@repair-shop/core';

/** One transparent pixel. */
export const TINY_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';
export const PASSCODE_MARK = 'secret-';

class NothingToActOn extends Error {}

/** For each action, an input that someone looking at these tables might send. Most are valid, some are not. */
function inputMakers({ tables, roll, newId, now }) {
  const pick = (list) => {
    if (list.length === 0) throw new NothingToActOn();
    return list[roll(list.length)];
  };
  const all = (type, match = {}) => findIn(tables[type], match);
  const any = (type, match) => pick(all(type, match));
  const sometimes = (value) => (roll(3) === 0 ? value() : undefined);
  const cents = () => 1 + roll(300_00);
  const word = () => `${pick(['Noor', 'شاشة', 'José'])} ${roll(1000)}`;
  const order = () => pick(all('repair').filter((repair) => isOpen(repair) || roll(10) === 0));
  const edit = ({ id, version }) => ({ id, baseVersion: version });
  const onOrder = (type) =>
    pick(all(type).filter(({ repairId }) => tables.repair.get(repairId)?.closedDay === null || roll(10) === 0));
  const passcodeNote = () => sometimes(() => PASSCODE_MARK + roll(10_000));
  const method = () => pick(PAYMENT_METHODS);
  const sku = () => sometimes(() => `${pick(['AB', 'ab '])}-${roll(6)}`);
  const onItsOrder = (type) => {
    const { id, repairId } = onOrder(type);
    return { id, repairId };
  };

  return {
    createCustomer: () => ({ id: newId(), name: word(), phone: sometimes(() => `050123${1000 + roll(9000)}`) }),
    editCustomer: () => ({ ...edit(any('customer')), [pick(['name', 'notes'])]: word() }),
    deleteCustomer: () => ({ id: any('customer').id }),
    restoreCustomer: () => ({ customerId: any('customer', { archived: true }).id }),
    mergeCustomer: () => ({ customerId: any('customer').id, intoId: any('customer').id }),
    createCategory: () => ({ id: newId(), name: word(), kind: pick(ITEM_KINDS) }),
    editCategory: () => ({ ...edit(any('category')), name: word() }),
    deleteCategory: () => ({ id: any('category').id }),
    createItem: () => ({
      id: newId(),
      categoryId: any('category').id,
      name: word(),
      costCents: cents(),
      priceCents: cents(),
      qty: roll(8),
      minQty: roll(4),
      sku: sku(),
      oneOff: roll(5) === 0,
    }),
    editItem: () => ({
      ...edit(any('item')),
      ...pick([
        { priceCents: cents() },
        { costCents: cents() },
        { minQty: roll(5) },
        { qtyDelta: roll(5) - 1 },
        { sku: sku() },
      ]),
    }),
    deleteItem: () => ({ id: any('item').id }),
    restoreItem: () => ({ itemId: any('item', { archived: true }).id }),
    adjustStock() {
      const { id: itemId, version, qty } = any('item');
      return {
        id: newId(),
        itemId,
        ...pick([
          { type: 'purchase', qtyDelta: 1 + roll(6), unitCostCents: sometimes(cents) },
          { type: 'return', qtyDelta: -1 },
          { type: 'adjust', qtyDelta: pick([2, -1, -qty || 1]), baseVersion: version },
        ]),
      };
    },
    createRepair: () => ({
      id: newId(),
      customerId: any('customer').id,
      brand: 'Samsung',
      model: word(),
      reportedFault: word(),
      laborCents: sometimes(cents),
      depositCents: sometimes(cents),
      method: method(),
      technicianId: any('member').id,
      warrantyDays: pick([0, 2, 90]),
      comebackOf: sometimes(() => all('repair', { status: 'delivered' }).at(-1)?.id),
      passcodeNote: passcodeNote(),
    }),
    editRepair() {
      const { id, version } = order();
      return {
        repairId: id,
        baseVersion: version,
        ...pick([
          { laborCents: cents() },
          { condition: word() },
          { discountCents: roll(40_00) },
          { customerId: any('customer').id },
          { underWarranty: roll(2) === 0 },
          { shelf: `A${roll(4)}`, leftWith: word() },
          { promisedDate: now.slice(0, 10), promisedTime: '18:00' },
        ]),
        passcodeNote: passcodeNote(),
      };
    },
    moveRepair() {
      const repair = order();
      const onward = isOpen(repair) ? [...allowedMoves(repair.status), 'ready'] : REPAIR_STATUSES;
      const status =
        repair.status === 'ready' && roll(4) > 0 ? 'delivered' : pick(roll(8) === 0 ? REPAIR_STATUSES : onward);
      const { totalCents, balanceCents } = repairTotals(repair);
      const due = Math.max(0, balanceCents);
      const paidCents = pick([0, due, roll(due + 1)]);
      const byCard = roll(paidCents + 1);
      const tenders = sometimes(() => [
        { method: 'card', amountCents: byCard },
        { method: 'cash', amountCents: paidCents - byCard },
      ]);
      return {
        repairId: repair.id,
        status,
        ...(status === 'cancelled' && (repair.status === 'ready' ? { abandoned: true } : { method: method() })),
        ...(status === 'delivered' && { expectedTotalCents: totalCents, paidCents, tenders }),
      };
    },
    addRepairEvent: () => ({
      id: newId(),
      repairId: order().id,
      ...pick([
        { kind: 'note', note: word() },
        { kind: 'contact' },
        { kind: 'quote', amountCents: cents() },
        { kind: 'quote', answer: pick(['accepted', 'declined']) },
      ]),
    }),
    addFinding: () => ({ id: newId(), repairId: order().id, area: pick(FAULT_AREAS), note: word() }),
    editFinding() {
      const finding = onOrder('repairFinding');
      return { ...edit(finding), repairId: finding.repairId, outcome: pick(FINDING_OUTCOMES) };
    },
    addPart: () => ({ id: newId(), repairId: order().id, itemId: any('item').id, qty: 1 + roll(2) }),
    editPart() {
      const { id, repairId, damaged } = onOrder('repairPart');
      return {
        id,
        repairId,
        ...pick([
          { qty: 1 + roll(3) },
          { damaged: !damaged },
          { damagedQty: 1 },
          { unitPriceCents: roll(80_00) },
          { kept: true },
        ]),
      };
    },
    removePart: () => onItsOrder('repairPart'),
    wantPart: () => ({ id: newId(), repairId: order().id, itemId: any('item').id, qty: pick([1, 2, 9]) }),
    editWantedPart: () => ({ ...onItsOrder('wantedPart'), ...pick([{ qty: 1 + roll(3) }, { ordered: true }]) }),
    dropWantedPart: () => onItsOrder('wantedPart'),
    holdRepair: () => ({ repairId: order().id, reason: pick(HOLD_REASONS), note: sometimes(word) }),
    liftHold: () => ({ repairId: pick(all('repair').filter(({ hold }) => hold)).id }),
    settlePrice: () => ({ repairId: order().id, totalCents: cents() }),
    returnUnrepaired: () => ({ repairId: order().id, reason: pick(UNREPAIRED_REASONS), feeCents: pick([0, 20_00]) }),
    resumeRepair: () => ({ repairId: pick(all('repair').filter(({ unrepaired }) => unrepaired)).id }),
    adjustRepair: () => ({
      id: newId(),
      repairId: any('repair', { status: 'delivered' }).id,
      amountCents: pick([1, -1]) * (1 + roll(60_00)),
      reason: word(),
      method: method(),
    }),
    addPhoto: () => ({ id: newId(), repairId: any('repair').id }),
    removePhoto: () => onItsOrder('repairPhoto'),
    createSale() {
      const payType = pick(PAY_TYPES);
      const lines = Array.from({ length: 1 + roll(2) }, () => ({
        id: newId(),
        itemId: any('item').id,
        qty: 1 + roll(2),
      }));
      const plan = {
        downCents: roll(50_00),
        ratePct: roll(2000) / 100,
        count: 1 + roll(4),
        period: pick(['week', 'month']),
      };
      return {
        id: newId(),
        payType,
        method: method(),
        lines,
        customerId: payType === 'cash' ? null : any('customer').id,
        ...(payType === 'installment' && { plan }),
      };
    },
    returnSale() {
      const { id: saleLineId, saleId, qty } = any('saleLine');
      return { id: newId(), saleId, method: method(), lines: [{ saleLineId, qty: 1 + roll(qty) }] };
    },
    createDebt: () => ({ id: newId(), customerId: any('customer').id, amountCents: cents() }),
    voidDebt: () => ({ id: any('debt').id }),
    recordPayment() {
      const targetType = pick(['debt', 'installment', 'repair']);
      const target = targetType === 'repair' ? order() : any(targetType, { status: 'due' });
      const amountCents =
        targetType === 'repair' ? cents() : pick([outstanding(target), 1 + roll(outstanding(target)), cents()]);
      const aimed = targetType === 'repair' || roll(2) === 0;
      return {
        id: newId(),
        customerId: target.customerId,
        amountCents,
        method: method(),
        ...(aimed && { targetType, targetId: target.id }),
      };
    },
    voidPayment: () => ({ id: pick(all('payment').filter((payment) => isVoidable(payment) || roll(10) === 0)).id }),
    createExpense: () => ({ id: newId(), category: word(), amountCents: cents() }),
    editExpense: () => ({ ...edit(any('expense')), ...pick([{ amountCents: cents() }, { date: now.slice(0, 10) }]) }),
    deleteExpense: () => ({ id: any('expense').id }),
    markAlert() {
      const sources = {
        items: all('item'),
        installments: all('installment'),
        repairs: all('repair'),
        wantedParts: all('wantedPart'),
      };
      return { id: pick(alertsAt(sources, now, 'Asia/Riyadh')).id, readAt: now };
    },
    editShop: () => ({ baseVersion: any('shop').version, ...pick([{ name: word() }, { locale: pick(['en', 'ar']) }]) }),
    setLogo: () => ({ base64: TINY_PNG }),
    removeLogo: () => ({}),
    dismissLostValue() {
      const edited = EDITABLE_TYPES.flatMap((type) =>
        all(type).flatMap(({ id, edits }) =>
          Object.entries(edits ?? {}).map(([field, { lost }]) => ({ type, id, field, lost })),
        ),
      );
      const { lost, ...input } = edited.find((entry) => entry.lost?.length) ?? pick(edited);
      return input;
    },
  };
}

/**
 * A random input for the action, or null if the tables hold nothing for it to act on.
 * `roll(n)` gives a whole number below n.
 */
export function randomInput(action, source) {
  try {
    return inputMakers(source)[action]();
  } catch (error) {
    if (error instanceof NothingToActOn) return null;
    throw error;
  }
}

export const REPAIR_ACTIONS = [
  'createRepair',
  'editRepair',
  'moveRepair',
  'moveRepair',
  'moveRepair',
  'addRepairEvent',
  'addFinding',
  'editFinding',
  'addPart',
  'addPart',
  'editPart',
  'removePart',
  'createRepair',
  'moveRepair',
  'wantPart',
  'editWantedPart',
  'dropWantedPart',
  'holdRepair',
  'liftHold',
  'settlePrice',
  'returnUnrepaired',
  'resumeRepair',
  'adjustRepair',
  'recordPayment',
  'voidPayment',
  'adjustStock',
  'editItem',
];
export const SALE_ACTIONS = [
  'createSale',
  'createSale',
  'returnSale',
  'recordPayment',
  'recordPayment',
  'voidPayment',
  'createDebt',
  'adjustStock',
  'editItem',
];
