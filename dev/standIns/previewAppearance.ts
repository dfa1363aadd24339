import { Appearance } from "react-native";
import { createStore } from "zustand/vanilla";

import type { AppDependencies } from "@/src/types/dependencies";

type ColorScheme = "light" | "dark";

function getSystemColorScheme(): ColorScheme {
  return Appearance.getColorScheme() === "dark" ? "dark" : "light";
}

/** Adds `setColorScheme`, which react-native-web lacks, to the browser's color scheme. */
export function createPreviewAppearance(): AppDependencies["appearance"] {
  const colorSchemeStore = createStore(getSystemColorScheme);
  let override: ColorScheme | null = null;

  function applyColorScheme(): void {
    const colorScheme = override ?? getSystemColorScheme();
    document.documentElement.style.colorScheme = colorScheme;
    colorSchemeStore.setState(colorScheme);
  }

  Appearance.addChangeListener(applyColorScheme);
  return {
    getColorScheme: colorSchemeStore.getState,
    setColorScheme(colorScheme) {
      override = colorScheme === "light" || colorScheme === "dark" ? colorScheme : null;
      applyColorScheme();
    },
    addChangeListener: (listener) => ({
      remove: colorSchemeStore.subscribe((colorScheme) => listener({ colorScheme })),
    }),
  };
}
