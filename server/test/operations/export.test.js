import { PassThrough, Writable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { RECORD_TYPES, sum } from '@repair-shop/core';
import readXlsx, { readSheetNames } from 'read-excel-file/node';
import { Open } from 'unzipper';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { addDemoShop } from '../../src/demo/demo';
import { writeJson } from '../../src/export/json';
import { SHEETS } from '../../src/export/sheets';
import { cell, writeXlsx } from '../../src/export/xlsx';
import { call, clientFor, openShop } from '../support/client';
import { everyRow } from '../support/databases';
import { photoOfSize } from '../support/pictures';
import { SampleShop } from '../support/samples';
import { startServer } from '../support/server';

const server = await startServer();
afterAll(() => server.close());
const signIn = await addDemoShop(server.database, { repairs: 120 });
const demo = clientFor(server, (await call(server.url, 'POST', '/auth/signin', { body: signIn })).body);

async function sheet(file, name) {
  const [headings, ...rows] = await readXlsx(file, { sheet: name, trim: false });
  return rows.map((row) => Object.fromEntries(headings.map((heading, index) => [heading, row[index]])));
}

const sheetOf = (file, type) => sheet(file, SHEETS[type].name[0]);
const everySheet = async (file) => Promise.all((await readSheetNames(file)).map((name) => sheet(file, name)));
const oneColumn = (heading) => [{ heading, width: 20 }];

async function unzipped(file) {
  const { files } = await Open.buffer(file);
  return Object.fromEntries(await Promise.all(files.map(async (entry) => [entry.path, await entry.buffer()])));
}

async function workbookOf(workbook) {
  const out = new PassThrough();
  return (await Promise.all([buffer(out), writeXlsx({ amountDecimals: 2, ...workbook }, out)]))[0];
}

async function* batches(count, make) {
  for (let index = 0; index < count; index++) yield make(index);
}

test("both forms hold every record of the shop, and no other shop's", async () => {
  await new SampleShop(await openShop(server)).fill();
  const [rows, { records }, file] = [
    await everyRow(server.database),
    await demo.get('/export'),
    await demo.get('/export?format=xlsx'),
  ];
  for (const type of RECORD_TYPES) {
    const ids = rows[type].filter(({ shopId }) => shopId === demo.shop.id).map(({ id }) => id);
    expect(records[type].map(({ id }) => id)).toEqual(ids);
    expect(await sheetOf(file, type)).toHaveLength(ids.length);
  }
  expect(records.customer[0]).toEqual(await demo.get(`/customers/${records.customer[0].id}`));
});

test("a spreadsheet's columns sum to the reports, with what was voided kept apart", async () => {
  const shop = new SampleShop(demo);
  for (const action of ['voidPayment', 'voidDebt', 'adjustRepair', 'returnSale', 'removePart']) await shop.make(action);
  await shop.make('adjustStock', { type: 'adjust', qtyDelta: -2, reason: 'Broken' });
  const file = await demo.get('/export?format=xlsx');
  const days = await sheet(file, 'Daily report');
  const months = new Set(days.map(({ Day }) => Day.toISOString().slice(0, 7)));
  const reports = await Promise.all([...months].map((month) => demo.get(`/reports?month=${month}`)));
  const total = (rows, heading) => sum(rows, (row) => Math.round((row[`${heading} (SAR)`] ?? 0) * 100));
  const records = (await everySheet(file)).slice(1).flat();

  const FIGURES = {
    Revenue: 'revenueCents',
    Cost: 'costCents',
    Expenses: 'expensesCents',
    Interest: 'interestCents',
    'Stock written off': 'writtenOffCents',
  };
  for (const [heading, figure] of Object.entries(FIGURES)) {
    const reported = sum(reports, (report) => report[figure]);
    expect([heading, total(records, heading), total(days, heading)]).toEqual([heading, reported, reported]);
    expect(reported).not.toBe(0);
  }
  const payments = await sheet(file, 'Payments');
  for (const method of ['Cash', 'Card', 'Transfer']) {
    const taken = payments.filter(({ Method }) => Method === method);
    expect(total(taken, 'Amount')).toBe(sum(reports, ({ takenCents }) => takenCents[method.toLowerCase()]));
  }
  expect(payments.findLast((row) => row.Voided)).toMatchObject({ 'Amount (SAR)': null, 'Voided amount (SAR)': 300 });
  const dues = [...(await sheet(file, 'Debts')), ...(await sheet(file, 'Installments'))];
  expect(total(dues, 'Owed')).toBe(total(await sheet(file, 'Customers'), 'Owed'));
  expect(total(await sheet(file, 'Parts used'), 'Parts cost')).toBe(total(await sheet(file, 'Repairs'), 'Parts cost'));
});

test('a spreadsheet has names and order numbers, and no id, JSON or code word', async () => {
  const shop = await new SampleShop(await openShop(server)).fill();
  const { id: repairId, number } = await shop.make('createRepair', { depositCents: 500 });
  await shop.client.write('editRepair', { repairId, customerId: await shop.idOf('createCustomer', { name: 'Huda' }) });
  await shop.make('addPart', { repairId, findingId: null });
  const file = await shop.client.get('/export?format=xlsx');
  expect((await sheet(file, 'Payments')).at(-1)).toMatchObject({
    Customer: 'Huda',
    For: `Order ${number}`,
    By: 'Noura',
  });
  expect((await sheet(file, 'Stock movements')).at(-1)).toMatchObject({ Kind: 'Repair', For: `Order ${number}` });
  expect((await sheet(file, 'Repair timeline')).find(({ Kind }) => Kind === 'Edit')).toMatchObject({
    Order: number,
    Details: 'Customer: أحمد الغامدي\u200E → Huda',
  });
  expect((await sheet(file, 'Returns'))[0].Items).toMatch(/^Screen \d+ × 1$/);
  for (const workbook of [file, await demo.get('/export?format=xlsx')]) {
    const cells = (await everySheet(workbook)).flat().flatMap(Object.entries).flat();
    expect(cells.filter((text) => /[\da-f]{8}-[\da-f]{4}-|[{[_]|Cents|undefined|NaN/.test(text))).toEqual([]);
  }
});

test("an Arabic shop's spreadsheet is in Arabic, from right to left", async () => {
  const { client } = await new SampleShop(await openShop(server, { locale: 'ar' })).fill();
  const file = await client.get('/export?format=xlsx');
  const names = await readSheetNames(file);
  const headings = await Promise.all(names.map(async (name) => (await readXlsx(file, { sheet: name }))[0]));
  expect([names, headings].join().replace(/SAR|IMEI/g, '')).not.toMatch(/[a-z]/i);
  for (const row of headings) expect([...new Set(row)]).toEqual(row);
  expect((await sheet(file, 'الصيانة'))[0]).toMatchObject({ 'رقم الطلب': 1, الحالة: 'مستلَم', 'العربون (SAR)': 30 });
  const sheets = Object.entries(await unzipped(file)).filter(([path]) => path.includes('worksheets'));
  expect(sheets.map(([, xml]) => xml.includes('rightToLeft="1"'))).toEqual(names.map(() => true));
});

test("the photos come in a folder for each order, all of them or one month's", async () => {
  const shop = new SampleShop(await openShop(server));
  const [first, second] = [await shop.idOf('createRepair'), await shop.idOf('createRepair')];
  const pictures = [1, 2, 3].map(() => photoOfSize(2000));
  const add = (repairId, bytes, at) => shop.client.write('addPhoto', { repairId }, { bytes, at });
  await add(first, pictures[0], '2026-03-31T20:00:00Z');
  await add(second, pictures[1], '2026-03-31T20:30:00Z');
  await add(first, pictures[2], '2026-03-31T21:30:00Z');
  await new SampleShop(demo).make('addPhoto');
  const april = { '1/1-2 2026-04-01.jpg': pictures[2] };
  expect(await unzipped(await shop.client.get('/export?format=photos'))).toEqual({
    '1/1-1 2026-03-31.jpg': pictures[0],
    '2/2-1 2026-03-31.jpg': pictures[1],
    ...april,
  });
  expect(await unzipped(await shop.client.get('/export?format=photos&month=2026-04'))).toEqual(april);
});

test('a spreadsheet keeps text as text, and has amounts and times that can be summed and sorted', async () => {
  const owner = await openShop(server, { currency: 'KWD' });
  const formula = await owner.write('createCustomer', {
    name: '=1+1',
    phone: '0501234567',
    notes: '<b>A</b> & "B"\nC',
  });
  const arabic = await owner.write('createCustomer', { name: 'فاطمة الزهراني' });
  const order = {
    brand: '007',
    model: '1e3',
    reportedFault: '@SUM(A1)',
    imei: '490154203237518',
    passcodeNote: 'zigzag',
  };
  await owner.write(
    'createRepair',
    { ...order, customerId: arabic.id, laborCents: 5634, promisedDate: '2026-04-03' },
    { at: '2026-03-31T21:30:00.000Z' },
  );

  const { headers, body: file } = await owner.tryGet('/export?format=xlsx');
  expect(headers.get('content-disposition')).toMatch(/^attachment; filename="repair-shop-[\d-]{10}\.xlsx"$/);
  expect((await sheet(file, 'Customers'))[0]).toMatchObject({
    Name: '=1+1',
    Phone: '+966501234567',
    Notes: formula.notes,
  });
  const [repair] = await sheet(file, 'Repairs');
  expect(repair).toMatchObject({
    Order: 1,
    Customer: 'فاطمة الزهراني',
    Brand: '007',
    Model: '1e3',
    'IMEI or serial': '490154203237518',
    'Reported fault': '@SUM(A1)',
    'Has a passcode': 'Yes',
    'Labour (KWD)': 5.634,
    'Promised date': new Date('2026-04-03'),
    Delivered: null,
  });
  expect(repair.Added.getTime()).toBeCloseTo(Date.parse('2026-04-01T00:30Z'), -3);

  expect(JSON.stringify([await everySheet(file), await owner.get('/export')])).not.toContain('zigzag');
});

test('characters that XML forbids are escaped', async () => {
  const rows = batches(1, () => [[cell.text('bell\x07 _x0041_')]]);
  const file = await workbookOf({ tables: [{ name: 'Notes', columns: oneColumn('Text'), rows }] });
  expect(await sheet(file, 'Notes')).toEqual([{ Text: 'bell_x0007_ _x005f_x0041_' }]);
});

test.each([
  [
    6,
    [
      [0, 1, 2],
      [3, 4, 5],
    ],
  ],
  [
    8,
    [
      [0, 1, 2],
      [3, 4, 5],
      [6, 7],
    ],
  ],
])('%i rows that do not fit one sheet go on in the next', async (count, expected) => {
  const rows = batches(count / 2, (index) => [[cell.number(index * 2)], [cell.number(index * 2 + 1)]]);
  const file = await workbookOf({ tables: [{ name: 'Events', columns: oneColumn('N'), rows }], rowsPerSheet: 4 });
  const names = await readSheetNames(file);
  expect(names).toEqual(['Events', 'Events 2', 'Events 3'].slice(0, expected.length));
  expect(await Promise.all(names.map(async (name) => (await sheet(file, name)).map(({ N }) => N)))).toEqual(expected);
});

describe('a download that stands still', () => {
  const writers = {
    json: (rows, out) => writeJson({ pages: () => rows }, out),
    xlsx: (rows, out) => writeXlsx({ tables: [{ name: 'A', columns: oneColumn('A'), rows }], amountDecimals: 2 }, out),
  };

  test.each(Object.keys(writers))('stops the reading of %s, and ends it when it is dropped', async (format) => {
    const ALL = 5000;
    let read = 0;
    const rows = batches(ALL, () => {
      read++;
      return Array.from({ length: 100 }, () => [cell.text(crypto.randomUUID())]);
    });
    const out = new Writable({ write: () => undefined });
    const writing = writers[format](rows, out);
    for (let before = -1; read !== before; await sleep(100)) before = read;
    expect(read).toBeLessThan(ALL / 10);
    out.destroy();
    await expect(writing).rejects.toThrow();
  });
});

test('an export that cannot start is an error, not an empty file', async () => {
  vi.spyOn(server.database, 'longRead').mockRejectedValueOnce(new Error('No connection'));
  const { status, body } = await demo.tryGet('/export');
  expect([status, body.code]).toEqual([500, 'server_error']);
});
