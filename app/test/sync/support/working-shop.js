/** What a device lacks of a shop that is under 90 days old, worked out apart from the descriptions in core. */
export function lackingOn({ state: { tables, partial, role } }, records) {
  const { stockMovement: _history, ...wanted } = {
    ...records,
    item: records.item.filter(({ archived }) => !archived),
    debt: records.debt.filter(({ status, sourceId }) => status === 'due' || sourceId),
    payment: records.payment.filter(({ kind }) => kind !== 'settlement'),
    expense: role === 'owner' ? records.expense : [],
  };
  return Object.entries(wanted).flatMap(([type, ofType]) =>
    ofType.filter(({ id }) => !tables[type].has(id) || partial.has(id)).map(({ id }) => `${type} ${id}`),
  );
}
