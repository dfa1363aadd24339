import type { ReactElement } from "react";

import { useTopicTint } from "@/src/hooks/useTheme";
import { HEADER_COLORS } from "@/src/theme/colors";
import type { Supplication } from "@/src/types/catalog";

import { AppText } from "./AppText";
import { FilledStar, OutlinedStar } from "./Star";

type Props = { supplication: Supplication; size?: number; isOnHeader?: boolean };

/** A supplication's number: in its topic's tint, or in gold on a header background. */
export function StarBadge({ supplication, size = 44, isOnHeader }: Props): ReactElement {
  const tint = useTopicTint(supplication.topic);
  const number = (
    <AppText
      variant="label"
      language="fr"
      fontSize={Math.round(size / 3)}
      maxScale={1}
      color={isOnHeader ? HEADER_COLORS.gold : tint.accent}
    >
      {String(supplication.order)}
    </AppText>
  );

  return isOnHeader ? (
    <OutlinedStar size={size}>{number}</OutlinedStar>
  ) : (
    <FilledStar size={size} color={tint.container}>
      {number}
    </FilledStar>
  );
}
