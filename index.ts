import NetInfo from "@react-native-community/netinfo";
import { registerRootComponent, reloadAppAsync } from "expo";
import { setAudioModeAsync } from "expo-audio";
import { randomUUID } from "expo-crypto";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement, type ReactElement } from "react";
import { Appearance, AppState, I18nManager, Linking, Share } from "react-native";
import PagerView from "react-native-pager-view";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { App } from "@/src/App";
import { catalog } from "@/src/data/catalog";
import { recitationAssets } from "@/src/data/recitationAssets";
import { openDatabase } from "@/src/platform/database";
import { getDeviceLanguageCode } from "@/src/platform/deviceLanguage";
import { configureNotifications } from "@/src/platform/notifications";
import { createPlayer } from "@/src/platform/player";
import { createExplanationSource } from "@/src/services/explanationSource";
import type { AppDependencies } from "@/src/types/dependencies";

// App hides the splash screen once its fonts and settings are ready.
void preventAutoHideAsync();

const player = createPlayer();

const dependencies: AppDependencies = {
  catalog,
  recitationAssets,
  openDatabase,
  player,
  setAudioMode: setAudioModeAsync,
  explanationSource: createExplanationSource({ player, netInfo: NetInfo }),
  Pager: PagerView,
  notifications: configureNotifications(),
  share: (content, options) => Share.share(content, options),
  openSystemSettings: () => Linking.openSettings(),
  i18nManager: I18nManager,
  reloadApp: reloadAppAsync,
  appearance: Appearance,
  appState: AppState,
  getDeviceLanguageCode,
  createUuid: randomUUID,
  random: Math.random,
  getNowMs: Date.now,
};

function Root(): ReactElement {
  return createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(App, { dependencies }),
  );
}

registerRootComponent(Root);
