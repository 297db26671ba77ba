import type { createCheckpoint } from '../values/task';

export type Checkpoint = ReturnType<typeof createCheckpoint>;

const ITEMS_PER_CHUNK = 250;

/** Maps one phase's progress, 0 to 1, onto the range `start` to `end` of the whole task. */
export function scaleCheckpoint(checkpoint: Checkpoint, start: number, end: number): Checkpoint {
  return (fraction) => checkpoint(start + fraction * (end - start));
}

export async function forEachChunk<Item>(
  items: readonly Item[],
  checkpoint: Checkpoint,
  visitChunk: (chunk: Item[]) => void | Promise<void>,
): Promise<void> {
  for (let start = 0; start < items.length; start += ITEMS_PER_CHUNK) {
    await checkpoint(start / items.length);
    await visitChunk(items.slice(start, start + ITEMS_PER_CHUNK));
  }
}

/** Like Array.forEach, but cancellable and without blocking the thread. */
export function forEachItem<Item>(
  items: readonly Item[],
  checkpoint: Checkpoint,
  visitItem: (item: Item) => void,
): Promise<void> {
  return forEachChunk(items, checkpoint, (chunk) => chunk.forEach(visitItem));
}
