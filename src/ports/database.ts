export type SqlValue = string | number | boolean | null | ArrayBuffer | ArrayBufferView;

/** The subset of an op-sqlite connection that drizzle's driver calls. One statement per call. */
export interface SqlClient {
  execute(
    sql: string,
    params?: SqlValue[],
  ): Promise<{ rows: Record<string, SqlValue>[]; rowsAffected: number }>;
  executeRaw(sql: string, params?: SqlValue[]): Promise<{ rawRows: SqlValue[][] }>;
  close(): Promise<void>;
}

export interface DatabasePort {
  /** Opens or creates the SQLite file at `path`. The parent directory must exist. */
  openClient(path: string): Promise<SqlClient>;
}
