import initSqlite, { type BindingSpec, type Database } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { SqlValue } from '../../../src/ports/database';

const sqliteModule = initSqlite();
const databases = new Map<string, Database>();

function getDatabase(path: string): Database {
  const database = databases.get(path);
  if (!database) throw new Error(`Database is not open: path=${path}`);
  return database;
}

function toBindings(params: SqlValue[]): BindingSpec | undefined {
  return params.length > 0 ? (params as BindingSpec) : undefined;
}

const sqliteWorker = {
  async openDatabase(path: string) {
    const { oo1 } = await sqliteModule;
    const database = new oo1.OpfsDb(path, 'c');
    // OPFS has no shared memory, so WAL mode requires an exclusive lock.
    database.exec('PRAGMA locking_mode = EXCLUSIVE');
    databases.set(path, database);
  },
  execute(path: string, sql: string, params: SqlValue[]) {
    const database = getDatabase(path);
    const rows = database.selectObjects(sql, toBindings(params)) as Record<string, SqlValue>[];
    return { rows, rowsAffected: database.changes() };
  },
  executeRaw(path: string, sql: string, params: SqlValue[]) {
    const rows = getDatabase(path).selectArrays(sql, toBindings(params));
    // op-sqlite returns every integer as a double.
    return {
      rawRows: rows.map((row) =>
        row.map((value) => (typeof value === 'bigint' ? Number(value) : value)),
      ),
    };
  },
  closeDatabase(path: string) {
    getDatabase(path).close();
    databases.delete(path);
  },
};

export type SqliteWorker = typeof sqliteWorker;

expose(sqliteWorker);
