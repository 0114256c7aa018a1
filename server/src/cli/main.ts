import './engine-flags';
import { dirname } from 'node:path';
import { PLAN_STATUSES, type PlanStatus } from '@repair-shop/core';
import { Argument, InvalidArgumentError, program } from 'commander';
import { version } from '../../../package.json';
import { resetPassword, setPlan } from '../auth/operator';
import { backUp } from '../backup/backup';
import { photoFolderIn } from '../backup/photo-folder';
import { NUMBERS_SKIPPED, restore } from '../backup/restore';
import { addDemoShop } from '../demo/demo';
import type { Database } from '../store/database';
import { serve } from './serve';
import { readSettings, settingsHelp } from './settings';
import { openAsItIs, openMigrated } from './storage';
import { tendDataFolder } from './upkeep';

// The database and its backups are private to the user who runs the server.
process.umask(0o077);

async function withDatabase(work: (database: Database) => Promise<string>, open = openMigrated): Promise<void> {
  const database = await open(readSettings());
  try {
    console.log(await work(database));
  } finally {
    await database.close();
  }
}

function wholeNumber(typed: string): number {
  if (!/^\d{1,9}$/.test(typed)) throw new InvalidArgumentError('Use a whole number.');
  return Number(typed);
}

program.name('repair-shop').version(version).addHelpText('after', settingsHelp);
program
  .command('serve', { isDefault: true })
  .description('migrate the database and serve the API and the browser build (the default)')
  .allowExcessArguments()
  .action((_options, { args: [mistyped] }) =>
    mistyped ? program.error(`There is no command "${mistyped}". See repair-shop --help.`) : serve(readSettings()),
  );
program
  .command('demo')
  .description('add a demo shop and print its sign-in; takes --repairs N and --seed S')
  .option('--repairs <n>', 'how many repairs it has', wholeNumber, 60)
  .option('--seed <s>', 'the same seed gives the same shop', wholeNumber, 1)
  .action((options: { repairs: number; seed: number }) =>
    withDatabase(async (database) => {
      const { email, password } = await addDemoShop(database, { ...options, now: new Date().toISOString() });
      return `E-mail: ${email}\nPassword: ${password}`;
    }),
  );
program
  .command('plan')
  .description(`set an owner's plan, at once: ${PLAN_STATUSES.join(', ')}`)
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
program
  .command('backup')
  .description('write a consistent copy to a new file, also while serving')
  .argument('<file>')
  .action((file: string) =>
    withDatabase(async (database) => {
      await backUp(database, file);
      return `Backed up to ${file}.`;
    }, openAsItIs),
  );
program
  .command('restore')
  .description('restore a backup into a database of either kind that has no shops; takes --keep-numbers')
  .argument('<file>')
  .option('--keep-numbers', 'skip no order numbers: for a planned move, with nothing written since the backup')
  .action((file: string, options: { keepNumbers?: boolean }) =>
    withDatabase(async (database) => {
      const { shops, photosMissing } = await restore(database, file, options);
      const lines = [`Shops restored: ${shops}.`];
      if (!options.keepNumbers) lines.push(`Each skips ${NUMBERS_SKIPPED} order numbers, so that none is given twice.`);
      if (photosMissing > 0)
        lines.push(`Photos not found: ${photosMissing}. A daily backup keeps them in ${photoFolderIn(dirname(file))}.`);
      return lines.join('\n');
    }),
  );
program.command('upkeep', { hidden: true }).action(() =>
  withDatabase(async (database) => {
    await tendDataFolder(database, readSettings());
    return 'The data folder is in order.';
  }, openAsItIs),
);

await program.parseAsync().catch((error: Error) => program.error(error.message));
