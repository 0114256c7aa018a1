// The real server, for a Jest test: on an empty database, or on the one recorded under the release that is named.
import { startReleasedServer } from '../../../../server/test/support/released-server.js';
import { startServer } from '../../../../server/test/support/server.js';

const release = process.argv[2];
const { url } = await (release ? startReleasedServer(release) : startServer());
process.send(url);
process.once('disconnect', () => process.exit());
