import { parseNumber } from '@pargar/persian';
import { z } from 'zod';

/** Lets a form check the text of a NumberField by the contract's schema for that number. Empty is `null`. */
export function typedNumber<Output>(schema: z.ZodType<Output>): z.ZodType<Output> {
  return z.preprocess((text) => {
    if (typeof text !== 'string' || !text.trim()) return null;
    const parsed = parseNumber(text);
    return parsed.kind === 'number' ? parsed.value : text;
  }, schema);
}
