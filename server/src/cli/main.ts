import { fileURLToPath } from 'node:url';
import { PLAN_STATUSES, type PlanStatus } from '@repair-shop/core';
import { Argument, program } from 'commander';
import { resetPassword, setPlan } from '../accounts/operator';
import { buildApp } from '../http/app';
import type { Database } from '../store/database';
import { openDatabase, readSettings } from './settings';

// The database and its backups are private to the user who runs the server.
process.umask(0o077);

async function withDatabase(work: (database: Database) => Promise<string>): Promise<void> {
  const database = await openDatabase(readSettings());
  try {
    console.log(await work(database));
  } finally {
    await database.close();
  }
}

program.name('repair-shop');
program
  .command('serve', { isDefault: true })
  .description('migrate the database and serve the API and the browser build')
  .action(async () => {
    const settings = readSettings();
    const database = await openDatabase(settings);
    const webRoot = fileURLToPath(new URL('web', import.meta.url));
    const app = buildApp({
      database,
      webRoot,
      rateLimit: settings.RATE_LIMIT === 'on',
      trustProxy: settings.TRUST_PROXY,
      logErrors: true,
    });
    console.log(`Repair Shop is at ${await app.listen({ port: settings.PORT, host: settings.HOST })}`);
    for (const signal of ['SIGTERM', 'SIGINT'])
      process.once(signal, () => void app.close().then(() => database.close()));
  });
program
  .command('plan')
  .description("set an owner's plan, at once")
  .argument('<email>')
  .addArgument(new Argument('<status>').choices(PLAN_STATUSES))
  .action((email: string, status: PlanStatus) =>
    withDatabase(async (database) => {
      await setPlan(database, email, status, new Date().toISOString());
      return `The plan of ${email} is now ${status}.`;
    }),
  );
program
  .command('reset-password')
  .description('print a new random password and sign that account out everywhere')
  .argument('<email>')
  .action((email: string) => withDatabase(async (database) => `Password: ${await resetPassword(database, email)}`));

await program.parseAsync().catch((error: Error) => program.error(error.message));
