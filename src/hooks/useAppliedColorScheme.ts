import { setBackgroundColorAsync } from "expo-system-ui";
import { useCallback, useEffect, useSyncExternalStore } from "react";

import { COLORS, type ColorScheme } from "@/src/theme/colors";
import type { AppDependencies } from "@/src/types/dependencies";
import type { ThemePreference } from "@/src/types/models";

/** Resolves `theme` to a color scheme, and applies it to the keyboard and other system views. */
export function useAppliedColorScheme(
  appearance: AppDependencies["appearance"],
  theme: ThemePreference,
): ColorScheme {
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscription = appearance.addChangeListener(onChange);
      return () => subscription.remove();
    },
    [appearance],
  );
  const systemScheme = useSyncExternalStore(subscribe, () =>
    appearance.getColorScheme() === "dark" ? "dark" : "light",
  );
  const colorScheme = theme === "system" ? systemScheme : theme;

  useEffect(() => {
    appearance.setColorScheme(theme === "system" ? "unspecified" : theme);
  }, [appearance, theme]);

  useEffect(() => {
    void setBackgroundColorAsync(COLORS[colorScheme].background);
  }, [colorScheme]);

  return colorScheme;
}
