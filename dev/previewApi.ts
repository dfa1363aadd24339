import {
  controlsStore,
  outputsStore,
  type PreviewControls,
  type PreviewOutputs,
} from "./previewState";
import { writeSample } from "./sampleData";
import { getPreviewNowMs } from "./standIns/previewClock";
import type { PreviewDatabaseFile } from "./standIns/previewDatabase";
import type { PreviewNotifications } from "./standIns/previewNotifications";
import { STORAGE_KEYS } from "./storageKeys";

/** `window.jawamiPreview` in the app's document, for the control panel and for browser tests. */
export type PreviewApi = {
  setControls: (changes: Partial<PreviewControls>) => void;
  getOutputs: () => PreviewOutputs;
  tapReminder: () => void;
  /** Returns the rows of a SELECT on the app's connection. */
  queryDatabase: (sql: string) => unknown[];
  /** Runs statements on the app's connection. The app sees their changes after a reload. */
  executeSql: (sql: string) => void;
  /** Replaces the progress, lists and quiz sessions, then reloads. */
  loadSampleProgress: () => void;
  /** Deletes the database, the seed and the controls, then reloads. */
  clearData: () => void;
};

declare global {
  interface Window {
    jawamiPreview: PreviewApi;
  }
}

export function createPreviewApi(
  databaseFile: PreviewDatabaseFile,
  notifications: PreviewNotifications,
): PreviewApi {
  return {
    setControls: controlsStore.update,
    getOutputs: outputsStore.getState,
    tapReminder: notifications.tapReminder,
    queryDatabase: (sql) => databaseFile.getDatabase().getAllSync(sql),
    executeSql: (sql) => databaseFile.getDatabase().execSync(sql),
    loadSampleProgress() {
      writeSample(databaseFile.getDatabase(), "progress", getPreviewNowMs());
      location.reload();
    },
    clearData() {
      databaseFile.discardDatabase();
      Object.values(STORAGE_KEYS).forEach((key) => localStorage.removeItem(key));
      location.reload();
    },
  };
}
