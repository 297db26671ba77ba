import fs from 'node:fs';
import Sqlite from 'better-sqlite3';
import { unzipSync } from 'fflate';
import { describe, expect, test, vi } from 'vitest';
import { recoverFromDirectory, shareLedgerFiles } from '../../src/ledger/backup/recovery';
import { stageBackup } from '../../src/ledger/backup/stageBackup';
import { getJob } from '../../src/ledger/jobs/queries';
import { getSettings } from '../../src/ledger/settings/queries';
import { openLedger } from '../../src/ledger/storage/openLedger';
import { getDatabasePath } from '../../src/ledger/storage/paths';
import { readPointer } from '../../src/ledger/storage/pointer';
import { describeFatalError } from '../../src/screens/backup/errorText';
import { loadTestLocalization } from '../support/localization';
import { createNodePorts } from '../support/nodePorts';
import { createTemporaryDirectory } from '../support/testLedger';
import { createBackedUpLedger, relaunchLedger } from './support/testLedgers';
import { restoreBackupFile } from './support/backupFiles';
import { corruptRootPage } from './support/corruption';
import { crashLaunchAtEachCall } from './support/faultInjection';
import { captureContent } from './support/ledgerContent';
import { listFilesRecursively } from './support/storedFiles';

const { t } = await loadTestLocalization();

const setSchemaVersion = (version) => (path) =>
  new Sqlite(path).exec(`PRAGMA user_version = ${version}`).close();
const overwriteWithText = (path) => fs.writeFileSync(path, 'not a database '.repeat(500));

function readAllFiles(directory) {
  return listFilesRecursively(directory).map((path) => [path, fs.readFileSync(path, 'base64')]);
}

async function createUnusableLedger(damageDatabase) {
  const backedUpLedger = await createBackedUpLedger();
  await backedUpLedger.ledger.close();
  const directory = backedUpLedger.ledger.getDirectory();
  damageDatabase(getDatabasePath(directory));
  return { ...backedUpLedger, directory, filesBefore: readAllFiles(directory) };
}

describe.each([
  ['missing', 'damaged', (path) => fs.rmSync(path)],
  ['zero-length', 'damaged', (path) => fs.truncateSync(path, 0)],
  ['one-byte', 'damaged', (path) => fs.truncateSync(path, 1)],
  ['truncated', 'damaged', (path) => fs.truncateSync(path, 20_000)],
  ['overwritten', 'damaged', overwriteWithText],
  ['versionless', 'damaged', setSchemaVersion(0)],
  ['newer', 'newer', setSchemaVersion(999)],
])('a %s database', (_name, expectedCause, damageDatabase) => {
  test(`is reported as ${expectedCause} and left as it is`, async () => {
    const { ports, directory, filesBefore } = await createUnusableLedger(damageDatabase);

    const error = await openLedger(ports).catch((reason) => reason);

    expect(describeFatalError(t, error)).toBe(t(`recovery.${expectedCause}`));
    expect(readAllFiles(directory)).toEqual(filesBefore);
  });
});

test('recovery shares the damaged database with its photos', async () => {
  const { ports, directory } = await createUnusableLedger(overwriteWithText);

  await shareLedgerFiles(ports);

  const bytesByPath = unzipSync(ports.share.sharedFiles[0].bytes);
  expect(Buffer.from(bytesByPath['ledger.sqlite'])).toEqual(
    fs.readFileSync(getDatabasePath(directory)),
  );
  expect(Object.keys(bytesByPath).filter((path) => path.endsWith('.jpg'))).toHaveLength(2);
});

test('recovery restores a backup and keeps the damaged files', async () => {
  const { ports, directory, filesBefore, backupPath, backupContent } =
    await createUnusableLedger(overwriteWithText);

  await recoverFromDirectory(ports.files, (await stageBackup(ports, backupPath)).directory);

  expect(await captureContent(await relaunchLedger(ports))).toEqual(backupContent);
  expect(readAllFiles(directory)).toEqual(filesBefore);
});

test('a restored ledger whose pointer is missing is damaged, not a first launch', async () => {
  const { ledger, ports, backupPath } = await createBackedUpLedger();
  await restoreBackupFile(ledger, ports, backupPath);
  await ledger.close();
  fs.rmSync((await readPointer(ports.files)).path);

  await expect(openLedger(ports)).rejects.toMatchObject({ code: 'damaged' });
});

test('corruption that only a later read meets is announced to listeners', async () => {
  const { ports, ids } = await createUnusableLedger((path) => corruptRootPage(path, 'jobs'));
  const ledger = await relaunchLedger(ports);
  const listener = vi.fn();
  ledger.addListener('corruption', listener);

  await expect(ledger.read(getJob, ids.jobId)).rejects.toThrow();

  expect(listener).toHaveBeenCalledOnce();
});

test('first launches that crash at each call end in a new ledger', async () => {
  const ports = createNodePorts(createTemporaryDirectory());

  await crashLaunchAtEachCall(ports);

  const ledger = await relaunchLedger(ports);
  expect(await ledger.read(getSettings)).toMatchObject({ onboarded: false });
});
