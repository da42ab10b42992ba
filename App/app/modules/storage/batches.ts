/** SQLite before Android 12 takes at most 999 keys in one statement. */
const BATCH_SIZE = 900;

export function inBatches<Item>(items: Item[]): Item[][] {
  const batches: Item[][] = [];
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    batches.push(items.slice(start, start + BATCH_SIZE));
  }
  return batches;
}
