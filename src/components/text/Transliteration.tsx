import type { ReactElement } from "react";

import { ContentText } from "@/src/components/ui/ContentText";
import { useTopicTint } from "@/src/hooks/useTheme";
import { preventHyphenBreaks } from "@/src/i18n/format";
import type { Topic } from "@/src/types/catalog";

type Props = { children: string; topic: Topic; isCentered?: boolean };

/** A Latin transcription in which no line ends inside a word such as "wa-l-ghinā". */
export function Transliteration({ children, topic, isCentered }: Props): ReactElement {
  const { accent } = useTopicTint(topic);
  return (
    <ContentText language="fr" color={accent} isCentered={isCentered}>
      {preventHyphenBreaks(children)}
    </ContentText>
  );
}
