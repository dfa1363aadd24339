import type { ReactElement } from "react";

import { useDeferredFontSize } from "@/src/hooks/useSetting";

import { AppText, type AppTextProps } from "./AppText";

/** A translation, transcription or explanation, at the size chosen in Settings. */
export function ContentText(props: AppTextProps): ReactElement {
  return <AppText fontSize={useDeferredFontSize("content_font_pt")} {...props} />;
}
