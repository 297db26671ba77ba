export type RefusalCode =
  | 'notFound'
  | 'clientHasJobs'
  | 'projectOfOtherClient'
  | 'jobLimitReached'
  | 'entryLimitReached'
  | 'photoLimitReached'
  | 'proRequired'
  | 'totalTooLarge'
  | 'undoExpired'
  | 'cancelled';

/** An expected rejection of an operation. Screens translate `code`, interpolating `params`. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly params: Record<string, string | number> = {},
  ) {
    super(`Operation refused: code=${code} params=${JSON.stringify(params)}`);
    this.name = 'Refusal';
  }
}

export function isRefusal(error: unknown, code: RefusalCode): boolean {
  return error instanceof Refusal && error.code === code;
}
