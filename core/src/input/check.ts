import type * as z from 'zod';
import { Refusal, REFUSAL_MESSAGES, type Problem, type RefusalCode } from './refusal';

const MOST_PROBLEMS = 50;

function problemsOf(issue: z.core.$ZodIssue): Problem[] {
  const field = issue.path.join('.') || 'body';
  if (issue.code === 'unrecognized_keys') {
    return issue.keys.map((key) => ({ code: 'unknown_field', field: [...issue.path, key].join('.') }));
  }
  if (issue.code === 'invalid_type' && issue.input === undefined) return [{ code: 'required', field }];
  const max = issue.code === 'too_big' ? Number(issue.maximum) : undefined;
  const min = issue.code === 'too_small' ? Number(issue.minimum) : undefined;
  // A schema names its own refusal by giving the code as its error text.
  if (Object.hasOwn(REFUSAL_MESSAGES, issue.message)) {
    return [{ code: issue.message as RefusalCode, field, params: issue.code === 'custom' ? issue.params : undefined }];
  }
  if (max !== undefined) {
    const code = typeof issue.input === 'string' ? 'too_long' : Array.isArray(issue.input) ? 'too_many' : 'too_big';
    return [{ code, field, params: { max } }];
  }
  if (min !== undefined) {
    return [{ code: typeof issue.input === 'string' ? 'too_short' : 'too_small', field, params: { min } }];
  }
  return [{ code: 'invalid', field }];
}

/** The input as the schema cleans it, or a refusal that names each bad field. */
export function checked<S extends z.ZodType>(schema: S, input: unknown): z.output<S> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;
  throw new Refusal(result.error.issues.flatMap(problemsOf).slice(0, MOST_PROBLEMS) as [Problem]);
}
