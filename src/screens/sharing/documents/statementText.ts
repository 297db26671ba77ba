import type { Localization } from '../../../i18n/localization';
import { describeRange } from '../../../i18n/periodText';
import { joinDetails } from '../../../i18n/textDirection';
import type { Statement } from '../../../ledger/statements/queries';
import { createEntryFormatter, describeBalanceForClient } from './entryText';
import { createTextFormatter, createTextTemplate } from './plainText';
import { buildBaseName, type DocumentTemplate } from './template';

export function buildStatementNames({ t }: Localization, { client, issueDate }: Statement) {
  return {
    title: joinDetails([t('statement.title'), client.name]),
    baseName: buildBaseName([t('statement.title'), client.name, issueDate]),
  };
}

/** Returns null for a statement that covers all time. */
export function describeStatementPeriod(localization: Localization, { range }: Statement) {
  return range.from || range.to ? describeRange(localization, range) : null;
}

export function createStatementText(
  localization: Localization,
  statement: Statement,
): DocumentTemplate {
  const { t, formatDay } = localization;
  const { formatField, formatAmountField, formatUserText } = createTextFormatter(localization);
  const entryFormatter = createEntryFormatter(localization);
  const { business, client, job } = statement;
  const clientNames = joinDetails([client.name, client.company].map(formatUserText));
  const closingBalance = describeBalanceForClient(localization, statement.closingBalance);

  return createTextTemplate(localization, {
    ...buildStatementNames(localization, statement),
    headerParagraphs: [
      [
        joinDetails([t('statement.title'), formatDay(statement.issueDate)]),
        formatUserText(business.businessName),
        formatUserText(business.businessContact),
      ],
      [
        formatField(t('clients.client'), clientNames),
        formatField(t('jobs.job'), formatUserText(job?.title)),
        formatField(t('period.title'), describeStatementPeriod(localization, statement)),
      ],
      [formatAmountField(t('statement.openingBalance'), statement.openingBalance)],
    ],
    formatEntryParagraph: (line) => [
      ...entryFormatter.formatClientEntry(line, job ? [] : [line.jobTitle]),
      formatAmountField(t('totals.balance'), line.runningBalance),
    ],
    footerParagraphs: [
      [
        formatAmountField(t('statement.charges'), statement.charges),
        formatAmountField(t('statement.payments'), statement.payments),
        formatAmountField(closingBalance.label, closingBalance.amount),
      ],
      business.paymentDetails
        ? [t('statement.howToPay'), formatUserText(business.paymentDetails)]
        : [],
    ],
  });
}
