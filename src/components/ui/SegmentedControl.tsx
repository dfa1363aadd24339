import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/src/hooks/useTheme";
import { BUTTON_RADIUS, TOUCH_TARGET } from "@/src/theme/layout";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

type SegmentColors = { track: string; text: string; selected: string; selectedText: string };

type Props<Value extends string> = {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  disabledValue?: Value;
  getLabel: (value: Value) => string;
  /** Not called for the value that is already selected. */
  onChange: (value: Value) => void;
  segmentColors?: SegmentColors;
};

const TRACK_PADDING = 4;

export function SegmentedControl<Value extends string>({
  label,
  values,
  selectedValue,
  disabledValue,
  getLabel,
  onChange,
  segmentColors,
}: Props<Value>): ReactElement {
  const colors = useColors();
  const { track, text, selected, selectedText } = segmentColors ?? {
    track: colors.surfaceMuted,
    text: colors.textMuted,
    selected: colors.surface,
    selectedText: colors.text,
  };

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: track }]}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={getLabel(value)}
            accessibilityHint={label}
            aria-checked={isSelected}
            disabled={value === disabledValue}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => !isSelected && onChange(value)}
            style={[styles.segment, isSelected && { backgroundColor: selected }]}
          >
            <AppText
              variant={isSelected ? "controlStrong" : "control"}
              fontSize={14}
              color={isSelected ? selectedText : text}
              isCentered
            >
              {getLabel(value)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: BUTTON_RADIUS, padding: TRACK_PADDING },
  segment: {
    flex: 1,
    minHeight: TOUCH_TARGET - 2 * TRACK_PADDING,
    borderRadius: BUTTON_RADIUS - TRACK_PADDING,
    paddingHorizontal: 4,
    justifyContent: "center",
  },
});
