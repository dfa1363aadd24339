import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getMaskStyle, WordBox, WordBoxCard } from "@/src/components/text/WordBox";
import { ArabicText } from "@/src/components/ui/ArabicText";
import { ScrollTarget } from "@/src/components/ui/AutoScrollView";
import type { Gap } from "@/src/domain/gapQuestion";
import { useFontScale } from "@/src/hooks/useFontScale";
import { useTextSizes } from "@/src/hooks/useTextSizes";
import { useColors, useTints } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";
import type { Tint } from "@/src/theme/colors";
import { AMIRI_LINE_HEIGHT_RATIO, AMIRI_MAX_SCALE } from "@/src/theme/typography";
import type { Word } from "@/src/types/catalog";

/** Every blank has the same width, so that it gives no clue to its word. */
const BLANK_WIDTH_EM = 2.6;

function Blank({ word, currentTint }: { word: Word; currentTint?: Tint }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const fontSize = useTextSizes().ar_font_pt;
  const em = fontSize * useFontScale(AMIRI_MAX_SCALE);
  return (
    <View style={[styles.blankRow, { minHeight: Math.ceil(em * AMIRI_LINE_HEIGHT_RATIO) }]}>
      <View
        accessible
        role="img"
        aria-label={t(currentTint ? "currentGap" : "gap")}
        style={[
          getMaskStyle(colors),
          { width: em * BLANK_WIDTH_EM, height: em * 1.25 },
          currentTint && {
            backgroundColor: currentTint.container,
            borderColor: currentTint.accent,
            borderWidth: 3,
          },
        ]}
      />
      {word.punctuation !== "" && <ArabicText fontSize={fontSize}>{word.punctuation}</ArabicText>}
    </View>
  );
}

type Props = {
  words: readonly Word[];
  gaps: readonly Gap[];
  /** Equal to the length of `gaps` once all are filled. */
  currentGapIndex: number;
  missedGapIndices: ReadonlySet<number>;
  tint: Tint;
};

export function GapText({
  words,
  gaps,
  currentGapIndex,
  missedGapIndices,
  tint,
}: Props): ReactElement {
  const { t } = useTranslation();
  const tints = useTints();
  const findGapIndex = (wordIndex: number): number =>
    gaps.findIndex((gap) => gap.wordIndex === wordIndex);

  const getWordLabel = (word: Word, wordIndex: number): string => {
    const gapIndex = findGapIndex(wordIndex);
    if (gapIndex < currentGapIndex) return word.text_ar;
    return `(${t(gapIndex === currentGapIndex ? "currentGap" : "gap")})`;
  };

  const renderWord = (word: Word, wordIndex: number): ReactElement => {
    const gapIndex = findGapIndex(wordIndex);
    if (gapIndex === -1) return <WordBox key={wordIndex} word={word} />;

    const isMissed = missedGapIndices.has(gapIndex);
    const isCurrent = gapIndex === currentGapIndex;
    return (
      <ScrollTarget key={wordIndex} isActive={isCurrent}>
        {gapIndex < currentGapIndex ? (
          <WordBox
            word={word}
            tint={isMissed ? tints.due : tints.primary}
            icon={isMissed ? "error-outline" : undefined}
          />
        ) : (
          <Blank word={word} currentTint={isCurrent ? tint : undefined} />
        )}
      </ScrollTarget>
    );
  };

  return (
    <WordBoxCard label={words.map(getWordLabel).join(" ")}>{words.map(renderWord)}</WordBoxCard>
  );
}

const styles = StyleSheet.create({
  blankRow: { paddingHorizontal: 4, flexDirection: "row", alignItems: "center", gap: 2 },
});
