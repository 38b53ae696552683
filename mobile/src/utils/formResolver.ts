import { toNestErrors } from '@hookform/resolvers';
import { reasonOf } from '@pargar/contract';
import type { FieldError, FieldValues, Resolver } from 'react-hook-form';
import type { z } from 'zod';
import { describeReason } from '../strings/errors';

/** A form's values before they are valid: an empty field holds `null`. */
export type Blank<Values> = { [Name in keyof Values]-?: Exclude<Values[Name], undefined> | null };

/** Checks a form by the schema that the server checks it by, and words each fault in Persian. */
export function formResolver<Values extends FieldValues, Output>(
  schema: z.ZodType<Output>,
): Resolver<Values, unknown, Output> {
  return (values, _, options) => {
    const result = schema.safeParse(values, { error: reasonOf });
    if (result.success) return { values: result.data, errors: {} };
    const errors: Record<string, FieldError> = {};
    for (const { path, code, message } of result.error.issues) {
      errors[path.join('.') || 'root'] ??= { type: code, message: describeReason(message) };
    }
    return { values: {}, errors: toNestErrors(errors, options) };
  };
}
