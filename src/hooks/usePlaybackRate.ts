import { getNextPlaybackRate } from "@/src/domain/playbackRules";
import { formatPlaybackRate } from "@/src/i18n/format";

import { useServices } from "./useServices";
import { useSetting } from "./useSetting";
import { useTranslation } from "./useTranslation";

type PlaybackRate = { rateLabel: string; isNormalRate: boolean; cycleRate: () => void };

export function usePlaybackRate(): PlaybackRate {
  const { settingsStore } = useServices();
  const rate = useSetting("playback_rate");
  return {
    rateLabel: formatPlaybackRate(rate, useTranslation()),
    isNormalRate: rate === 1,
    cycleRate: () => settingsStore.updateSettings({ playback_rate: getNextPlaybackRate(rate) }),
  };
}
