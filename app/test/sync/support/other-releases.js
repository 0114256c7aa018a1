/** A device's stored cache as plain values, without the orders' shelves and the adjustments. It leaves the device. */
function takeCache({ rows }) {
  const headKey = [...rows.keys()].find((key) => key.endsWith('|cache|head'));
  const prefix = headKey.slice(0, -'head'.length);
  const { kinds, ...head } = JSON.parse(rows.get(headKey));
  for (const kind of Object.values(kinds)) kind.pages = [];
  for (const [key, row] of [...rows].filter(([name]) => name.startsWith(prefix))) {
    const [type, number] = key.slice(prefix.length).split('|');
    if (kinds[type]) kinds[type].pages[number] = JSON.parse(row);
    rows.delete(key);
  }
  delete kinds.repairAdjustment;
  const shelf = kinds.repair.columns.indexOf('shelf');
  for (const values of [kinds.repair.columns, ...kinds.repair.pages.flat()]) values.splice(shelf, 1);
  return { prefix, head, kinds };
}

/** Stores a saved cache as a release would that lacks one of our fields and kinds, and has one of each that we lack. */
export function storeAsOtherRelease(device) {
  const { prefix, head, kinds } = takeCache(device);
  kinds.loaner = { columns: ['id'], pages: [[['1']]] };
  for (const values of [kinds.repair.columns, ...kinds.repair.pages.flat()]) values.unshift('colour');
  for (const [type, kind] of Object.entries(kinds)) {
    kind.pages.forEach((page, number) => device.rows.set(`${prefix}${type}|${number}|1`, JSON.stringify(page)));
    kind.pages = kind.pages.length;
  }
  device.rows.set(`${prefix}head`, JSON.stringify({ ...head, kinds }));
}

/** Stores a saved cache in the format of release 0.1. */
export function storeAsFirstRelease(device) {
  const { prefix, head, kinds } = takeCache(device);
  const tables = Object.fromEntries(
    Object.entries(kinds).map(([type, { columns, pages }]) => [type, { columns, rows: pages.flat() }]),
  );
  const whole = [...tables.repair.rows, ...tables.sale.rows]
    .map(([id]) => id)
    .filter((id) => !head.partial.includes(id));
  const text = JSON.stringify({ ...head, format: 1, whole, tables });
  device.rows.set(`${prefix}0`, `1 ${head.cursor} ${text.length}\n${text}`);
}
