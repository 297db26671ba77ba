import { clients, ledgerMetadata } from '../../db/schema';
import { countDaysBetween, toLocalDay } from '../../values/day';
import type { ReadContext, WriteContext } from '../context';
import { requireRow } from '../records';

const REMINDER_INTERVAL_DAYS = 14;

export async function getLastBackupTime({ db }: Pick<ReadContext, 'db'>): Promise<string | null> {
  return requireRow(await db.select({ time: ledgerMetadata.lastBackupAt }).from(ledgerMetadata))
    .time;
}

export async function recordBackup(
  { db, now }: Pick<WriteContext, 'db' | 'now'>,
  { hasLaterChanges }: { hasLaterChanges: boolean },
): Promise<void> {
  await db.update(ledgerMetadata).set({
    lastBackupAt: now,
    firstChangeSinceBackupAt: hasLaterChanges ? now : null,
    backupReminderDismissedAt: null,
  });
}

/** Due once the oldest change that no backup holds, and any dismissal, are 14 days old. */
export async function isBackupReminderDue({ db, today }: ReadContext): Promise<boolean> {
  const metadata = requireRow(await db.select().from(ledgerMetadata));
  if (metadata.firstChangeSinceBackupAt === null) return false;
  const startTime = metadata.backupReminderDismissedAt ?? metadata.firstChangeSinceBackupAt;
  const elapsedDays = countDaysBetween(toLocalDay(new Date(startTime)), today);
  // Every record belongs to a client, so a ledger without clients has none to lose.
  return elapsedDays >= REMINDER_INTERVAL_DAYS && (await db.$count(clients)) > 0;
}

export async function dismissBackupReminder({ db, now }: WriteContext): Promise<void> {
  await db.update(ledgerMetadata).set({ backupReminderDismissedAt: now });
}
