import { Refusal } from './refusal';

/** Progress reporting and cancellation for a long-running operation. */
export interface TaskOptions {
  signal?: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export type Checkpoint = (fraction: number) => Promise<void>;

const MAX_BLOCKING_MS = 30;

export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Refusal('cancelled');
}

/**
 * Returns a function to await between chunks of work. It reports progress, yields to the event
 * loop every MAX_BLOCKING_MS, and throws the 'cancelled' refusal once `signal` is aborted.
 */
export function createCheckpoint({ signal, onProgress }: TaskOptions = {}): Checkpoint {
  let lastYieldTime = Date.now();
  return async (fraction) => {
    onProgress?.(fraction);
    if (Date.now() - lastYieldTime >= MAX_BLOCKING_MS) {
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
      lastYieldTime = Date.now();
    }
    throwIfAborted(signal);
  };
}

/** Maps one phase's progress, 0 to 1, onto the range `start` to `end` of the whole task. */
export function scaleCheckpoint(checkpoint: Checkpoint, start: number, end: number): Checkpoint {
  return (fraction) => checkpoint(start + fraction * (end - start));
}

/** Returns the options of a step that covers `start` to `end` of the task's progress. */
export function scaleProgress(
  { signal, onProgress }: TaskOptions,
  start: number,
  end: number,
): TaskOptions {
  // Android's zip progress can go backwards.
  let maxFraction = 0;
  function reportProgress(fraction: number): void {
    maxFraction = Math.max(maxFraction, fraction);
    onProgress?.(start + maxFraction * (end - start));
  }
  return { signal, onProgress: reportProgress };
}
