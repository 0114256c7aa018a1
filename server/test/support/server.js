import { buildApp } from '../../src/http/app';
import { migrate } from '../../src/store/migrate';
import { newDatabase } from './databases';

/**
 * The real server on a loopback port, on a fresh database unless given one.
 * `failWith` is the switch for tests: 401, 402, 422, 500, 'never' or null.
 */
export async function startServer({ database, ...options } = {}) {
  database ??= await newDatabase();
  await migrate(database);
  const server = { database, clockOffset: 0, failWith: null, now: () => Date.now() + server.clockOffset };
  const app = buildApp({ database, rateLimit: false, clock: server.now, ...options });
  const codes = { 401: 'signed_out', 402: 'trial_expired', 422: 'invalid', 500: 'server_error' };
  app.addHook('onRequest', async (request, reply) => {
    if (!server.failWith || !/^\/(shops|auth|members)\b/.test(request.url)) return;
    if (server.failWith === 'never') return reply.hijack();
    const code = codes[server.failWith];
    return reply.code(server.failWith).send({ code, message: code, problems: [{ code }] });
  });
  server.app = app;
  server.url = await app.listen({ port: 0, host: '127.0.0.1' });
  server.close = async () => {
    const closing = app.close();
    app.server.closeAllConnections();
    await closing;
    await database.close();
  };
  return server;
}
