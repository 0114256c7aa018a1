import { randomUUID } from 'node:crypto';
import { actions, requestFor } from '@repair-shop/core';
import { SMALL_JPEG } from './pictures';

export const PASSWORD = 'correct horse battery';

export async function call(url, method, path, { token, body, headers } = {}) {
  const response = await fetch(url + path, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': 'application/json' }),
      ...headers,
    },
    body: Buffer.isBuffer(body) ? body : body && JSON.stringify(body),
  });
  const isJson = response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
  };
}

/** The request for an action, by its name. A photo's is a small JPEG unless `bytes` are given. */
export function writeRequest({ shop, token }, name, input, options = {}) {
  const { key = randomUUID(), at = new Date().toISOString(), headers, bytes = SMALL_JPEG } = options;
  const { method, url, body } = requestFor(actions[name], shop.id, input, at);
  const request = { method, url, body, token, headers: { 'idempotency-key': key, ...headers } };
  if (!actions[name].carriesFile) return request;
  const query = new URLSearchParams(Object.entries(body).filter(([, value]) => value));
  return {
    ...request,
    url: `${url}?${query}`,
    body: bytes,
    headers: { 'content-type': 'image/jpeg', ...request.headers },
  };
}

export function send(server, { method, url, ...request }) {
  return call(server.url, method, url, request);
}

function succeeded({ status, body }) {
  if (status >= 300) throw new Error(`${status} ${JSON.stringify(body)}`);
  return body;
}

/** A signed-in member of a shop, calling over HTTP. `server` needs only a `url`. */
export function clientFor(server, session, email) {
  const base = `/shops/${session.shop.id}`;
  const client = {
    ...session,
    email,
    tryGet: (path) => call(server.url, 'GET', base + path, { token: client.token }),
    get: async (path) => succeeded(await client.tryGet(path)),
    /** Sends an action by its name. Creates get a fresh id unless given one. */
    tryWrite(name, input = {}, options = {}) {
      const { key = randomUUID(), at = new Date(server.now?.() ?? Date.now()).toISOString() } = options;
      const action = actions[name];
      const id = (action.method === 'POST' || action.carriesFile) && 'id' in action.input.shape ? { id: key } : {};
      return send(server, writeRequest(client, name, { ...id, ...input }, { ...options, key, at }));
    },
    write: async (...write) => succeeded(await client.tryWrite(...write)).record,
    list: async (path) => (await client.get(path)).items,
    /** Gets a new access token, as is needed once the server's clock has moved on an hour. */
    async renew() {
      const body = { refreshToken: client.refreshToken };
      client.token = succeeded(await call(server.url, 'POST', '/auth/refresh', { body })).token;
    },
    async invite(role = 'staff', name = 'Sami') {
      const { code } = succeeded(
        await call(server.url, 'POST', '/members/invite', { token: client.token, body: { name, role } }),
      );
      return signUp(server, { inviteCode: code });
    },
  };
  return client;
}

export async function signUp(server, fields = {}) {
  const body = { email: `${randomUUID()}@example.com`, password: PASSWORD, ...fields };
  return clientFor(server, succeeded(await call(server.url, 'POST', '/auth/signup', { body })), body.email);
}

export async function signIn(server, email, password = PASSWORD) {
  return clientFor(
    server,
    succeeded(await call(server.url, 'POST', '/auth/signin', { body: { email, password } })),
    email,
  );
}

/** The owner of a shop that has been set up, in Riyadh and SAR unless told otherwise. */
export async function openShop(server, settings = {}) {
  const owner = await signUp(server, { name: 'Noura' });
  owner.shop = await owner.write('editShop', { name: 'Noor Mobile', ...settings });
  return owner;
}
