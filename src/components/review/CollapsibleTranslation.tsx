import { type ReactElement, useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { Chip } from "@/src/components/ui/Chip";
import { ContentText } from "@/src/components/ui/ContentText";
import { useFontScale } from "@/src/hooks/useFontScale";
import { useTextSizes } from "@/src/hooks/useTextSizes";
import { useColors } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";
import { COLUMN, SCREEN_MARGIN } from "@/src/theme/layout";
import { LINE_HEIGHT_RATIOS, TEXT_VARIANTS } from "@/src/theme/typography";

import { estimateLineCount } from "./estimateLineCount";

const MIN_LINE_COUNT = 2;
const MAX_LINE_COUNT = 4;
/** The part of the window's height that the collapsed text may take. */
const MAX_HEIGHT_FRACTION = 0.22;

/** Returns the number of lines to collapse `text` to, or undefined if it is short. */
function useCollapsedLineCount(text: string): number | undefined {
  const { width, height } = useWindowDimensions();
  const em = useTextSizes().content_font_pt * useFontScale(TEXT_VARIANTS.body.maxScale);
  const fittingLineCount = Math.floor(
    (height * MAX_HEIGHT_FRACTION) / (em * LINE_HEIGHT_RATIOS.fr),
  );
  const lineCount = Math.max(MIN_LINE_COUNT, Math.min(fittingLineCount, MAX_LINE_COUNT));
  const lineWidth = Math.min(width, COLUMN.maxWidth) - 2 * SCREEN_MARGIN;
  // Measuring would take a second render. One extra line absorbs the error of the estimate.
  return estimateLineCount(text, lineWidth / em) > lineCount + 1 ? lineCount : undefined;
}

/** The translation above an exercise. A long one is collapsed, so that the exercise is in view. */
export function CollapsibleTranslation({ children }: { children: string }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const collapsedLineCount = useCollapsedLineCount(children);
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ContentText
        language="fr"
        color={colors.textMuted}
        numberOfLines={isExpanded ? undefined : collapsedLineCount}
        isCentered
      >
        {children}
      </ContentText>
      {collapsedLineCount !== undefined && (
        <Chip
          aria-expanded={isExpanded}
          icon={isExpanded ? "expand-less" : "expand-more"}
          label={t(isExpanded ? "showLess" : "showMore")}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: "center" },
});
