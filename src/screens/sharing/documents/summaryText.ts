import type { Localization } from '../../../i18n/localization';
import { describeRange } from '../../../i18n/periodText';
import { joinDetails, type TextPart } from '../../../i18n/textDirection';
import { formatRangeSuffix } from '../../../ledger/export/exportRequest';
import type { JobSummary, PeriodSummary, Summary } from '../../../ledger/summaries/queries';
import { ENTRY_TYPES, type EntryType } from '../../../values/enums';
import { calculateBalance, calculateMargin, calculateMarginPermille } from '../../../values/totals';
import { createEntryFormatter, describeBalanceForClient } from './entryText';
import { createTextFormatter, createTextTemplate } from './plainText';
import { buildBaseName, type DocumentTemplate } from './template';

function formatTypeTotals(localization: Localization, { totals }: Summary): TextPart[] {
  const { t } = localization;
  const { formatAmountField } = createTextFormatter(localization);
  return ENTRY_TYPES.map((type) => formatAmountField(t(`totals.${type}`), totals[type]));
}

/** Returns the paragraphs that Pro adds: the margin, and each type's breakdown by category. */
function formatProParagraphs(localization: Localization, summary: Summary): TextPart[][] {
  const { totals, categoryTotals } = summary;
  if (!categoryTotals) return [];
  const { t, formatPercent } = localization;
  const { formatField, formatAmountField, formatUserText } = createTextFormatter(localization);

  const formatBreakdown = (type: EntryType) => {
    const rows = categoryTotals.filter((row) => row.type === type);
    if (rows.every((row) => row.category === null)) return [];
    return [
      joinDetails([t(`totals.${type}`), t('summary.byCategory')]),
      ...rows.map(({ category, amount }) =>
        formatAmountField(formatUserText(category) || t('entries.noCategory'), amount),
      ),
    ];
  };
  const marginLines = [
    formatAmountField(t('totals.margin'), calculateMargin(totals)),
    formatField(t('totals.marginPercent'), formatPercent(calculateMarginPermille(totals))),
  ];
  return [marginLines, ...ENTRY_TYPES.map(formatBreakdown)];
}

function formatClientTotals(localization: Localization, { totals }: Summary): TextPart[] {
  const { t } = localization;
  const { formatAmountField } = createTextFormatter(localization);
  const balance = describeBalanceForClient(localization, calculateBalance(totals));
  return [
    formatAmountField(t('statement.charges'), totals.income),
    formatAmountField(t('statement.payments'), totals.payment),
    formatAmountField(balance.label, balance.amount),
  ];
}

export function createJobSummaryText(
  localization: Localization,
  summary: JobSummary,
): DocumentTemplate {
  const { t, formatDay } = localization;
  const { formatField, formatAmountField, formatUserText } = createTextFormatter(localization);
  const entryFormatter = createEntryFormatter(localization);
  const { job } = summary;
  const names = { title: job.title, baseName: buildBaseName([t('summary.title'), job.title]) };
  const jobLines = [
    formatField(t('jobs.job'), formatUserText(job.title)),
    formatField(t('clients.client'), formatUserText(job.client.name)),
    formatField(t('common.status'), t(`jobStatus.${job.status}`)),
  ];

  if (summary.form === 'client') {
    return createTextTemplate(localization, {
      ...names,
      headerParagraphs: [jobLines, formatClientTotals(localization, summary)],
      formatEntryParagraph: (line) => entryFormatter.formatClientEntry(line),
    });
  }
  return createTextTemplate(localization, {
    ...names,
    headerParagraphs: [
      [
        ...jobLines,
        formatField(t('projects.project'), formatUserText(job.project?.name)),
        formatField(t('jobs.startDate'), job.startDate && formatDay(job.startDate)),
        formatField(t('jobs.dueDate'), job.dueDate && formatDay(job.dueDate)),
        job.quotedAmountMinor !== null &&
          formatAmountField(t('jobs.quotedAmount'), job.quotedAmountMinor),
      ],
      [
        ...formatTypeTotals(localization, summary),
        formatAmountField(t('totals.balance'), job.balanceMinor),
      ],
      ...formatProParagraphs(localization, summary),
    ],
    formatEntryParagraph: (line) => entryFormatter.formatFullEntry(line),
  });
}

export function createPeriodSummaryText(
  localization: Localization,
  summary: PeriodSummary,
): DocumentTemplate {
  const { t, formatDay, formatCount } = localization;
  const { formatField, formatAmountField } = createTextFormatter(localization);
  const entryFormatter = createEntryFormatter(localization);
  const { range, balances } = summary;
  const title = joinDetails([t('summary.title'), describeRange(localization, range)]);
  const outstandingLabel = range.to
    ? t('totals.outstandingAsOf', { date: formatDay(range.to) })
    : t('totals.outstanding');
  const hasAdvancePayments = balances.paidInAdvance !== 0;
  const statusLines = summary.statusCounts.map(({ status, jobCount }) =>
    formatField(t(`jobs.group.${status}`), formatCount(jobCount)),
  );

  return createTextTemplate(localization, {
    title,
    baseName: buildBaseName([t('summary.title'), formatRangeSuffix(range)]),
    headerParagraphs: [
      [title],
      formatTypeTotals(localization, summary),
      [
        formatAmountField(outstandingLabel, balances.outstanding),
        hasAdvancePayments && formatAmountField(t('totals.owed'), balances.owed),
        hasAdvancePayments && formatAmountField(t('totals.paidInAdvance'), balances.paidInAdvance),
      ],
      statusLines.length > 0 ? [t('summary.jobsInPeriod'), ...statusLines] : [],
      ...formatProParagraphs(localization, summary),
    ],
    formatEntryParagraph: (line) =>
      entryFormatter.formatFullEntry(line, [line.clientName, line.jobTitle]),
  });
}
