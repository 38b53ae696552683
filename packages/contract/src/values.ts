import { z } from 'zod';
import { because } from './errors';
import { limits } from './limits';

const loneSurrogate = /[\ud800-\udfff]/u;
const visibleCharacter = /[^\s\u200b-\u200f\u202a-\u202e\u2060-\u2069]/;

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const isStorable = (value: string): boolean => !value.includes('\0') && !loneSurrogate.test(value);
const isVisible = (value: string): boolean => visibleCharacter.test(value);
const orNull = (value: string): string | null => (isVisible(value) ? value : null);

/** Trimmed text that may be empty. Half-spaces and line breaks stay as typed. */
export function anyText(max: number): z.ZodString {
  return z.string().trim().max(max).refine(isStorable, because('invalid_characters'));
}

const anyLine = (max: number): z.ZodString => anyText(max).overwrite((value) => value.replace(/\s+/g, ' '));

/** Required text of several lines. */
export function text(max: number): z.ZodString {
  return anyText(max).refine(isVisible, because('required'));
}

/** Required text of one line, such as a title: each run of white space becomes one space. */
export function line(max: number): z.ZodString {
  return anyLine(max).refine(isVisible, because('required'));
}

type OptionalText = z.ZodOptional<z.ZodNullable<z.ZodType<string | null, string>>>;

/** Text that may be left out. An emptied field becomes `null`. */
export function optionalText(max: number): OptionalText {
  return anyText(max).transform(orNull).nullish();
}

export function optionalLine(max: number): OptionalText {
  return anyLine(max).transform(orNull).nullish();
}

export const id = z.uuid().toLowerCase();
export const idParams = z.object({ id });

/** Whole rials. */
export const rials = z.int().min(0).max(limits.rials);

/** A Gregorian `YYYY-MM-DD`, meaning that day in Tehran. The app shows it as Solar Hijri. */
export const day = z.iso
  .date({ error: ({ input }) => (input ? 'invalid_date' : undefined) })
  .refine((value) => value >= '1900' && value < '2200', because('invalid_date'));

/** An instant, in ISO 8601. */
export const timestamp = z.iso.datetime({ offset: true });
