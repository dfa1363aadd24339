import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

/** `focusManager` follows `AppState`; see `createQueryClient`. */
export function useIsAppActive(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
