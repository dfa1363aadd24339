import type { AudioMetadata } from "expo-audio";

import { clampPosition } from "@/src/domain/playbackRules";
import type { Supplication } from "@/src/types/catalog";
import type { AppDependencies } from "@/src/types/dependencies";
import type { PlaybackRange, TrackKind } from "@/src/types/playback";

import { createExplanationLoader, type ExplanationFailure } from "./explanationLoader";
import { NO_TRACK_STATE, type PlaybackStore } from "./playbackStore";
import { createPlayerDriver, type DriverStatus } from "./playerDriver";
import { createRangeEndTimer } from "./rangeEndTimer";

export type TrackPlayerDependencies = Pick<
  AppDependencies,
  "recitationAssets" | "player" | "setAudioMode" | "explanationSource" | "appState" | "getNowMs"
> & {
  getLockScreenMetadata(supplication: Supplication, trackKind: TrackKind): AudioMetadata;
  /** A recitation failed, or the system refused to play. */
  onPlaybackError(): void;
};

type Options = TrackPlayerDependencies & {
  store: PlaybackStore;
  getPlaybackRate(): number;
  /** Also applies to playback that the system starts. */
  isPlaybackAllowed(): boolean;
  /** The track is paused at its end, or at the end of its range. */
  onTrackEnd(wasPlaying: boolean): void;
};

export type LoadOptions = { shouldPlay: boolean; positionMs?: number; range?: PlaybackRange };

type TrackPlayer = {
  loadRecitation(supplication: Supplication, loadOptions: LoadOptions): void;
  playExplanation(supplication: Supplication): void;
  /** Cancels the explanation requested for the current recitation; after a failure, plays it. */
  dismissExplanation(): void;
  /** Clears the track. Its entry's recitation stays loaded, at 0, for Play on the lock screen. */
  stop(): void;
  play(): void;
  pause(): void;
  seekTo(positionMs: number): Promise<void>;
  applyPlaybackRate(): void;
};

