import { readFileSync } from 'node:fs';
import { exportRecords } from '../../src/ledger/export/exportRecords';
import { getStatement } from '../../src/ledger/statements/queries';
import { getJobSummary, getPeriodSummary } from '../../src/ledger/summaries/queries';
import {
  prepareStatementPdf,
  prepareText,
} from '../../src/screens/sharing/documents/prepareDocuments';
import { createStatementText } from '../../src/screens/sharing/documents/statementText';
import {
  createJobSummaryText,
  createPeriodSummaryText,
} from '../../src/screens/sharing/documents/summaryText';
import { UNBOUNDED_RANGE } from '../../src/values/period';
import { loadTestLocalization } from '../support/localization';
import { setPro } from '../support/records';
import { parseCsv } from '../support/sharing';
import { createTestLedger } from '../support/testLedger';

/** Opens a ledger, and binds to it the functions that the sharing screens call. */
export async function createSharingFixture({ isPro = true, currencyCode, language } = {}) {
  const { ledger, ports } = await createTestLedger({ currencyCode });
  await setPro(ledger, isPro);
  const localization = await loadTestLocalization({ currencyCode, language });
  const services = { ledger, ports, localization };

  const bindText = (query, createTemplate) => (input) =>
    prepareText(services, { readData: (context) => query(context, input), createTemplate });
  const exportFile = (request, options) =>
    exportRecords(
      ledger,
      ports,
      { dataset: 'entries', range: UNBOUNDED_RANGE, ...request },
      options,
    );

  return {
    ledger,
    ports,
    exportFile,
    exportRows: async (request) => parseCsv(readFileSync((await exportFile(request)).path)),
    prepareJobSummary: bindText(getJobSummary, createJobSummaryText),
    preparePeriodSummary: bindText(getPeriodSummary, createPeriodSummaryText),
    prepareStatement: bindText(getStatement, createStatementText),
    /** Returns the document that the PDF port received, or null if no file was made. */
    async renderStatement(scope) {
      const file = await prepareStatementPdf(services, scope);
      return file && ports.pdf.renderedDocuments.at(-1);
    },
  };
}
