import { leftToRight, RECORD_TYPES, type AnyRecord, type Repair, type Tables } from '@repair-shop/core';

/** An order's number, or its reference until the server has given it one. */
export function orderCode({ number, reference }: Repair): string {
  return number === null ? reference : `#${number}`;
}

export function deviceName({ brand, model }: Repair): string {
  return `${brand} ${model}`;
}

function nameOf(record: AnyRecord): string {
  if ('reference' in record) return `${leftToRight(orderCode(record))} ${deviceName(record)}`;
  if ('summary' in record) return record.summary;
  if ('category' in record) return record.category;
  return 'name' in record ? record.name : '';
}

/** The order that a write belongs to, if any. */
export function repairIdOf(action: string, input: Record<string, unknown>, tables: Tables): string | null {
  const payment = action === 'voidPayment' ? tables.payment.get(input.id as string) : input;
  const id =
    action === 'createRepair'
      ? input.id
      : (input.repairId ?? (payment?.targetType === 'repair' ? payment.targetId : null));
  return (id as string | undefined) ?? null;
}

/** Names the record that a write is about, so that a notice can say which. */
export function subjectOf(input: Record<string, unknown>, repairId: string | null, ...views: Tables[]): string {
  const customerOfPayment = views[0]?.payment.get(input.id as string)?.customerId;
  for (const id of [repairId, input.saleId, input.id, input.itemId, input.customerId, customerOfPayment]) {
    for (const tables of views) {
      for (const type of RECORD_TYPES) {
        const record = tables[type].get(id as string);
        if (record && nameOf(record)) return nameOf(record);
      }
    }
  }
  return '';
}
