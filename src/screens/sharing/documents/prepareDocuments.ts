import type { Localization } from '../../../i18n/localization';
import type { ReadContext } from '../../../ledger/context';
import {
  BYTE_ORDER_MARK,
  withOutputDirectory,
  type OutputFile,
} from '../../../ledger/export/outputDirectory';
import type { Ledger } from '../../../ledger/Ledger';
import { assertFeature } from '../../../ledger/plan/rules';
import { getPaperSize } from '../../../ledger/statements/paperSize';
import {
  countStatementLines,
  getStatement,
  type StatementScope,
} from '../../../ledger/statements/queries';
import { formatAllLines, type EntryListing } from '../../../ledger/summaries/entryLines';
import type { Ports } from '../../../ports';
import { throwIfAborted, type TaskOptions } from '../../../values/task';
import { createStatementHtml } from './statementHtml';
import type { TemplateFactory } from './template';

// Android passes several UTF-16 copies of shared text through a 1 MB Binder buffer.
const MAX_MESSAGE_LENGTH = 50_000;
// About 120 pages. A web view lays out the whole document in memory, and cannot be cancelled.
export const MAX_PDF_LINE_COUNT = 2000;

export type SharedContent = { title: string; text: string } | OutputFile;

export interface DocumentServices {
  ledger: Ledger;
  ports: Ports;
  localization: Localization;
}

export interface DocumentData {
  listing: EntryListing;
}

interface DocumentSource<Data> {
  readData: (context: ReadContext) => Promise<Data>;
  createTemplate: TemplateFactory<Data>;
}

/** Uses a single read, so that the totals agree with the lines. */
function renderDocument<Data extends DocumentData>(
  { ledger, localization }: DocumentServices,
  { readData, createTemplate }: DocumentSource<Data>,
  options: TaskOptions,
) {
  return ledger.read(async (context) => {
    const data = await readData(context);
    const { title, baseName, header, formatLine, footer } = createTemplate(localization, data);
    const lineChunks = await formatAllLines(context, data.listing, formatLine, options);
    return { title, baseName, chunks: [header, ...lineChunks, footer] };
  });
}

/** Returns the whole document: as a message up to MAX_MESSAGE_LENGTH, and as a text file above. */
export async function prepareText<Data extends DocumentData>(
  services: DocumentServices,
  source: DocumentSource<Data>,
  options: TaskOptions = {},
): Promise<SharedContent> {
  const { title, baseName, chunks } = await renderDocument(services, source, options);
  const textLength = chunks.reduce((total, chunk) => total + chunk.length, 0);
  if (textLength <= MAX_MESSAGE_LENGTH) return { title, text: chunks.join('') };

  const { files } = services.ports;
  return withOutputDirectory(services.ports, async (outputDirectory) => {
    const path = `${outputDirectory}/${baseName}.txt`;
    await files.writeText(path, BYTE_ORDER_MARK);
    for (const chunk of chunks) {
      throwIfAborted(options.signal);
      await files.appendText(path, chunk);
    }
    return { path, mimeType: 'text/plain' };
  });
}

/** Returns null if the statement has more than MAX_PDF_LINE_COUNT lines. */
export async function prepareStatementPdf(
  services: DocumentServices,
  scope: StatementScope,
  options: TaskOptions = {},
): Promise<OutputFile | null> {
  const { ledger, ports } = services;
  await ledger.read(assertFeature, 'statementPdf');
  if ((await ledger.read(countStatementLines, scope)) > MAX_PDF_LINE_COUNT) return null;
  const { baseName, chunks } = await renderDocument(
    services,
    { readData: (context) => getStatement(context, scope), createTemplate: createStatementHtml },
    options,
  );
  const paperSize = getPaperSize(ports.device.getLocale().languageTags[0]);
  return ports.pdf.renderPdf({ html: chunks.join(''), baseName, paperSize });
}
