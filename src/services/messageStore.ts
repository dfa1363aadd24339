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

const MESSAGE_TIMEOUT_MS = 4000;
const UNDO_TIMEOUT_MS = 10_000;

/** Holds the one transient message that the focused screen shows. */
export function createMessageStore(): MessageStore {
  const { setState, ...store } = createStore<Message | null>(() => null);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function dismissMessage(): void {
    clearTimeout(timer);
    setState(null, true);
  }

  function showMessage(textKey: TranslationKey, onUndo?: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(dismissMessage, onUndo ? UNDO_TIMEOUT_MS : MESSAGE_TIMEOUT_MS);
    setState({ textKey, onUndo }, true);
  }

  return { ...store, showMessage, dismissMessage };
}
