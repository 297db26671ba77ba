import { writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import { test } from '@playwright/test';
import Database from 'better-sqlite3';
import { listStoredFiles } from './browserStorage';

const DATABASE_NAME = 'ledger.sqlite';
const TABLES = ['clients', 'jobs', 'entries', 'notes', 'photo_refs'];

function readStoredFile(page, filePath) {
  return page.evaluate(async (path) => {
    const segments = path.split('/');
    let directory = await navigator.storage.getDirectory();
    for (const name of segments.slice(1, -1)) directory = await directory.getDirectoryHandle(name);
    const file = await (await directory.getFileHandle(segments.at(-1))).getFile();
    return new Uint8Array(await file.arrayBuffer());
  }, filePath);
}

/** Returns the row count of each record table, from a copy of the page's database and its WAL. */
export async function countStoredRows(page) {
  for (const path of await listStoredFiles(page)) {
    if (!basename(path).startsWith(DATABASE_NAME)) continue;
    writeFileSync(test.info().outputPath(basename(path)), await readStoredFile(page, path));
  }
  const database = new Database(test.info().outputPath(DATABASE_NAME));
  const columns = TABLES.map((table) => `(select count(*) from ${table}) as ${table}`);
  const rowCounts = database.prepare(`select ${columns.join(', ')}`).get();
  database.close();
  return rowCounts;
}
