import {
  areQueuesEqual,
  createCatalogQueue,
  createListQueue,
  findRetainedId,
  getIdAt,
} from "@/src/domain/playbackQueue";
import type { SettingsStore } from "@/src/services/settingsStore";
import type { Catalog } from "@/src/types/catalog";
import type { UserList } from "@/src/types/models";
import type { PlaybackQueue } from "@/src/types/playback";

import type { PlaybackStore } from "./playbackStore";

type Options = {
  catalog: Catalog;
  store: PlaybackStore;
  settingsStore: SettingsStore;
  /** Returns the supplication of the queue's track, or null if there is no such track. */
  getTrackId(): number | null;
};

type QueueNavigator = {
  showPage(id: number): void;
  openInCatalog(id: number): void;
  /** Returns false, and changes nothing, if `list` is empty. */
  openList(list: UserList): boolean;
  syncLists(lists: readonly UserList[]): void;
  /** Returns the indices around the track, or the visible page. They are not wrapped. */
  getAdjacentIndices(): { previousIndex: number; nextIndex: number };
};

/** Owns `queue` and `visibleId`, and never touches audio. */
export function createQueueNavigator({
  catalog,
  store,
  settingsStore,
  getTrackId,
}: Options): QueueNavigator {
  const catalogQueue = createCatalogQueue(catalog);
  /** The entry that follows a track that is outside the queue; null for the end of the queue. */
  let successorId: number | null = null;

  function setQueue(queue: PlaybackQueue, visibleId: number): void {
    if (!queue.supplicationIds.includes(visibleId)) return;
    const state = store.getState();
    if (!areQueuesEqual(queue, state.queue)) store.setState({ queue, visibleId });
    else if (visibleId !== state.visibleId) store.setState({ visibleId });
    else return;
    if (settingsStore.getState().last_page !== visibleId) {
      settingsStore.updateSettings({ last_page: visibleId });
    }
  }

  function openList(list: UserList): boolean {
    const queue = createListQueue(list, catalog);
    if (!queue) return false;
    successorId = getIdAt(queue, 0);
    setQueue(queue, successorId);
    return true;
  }

  function syncLists(lists: readonly UserList[]): void {
    const { queue: oldQueue, visibleId } = store.getState();
    const list = lists.find(({ id }) => id === oldQueue.listId);
    const queue = list && createListQueue(list, catalog);
    if (!queue) {
      setQueue(catalogQueue, visibleId);
      return;
    }
    const anchorId = oldQueue.supplicationIds.find((id) => id === getTrackId()) ?? successorId;
    successorId = anchorId === null ? null : findRetainedId(oldQueue, queue, anchorId);
    setQueue(queue, findRetainedId(oldQueue, queue, visibleId) ?? getIdAt(queue, -1));
  }

  function getAdjacentIndices(): { previousIndex: number; nextIndex: number } {
    const { queue, visibleId } = store.getState();
    const ids = queue.supplicationIds;
    const index = ids.indexOf(getTrackId() ?? visibleId);
    if (index >= 0) return { previousIndex: index - 1, nextIndex: index + 1 };
    const nextIndex = successorId === null ? ids.length : ids.indexOf(successorId);
    return { previousIndex: nextIndex - 1, nextIndex };
  }

  return {
    showPage: (id) => setQueue(store.getState().queue, id),
    openInCatalog: (id) => setQueue(catalogQueue, id),
    openList,
    syncLists,
    getAdjacentIndices,
  };
}
