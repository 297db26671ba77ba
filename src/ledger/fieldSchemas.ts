import * as z from 'zod';
import { isDay, type Day } from '../values/day';
import {
  encodeFieldError,
  failParse,
  type FieldError,
  type ParseResult,
} from '../values/fieldError';

/** Maximum lengths in code points, which is how SQLite's length() counts. */
export const TEXT_LIMITS = {
  name: 120,
  title: 160,
  phone: 60,
  email: 254,
  address: 500,
  label: 120,
  description: 2000,
  notes: 10_000,
} as const;

function exceedsLength(text: string, maxLength: number): boolean {
  if (text.length <= maxLength) return false;
  return text.length > maxLength * 2 || Array.from(text).length > maxLength;
}

/** Trims `text`; blank text becomes null. */
export function parseOptionalText(text: string, maxLength: number): ParseResult<string | null> {
  // SQLite's text functions stop at NUL.
  const value = text.replaceAll('\0', '').trim();
  if (exceedsLength(value, maxLength)) return failParse('tooLong', maxLength);
  return { ok: true, value: value === '' ? null : value };
}

export function parseRequiredText(text: string, maxLength: number): ParseResult<string> {
  const result = parseOptionalText(text, maxLength);
  if (!result.ok) return result;
  return result.value === null ? failParse('required') : { ok: true, value: result.value };
}

export function parseDay(text: string): ParseResult<Day> {
  if (text === '') return failParse('required');
  return isDay(text) ? { ok: true, value: text } : failParse('invalidDate');
}

/** Reports `error` from a zod transform. Pass `fieldName` when transforming a whole form. */
export function addFieldError(context: z.RefinementCtx, error: FieldError, fieldName?: string) {
  const path = fieldName ? [fieldName] : [];
  context.addIssue({ code: 'custom', message: encodeFieldError(error), path });
  return z.NEVER;
}

export function createFieldSchema<Value>(parse: (text: string) => ParseResult<Value>) {
  return z.string().transform((text, context) => {
    const result = parse(text);
    return result.ok ? result.value : addFieldError(context, result.error);
  });
}

/** Like `createFieldSchema`; blank text becomes null. */
export function createOptionalFieldSchema<Value>(parse: (text: string) => ParseResult<Value>) {
  return createFieldSchema<Value | null>((text) =>
    text.trim() === '' ? { ok: true, value: null } : parse(text),
  );
}

export function createRequiredTextSchema(maxLength: number) {
  return createFieldSchema((text) => parseRequiredText(text, maxLength));
}

export function createOptionalTextSchema(maxLength: number) {
  return createFieldSchema((text) => parseOptionalText(text, maxLength));
}

export const requiredIdSchema = z.string().min(1, encodeFieldError({ code: 'required' }));
export const optionalIdSchema = z.string().transform((id) => (id === '' ? null : id));
