import { type TaskOptions, yieldWhenDue } from './task';

/** Without a JIT, an `await` for every item would cost more than the visit. */
const BATCH_SIZE = 128;

/** Calls `visitItem` for each item, and lets the UI paint between batches. */
export const forEachInBatches = async <Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => void,
  { onProgress, signal }: TaskOptions = {},
): Promise<void> => {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    items
      .slice(start, start + BATCH_SIZE)
      .forEach((item, offset) => visitItem(item, start + offset));
    onProgress?.(Math.min(1, (start + BATCH_SIZE) / items.length));
    await yieldWhenDue(signal);
  }
};
