import type { Catalog } from "@/src/types/catalog";
import type { UserList } from "@/src/types/models";
import type { PlaybackQueue } from "@/src/types/playback";

export function createCatalogQueue(catalog: Catalog): PlaybackQueue {
  return { listId: null, supplicationIds: catalog.map(({ id }) => id) };
}

/** Returns the queue of the items of `list` that are in `catalog`, or null if there is none. */
export function createListQueue(list: UserList, catalog: Catalog): PlaybackQueue | null {
  const supplicationIds = list.supplicationIds.filter((supplicationId) =>
    catalog.some(({ id }) => id === supplicationId),
  );
  return supplicationIds.length > 0 ? { listId: list.id, supplicationIds } : null;
}

export function areQueuesEqual(first: PlaybackQueue, second: PlaybackQueue): boolean {
  return (
    first.listId === second.listId &&
    first.supplicationIds.length === second.supplicationIds.length &&
    first.supplicationIds.every((id, index) => id === second.supplicationIds[index])
  );
}

/** Returns the ID at `index`, which wraps at both ends: -1 is the last entry. */
export function getIdAt({ supplicationIds }: PlaybackQueue, index: number): number {
  const id = supplicationIds.at(index % supplicationIds.length);
  if (id === undefined) {
    throw new Error(`No entry at index ${index} in a queue of length ${supplicationIds.length}`);
  }
  return id;
}

/**
 * Returns `id` if `newQueue` retains it, otherwise its first successor in `oldQueue` that
 * `newQueue` retains, otherwise null.
 */
export function findRetainedId(
  oldQueue: PlaybackQueue,
  newQueue: PlaybackQueue,
  id: number,
): number | null {
  const candidateIds = oldQueue.supplicationIds.slice(oldQueue.supplicationIds.indexOf(id));
  return candidateIds.find((candidateId) => newQueue.supplicationIds.includes(candidateId)) ?? null;
}
