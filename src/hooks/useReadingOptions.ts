import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { Settings } from "@/src/types/models";

import { useServices } from "./useServices";

export type ReadingOptions = Pick<
  Settings,
  "show_transliteration" | "show_translation" | "show_phrases"
>;

export function useReadingOptions(): ReadingOptions {
  return useStore(
    useServices().settingsStore,
    useShallow(({ show_transliteration, show_translation, show_phrases }) => ({
      show_transliteration,
      show_translation,
      show_phrases,
    })),
  );
}
