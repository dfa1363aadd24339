import { useSetting } from "./useSetting";
import { useTranslation } from "./useTranslation";

type LessonAids = { showsTransliteration: boolean; showsTranslation: boolean };

/** A lesson in French always has both aids. In Arabic it has those turned on in the Reader. */
export function useLessonAids(): LessonAids {
  const isFrench = useTranslation().language === "fr";
  return {
    showsTransliteration: useSetting("show_transliteration") || isFrench,
    showsTranslation: useSetting("show_translation") || isFrench,
  };
}
