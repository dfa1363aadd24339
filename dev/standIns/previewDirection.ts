import { createStore } from "zustand/vanilla";

import type { AppDependencies } from "@/src/types/dependencies";

export const directionStore = createStore<"ltr" | "rtl">(() => "ltr");

/** Mirrors the document. The app forces right-to-left exactly when its language is Arabic. */
export const previewI18nManager: AppDependencies["i18nManager"] = {
  allowRTL() {},
  forceRTL(isRtl) {
    const direction = isRtl ? "rtl" : "ltr";
    document.documentElement.dir = direction;
    document.documentElement.lang = isRtl ? "ar" : "fr";
    // The caller may be rendering, when React forbids an update of another component.
    queueMicrotask(() => directionStore.setState(direction));
  },
};
