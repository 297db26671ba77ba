import { existsSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { MIGRATIONS } from '../../src/db/migrations';
import { stageBackup } from '../../src/ledger/backup/stageBackup';
import { openLedger } from '../../src/ledger/storage/openLedger';
import { getDatabasePath, getSafetyCopyPath } from '../../src/ledger/storage/paths';
import { createBackedUpLedger } from './support/testLedgers';
import { crashLaunchAtEachCall } from './support/faultInjection';
import { captureContent } from './support/ledgerContent';

const appendMigration = (statements) => [
  ...MIGRATIONS,
  { name: '29990101000000_test', statements },
];
const ADD_COLUMN_MIGRATIONS = appendMigration(['ALTER TABLE jobs ADD COLUMN colour TEXT']);

/** SQLite's procedure for a change that ALTER TABLE cannot make: create, copy, drop, rename. */
async function buildJobsRebuild({ db }) {
  const [[tableDefinition], ...dependentDefinitions] = await db.values(sql`
    select sql from sqlite_schema where tbl_name = 'jobs' and sql is not null order by type <> 'table'`);
  const columnNames = (await db.values(sql`select name from pragma_table_info('jobs')`)).join();
  return [
    tableDefinition.replace('jobs', 'new_jobs'),
    `INSERT INTO new_jobs (${columnNames}) SELECT ${columnNames} FROM jobs`,
    'DROP TABLE jobs',
    // Otherwise the rename fails on the triggers of entries, which name the dropped table.
    'PRAGMA legacy_alter_table = ON',
    'ALTER TABLE new_jobs RENAME TO jobs',
    'PRAGMA legacy_alter_table = OFF',
    ...dependentDefinitions.flat(),
  ];
}

async function reopenAndCapture(ports, migrations) {
  const ledger = await openLedger(ports, migrations);
  return captureContent(ledger).finally(() => ledger.close());
}

function inspectDatabase(path) {
  const sqlite = new Sqlite(path, { fileMustExist: true });
  onTestFinished(() => sqlite.close());
  return {
    schemaVersion: sqlite.pragma('user_version', { simple: true }),
    jobs: sqlite.prepare('select * from jobs').all(),
  };
}

test('a migration that rebuilds the jobs table keeps all children', async () => {
  const { ledger, ports, backupContent } = await createBackedUpLedger();
  const migrations = appendMigration(await ledger.read(buildJobsRebuild));
  await ledger.close();

  expect(await reopenAndCapture(ports, migrations)).toEqual(backupContent);
  expect(inspectDatabase(getDatabasePath(ledger.getDirectory())).schemaVersion).toBe(
    migrations.length,
  );
});

test('a migration first saves a safety copy in the previous schema', async () => {
  const { ledger, ports, backupContent } = await createBackedUpLedger();
  await ledger.close();

  await reopenAndCapture(ports, ADD_COLUMN_MIGRATIONS);

  expect(inspectDatabase(getSafetyCopyPath(ledger.getDirectory()))).toEqual({
    schemaVersion: MIGRATIONS.length,
    jobs: backupContent.rowsByTable.jobs,
  });
});

test('a launch without a pending migration makes no safety copy', async () => {
  const { ledger, ports } = await createBackedUpLedger();
  await ledger.close();

  await reopenAndCapture(ports);

  expect(existsSync(getSafetyCopyPath(ledger.getDirectory()))).toBe(false);
});

test('a migration that would orphan rows is rolled back', async () => {
  const { ledger, ports, backupContent } = await createBackedUpLedger();
  await ledger.close();

  await expect(openLedger(ports, appendMigration(['DELETE FROM jobs']))).rejects.toThrow();

  expect(await reopenAndCapture(ports)).toEqual(backupContent);
});

test('launches that crash at each call of a migration lose nothing', async () => {
  const { ledger, ports, backupContent } = await createBackedUpLedger();
  const migrations = appendMigration(await ledger.read(buildJobsRebuild));
  await ledger.close();

  await crashLaunchAtEachCall(ports, migrations);

  expect(await reopenAndCapture(ports, migrations)).toEqual(backupContent);
});

test('a backup in an older schema is migrated before it is offered', async () => {
  const { ports, backupPath } = await createBackedUpLedger();

  const { directory } = await stageBackup(ports, backupPath, {}, ADD_COLUMN_MIGRATIONS);

  expect(inspectDatabase(getDatabasePath(directory))).toMatchObject({
    schemaVersion: ADD_COLUMN_MIGRATIONS.length,
    jobs: [{ title: 'Boiler repair', colour: null }],
  });
});
