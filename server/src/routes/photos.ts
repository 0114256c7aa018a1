import { actions, fields, LIMITS, refuse, type Action } from '@repair-shop/core';
import * as z from 'zod';
import { sha256 } from '../auth/secrets';
import { route, SHOP, type Route } from '../http/route';
import { readPhoto } from '../store/photos';
import { ShopReader } from '../store/reader';
import { isWholeJpeg } from './jpeg';
import { answerSchema, answerWrite } from './writes';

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
    answers: () => answerSchema(addPhoto),
    async handle(call) {
      const bytes = call.request.body;
      if (!Buffer.isBuffer(bytes) || !isWholeJpeg(bytes)) refuse('bad_photo', 'body');
      // The hash tells a repeat from another picture under the same key.
      const answer = await answerWrite(call, addingPhoto(bytes), { ...call.query, picture: sha256(bytes) });
      call.reply.code(201);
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
