import type { EntryType } from '../../values/enums';
import type { ImportField } from './columns/fields';

/** What import needs of the interface language. English is always understood as well. */
export interface ImportVocabulary {
  /** In the syntax of HEADER_SYNONYMS. */
  headers: Record<ImportField, string>;
  typeNames: Record<EntryType, string[]>;
  totalLabels: string[];
  balanceLabel: string;
  /** Such as "Opening balance". */
  balanceRowLabels: string[];
  /** The BCP 47 tag that month names are read in. */
  dateLocale: string;
  /** Whether the user writes the year first, so that 26/01/15 can mean 2026-01-15. */
  isYearFirst: boolean;
  /** The name of the client and the job that are created for rows that name none. */
  fallbackName: string;
}
