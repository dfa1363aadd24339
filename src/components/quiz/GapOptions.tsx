import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ArabicText } from "@/src/components/ui/ArabicText";
import { Icon } from "@/src/components/ui/Icon";
import { Touchable } from "@/src/components/ui/Touchable";
import { useColors, useTints } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";
import { BUTTON_RADIUS, TOUCH_TARGET } from "@/src/theme/layout";

/** Fixed, because four larger options would not fit under the text on a small phone. */
const OPTION_FONT_SIZE = 28;

const VERDICT_APPEARANCE = {
  correctWord: { tone: "primary", icon: "check-circle" },
  wrongWord: { tone: "danger", icon: "cancel" },
} as const;

type Verdict = keyof typeof VERDICT_APPEARANCE;

type OptionProps = { option: string; verdict: Verdict | null; onPress: () => void };

function Option({ option, verdict, onPress }: OptionProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const tints = useTints();
  const appearance = verdict && VERDICT_APPEARANCE[verdict];
  const tint = appearance && tints[appearance.tone];

  return (
    <Touchable
      aria-label={verdict ? `${option}, ${t(verdict)}` : option}
      onPress={onPress}
      style={[
        styles.option,
        {
          backgroundColor: tint?.container ?? colors.surface,
          borderColor: tint?.accent ?? colors.border,
        },
      ]}
    >
      <ArabicText fontSize={OPTION_FONT_SIZE} color={tint?.accent} maxScale={1}>
        {option}
      </ArabicText>
      {appearance && tint && (
        <View style={styles.verdict}>
          <Icon name={appearance.icon} size={18} color={tint.accent} />
        </View>
      )}
    </Touchable>
  );
}

type Props = {
  options: readonly string[];
  answer: string;
  /** The latest wrong pick for this gap. It also makes `answer` show as the right word. */
  wrongOption: string | undefined;
  onPick: (option: string) => void;
};

export function GapOptions({ options, answer, wrongOption, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const getVerdict = (option: string): Verdict | null => {
    if (option === wrongOption) return "wrongWord";
    return option === answer && wrongOption !== undefined ? "correctWord" : null;
  };

  return (
    <View role="group" aria-label={t("gapPrompt")} style={styles.grid}>
      {options.map((option, index) => (
        <Option
          key={index}
          option={option}
          verdict={getVerdict(option)}
          onPress={() => onPick(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  option: {
    flexGrow: 1,
    flexBasis: "40%",
    minHeight: TOUCH_TARGET,
    borderRadius: BUTTON_RADIUS,
    borderWidth: 1,
    paddingVertical: 4,
    justifyContent: "center",
  },
  verdict: { position: "absolute", top: 6, end: 6 },
});
