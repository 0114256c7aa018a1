import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { signIn } from '../../../server/test/support/client';
import { withServerOn } from './support/backups';
import { Device } from './support/device';

const fixture = (name) => readFileSync(new URL(`fixtures/${name}`, import.meta.url));

test.each(['0.1.0', '0.1.1'])(
  'the queue and cache that release %s stored still open offline, and drain',
  async (release) => {
    const { at, email, deviceId, rows, secrets } = JSON.parse(fixture(`${release}.json`));
    await withServerOn(
      gunzipSync(fixture(`${release}.sqlite.gz`)),
      () => Date.parse(at),
      async (server) => {
        const owner = await signIn(server, email);
        const device = new Device(server, owner, { deviceId, rows: new Map(rows), secrets: new Map(secrets) });
        const summary = () => [
          device.all('repair').map(({ number }) => number),
          device.all('customer')[0].owedCents,
          device.all('item')[0].qty,
        ];
        await device.restart();
        expect([device.state.waiting.length, ...summary()]).toEqual([4, [1, null], 60_00, 1]);
        await device.settle();
        expect([device.state.waiting.length, ...summary()]).toEqual([0, [1, 2], 60_00, 1]);
        expect(device.state.refused).toMatchObject([{ action: 'createSale', problems: [{ code: 'out_of_stock' }] }]);
        expect(await owner.get(`/repairs/${device.all('repair')[1].id}/passcode`)).toEqual({ passcodeNote: '2580' });
      },
    );
  },
);
