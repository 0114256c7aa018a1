import { setImmediate } from 'node:timers/promises';
import {
  actions,
  alertSchema,
  checked,
  fields,
  pathFields,
  recordSchemas,
  Refusal,
  refuse,
  SYNC_LIMITS,
  type Action,
  type AppliedReply,
  type BatchedWrite,
} from '@repair-shop/core';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { sha256 } from '../auth/secrets';
import { route, SHOP, type Call, type Route } from '../http/route';
import { ShopReader } from '../store/reader';
import { applyWrite, cursorsOfApplied } from '../store/writes';
import { checkedLogo } from './logo';

type MemberCall = Call<'member', unknown, unknown>;

const currencyCode = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'bad_currency');
const batchHeaders = z.object({ 'X-Device-Id': fields.id.optional(), 'X-Currency': currencyCode.optional() });
const writeHeaders = batchHeaders.extend({ 'Idempotency-Key': fields.id });
const ROUTED = new Map(Object.entries(actions).filter(([, { carriesFile }]) => !carriesFile));

function headersOf<Schema extends z.ZodObject>(schema: Schema, { headers }: FastifyRequest): z.output<Schema> {
  return checked(
    schema,
    Object.fromEntries(Object.keys(schema.shape).map((name) => [name, headers[name.toLowerCase()]])),
  );
}

/**
 * Stored with each write, so what goes into it, and in which order, must stay the same from release to release.
 * The passcode note is left out: a hash of four digits would give it away for ever.
 */
function fingerprintOf(
  { method, path }: Action,
  memberId: string,
  updatedAt: string,
  input: Record<string, unknown>,
): string {
  const { passcodeNote: _secret, ...hashed } = input;
  for (const name of pathFields(path)) {
    delete hashed[name];
    hashed[name] = input[name];
  }
  return sha256(JSON.stringify([method, path, memberId, updatedAt, hashed]));
}

/** Carries out a write whose input has been checked, and gives its reply as JSON. */
function carryOut(
  { database, caller: { shopId, memberId }, now }: MemberCall,
  action: Action,
  { key, input, updatedAt, currency, number }: Omit<BatchedWrite, 'action'>,
  origin: { deviceId?: string; queued?: boolean },
): Promise<string> {
  if (action === actions.setLogo) input.base64 = checkedLogo(input.base64 as string);
  const fingerprint = fingerprintOf(action, memberId, updatedAt, input);
  const context = { key, shopId, memberId, at: updatedAt < now ? updatedAt : now, ...origin };
  return applyWrite(database, { action, input, context, fingerprint, currency, number }, now);
}

export function answerSchema({ returns }: Action): z.ZodType {
  return z.object({
    record: returns === 'alert' ? alertSchema : recordSchemas[returns],
    conflict: z.boolean(),
    lostValues: z.array(z.object({ field: z.string(), lost: z.unknown(), kept: z.unknown() })),
    cursor: z.string(),
  });
}

/** Carries out the one write of a request. Its input is what was sent and the ids in the path. */
export async function answerWrite(
  call: MemberCall,
  action: Action,
  { updatedAt, ...sent }: { updatedAt: string } & Record<string, unknown>,
): Promise<string> {
  const { changeSignal, caller, params, request, reply } = call;
  const headers = headersOf(writeHeaders, request);
  const write = {
    key: headers['Idempotency-Key'],
    input: { ...sent, ...params },
    updatedAt,
    currency: headers['X-Currency'],
  };
  const answer = await carryOut(call, action, write, { deviceId: headers['X-Device-Id'] });
  changeSignal.notify(caller.shopId);
  reply.code(action.method === 'POST' && 'id' in write.input ? 201 : 200).type('application/json');
  return answer;
}

function writeRoute(action: Action): Route {
  const { summary, method, path } = action;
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
    answers: () => answerSchema(action),
    handle: (call) => answerWrite(call, action, method === 'DELETE' ? call.query : call.body),
  });
}

const batchedWrite = z.strictObject({
  key: fields.id,
  action: fields.name,
  input: z.record(z.string(), z.unknown()),
  updatedAt: fields.time,
  currency: currencyCode.optional(),
  number: z.int().min(1).optional(),
});

const batch = route({
  summary: 'Carry out queued writes in order, each under its own key, as far as the first that is refused',
  method: 'POST',
  path: `${SHOP}/writes`,
  access: 'member',
  compressed: true,
  body: z.strictObject({ writes: z.array(batchedWrite).min(1).max(SYNC_LIMITS.batchWrites) }),
  async handle(call) {
    const { changeSignal, throttle, caller, body, request, reply } = call;
    const { 'X-Device-Id': deviceId, 'X-Currency': currency } = headersOf(batchHeaders, request);
    const answers: string[] = [];
    try {
      for (const write of body.writes) {
        await throttle.spend('batchedWrites', caller.memberId);
        // Other requests get their turn between writes.
        if (answers.length > 0) await setImmediate();
        const action = ROUTED.get(write.action) ?? refuse('invalid', 'action');
        if (action.ownerOnly && caller.role !== 'owner') refuse('owner_only');
        const input = checked(action.input, write.input);
        const answer = await carryOut(call, action, { currency, ...write, input }, { deviceId, queued: true });
        answers.push(`{"key":"${write.key}","reply":${answer}}`);
      }
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      answers.push(JSON.stringify({ key: body.writes[answers.length]?.key, problems: error.problems }));
    } finally {
      changeSignal.notify(caller.shopId);
    }
    reply.type('application/json');
    return `{"answers":[${answers.join()}]}`;
  },
});

const applied = route({
  summary: 'Which of these writes have been applied, and where each stands in the change feed',
  method: 'POST',
  path: `${SHOP}/writes/applied`,
  access: 'member',
  compressed: true,
  body: z.strictObject({ keys: z.array(fields.id).max(SYNC_LIMITS.askedKeys) }),
  handle: ({ database, caller, body }) =>
    database.read(async (connection): Promise<AppliedReply> => ({
      cursors: await cursorsOfApplied(new ShopReader(connection, caller.shopId), body.keys),
    })),
});

export const writeRoutes: Route[] = [...[...ROUTED.values()].map(writeRoute), batch, applied];
