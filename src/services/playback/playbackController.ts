import { createCatalogIndex } from "@/src/domain/catalogIndex";
import { getIdAt } from "@/src/domain/playbackQueue";
import { getPhraseRange, getTrackEndAction } from "@/src/domain/playbackRules";
import type { SettingsStore } from "@/src/services/settingsStore";
import type { Catalog, Supplication } from "@/src/types/catalog";
import type { UserList } from "@/src/types/models";
import type { PlaybackRange, Track, TrackKind } from "@/src/types/playback";

import { createPlaybackStore, type PlaybackStore } from "./playbackStore";
import { createQueueNavigator } from "./queueNavigator";
import { createTrackPlayer, type LoadOptions, type TrackPlayerDependencies } from "./trackPlayer";

type Options = TrackPlayerDependencies & { catalog: Catalog; settingsStore: SettingsStore };

export type PlaybackController = {
  store: Pick<PlaybackStore, "getState" | "getInitialState" | "subscribe">;
  /** Records the pager's page. An `id` outside the queue is ignored. */
  showPage(id: number): void;
  openInCatalog(id: number): void;
  /** A track that is not in `list` plays to its end, and is followed by the first item. */
  openList(list: UserList): void;
  playList(list: UserList): void;
  /** Call after every list write. */
  syncLists(lists: readonly UserList[]): void;
  toggleRecitation(id: number): void;
  playRecitationFrom(id: number, phraseIndex: number): void;
  /** Like the seeks, acts on the visible page's recitation if there is no track. */
  togglePlayback(): void;
  pause(): void;
  seekTo(positionMs: number): Promise<void>;
  skipBy(deltaMs: number): Promise<void>;
  playNext(): void;
  playPrevious(): void;
  selectTrack(id: number, trackKind: TrackKind): void;
  playSingle(id: number): void;
  /** Calls `onEnd` once if the phrase reaches its end. */
  playPhrase(id: number, phraseIndex: number, onEnd?: () => void): void;
  /** Leaves the "single" or "range" mode and restores the queue's track, paused. */
  stopExcerpt(): void;
};

