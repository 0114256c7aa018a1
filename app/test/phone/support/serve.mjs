import { startServer } from '../../../../server/test/support/server.js';

process.send((await startServer()).url);
process.once('disconnect', () => process.exit());
