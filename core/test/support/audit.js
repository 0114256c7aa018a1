import assert from 'node:assert/strict';

// Plain recounts of a whole shop's records, given as lists by type. They use none of the product's own sums.

const STAGES = ['received', 'diagnosing', 'waiting_parts', 'repairing', 'ready', 'delivered', 'cancelled'];
const total = (list, valueOf) => list.reduce((sum, entry) => sum + valueOf(entry), 0);
const amounts = (list) => total(list, ({ amountCents }) => amountCents);
const owed = (dues) =>
  total(dues, ({ amountCents, paidCents, status }) => (status === 'voided' ? 0 : amountCents - paidCents));
const where = (list, field, value) => list.filter((record) => record[field] === value);
const same = (actual, expected, what) => assert.ok(actual === expected, `${what}: ${actual}, recounted as ${expected}`);
const livePayments = ({ payment }) => payment.filter(({ voidedAt }) => !voidedAt);
const partsOn = ({ repairPart }, repair) =>
  where(repairPart, 'repairId', repair.id).filter(({ removedAt }) => !removedAt);
const costOf = (lines) => total(lines, ({ qty, unitCostCents }) => qty * unitCostCents);
const priceOf = (lines) => total(lines, ({ qty, unitPriceCents, damaged }) => (damaged ? 0 : qty * unitPriceCents));
const billed = (records, repair) =>
  Math.max(0, repair.laborCents + priceOf(partsOn(records, repair)) - repair.discountCents);

function auditStock({ item: items, stockMovement, repairPart, saleLine, wantedPart }) {
  for (const item of items) {
    const movements = where(stockMovement, 'itemId', item.id);
    const moved = (list) => total(list, ({ qtyDelta }) => qtyDelta);
    same(item.qty, moved(movements), 'stock');
    assert.ok(item.qty >= 0, 'stock is negative');
    const fitted = total(where(repairPart, 'itemId', item.id), ({ qty, removedAt }) => (removedAt ? 0 : qty));
    const sold = total(where(saleLine, 'itemId', item.id), ({ qty, returnedQty }) => qty - returnedQty);
    same(-moved(movements.filter(({ refId }) => refId)), fitted + sold, 'stock on orders and sales');
    if (item.lowSince) assert.ok(item.qty <= item.minQty, 'a low-stock alert has outlived its cause');
    const wants = where(where(wantedPart, 'itemId', item.id), 'endedAt', null);
    const units = (list) => total(list, ({ qty }) => qty);
    same(item.wantedQty, units(wants), 'wanted');
    wants.sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt) || a.position - b.position);
    wants.forEach((want, index) =>
      same(want.arrivedAt !== null, units(wants.slice(0, index + 1)) <= item.qty, 'a want is covered'),
    );
  }
}

function auditRepairs(records, { numbersSkipped }) {
  const numbers = records.repair.map(({ number }) => number).sort((a, b) => a - b);
  same(new Set(numbers).size, numbers.length, 'different order numbers');
  if (!numbersSkipped) numbers.forEach((number, index) => same(number, index + 1, 'order number'));
  for (const repair of records.repair) {
    const parts = partsOn(records, repair);
    same(repair.partsCostCents, costOf(parts), 'parts cost');
    same(repair.partsPriceCents, priceOf(parts), 'parts price');
    same(repair.damagedCostCents, costOf(where(parts, 'damaged', true)), 'damaged cost');

    const payments = where(livePayments(records), 'targetId', repair.id);
    const debts = where(records.debt, 'sourceId', repair.id);
    same(repair.depositCents, amounts(where(payments, 'kind', 'deposit')), 'deposit');
    const adjusted = amounts(where(records.repairAdjustment, 'repairId', repair.id));
    same(repair.adjustedCents, adjusted, 'adjustments');
    for (const { customerId } of [...payments, ...debts])
      same(customerId, repair.customerId, "customer of an order's money");
    const charged = {
      delivered: billed(records, repair) + adjusted,
      cancelled: repair.abandoned ? repair.depositCents : 0,
    }[repair.status];
    same(amounts(payments) + amounts(debts), charged ?? repair.depositCents, `money of a ${repair.status} order`);
    assert.ok(debts.length <= 1, 'an order has two debts');
    const wants = where(where(records.wantedPart, 'repairId', repair.id), 'endedAt', null);
    if (charged !== undefined)
      assert.deepEqual([repair.hasPasscode, repair.hold, wants], [false, null, []], 'left on a closed order');
    if (repair.underWarranty) same(billed(records, repair), 0, 'charged under warranty');

    const events = where(records.repairEvent, 'repairId', repair.id).sort((a, b) => a.position - b.position);
    const stages = where(events, 'kind', 'status')
      .filter(({ detail }) => !detail || detail.from)
      .map(({ status }) => status);
    assert.deepEqual(
      stages,
      STAGES.filter((stage) => stages.includes(stage)),
      'a status went back or repeated',
    );
    same(stages[0], 'received', 'first status');
    same(stages.at(-1), repair.status, 'last status');
  }
}

