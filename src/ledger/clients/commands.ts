import { eq } from 'drizzle-orm';
import { insertRows } from '../../db/insertRows';
import { clients, jobs, projects } from '../../db/schema';
import { buildSearchText, removePhoneSeparators } from '../../values/foldedText';
import { Refusal } from '../../values/refusal';
import type { WriteContext } from '../context';
import { updateNameRanks } from '../nameOrder';
import { createRecordIdentity, hasChanges } from '../records';
import { clientSchema, type ClientForm, type ClientValues } from './form';
import { getClient } from './queries';

/** Adds the derived columns. The caller must run `updateNameRanks` after storing the row. */
export function toClientColumns(values: ClientValues) {
  const { name, company, phone, email, address } = values;
  // Makes "333 123 4567" match the query "3331234567".
  const compactPhone = phone && removePhoneSeparators(phone);
  const searchText = buildSearchText([name, company, phone, compactPhone, email, address]);
  return { ...values, searchText, nameRank: null };
}

/** Creates a client, or updates the one with `clientId`. Returns its id. */
export async function saveClient(
  context: WriteContext,
  { clientId, form }: { clientId?: string; form: ClientForm },
): Promise<string> {
  const { db, now } = context;
  const values = clientSchema.parse(form);

  if (clientId === undefined) {
    const identity = createRecordIdentity(context);
    await db.insert(clients).values({ ...identity, ...toClientColumns(values) });
    await updateNameRanks(context, clients);
    return identity.id;
  }

  if (hasChanges(await getClient(context, clientId), values)) {
    await db
      .update(clients)
      .set({ ...toClientColumns(values), updatedAt: now })
      .where(eq(clients.id, clientId));
    await updateNameRanks(context, clients);
  }
  return clientId;
}

/** Deletes the client and its projects. Refused while the client has jobs. */
export async function deleteClient(context: WriteContext, clientId: string): Promise<void> {
  const { db } = context;
  const client = await getClient(context, clientId);
  if ((await db.$count(jobs, eq(jobs.clientId, clientId))) > 0) throw new Refusal('clientHasJobs');
  const projectRows = await db.select().from(projects).where(eq(projects.clientId, clientId));

  await db.delete(clients).where(eq(clients.id, clientId));

  context.offerUndo({
    kind: 'client',
    revert: async (undoContext) => {
      await insertRows(undoContext.db, clients, [client]);
      await insertRows(undoContext.db, projects, projectRows);
    },
  });
}
