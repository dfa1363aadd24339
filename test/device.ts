import type { AudioSource } from "expo-audio";
import { Dimensions } from "react-native";

import { catalog as bundledCatalog } from "@/src/data/catalog";
import { createSettingsStore } from "@/src/services/settingsStore";
import { createList } from "@/src/storage/lists";
import { prepareDatabase } from "@/src/storage/migrations";
import { saveProgress } from "@/src/storage/progress";
import { saveQuizSession } from "@/src/storage/quizSessions";
import type { Catalog } from "@/src/types/catalog";
import type { AppDependencies, Database } from "@/src/types/dependencies";
import type { Progress, QuizSession, Settings, UserList } from "@/src/types/models";

import { startFakeClock } from "./clock";
import { openTestDatabase } from "./database";
import { FakeAppearance } from "./fakes/FakeAppearance";
import { FakeAppState } from "./fakes/FakeAppState";
import { FakeExplanationSource } from "./fakes/FakeExplanationSource";
import { FakeI18nManager } from "./fakes/FakeI18nManager";
import { FakeNativePager } from "./fakes/FakeNativePager";
import { FakeNotifications } from "./fakes/FakeNotifications";
import { FakePlayer } from "./fakes/FakePlayer";
import { createSeededRandom } from "./seededRandom";
import { getSupplication } from "./supplications";

export const WINDOW_SIZE = { width: 390, height: 844 };

const EXPLANATION_MS = 60_000;

type StoredState = {
  settings?: Partial<Settings>;
  progress?: Progress[];
  lists?: UserList[];
  quizSessions?: QuizSession[];
};

/** Without stored state or `fileBytes`, the device has a fresh install. */
export type DeviceOptions = StoredState & {
  catalog?: Catalog;
  deviceLanguageCode?: string | null;
  /** The text size chosen in the system settings. */
  fontScale?: number;
  /** The content of an existing database file. */
  fileBytes?: Uint8Array;
};

export type Device = Awaited<ReturnType<typeof createDevice>>;

function storeState(database: Database, deviceLanguageCode: string | null, state: StoredState) {
  prepareDatabase(database);
  createSettingsStore({
    database,
    deviceLanguageCode,
    firstSupplicationId: 1,
    onWriteError: () => {
      throw new Error(`Invalid settings: ${JSON.stringify(state.settings)}`);
    },
  }).updateSettings(state.settings ?? {});
  state.progress?.forEach((progress) => saveProgress(database, progress));
  state.lists?.forEach((list) => createList(database, list));
  state.quizSessions?.forEach((session) => saveQuizSession(database, session));
}

/** Returns a phone's state and fakes, which outlive a launch of the app. Starts the fake clock. */
export async function createDevice({
  catalog = bundledCatalog,
  deviceLanguageCode = "fr",
  fontScale = 1,
  fileBytes,
  ...storedState
}: DeviceOptions = {}) {
  const database = await openTestDatabase(fileBytes);
  if (Object.keys(storedState).length > 0) storeState(database, deviceLanguageCode, storedState);
  Dimensions.set({ window: { ...WINDOW_SIZE, scale: 3, fontScale } });
  startFakeClock();

  const player = new FakePlayer({
    getDurationMs: (source: AudioSource) =>
      typeof source === "number" ? getSupplication(source).recitation_ms : EXPLANATION_MS,
  });
  let uuidCount = 0;

  return {
    database,
    catalog,
    // A recitation's asset ID is its entry's ID, so `player.source` names the entry.
    recitationAssets: Object.fromEntries(
      bundledCatalog.map(({ id, recitation_file }) => [recitation_file, id]),
    ),
    // Closing an in-memory database would discard it, whereas a file keeps its content.
    openDatabase: jest.fn((): Database => ({ ...database, closeSync: () => {} })),
    player,
    setAudioMode: jest.fn(async () => {}),
    explanationSource: new FakeExplanationSource(player),
    Pager: FakeNativePager,
    notifications: new FakeNotifications(),
    share: jest.fn<ReturnType<AppDependencies["share"]>, Parameters<AppDependencies["share"]>>(
      async () => ({ action: "sharedAction" }),
    ),
    openSystemSettings: jest.fn(async () => {}),
    i18nManager: new FakeI18nManager(deviceLanguageCode === "ar"),
    reloadApp: jest.fn(async () => {}),
    appearance: new FakeAppearance(),
    appState: new FakeAppState(),
    getDeviceLanguageCode: () => deviceLanguageCode,
    createUuid: () => `uuid-${++uuidCount}`,
    random: createSeededRandom(1),
    getNowMs: () => Date.now(),
  };
}
