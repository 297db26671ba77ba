import fs from 'node:fs';
import { strToU8, zipSync } from 'fflate';
import { expect, test, vi } from 'vitest';
import { stageBackup } from '../../src/ledger/backup/stageBackup';
import {
  editBackupDatabase,
  editBackupFile,
  restoreBackupFile,
} from '../faults/support/backupFiles';
import { captureContent } from '../faults/support/ledgerContent';
import { listAppFiles } from '../faults/support/storedFiles';
import { createBackedUpLedger } from '../faults/support/testLedgers';

const replaceWith = (content) => (path) => fs.writeFileSync(path, content);
const editManifest = (fields) => (path) =>
  editBackupFile(path, ({ manifest }) => Object.assign(manifest, fields));
const addZipEntry = (entryPath) => (path) =>
  editBackupFile(path, ({ bytesByPath }) => (bytesByPath[entryPath] = strToU8('extra')));
const editFirstPhoto = (edit) => (path) =>
  editBackupFile(path, ({ bytesByPath }) =>
    edit(
      bytesByPath,
      Object.keys(bytesByPath).find((entryPath) => entryPath.endsWith('.jpg')),
    ),
  );
const runSql = (script) => (path) => editBackupDatabase(path, script);
const setFreeSpace = (byteCount) => (_path, ports) =>
  (ports.files.getFreeByteCount = async () => byteCount);
const declareSize = (byteCount) => (_path, ports) =>
  (ports.archives.listZipEntries = async () => [{ path: 'ledger.sqlite', byteCount }]);

test.each([
  ['a CSV file', 'foreign', replaceWith('date,job,amount')],
  ['a zip without a manifest', 'foreign', replaceWith(zipSync({ 'entries.csv': strToU8('date') }))],
  ['another product’s manifest', 'foreign', editManifest({ format: 'browser-extension' })],
  ['an empty file', 'truncated', replaceWith('')],
  ['a partial download', 'truncated', (path) => fs.truncateSync(path, 5000)],
  ['a newer format', 'newer', editManifest({ formatVersion: 2, counts: undefined })],
  ['a newer schema', 'newer', editManifest({ schemaVersion: 999 })],
  ['a parent path', 'unsafePath', addZipEntry('photos/../../extra.jpg')],
  ['a parent path with backslashes', 'unsafePath', addZipEntry('..\\extra.jpg')],
  ['an absolute path', 'unsafePath', (path) => addZipEntry(`${path}.extra`)(path)],
  ['an unlisted file', 'altered', addZipEntry('ledger.sqlite-wal')],
  ['a removed photo', 'altered', editFirstPhoto((entries, path) => delete entries[path])],
  ['a changed photo', 'altered', editFirstPhoto((entries, path) => entries[path].reverse())],
  ['a changed date', 'altered', editManifest({ createdAt: '2020-01-01T00:00:00.000Z' })],
  ['removed rows', 'altered', runSql('delete from notes')],
  ['a removed trigger', 'altered', runSql('drop trigger entries_after_insert')],
  ['a missing settings row', 'altered', runSql('delete from settings')],
  ['a wrong job total', 'altered', runSql('update jobs set income_minor = 1')],
  ['a wrong entry date range', 'altered', runSql('update jobs set last_entry_date = null')],
  ['a wrong daily total', 'altered', runSql('update daily_totals set income_minor = 1')],
  ['a missing daily total', 'altered', runSql('delete from daily_totals')],
  ['a dangling link', 'altered', runSql("pragma foreign_keys = 0; update notes set job_id = 'x'")],
  [
    'a photo reference that leaves its directory',
    'altered',
    runSql("pragma ignore_check_constraints = 1; update photo_refs set file_path = '../' || id"),
  ],
  ['a declared size above the limit', 'tooLarge', declareSize(65e9)],
  ['a file too large to copy', 'insufficientSpace', setFreeSpace(1000)],
  ['a file too large to extract', 'insufficientSpace', setFreeSpace(20_010_000)],
])('%s is refused as %s and changes nothing', async (_name, code, prepareFile) => {
  const { ledger, ports, backupPath, backupContent } = await createBackedUpLedger();
  const filesBefore = listAppFiles(ports);
  prepareFile(backupPath, ports);

  await expect(restoreBackupFile(ledger, ports, backupPath)).rejects.toMatchObject({ code });

  expect(await captureContent(ledger)).toEqual(backupContent);
  expect(listAppFiles(ports)).toEqual(filesBefore);
});

test('a newer backup is refused after extracting only its manifest', async () => {
  const { ports, backupPath } = await createBackedUpLedger();
  editManifest({ schemaVersion: 999 })(backupPath);
  const extractZip = vi.spyOn(ports.archives, 'extractZip');

  await expect(stageBackup(ports, backupPath)).rejects.toThrow();

  expect(extractZip).toHaveBeenCalledExactlyOnceWith(backupPath, expect.any(String), {
    entryPaths: ['manifest.json'],
  });
});
