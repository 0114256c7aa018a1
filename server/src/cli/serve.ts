import { execFile } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { dayOfLocalDate, HOUR_MS } from '@repair-shop/core';
import type { FastifyInstance } from 'fastify';
import { keepDailyBackup } from '../backup/automatic';
import { buildApp } from '../http/app';
import type { Settings } from './settings';
import { backupFolder, openMigrated } from './storage';

const FIRST_BACKUP_AFTER_MS = 60_000;
const LONGEST_SHUTDOWN_MS = 20_000;

/** Each runs the `backup` command in a process of its own, so that no request waits for it. */
async function backUpDaily(settings: Settings, signal: AbortSignal): Promise<void> {
  const backUpTo = (file: string): Promise<unknown> =>
    promisify(execFile)(process.execPath, [fileURLToPath(import.meta.url), 'backup', file], { signal });
  for (let wait = FIRST_BACKUP_AFTER_MS; !signal.aborted; wait = HOUR_MS) {
    try {
      await sleep(wait, undefined, { signal });
      await keepDailyBackup(backupFolder(settings), dayOfLocalDate(new Date()), backUpTo);
    } catch (error) {
      if (!signal.aborted) console.error(`The daily backup failed, and is tried again in an hour. ${error}`);
    }
  }
}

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
  const database = await openMigrated(settings);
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
  if (!settings.DATABASE_URL) void backUpDaily(settings, stopping.signal);
  console.log(`Repair Shop is at ${address}`);
}
