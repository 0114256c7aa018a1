import * as z from 'zod';
import * as field from '../input/fields';
import { ROLES } from '../records/choices';

export const joinInput = z.strictObject({ inviteCode: field.name });

/** An invite that can still be used. Its code is shown only once, when it is made. */
export const openInviteSchema = z.object({
  id: z.string(),
  name: z.string(),
  role: z.enum(ROLES),
  byMemberId: z.string(),
  createdAt: z.string(),
  expiresAt: z.string(),
});
export type OpenInvite = z.infer<typeof openInviteSchema>;

export const healthSchema = z.object({
  ok: z.boolean(),
  lastBackupAt: z.string().nullable(),
  backupOverdue: z.boolean(),
});
export type Health = z.infer<typeof healthSchema>;
