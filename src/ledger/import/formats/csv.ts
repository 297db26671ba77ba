import Papa from 'papaparse';
import type { Checkpoint } from '../../../values/task';
import { ImportFileError } from '../fileErrors';
import { memoize } from '../keys';
import { appendRow, HEADER_SEARCH_ROW_COUNT, type Cell, type SourceRow } from './sheet';

// The comma is last, so that it loses a tie: it also occurs in names and amounts.
const DELIMITERS = ['\t', ';', '|', ','];
const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t]*(?:\r\n|\r|\n)/i;
const CHUNK_LENGTH = 32 * 1024;
// Papa parses an unfinished row again with every chunk, so an open quote takes quadratic time.
const MAX_CHUNKS_PER_ROW = 64;

/** The number of known headers among `cells`, plus a fraction that grows with their count. */
type ScoreHeader = (cells: Cell[]) => number;

/** Splitting at LF also covers CRLF and a mix of both. */
function detectNewline(text: string): '\r' | '\n' {
  return /\r{0,2}\n|\r/.exec(text)?.[0] === '\r' ? '\r' : '\n';
}

/** Papa's own detection compares row widths, which title rows and decimal commas mislead. */
function detectDelimiter(text: string, scoreHeader: ScoreHeader): string | undefined {
  const sample = text.slice(0, CHUNK_LENGTH);
  const newline = detectNewline(sample);
  // Papa recognizes a quote only directly after the delimiter.
  const delimiters = DELIMITERS.flatMap((delimiter) =>
    sample.includes(`${delimiter} "`) ? [`${delimiter} `, delimiter] : delimiter,
  );
  const scores = delimiters.map((delimiter) => {
    const { data } = Papa.parse<string[]>(sample, {
      delimiter,
      newline,
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    const rowScores = data
      .map(scoreHeader)
      .filter(Boolean)
      .sort((first, second) => second - first);
    const [bestScore = 0] = rowScores;
    // Without a known header, the median row's width decides.
    return bestScore >= 1 ? bestScore : (rowScores[Math.floor(rowScores.length / 2)] ?? 0);
  });
  return delimiters[scores.indexOf(Math.max(...scores))];
}

function removeTrailingCarriageReturn(cells: string[]): string[] {
  const lastCell = cells[cells.length - 1];
  if (lastCell?.endsWith('\r')) cells[cells.length - 1] = lastCell.slice(0, -1);
  return cells;
}

export function readCsvRows(
  fileText: string,
  scoreHeader: ScoreHeader,
  checkpoint: Checkpoint,
): Promise<SourceRow[]> {
  // Excel hides the sep= line, so it has no row number.
  const [separatorLine = '', declaredDelimiter] = SEPARATOR_LINE.exec(fileText) ?? [];
  const text = fileText.slice(separatorLine.length);
  const rows: SourceRow[] = [];
  // Dates, names and categories repeat, so equal cells share one string.
  const internCell = memoize((cell: string) => cell);
  let rowNumber = 0;
  let chunksInRow = 0;

  function appendChunk({ data, errors }: Papa.ParseResult<string[]>): void {
    // An error past the last row belongs to a row that continues in the next chunk.
    const errorIndex = errors.find(({ row = 0 }) => row < data.length)?.row;
    chunksInRow = data.length === 0 ? chunksInRow + 1 : 0;
    if (errorIndex !== undefined || chunksInRow > MAX_CHUNKS_PER_ROW) {
      throw new ImportFileError('unbalancedQuote', rowNumber + (errorIndex ?? 0) + 1);
    }
    for (const cells of data) {
      rowNumber += 1;
      appendRow(rows, { rowNumber, cells: removeTrailingCarriageReturn(cells).map(internCell) });
    }
  }

  return new Promise((resolve, reject) => {
    async function handleChunk(result: Papa.ParseResult<string[]>, parser: Papa.Parser) {
      parser.pause();
      appendChunk(result);
      await checkpoint(result.meta.cursor / Math.max(text.length, 1));
      parser.resume();
    }
    Papa.parse<string[]>(text, {
      delimiter: declaredDelimiter ?? detectDelimiter(text, scoreHeader),
      newline: detectNewline(text),
      chunkSize: CHUNK_LENGTH,
      chunk: (result: Papa.ParseResult<string[]>, parser: Papa.Parser) =>
        void handleChunk(result, parser).catch(reject),
      complete: () => resolve(rows),
    });
  });
}
