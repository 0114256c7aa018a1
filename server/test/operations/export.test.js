import { once } from 'node:events';
import { get } from 'node:http';
import { PassThrough, Writable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { RECORD_TYPES } from '@repair-shop/core';
import readXlsx, { readSheetNames } from 'read-excel-file/node';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { addDemoShop } from '../../src/demo/demo';
import { writeJson } from '../../src/export/json';
import { cell, writeXlsx } from '../../src/export/xlsx';
import { call, clientFor, openShop } from '../support/client';
import { everyRow } from '../support/databases';
import { SampleShop } from '../support/samples';
import { startServer } from '../support/server';

const server = await startServer();
afterAll(() => server.close());
const signIn = await addDemoShop(server.database, { repairs: 250 });
const demo = clientFor(server, (await call(server.url, 'POST', '/auth/signin', { body: signIn })).body);

async function sheet(file, name) {
  const [headings, ...rows] = await readXlsx(file, { sheet: name, trim: false });
  return rows.map((row) => Object.fromEntries(headings.map((heading, index) => [heading, row[index]])));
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
  const sheetNames = await readSheetNames(file);
  expect(sheetNames).toHaveLength(RECORD_TYPES.length);
  for (const [index, type] of RECORD_TYPES.entries()) {
    const ids = rows[type].filter(({ shopId }) => shopId === demo.shop.id).map(({ id }) => id);
    expect(records[type].map(({ id }) => id)).toEqual(ids);
    expect((await sheet(file, sheetNames[index])).map(({ Id }) => Id)).toEqual(ids);
  }
  expect(records.customer[0]).toEqual(await demo.get(`/customers/${records.customer[0].id}`));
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
  expect((await sheet(file, 'Customer'))[0]).toMatchObject({
    Name: '=1+1',
    Phone: '+966501234567',
    Notes: formula.notes,
  });
  const [repair] = await sheet(file, 'Repair');
  expect(repair).toMatchObject({
    Number: 1,
    'Customer name': 'فاطمة الزهراني',
    Brand: '007',
    Model: '1e3',
    Imei: '490154203237518',
    'Reported fault': '@SUM(A1)',
    'Has passcode': true,
    'Labor (KWD)': 5.634,
    'Promised date': new Date('2026-04-03'),
    'Delivered at': null,
  });
  expect(repair['Created at'].getTime()).toBeCloseTo(Date.parse('2026-04-01T00:30Z'), -3);

  const sheets = await Promise.all((await readSheetNames(file)).map((name) => sheet(file, name)));
  expect(JSON.stringify([sheets, await owner.get('/export')])).not.toContain('zigzag');
});

test('characters that XML forbids are escaped', async () => {
  const rows = batches(1, () => [[cell.text('bell\x07 _x0041_')]]);
  const file = await workbookOf({ tables: [{ name: 'Notes', headings: ['Text'], rows }] });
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
  const file = await workbookOf({ tables: [{ name: 'Events', headings: ['N'], rows }], rowsPerSheet: 4 });
  const names = await readSheetNames(file);
  expect(names).toEqual(['Events', 'Events 2', 'Events 3'].slice(0, expected.length));
  expect(await Promise.all(names.map(async (name) => (await sheet(file, name)).map(({ N }) => N)))).toEqual(expected);
});

describe('a download that stands still', () => {
  const writers = {
    json: (rows, out) => writeJson({ pages: () => rows }, out),
    xlsx: (rows, out) => writeXlsx({ tables: [{ name: 'A', headings: ['A'], rows }], amountDecimals: 2 }, out),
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

test.each(['json', 'xlsx'])('dropped %s downloads give their turn back', async (format) => {
  for (let dropped = 0; dropped < 4; dropped++) {
    const headers = { authorization: `Bearer ${demo.token}` };
    const [response] = await once(
      get(`${server.url}/shops/${demo.shop.id}/export?format=${format}`, { headers }),
      'response',
    );
    response.destroy();
  }
  expect((await demo.get('/export')).records.repair).toHaveLength(250);
});

test('an export that cannot start is an error, not an empty file', async () => {
  vi.spyOn(server.database, 'longRead').mockRejectedValueOnce(new Error('No connection'));
  const { status, body } = await demo.tryGet('/export');
  expect([status, body.code]).toEqual([500, 'server_error']);
});
