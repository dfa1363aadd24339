import type { ReactElement } from "react";

import { useTextSizes } from "@/src/hooks/useTextSizes";

import { AppText, type AppTextProps } from "./AppText";

/** A translation, transcription or explanation, at the size chosen in Settings. */
export function ContentText(props: AppTextProps): ReactElement {
  return <AppText fontSize={useTextSizes().content_font_pt} {...props} />;
}
