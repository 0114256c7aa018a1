import { fileURLToPath } from 'node:url';
import type { FastifyInstance } from 'fastify';
import { buildApp } from '../http/app';
import type { Settings } from './settings';
import { openToServe } from './storage';
import { tendHourly } from './upkeep';

const LONGEST_SHUTDOWN_MS = 20_000;

async function listen(app: FastifyInstance, { PORT, HOST }: Settings): Promise<string> {
  try {
    return await app.listen({ port: PORT, host: HOST });
  } catch (cause) {
    const { code } = cause as NodeJS.ErrnoException;
    if (code === 'EADDRINUSE')
      throw new Error(`Port ${PORT} is in use. Stop what is using it, or set PORT to another.`);
    throw new Error(`Cannot listen on ${HOST} port ${PORT} (${code}). Check HOST and PORT.`, { cause });
  }
}

/** Finishes the requests in flight. Their connections would then be kept alive, so they are closed as they fall idle. */
async function drain(app: FastifyInstance): Promise<void> {
  setInterval(() => app.server.closeIdleConnections(), 50).unref();
  setTimeout(() => app.server.closeAllConnections(), LONGEST_SHUTDOWN_MS).unref();
  await app.close();
}

export async function serve(settings: Settings): Promise<void> {
  const database = await openToServe(settings);
  const app = buildApp({
    database,
    webRoot: fileURLToPath(new URL('web', import.meta.url)),
    rateLimit: settings.RATE_LIMIT === 'on',
    trustProxy: settings.TRUST_PROXY,
    errorLog: process.stderr,
  });
  const address = await listen(app, settings);
  const stopping = new AbortController();
  stopping.signal.addEventListener('abort', () => void drain(app).then(() => database.close()));
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => stopping.abort());
  if (!settings.DATABASE_URL) void tendHourly(database, stopping.signal);
  console.log(`Repair Shop is at ${address}`);
}
