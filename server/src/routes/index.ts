import { openApiDocument } from '../http/openapi';
import { route, type Route } from '../http/route';
import { accountRoutes } from './auth';
import { detailRoutes } from './details';
import { exportRoute } from './export';
import { figureRoutes } from './figures';
import { listRoutes } from './lists';
import { syncRoutes } from './sync';
import { writeRoutes } from './writes';

let document: object | undefined;

export const routes: Route[] = [
  route({
    summary: 'Whether the server can reach its database',
    method: 'GET',
    path: '/health',
    access: 'open',
    async handle({ database }) {
      await database.direct.all('health', {}, (sql) => sql.selectFrom('migration').select('version').limit(1));
      return { ok: true };
    },
  }),
  route({
    summary: 'This document',
    method: 'GET',
    path: '/openapi.json',
    access: 'open',
    handle: async () => (document ??= openApiDocument(routes)),
  }),
  ...accountRoutes,
  ...writeRoutes,
  ...listRoutes,
  ...detailRoutes,
  ...figureRoutes,
  ...syncRoutes,
  exportRoute,
];
