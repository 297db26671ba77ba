import { sql } from 'drizzle-orm';
import { getPhotoPath } from '../../../src/ledger/storage/paths';

/** Returns the rows of every table that a backup reproduces, and the hash of each referenced image. */
export function captureContent(ledger) {
  return ledger.read(async ({ db, files, directory }) => {
    const tables = await db.all(sql`
      select name from sqlite_schema
      where type = 'table' and name not glob 'sqlite_*'
        and name not in ('__drizzle_migrations', 'entitlement_cache', 'ledger_metadata')`);
    const rowsByTable = {};
    for (const { name } of tables)
      rowsByTable[name] = await db.all(sql`select * from ${sql.identifier(name)} order by 1`);

    const sha256ByFileName = {};
    for (const { file_path: fileName } of rowsByTable.photo_refs) {
      if (fileName === null) continue;
      const path = getPhotoPath(directory, fileName);
      sha256ByFileName[fileName] = (await files.exists(path)) ? await files.hashFile(path) : null;
    }
    return { rowsByTable, sha256ByFileName };
  });
}
