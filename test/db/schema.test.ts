import { getColumns, getTableName, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import * as schema from '../../src/db/schema';
import { addEntry, addJob } from '../support/records';
import { createTestLedger } from '../support/testLedger';

const tables = Object.values(schema).map((table) => ({ name: getTableName(table), table }));

test.each(tables)('the typed columns of $name match the migration', async ({ name, table }) => {
  const { ledger } = await createTestLedger();
  const rows = await ledger.read(({ db }) =>
    db.all(sql`select name from pragma_table_xinfo(${name}) where hidden <> 1`),
  );
  const typedNames = Object.values(getColumns(table)).map((column) => column.name);
  expect(rows.map((row) => row.name).sort()).toEqual(typedNames.sort());
});

test.each([
  'update entries set amount_minor = 12.5',
  "update entries set amount_minor = '12,50'",
  'update entries set amount_minor = 0',
  'update entries set amount_minor = 10000000000001',
  "update entries set date = '2027-02-30'",
  "update entries set type = 'gift'",
  "update entries set type = 'material'",
  "update entries set job_id = 'missing'",
  "update jobs set title = ''",
  "update jobs set start_date = '2027-01-02', due_date = '2027-01-01'",
  'delete from clients',
  'insert into settings (id) values (2)',
])('the database rejects: %s', async (statement) => {
  const { ledger } = await createTestLedger();
  await addEntry(ledger, { jobId: await addJob(ledger) });
  await expect(ledger.write(({ db }) => db.run(sql.raw(statement)))).rejects.toMatchObject({
    cause: { code: expect.stringContaining('SQLITE_CONSTRAINT') },
  });
});
