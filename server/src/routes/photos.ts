import { actions, checked, fields, LIMITS, recordSchemas, refuse, type Action } from '@repair-shop/core';
import * as z from 'zod';
import { sha256 } from '../auth/secrets';
import { route, SHOP, type Route } from '../http/route';
import { readPhoto } from '../store/photos';
import { ShopReader } from '../store/reader';
import { applyWrite } from '../store/writes';
import { isWholeJpeg } from './jpeg';

const { addPhoto } = actions;
const JPEG = 'image/jpeg';

/** The picture is stored in the transaction that stores its record, so neither is ever without the other. */
function addingPhoto(bytes: Buffer): Action {
  return {
    ...addPhoto,
    async run(draft, input) {
      const photo = await addPhoto.run(draft, input);
      draft.attachments.photo = { id: photo.id, bytes };
      return photo;
    },
  };
}

export const photoRoutes: Route[] = [
  route({
    summary: addPhoto.summary,
    method: addPhoto.method,
    path: SHOP + addPhoto.path,
    access: 'member',
    keyed: true,
    query: z.strictObject({ updatedAt: fields.time, findingId: fields.id.optional() }),
    upload: JPEG,
    bodyLimit: LIMITS.photoBytes,
    answers: () => z.object({ record: recordSchemas.repairPhoto, conflict: z.boolean(), cursor: z.string() }),
    async handle({ database, changeSignal, caller: { shopId, memberId }, params, query, now, request, reply }) {
      const bytes = request.body;
      if (!Buffer.isBuffer(bytes) || !isWholeJpeg(bytes)) refuse('bad_photo', 'body');
      const { 'Idempotency-Key': key } = checked(z.object({ 'Idempotency-Key': fields.id }), {
        'Idempotency-Key': request.headers['idempotency-key'],
      });
      const { updatedAt, findingId } = query;
      const input = { ...params, findingId };
      const fingerprint = sha256(JSON.stringify([memberId, updatedAt, input, sha256(bytes)]));
      const context = { key, shopId, memberId, at: updatedAt < now ? updatedAt : now };
      const answer = await applyWrite(database, { action: addingPhoto(bytes), input, context, fingerprint }, now);
      changeSignal.notify(shopId);
      reply.code(201).type('application/json');
      return answer;
    },
  }),
  route({
    summary: 'Read a photo, as a picture',
    method: 'GET',
    path: SHOP + addPhoto.path,
    access: 'member',
    async handle({ database: { direct }, caller, params: { repairId, id = '' }, reply }) {
      const photo = await new ShopReader(direct, caller.shopId).get('repairPhoto', id);
      const bytes = photo && photo.repairId === repairId && (await readPhoto(direct, photo));
      if (!bytes) refuse('not_found');
      reply.type(JPEG);
      return bytes;
    },
  }),
];
