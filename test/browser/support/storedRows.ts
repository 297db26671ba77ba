import Database from 'better-sqlite3';
import { listStoredFiles } from './browserStorage';

const TABLES = ['clients', 'jobs', 'entries', 'notes', 'photo_refs'];

/** Returns the row count of each record table in the page's database file. */
export async function countStoredRows(page) {
  const databasePath = (await listStoredFiles(page)).find((path) =>
    path.endsWith('/ledger.sqlite'),
  );
  const bytes = await page.evaluate(async (path) => {
    const segments = path.split('/');
    let directory = await navigator.storage.getDirectory();
    for (const name of segments.slice(1, -1)) directory = await directory.getDirectoryHandle(name);
    const file = await (await directory.getFileHandle(segments.at(-1))).getFile();
    return new Uint8Array(await file.arrayBuffer());
  }, databasePath);

  const database = new Database(Buffer.from(bytes));
  const columns = TABLES.map((table) => `(select count(*) from ${table}) as ${table}`);
  const rowCounts = database.prepare(`select ${columns.join(', ')}`).get();
  database.close();
  return rowCounts;
}
