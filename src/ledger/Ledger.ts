import { Mutex } from 'async-mutex';
import { isNull } from 'drizzle-orm';
import type { Connection, Database } from '../db/connection';
import { ledgerMetadata } from '../db/schema';
import type { Ports } from '../ports';
import { toLocalDay } from '../values/day';
import { Refusal } from '../values/refusal';
import type { ReadContext, UndoOffer, WriteContext } from './context';
import { removeUnusedDirectories } from './storage/directories';
import { diagnoseIoError, ignoreCleanupError, isCorruptionError } from './storage/storageErrors';
import { emptyTrash } from './storage/trash';

export type LedgerPorts = Pick<Ports, 'database' | 'files' | 'device'>;

export interface LedgerStorage {
  connection: Connection;
  directory: string;
}

type Operation<Context, Args extends unknown[], Result> = (
  context: Context,
  ...args: Args
) => Promise<Result>;

type CleanupTask = () => Promise<void>;

type LedgerEvent = 'commit' | 'undoOfferChange' | 'storageSwitch' | 'corruption';

async function markChanged({ db, now }: WriteContext): Promise<void> {
  await db
    .update(ledgerMetadata)
    .set({ firstChangeSinceBackupAt: now })
    .where(isNull(ledgerMetadata.firstChangeSinceBackupAt));
}

async function runCleanupTasks(tasks: CleanupTask[]): Promise<void> {
  for (const task of tasks) await task().catch(ignoreCleanupError);
}

/**
 * The only access path to the database. Reads and writes share one queue, because a statement
 * sent during another caller's transaction would join that transaction.
 */
export class Ledger {
  private readonly mutex = new Mutex();
  private readonly listeners = {
    commit: new Set<() => void>(),
    undoOfferChange: new Set<() => void>(),
    storageSwitch: new Set<() => void>(),
    corruption: new Set<() => void>(),
  };
  private undoOffer: UndoOffer | null = null;
  private changeCount = 0;

  constructor(
    private readonly ports: LedgerPorts,
    private storage: LedgerStorage,
  ) {}

  /** Runs `query` with no write in between, so all its statements see the same state. */
  read<Args extends unknown[], Result>(
    query: Operation<ReadContext, Args, Result>,
    ...args: Args
  ): Promise<Result> {
    return this.enqueueOperation(() => query(this.createReadContext(), ...args));
  }

  /** Runs a user's change in one transaction. It ends the current undo offer. */
  write<Args extends unknown[], Result>(
    command: Operation<WriteContext, Args, Result>,
    ...args: Args
  ): Promise<Result> {
    return this.runTransaction((context) => command(context, ...args), { isUserChange: true });
  }

  /** Like `write`, for bookkeeping: it keeps the undo offer and does not call for a backup. */
  writeMetadata<Args extends unknown[], Result>(
    command: Operation<WriteContext, Args, Result>,
    ...args: Args
  ): Promise<Result> {
    return this.runTransaction((context) => command(context, ...args), { isUserChange: false });
  }

  /**
   * Continues on the storage that `activateStorage` has opened and pointed to. Operations that are
   * queued meanwhile run on the new storage.
   */
  switchStorage(activateStorage: (context: ReadContext) => Promise<LedgerStorage>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const previousClient = this.storage.connection.client;
      const nextStorage = await activateStorage(this.createReadContext());
      await this.replaceUndoOffer(null);
      this.storage = nextStorage;
      await runCleanupTasks([
        () => previousClient.close(),
        () => removeUnusedDirectories(this.ports.files),
      ]);
      this.emitEvent('storageSwitch');
    });
  }

  getDirectory(): string {
    return this.storage.directory;
  }

  /** Returns how many calls to `write` have committed since launch. */
  getChangeCount(): number {
    return this.changeCount;
  }

  getUndoKind(): UndoOffer['kind'] | null {
    return this.undoOffer?.kind ?? null;
  }

  undoLastWrite(): Promise<void> {
    return this.write(async (context) => {
      if (!this.undoOffer) throw new Refusal('undoExpired');
      await this.undoOffer.revert(context);
    });
  }

  dismissUndo(): Promise<void> {
    return this.mutex.runExclusive(() => this.replaceUndoOffer(null));
  }

  /** Returns the function that removes the listener. */
  addListener(event: LedgerEvent, listener: () => void): () => void {
    this.listeners[event].add(listener);
    return () => this.listeners[event].delete(listener);
  }

  close(): Promise<void> {
    return this.mutex.runExclusive(() => this.storage.connection.client.close());
  }

  private async enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    try {
      return await this.mutex.runExclusive(operation);
    } catch (error) {
      if (isCorruptionError(error)) this.emitEvent('corruption');
      throw await diagnoseIoError(this.ports.files, error);
    }
  }

  private createReadContext(): ReadContext {
    return {
      db: this.storage.connection.db,
      files: this.ports.files,
      directory: this.storage.directory,
      today: toLocalDay(this.ports.device.getCurrentTime()),
    };
  }

  private runTransaction<Result>(
    command: (context: WriteContext) => Promise<Result>,
    { isUserChange }: { isUserChange: boolean },
  ): Promise<Result> {
    return this.enqueueOperation(async () => {
      const afterCommitTasks: CleanupTask[] = [];
      const afterRollbackTasks: CleanupTask[] = [];
      let nextUndoOffer: UndoOffer | null = null;

      const runCommand = async (transaction: Database) => {
        const context: WriteContext = {
          ...this.createReadContext(),
          db: transaction,
          now: this.ports.device.getCurrentTime().toISOString(),
          createId: () => this.ports.device.createId(),
          runAfterCommit: (task) => afterCommitTasks.push(task),
          runAfterRollback: (task) => afterRollbackTasks.push(task),
          offerUndo: (offer) => (nextUndoOffer = offer),
        };
        if (isUserChange) await markChanged(context);
        return command(context);
      };
      const result = await this.storage.connection.db
        .transaction(runCommand, { behavior: 'immediate' })
        .catch(async (error: unknown) => {
          await runCleanupTasks(afterRollbackTasks);
          throw error;
        });

      if (isUserChange) {
        this.changeCount += 1;
        await this.replaceUndoOffer(nextUndoOffer);
      }
      await runCleanupTasks(afterCommitTasks);
      this.emitEvent('commit');
      return result;
    });
  }

  private async replaceUndoOffer(offer: UndoOffer | null): Promise<void> {
    if (this.undoOffer) await emptyTrash(this.createReadContext()).catch(ignoreCleanupError);
    this.undoOffer = offer;
    this.emitEvent('undoOfferChange');
  }

  private emitEvent(event: LedgerEvent): void {
    this.listeners[event].forEach((listener) => listener());
  }
}
