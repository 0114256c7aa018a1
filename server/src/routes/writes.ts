import { actions, alertSchema, checked, fields, pathFields, recordSchemas, type Action } from '@repair-shop/core';
import * as z from 'zod';
import { sha256 } from '../auth/secrets';
import { route, SHOP, type Route } from '../http/route';
import { applyWrite } from '../store/writes';
import { checkedLogo } from './logo';

const headers = z.object({ 'Idempotency-Key': fields.id, 'X-Device-Id': fields.id.optional() });

function writeRoute(action: Action): Route {
  const { summary, method, path, returns } = action;
  const inPath = pathFields(path);
  const sent = z.strictObject({
    ...Object.fromEntries(Object.entries(action.input.shape).filter(([name]) => !inPath.includes(name))),
    updatedAt: fields.time,
  });
  return route({
    summary,
    method,
    path: SHOP + path,
    access: action.ownerOnly ? 'owner' : 'member',
    keyed: true,
    ...(method === 'DELETE' ? { query: sent } : { body: sent }),
    answers: () =>
      z.object({
        record: returns === 'alert' ? alertSchema : recordSchemas[returns],
        conflict: z.boolean(),
        lostValues: z.array(z.object({ field: z.string(), lost: z.unknown(), kept: z.unknown() })),
        cursor: z.string(),
      }),
    async handle({ database, changeSignal, caller: { shopId, memberId }, params, query, body, now, request, reply }) {
      const { 'Idempotency-Key': key, 'X-Device-Id': deviceId } = checked(headers, {
        'Idempotency-Key': request.headers['idempotency-key'],
        'X-Device-Id': request.headers['x-device-id'],
      });
      const { updatedAt, ...given } = method === 'DELETE' ? query : body;
      const input: Record<string, unknown> = { ...given, ...params };
      if (action === actions.setLogo) input.base64 = checkedLogo(input.base64 as string);
      // Without the passcode note: a hash of four digits would give it away for ever.
      const fingerprint = sha256(
        JSON.stringify([method, path, memberId, updatedAt, { ...input, passcodeNote: undefined }]),
      );
      const context = { key, deviceId, shopId, memberId, at: updatedAt < now ? updatedAt : now };
      const answer = await applyWrite(database, { action, input, context, fingerprint }, now);
      changeSignal.notify(shopId);
      reply.code(method === 'POST' && 'id' in input ? 201 : 200).type('application/json');
      return answer;
    },
  });
}

export const writeRoutes = Object.values(actions)
  .filter(({ carriesFile }) => !carriesFile)
  .map(writeRoute);
