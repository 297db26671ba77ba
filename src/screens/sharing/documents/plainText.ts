import type { Localization } from '../../../i18n/localization';
import { type TextPart } from '../../../i18n/textDirection';
import type { EntryLine } from '../../../ledger/summaries/entryLines';
import type { Minor } from '../../../values/money';
import type { DocumentTemplate } from './template';

const RIGHT_TO_LEFT_MARK = '\u200f';

interface TextLayout extends Pick<DocumentTemplate, 'title' | 'baseName'> {
  /** Each paragraph is a list of lines. */
  headerParagraphs: TextPart[][];
  formatEntryParagraph: (line: EntryLine) => TextPart[];
  footerParagraphs?: TextPart[][];
}

export function createTextTemplate(
  { t, locale }: Localization,
  layout: TextLayout,
): DocumentTemplate {
  const { title, baseName, headerParagraphs, formatEntryParagraph, footerParagraphs = [] } = layout;
  // The receiving app takes each line's direction from its first letter outside any isolate.
  const linePrefix = locale.language.direction === 'rtl' ? RIGHT_TO_LEFT_MARK : '';

  function formatParagraph(lines: readonly TextPart[]): string {
    const text = lines.filter(Boolean).join('\n').replaceAll('\n', `\n${linePrefix}`);
    return text && `${linePrefix}${text}\n\n`;
  }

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
