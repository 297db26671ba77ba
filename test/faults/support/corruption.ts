import fs from 'node:fs';
import Sqlite from 'better-sqlite3';

const overwritePage = (page) => page.fill(0xff);

/** Passes the root page of a table or index to `editPage`. The database must be closed. */
export function corruptRootPage(databasePath, objectName, editPage = overwritePage) {
  const sqlite = new Sqlite(databasePath);
  const pageSize = sqlite.pragma('page_size', { simple: true });
  const pageNumber = sqlite
    .prepare('select rootpage from sqlite_schema where name = ?')
    .pluck()
    .get(objectName);
  sqlite.close();

  const bytes = fs.readFileSync(databasePath);
  editPage(bytes.subarray((pageNumber - 1) * pageSize, pageNumber * pageSize));
  fs.writeFileSync(databasePath, bytes);
}