export function createPlaybackController(options: Options): PlaybackController {
  const { catalog, settingsStore, appState } = options;
  const { getSupplication } = createCatalogIndex(catalog);
  const store = createPlaybackStore(catalog, settingsStore.getState().last_page);
  /** Set outside the "queue" mode, with the queue's track and position to restore. */
  let excerpt: { queueTrack: Track | null; queuePositionMs: number; onEnd?: () => void } | null =
    null;
  let isInForeground = true;

  const navigator = createQueueNavigator({
    catalog,
    store,
    settingsStore,
    getTrackId: () =>
      (excerpt ? excerpt.queueTrack : store.getState().track)?.supplicationId ?? null,
  });
  const trackPlayer = createTrackPlayer({
    ...options,
    store,
    getPlaybackRate: () => settingsStore.getState().playback_rate,
    isPlaybackAllowed,
    onTrackEnd: handleTrackEnd,
  });
  settingsStore.subscribe((settings, previousSettings) => {
    if (settings.playback_rate !== previousSettings.playback_rate) trackPlayer.applyPlaybackRate();
  });
  appState.addEventListener("change", (status) => {
    isInForeground = status === "active";
    if (!isPlaybackAllowed()) trackPlayer.pause();
  });

  /** A range needs a JS timer to end, and Android suspends timers in the background. */
  function isPlaybackAllowed(): boolean {
    const { playbackMode, track } = store.getState();
    return (
      playbackMode === "queue" || (track !== null && (playbackMode === "single" || isInForeground))
    );
  }

  function isQueueTrack(id: number, trackKind: TrackKind): boolean {
    const { track } = store.getState();
    return !excerpt && track?.supplicationId === id && track.trackKind === trackKind;
  }

  function leaveExcerpt(): void {
    if (!excerpt) return;
    trackPlayer.stop();
    excerpt = null;
    store.setState({ playbackMode: "queue" });
  }

  function loadQueueRecitation(id: number, loadOptions: LoadOptions): void {
    const supplication = getSupplication(id);
    leaveExcerpt();
    trackPlayer.loadRecitation(supplication, loadOptions);
  }

  function moveToEntry(id: number, shouldPlay: boolean): void {
    loadQueueRecitation(id, { shouldPlay });
    navigator.showPage(id);
  }

  function handleTrackEnd(wasPlaying: boolean): void {
    if (excerpt) {
      trackPlayer.stop();
      excerpt.onEnd?.();
      return;
    }
    const { nextIndex } = navigator.getAdjacentIndices();
    const action = getTrackEndAction(store.getState().queue, nextIndex, settingsStore.getState());
    if (action.type === "advance") {
      moveToEntry(action.supplicationId, wasPlaying);
    } else if (action.type === "restart") {
      void trackPlayer.seekTo(0);
      if (wasPlaying) trackPlayer.play();
    } else {
      trackPlayer.stop();
    }
  }

  function playList(list: UserList): void {
    if (!navigator.openList(list)) return;
    // Repeat "one" would never leave the first item.
    const { repeat } = settingsStore.getState();
    settingsStore.updateSettings({ auto_next: true, repeat: repeat === "one" ? "off" : repeat });
    moveToEntry(store.getState().visibleId, true);
  }

  function togglePlayback(): void {
    const { track, isPlaying, visibleId } = store.getState();
    if (!track) loadQueueRecitation(visibleId, { shouldPlay: true });
    else if (isPlaying) trackPlayer.pause();
    else trackPlayer.play();
  }

  function toggleRecitation(id: number): void {
    if (isQueueTrack(id, "recitation")) togglePlayback();
    else loadQueueRecitation(id, { shouldPlay: true });
  }

  function playRecitationFrom(id: number, phraseIndex: number): void {
    const { startMs } = getPhraseRange(getSupplication(id), phraseIndex);
    loadQueueRecitation(id, { shouldPlay: true, positionMs: startMs });
  }

  function seekTo(positionMs: number): Promise<void> {
    const { track, visibleId } = store.getState();
    if (!track) loadQueueRecitation(visibleId, { shouldPlay: false });
    return trackPlayer.seekTo(positionMs);
  }

  function playIndex(index: number): void {
    moveToEntry(getIdAt(store.getState().queue, index), true);
  }

  function selectTrack(id: number, trackKind: TrackKind): void {
    if (isQueueTrack(id, trackKind)) {
      if (trackKind === "recitation") trackPlayer.dismissExplanation();
    } else if (trackKind === "recitation") {
      loadQueueRecitation(id, { shouldPlay: true });
    } else {
      leaveExcerpt();
      trackPlayer.playExplanation(getSupplication(id));
    }
  }

  function playExcerpt(
    supplication: Supplication,
    range?: PlaybackRange,
    onEnd?: () => void,
  ): void {
    const { track, positionMs } = store.getState();
    excerpt = { queueTrack: track, queuePositionMs: positionMs, ...excerpt, onEnd };
    store.setState({ playbackMode: range ? "range" : "single" });
    trackPlayer.loadRecitation(supplication, { shouldPlay: true, range });
  }

  function playPhrase(id: number, phraseIndex: number, onEnd?: () => void): void {
    const supplication = getSupplication(id);
    playExcerpt(supplication, getPhraseRange(supplication, phraseIndex), onEnd);
  }

  function stopExcerpt(): void {
    if (!excerpt?.queueTrack) return leaveExcerpt();
    const { supplicationId, trackKind } = excerpt.queueTrack;
    // Restoring an explanation would request its stream although the user did not ask for it.
    const positionMs = trackKind === "recitation" ? excerpt.queuePositionMs : 0;
    loadQueueRecitation(supplicationId, { shouldPlay: false, positionMs });
  }

  return {
    store,
    showPage: navigator.showPage,
    openInCatalog: navigator.openInCatalog,
    openList: navigator.openList,
    playList,
    syncLists: navigator.syncLists,
    toggleRecitation,
    playRecitationFrom,
    togglePlayback,
    pause: trackPlayer.pause,
    seekTo,
    skipBy: (deltaMs) => seekTo(store.getState().positionMs + deltaMs),
    playNext: () => playIndex(navigator.getAdjacentIndices().nextIndex),
    playPrevious: () => playIndex(navigator.getAdjacentIndices().previousIndex),
    selectTrack,
    playSingle: (id) => playExcerpt(getSupplication(id)),
    playPhrase,
    stopExcerpt,
  };
}
