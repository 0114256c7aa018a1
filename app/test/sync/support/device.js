import { randomUUID } from 'node:crypto';
import { actions } from '@repair-shop/core';
import axios, { AxiosError } from 'axios';
import { Api, Server } from '../../../src/data/sync/api';
import { Replica } from '../../../src/data/sync/replica';
import { ShopSync } from '../../../src/data/sync/shop-sync';

const SERVER_URL = 'https://shop.test';

/**
 * A device's storage over a map. `beforeChange(key, value)` runs before each row is written or removed, and may throw.
 * Like AsyncStorage on iOS, it writes several rows one by one.
 */
function storageOver(rows, beforeChange) {
  const change = (key, value) => {
    beforeChange(key, value);
    if (value === null) rows.delete(key);
    else rows.set(key, value);
  };
  return {
    get: async (key) => rows.get(key) ?? null,
    getMany: async (keys) => keys.map((key) => rows.get(key) ?? null),
    keys: async (prefix) => [...rows.keys()].filter((key) => key.startsWith(prefix)),
    set: async (pairs) => pairs.forEach(([key, value]) => change(key, value)),
    remove: async (keys) => keys.forEach((key) => change(key, null)),
    async commit({ removed, rows: pairs, head }) {
      if ((rows.get(head.key) ?? null) !== head.was) return false;
      for (const key of removed) change(key, null);
      for (const [key, value] of [...pairs, [head.key, head.value]]) change(key, value);
      return true;
    },
  };
}

export const noAnswer = (code = AxiosError.ERR_NETWORK) => Promise.reject(new AxiosError('No answer', code));
export const htmlPage = (status) => ({
  status,
  headers: { 'content-type': 'text/html' },
  data: '<html>Wi-Fi login</html>',
});
export const refusing = (status, code) => () => ({
  status,
  headers: {},
  data: JSON.stringify({ code, problems: [{ code }] }),
});
export const OFFLINE = () => noAnswer();
export const ONLINE = (send) => send();
export const LOSES_REPLY = (send) => send().then(() => noAnswer());

/** A phone or a tab with the app's real data layer. `network(send, request)` decides what becomes of each request. */
export class Device {
  network = ONLINE;
  beforeChange = () => undefined;
  clockError = 0;
  notices = [];

  constructor(
    server,
    session,
    {
      rows = new Map(),
      secrets = new Map(),
      deviceId = randomUUID(),
      storage,
      isBrowser = false,
      capacity = Infinity,
    } = {},
  ) {
    Object.assign(this, { server, session, rows, secrets, deviceId, storage, isBrowser, capacity });
  }

  /** Signs in and downloads the shop. */
  static async of(server, session, shared) {
    const device = new Device(server, session, shared);
    await device.restart();
    await device.sync.pull();
    await device.replica.save();
    return device;
  }

  get state() {
    return this.replica.store.getState();
  }

  all(type) {
    return [...this.state.tables[type].values()];
  }

  /** In characters, as `capacity` is. */
  get storedSize() {
    return [...this.rows.values()].reduce((size, row) => size + row.length, 0);
  }

  /** Starts the app from what is on disk, and waits until all of that has been read. */
  async restart(signedIn) {
    await this.open(signedIn);
    await this.replica.loaded;
  }

  /** Starts the app, as far as its first screen. */
  async open(signedIn) {
    const { shop, member, token, refreshToken } = this.session;
    const secrets = storageOver(this.secrets, (key, value) => this.beforeChange(key, value));
    this.replica = await Replica.open({
      scope: { serverUrl: SERVER_URL, shopId: shop.id, memberId: member.id },
      deviceId: this.deviceId,
      storage: this.storage ?? storageOver(this.rows, (key, value) => this.#beforeStoring(key, value)),
      secrets: {
        isSecure: !this.isBrowser,
        get: secrets.get,
        set: (key, value) => secrets.set([[key, value]]),
        remove: (key) => secrets.remove([key]),
      },
      deviceTime: () => this.server.now() + this.clockError,
      signedIn,
    });
    const api = new Api(new Server(SERVER_URL, this.#adapter), { token, refreshToken });
    this.sync = new ShopSync(this.replica, api, (notice) => this.notices.push(notice));
  }

  /** Queues a write and gives its key, which is also the id of what it creates. */
  async write(action, input = {}, key = randomUUID()) {
    const creates = actions[action].method === 'POST' && 'id' in actions[action].input.shape;
    await this.replica.submit({ action, input: { ...(creates && { id: key }), ...input }, key });
    return key;
  }

  /** Sends all that can go, catches up and saves. */
  async settle() {
    while (await this.sync.sendNext());
    await this.sync.pull();
    await this.replica.save();
  }

  #beforeStoring(key, value) {
    this.beforeChange(key, value);
    const growth = (value?.length ?? 0) - (this.rows.get(key)?.length ?? 0);
    if (growth > 0 && this.capacity < Infinity && this.storedSize + growth > this.capacity)
      throw new Error('Disk full');
  }

  #adapter = async (config) => {
    const request = {
      method: config.method,
      url: axios.getUri(config).slice(SERVER_URL.length),
      headers: config.headers.toJSON(),
      payload: config.data,
    };
    const send = async () => {
      const { statusCode, headers, body } = await this.server.app.inject({
        ...request,
        headers: { ...request.headers, ...(!config.data && { 'Content-Type': 'application/json' }) },
      });
      return { status: statusCode, headers, data: body };
    };
    let stop;
    const stopped = new Promise((_resolve, reject) => (stop = () => reject(new axios.CanceledError())));
    config.signal?.addEventListener('abort', stop);
    const answered = Promise.race([this.network(send, request), stopped]);
    const response = { ...(await answered.finally(() => config.signal?.removeEventListener('abort', stop))), config };
    if (response.status >= 300) throw new AxiosError('Refused', AxiosError.ERR_BAD_RESPONSE, config, null, response);
    return response;
  };
}
