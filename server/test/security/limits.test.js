import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { deflateSync, gzipSync } from 'node:zlib';
import { LIMITS } from '@repair-shop/core';
import { PNG } from 'pngjs';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { call, openShop } from '../support/client';
import { cleanUp, tempFolder } from '../support/command';
import { batched, batchRequest, send } from '../support/operations';
import { jpegOf } from '../support/pictures';
import { pngOf, SampleShop } from '../support/samples';
import { startServer } from '../support/server';

const webRoot = tempFolder();
writeFileSync(join(webRoot, 'index.html'), '<!doctype html>');
const server = await startServer({ webRoot });
afterAll(() => server.close().then(cleanUp));
const owner = await openShop(server);
const shop = new SampleShop(owner);

describe('the logo', () => {
  const setLogo = (bytes) => owner.tryWrite('setLogo', { base64: Buffer.from(bytes).toString('base64') });

  test.each([
    ['image/png', pngOf(LIMITS.logoPixels)],
    ['image/jpeg', jpegOf(LIMITS.logoPixels, 40)],
  ])('may be an %s, and comes back as it was', async (type, bytes) => {
    expect((await setLogo(bytes)).status).toBe(200);
    const { headers, body } = await owner.tryGet('/logo');
    expect([headers.get('content-type'), body.equals(bytes)]).toEqual([type, true]);
  });

  test.each([
    ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg"><script>alert(1)</script></svg>'],
    ['a page behind a PNG signature', Buffer.concat([pngOf(8).subarray(0, 8), Buffer.from('<html></html>')])],
    ['a PNG that was cut short', pngOf(64).subarray(0, 60)],
    ['a JPEG that was cut short', jpegOf(64, 64).subarray(0, 200)],
    ['a PNG with too many pixels', pngOf(LIMITS.logoPixels + 1, 1)],
    ['a JPEG with too many pixels', jpegOf(LIMITS.logoPixels + 1, 8)],
  ])('may not be %s', async (_what, bytes) => {
    const { status, body } = await setLogo(bytes);
    expect([status, body.code]).toEqual([422, 'bad_image']);
  });

  test('is not decoded if it would unpack to more than its size allows', async () => {
    const packed = deflateSync(Buffer.alloc(50_000_000));
    const length = Buffer.alloc(4);
    length.writeUInt32BE(packed.length);
    const signatureAndHeader = pngOf(8).subarray(0, 33);
    const decode = vi.spyOn(PNG.sync, 'read');
    const { body } = await setLogo(Buffer.concat([signatureAndHeader, length, Buffer.from('IDAT'), packed, length]));
    expect([body.code, decode.mock.calls.length]).toEqual(['bad_image', 0]);
  });

  test('may not be a large file', async () => {
    expect((await setLogo(Buffer.alloc(LIMITS.logoBytes + 3))).status).toBe(413);
  });
});

describe('limits', () => {
  const lines = async (count) => {
    const itemId = await shop.itemId();
    return { lines: Array.from({ length: count }, () => ({ id: randomUUID(), itemId, qty: 1 })) };
  };

  test.each([
    ['createCustomer', 'name', 'too_long', LIMITS.name, (size) => ({ name: 'x'.repeat(size) })],
    ['createCustomer', 'notes', 'too_long', LIMITS.text, (size) => ({ notes: 'x'.repeat(size) })],
    ['createExpense', 'amountCents', 'amount_too_big', LIMITS.amount, (amountCents) => ({ amountCents })],
    ['createItem', 'qty', 'too_big', LIMITS.quantity, (qty) => ({ qty })],
    ['createSale', 'lines', 'too_many', LIMITS.cartLines, lines],
  ])('%s takes %s up to its limit, and names the field past it', async (action, field, code, limit, sized) => {
    const write = async (size) => owner.tryWrite(action, { ...(await shop.input(action)), ...(await sized(size)) });
    expect((await write(limit)).status).toBe(201);
    const { status, body } = await write(limit + 1);
    expect([status, body.code, Object.keys(body.fields)]).toEqual([422, code, [field]]);
  });

  test('a body that is too large is refused before any of it is sent', async () => {
    const headers = { 'content-type': 'application/json', 'content-length': LIMITS.bodyBytes + 1 };
    const sending = request(`${server.url}/auth/signin`, { method: 'POST', headers });
    sending.flushHeaders();
    const [response] = await once(sending, 'response');
    expect(response.statusCode).toBe(413);
    sending.destroy();
  });
});

test.each(['/', '/repairs/42', '/health', '/shops/none', '/%zz'])('%s has the security headers', async (path) => {
  const { headers } = await call(server.url, 'GET', path, { headers: { accept: 'text/html' } });
  expect(headers.get('content-security-policy')).toMatch(/^default-src 'self';.* frame-ancestors 'none'/);
  expect(headers.get('content-security-policy')).toContain("; script-src 'self' 'wasm-unsafe-eval';");
  expect(headers.get('content-security-policy')).not.toMatch(/'unsafe-eval|https?:|\*/);
  expect(headers.get('x-content-type-options')).toBe('nosniff');
  expect(headers.get('referrer-policy')).toBe('no-referrer');
  expect(headers.get('strict-transport-security')).toMatch(/^max-age=/);
});

test('a download is compressed for a client that accepts it, and no request is unpacked', async () => {
  const encodingFor = async (accepted) => {
    const asking = { token: owner.token, headers: { 'accept-encoding': accepted } };
    return (await call(server.url, 'GET', `/shops/${owner.shop.id}/download`, asking)).headers.get('content-encoding');
  };
  expect([await encodingFor('gzip, br'), await encodingFor('identity')]).toEqual(['gzip', null]);
  const batch = batchRequest(owner, [batched('editShop', { name: 'Packed' })]);
  const packed = { ...batch, body: gzipSync(JSON.stringify(batch.body)), headers: { 'content-encoding': 'gzip' } };
  expect((await send(server, packed)).body.code).toBe('bad_request');
});

test("a shop's records are not left in any HTTP cache", async () => {
  expect((await owner.tryGet('/repairs')).headers.get('cache-control')).toBe('no-store');
});
