import type { AudioPlayer, setAudioModeAsync } from "expo-audio";
import type * as Notifications from "expo-notifications";
import type { SQLiteDatabase } from "expo-sqlite";
import type { ComponentType, RefAttributes } from "react";
import type { Appearance, AppState, I18nManager, Linking, Share } from "react-native";
import type PagerView from "react-native-pager-view";
import type { PagerViewProps } from "react-native-pager-view";

import type { Catalog } from "./catalog";
import type { ExplanationSource } from "./playback";

export type Database = Pick<
  SQLiteDatabase,
  "execSync" | "runSync" | "getAllSync" | "getFirstSync" | "withTransactionSync" | "closeSync"
>;

export type Player = Pick<
  AudioPlayer,
  | "playing"
  | "play"
  | "pause"
  | "replace"
  | "seekTo"
  | "setPlaybackRate"
  | "setActiveForLockScreen"
  | "updateLockScreenMetadata"
  | "addListener"
>;

export type NotificationsApi = Pick<
  typeof Notifications,
  | "setNotificationChannelAsync"
  | "getPermissionsAsync"
  | "requestPermissionsAsync"
  | "scheduleNotificationAsync"
  | "cancelScheduledNotificationAsync"
  | "addNotificationResponseReceivedListener"
  | "getLastNotificationResponse"
  | "clearLastNotificationResponse"
>;

export type PagerHandle = Pick<PagerView, "setPageWithoutAnimation">;

export type PagerProps = Pick<
  PagerViewProps,
  "initialPage" | "layoutDirection" | "onPageSelected" | "style" | "children" | "testID"
>;

/** Everything that the app takes from the device. Each entry point builds its own. */
export type AppDependencies = {
  catalog: Catalog;
  /** Metro asset IDs by `recitation_file`. */
  recitationAssets: Readonly<Record<string, number>>;
  openDatabase: () => Database;
  player: Player;
  setAudioMode: typeof setAudioModeAsync;
  explanationSource: ExplanationSource;
  Pager: ComponentType<PagerProps & RefAttributes<PagerHandle>>;
  notifications: NotificationsApi;
  share: typeof Share.share;
  openSystemSettings: typeof Linking.openSettings;
  i18nManager: Pick<I18nManager, "allowRTL" | "forceRTL">;
  reloadApp: () => Promise<void>;
  appearance: Pick<typeof Appearance, "getColorScheme" | "setColorScheme" | "addChangeListener">;
  appState: Pick<AppState, "currentState" | "addEventListener">;
  /** Returns the ISO 639 code of the device's first language. */
  getDeviceLanguageCode: () => string | null;
  createUuid: () => string;
  random: () => number;
  /** Returns the current time in milliseconds since the epoch. */
  getNowMs: () => number;
};
