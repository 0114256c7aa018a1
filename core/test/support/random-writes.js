import {
  alertsAt,
  allowedMoves,
  FAULT_AREAS,
  FINDING_OUTCOMES,
  findIn,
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

  return {
    createCustomer: () => ({ id: newId(), name: word(), phone: sometimes(() => `050123${1000 + roll(9000)}`) }),
    editCustomer: () => ({ ...edit(any('customer')), [pick(['name', 'notes'])]: word() }),
    deleteCustomer: () => ({ id: any('customer').id }),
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
    }),
    editItem: () => ({
      ...edit(any('item')),
      ...pick([{ priceCents: cents() }, { costCents: cents() }, { minQty: roll(5) }, { qtyDelta: roll(5) - 1 }]),
    }),
    deleteItem: () => ({ id: any('item').id }),
    adjustStock: () => ({
      id: newId(),
      itemId: any('item').id,
      ...pick([
        { type: 'purchase', qtyDelta: 1 + roll(6) },
        { type: 'return', qtyDelta: -1 },
        { type: 'adjust', qtyDelta: 2 },
      ]),
    }),
    createRepair: () => ({
      id: newId(),
      customerId: any('customer').id,
      brand: 'Samsung',
      model: word(),
      reportedFault: word(),
      laborCents: sometimes(cents),
      depositCents: sometimes(cents),
      passcodeNote: passcodeNote(),
    }),
    editRepair() {
      const { id, version } = order();
      return {
        repairId: id,
        baseVersion: version,
        ...pick([{ laborCents: cents() }, { condition: word() }]),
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
      return {
        repairId: repair.id,
        status,
        ...(status === 'delivered' && { expectedTotalCents: totalCents, paidCents: pick([0, due, roll(due + 1)]) }),
      };
    },
    addRepairEvent: () => ({
      id: newId(),
      repairId: order().id,
      ...pick([
        { kind: 'note', note: word() },
        { kind: 'contact' },
        { kind: 'quote', amountCents: cents() },
        { kind: 'quote', answer: 'accepted' },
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
      return { id, repairId, ...pick([{ qty: 1 + roll(3) }, { damaged: !damaged }]) };
    },
    removePart() {
      const { id, repairId } = onOrder('repairPart');
      return { id, repairId };
    },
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
        lines,
        customerId: payType === 'cash' ? null : any('customer').id,
        ...(payType === 'installment' && { plan }),
      };
    },
    returnSale() {
      const { id: saleLineId, saleId, qty } = any('saleLine');
      return { id: newId(), saleId, lines: [{ saleLineId, qty: 1 + roll(qty) }] };
    },
    createDebt: () => ({ id: newId(), customerId: any('customer').id, amountCents: cents() }),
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
        ...(aimed && { targetType, targetId: target.id }),
      };
    },
    voidPayment: () => ({ id: pick(all('payment').filter((payment) => isVoidable(payment) || roll(10) === 0)).id }),
    createExpense: () => ({ id: newId(), category: word(), amountCents: cents() }),
    editExpense: () => ({ ...edit(any('expense')), ...pick([{ amountCents: cents() }, { date: now.slice(0, 10) }]) }),
    deleteExpense: () => ({ id: any('expense').id }),
    markAlert() {
      const sources = { items: all('item'), installments: all('installment'), repairs: all('repair') };
      return { id: pick(alertsAt(sources, now, 'Asia/Riyadh')).id, readAt: now };
    },
    editShop: () => ({ baseVersion: any('shop').version, ...pick([{ name: word() }, { locale: pick(['en', 'ar']) }]) }),
    setLogo: () => ({ base64: TINY_PNG }),
    removeLogo: () => ({}),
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