function auditSales(records) {
  for (const sale of records.sale) {
    const lines = where(records.saleLine, 'saleId', sale.id);
    same(sale.totalCents, priceOf(lines), 'sale total');
    const kept = total(lines, ({ qty, returnedQty, unitPriceCents }) => (qty - returnedQty) * unitPriceCents);
    same(sale.totalCents - sale.returnedCents, kept, 'goods kept');
    const [plan] = where(records.installmentPlan, 'saleId', sale.id);
    const financed = plan ? Math.max(0, kept - plan.downCents) : 0;
    const interest = Math.floor((financed * Math.round((plan?.ratePct ?? 0) * 100) + 5000) / 10000);
    const dues = [...where(records.debt, 'sourceId', sale.id), ...where(records.installment, 'saleId', sale.id)];
    same(
      amounts(where(livePayments(records), 'targetId', sale.id)) + amounts(dues),
      kept + interest,
      'money of a sale',
    );
  }
}

function auditBalances(records) {
  const settlements = where(livePayments(records), 'kind', 'settlement');
  for (const payment of settlements) same(payment.amountCents, amounts(payment.allocations), 'shares of a payment');
  const shares = settlements.flatMap(({ allocations }) => allocations);
  const dues = [...records.debt, ...records.installment];
  for (const due of dues) {
    same(due.paidCents, amounts(where(shares, 'id', due.id)), 'paid on a due');
    assert.ok(due.paidCents <= due.amountCents, 'a due is overpaid');
    same(due.status === 'paid', due.paidCents === due.amountCents, 'paid status');
  }
  for (const { id } of records.customer.filter(({ mergedIntoId }) => mergedIntoId))
    same(where(Object.values(records).flat(), 'customerId', id).length, 0, 'records left on a merged customer');
  for (const customer of records.customer)
    same(customer.owedCents, owed(where(dues, 'customerId', customer.id)), 'balance');
}

/** Throws unless stock, totals, payments and balances all equal their recounts. A restore skips order numbers. */
export function audit(records, { numbersSkipped = false } = {}) {
  auditStock(records);
  auditRepairs(records, { numbersSkipped });
  auditSales(records);
  auditBalances(records);
}

const riyadhDay = (at) => new Date(Date.parse(at) + 3 * 3600_000).toISOString().slice(0, 10);

/** A Riyadh shop's figures for a day or a month. */
export function recountMoney(records, period) {
  const within = (day) => day?.startsWith(period);
  const sales = records.sale.filter(({ at }) => within(riyadhDay(at)));
  const sold = sales.flatMap(({ id }) => where(records.saleLine, 'saleId', id));
  const returns = records.saleReturn.filter(({ at }) => within(riyadhDay(at)));
  const returned = returns.flatMap(({ lines }) =>
    lines.map(({ saleLineId, qty }) => ({ ...where(records.saleLine, 'id', saleLineId)[0], qty })),
  );
  const delivered = records.repair.filter(({ deliveredAt }) => deliveredAt && within(riyadhDay(deliveredAt)));
  const cancelled = where(records.repair, 'status', 'cancelled').filter(({ closedDay }) => within(closedDay));
  const revenueCents =
    priceOf(sold) -
    priceOf(returned) +
    total(delivered, (repair) => billed(records, repair)) +
    total(where(cancelled, 'abandoned', true), ({ depositCents }) => depositCents) +
    amounts(records.repairAdjustment.filter(({ at }) => within(riyadhDay(at))));
  const costCents =
    costOf(sold) - costOf(returned) + total([...delivered, ...cancelled], (repair) => costOf(partsOn(records, repair)));
  const expensesCents = amounts(records.expense.filter(({ date }) => within(date)));
  const interestOf = (list) => total(list, ({ interestCents }) => interestCents);
  return {
    revenueCents,
    costCents,
    expensesCents,
    profitCents: revenueCents - costCents - expensesCents,
    interestCents: interestOf(sales) - interestOf(returns),
  };
}

/** The standing payments of a day or a month, by method. */
export function recountTakings(records, period) {
  const payments = livePayments(records).filter(({ at }) => riyadhDay(at).startsWith(period));
  return Object.fromEntries(
    ['cash', 'card', 'transfer'].map((method) => [method, amounts(where(payments, 'method', method))]),
  );
}
