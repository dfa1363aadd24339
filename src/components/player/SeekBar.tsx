import Slider from "@react-native-community/slider";
import formatDuration from "format-duration";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { usePlayback } from "@/src/hooks/usePlayback";
import { useServices } from "@/src/hooks/useServices";
import { useTranslation } from "@/src/hooks/useTranslation";
import { HEADER_COLORS } from "@/src/theme/colors";
import type { Supplication } from "@/src/types/catalog";

const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];
const ADJUST_STEP_MS = 2000;

export function SeekBar({ supplication }: { supplication: Supplication }): ReactElement {
  const { playback } = useServices();
  const { t } = useTranslation();
  const positionMs = usePlayback((state) => state.positionMs);
  const durationMs = usePlayback((state) =>
    state.track ? state.durationMs : supplication.recitation_ms,
  );
  const [dragPositionMs, setDragPositionMs] = useState<number | null>(null);
  const elapsedTime = formatDuration(dragPositionMs ?? positionMs);
  const totalTime = formatDuration(durationMs);

  // The slider's range is 0 to 1, because it needs a maximum above 0 while durationMs is unknown.
  return (
    <View
      accessible
      role="slider"
      aria-label={t("seekBar")}
      aria-valuemin={0}
      aria-valuemax={Math.floor(durationMs / 1000)}
      aria-valuenow={Math.floor(positionMs / 1000)}
      aria-valuetext={t("position", { position: elapsedTime, total: totalTime })}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        playback.skipBy(nativeEvent.actionName === "increment" ? ADJUST_STEP_MS : -ADJUST_STEP_MS)
      }
    >
      {/* A screen reader's adjustment of the native slider does not call `onSlidingComplete`. */}
      <View aria-hidden>
        <Slider
          testID="seek-slider"
          tapToSeek
          disabled={durationMs === 0}
          value={durationMs === 0 ? 0 : positionMs / durationMs}
          onSlidingStart={() => setDragPositionMs(positionMs)}
          onValueChange={(fraction) =>
            setDragPositionMs((current) => (current === null ? null : fraction * durationMs))
          }
          onSlidingComplete={(fraction) => {
            void playback.seekTo(Math.round(fraction * durationMs));
            setDragPositionMs(null);
          }}
          minimumTrackTintColor={HEADER_COLORS.gold}
          maximumTrackTintColor={HEADER_COLORS.track}
          thumbTintColor={HEADER_COLORS.text}
          style={styles.slider}
        />
      </View>
      <View style={styles.times}>
        <AppText testID="elapsed-time" variant="control" language="fr" color={HEADER_COLORS.text}>
          {elapsedTime}
        </AppText>
        <AppText testID="total-time" variant="control" language="fr" color={HEADER_COLORS.text}>
          {totalTime}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: 48, marginHorizontal: 8 },
  times: {
    marginTop: -12,
    paddingHorizontal: 8,
    flexDirection: "row",
    justifyContent: "space-between",
    pointerEvents: "none",
  },
});
