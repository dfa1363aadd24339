import { STORAGE_KEYS } from "@/dev/storageKeys";

import type { AppDriver } from "../support/AppDriver";
import { failRequests } from "../support/explanations";
import { rejectInserts } from "../support/seeds";
import type { Scene } from "./scene";
import { toggleReminder } from "./settings";

/** Makes the stand-ins for sharing and notifications reject, because they write the outputs key. */
async function rejectDeviceOutputs(app: AppDriver): Promise<void> {
  await app.page.evaluate((outputsKey) => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function setItemOrThrow(key, value): void {
      if (key === outputsKey) throw new Error(`Rejected write to key: ${key}`);
      setItem.call(this, key, value);
    };
  }, STORAGE_KEYS.outputs);
}

export const FAILURE_SCENES: Scene[] = [
  {
    name: "failure-database",
    isScreen: true,
    seed: { sql: "DROP TABLE settings" },
    getTarget: (app) => app.getText("databaseFailedTitle"),
  },
  {
    name: "failure-newer-database",
    seed: { sql: "PRAGMA user_version = 99" },
    getTarget: (app) => app.getText("newerDatabaseTitle"),
  },
  {
    name: "failure-render",
    // The Quiz tab reads this table when it is preloaded.
    seed: { sql: "DROP TABLE quiz_session" },
    expectedError: /no such table: quiz_session/,
    getTarget: (app) => app.getText("renderFailedTitle"),
  },
  {
    name: "failure-write",
    seed: { sql: rejectInserts("progress") },
    arrange: (app) => app.getByRole("checkbox", "memorized").click(),
    getTarget: (app) => app.getText("writeFailed"),
  },
  {
    name: "failure-playback",
    async arrange(app) {
      await failRequests(app, "**/*.m4a");
      await app.pressButton("play");
    },
    getTarget: (app) => app.getText("playbackFailed"),
  },
  {
    name: "failure-share",
    async arrange(app) {
      await rejectDeviceOutputs(app);
      await app.pressButton("share");
    },
    getTarget: (app) => app.getText("shareFailed"),
  },
  {
    name: "failure-reminder",
    async arrange(app) {
      await rejectDeviceOutputs(app);
      await toggleReminder(app);
    },
    getTarget: (app) => app.getText("reminderFailed"),
  },
];
