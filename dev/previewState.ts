import { createStore, type StoreApi } from "zustand/vanilla";

import type { Settings } from "@/src/types/models";

import { STORAGE_KEYS } from "./storageKeys";

/** The contents of a new database, applied in this order when none is stored. */
export type PreviewSeed = {
  /** "benchmark" also multiplies the catalog. */
  sample?: "progress" | "benchmark";
  settings?: Partial<Settings>;
  sql?: string;
};

/** The state of the simulated phone. */
export type PreviewControls = {
  dayOffset: number;
  network: "online" | "offline" | "timeout" | "httpError";
  /** A request turns "undetermined" into "granted". */
  notificationPermission: "undetermined" | "granted" | "denied";
};

export type ScheduledReminder = {
  identifier: string;
  title: string;
  body: string;
  hour: number;
  minute: number;
};

/** What the app has handed to the simulated phone. */
export type PreviewOutputs = {
  reminder: ScheduledReminder | null;
  sharedText: string | null;
  systemSettingsOpenCount: number;
};

type PersistedStore<State> = StoreApi<State> & { update: (changes: Partial<State>) => void };

/** Creates a store that the frame's document and the app's document share through `storageKey`. */
function createPersistedStore<State>(storageKey: string, defaults: State): PersistedStore<State> {
  const readState = (): State => ({
    ...defaults,
    ...JSON.parse(localStorage.getItem(storageKey) ?? "{}"),
  });
  const store = createStore(readState);
  window.addEventListener("storage", (event) => {
    if (event.key === storageKey) store.setState(readState());
  });
  return {
    ...store,
    update(changes) {
      const state = { ...readState(), ...changes };
      localStorage.setItem(storageKey, JSON.stringify(state));
      store.setState(state);
    },
  };
}

export function readSeed(): PreviewSeed {
  return JSON.parse(localStorage.getItem(STORAGE_KEYS.seed) ?? "{}");
}

export const controlsStore = createPersistedStore<PreviewControls>(STORAGE_KEYS.controls, {
  dayOffset: 0,
  network: "online",
  notificationPermission: "undetermined",
});

export const outputsStore = createPersistedStore<PreviewOutputs>(STORAGE_KEYS.outputs, {
  reminder: null,
  sharedText: null,
  systemSettingsOpenCount: 0,
});
