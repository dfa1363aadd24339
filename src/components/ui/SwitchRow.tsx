import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { useColors } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";
import { MOTION_MS } from "@/src/theme/layout";

import { TouchableRow } from "./Row";

type Props = { title: string; subtitle: string; isOn: boolean; onChange: (isOn: boolean) => void };

const THUMB_TRAVEL = 20;

/**
 * The whole row is the control, which gives it a full touch target. The switch is drawn, so that
 * it follows the direction of the interface and never shows a state that was not saved.
 */
export function SwitchRow({ title, subtitle, isOn, onChange }: Props): ReactElement {
  const colors = useColors();
  const onOffset = useTranslation().direction === "rtl" ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? onOffset : 0, { duration: MOTION_MS }) }],
  }));
  const trackColors = isOn
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceMuted, borderColor: colors.textMuted };

  return (
    <TouchableRow
      role="switch"
      aria-label={title}
      accessibilityHint={subtitle}
      aria-checked={isOn}
      title={title}
      subtitle={subtitle}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, trackColors]}>
          <Animated.View
            style={[
              styles.thumb,
              { backgroundColor: isOn ? colors.onPrimary : colors.textMuted },
              thumbStyle,
            ]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 52, height: 32, borderRadius: 16, borderWidth: 2, padding: 3 },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
