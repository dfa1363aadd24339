import { ReadexPro_400Regular } from "@expo-google-fonts/readex-pro/400Regular";
import { ReadexPro_600SemiBold } from "@expo-google-fonts/readex-pro/600SemiBold";
import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { type ReactElement, useEffect, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useStore } from "zustand";

import { FailureScreen } from "@/src/components/startup/FailureScreen";
import { RootView } from "@/src/components/startup/RootView";
import { TextSizesProvider } from "@/src/components/startup/TextSizesProvider";
import { ICON_FONT } from "@/src/components/ui/Icon";
import { ServicesContext } from "@/src/hooks/useServices";
import { RootNavigator } from "@/src/navigation/RootNavigator";
import { type AppServices, startAppServices } from "@/src/services/appServices";
import { getInitialLanguage } from "@/src/services/settingsStore";
import { NewerSchemaError } from "@/src/storage/migrations";
import { FONTS } from "@/src/theme/typography";
import type { AppDependencies } from "@/src/types/dependencies";

const FONT_ASSETS = {
  [FONTS.amiri]: require("@/assets/fonts/amiri.ttf"),
  [FONTS.regular]: ReadexPro_400Regular,
  [FONTS.semiBold]: ReadexPro_600SemiBold,
  ...ICON_FONT,
};

type Startup =
  { services: AppServices } | { services: null; failure: "databaseFailed" | "newerDatabase" };

function startApp(dependencies: AppDependencies): Startup {
  try {
    return { services: startAppServices(dependencies) };
  } catch (error) {
    return {
      services: null,
      failure: error instanceof NewerSchemaError ? "newerDatabase" : "databaseFailed",
    };
  }
}

function StartedApp({ services }: { services: AppServices }): ReactElement {
  const language = useStore(services.settingsStore, (settings) => settings.ui_lang);
  const theme = useStore(services.settingsStore, (settings) => settings.theme);
  return (
    <RootView appearance={services.dependencies.appearance} language={language} theme={theme}>
      <ErrorBoundary
        fallbackRender={({ resetErrorBoundary }) => (
          <FailureScreen failure="renderFailed" onRetry={() => resetErrorBoundary()} />
        )}
        // The recovery screen has no player controls.
        onError={() => services.playback.pause()}
      >
        <ServicesContext value={services}>
          <QueryClientProvider client={services.queryClient}>
            <TextSizesProvider>
              <RootNavigator />
            </TextSizesProvider>
          </QueryClientProvider>
        </ServicesContext>
      </ErrorBoundary>
    </RootView>
  );
}

export function App({ dependencies }: { dependencies: AppDependencies }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [startup, setStartup] = useState(() => startApp(dependencies));
  // After a font error the system's fonts are used, which is better than a splash that never ends.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (startup.services) return <StartedApp services={startup.services} />;
  return (
    <RootView
      appearance={dependencies.appearance}
      language={getInitialLanguage(dependencies.getDeviceLanguageCode())}
      theme="system"
    >
      <FailureScreen failure={startup.failure} onRetry={() => setStartup(startApp(dependencies))} />
    </RootView>
  );
}
