import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { useAppliedColorScheme } from "@/src/hooks/useAppliedColorScheme";
import { FontScaleContext } from "@/src/hooks/useFontScale";
import { ColorSchemeContext } from "@/src/hooks/useTheme";
import { TranslationContext } from "@/src/hooks/useTranslation";
import { TRANSLATIONS } from "@/src/i18n/translation";
import { COLORS } from "@/src/theme/colors";
import type { AppDependencies } from "@/src/types/dependencies";
import type { Language, ThemePreference } from "@/src/types/models";

type Props = PropsWithChildren<{
  appearance: AppDependencies["appearance"];
  language: Language;
  theme: ThemePreference;
}>;

/** Applies a language and a theme to everything inside it. */
export function RootView({ appearance, language, theme, children }: Props): ReactElement {
  const colorScheme = useAppliedColorScheme(appearance, theme);
  const translation = TRANSLATIONS[language];
  const { fontScale } = useWindowDimensions();
  const systemBarStyle = colorScheme === "dark" ? "light" : "dark";
  return (
    <ColorSchemeContext value={colorScheme}>
      <TranslationContext value={translation}>
        {/* I18nManager follows the device's language until the first reload, so it is overridden. */}
        <GestureHandlerRootView
          testID="root-view"
          style={[
            styles.root,
            { direction: translation.direction, backgroundColor: COLORS[colorScheme].background },
          ]}
        >
          <StatusBar style={systemBarStyle} />
          <NavigationBar style={systemBarStyle} />
          <FontScaleContext value={fontScale}>{children}</FontScaleContext>
        </GestureHandlerRootView>
      </TranslationContext>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
