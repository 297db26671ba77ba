import { createHash } from 'node:crypto';
import fs from 'node:fs';
import Sqlite from 'better-sqlite3';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { restoreBackup } from '../../../src/ledger/backup/restoreBackup';
import { saveBackup } from '../../../src/ledger/backup/saveBackup';
import { pickAndStageBackup } from '../../../src/ledger/backup/stageBackup';

/** Returns the path of the saved file. */
export async function createBackupFile(ledger, ports) {
  await saveBackup(ledger, ports);
  return ports.documents.savedDocuments.at(-1).path;
}

export async function restoreBackupFile(ledger, ports, path) {
  ports.documents.queueDocument(path);
  await restoreBackup(ledger, ports, await pickAndStageBackup(ports));
}

/** Reads the zip with fflate, an implementation independent of the one that wrote it. */
export function readBackupFile(path) {
  const { 'manifest.json': manifestBytes, ...bytesByPath } = unzipSync(fs.readFileSync(path), {
    filter: ({ name }) => !name.endsWith('/'),
  });
  return { manifest: JSON.parse(strFromU8(manifestBytes)), bytesByPath };
}

/** Rewrites the backup at `path` after `edit` has mutated its manifest or files. */
export function editBackupFile(path, edit) {
  const backup = readBackupFile(path);
  edit(backup);
  const manifestBytes = strToU8(JSON.stringify(backup.manifest));
  fs.writeFileSync(path, zipSync({ 'manifest.json': manifestBytes, ...backup.bytesByPath }));
}

/** Runs `script` on the backup's database and updates its checksum to match. */
export function editBackupDatabase(path, script) {
  editBackupFile(path, ({ manifest, bytesByPath }) => {
    const sqlite = new Sqlite(Buffer.from(bytesByPath['ledger.sqlite']));
    const bytes = sqlite.exec(script).serialize();
    sqlite.close();
    bytesByPath['ledger.sqlite'] = bytes;
    manifest.sha256ByPath['ledger.sqlite'] = createHash('sha256').update(bytes).digest('hex');
  });
}
