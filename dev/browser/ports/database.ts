import { wrap } from 'comlink';
import type { DatabasePort } from '../../../src/ports/database';
import type { SqliteWorker } from './sqlite.worker';

/** SQLite compiled to WebAssembly, on real files in the origin private file system. */
export function createBrowserDatabase(): DatabasePort {
  const worker = wrap<SqliteWorker>(
    new Worker(new URL('./sqlite.worker.ts', import.meta.url), { type: 'module' }),
  );
  return {
    async openClient(path) {
      await worker.openDatabase(path);
      return {
        execute: (sql, params = []) => worker.execute(path, sql, params),
        executeRaw: (sql, params = []) => worker.executeRaw(path, sql, params),
        close: () => worker.closeDatabase(path),
      };
    },
  };
}
