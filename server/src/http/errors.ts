import { problemMessage, Refusal, type ErrorReply, type RefusalCode } from '@repair-shop/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

const STATUSES: Partial<Record<RefusalCode, number>> = {
  bad_credentials: 401,
  signed_out: 401,
  deactivated: 401,
  trial_expired: 402,
  owner_only: 403,
  not_found: 404,
  too_large: 413,
  too_fast: 429,
  server_error: 500,
};

function asRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  const status = error.statusCode ?? 500;
  if (status >= 500) return new Refusal([{ code: 'server_error' }]);
  return new Refusal([status === 413 ? { code: 'too_large' } : { code: 'bad_request', field: 'body' }]);
}

export function sendError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { code, message, problems } = asRefusal(error);
  if (code === 'server_error') {
    // Only these parts: a database error's details can quote the row, and an address can hold a search.
    request.log.error({ route: `${request.method} ${request.routeOptions.url}`, stack: error.stack }, error.message);
  }
  if (code === 'too_fast') reply.header('retry-after', problems[0].params?.seconds);
  // Closed while a member is still sending, the connection would lose this answer, and look like a fault to retry.
  if (code === 'too_large' && request.caller) reply.removeHeader('connection');
  const named = problems
    .flatMap((problem) => (problem.field ? [[problem.field, problemMessage(problem)]] : []))
    .reverse();
  const body: ErrorReply = {
    code,
    message,
    ...(named.length > 0 && { fields: Object.fromEntries(named) }),
    problems: [...problems],
  };
  return reply
    .code(STATUSES[code] ?? 422)
    .type('application/json')
    .send(body);
}
