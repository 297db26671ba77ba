import type { Checkpoint } from '../values/task';

const ITEMS_PER_CHUNK = 250;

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
