import type { Localization } from '../../../i18n/localization';
import { describePricing } from '../../../i18n/pricingText';
import { joinDetails, type TextPart } from '../../../i18n/textDirection';
import type { EntryLine } from '../../../ledger/summaries/entryLines';
import { negateMinor, type Minor } from '../../../values/money';
import { getRefundLabel } from '../../shared/refundText';
import { createTextFormatter } from './plainText';

/** Names an income or payment entry as the client sees it. */
export function describeTypeForClient({ t }: Localization, { type, isRefund }: EntryLine): string {
  if (isRefund) return getRefundLabel(t, type);
  return t(type === 'income' ? 'statement.charge' : 'entryType.payment');
}

/** Presents a negative balance as a positive amount paid in advance. */
export function describeBalanceForClient({ t }: Localization, balance: Minor) {
  if (balance < 0) return { label: t('totals.paidInAdvance'), amount: negateMinor(balance) };
  return { label: t(balance > 0 ? 'statement.balanceDue' : 'totals.balance'), amount: balance };
}

/** Each function returns the lines of one entry. `jobNames` identifies the entry's job. */
export function createEntryFormatter(localization: Localization) {
  const { t, formatDay, formatMoney } = localization;
  const { formatUserText } = createTextFormatter(localization);

  const formatEntry = (line: EntryLine, typeName: string, userTexts: TextPart[]) => [
    joinDetails([formatDay(line.date), typeName, formatMoney(line.signedMinor)]),
    joinDetails([
      ...userTexts.map(formatUserText),
      describePricing(localization, line),
      formatUserText(line.reference),
    ]),
  ];

  return {
    formatClientEntry(line: EntryLine, jobNames: TextPart[] = []): string[] {
      const typeName = describeTypeForClient(localization, line);
      return formatEntry(line, typeName, [...jobNames, line.description]);
    },
    formatFullEntry(line: EntryLine, jobNames: TextPart[] = []): string[] {
      const typeName = joinDetails([
        t(`entryType.${line.type}`),
        line.isRefund && t('entries.refund'),
      ]);
      return formatEntry(line, typeName, [...jobNames, line.description, line.category]);
    },
  };
}
