import { defineAction } from '../actions/action';
import * as field from '../input/fields';
import { LIMITS } from '../input/limits';
import { refuse } from '../input/refusal';
import type { Member, Repair, RepairPhoto } from '../records/schemas';
import { logEvent } from './events';
import { findingOf } from './findings';
import { isOpen } from './stages';

export function mayRemovePhoto(member: Member, repair: Repair, photo: RepairPhoto): boolean {
  return member.role === 'owner' || (isOpen(repair) && photo.byMemberId === member.id);
}

export const addPhoto = defineAction({
  summary: 'Add a photo to an order, open or closed. The body is the JPEG',
  method: 'PUT',
  path: '/repairs/:repairId/photos/:id',
  returns: 'repairPhoto',
  carriesFile: true,
  input: { repairId: field.id, id: field.id, findingId: field.id.nullable().optional() },
  async run(draft, { repairId, id, findingId = null }) {
    const repair = await draft.need('repair', repairId);
    const finding = findingId ? await findingOf(draft, repairId, findingId, 'findingId') : undefined;
    const max = LIMITS.photosPerOrder;
    if ((await draft.find('repairPhoto', { repairId })).length >= max) refuse('too_many_photos', 'body', { max });
    logEvent(draft, repair, 'photo', { detail: { verb: 'added', refId: id, ...(finding && { area: finding.area }) } });
    return draft.add('repairPhoto', { repairId, findingId, ...draft.signature }, id);
  },
});

export const removePhoto = defineAction({
  summary: 'Remove a photo. The timeline keeps that it was there',
  method: 'DELETE',
  path: '/repairs/:repairId/photos/:id',
  returns: 'repairPhoto',
  input: { repairId: field.id, id: field.id },
  async run(draft, { repairId, id }) {
    const repair = await draft.need('repair', repairId);
    const photo = await draft.need('repairPhoto', id);
    if (photo.repairId !== repairId) refuse('not_found');
    if (!mayRemovePhoto(await draft.need('member', draft.context.memberId), repair, photo)) refuse('owner_only');
    logEvent(draft, repair, 'photo', { detail: { verb: 'removed', refId: id } });
    draft.attachments.photo = { id, bytes: null };
    return draft.remove('repairPhoto', photo);
  },
});
