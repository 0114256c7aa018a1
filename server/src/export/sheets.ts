import {
  discountOf,
  isCancelledDue,
  outstanding,
  parentOf,
  partCharge,
  partCost,
  repairTotals,
  type Due,
  type RecordRef,
  type Records,
  type RecordType,
  type StockMovement,
} from '@repair-shop/core';
import type { ColumnName } from './columns';
import { detailsInWords, namedInDetails } from './event-details';
import { joined, type Names } from './names';
import type { Word, Wording } from './wording';

/** A figure of the reports. Its column holds what the record adds to it, worked out by the reports' own code. */
interface Reported {
  reported: ColumnName;
}
type Worked<Record> = [ColumnName, (record: Record, names: Names) => unknown];
export type SheetColumn<Record> = (keyof Record & ColumnName) | Worked<Record> | Reported;

export interface Sheet<Record> {
  name: Wording;
  columns: SheetColumn<Record>[];
  /** Records that its cells name, besides those that the table of kinds knows of. */
  alsoNames?(record: Record): RecordRef[];
}

const REVENUE: Reported = { reported: 'revenueCents' };
const COST: Reported = { reported: 'costCents' };
const INTEREST: Reported = { reported: 'interestCents' };
const STATE_OF_A_DUE: SheetColumn<Due>[] = [
  ['status', (due): Word => (isCancelledDue(due) && due.status !== 'voided' ? 'cancelled' : due.status)],
  ['amountCents', (due) => (due.status === 'voided' ? null : due.amountCents)],
  'paidCents',
  ['owedCents', outstanding],
];

const causeOf = ({ type, refId }: StockMovement): RecordRef[] =>
  refId ? [{ type: type === 'repair_use' ? 'repair' : 'sale', id: refId }] : [];

