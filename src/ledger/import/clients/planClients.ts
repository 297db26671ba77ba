import { gt } from 'drizzle-orm';
import { clients } from '../../../db/schema';
import { toAsciiDigits } from '../../../values/digits';
import { toNameKey } from '../../../values/nameKey';
import type { Checkpoint } from '../../../values/task';
import type { ClientValues } from '../../clients/form';
import type { ReadContext } from '../../context';
import { forEachItem } from '../../chunks';
import { forEachStoredRow } from '../forEachStoredRow';
import { joinKey } from '../keys';
import type { ParsedRow } from '../parseRows';
import { createEmptyPlan, type ImportPlan } from '../plan';

/** Enough to tell numbers apart, and few enough to exclude a country or trunk prefix. */
const COMPARED_PHONE_DIGIT_COUNT = 8;

type StoredClient = Pick<typeof clients.$inferSelect, 'id' | 'name' | 'phone' | 'email'>;

export function forEachStoredClient(
  { db }: ReadContext,
  checkpoint: Checkpoint,
  visitClient: (client: StoredClient) => void,
): Promise<void> {
  const { sequence, id, name, phone, email } = clients;
  const selectPage = (afterSequence: number, limit: number) =>
    db
      .select({ sequence, id, name, phone, email })
      .from(clients)
      .where(gt(sequence, afterSequence))
      .orderBy(sequence)
      .limit(limit);
  return forEachStoredRow(selectPage, checkpoint, visitClient);
}

function listContactKeys(nameKey: string, { phone, email }: Omit<StoredClient, 'id'>): string[] {
  const phoneDigits = toAsciiDigits(phone ?? '')
    .replace(/\D/g, '')
    .slice(-COMPARED_PHONE_DIGIT_COUNT);
  return [phoneDigits, toNameKey(email)].flatMap((value) => (value ? joinKey(nameKey, value) : []));
}

/**
 * A client exists if a stored one has the same name and shares its phone or email, or if either of
 * the two has neither. Within the file, only a row that is equal in every field is a repetition.
 */
export async function planClients(
  context: ReadContext,
  records: ParsedRow<ClientValues>[],
  checkpoint: Checkpoint,
): Promise<ImportPlan<ClientValues>> {
  const storedNames = new Set<string>();
  const storedNamesWithoutContact = new Set<string>();
  const storedContacts = new Set<string>();
  await forEachStoredClient(context, checkpoint, (client) => {
    const nameKey = toNameKey(client.name);
    const contactKeys = listContactKeys(nameKey, client);
    storedNames.add(nameKey);
    if (contactKeys.length === 0) storedNamesWithoutContact.add(nameKey);
    for (const contactKey of contactKeys) storedContacts.add(contactKey);
  });

  function isStored(client: ClientValues): boolean {
    const nameKey = toNameKey(client.name);
    if (!storedNames.has(nameKey)) return false;
    const contactKeys = listContactKeys(nameKey, client);
    if (contactKeys.length === 0 || storedNamesWithoutContact.has(nameKey)) return true;
    return contactKeys.some((contactKey) => storedContacts.has(contactKey));
  }

  const plan = createEmptyPlan<ClientValues>();
  const rowKeys = new Set<string>();
  await forEachItem(records, checkpoint, (record) => {
    const rowKey = toNameKey(JSON.stringify(Object.values(record.values)));
    if (rowKeys.has(rowKey) || isStored(record.values)) {
      plan.existingRows.push(record);
      return;
    }
    rowKeys.add(rowKey);
    plan.newRows.push(record);
    plan.newRecords.clients.push(record.values);
  });
  return plan;
}
