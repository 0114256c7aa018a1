import fastifyCompress from '@fastify/compress';
import fastifyStatic from '@fastify/static';
import { checked, fields, LIMITS, pathFields, Refusal, refuse } from '@repair-shop/core';
import Fastify, { type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import { callerOf, type Caller } from '../auth/sessions';
import { routes } from '../routes';
import type { Database } from '../store/database';
import { sendError } from './errors';
import { ChangeSignal } from './change-signal';
import { bearerToken, type Route, type Services } from './route';
import { SECURITY_HEADERS } from './security-headers';
import { Throttle } from './throttle';

interface AppOptions {
  database: Database;
  rateLimit?: boolean;
  /** The addresses of reverse proxies whose X-Forwarded-For is believed. */
  trustProxy?: string;
  /** The browser build. Without it, only the API is served. */
  webRoot?: string;
  /** Where server errors are written. Nothing else is logged. */
  errorLog?: { write(line: string): void };
  clock?: () => number;
}

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | undefined;
  }
}

const API_PATHS = /^\/(shops|auth|members)\b/;

/** Runs before the body is read, so a stranger is turned away at once. */
async function admit(
  { access }: Route,
  { database, throttle, clock }: Services,
  request: FastifyRequest,
): Promise<void> {
  if (access === 'open') return throttle.spend('strangerRequests', request.ip);
  const caller = await callerOf(database.direct, bearerToken(request), 'access', clock()).catch(async (error) => {
    // Counted apart from the open routes, so that a device with a dead token cannot keep others from signing in.
    if (error instanceof Refusal) await throttle.spend('badTokens', request.ip);
    throw error;
  });
  await throttle.spend('memberRequests', caller.memberId);
  const { shopId = caller.shopId } = request.params as { shopId?: string };
  if (shopId.toLowerCase() !== caller.shopId) refuse('not_found');
  if (access === 'owner' && caller.role !== 'owner') refuse('owner_only');
  request.caller = caller;
}

function register(app: FastifyInstance, route: Route, services: Services): void {
  const idNames = pathFields(route.path).filter((name) => name !== 'shopId');
  app.route({
    method: route.method,
    url: route.path,
    bodyLimit: route.bodyLimit,
    compress: route.compressed ? undefined : false,
    onRequest: (request) => admit(route, services, request),
    async handler(request, reply) {
      const params: Record<string, string> = {};
      for (const name of idNames)
        params[name] = fields.id.safeParse((request.params as typeof params)[name]).data ?? refuse('not_found');
      const query = route.query ? checked(route.query, request.query) : {};
      const body = route.body ? checked(route.body, request.body) : {};
      return route.handle({
        caller: request.caller,
        params,
        query,
        body,
        now: services.clock(),
        request,
        reply,
        ...services,
      });
    },
  });
}

export function buildApp({
  database,
  rateLimit = true,
  trustProxy = 'loopback',
  webRoot,
  errorLog,
  clock = Date.now,
}: AppOptions): FastifyInstance {
  const app = Fastify({
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: 60_000,
    trustProxy,
    exposeHeadRoutes: false,
    logger: errorLog ? { level: 'error', stream: errorLog } : false,
    childLoggerFactory: (logger) => logger,
    frameworkErrors: (error, request, reply) =>
      sendError(error, request, (reply as FastifyReply).headers(SECURITY_HEADERS)),
  });
  const services: Services = {
    database,
    changeSignal: new ChangeSignal(),
    throttle: new Throttle(rateLimit),
    clock: () => new Date(clock()).toISOString(),
  };
  database.listen((shopId) => services.changeSignal.notify(shopId));

  // Clients often send a JSON content type on a DELETE that has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text: string, done) =>
    text ? parseJson(request, text, done) : done(null, undefined),
  );
  app.decorateRequest('caller');
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(SECURITY_HEADERS);
    done();
  });
  app.addHook('preClose', async () => services.changeSignal.close());
  app.setErrorHandler(sendError);
  app.register(async (api) => {
    await api.register(fastifyCompress, { encodings: ['gzip'], globalDecompression: false });
    for (const route of routes.filter(({ upload }) => !upload)) register(api, route, services);
  });
  app.register(async (uploads) => {
    // Whatever type a file claims, it is its bytes that are judged.
    uploads.removeAllContentTypeParsers();
    uploads.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));
    for (const route of routes.filter(({ upload }) => upload)) register(uploads, route, services);
  });

  if (webRoot) {
    app.register(fastifyStatic, {
      root: webRoot,
      preCompressed: true,
      cacheControl: false,
      // Bundles and assets have their content's hash in their names.
      setHeaders: (reply, path) =>
        reply.header('cache-control', /[\da-f]{32}/.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache'),
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const isAppLink =
      webRoot &&
      request.method === 'GET' &&
      !API_PATHS.test(request.url) &&
      request.headers.accept?.includes('text/html');
    return isAppLink ? reply.sendFile('index.html') : sendError(new Refusal([{ code: 'not_found' }]), request, reply);
  });
  return app;
}
