import type { ReactElement } from "react";

import { ContentText } from "@/src/components/ui/ContentText";
import { useTopicTint } from "@/src/hooks/useTheme";
import type { Topic } from "@/src/types/catalog";

type Props = { children: string; topic: Topic; isCentered?: boolean };

/** A hyphen and a word joiner: Readex Pro has no non-breaking hyphen. */
const UNBREAKABLE_HYPHEN = "-\u2060";

/** A Latin transcription in which no line ends inside a word such as "wa-l-ghinā". */
export function Transliteration({ children, topic, isCentered }: Props): ReactElement {
  const { accent } = useTopicTint(topic);
  return (
    <ContentText language="fr" color={accent} isCentered={isCentered}>
      {children.replaceAll("-", UNBREAKABLE_HYPHEN)}
    </ContentText>
  );
}
