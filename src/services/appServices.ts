import type { QueryClient } from "@tanstack/react-query";
import dayjs, { type Dayjs } from "dayjs";

import { type CatalogIndex, createCatalogIndex } from "@/src/domain/catalogIndex";
import { formatExplanationCredit } from "@/src/i18n/format";
import { type Translation, TRANSLATIONS } from "@/src/i18n/translation";
import { prepareDatabase } from "@/src/storage/migrations";
import type { AppDependencies, Database } from "@/src/types/dependencies";

import { storeLayoutDirection } from "./layoutDirection";
import { createMessageStore, type MessageStore } from "./messageStore";
import { createPlaybackController, type PlaybackController } from "./playback/playbackController";
import { createQueryClient } from "./queryClient";
import { createReminderService, type ReminderService } from "./reminder";
import { RUNNING_SERVICES } from "./runningServices";
import { createSettingsStore, type SettingsStore } from "./settingsStore";

export type AppServices = CatalogIndex & {
  dependencies: AppDependencies;
  database: Database;
  queryClient: QueryClient;
  messageStore: MessageStore;
  settingsStore: SettingsStore;
  playback: PlaybackController;
  reminder: ReminderService;
  getNow: () => Dayjs;
};

/**
 * Opens the database and starts the services, once per `dependencies`. Throws if the database
 * cannot be opened, migrated or read.
 */
export function startAppServices(dependencies: AppDependencies): AppServices {
  const runningServices = RUNNING_SERVICES.get(dependencies) as AppServices | undefined;
  if (runningServices) return runningServices;

  const database = dependencies.openDatabase();
  try {
    prepareDatabase(database);
    const services = createAppServices(dependencies, database);
    RUNNING_SERVICES.set(dependencies, services);
    return services;
  } catch (error) {
    database.closeSync();
    throw error;
  }
}

function createAppServices(dependencies: AppDependencies, database: Database): AppServices {
  const catalogIndex = createCatalogIndex(dependencies.catalog);
  const messageStore = createMessageStore();
  const settingsStore = createSettingsStore({
    database,
    deviceLanguageCode: dependencies.getDeviceLanguageCode(),
    firstSupplicationId: catalogIndex.firstSupplication.id,
    onWriteError: () => messageStore.showMessage("writeFailed"),
  });
  const getTranslation = (): Translation => TRANSLATIONS[settingsStore.getState().ui_lang];
  storeLayoutDirection(dependencies.i18nManager, getTranslation().language);

  const playback = createPlaybackController({
    ...dependencies,
    settingsStore,
    getLockScreenMetadata: (supplication, trackKind) => {
      const translation = getTranslation();
      return {
        title: supplication[`title_${translation.language}`],
        artist:
          trackKind === "explanation"
            ? formatExplanationCredit(supplication, translation)
            : translation.t("appName"),
      };
    },
    onPlaybackError: () => messageStore.showMessage("playbackFailed"),
  });

  const reminder = createReminderService({
    ...dependencies,
    settingsStore,
    getContent: () => {
      const { t } = getTranslation();
      return { title: t("reminderTitle"), body: t("reminderBody"), channelName: t("reminder") };
    },
    onError: () => messageStore.showMessage("reminderFailed"),
  });

  return {
    ...catalogIndex,
    dependencies,
    database,
    queryClient: createQueryClient(dependencies.appState),
    messageStore,
    settingsStore,
    playback,
    reminder,
    getNow: () => dayjs(dependencies.getNowMs()),
  };
}
