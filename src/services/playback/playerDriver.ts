import type { AudioMetadata, AudioStatus } from "expo-audio";

import type { AppDependencies } from "@/src/types/dependencies";

import { createStaleStatusFilter, isStatusAt } from "./staleStatusFilter";

export type DriverStatus = {
  positionMs: number;
  /** 0 while unknown. */
  durationMs: number;
  /** True from `play` until a pause by the app or the system, also while buffering. */
  isPlaying: boolean;
  /** True while the position advances. */
  isAudible: boolean;
};

type Options = Pick<AppDependencies, "player" | "setAudioMode"> & {
  getPlaybackRate(): number;
  onStatus(status: DriverStatus): void;
  onFinish(wasPlaying: boolean): void;
  /** The source failed and is detached. */
  onSourceError(): void;
  /** The audio session could not be configured or activated. The player is paused. */
  onSessionError(): void;
};

type PlayerDriver = {
  /** Pauses and stops reporting, so that the caller can replace the player's source. */
  detachSource(): void;
  /** Starts reporting on the player's new source. */
  attachSource(): void;
  loadAsset(assetId: number): void;
  /** Plays as soon as the audio mode is set, a source is attached and no seek is pending. */
  play(): void;
  pause(): void;
  seekTo(positionMs: number): Promise<void>;
  applyPlaybackRate(): void;
  setMetadata(metadata: AudioMetadata): void;
};

/** Wraps the expo-audio player, hiding its stale events and its platform differences. */
export function createPlayerDriver(options: Options): PlayerDriver {
  const { player } = options;
  const staleStatusFilter = createStaleStatusFilter();
  let sourceState: "detached" | "loading" | "loaded" = "detached";
  let playState: "paused" | "pausedAtEnd" | "pending" | "playing" = "paused";
  let isAudioModeSet = false;
  let wasAudible = false;
  let pendingSeek: { positionMs: number } | null = null;
  let loadListeners: (() => void)[] = [];
  /** The latest status that arrived while the source was detached or a seek was pending. */
  let deferredStatus: AudioStatus | null = null;
  let metadata: AudioMetadata = {};
  let isLockScreenActive = false;

  player.addListener("playbackStatusUpdate", handleStatus);
  void setAudioMode();

  async function setAudioMode(): Promise<void> {
    try {
      await options.setAudioMode({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: "doNotMix",
      });
    } catch {
      handleSessionError();
    }
    isAudioModeSet = true;
    startPendingPlayback();
  }

  function handleStatus(status: AudioStatus): void {
    if (sourceState === "detached") {
      deferredStatus = status;
    } else if (status.error) {
      handleSourceError();
    } else if (staleStatusFilter.acceptStatus(status)) {
      if (status.isLoaded) setSourceState("loaded");
      if (pendingSeek) deferredStatus = status;
      else reportStatus(status);
    }
  }

  function reportStatus(status: AudioStatus): void {
    if (status.didJustFinish) {
      const wasPlaying = playState !== "paused";
      // An ended Android player restarts on the next seek or replace unless it is paused.
      pause();
      options.onFinish(wasPlaying);
      return;
    }
    synchronizePlayState(status);
    const isAudible = playState === "playing" && status.playing && !status.isBuffering;
    // Android abandons audio focus on every seek and stall, and only `play` requests it again.
    const shouldRequestFocus = isAudible && !wasAudible && player.playing;
    wasAudible = isAudible;
    if (shouldRequestFocus) startPlayback();
    options.onStatus({
      positionMs: Math.round(status.currentTime * 1000),
      durationMs: Math.round(status.duration * 1000),
      isPlaying: playState === "pending" || playState === "playing",
      isAudible,
    });
  }

  /**
   * Follows interruptions and lock-screen commands, which bypass JS. `status` may predate the last
   * command, so `player.playing` confirms a change; that getter blocks on Android's main thread.
   */
  function synchronizePlayState(status: AudioStatus): void {
    if (playState !== "playing") {
      if (status.playing && player.playing) playState = "playing";
    } else if (!status.playing && !status.isBuffering && status.isLoaded && !player.playing) {
      // iOS can report the stop at the end of a track before `didJustFinish`.
      playState = isStatusAt(status, status.duration * 1000) ? "pausedAtEnd" : "paused";
    }
  }

  function handleSourceError(): void {
    detachSource();
    options.onSourceError();
  }

  function handleSessionError(): void {
    pause();
    options.onSessionError();
  }

  function setSourceState(state: "detached" | "loaded"): void {
    sourceState = state;
    loadListeners.forEach((listener) => listener());
    loadListeners = [];
  }

  function takeDeferredStatus(): AudioStatus | null {
    const status = deferredStatus;
    deferredStatus = null;
    return status;
  }

  function startPlayback(): void {
    playState = "playing";
    try {
      player.play();
    } catch {
      handleSessionError();
    }
  }

  function startPendingPlayback(): void {
    if (playState === "pending" && isAudioModeSet && sourceState !== "detached" && !pendingSeek) {
      startPlayback();
    }
  }

  function detachSource(): void {
    pause();
    pendingSeek = null;
    deferredStatus = null;
    setSourceState("detached");
  }

  function attachSource(): void {
    sourceState = "loading";
    staleStatusFilter.expectPosition(0);
    applyPlaybackRate();
    const status = takeDeferredStatus();
    if (status) handleStatus(status);
    startPendingPlayback();
  }

  function loadAsset(assetId: number): void {
    detachSource();
    player.replace(assetId);
    attachSource();
  }

  function play(): void {
    // Android starts its playback service only from the foreground, and rebuilds its media session
    // on every activation: activate once, at the request, which may precede playback by seconds.
    if (!isLockScreenActive) {
      isLockScreenActive = true;
      const controls = { showSeekBackward: true, showSeekForward: true };
      player.setActiveForLockScreen(true, metadata, controls);
    }
    playState = "pending";
    startPendingPlayback();
  }

  function pause(): void {
    playState = "paused";
    wasAudible = false;
    player.pause();
  }

  async function seekTo(positionMs: number): Promise<void> {
    const seek = { positionMs };
    pendingSeek = seek;
    // An AVPlayerItem serves seeks only once it is ready to play.
    if (sourceState === "loading")
      await new Promise<void>((resolve) => loadListeners.push(resolve));
    if (pendingSeek !== seek) return;

    staleStatusFilter.expectPosition(positionMs);
    deferredStatus = null;
    wasAudible = false;
    await player.seekTo(positionMs / 1000, 0, 0).catch(() => {
      if (pendingSeek === seek) handleSourceError();
    });
    if (pendingSeek !== seek) return;

    pendingSeek = null;
    const status = takeDeferredStatus();
    if (status) reportStatus(status);
    startPendingPlayback();
  }

  function applyPlaybackRate(): void {
    player.setPlaybackRate(options.getPlaybackRate(), "medium");
  }

  function setMetadata(newMetadata: AudioMetadata): void {
    metadata = newMetadata;
    if (isLockScreenActive) player.updateLockScreenMetadata(metadata);
  }

  return {
    detachSource,
    attachSource,
    loadAsset,
    play,
    pause,
    seekTo,
    applyPlaybackRate,
    setMetadata,
  };
}
