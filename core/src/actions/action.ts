import * as z from 'zod';
import { refuse } from '../input/refusal';
import type { Alert, AnyRecord, RecordType, Shop } from '../records/schemas';
import type { Books, Change, WriteContext } from '../records/books';
import { Draft, type Attachments, type LostValue } from './draft';

export type Written = AnyRecord | Alert;

/** A write: its route, the input it takes and the one function that carries it out. */
export interface Action<Input extends z.ZodObject = z.ZodObject> {
  summary: string;
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Under `/shops/:shopId`. Each `:name` is a field of the input. */
  path: string;
  input: Input;
  returns: RecordType | 'alert';
  ownerOnly?: boolean;
  /** Its request's body is a file, so it has a route of its own and joins no batch. */
  carriesFile?: boolean;
  /** Whether this input is still taken once the plan has expired. */
  worksExpired?(input: z.output<Input>): boolean;
  run(draft: Draft, input: z.output<Input>): Promise<Written>;
}

export function defineAction<Shape extends z.ZodRawShape>(
  definition: Omit<Action<z.ZodObject<Shape, z.core.$strict>>, 'input'> & { input: Shape },
): Action<z.ZodObject<Shape, z.core.$strict>> {
  return { ...definition, input: z.strictObject(definition.input) };
}

export function pathFields(path: string): string[] {
  return (path.match(/:\w+/g) ?? []).map((name) => name.slice(1));
}

export interface Outcome {
  record: Written;
  changes: Change[];
  attachments: Attachments;
  conflict: boolean;
  lostValues: LostValue[];
}

function holdsAmount({ after }: Change): boolean {
  return Object.entries(after ?? {}).some(([field, value]) => field.endsWith('Cents') && Boolean(value));
}

/** Runs a write and gives back the records to store, or throws a refusal. It stores nothing itself. */
export async function runWrite(
  books: Books,
  context: WriteContext,
  work: (draft: Draft) => Promise<Written>,
): Promise<Outcome> {
  const shop: Shop = (await books.get('shop', context.shopId)) ?? refuse('not_found');
  const draft = new Draft(books, context, shop);
  const record = await work(draft);
  if (!shop.hasAmounts && draft.changes.some(holdsAmount)) draft.update('shop', shop, { hasAmounts: true });
  const { changes, attachments, conflict, lostValues } = draft;
  return {
    record: changes.find(({ id }) => id === record.id)?.after ?? record,
    changes,
    attachments,
    conflict,
    lostValues,
  };
}
