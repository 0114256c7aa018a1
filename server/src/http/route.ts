import type { FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { Caller } from '../auth/sessions';
import type { Database } from '../store/database';
import type { ChangeSignal } from './change-signal';
import type { Throttle } from './throttle';

export interface Services {
  database: Database;
  changeSignal: ChangeSignal;
  throttle: Throttle;
  clock(): string;
}

export type Access = 'open' | 'member' | 'owner';

export interface Call<A extends Access, Query, Body> extends Services {
  caller: A extends 'open' ? undefined : Caller;
  /** Every path parameter is an id, in lower case. */
  params: Record<string, string>;
  query: Query;
  body: Body;
  now: string;
  request: FastifyRequest;
  reply: FastifyReply;
}

/** One description serves the router, the access check, validation and the OpenAPI document. */
export interface Route<
  A extends Access = Access,
  Query extends z.ZodObject = z.ZodObject,
  Body extends z.ZodObject = z.ZodObject,
> {
  summary: string;
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  access: A;
  query?: Query;
  body?: Body;
  /** The body is a file of this media type, which the handler finds in `request.body`. */
  upload?: string;
  /** In bytes, in place of the usual limit. */
  bodyLimit?: number;
  /** Its replies can be long, and are sent with gzip to those who accept it. */
  compressed?: boolean;
  /** Takes an Idempotency-Key. */
  keyed?: boolean;
  /** For the document only: replies are not checked against it. */
  answers?: () => z.ZodType;
  handle(call: Call<A, z.output<Query>, z.output<Body>>): Promise<unknown>;
}

export function route<A extends Access, Query extends z.ZodObject, Body extends z.ZodObject>(
  definition: Route<A, Query, Body>,
): Route {
  return definition as Route;
}

export const SHOP = '/shops/:shopId';
export const flag = z.enum(['true', 'false']).transform((value) => value === 'true');

export function bearerToken(request: FastifyRequest): string {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}
