export type FieldErrorCode =
  | 'required'
  | 'tooLong'
  | 'notANumber'
  | 'notPositive'
  | 'tooManyDecimals'
  | 'decimalsNotAllowed'
  | 'ambiguousSeparator'
  | 'invalidGrouping'
  | 'otherCurrency'
  | 'numberTooLarge'
  | 'lineRoundsToZero'
  | 'lineTooLarge'
  | 'invalidDate'
  | 'dueBeforeStart'
  | 'endBeforeStart'
  | 'invalidEmail'
  | 'photoIsEmpty';

export interface FieldError {
  code: FieldErrorCode;
  limit?: number;
}

export type ParseResult<Value> = { ok: true; value: Value } | { ok: false; error: FieldError };

export function failParse(code: FieldErrorCode, limit?: number): ParseResult<never> {
  return { ok: false, error: { code, limit } };
}

/** zod and react-hook-form carry an error as a single string. */
export function encodeFieldError(error: FieldError): string {
  return JSON.stringify(error);
}

/** Returns null for a message that zod generated itself. */
export function decodeFieldError(message: string): FieldError | null {
  return message.startsWith('{') ? (JSON.parse(message) as FieldError) : null;
}
