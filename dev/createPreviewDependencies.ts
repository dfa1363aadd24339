import { Asset } from "expo-asset";
import { setAudioModeAsync } from "expo-audio";
import { randomUUID } from "expo-crypto";
import initSqlJs from "sql.js";
import sqlWasmAsset from "sql.js/dist/sql-wasm-browser.wasm";

import { catalog } from "@/src/data/catalog";
import { recitationAssets } from "@/src/data/recitationAssets";
import { getDeviceLanguageCode } from "@/src/platform/deviceLanguage";
import type { AppDependencies } from "@/src/types/dependencies";

import { createPreviewApi, type PreviewApi } from "./previewApi";
import { outputsStore, readSeed } from "./previewState";
import { multiplyCatalog } from "./sampleData";
import { createPreviewAppearance } from "./standIns/previewAppearance";
import { previewAppState } from "./standIns/previewAppState";
import { getPreviewNowMs } from "./standIns/previewClock";
import { createPreviewDatabaseFile } from "./standIns/previewDatabase";
import { previewI18nManager } from "./standIns/previewDirection";
import { createPreviewExplanationSource } from "./standIns/previewExplanationSource";
import { createPreviewNotifications } from "./standIns/previewNotifications";
import { PreviewPager } from "./standIns/PreviewPager";
import { createPreviewPlayer } from "./standIns/previewPlayer";

/** Builds the app's dependencies, and the API that drives their stand-ins. */
export async function createPreviewDependencies(): Promise<{
  dependencies: AppDependencies;
  previewApi: PreviewApi;
}> {
  const sqlJs = await initSqlJs({ locateFile: () => Asset.fromModule(sqlWasmAsset).uri });
  const databaseFile = createPreviewDatabaseFile(sqlJs);
  const notifications = createPreviewNotifications();
  const player = createPreviewPlayer();

  const dependencies: AppDependencies = {
    catalog: readSeed().sample === "benchmark" ? multiplyCatalog(catalog) : catalog,
    recitationAssets,
    openDatabase: databaseFile.openDatabase,
    player,
    setAudioMode: setAudioModeAsync,
    explanationSource: createPreviewExplanationSource(player),
    Pager: PreviewPager,
    notifications,
    async share({ message }) {
      outputsStore.update({ sharedText: message ?? null });
      return { action: "sharedAction" };
    },
    async openSystemSettings() {
      const { systemSettingsOpenCount } = outputsStore.getState();
      outputsStore.update({ systemSettingsOpenCount: systemSettingsOpenCount + 1 });
    },
    i18nManager: previewI18nManager,
    reloadApp: async () => location.reload(),
    appearance: createPreviewAppearance(),
    appState: previewAppState,
    getDeviceLanguageCode,
    createUuid: randomUUID,
    random: Math.random,
    getNowMs: getPreviewNowMs,
  };
  return { dependencies, previewApi: createPreviewApi(databaseFile, notifications) };
}
