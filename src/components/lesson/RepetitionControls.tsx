import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { AppText } from "@/src/components/ui/AppText";
import { Chip } from "@/src/components/ui/Chip";
import { IconButton } from "@/src/components/ui/IconButton";
import { REPETITION_COUNT, usePhraseRepetition } from "@/src/hooks/usePhraseRepetition";
import { usePlaybackRate } from "@/src/hooks/usePlaybackRate";
import { useColors, useTopicTint } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";
import { isolateText } from "@/src/i18n/bidi";
import type { Tint } from "@/src/theme/colors";
import type { Supplication } from "@/src/types/catalog";

function PauseCountdown({ pauseMs, tint }: { pauseMs: number; tint: Tint }): ReactElement {
  const transformOrigin = useTranslation().direction === "rtl" ? "right" : "left";
  const remainingFraction = useSharedValue(1);
  const barStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: remainingFraction.get() }] }));

  useEffect(() => {
    // The bar is a timer, not a decoration, so it also runs when motion is reduced.
    remainingFraction.set(
      withTiming(0, { duration: pauseMs, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
    );
  }, [remainingFraction, pauseMs]);

  return (
    <View testID="pause-countdown" style={[styles.countdown, { backgroundColor: tint.container }]}>
      <Animated.View
        style={[styles.countdown, { backgroundColor: tint.accent, transformOrigin }, barStyle]}
      />
    </View>
  );
}

type Props = { supplication: Supplication; phraseIndex: number };

export function RepetitionControls({ supplication, phraseIndex }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const tint = useTopicTint(supplication.topic);
  const { rateLabel, isNormalRate, cycleRate } = usePlaybackRate();
  const { state, isRunning, toggleRunning } = usePhraseRepetition(supplication, phraseIndex);

  return (
    <View style={styles.controls}>
      <AppText variant="button" fontSize={15} isCentered>
        {t(`repetition_${state.phase}`)}
      </AppText>
      <View style={styles.countdown}>
        {state.phase === "repeating" && <PauseCountdown pauseMs={state.pauseMs} tint={tint} />}
      </View>
      <View style={styles.row}>
        <View style={styles.side}>
          <AppText variant="control" color={colors.textMuted} isCentered>
            {t("repetitionCount", { position: state.repetitionNumber, total: REPETITION_COUNT })}
          </AppText>
        </View>
        <IconButton
          icon={isRunning ? "pause" : "play-arrow"}
          label={t(isRunning ? "pause" : "listen")}
          size={76}
          iconSize={44}
          color={colors.surface}
          backgroundColor={tint.accent}
          onPress={toggleRunning}
        />
        <View style={styles.side}>
          <Chip
            icon="speed"
            label={isolateText(rateLabel)}
            aria-label={`${t("speed")} ${rateLabel}`}
            tint={isNormalRate ? undefined : tint}
            onPress={cycleRate}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingBottom: 8, gap: 8 },
  countdown: { alignSelf: "center", width: 160, height: 6, borderRadius: 3 },
  row: { paddingTop: 8, flexDirection: "row", alignItems: "center" },
  side: { flex: 1, alignItems: "center" },
});
