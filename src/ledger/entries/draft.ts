import type { EntryType } from '../../values/enums';
import type { Minor } from '../../values/money';
import type { ReadContext } from '../context';
import { findDefaultJobId } from '../jobs/choices';
import { findReceipt } from '../photos/queries';
import type { EntryValues } from './form';
import { getEntry, type Entry } from './queries';
import { getLastCostType } from './suggestions';

/** What the entry editor opens with. */
export interface EntryDraft {
  initialValues: Partial<EntryValues> & Pick<EntryValues, 'type' | 'date'>;
  storedEntry?: Entry;
  receiptFileName?: string | null;
}

interface EntryDraftRequest {
  entryId?: string;
  jobId?: string;
  type?: EntryType;
  amountMinor?: Minor;
}

/** A new entry defaults to the last job, the last cost type and today. */
export async function loadEntryDraft(
  context: ReadContext,
  { entryId, jobId, type, amountMinor }: EntryDraftRequest,
): Promise<EntryDraft> {
  if (entryId) {
    const storedEntry = await getEntry(context, entryId);
    const receipt = await findReceipt(context, entryId);
    return { initialValues: storedEntry, storedEntry, receiptFileName: receipt?.filePath };
  }
  return {
    initialValues: {
      jobId: jobId ?? (await findDefaultJobId(context)),
      type: type ?? (await getLastCostType(context)),
      amountMinor,
      date: context.today,
    },
  };
}
