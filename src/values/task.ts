import { Refusal } from './refusal';

/** Progress reporting and cancellation for a long-running operation. */
export interface TaskOptions {
  signal?: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

const MAX_BLOCKING_MS = 30;

export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Refusal('cancelled');
}

/**
 * Returns a function to await between chunks of work. It reports progress, yields to the event
 * loop every MAX_BLOCKING_MS, and throws the 'cancelled' refusal once `signal` is aborted.
 */
export function createCheckpoint({ signal, onProgress }: TaskOptions = {}) {
  let lastYieldTime = Date.now();
  return async (fraction: number): Promise<void> => {
    onProgress?.(fraction);
    if (Date.now() - lastYieldTime >= MAX_BLOCKING_MS) {
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
      lastYieldTime = Date.now();
    }
    throwIfAborted(signal);
  };
}
