import type { ReactElement } from "react";

import { AppText, type AppTextProps } from "./AppText";
import { useTextSizes } from "@/src/hooks/useTextSizes";

/** A translation, transcription or explanation, at the size chosen in Settings. */
export function ContentText(props: AppTextProps): ReactElement {
  return <AppText fontSize={useTextSizes().content_font_pt} {...props} />;
}
