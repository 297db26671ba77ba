import type { Checkpoint } from '../../values/task';

const ROWS_PER_PAGE = 1000;

/** Visits a query's rows page by page. `selectPage` must order by `sequence`. */
export async function forEachStoredRow<Row extends { sequence: number }>(
  selectPage: (afterSequence: number, limit: number) => Promise<Row[]>,
  checkpoint: Checkpoint,
  visitRow: (row: Row) => void,
): Promise<void> {
  let afterSequence: number | undefined = 0;
  while (afterSequence !== undefined) {
    await checkpoint(0);
    const rows: Row[] = await selectPage(afterSequence, ROWS_PER_PAGE);
    rows.forEach(visitRow);
    afterSequence = rows[ROWS_PER_PAGE - 1]?.sequence;
  }
}
