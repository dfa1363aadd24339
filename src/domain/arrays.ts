/** Returns a shuffled copy of `items`. `random` returns a number in [0, 1). */
export function shuffleItems<Item>(items: readonly Item[], random: () => number): Item[] {
  return items
    .map((item) => ({ item, sortKey: random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

/** Returns a copy of `items` with one item moved. `toIndex` is clamped to the array's bounds. */
export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const movedItems = items.filter((_, index) => index === fromIndex);
  const result = items.filter((_, index) => index !== fromIndex);
  result.splice(Math.max(toIndex, 0), 0, ...movedItems);
  return result;
}

/**
 * Returns a copy of the unique `items` in which those listed in `orderedSubset` follow its order
 * and the others keep their index. Values of `orderedSubset` that are not in `items` are ignored.
 */
export function reorderSubset<Item>(
  items: readonly Item[],
  orderedSubset: readonly Item[],
): Item[] {
  const subset = new Set(orderedSubset.filter((item) => items.includes(item)));
  const pendingItems = [...subset];
  return items.flatMap((item) => (subset.has(item) ? pendingItems.splice(0, 1) : [item]));
}
