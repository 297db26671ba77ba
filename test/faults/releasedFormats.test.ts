import fs from 'node:fs';
import { describe, expect, test } from 'vitest';
import { dumpSchema } from '../../src/db/integrity';
import { getJob } from '../../src/ledger/jobs/queries';
import { createNodePorts } from '../support/nodePorts';
import { addEntry } from '../support/records';
import { createTemporaryDirectory, createTestLedger } from '../support/testLedger';
import { relaunchLedger } from './support/testLedgers';
import { restoreBackupFile } from './support/backupFiles';
import { captureContent } from './support/ledgerContent';

// Until the first release, a schema change calls for `npm run fixtures`. Afterwards it calls for
// a migration: the fixtures of a released schema are never regenerated.

const fixtureNames = fs.readdirSync('test/fixtures').filter((name) => name.startsWith('schema-'));

describe.each(fixtureNames)('%s', (fixtureName) => {
  const fixtureDirectory = `test/fixtures/${fixtureName}`;
  const expectedContent = JSON.parse(fs.readFileSync(`${fixtureDirectory}/expected.json`, 'utf8'));

  function openFixtureLedger() {
    const ports = createNodePorts(createTemporaryDirectory());
    fs.cpSync(`${fixtureDirectory}/data`, ports.files.dataDirectory, { recursive: true });
    return relaunchLedger(ports);
  }

  test('the ledger opens with all its rows and photos', async () => {
    expect(await captureContent(await openFixtureLedger())).toMatchObject(expectedContent);
  });

  test('the opened ledger has the schema of a new one', async () => {
    const readSchema = (ledger) => ledger.read(({ db }) => dumpSchema(db));
    const { ledger: newLedger } = await createTestLedger();

    expect(await readSchema(await openFixtureLedger())).toBe(await readSchema(newLedger));
  });

  test('a new payment updates the stored balance', async () => {
    const ledger = await openFixtureLedger();
    const jobId = expectedContent.rowsByTable.jobs[0].id;

    await addEntry(ledger, { jobId, type: 'payment', amount: '15' });

    expect((await ledger.read(getJob, jobId)).balanceMinor).toBe(2500);
  });

  test('the backup restores with all its rows and photos', async () => {
    const { ledger, ports } = await createTestLedger();

    await restoreBackupFile(ledger, ports, `${fixtureDirectory}/backup.zip`);

    expect(await captureContent(ledger)).toMatchObject(expectedContent);
  });
});
