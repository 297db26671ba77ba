import { expect, test } from 'vitest';
import { readEntries, readSignedAmounts } from './support';

test.each([
  [
    'a bank statement with signed amounts',
    [
      'Date,Description,Amount,Balance',
      '2026-01-05,Fuel,-40.00,60',
      '2026-01-06,Rossi,100.00,160',
      '2026-01-07,Lee,5,165',
    ],
    [
      ['expense', 4000],
      ['payment', 10_000],
      ['payment', 500],
    ],
  ],
  [
    'a bank statement whose type column is the method',
    ['Date,Type,Amount', '2026-01-05,POS,-40', '2026-01-06,Payment,-5'],
    [
      ['expense', 4000],
      ['expense', 500],
    ],
  ],
  [
    'debit and credit columns',
    ['Date,Paid out,Paid in', '2026-01-05,40,0.00', '2026-01-06,,100'],
    [
      ['expense', 4000],
      ['payment', 10_000],
    ],
  ],
  [
    'a debit column of negative amounts',
    ['Date,Money out,Money in', '2026-01-05,-40,', '2026-01-06,-5,'],
    [
      ['expense', 4000],
      ['expense', 500],
    ],
  ],
  [
    'DR and CR suffixes',
    ['Date,Amount', '2026-01-05,40.00 DR', '2026-01-06,100.00 Cr'],
    [
      ['expense', 4000],
      ['payment', 10_000],
    ],
  ],
  [
    'a cash book with income and expense columns',
    ['Date,Income,Expenses', '2026-01-05,100,', '2026-01-06,,40'],
    [
      ['income', 10_000],
      ['expense', 4000],
    ],
  ],
  [
    'typed rows whose costs are negative',
    [
      'Date,Type,Amount',
      '2026-01-05,Income,100',
      '2026-01-06,Expense,-40',
      '2026-01-07,Materials,-5',
    ],
    [
      ['income', 10_000],
      ['expense', 4000],
      ['material', 500],
    ],
  ],
  [
    'a list of costs with one refund',
    ['Date,Cost', '2026-01-05,40', '2026-01-06,10', '2026-01-07,-5'],
    [
      ['expense', 4000],
      ['expense', 1000],
      ['expense', -500],
    ],
  ],
  [
    'a client account whose payments are negative',
    [
      'Date,Type,Amount',
      '2026-01-05,Invoice,100',
      '2026-01-06,Payment,-60',
      '2026-01-07,Payment,-40',
    ],
    [
      ['income', 10_000],
      ['payment', 6000],
      ['payment', 4000],
    ],
  ],
  [
    'Invoice Ninja 4 payments',
    [
      'Invoice Ninja v4,,,',
      'Payments,,,',
      'Client,Invoice Number,Amount,Date',
      'Anna,1,€13.50 ,10/20/2026',
      'Anna,1,(€4.00),1/2/2026',
    ],
    [
      ['payment', 1350],
      ['payment', -400],
    ],
  ],
  [
    'Invoice Ninja 5 expenses',
    ['Expense Amount,Expense Category,Expense Date,Expense Payment Date', '9.90,Fuel,2026-01-05,'],
    [['expense', 990]],
  ],
  [
    'FreshBooks invoice lines',
    [
      'Client Name,Invoice #,Date Issued,Date Paid,Rate,Quantity,Line Subtotal,Line Total,Currency',
      'Anna,01,2026-01-05,,50.00,2.00000000,100.00,122.00,EUR',
    ],
    [['income', 12_200]],
  ],
  [
    'Zoho invoice lines, which repeat the invoice total',
    [
      'Invoice Date,Customer Name,Item Total,Item Tax Amount,Total,Balance',
      '2026-01-05,Anna,10.000,1.000,33.00,33.00',
      '2026-01-05,Anna,20.00,2.00,33.00,33.00',
    ],
    [
      ['income', 1100],
      ['income', 2200],
    ],
  ],
  [
    'Zoho expenses',
    [
      'Expense Date,Expense Account,Tax Amount,Expense Amount,Total',
      '2026-01-05,Fuel,2.00,10.00,12.00',
    ],
    [['expense', 1200]],
  ],
  [
    'the double-entry journal of Wave',
    [
      'Transaction Date,Account Name,Amount (One column),Debit Amount (Two Column Approach),Credit Amount (Two Column Approach),Sales Tax Amount,Account Group',
      '2026-01-05,Sales,100.00,,100.00,10.00,Income',
      '2026-01-05,VAT,10.00,,10.00,,Liability',
      '2026-01-05,Accounts Receivable,110.00,110.00,,,Asset',
      '2026-01-06,Accounts Receivable,-110.00,,110.00,,Asset',
      '2026-01-06,Cash on Hand,110.00,110.00,,,Asset',
      '2026-01-07,Cash on Hand,-20.00,,20.00,,Asset',
      '2026-01-07,Fuel,20.00,20.00,,,Expense',
      '2026-01-08,Sales Discounts,-5.00,5.00,,,Income',
    ],
    [
      ['income', 11_000],
      ['payment', 11_000],
      ['expense', 2000],
      ['income', -500],
    ],
  ],
  [
    'a QuickBooks transaction list',
    [
      ',Date,Transaction Type,Num,Name,Amount',
      ',01/15/2026,Invoice,1,Anna,"1,200.00"',
      ',01/16/2026,Credit Memo,2,Anna,-50.00',
      ',01/17/2026,Expense,,Shop,-9.00',
      ',01/18/2026,Bill,,Shop,7.00',
      'TOTAL,,,,,"1,148.00"',
    ],
    [
      ['income', 120_000],
      ['income', -5000],
      ['expense', 900],
      ['expense', 700],
    ],
  ],
  [
    'Xero invoice lines, whose amounts exclude tax',
    [
      'ContactName,InvoiceNumber,InvoiceDate,Total,Quantity,UnitAmount,LineAmount,TaxAmount,Type',
      'Anna,1,2026-01-05,120.0000,2.0000,50.0000,100.0000,20.0000,Sales invoice',
    ],
    [['income', 12_000]],
  ],
  [
    'Xero invoice lines, whose amounts include tax',
    [
      'ContactName,InvoiceNumber,InvoiceDate,Total,LineAmount,TaxAmount',
      'Anna,1,2026-01-05,120,120,20',
    ],
    [['income', 12_000]],
  ],
  [
    'tax-inclusive invoice lines with decimal commas',
    [
      'ContactName;InvoiceNumber;InvoiceDate;Total;LineAmount;TaxAmount',
      'Anna;1;2026-01-05;120,60;120,60;20,10',
    ],
    [['income', 12_060]],
  ],
  [
    'tax-inclusive invoice lines with grouped digits',
    [
      'ContactName,InvoiceNumber,InvoiceDate,Total,LineAmount,TaxAmount',
      'Anna,1,2026-01-05,"1,200.00","1,200.00",200.00',
    ],
    [['income', 120_000]],
  ],
  [
    'an invoice line with a negative tax',
    [
      'ContactName,InvoiceNumber,InvoiceDate,Total,LineAmount,TaxAmount',
      'Anna,1,2026-01-05,80.00,100.00,-20.00',
    ],
    [['income', 8000]],
  ],
])('reads %s', async (_name, lines, expectedAmounts) => {
  expect(await readSignedAmounts(lines)).toEqual(expectedAmounts);
  expect((await readEntries(lines)).problems).toEqual([]);
});

