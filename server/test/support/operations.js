import { randomUUID } from 'node:crypto';
import { actions } from '@repair-shop/core';
import { PASSWORD, signUp, writeRequest } from './client';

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

const ACCOUNT_CALLS = {
  '/auth/signup': () => ({ body: { email: `${randomUUID()}@example.com`, password: PASSWORD } }),
  '/auth/signin': async (server) => ({ body: { email: (await signUp(server)).email, password: PASSWORD } }),
  '/auth/refresh': (_server, { refreshToken }) => ({ body: { refreshToken } }),
  '/auth/signout': async (server) => ({ body: { refreshToken: (await signUp(server)).refreshToken } }),
  '/auth/password': async (server) => ({
    token: (await signUp(server)).token,
    body: { password: PASSWORD, newPassword: PASSWORD },
  }),
  '/members/invite': () => ({ body: { name: 'Sami', role: 'staff' } }),
};

/** A request that the owner of this filled `SampleShop` can make with success. */
export async function sampleRequest(server, shop, { name, method, path, action }) {
  const { client } = shop;
  if (action) return writeRequest(client, action, await shop.input(action));
  if (method !== 'GET') {
    if (!ACCOUNT_CALLS[path]) throw new Error(`Add a sample request for ${name}.`);
    return { method, url: path, token: client.token, ...(await ACCOUNT_CALLS[path](server, client)) };
  }
  let url = path.replace(SHOP, `/shops/${client.shop.id}`);
  const [, resource, placeholder] = /([\w-]+)\/({\w+})/.exec(url) ?? [];
  if (resource) url = url.replace(placeholder, await shop.anyId(resource));
  if (url.endsWith('/reports')) url += `?month=${new Date().toISOString().slice(0, 7)}`;
  if (url.endsWith('/logo')) await shop.make('setLogo');
  return { method, url, token: client.token };
}
