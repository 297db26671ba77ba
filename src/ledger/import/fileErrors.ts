export const MAX_ROW_COUNT = 250_000;
export const MAX_MEGABYTES = 50;
export const MAX_BYTE_COUNT = MAX_MEGABYTES * 1024 * 1024;

type ImportFileErrorCode =
  | 'tooLarge'
  | 'tooManyRows'
  | 'unknownEncoding'
  | 'unreadableWorkbook'
  | 'unbalancedQuote'
  | 'contactsAsEntries'
  | 'empty';

/** Refuses a whole file. An error within one row is an ImportProblem instead. */
export class ImportFileError extends Error {
  constructor(
    readonly code: ImportFileErrorCode,
    readonly rowNumber?: number,
  ) {
    super(`Import file refused: code=${code} rowNumber=${rowNumber}`);
    this.name = 'ImportFileError';
  }
}
