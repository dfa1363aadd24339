import { loadStream } from "@/src/services/explanationSource";
import type { ExplanationSource } from "@/src/types/playback";

import type { FakePlayer } from "./FakePlayer";

const LOAD_RESULT_BY_MODE = {
  online: "success",
  offline: "error",
  hang: "hang",
  httpError: "error",
} as const;

/** Loads streams into a `FakePlayer`. A hanging load ends with the player's `recover` or `fail`. */
export class FakeExplanationSource implements ExplanationSource {
  mode: keyof typeof LOAD_RESULT_BY_MODE = "online";
  requestedUrls: string[] = [];

  constructor(private readonly player: FakePlayer) {}

  async isOnline() {
    return this.mode !== "offline";
  }

  load(url: string) {
    this.requestedUrls.push(url);
    this.player.nextLoadResult = LOAD_RESULT_BY_MODE[this.mode];
    return loadStream(this.player, url);
  }
}
