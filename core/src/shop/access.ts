import * as z from 'zod';
import * as field from '../input/fields';
import { LIMITS } from '../input/limits';
import { ROLES, type Role } from '../records/choices';
import { DESCRIPTIONS } from '../records/descriptions';
import type { RecordType } from '../records/schemas';

const refreshToken = z.string().min(1, 'required').max(LIMITS.name);

/** The account calls. They are never queued, so they are not actions. */
export const accountInputs = {
  signUp: z.strictObject({
    email: field.email,
    password: field.newPassword,
    name: field.blankable(LIMITS.name),
    inviteCode: field.blankable(LIMITS.name),
  }),
  signIn: z.strictObject({ email: field.email, password: field.password }),
  join: z.strictObject({ inviteCode: field.name }),
  refresh: z.strictObject({ refreshToken }),
  changePassword: z.strictObject({ password: field.password, newPassword: field.newPassword }),
  invite: z.strictObject({ name: field.name, role: z.enum(ROLES) }),
};

export function maySee(role: Role, type: RecordType): boolean {
  return role === 'owner' || !DESCRIPTIONS[type].ownerOnly;
}
