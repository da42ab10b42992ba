/** SQLite before Android 12 takes at most 999 keys in one statement. */
export const MAX_KEYS_PER_CALL = 900;

export function inBatches<Item>(
  items: Item[],
  size = MAX_KEYS_PER_CALL,
): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}
