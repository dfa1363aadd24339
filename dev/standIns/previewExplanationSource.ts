import NetInfo from "@react-native-community/netinfo";

import { createExplanationSource } from "@/src/services/explanationSource";
import type { Player } from "@/src/types/dependencies";
import type { ExplanationSource } from "@/src/types/playback";

import { controlsStore } from "../previewState";

/** The phone's source, except while the `network` control forces a failure. */
export function createPreviewExplanationSource(player: Player): ExplanationSource {
  const source = createExplanationSource({ player, netInfo: NetInfo });
  return {
    async isOnline() {
      const { network } = controlsStore.getState();
      return network === "online" ? source.isOnline() : network !== "offline";
    },
    load(url) {
      const { network } = controlsStore.getState();
      if (network === "online") return source.load(url);
      player.pause();
      return network === "timeout"
        ? new Promise(() => {})
        : Promise.reject(new Error(`Simulated ${network} for url: ${url}`));
    },
  };
}
