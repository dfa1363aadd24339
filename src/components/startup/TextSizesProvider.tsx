import { type PropsWithChildren, type ReactElement, useDeferredValue } from "react";

import { useSetting } from "@/src/hooks/useSetting";
import { TextSizesContext } from "@/src/hooks/useTextSizes";

/** Follows the settings at a lower priority, so that Settings responds before hidden pages reflow. */
export function TextSizesProvider({ children }: PropsWithChildren): ReactElement {
  const ar_font_pt = useDeferredValue(useSetting("ar_font_pt"));
  const content_font_pt = useDeferredValue(useSetting("content_font_pt"));
  return <TextSizesContext value={{ ar_font_pt, content_font_pt }}>{children}</TextSizesContext>;
}
