import type { Localization } from '../../../i18n/localization';
import type { EntryLine } from '../../../ledger/summaries/entryLines';
import type { Minor } from '../../../values/money';
import type { DocumentTemplate } from './template';

/** An empty part is left out. */
export type TextPart = string | null | undefined | false;

interface TextLayout extends Pick<DocumentTemplate, 'title' | 'baseName'> {
  /** Each paragraph is a list of lines. */
  headerParagraphs: TextPart[][];
  formatEntryParagraph: (line: EntryLine) => TextPart[];
  footerParagraphs?: TextPart[][];
}

export function joinParts(parts: readonly TextPart[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}

function formatParagraph(lines: readonly TextPart[]): string {
  const text = joinParts(lines, '\n');
  return text && `${text}\n\n`;
}

export function createTextTemplate({ t }: Localization, layout: TextLayout): DocumentTemplate {
  const { title, baseName, headerParagraphs, formatEntryParagraph, footerParagraphs = [] } = layout;
  return {
    title,
    baseName,
    header: headerParagraphs.map(formatParagraph).join(''),
    formatLine: (line) => formatParagraph(formatEntryParagraph(line)),
    footer: footerParagraphs.map(formatParagraph).join('') + t('common.recordKeepingOnly'),
  };
}

export function createTextFormatter({ t, formatMoney, isolateText }: Localization) {
  const formatField = (label: string, value: TextPart) =>
    value && t('common.labelledValue', { label, value });
  return {
    formatField,
    formatAmountField: (label: string, amount: Minor) => formatField(label, formatMoney(amount)),
    /** A line break ends a bidi isolate, so each line gets its own. */
    formatUserText: (text: TextPart) => text && text.split('\n').map(isolateText).join('\n'),
  };
}
