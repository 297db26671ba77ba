import type { Localization } from '../../../i18n/localization';
import type { EntryLine } from '../../../ledger/summaries/entryLines';

/** A document is `header`, then `formatLine` of each entry, then `footer`, with no separators. */
export interface DocumentTemplate {
  title: string;
  /** The file name, without an extension. */
  baseName: string;
  header: string;
  formatLine: (line: EntryLine) => string;
  footer: string;
}

export type TemplateFactory<Data> = (localization: Localization, data: Data) => DocumentTemplate;

// Keeps a whole name under the file systems' limit of 255 bytes, in any script.
const MAX_NAME_PART_LENGTH = 30;

/** Keeps only letters and digits, because a share sheet parses the file's path as a URL. */
export function buildBaseName(parts: readonly string[]): string {
  return parts
    .map((part) => Array.from(part).slice(0, MAX_NAME_PART_LENGTH).join(''))
    .map((part) => part.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}_]*/gu)?.join('-'))
    .filter(Boolean)
    .join('_');
}
