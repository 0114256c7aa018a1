import { hash as digest, randomBytes, randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { fold } from '@repair-shop/core';
import pLimit from 'p-limit';

// No I, L, O, 0 or 1, which are misread when a code is passed on.
const CODE_LETTERS = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
// Each argon2id hash takes 19 MB, so they take turns.
const inTurn = pLimit(1);
let decoyHash: Promise<string> | undefined;

export function hashPassword(password: string): Promise<string> {
  return inTurn(() => hash(password.normalize()));
}

/** Takes as long without an account as with one, so timing does not tell which e-mails exist. */
export async function passwordMatches(passwordHash: string | undefined, password: string): Promise<boolean> {
  const decoy = await (decoyHash ??= hashPassword(randomToken()));
  return inTurn(() => verify(passwordHash ?? decoy, password.normalize()));
}

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Three groups of four letters, for an invite or a password that a person will type. */
export function randomCode(): string {
  const group = (): string => Array.from({ length: 4 }, () => CODE_LETTERS[randomInt(CODE_LETTERS.length)]).join('');
  return [group(), group(), group()].join('-');
}

/** Tokens and codes are random enough that a fast hash keeps them safe. */
export function sha256(content: string | Buffer): string {
  return digest('sha256', content, 'base64url');
}

export function hashCode(typed: string): string {
  return sha256(fold(typed));
}
