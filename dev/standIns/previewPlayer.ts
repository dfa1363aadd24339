import type { AudioStatus } from "expo-audio";

import { createPlayer, STATUS_INTERVAL_MS } from "@/src/platform/player";
import type { Player } from "@/src/types/dependencies";

type StatusListener = (status: AudioStatus) => void;

/**
 * expo-audio drops the promise of `HTMLMediaElement.play()`, which rejects when playback is paused
 * or replaced before it starts. A load failure still arrives as `status.error`.
 */
function ignorePlayRejections(): void {
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function playWithoutRejection(): Promise<void> {
    return play.call(this).catch(() => {});
  };
}

/** Wraps expo-audio's browser player so that its status events match the native ones. */
export function createPreviewPlayer(): Player {
  ignorePlayRejections();
  const player = createPlayer();
  const listeners = new Set<StatusListener>();
  let wasPlaying = false;

  const isPlaying = (): boolean => player.playing && !player.paused;

  function emitStatus(browserStatus: AudioStatus): void {
    // The browser reports `didJustFinish` in every event at the end position, and `playing` only
    // once the position has left 0 and enough data is buffered.
    const isAtEnd = browserStatus.didJustFinish;
    const playing = isPlaying() && !isAtEnd;
    const isStalled = browserStatus.currentTime > 0 && !browserStatus.playing;
    const status: AudioStatus = {
      ...browserStatus,
      playing,
      isLoaded: player.isLoaded,
      isBuffering: playing && (!player.isLoaded || isStalled),
      didJustFinish: isAtEnd && wasPlaying,
    };
    wasPlaying = playing;
    [...listeners].forEach((listener) => listener(status));
  }

  player.addListener("playbackStatusUpdate", emitStatus);
  // The browser's own position events come only about every 250 ms.
  setInterval(() => {
    if (isPlaying()) emitStatus(player.currentStatus);
  }, STATUS_INTERVAL_MS);

  return {
    get playing() {
      return isPlaying();
    },
    play() {
      wasPlaying = true;
      player.play();
    },
    pause() {
      wasPlaying = false;
      player.pause();
    },
    replace: (source) => player.replace(source),
    seekTo: (seconds) => player.seekTo(seconds),
    // The browser player preserves pitch only for "high".
    setPlaybackRate: (rate) => player.setPlaybackRate(rate, "high"),
    setActiveForLockScreen: (...args) => player.setActiveForLockScreen(...args),
    updateLockScreenMetadata: (metadata) => player.updateLockScreenMetadata(metadata),
    addListener(eventName, listener) {
      if (eventName !== "playbackStatusUpdate") return player.addListener(eventName, listener);
      const statusListener = listener as StatusListener;
      listeners.add(statusListener);
      return { remove: () => listeners.delete(statusListener) };
    },
  };
}