/** In the workbook's order. A new kind of record does not compile until it has its sheet. */
export const SHEETS: { [T in RecordType]: Sheet<Records[T]> } = {
  repair: {
    name: ['Repairs', 'الصيانة'],
    columns: [
      'number',
      'createdAt',
      'customerId',
      'brand',
      'model',
      'status',
      'closedDay',
      REVENUE,
      COST,
      'laborCents',
      'partsPriceCents',
      ['discountCents', discountOf],
      'adjustedCents',
      ['totalCents', (repair) => (repair.status === 'cancelled' ? null : repairTotals(repair).totalCents)],
      'depositCents',
      'partsCostCents',
      'estimateCents',
      'agreedCents',
      'technicianId',
      'reportedFault',
      'condition',
      'imei',
      'leftWith',
      'hasPasscode',
      'shelf',
      'promisedDate',
      'promisedTime',
      'waitingFor',
      'hold',
      'unrepaired',
      'abandoned',
      'deliveredAt',
      'warrantyDays',
      'warrantyUntil',
      'comebackOf',
      'underWarranty',
      'reference',
    ],
  },
  repairEvent: {
    name: ['Repair timeline', 'سجل الصيانة'],
    columns: ['repairId', 'at', 'kind', 'status', ['detail', detailsInWords], 'amountCents', 'note', 'byMemberId'],
    alsoNames: namedInDetails,
  },
  repairFinding: {
    name: ['Findings', 'الأعطال'],
    columns: ['repairId', 'at', 'area', 'note', 'outcome', 'byMemberId'],
  },
  repairPart: {
    name: ['Parts used', 'القطع المستخدمة'],
    columns: [
      'repairId',
      'createdAt',
      'name',
      'qty',
      'unitCostCents',
      'unitPriceCents',
      ['partsCostCents', (part) => (part.removedAt ? null : partCost(part))],
      ['partsPriceCents', (part) => (part.removedAt ? null : partCharge(part))],
      'damaged',
      'removedAt',
      'findingId',
    ],
  },
  wantedPart: {
    name: ['Parts wanted', 'القطع المطلوبة'],
    columns: ['repairId', 'createdAt', 'name', 'qty', 'ordered', 'expectedDate', 'arrivedAt', 'endedAt'],
  },
  repairAdjustment: {
    name: ['Adjustments', 'التسويات'],
    columns: ['day', 'repairId', REVENUE, 'refundCents', 'reason', 'technicianId', 'byMemberId'],
  },
  repairPhoto: { name: ['Photos', 'الصور'], columns: ['repairId', 'at', 'findingId', 'byMemberId'] },
  sale: {
    name: ['Sales', 'المبيعات'],
    columns: [
      'day',
      'summary',
      'customerId',
      REVENUE,
      COST,
      INTEREST,
      // A sale that is paid at once is stored as `cash`, whatever its method.
      ['payType', ({ payType }): Word => (payType === 'cash' ? 'paid' : payType)],
      'method',
      'byMemberId',
      'at',
    ],
  },
  saleLine: {
    name: ['Items sold', 'الأصناف المبيعة'],
    columns: ['saleId', 'customerId', 'name', 'qty', 'returnedQty', 'unitPriceCents', 'unitCostCents'],
  },
  saleReturn: {
    name: ['Returns', 'المرتجعات'],
    columns: [
      'day',
      [
        'summary',
        ({ lines }, names) =>
          joined(lines.map(({ saleLineId: id, qty }) => `${names.of({ type: 'saleLine', id })} × ${qty}`)),
      ],
      REVENUE,
      COST,
      INTEREST,
      'refundCents',
      'saleId',
      'byMemberId',
    ],
  },
  payment: {
    name: ['Payments', 'المدفوعات'],
    columns: [
      'day',
      'customerId',
      'kind',
      'method',
      ['amountCents', ({ voidedAt, amountCents }) => (voidedAt ? null : amountCents)],
      [
        'about',
        (payment, names) =>
          payment.allocations.map((due) => names.of(due)).join(' + ') || names.of(parentOf('payment', payment)),
      ],
      'byMemberId',
      'at',
      'voidedAt',
      ['voidedCents', ({ voidedAt, amountCents }) => (voidedAt ? amountCents : null)],
    ],
  },
  expense: { name: ['Expenses', 'المصروفات'], columns: ['date', 'category', { reported: 'expensesCents' }, 'note'] },
  customer: {
    name: ['Customers', 'العملاء'],
    columns: ['name', 'phone', 'owedCents', 'notes', 'createdAt', 'archived', 'mergedIntoId'],
  },
  debt: {
    name: ['Debts', 'الديون'],
    columns: [
      'createdAt',
      'customerId',
      'sourceType',
      ...STATE_OF_A_DUE,
      ['about', (debt, names) => names.of(parentOf('debt', debt))],
      'note',
      ['voidedCents', ({ status, amountCents }) => (status === 'voided' ? amountCents : null)],
    ],
  },
  installmentPlan: {
    name: ['Installment plans', 'خطط التقسيط'],
    columns: ['customerId', 'saleId', 'downCents', 'ratePct', 'count', 'period', 'firstDue'],
  },
  installment: {
    name: ['Installments', 'الأقساط'],
    columns: ['dueDate', 'customerId', 'seq', ...STATE_OF_A_DUE, 'saleId'],
  },
  item: {
    name: ['Inventory', 'المخزون'],
    columns: [
      'name',
      'sku',
      'categoryId',
      'kind',
      'qty',
      'minQty',
      ['unitCostCents', (item) => item.costCents],
      'priceCents',
      'archived',
    ],
  },
  stockMovement: {
    name: ['Stock movements', 'حركات المخزون'],
    columns: [
      'at',
      'itemId',
      'type',
      'qtyDelta',
      'unitCostCents',
      { reported: 'writtenOffCents' },
      ['about', (movement, names) => names.of(causeOf(movement)[0])],
      'reason',
      'byMemberId',
    ],
    alsoNames: causeOf,
  },
  category: { name: ['Categories', 'الفئات'], columns: ['name', 'kind'] },
  member: { name: ['Staff', 'الموظفون'], columns: ['name', 'role', 'active', 'createdAt'] },
  shop: {
    name: ['Shop', 'المحل'],
    columns: [
      'name',
      'phone',
      'address',
      'country',
      'currency',
      'timeZone',
      'locale',
      'warrantyDays',
      'terms',
      'planStatus',
    ],
  },
};
