import type { ReactElement } from "react";

import { ScrollTarget } from "@/src/components/ui/AutoScrollView";
import { Touchable } from "@/src/components/ui/Touchable";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { useTranslation } from "@/src/hooks/useTranslation";
import type { Tint } from "@/src/theme/colors";
import type { Word } from "@/src/types/catalog";

import { WordBox, WordBoxCard } from "./WordBox";

type Props = {
  words: readonly Word[];
  /** In the order of revealing; the last one is highlighted and kept in view. */
  revealedIndices: readonly number[];
  tint: Tint;
  /** Lets a tap reveal any one word. */
  onRevealWord?: (wordIndex: number) => void;
};

export function HiddenWordsCard({
  words,
  revealedIndices,
  tint,
  onRevealWord,
}: Props): ReactElement {
  const { t } = useTranslation();
  const revealedText = revealedIndices.map((wordIndex) => words[wordIndex]?.text_ar);
  useAnnouncement(revealedText.at(-1) ?? null);

  return (
    <WordBoxCard
      label={[t("hiddenText"), ...revealedText].join(" ")}
      hasControls={onRevealWord !== undefined}
    >
      {words.map((word, wordIndex) => {
        if (wordIndex === revealedIndices.at(-1)) {
          return (
            <ScrollTarget key={wordIndex} isActive>
              <WordBox word={word} tint={tint} />
            </ScrollTarget>
          );
        }
        const isHidden = !revealedIndices.includes(wordIndex);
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
