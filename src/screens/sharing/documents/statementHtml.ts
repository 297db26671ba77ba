import type { Localization } from '../../../i18n/localization';
import { describePricing } from '../../../i18n/pricingText';
import { type TextPart } from '../../../i18n/textDirection';
import type { Statement } from '../../../ledger/statements/queries';
import type { EntryLine } from '../../../ledger/summaries/entryLines';
import type { Minor } from '../../../values/money';
import { describeTypeForClient } from './entryText';
import { markup } from './markup';
import { STATEMENT_STYLES } from './statementStyles';
import {
  buildStatementNames,
  describeClosingBalance,
  describeStatementPeriod,
} from './statementText';
import type { DocumentTemplate } from './template';

/** Keeps line breaks, and lets each line take its own direction. */
function renderText(text: TextPart) {
  const lines = text ? text.split('\n') : [];
  return lines.map((line, index) => [index > 0 && markup`<br>`, markup`<bdi>${line}</bdi>`]);
}

function renderField(label: string, text: TextPart) {
  return text && markup`<h2>${label}</h2><p>${renderText(text)}</p>`;
}

function renderAmountCell({ formatMoney }: Localization, amount: Minor | null) {
  return markup`<td class="amount">${amount !== null && formatMoney(amount)}</td>`;
}

function renderHeader(localization: Localization, statement: Statement) {
  const { t, formatDay, formatMoney } = localization;
  const { business, client, job } = statement;
  const closingBalance = describeClosingBalance(localization, statement);
  // With a breakdown, the highlighted figure is the amount due.
  const balance = closingBalance.breakdown[0] ?? closingBalance;
  const businessBlock = markup`
    <div>
      <p class="name">${renderText(business.businessName)}</p>
      <p class="muted">${renderText(business.businessContact)}</p>
    </div>`;
  return markup`
    <header>
      ${(business.businessName || business.businessContact) && businessBlock}
      <div>
        <h1>${t('statement.title')}</h1>
        <p class="muted">${formatDay(statement.issueDate)}</p>
      </div>
    </header>
    <div class="columns">
      <div>
        <h2>${t('clients.client')}</h2>
        <p><strong>${renderText(client.name)}</strong></p>
        <p>${renderText(client.company)}</p>
        <p>${renderText(client.address)}</p>
      </div>
      <div>
        ${renderField(t('jobs.job'), job?.title)}
        ${renderField(t('jobs.siteAddress'), job?.siteAddress)}
        ${renderField(t('period.title'), describeStatementPeriod(localization, statement))}
      </div>
      <div class="balance"><h2>${balance.label}</h2><p>${formatMoney(balance.amount)}</p></div>
    </div>`;
}

function renderLine(localization: Localization, { job }: Statement, line: EntryLine) {
  const typeName = describeTypeForClient(localization, line);
  const details = [
    line.isRefund && line.description && typeName,
    !job && line.jobTitle,
    describePricing(localization, line),
    line.reference,
  ]
    .filter(Boolean)
    .map((detail, index) => [index > 0 && ' · ', renderText(detail)]);
  return markup`
    <tr>
      <td>${localization.formatDay(line.date)}</td>
      <td>${renderText(line.description ?? typeName)}<p class="details">${details}</p></td>
      ${renderAmountCell(localization, line.type === 'income' ? line.signedMinor : null)}
      ${renderAmountCell(localization, line.type === 'payment' ? line.signedMinor : null)}
      ${renderAmountCell(localization, line.runningBalance)}
    </tr>`;
}

function renderFooter(localization: Localization, statement: Statement) {
  const { t } = localization;
  const closingBalance = describeClosingBalance(localization, statement);
  const totalRows = [
    { label: t('statement.openingBalance'), amount: statement.openingBalance },
    { label: t('statement.charges'), amount: statement.charges },
    { label: t('statement.payments'), amount: statement.payments },
    ...closingBalance.breakdown,
    closingBalance,
  ].map(
    ({ label, amount }) =>
      markup`<tr><th>${label}</th>${renderAmountCell(localization, amount)}</tr>`,
  );
  return markup`
    <footer>
      <div class="columns">
        <div>${renderField(t('statement.howToPay'), statement.business.paymentDetails)}</div>
        <div><table class="totals">${totalRows}</table></div>
      </div>
      <p class="details">${t('common.recordKeepingOnly')}</p>
    </footer>`;
}

export function createStatementHtml(
  localization: Localization,
  statement: Statement,
): DocumentTemplate {
  const { t, locale } = localization;
  const names = buildStatementNames(localization, statement);
  const header = markup`<!doctype html>
    <html lang="${locale.language.tag}" dir="${locale.language.direction}">
    <head>
      <meta charset="utf-8">
      <meta http-equiv="Content-Security-Policy"
        content="default-src 'none'; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'">
      <meta name="format-detection" content="telephone=no">
      <title>${names.title}</title>
      <style>${STATEMENT_STYLES}</style>
    </head>
    <body>
    ${renderHeader(localization, statement)}
    <table>
      <thead>
        <tr>
          <th>${t('common.date')}</th>
          <th class="description">${t('common.description')}</th>
          <th class="amount">${t('statement.charges')}</th>
          <th class="amount">${t('statement.payments')}</th>
          <th class="amount">${t('totals.balance')}</th>
        </tr>
      </thead>
      <tbody>
        <tr class="muted">
          <td>${statement.range.from && localization.formatDay(statement.range.from)}</td>
          <td colspan="3">${t('statement.openingBalance')}</td>
          ${renderAmountCell(localization, statement.openingBalance)}
        </tr>`;
  const footer = markup`</tbody></table>${renderFooter(localization, statement)}</body></html>`;

  return {
    ...names,
    header: header.source,
    formatLine: (line) => renderLine(localization, statement, line).source,
    footer: footer.source,
  };
}
