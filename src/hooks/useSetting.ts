import { useDeferredValue } from "react";
import { useStore } from "zustand";

import type { Settings } from "@/src/types/models";

import { useServices } from "./useServices";

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useServices().settingsStore, (settings) => settings[key]);
}

/** Follows a size at a lower priority, so that Settings responds before hidden pages reflow. */
export function useDeferredFontSize(key: "ar_font_pt" | "content_font_pt"): number {
  return useDeferredValue(useSetting(key));
}
