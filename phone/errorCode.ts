/** Native modules can reject with a plain object, so `error` need not be an Error. */
export function getErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}
