import { createStore, type StoreApi } from "zustand/vanilla";

import { createCatalogQueue, getIdAt } from "@/src/domain/playbackQueue";
import type { Catalog } from "@/src/types/catalog";
import type { PlaybackState } from "@/src/types/playback";

export type PlaybackStore = StoreApi<PlaybackState>;

export const NO_TRACK_STATE = {
  track: null,
  isPlaying: false,
  positionMs: 0,
  durationMs: 0,
  explanationStatus: "idle",
} as const satisfies Partial<PlaybackState>;

/** Shows `lastPageId` in the whole catalog, or the first entry if that ID no longer exists. */
export function createPlaybackStore(catalog: Catalog, lastPageId: number): PlaybackStore {
  const queue = createCatalogQueue(catalog);
  const visibleId = queue.supplicationIds.includes(lastPageId) ? lastPageId : getIdAt(queue, 0);
  return createStore<PlaybackState>(() => ({
    ...NO_TRACK_STATE,
    queue,
    visibleId,
    playbackMode: "queue",
  }));
}
