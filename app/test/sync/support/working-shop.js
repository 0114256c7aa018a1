/**
 * What a device lacks of a shop that is under 90 days old, worked out apart from the descriptions in core.
 * One with little storage may do without what is closed and paid.
 */
export function lackingOn({ state: { tables, partial, role }, capacity }, records) {
  const unpaid = [...records.debt, ...records.installment].filter(({ status }) => status === 'due');
  const inHand = [
    ...unpaid.map((due) => due.saleId ?? due.sourceId ?? due.id),
    ...records.repair.filter(({ closedDay }) => !closedDay).map(({ id }) => id),
  ];
  const history =
    capacity < Infinity ? [] : [...records.repair, ...records.sale, ...(role === 'owner' ? records.expense : [])];
  const wholes = new Set([...inHand, ...history.map(({ id }) => id)]);
  const isWanted = (type, record) =>
    ['shop', 'member', 'category', 'customer'].includes(type) ||
    (type === 'item' && !record.archived) ||
    wholes.has(record.repairId ?? record.saleId ?? record.sourceId ?? record.targetId ?? record.id);
  return Object.entries(records).flatMap(([type, ofType]) =>
    ofType
      .filter((record) => isWanted(type, record) && (!tables[type].has(record.id) || partial.has(record.id)))
      .map(({ id }) => `${type} ${id}`),
  );
}