/** Plays one track at a time and owns the state that describes it. It knows nothing of the queue. */
export function createTrackPlayer(options: Options): TrackPlayer {
  const { store } = options;
  const driver = createPlayerDriver({
    ...options,
    onStatus: handleStatus,
    onFinish: endTrack,
    onSourceError: handleSourceError,
    onSessionError: () => {
      setPlaying(false);
      options.onPlaybackError();
    },
  });
  const explanationLoader = createExplanationLoader({ ...options, onFailure: showFailure });
  const rangeEndTimer = createRangeEndTimer(() => endTrack(true));
  let loadedEntry: { supplication: Supplication; range?: PlaybackRange } | null = null;

  function getRange(): PlaybackRange {
    return loadedEntry?.range ?? { startMs: 0, endMs: store.getState().durationMs || Infinity };
  }

  function handleStatus(status: DriverStatus): void {
    if (status.isPlaying && !options.isPlaybackAllowed()) return pause();
    // Play on the lock screen restarts the recitation that `stop` left loaded.
    if (status.isPlaying && loadedEntry && !store.getState().track) {
      setTrack(loadedEntry.supplication, "recitation");
    }
    const { track, isPlaying, positionMs: previousPositionMs } = store.getState();
    if (!track) return;

    if (track.trackKind === "explanation") store.setState({ durationMs: status.durationMs });
    const positionMs = clampPosition(status.positionMs, getRange());
    store.setState({ positionMs });
    if (status.isPlaying !== isPlaying || (isPlaying && positionMs !== previousPositionMs)) {
      setPlaying(status.isPlaying);
    }
    if (loadedEntry?.range && status.isAudible) {
      rangeEndTimer.schedule((loadedEntry.range.endMs - positionMs) / options.getPlaybackRate());
    } else {
      rangeEndTimer.cancel();
    }
  }

  function handleSourceError(): void {
    const { track } = store.getState();
    if (track?.trackKind === "explanation") return showFailure("error");
    if (!track) return;
    pause();
    store.setState(NO_TRACK_STATE);
    options.onPlaybackError();
  }

  function showFailure(explanationStatus: ExplanationFailure): void {
    if (loadedEntry && store.getState().track?.trackKind === "explanation") {
      loadRecitation(loadedEntry.supplication, { shouldPlay: false });
    }
    store.setState({ explanationStatus });
  }

  function endTrack(wasPlaying: boolean): void {
    if (!store.getState().track) return;
    pause();
    options.onTrackEnd(wasPlaying);
  }

  /** Also maintains the stall timeout: the position of a playing stream must keep changing. */
  function setPlaying(isPlaying: boolean): void {
    const { isPlaying: wasPlaying, explanationStatus } = store.getState();
    if (isPlaying !== wasPlaying) store.setState({ isPlaying });
    if (isPlaying && explanationStatus === "ready") explanationLoader.restartStallTimeout();
    // A paused stream that is already the track keeps loading.
    if (!isPlaying && explanationStatus !== "loading") explanationLoader.cancel();
  }

  function setTrack(supplication: Supplication, trackKind: TrackKind, positionMs = 0): void {
    store.setState({
      ...NO_TRACK_STATE,
      track: { supplicationId: supplication.id, trackKind },
      positionMs,
      ...(trackKind === "recitation"
        ? { durationMs: supplication.recitation_ms }
        : { explanationStatus: "loading" }),
    });
  }

  function setSource(
    supplication: Supplication,
    trackKind: TrackKind,
    range?: PlaybackRange,
  ): void {
    loadedEntry = { supplication, range };
    rangeEndTimer.cancel();
    driver.setMetadata(options.getLockScreenMetadata(supplication, trackKind));
    if (trackKind === "explanation") return driver.detachSource();
    const assetId = options.recitationAssets[supplication.recitation_file];
    if (assetId === undefined)
      throw new Error(`Unknown recitation_file: ${supplication.recitation_file}`);
    explanationLoader.cancel();
    driver.loadAsset(assetId);
  }

  function loadRecitation(supplication: Supplication, loadOptions: LoadOptions): void {
    const { shouldPlay, range, positionMs = range?.startMs ?? 0 } = loadOptions;
    setSource(supplication, "recitation", range);
    setTrack(supplication, "recitation", positionMs);
    if (positionMs > 0) void driver.seekTo(positionMs);
    if (shouldPlay) play();
  }

  function playExplanation(supplication: Supplication): void {
    const url = supplication.explanation_audio_url;
    if (url === null) throw new Error(`No explanation audio for supplicationId ${supplication.id}`);

    function showLoading(): void {
      setSource(supplication, "explanation");
      setTrack(supplication, "explanation");
      play();
    }

    function startStream(): void {
      store.setState({ explanationStatus: "ready" });
      driver.attachSource();
      setPlaying(store.getState().isPlaying);
    }

    // The entry's own recitation is not interrupted until the device is known to be online.
    const isDeferred = store.getState().track?.supplicationId === supplication.id;
    if (!isDeferred) showLoading();
    void explanationLoader.load({
      url,
      onOnline: () => isDeferred && showLoading(),
      onReady: startStream,
    });
  }

  function dismissExplanation(): void {
    explanationLoader.cancel();
    if (store.getState().explanationStatus === "idle") return;
    store.setState({ explanationStatus: "idle" });
    play();
  }

  function stop(): void {
    if (loadedEntry && store.getState().track) setSource(loadedEntry.supplication, "recitation");
    store.setState(NO_TRACK_STATE);
  }

  function play(): void {
    if (!options.isPlaybackAllowed()) return;
    setPlaying(true);
    driver.play();
  }

  function pause(): void {
    driver.pause();
    rangeEndTimer.cancel();
    setPlaying(false);
  }

  async function seekTo(requestedPositionMs: number): Promise<void> {
    const { isPlaying, explanationStatus } = store.getState();
    if (explanationStatus === "loading") return;
    const range = getRange();
    const positionMs = clampPosition(requestedPositionMs, range);
    // A native seek to the end does not always report `didJustFinish`.
    if (positionMs === range.endMs) return endTrack(isPlaying);
    rangeEndTimer.cancel();
    store.setState({ positionMs });
    await driver.seekTo(positionMs);
  }

  const { applyPlaybackRate } = driver;
  return {
    loadRecitation,
    playExplanation,
    dismissExplanation,
    stop,
    play,
    pause,
    seekTo,
    applyPlaybackRate,
  };
}
