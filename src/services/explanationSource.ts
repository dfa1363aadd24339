import type NetInfo from "@react-native-community/netinfo";

import type { Player } from "@/src/types/dependencies";
import type { ExplanationSource } from "@/src/types/playback";

import { isStatusAt } from "./playback/staleStatusFilter";

type Options = { player: Player; netInfo: Pick<typeof NetInfo, "configure" | "refresh"> };

export function createExplanationSource({ player, netInfo }: Options): ExplanationSource {
  // By default netinfo polls a Google server on iOS.
  netInfo.configure({ reachabilityShouldRun: () => false });

  return {
    async isOnline(): Promise<boolean> {
      const { type, isConnected } = await netInfo.refresh();
      // `isConnected` is false for an unknown connection type, which may still reach the host.
      return type === "unknown" || isConnected;
    },

    load: (url) => loadStream(player, url),
  };
}

/** Replaces the source of `player`, paused. Resolves once `url` is ready to play. */
export function loadStream(player: Player, url: string): Promise<void> {
  return new Promise((resolve, reject) => {
    player.pause();
    player.replace({ uri: url });
    const subscription = player.addListener("playbackStatusUpdate", (status) => {
      if (status.error) {
        subscription.remove();
        reject(new Error(`Failed to load url ${url}: ${status.error}`));
      } else if (status.isLoaded && isStatusAt(status, 0)) {
        subscription.remove();
        resolve();
      }
    });
  });
}
