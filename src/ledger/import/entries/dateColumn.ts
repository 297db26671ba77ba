import type { Day } from '../../../values/day';
import type { Checkpoint } from '../../../values/task';
import { forEachItem } from '../../chunks';
import { findColumnIndex } from '../columns/fields';
import { getCellText, type SourceRow } from '../formats/sheet';
import { memoize } from '../keys';
import { failRow, type RowResult } from '../problems';
import type { ImportTable } from '../readTables';
import { DATE_ORDERS, parseDateReadings, type DateOrder, type DateReadings } from './dateText';

export interface DateQuestion {
  sample: string;
  readings: DateReadings;
  orders: DateOrder[];
}

export interface DateColumn {
  /** Set if the column's values do not decide the order of day and month. */
  question: DateQuestion | null;
  readDate: (row: SourceRow) => RowResult<Day>;
}

function listDistinctDays(readings: DateReadings, orders: DateOrder[]): Day[] {
  return [...new Set(orders.flatMap((order) => readings[order] ?? []))];
}

function resolveDate(text: string, readings: DateReadings, orders: DateOrder[]): RowResult<Day> {
  const [day, otherDay] = listDistinctDays(readings, orders);
  if (!day) return failRow('date', { code: text === '' ? 'required' : 'invalidDate' });
  return otherDay ? failRow('date', 'ambiguousDateOrder') : { ok: true, value: day };
}

export async function createDateColumn(
  { rows, mapping, vocabulary }: ImportTable,
  chosenOrder: DateOrder | undefined,
  checkpoint: Checkpoint,
): Promise<DateColumn> {
  const columnIndex = findColumnIndex(mapping, 'date');
  const possibleOrders = DATE_ORDERS.filter((order) => order !== 'YMD' || vocabulary.isYearFirst);
  const readingsByText = new Map<string, DateReadings>();
  let matchingOrders = possibleOrders;
  await forEachItem(rows, checkpoint, ({ cells }) => {
    const text = getCellText(cells[columnIndex]);
    if (readingsByText.has(text)) return;
    const readings = parseDateReadings(text, vocabulary.dateLocale);
    readingsByText.set(text, readings);
    // Text that is a date under no order says nothing about the column.
    if (possibleOrders.some((order) => readings[order])) {
      matchingOrders = matchingOrders.filter((order) => readings[order]);
    }
  });

  // No order fits a column that has both 13/01 and 01/13.
  const candidateOrders = matchingOrders.length > 0 ? matchingOrders : possibleOrders;
  const questions: DateQuestion[] = [];
  await forEachItem(
    [...readingsByText.keys()],
    () => checkpoint(1),
    (sample) => {
      const readings = readingsByText.get(sample) ?? {};
      if (questions.length === 0 && listDistinctDays(readings, candidateOrders).length > 1) {
        questions.push({ sample, readings, orders: candidateOrders });
      }
    },
  );

  const [question = null] = questions;
  const orders = question && chosenOrder ? [chosenOrder] : candidateOrders;
  const resolveText = memoize((text: string) =>
    resolveDate(text, readingsByText.get(text) ?? {}, orders),
  );
  return { question, readDate: ({ cells }) => resolveText(getCellText(cells[columnIndex])) };
}
