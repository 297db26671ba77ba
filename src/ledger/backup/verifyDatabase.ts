import { eq } from 'drizzle-orm';
import { runWithConnection, type Connection } from '../../db/connection';
import { dumpSchema, findViolatedRule } from '../../db/integrity';
import { applyMigrations, getSchemaVersion } from '../../db/migrate';
import type { Migration } from '../../db/migrations';
import { entitlementCache } from '../../db/schema';
import { getDatabasePath } from '../storage/paths';
import { BackupError, refuseOnError } from './BackupError';
import type { BackupPorts } from './backupPorts';
import type { Manifest } from './manifest';
import { countRecords, RECORD_KINDS } from './recordCounts';
import { getLastBackupTime } from './status';

async function buildExpectedSchema(
  { database, files }: BackupPorts,
  directory: string,
  migrations: Migration[],
): Promise<string> {
  const path = `${directory}/expected-schema.sqlite`;
  const schema = await runWithConnection(database, path, async (connection) => {
    await applyMigrations(connection, migrations);
    return dumpSchema(connection.db);
  });
  await files.removePath(path);
  return schema;
}

/** Compares the schema first, so that no later query can run a foreign view or trigger. */
async function findMismatch(connection: Connection, manifest: Manifest, expectedSchema: string) {
  const { db } = connection;
  if ((await getSchemaVersion(connection)) !== manifest.schemaVersion) return 'schemaVersion';
  if ((await dumpSchema(db)) !== expectedSchema) return 'schema';
  const violatedRule = await findViolatedRule(db);
  if (violatedRule !== null) return violatedRule;
  const counts = await countRecords(connection);
  if (RECORD_KINDS.some((kind) => counts[kind] !== manifest.counts[kind])) return 'counts';
  if ((await getLastBackupTime(connection)) !== manifest.createdAt) return 'createdAt';
  if ((await db.$count(entitlementCache, eq(entitlementCache.isPro, true))) > 0) return 'pro';
  return null;
}

/** Checks the untrusted database in `directory`, then applies its pending migrations. */
export async function verifyAndMigrateDatabase(
  ports: BackupPorts,
  directory: string,
  manifest: Manifest,
  migrations: Migration[],
): Promise<void> {
  const appliedMigrations = migrations.slice(0, manifest.schemaVersion);
  const expectedSchema = await buildExpectedSchema(ports, directory, appliedMigrations);
  await refuseOnError('altered', () =>
    runWithConnection(ports.database, getDatabasePath(directory), async (connection) => {
      const rule = await findMismatch(connection, manifest, expectedSchema);
      if (rule !== null) throw new BackupError('altered', { rule });
      await applyMigrations(connection, migrations);
    }),
  );
}
