import { z } from 'zod';
import { type ErrorCode, errorStatus, type FieldReason, fieldReasonCodes } from './errorCodes';

/** A reason for each refused field, by its dotted path: `{ 'items.0.qty': 'too_small' }`. */
export type FieldReasons = Record<string, FieldReason>;

export const errorReply = z.object({
  code: z.enum(Object.keys(errorStatus) as ErrorCode[]),
  /** English, for developers. */
  message: z.string(),
  fields: z.record(z.string(), z.enum(fieldReasonCodes)).optional(),
  /** With a 429: how long until the same request may succeed. */
  retryAfterSec: z.int().optional(),
});
export type ErrorReply = z.infer<typeof errorReply>;

/** Names the reason of a rule: `.refine(isFuture, because('in_the_past', 'expiresAt'))`. */
export function because(reason: FieldReason, ...path: string[]): { error: FieldReason; path?: string[] } {
  return path.length > 0 ? { error: reason, path } : { error: reason };
}

const isBlank = (input: unknown): boolean => input === undefined || input === null || input === '';

/**
 * The zod error map that makes each issue's message a `FieldReason`, so that forms and the server agree:
 * `zodResolver(schema, { error: reasonOf })`.
 */
export function reasonOf(issue: z.core.$ZodRawIssue): FieldReason {
  if (isBlank(issue.input)) return 'required';
  switch (issue.code) {
    case 'too_small':
      return issue.origin === 'string' ? 'too_short' : issue.origin === 'array' ? 'too_few' : 'too_small';
    case 'too_big':
      return issue.origin === 'string' ? 'too_long' : issue.origin === 'array' ? 'too_many' : 'too_big';
    case 'invalid_type':
      return issue.expected === 'int' ? 'not_whole' : 'invalid';
    default:
      return 'invalid';
  }
}

export type Validated<T> = { ok: true; value: T } | { ok: false; fields: FieldReasons };

/** Parses `input`, giving the first reason of each refused field. A fault of the whole value is at `root`. */
export function validate<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): Validated<z.output<Schema>> {
  const result = schema.safeParse(input, { error: reasonOf });
  if (result.success) return { ok: true, value: result.data };
  const fields: FieldReasons = {};
  for (const { path, message } of result.error.issues) {
    fields[path.join('.') || 'root'] ??= fieldReasonCodes.find((code) => code === message) ?? 'invalid';
  }
  return { ok: false, fields };
}
