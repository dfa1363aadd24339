import { createStore, type StoreApi } from "zustand/vanilla";

import type { TranslationKey } from "@/src/i18n/translation";

export type Message = { textKey: TranslationKey; onUndo?: () => void };

export type MessageStore = Pick<
  StoreApi<Message | null>,
  "getState" | "getInitialState" | "subscribe"
> & {
  showMessage: (textKey: TranslationKey, onUndo?: () => void) => void;
  dismissMessage: () => void;
};

/** Holds the one transient message that the focused screen shows. */
export function createMessageStore(): MessageStore {
  const { setState, ...store } = createStore<Message | null>(() => null);
  return {
    ...store,
    showMessage: (textKey, onUndo) => setState({ textKey, onUndo }, true),
    dismissMessage: () => setState(null, true),
  };
}
