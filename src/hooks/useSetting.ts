import { useStore } from "zustand";

import type { Settings } from "@/src/types/models";

import { useServices } from "./useServices";

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useServices().settingsStore, (settings) => settings[key]);
}
