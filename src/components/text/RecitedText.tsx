import { Fragment, type ReactElement } from "react";
import { Text } from "react-native";

import { ArabicText } from "@/src/components/ui/ArabicText";
import { ScrollTarget } from "@/src/components/ui/AutoScrollView";
import { getPunctuatedText, getWords, MAX_SHORT_TEXT_WORDS } from "@/src/domain/words";
import { useSpokenText } from "@/src/hooks/usePlayback";
import { useTextSizes } from "@/src/hooks/useTextSizes";
import type { Tint } from "@/src/theme/colors";
import type { Phrase, Supplication } from "@/src/types/catalog";

type Props = {
  supplication: Supplication;
  highlight: Tint;
  color?: string;
  onPressWord?: (phraseIndex: number, wordIndex: number) => void;
};

/** Above this size, fewer words fit on the screen. */
const RUNNING_TEXT_FONT_PT = 28;

/** `phrases` as one paragraph, with the word being recited highlighted. */
export function RecitedParagraph({
  supplication,
  phrases,
  highlight,
  color,
  onPressWord,
}: Props & { phrases: readonly Phrase[] }): ReactElement {
  const fontSize = useTextSizes().ar_font_pt;
  const spokenText = useSpokenText(supplication, phrases);
  // Only colors vary between spans: any other style would change line breaks on Android.
  const highlightStyle = { color: highlight.accent, backgroundColor: highlight.container };

  return (
    <ScrollTarget isActive={spokenText !== null} pausesOnManualScroll>
      <ArabicText fontSize={fontSize} color={color}>
        {phrases.map((phrase, indexInParagraph) =>
          phrase.words.map((word, wordIndex) => {
            const isSpoken = spokenText === word || spokenText === phrase;
            const phraseIndex = supplication.phrases.indexOf(phrase);
            return (
              <Fragment key={`${phraseIndex}:${wordIndex}`}>
                {indexInParagraph + wordIndex > 0 && " "}
                <Text
                  testID={isSpoken ? "spoken-word" : undefined}
                  style={isSpoken && highlightStyle}
                  onPress={onPressWord && (() => onPressWord(phraseIndex, wordIndex))}
                >
                  {getPunctuatedText(word)}
                </Text>
              </Fragment>
            );
          }),
        )}
      </ArabicText>
    </ScrollTarget>
  );
}

/** One paragraph per phrase, so that the phrase being recited can scroll into view. */
export function RecitedPhrases(props: Props): ReactElement {
  return (
    <>
      {props.supplication.phrases.map((phrase, phraseIndex) => (
        <RecitedParagraph key={phraseIndex} {...props} phrases={[phrase]} />
      ))}
    </>
  );
}

/**
 * A supplication's whole text: one paragraph if it is short. A nested Text cannot be measured, so a
 * longer one needs a paragraph per phrase to scroll to.
 */
export function RecitedText(props: Props): ReactElement {
  const { phrases } = props.supplication;
  const areaRatio = Math.max(1, useTextSizes().ar_font_pt / RUNNING_TEXT_FONT_PT) ** 2;
  return getWords(phrases).length * areaRatio <= MAX_SHORT_TEXT_WORDS ? (
    <RecitedParagraph {...props} phrases={phrases} />
  ) : (
    <RecitedPhrases {...props} />
  );
}
