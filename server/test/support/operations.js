import { randomUUID } from 'node:crypto';
import { actions } from '@repair-shop/core';
import { call, PASSWORD, signUp, writeRequest } from './client';

export { send, writeRequest } from './client';

const SHOP = '/shops/{shopId}';
const actionNames = new Map(
  Object.entries(actions).map(([name, { method, path }]) => [
    `${method} ${SHOP}${path.replace(/:(\w+)/g, '{$1}')}`,
    name,
  ]),
);

/** Every operation of an OpenAPI document, named as `GET /shops/{shopId}/repairs`. */
export function operationsIn({ paths }) {
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([lowerCase, operation]) => {
      const method = lowerCase.toUpperCase();
      const name = `${method} ${path}`;
      return { ...operation, name, method, path, action: actionNames.get(name) };
    }),
  );
}

const INVITED = { name: 'Sami', role: 'staff' };
const invite = async (server, { token }) =>
  (await call(server.url, 'POST', '/members/invite', { token, body: INVITED })).body;

export const batched = (action, input) => ({ key: randomUUID(), action, input, updatedAt: new Date().toISOString() });

export function batchRequest({ shop, token }, writes) {
  return { method: 'POST', url: `/shops/${shop.id}/writes`, token, body: { writes } };
}

/** For the operations that are neither an action nor a plain read. */
const OTHER_CALLS = {
  '/auth/signup': () => ({ body: { email: `${randomUUID()}@example.com`, password: PASSWORD } }),
  '/auth/signin': async (server) => ({ body: { email: (await signUp(server)).email, password: PASSWORD } }),
  '/auth/refresh': (_server, { client: { refreshToken } }) => ({ body: { refreshToken } }),
  '/auth/signout': async (server) => ({ body: { refreshToken: (await signUp(server)).refreshToken } }),
  '/auth/password': async (server) => ({
    token: (await signUp(server)).token,
    body: { password: PASSWORD, newPassword: PASSWORD },
  }),
  '/auth/join': async (server) => ({
    token: (await signUp(server)).token,
    body: { inviteCode: (await invite(server, await signUp(server))).code },
  }),
  '/members/invite': () => ({ body: INVITED }),
  '/members/invites/{id}': async (server, { client }) => ({
    url: `/members/invites/${(await invite(server, client)).id}`,
  }),
  [`${SHOP}/writes`]: async (_server, shop) =>
    batchRequest(shop.client, [batched('addPart', await shop.input('addPart'))]),
  async [`${SHOP}/writes/applied`](_server, { client }) {
    const key = randomUUID();
    await client.write('editShop', { name: 'Noor Mobile' }, { key });
    return { body: { keys: [key] } };
  },
  async [`${SHOP}/repairs/{repairId}/photos/{id}`](_server, shop) {
    const { shopId, repairId, id } = await shop.make('addPhoto');
    return { url: `/shops/${shopId}/repairs/${repairId}/photos/${id}` };
  },
};

/** A request that the owner of this filled `SampleShop` can make with success. */
export async function sampleRequest(server, shop, { name, method, path, action }) {
  const { client } = shop;
  if (action) return writeRequest(client, action, await shop.input(action));
  let url = path.replace(SHOP, `/shops/${client.shop.id}`);
  if (OTHER_CALLS[path]) return { method, url, token: client.token, ...(await OTHER_CALLS[path](server, shop)) };
  if (method !== 'GET') throw new Error(`Add a sample request for ${name}.`);
  const [, resource, placeholder] = /([\w-]+)\/({\w+})/.exec(url) ?? [];
  if (resource) url = url.replace(placeholder, await shop.anyId(resource));
  if (url.endsWith('/reports')) url += `?month=${new Date().toISOString().slice(0, 7)}`;
  if (url.endsWith('/logo')) await shop.make('setLogo');
  return { method, url, token: client.token };
}
