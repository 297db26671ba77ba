import { sql } from 'drizzle-orm';
import { drizzle, type OPSQLiteDatabase } from 'drizzle-orm/op-sqlite';
import type { DatabasePort, SqlClient } from '../ports/database';

export type Database = Pick<
  OPSQLiteDatabase,
  | 'select'
  | 'selectDistinct'
  | 'insert'
  | 'update'
  | 'delete'
  | 'run'
  | 'all'
  | 'get'
  | 'values'
  | 'with'
  | '$with'
  | '$count'
>;

export interface Connection {
  client: SqlClient;
  db: OPSQLiteDatabase;
}

const PAGE_CACHE_KIBIBYTES = 32_000;
const SMALL_PAGE_CACHE_KIBIBYTES = 2000;

// op-sqlite sets none of these, and only journal_mode persists in the file.
const CONNECTION_PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  // On iOS, a plain fsync does not flush the storage controller's cache.
  'fullfsync = ON',
  'foreign_keys = ON',
  // Android has no writable default directory for SQLite's temporary files.
  'temp_store = MEMORY',
  `cache_size = -${PAGE_CACHE_KIBIBYTES}`,
];

export async function readPragma(client: SqlClient, name: string) {
  const { rawRows } = await client.executeRaw(`PRAGMA ${name}`);
  return rawRows[0]?.[0];
}

async function configureClient(client: SqlClient): Promise<void> {
  for (const pragma of CONNECTION_PRAGMAS) await client.execute(`PRAGMA ${pragma}`);
  // SQLite ignores a pragma that it cannot apply.
  const expectedValues = { journal_mode: 'wal', synchronous: 2, foreign_keys: 1 };
  for (const [name, expected] of Object.entries(expectedValues)) {
    if ((await readPragma(client, name)) !== expected) {
      throw new Error(`PRAGMA ${name} was not applied: expected ${expected}`);
    }
  }
}

export async function openConnection(database: DatabasePort, path: string): Promise<Connection> {
  const client = await database.openClient(path);
  try {
    await configureClient(client);
  } catch (error) {
    await client.close();
    throw error;
  }
  // The driver is typed for a whole op-sqlite connection, but calls only execute and executeRaw.
  return { client, db: drizzle(client as unknown as Parameters<typeof drizzle>[0]) };
}

/** Runs `operation` on a connection that is closed afterwards. */
export async function runWithConnection<Result>(
  database: DatabasePort,
  path: string,
  operation: (connection: Connection) => Promise<Result>,
): Promise<Result> {
  const connection = await openConnection(database, path);
  try {
    return await operation(connection);
  } finally {
    await connection.client.close();
  }
}

/** For a single pass over large tables, which would fill the cache with pages that it reads once. */
export async function runWithSmallPageCache<Result>(
  db: Database,
  operation: () => Promise<Result>,
): Promise<Result> {
  await db.run(sql.raw(`PRAGMA cache_size = -${SMALL_PAGE_CACHE_KIBIBYTES}`));
  try {
    return await operation();
  } finally {
    await db.run(sql.raw(`PRAGMA cache_size = -${PAGE_CACHE_KIBIBYTES}`));
  }
}

/** Writes a consistent copy without free pages, so no deleted text. `targetPath` must not exist. */
export async function copyDatabase(db: Database, targetPath: string): Promise<void> {
  await db.run(sql`vacuum into ${targetPath}`);
}