test('reports how the sign was read', async () => {
  const { interpretation } = await readEntries(['Date,Amount', '2026-01-05,-40']);
  expect(interpretation.appliedRules).toEqual({ signMode: 'moneyOut', outflowType: 'expense' });
});

test('applies the type and the sign rule that the user chooses', async () => {
  const choices = { signMode: 'refund', defaultType: 'material' };
  expect(await readSignedAmounts(['Date,Amount', '2026-01-05,-40'], { choices })).toEqual([
    ['material', -4000],
  ]);
});

test('reads headers, types, months and the totals row in the interface language', async () => {
  const lines = ['Data;Tipo;Importo €', 'mar 5 gen 2027;Incasso;1.234,50', 'Totale;;1.234,50'];
  expect(await readEntries(lines, { language: 'it' })).toMatchObject({
    records: [{ date: '2027-01-05', type: 'payment', amountMinor: 123_450 }],
    problems: [],
  });
});

test('does not read the value date of an Italian statement as a currency', async () => {
  const lines = ['Data;Valuta;Addebiti;Accrediti', '15/01/2026;16/01/2026;4,50;'];
  expect(await readSignedAmounts(lines, { language: 'it' })).toEqual([['expense', 450]]);
});

test('keeps a dated row whose description is "Total"', async () => {
  const { records } = await readEntries(['Date,Description,Amount', '2026-01-05,Total,40']);
  expect(records).toHaveLength(1);
});

