import type { DB, OpenOptions } from '@op-engineering/op-sqlite';
import { nodeDatabase } from '../../support/nodeDatabase';

export const sqliteDouble = {
  async openAsync({ name, location }: OpenOptions) {
    if (!location?.startsWith('/'))
      throw new Error(`A relative location selects the default directory: location=${location}`);
    const client = await nodeDatabase.openClient(`${location}/${name}`);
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
