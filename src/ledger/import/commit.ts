import { gt, max, type InferInsertModel } from 'drizzle-orm';
import { insertRows } from '../../db/insertRows';
import { clients, entries, jobs, projects } from '../../db/schema';
import {
  createCheckpoint,
  scaleCheckpoint,
  type Checkpoint,
  type TaskOptions,
} from '../../values/task';
import { toClientColumns } from '../clients/commands';
import type { WriteContext } from '../context';
import { toEntryColumns } from '../entries/commands';
import { toJobColumns } from '../jobs/commands';
import { updateNameRanks } from '../nameOrder';
import { assertCapacity } from '../plan/rules';
import { toProjectColumns } from '../projects/commands';
import { createRecordIdentity, requireRow } from '../records';
import { forEachChunk } from '../chunks';
import { planClients } from './clients/planClients';
import { planEntries } from './entries/planEntries';
import type { NewRecords, RecordReference } from './plan';
import type { ImportPreview } from './preview';

/** Children first, which is the order of deletion. */
const IMPORTED_TABLES = [entries, jobs, projects, clients];
type ImportedTable = (typeof IMPORTED_TABLES)[number];

function resolveId(reference: RecordReference, newIds: string[]): string {
  const id = typeof reference === 'string' ? reference : newIds[reference];
  if (id === undefined) throw new RangeError(`No new record at index: reference=${reference}`);
  return id;
}

async function insertNewRecords(
  context: WriteContext,
  newRecords: NewRecords,
  checkpoint: Checkpoint,
) {
  const {
    clients: newClients,
    projects: newProjects,
    jobs: newJobs,
    entries: newEntries,
  } = newRecords;
  const totalCount = newClients.length + newProjects.length + newJobs.length + newEntries.length;
  let insertedCount = 0;

  /** Returns the new ids, in the order of `items`. */
  async function insertItems<Table extends ImportedTable, Item>(
    table: Table,
    items: Item[],
    toColumns: (item: Item) => Omit<InferInsertModel<Table>, 'id' | 'createdAt' | 'updatedAt'>,
  ): Promise<string[]> {
    const ids: string[] = [];
    const reportProgress = () => checkpoint(insertedCount / totalCount);
    await forEachChunk(items, reportProgress, async (chunk) => {
      const rows = chunk.map((item) =>
        Object.assign(toColumns(item), createRecordIdentity(context)),
      );
      await insertRows(context.db, table, rows as InferInsertModel<Table>[]);
      ids.push(...rows.map((row) => row.id));
      insertedCount += rows.length;
    });
    return ids;
  }

  const clientIds = await insertItems(clients, newClients, toClientColumns);
  const projectIds = await insertItems(projects, newProjects, ({ name, client }) =>
    toProjectColumns({
      name,
      clientId: resolveId(client, clientIds),
      status: 'active',
      notes: null,
    }),
  );
  const jobIds = await insertItems(jobs, newJobs, ({ title, client, project, startDate }) => ({
    createdDate: context.today,
    ...toJobColumns({
      title,
      clientId: resolveId(client, clientIds),
      projectId: project === null ? null : resolveId(project, projectIds),
      status: 'open',
      startDate,
      dueDate: null,
      description: null,
      siteAddress: null,
      quotedAmountMinor: null,
    }),
  }));
  await insertItems(entries, newEntries, ({ values, job }) =>
    toEntryColumns({ jobId: resolveId(job, jobIds), ...values }),
  );
  if (clientIds.length > 0) await updateNameRanks(context, clients);
  if (projectIds.length > 0) await updateNameRanks(context, projects);
}

/** An undo offer ends with the next write, so every later row of these tables is the import's. */
async function offerImportUndo(context: WriteContext): Promise<void> {
  const boundaries: { table: ImportedTable; lastSequence: number }[] = [];
  for (const table of IMPORTED_TABLES) {
    const row = requireRow(await context.db.select({ sequence: max(table.sequence) }).from(table));
    boundaries.push({ table, lastSequence: row.sequence ?? 0 });
  }
  context.offerUndo({
    kind: 'import',
    revert: async ({ db }) => {
      for (const { table, lastSequence } of boundaries) {
        await db.delete(table).where(gt(table.sequence, lastSequence));
      }
    },
  });
}

/** Stores the preview's valid rows. It plans again, because the ledger may have changed since. */
export async function commitImport(
  context: WriteContext,
  preview: ImportPreview,
  taskOptions?: TaskOptions,
): Promise<void> {
  const checkpoint = createCheckpoint(taskOptions);
  const planCheckpoint = scaleCheckpoint(checkpoint, 0, 0.15);
  const { newRecords } =
    preview.kind === 'clients'
      ? await planClients(context, preview.records, planCheckpoint)
      : await planEntries(context, preview, planCheckpoint);
  await assertCapacity(context, 'job', newRecords.jobs.length);
  await assertCapacity(context, 'entry', newRecords.entries.length);

  await offerImportUndo(context);
  await insertNewRecords(context, newRecords, scaleCheckpoint(checkpoint, 0.15, 1));
  await checkpoint(1);
}
