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

/** Lists debts and deposits apart where both exist, so that a deposit cannot hide a debt. */
export function describeClosingBalance(localization: Localization, statement: Statement) {
  const { t } = localization;
  const { owed, paidInAdvance } = statement.balances;
  if (owed === 0 || paidInAdvance === 0) {
    return { ...describeBalanceForClient(localization, statement.closingBalance), breakdown: [] };
  }
  return {
    label: t('totals.balance'),
    amount: statement.closingBalance,
    breakdown: [
      { label: t('statement.dueOnJobs'), amount: owed },
      { label: t('totals.paidInAdvance'), amount: paidInAdvance },
    ],
  };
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
  const closingBalance = describeClosingBalance(localization, statement);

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
        ...closingBalance.breakdown.map(({ label, amount }) => formatAmountField(label, amount)),
        formatAmountField(closingBalance.label, closingBalance.amount),
      ],
      business.paymentDetails
        ? [t('statement.howToPay'), formatUserText(business.paymentDetails)]
        : [],
    ],
  });
}
