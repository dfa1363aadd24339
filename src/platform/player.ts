import { type AudioPlayer, createAudioPlayer } from "expo-audio";

/** The shortest word lasts about 225 ms, and each word needs a status event to be highlighted. */
export const STATUS_INTERVAL_MS = 100;

/** Creates the app's only player. Call it once per process. */
export function createPlayer(): AudioPlayer {
  return createAudioPlayer(null, {
    updateInterval: STATUS_INTERVAL_MS,
    // Otherwise iOS deactivates the session after each track, and a locked phone stops advancing.
    keepAudioSessionActive: true,
  });
}
