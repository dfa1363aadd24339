import type { ReactElement } from "react";

import { ScrollTarget } from "@/src/components/ui/AutoScrollView";
import { Touchable } from "@/src/components/ui/Touchable";
import { useTranslation } from "@/src/hooks/useTranslation";
import type { Tint } from "@/src/theme/colors";
import type { Word } from "@/src/types/catalog";

import { WordBox, WordBoxCard } from "./WordBox";

type Props = {
  words: readonly Word[];
  /** In the order of revealing; the last one is highlighted and kept in view. */
  revealedIndexes: readonly number[];
  tint: Tint;
  /** Lets a tap reveal any one word. */
  onRevealWord?: (wordIndex: number) => void;
};

export function HiddenWordsCard({
  words,
  revealedIndexes,
  tint,
  onRevealWord,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <WordBoxCard role="group" aria-label={t("hiddenText")}>
      {words.map((word, wordIndex) => {
        if (wordIndex === revealedIndexes.at(-1)) {
          return (
            <ScrollTarget key={wordIndex} isActive>
              <WordBox word={word} tint={tint} />
            </ScrollTarget>
          );
        }
        const isHidden = !revealedIndexes.includes(wordIndex);
        if (isHidden && onRevealWord) {
          return (
            <Touchable
              key={wordIndex}
              aria-label={t("revealWord", { position: wordIndex + 1 })}
              onPress={() => onRevealWord(wordIndex)}
            >
              <WordBox word={word} isHidden />
            </Touchable>
          );
        }
        return <WordBox key={wordIndex} word={word} isHidden={isHidden} />;
      })}
    </WordBoxCard>
  );
}