test.each([
  ['Type,Amount', 'loan,5', 'type', 'unknownType'],
  ['Amount,Currency', '5,USD', 'currency', 'otherCurrency'],
  ['Amount (USD)', '5', 'amount', 'otherCurrency'],
  ['Amount,Invoice Status', '5,Void', 'status', 'voided'],
  ['Hours,Rate', ',40', 'hours', 'required'],
  ['Debit,Credit', '5,6', 'credit', 'debitAndCredit'],
  ['Type,Quantity,Unit cost,Amount', 'material,2,5,11', 'amount', 'amountMismatch'],
])('reports "%s" with "%s" as a problem', async (header, row, field, code) => {
  const { problems } = await readEntries([`Date,${header}`, `2026-01-05,${row}`]);
  expect(problems).toEqual([[2, field, code]]);
});

test.each([
  ['material,3,,12.50,', { amountMinor: 3750, quantityMilli: 3000, unitCostMinor: 1250 }],
  ['material,4,,,10', { amountMinor: 1000, quantityMilli: 4000, unitCostMinor: 250 }],
  ['material,3,,,10', { amountMinor: 1000, quantityMilli: 1000, unitCostMinor: 1000 }],
  ['income,,2.5,40,', { amountMinor: 10_000, quantityMilli: 2500, unitCostMinor: 4000 }],
  ['income,,0,40,80', { amountMinor: 8000, quantityMilli: null, unitCostMinor: null }],
  ['income,2,,40,80', { amountMinor: 8000, quantityMilli: null, unitCostMinor: null }],
])('prices the row "%s"', async (row, expectedPricing) => {
  const { records } = await readEntries(['Date,Type,Qty,Hours,Rate,Amount', `2026-01-05,${row}`]);
  expect(records).toMatchObject([expectedPricing]);
});

test.each([
  ['Opening balance', 'Closing balance', 'en'],
  ['BALANCE BROUGHT FORWARD', 'Balance', 'en'],
  ['Saldo iniziale', 'Saldo finale', 'it'],
])('skips the statement rows "%s" and "%s"', async (firstLabel, lastLabel, language) => {
  const lines = [
    'Date,Details,Amount',
    `2026-01-01,${firstLabel},100`,
    '2026-01-05,Fuel,-40',
    `2026-01-31,${lastLabel},60`,
  ];
  expect(await readSignedAmounts(lines, { language })).toEqual([['expense', 4000]]);
});

test.each([
  ['a typed opening balance', ['2026-01-01,Opening balance,5,income']],
  [
    'a "Balance" between other rows',
    ['2026-01-01,A,5,', '2026-01-02,Balance,5,', '2026-01-03,B,5,'],
  ],
])('keeps %s', async (_name, rows) => {
  const { records } = await readEntries(['Date,Details,Amount,Type', ...rows]);
  expect(records).toHaveLength(rows.length);
});

test.each([
  [true, ['Date,Customer,Job,Labour,Materials,Total', '2026-01-05,Anna,Boiler,60,40,100']],
  [true, ['Date,Client,Type,Amount', '2026-01-05,Anna,Bill,100']],
  [false, ['Date,Client,Type,Amount', '2026-01-05,Anna,Bill,9', '2026-01-05,Anna,Invoice,100']],
  [false, ['Date,Supplier,Total', '2026-01-05,Quay Hardware,9']],
  [false, ['Invoice Date,Customer,Total', '2026-01-05,Anna,100']],
  [false, ['Date,Amount', '2026-01-05,-9']],
])('sets hasTypeQuestion to %s for %j', async (expected, lines) => {
  expect((await readEntries(lines)).interpretation.hasTypeQuestion).toBe(expected);
});

test('gives an ambiguous "Bill" the type that the user chooses', async () => {
  const lines = ['Date,Client,Type,Amount', '2026-01-05,Anna,Bill,100'];
  expect(await readSignedAmounts(lines, { choices: { defaultType: 'income' } })).toEqual([
    ['income', 10_000],
  ]);
});

test('reports a negative tax that leaves no positive amount', async () => {
  const lines = ['ContactName,InvoiceDate,LineAmount,TaxAmount', 'Anna,2026-01-05,20.00,-20.00'];
  expect((await readEntries(lines)).problems).toEqual([[2, 'tax', 'notPositive']]);
});
