import { AppState } from "react-native";

import type { AppDependencies } from "@/src/types/dependencies";

import { controlsStore } from "../previewState";

/**
 * The browser tab's state. On a phone the date and the notification permission change outside the
 * app, so a change of either control is reported as a return from the background.
 */
export const previewAppState: AppDependencies["appState"] = {
  get currentState() {
    return AppState.currentState;
  },
  addEventListener(type, listener) {
    const subscription = AppState.addEventListener(type, listener);
    const unsubscribe = controlsStore.subscribe((controls, previousControls) => {
      if (
        controls.dayOffset !== previousControls.dayOffset ||
        controls.notificationPermission !== previousControls.notificationPermission
      ) {
        listener("background");
        listener("active");
      }
    });
    return {
      remove() {
        subscription.remove();
        unsubscribe();
      },
    };
  },
};
