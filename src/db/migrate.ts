import { migrate } from 'drizzle-orm/op-sqlite/migrator';
import type { DatabasePort } from '../ports/database';
import { readPragma, runWithConnection, type Connection } from './connection';
import { MIGRATIONS, type Migration } from './migrations';

// Fails the migration's own transaction if it has left a dangling reference.
const FOREIGN_KEY_ASSERTION = [
  'CREATE TEMP TABLE foreign_key_violations (row_count INTEGER CHECK (row_count = 0))',
  'INSERT INTO foreign_key_violations SELECT count(*) FROM pragma_foreign_key_check',
  'DROP TABLE foreign_key_violations',
];

export async function getSchemaVersion({ client }: Connection): Promise<number> {
  return Number(await readPragma(client, 'user_version'));
}

function buildMigrationScript({ statements }: Migration, schemaVersion: number): string {
  return [...statements, ...FOREIGN_KEY_ASSERTION, `PRAGMA user_version = ${schemaVersion}`].join(
    '--> statement-breakpoint',
  );
}

/** Applies all pending migrations in one transaction. */
export async function applyMigrations(
  connection: Connection,
  migrations = MIGRATIONS,
): Promise<void> {
  if ((await getSchemaVersion(connection)) >= migrations.length) return;
  const scripts = Object.fromEntries(
    migrations.map((migration, index) => [
      migration.name,
      buildMigrationScript(migration, index + 1),
    ]),
  );
  // With foreign keys on, rebuilding a table would cascade-delete its children.
  await connection.client.execute('PRAGMA foreign_keys = OFF');
  try {
    await migrate(connection.db, { migrations: scripts });
  } finally {
    await connection.client.execute('PRAGMA foreign_keys = ON');
  }
  // drizzle skips a migration that its own log lists, whatever user_version says.
  const schemaVersion = await getSchemaVersion(connection);
  if (schemaVersion !== migrations.length) {
    throw new Error(`Migration log disagrees with the schema: schemaVersion=${schemaVersion}`);
  }
}

export function createDatabase(
  database: DatabasePort,
  path: string,
  migrations = MIGRATIONS,
): Promise<void> {
  return runWithConnection(database, path, (connection) => applyMigrations(connection, migrations));
}
