import { createContext, use } from "react";

import type { Settings } from "@/src/types/models";

type TextSizes = Pick<Settings, "ar_font_pt" | "content_font_pt">;

export const TextSizesContext = createContext<TextSizes | null>(null);

export function useTextSizes(): TextSizes {
  const textSizes = use(TextSizesContext);
  if (!textSizes) throw new Error("useTextSizes was called outside TextSizesContext");
  return textSizes;
}
