import type { Database as SqlJsDatabase, SqlJsStatic } from "sql.js";

import { getDeviceLanguageCode } from "@/src/platform/deviceLanguage";
import { createSettingsStore } from "@/src/services/settingsStore";
import { prepareDatabase } from "@/src/storage/migrations";
import type { Database } from "@/src/types/dependencies";

import { readSeed } from "../previewState";
import { writeSample } from "../sampleData";
import { createSqlJsDatabase } from "../sqlJsDatabase";
import { STORAGE_KEYS } from "../storageKeys";
import { getPreviewNowMs } from "./previewClock";

const SAVE_DELAY_MS = 2000;

export type PreviewDatabaseFile = {
  openDatabase: () => Database;
  /** Returns the connection that the app opened. Throws when none is open. */
  getDatabase: () => Database;
  /** Closes the connection without saving its pending changes. */
  discardDatabase: () => void;
};

function applySeed(database: Database): void {
  const { sample, settings, sql } = readSeed();
  if (!sample && !settings && !sql) return;
  prepareDatabase(database);
  if (sample) writeSample(database, sample, getPreviewNowMs());
  createSettingsStore({
    database,
    deviceLanguageCode: getDeviceLanguageCode(),
    firstSupplicationId: 1,
    onWriteError() {
      throw new Error(`Invalid seed.settings: ${JSON.stringify(settings)}`);
    },
  }).updateSettings(settings ?? {});
  if (sql) database.execSync(sql);
}

/**
 * Keeps a sql.js database in localStorage. Saving copies the whole file, so it waits until the
 * input has paused or the page is hidden.
 */
export function createPreviewDatabaseFile(sqlJs: SqlJsStatic): PreviewDatabaseFile {
  let connection: SqlJsDatabase | null = null;
  let hasUnsavedChanges = false;
  let saveTimeout: ReturnType<typeof setTimeout> | undefined;

  function saveDatabase(): void {
    if (!connection || !hasUnsavedChanges) return;
    const fileBytes = connection.export();
    // `export` reopens the connection, which resets its pragmas.
    connection.exec("PRAGMA foreign_keys = ON");
    localStorage.setItem(STORAGE_KEYS.database, fileBytes.toBase64());
    hasUnsavedChanges = false;
  }

  function deferSave(): void {
    clearTimeout(saveTimeout);
    saveTimeout = setTimeout(saveDatabase, SAVE_DELAY_MS);
  }

  function discardDatabase(): void {
    connection?.close();
    connection = null;
    hasUnsavedChanges = false;
  }

  function closeDatabase(): void {
    saveDatabase();
    discardDatabase();
  }

  function getDatabase(): Database {
    if (!connection) throw new Error("The database is not open");
    const database = createSqlJsDatabase(connection, () => {
      hasUnsavedChanges = true;
      deferSave();
    });
    return { ...database, closeSync: closeDatabase };
  }

  window.addEventListener("pointerdown", deferSave, { capture: true });
  window.addEventListener("keydown", deferSave, { capture: true });
  window.addEventListener("pagehide", saveDatabase);
  document.addEventListener("visibilitychange", saveDatabase);

  return {
    openDatabase() {
      closeDatabase();
      const storedFile = localStorage.getItem(STORAGE_KEYS.database);
      connection = new sqlJs.Database(storedFile ? Uint8Array.fromBase64(storedFile) : null);
      const database = getDatabase();
      if (!storedFile) applySeed(database);
      return database;
    },
    getDatabase,
    discardDatabase,
  };
}
