import { createContext, use } from "react";

import { type Translation, TRANSLATIONS } from "@/src/i18n/translation";

export const TranslationContext = createContext(TRANSLATIONS.fr);

export function useTranslation(): Translation {
  return use(TranslationContext);
}
