import type { TaskOptions } from '../../values/task';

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
