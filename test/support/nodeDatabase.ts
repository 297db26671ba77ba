import Sqlite from 'better-sqlite3';

/** Binds as op-sqlite does: booleans and 32-bit integers as INTEGER, other numbers as REAL. */
function toBinding(value) {
  return typeof value === 'boolean' || (value | 0) === value ? BigInt(value) : value;
}

export const nodeDatabase = {
  async openClient(path) {
    const sqlite = new Sqlite(path);
    // better-sqlite3 enables foreign keys by default; op-sqlite does not.
    sqlite.pragma('foreign_keys = OFF');

    function runStatement(sql, params, isRaw) {
      const statement = sqlite.prepare(sql);
      const bindings = params.map(toBinding);
      if (statement.reader) return { rows: statement.raw(isRaw).all(bindings), rowsAffected: 0 };
      return { rows: [], rowsAffected: statement.run(bindings).changes };
    }

    return {
      execute: async (sql, params = []) => runStatement(sql, params, false),
      executeRaw: async (sql, params = []) => ({ rawRows: runStatement(sql, params, true).rows }),
      close: async () => void sqlite.close(),
    };
  },
};
