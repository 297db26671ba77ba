import { describe, expect, test } from 'vitest';
import { readEntries } from './support';

function readDates(texts, options) {
  return readEntries(['Date\tAmount', ...texts.map((text) => `${text}\t1`)], options);
}

function readAmounts(texts, choices = {}) {
  const lines = ['Date\tAmount', ...texts.map((text) => `2026-01-05\t${text}`)];
  return readEntries(lines, { choices: { signMode: 'refund', ...choices } });
}

describe('dates', () => {
  test.each([
    '2026/9/23',
    '20260923',
    '23.09.2026',
    '9/23/26',
    '23-Sep-26',
    '23rd of Sept. 2026',
    'Wednesday, September 23, 2026',
    '2026-09-23T23:30:00-05:00',
    '9/23/2026 11:30 PM',
    '2026年9月23日',
    '٢٣/٠٩/٢٠٢٦',
    '46288',
  ])('reads %s', async (text) => {
    expect((await readDates([text])).records).toMatchObject([{ date: '2026-09-23' }]);
  });

  test.each(['2026-02-30', '31/04/2026', 'Sep 2026', '23/09', 'soon', '1/1/1850'])(
    'reports %s as invalid',
    async (text) => {
      expect((await readDates([text])).problems).toEqual([[2, 'date', 'invalidDate']]);
    },
  );

  test.each([
    ['13/02/2026', '2026-02-01'],
    ['02/13/2026', '2026-01-02'],
  ])('decides the order of the column from %s', async (decidingText, expectedDate) => {
    const { records } = await readDates(['01/02/2026', decidingText]);
    expect(records[0].date).toBe(expectedDate);
  });

  test.each([
    ['no value decides the order', ['01/02/2026']],
    ['values disagree on the order', ['01/02/2026', '13/02/2026', '02/13/2026']],
  ])('asks when %s', async (_name, texts) => {
    const { problems, interpretation } = await readDates(texts);
    expect(problems).toEqual([[2, 'date', 'ambiguousDateOrder']]);
    expect(interpretation.dateQuestion).toMatchObject({
      sample: '01/02/2026',
      orders: ['DMY', 'MDY'],
    });
  });

  test('does not ask when both orders give the same dates', async () => {
    expect((await readDates(['03/03/2026'])).interpretation.dateQuestion).toBeNull();
  });

  test('offers year-first order for two-digit years to a user who writes dates that way', async () => {
    const { interpretation } = await readDates(['26/01/15'], { dateFormat: 'YMD' });
    expect(interpretation.dateQuestion.orders).toEqual(['DMY', 'YMD']);
  });

  test('applies the answer', async () => {
    const { records } = await readDates(['01/02/2026'], { choices: { dateOrder: 'MDY' } });
    expect(records).toMatchObject([{ date: '2026-01-02' }]);
  });
});

describe('amounts', () => {
  test.each([
    '1234.5',
    '1.234,50',
    '1,234.50',
    '1 234,50 €',
    "EUR 1'234.50",
    '+1234.50',
    '1234.5000',
    '1.2345E+03',
  ])('reads %s', async (text) => {
    expect((await readAmounts([text])).records).toMatchObject([
      { amountMinor: 123_450, isRefund: false },
    ]);
  });

  test.each(['-5', '−5,00', '(5.00)', '5-', '-€5', '€-5', '(€5.00)', '-5,-', "'-5"])(
    'reads %s as negative',
    async (text) => {
      expect((await readAmounts([text])).records).toMatchObject([
        { amountMinor: 500, isRefund: true },
      ]);
    },
  );

  test.each([
    ['$5', 'otherCurrency'],
    ['5 GBP', 'otherCurrency'],
    ['0.125', 'tooManyDecimals'],
    ['0.00', 'zeroAmount'],
    ['', 'required'],
    ['#REF!', 'notANumber'],
    ['5-6', 'notANumber'],
    ['12,34,5', 'invalidGrouping'],
    ['100000000000.01', 'numberTooLarge'],
  ])('reports %j as %s', async (text, code) => {
    expect((await readAmounts([text])).problems).toEqual([[2, 'amount', code]]);
  });

  test('decides the decimal mark of the column from another value', async () => {
    expect((await readAmounts(['1.200', '7,50'])).records[0].amountMinor).toBe(120_000);
  });

  test('asks when no value decides the decimal mark', async () => {
    const { problems, interpretation } = await readAmounts(['1.200', '7']);
    expect(problems).toEqual([[2, 'amount', 'ambiguousDecimalMark']]);
    expect(interpretation.decimalQuestions).toEqual([{ field: 'amount', sample: '1.200' }]);
  });

  test.each([
    ['.', 120],
    [',', 120_000],
  ])('applies the answer that %j marks decimals', async (mark, amountMinor) => {
    const { records } = await readAmounts(['1.200'], { decimalMarks: { amount: mark } });
    expect(records).toMatchObject([{ amountMinor }]);
  });
});
