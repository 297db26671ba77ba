import type { DB, openAsync } from '@op-engineering/op-sqlite';
import type { SqlClient } from '../../../src/ports/database';
import { nodeDatabase } from '../../support/nodeDatabase';

export const sqliteDouble = {
  async openAsync({ name, location }: Parameters<typeof openAsync>[0]) {
    if (!location?.startsWith('/'))
      throw new Error(`A relative location selects the default directory: location=${location}`);
    const client = (await nodeDatabase.openClient(`${location}/${name}`)) as SqlClient;
    return {
      execute: client.execute,
      executeRaw: async (sql, params) => ({
        ...(await client.executeRaw(sql, params)),
        rowsAffected: 0,
        columnNames: [],
      }),
      closeAsync: client.close,
    } satisfies Partial<DB>;
  },
};
