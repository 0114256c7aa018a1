import { healthSchema, type Health } from '@repair-shop/core';
import { backupHealth } from '../backup/last-backup';
import { openApiDocument } from '../http/openapi';
import { route, type Route } from '../http/route';
import { accountRoutes } from './auth';
import { detailRoutes } from './details';
import { exportRoute } from './export';
import { figureRoutes } from './figures';
import { inviteRoutes } from './invites';
import { listRoutes } from './lists';
import { photoRoutes } from './photos';
import { syncRoutes } from './sync';
import { writeRoutes } from './writes';

let document: object | undefined;

export const routes: Route[] = [
  route({
    summary: 'Whether the server can reach its database, and when that was last backed up',
    method: 'GET',
    path: '/health',
    access: 'open',
    answers: () => healthSchema,
    handle: async ({ database, now }): Promise<Health> => ({ ok: true, ...(await backupHealth(database.direct, now)) }),
  }),
  route({
    summary: 'This document',
    method: 'GET',
    path: '/openapi.json',
    access: 'open',
    handle: async () => (document ??= openApiDocument(routes)),
  }),
  ...accountRoutes,
  ...inviteRoutes,
  ...writeRoutes,
  ...photoRoutes,
  ...listRoutes,
  ...detailRoutes,
  ...figureRoutes,
  ...syncRoutes,
  exportRoute,
];
