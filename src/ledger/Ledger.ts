import { Mutex } from 'async-mutex';
import { isNull } from 'drizzle-orm';
import type { Connection } from '../db/connection';
import { ledgerMetadata } from '../db/schema';
import type { Ports } from '../ports';
import { toLocalDay } from '../values/day';
import { Refusal } from '../values/refusal';
import type { ReadContext, UndoOffer, WriteContext } from './context';
import { emptyTrash } from './storage/trash';

export type LedgerPorts = Pick<Ports, 'database' | 'files' | 'device'>;

type Operation<Context, Args extends unknown[], Result> = (
  context: Context,
  ...args: Args
) => Promise<Result>;

type LedgerEvent = 'commit' | 'undoOfferChange';

async function markChanged({ db, now }: WriteContext): Promise<void> {
  await db
    .update(ledgerMetadata)
    .set({ firstChangeSinceBackupAt: now })
    .where(isNull(ledgerMetadata.firstChangeSinceBackupAt));
}

/** A failed clean-up leaves only unreferenced files, which the next launch removes. */
function ignoreCleanupError(): void {}

/**
 * The only access path to the database. Reads and writes share one queue, because a statement
 * sent during another caller's transaction would join that transaction.
 */
export class Ledger {
  private readonly mutex = new Mutex();
  private readonly listeners = {
    commit: new Set<() => void>(),
    undoOfferChange: new Set<() => void>(),
  };
  private undoOffer: UndoOffer | null = null;

  constructor(
    private readonly ports: LedgerPorts,
    private readonly connection: Connection,
    private readonly directory: string,
  ) {}

  /** Runs `query` with no write in between, so all its statements see the same state. */
  read<Args extends unknown[], Result>(
    query: Operation<ReadContext, Args, Result>,
    ...args: Args
  ): Promise<Result> {
    return this.mutex.runExclusive(() => query(this.createReadContext(), ...args));
  }

  /** Runs a user's change in one transaction. It ends the current undo offer. */
  write<Args extends unknown[], Result>(
    command: Operation<WriteContext, Args, Result>,
    ...args: Args
  ): Promise<Result> {
    return this.transact((context) => command(context, ...args), { isUserChange: true });
  }

  /** Like `write`, for bookkeeping: it keeps the undo offer and does not call for a backup. */
  writeMetadata<Args extends unknown[], Result>(
    command: Operation<WriteContext, Args, Result>,
    ...args: Args
  ): Promise<Result> {
    return this.transact((context) => command(context, ...args), { isUserChange: false });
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
    return this.mutex.runExclusive(() => this.connection.client.close());
  }

  private createReadContext(): ReadContext {
    return {
      db: this.connection.db,
      files: this.ports.files,
      directory: this.directory,
      today: toLocalDay(this.ports.device.getCurrentTime()),
    };
  }

  private transact<Result>(
    command: (context: WriteContext) => Promise<Result>,
    { isUserChange }: { isUserChange: boolean },
  ): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      const afterCommitTasks: (() => Promise<void>)[] = [];
      let nextUndoOffer: UndoOffer | null = null;

      const result = await this.connection.db.transaction(
        async (transaction) => {
          const context: WriteContext = {
            ...this.createReadContext(),
            db: transaction,
            now: this.ports.device.getCurrentTime().toISOString(),
            createId: () => this.ports.device.createId(),
            runAfterCommit: (task) => afterCommitTasks.push(task),
            offerUndo: (offer) => (nextUndoOffer = offer),
          };
          if (isUserChange) await markChanged(context);
          return command(context);
        },
        { behavior: 'immediate' },
      );

      if (isUserChange) await this.replaceUndoOffer(nextUndoOffer);
      for (const task of afterCommitTasks) await task().catch(ignoreCleanupError);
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
