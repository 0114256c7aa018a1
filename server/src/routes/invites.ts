import { accountInputs, openInviteSchema } from '@repair-shop/core';
import * as z from 'zod';
import { createInvite, openInvites, withdrawInvite } from '../auth/invites';
import { route, type Route } from '../http/route';

export const inviteRoutes: Route[] = [
  route({
    summary: 'Make a single-use invite code',
    method: 'POST',
    path: '/members/invite',
    access: 'owner',
    body: accountInputs.invite,
    answers: () => openInviteSchema.extend({ code: z.string() }),
    async handle({ database, throttle, caller, body, now, reply }) {
      await throttle.spend('invites', caller.shopId);
      reply.code(201);
      return database.write((connection) => createInvite(connection, caller, body, now));
    },
  }),
  route({
    summary: 'List the invites that are neither used nor expired, newest first',
    method: 'GET',
    path: '/members/invites',
    access: 'owner',
    answers: () => z.object({ items: z.array(openInviteSchema), nextCursor: z.null() }),
    handle: async ({ database, caller, now }) => ({
      items: await openInvites(database.direct, caller.shopId, now),
      nextCursor: null,
    }),
  }),
  route({
    summary: 'Withdraw an invite',
    method: 'DELETE',
    path: '/members/invites/:id',
    access: 'owner',
    async handle({ database, caller, params: { id = '' }, now }) {
      await database.write((connection) => withdrawInvite(connection, caller.shopId, id, now));
      return { ok: true };
    },
  }),
];
