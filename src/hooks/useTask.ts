import { useEffect, useRef, useState } from 'react';
import { isRefusal } from '../values/refusal';
import type { TaskOptions } from '../values/task';

export interface Task {
  /** From 0 to 1, or null while nothing runs. */
  progress: number | null;
  /** Ignored while a task runs. Resolves on cancellation, and rejects on any other error. */
  runTask: (work: (options: TaskOptions) => Promise<void>) => Promise<void>;
  cancelTask: () => void;
}

/** Tracks one long-running, cancellable operation. Unmounting cancels it. */
export function useTask(): Task {
  const [progress, setProgress] = useState<number | null>(null);
  const controller = useRef<AbortController | null>(null);

  useEffect(() => () => controller.current?.abort(), []);

  async function runTask(work: (options: TaskOptions) => Promise<void>): Promise<void> {
    if (controller.current) return;
    controller.current = new AbortController();
    setProgress(0);
    try {
      await work({
        signal: controller.current.signal,
        // Rounding to whole percents bounds the number of renders.
        onProgress: (fraction) => setProgress(Math.round(fraction * 100) / 100),
      });
    } catch (error) {
      if (!isRefusal(error, 'cancelled')) throw error;
    } finally {
      controller.current = null;
      setProgress(null);
    }
  }

  return { progress, runTask, cancelTask: () => controller.current?.abort() };
}
