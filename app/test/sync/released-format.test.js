import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { describe, expect, onTestFinished, test } from 'vitest';
import { signIn } from '../../../server/test/support/client';
import { serverOn } from './support/backups';
import { browserTabs } from './support/browser';
import { Device } from './support/device';

const fixture = (name) => readFileSync(new URL(`fixtures/${name}`, import.meta.url));

/** A device and its server as that release left them: one write refused, and four queued, of which the first has got through. */
async function stateLeftBy(release) {
  const { at, email, deviceId, rows, secrets } = JSON.parse(fixture(`${release}.json`));
  const server = await serverOn(gunzipSync(fixture(`${release}.sqlite.gz`)), () => Date.parse(at));
  onTestFinished(server.close);
  const owner = await signIn(server, email);
  return { owner, device: new Device(server, owner, { deviceId, rows: new Map(rows), secrets: new Map(secrets) }) };
}

describe.each(['0.1.0', '0.1.1', '0.2.0', '0.2.1'])('what release %s stored', (release) => {
  test.each(['a phone', 'a browser'])('opens offline in %s, and drains', async (host) => {
    const { owner, device } = await stateLeftBy(release);
    if (host === 'a browser') [device.storage] = await browserTabs(1, device.rows);
    const summary = () => [
      device.state.waiting.length,
      device.all('repair').map(({ number }) => number),
      device.all('customer')[0].owedCents,
      device.all('item')[0].qty,
    ];
    await device.restart();
    await device.replica.save();
    await device.restart();
    expect(summary()).toEqual([4, [1, null], 60_00, 1]);
    expect(device.all('repair')[0]).toMatchObject({ discountCents: 0, underWarranty: false, hold: null });
    expect(device.replica.writes.map(({ currency }) => currency)).toEqual(Array(5).fill('SAR'));

    await device.settle();
    expect(summary()).toEqual([0, [1, 2], 60_00, 1]);
    expect(device.state.refused).toMatchObject([{ action: 'createSale', problems: [{ code: 'out_of_stock' }] }]);
    expect(await owner.get(`/repairs/${device.all('repair')[1].id}/passcode`)).toEqual({ passcodeNote: '2580' });
  });

  test('has a write that is still known as a repeat, by its own route and in a batch', async () => {
    const { owner, device } = await stateLeftBy(release);
    await device.restart();
    const [{ action, input, key, at }] = device.state.waiting;
    const { body: first } = await owner.tryWrite(action, input, { key, at });
    expect(first.record.status).toBe('delivered');
    const data = { writes: [{ action, input, key, updatedAt: at }] };
    const { answers } = await device.sync.call({ method: 'POST', url: '/writes', data, expect: 'answers' });
    expect(answers).toEqual([{ key, reply: first }]);
  });
});
