import type { DB, openAsync } from '@op-engineering/op-sqlite';
import { readFile, writeFile } from 'node:fs/promises';
import type { SqlClient } from '../../../src/ports/database';
import { nodeDatabase } from '../../support/nodeDatabase';

/** op-sqlite calls sqlite3_interrupt before it closes, which aborts SQLite's final checkpoint. */
async function closeWithoutCheckpoint(client: SqlClient, path: string) {
  const logBytes = await readFile(`${path}-wal`).catch(() => null);
  if (!logBytes?.length) return client.close();
  const databaseBytes = await readFile(path);
  await client.close();
  await writeFile(path, databaseBytes);
  await writeFile(`${path}-wal`, logBytes);
}

export const sqliteDouble = {
  async openAsync({ name, location }: Parameters<typeof openAsync>[0]) {
    if (!location?.startsWith('/'))
      throw new Error(`A relative location selects the default directory: location=${location}`);
    const path = `${location}/${name}`;
    const client = (await nodeDatabase.openClient(path)) as SqlClient;
    return {
      execute: client.execute,
      executeRaw: async (sql, params) => ({
        ...(await client.executeRaw(sql, params)),
        rowsAffected: 0,
        columnNames: [],
      }),
      closeAsync: () => closeWithoutCheckpoint(client, path),
    } satisfies Partial<DB>;
  },
};
