import { createReminderService } from "@/src/services/reminder";
import { createSettingsStore } from "@/src/services/settingsStore";
import { failWrites, openPreparedDatabase } from "@/test/database";
import { FakeAppState } from "@/test/fakes/FakeAppState";
import { FakeNotifications } from "@/test/fakes/FakeNotifications";

const CONTENT_BY_LANGUAGE = {
  fr: { title: "Titre", body: "Texte", channelName: "Rappel" },
  ar: { title: "عنوان", body: "نص", channelName: "تذكير" },
};

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

async function startService({ reminder = false, notifications = new FakeNotifications() } = {}) {
  const database = await openPreparedDatabase();
  const settingsStore = createSettingsStore({
    database,
    deviceLanguageCode: "fr",
    firstSupplicationId: 1,
    onWriteError: () => {},
  });
  settingsStore.updateSettings({ reminder });
  const appState = new FakeAppState();
  const onError = jest.fn();
  const service = createReminderService({
    notifications,
    settingsStore,
    appState,
    getContent: () => CONTENT_BY_LANGUAGE[settingsStore.getState().ui_lang],
    onError,
  });
  await flushPromises();

  async function enterForeground() {
    appState.setState("active");
    await flushPromises();
  }
  const getOutcome = () => ({
    reminder: settingsStore.getState().reminder,
    scheduledCount: notifications.getScheduledRequests().length,
    isPermissionDenied: service.store.getState().isPermissionDenied,
  });
  return { service, notifications, settingsStore, database, onError, enterForeground, getOutcome };
}

async function startEnabledService() {
  const context = await startService();
  await context.service.setReminderEnabled(true);
  return context;
}

async function startDeniedService() {
  const context = await startService();
  context.notifications.promptAnswer = "denied";
  await context.service.setReminderEnabled(true);
  return context;
}

const ON = { reminder: true, scheduledCount: 1, isPermissionDenied: false };
const OFF = { reminder: false, scheduledCount: 0, isPermissionDenied: false };
const DENIED = { reminder: false, scheduledCount: 0, isPermissionDenied: true };

describe("scheduling", () => {
  test("schedules one daily 08:00 notification on its channel when switched on", async () => {
    const { notifications } = await startEnabledService();

    const [channelId] = notifications.channels.keys();
    expect(notifications.getScheduledRequests()).toMatchObject([
      {
        content: { title: "Titre", body: "Texte" },
        trigger: { type: "daily", hour: 8, minute: 0, channelId },
      },
    ]);
  });

  test("cancels the notification when switched off", async () => {
    const { service, getOutcome } = await startEnabledService();

    await service.setReminderEnabled(false);

    expect(getOutcome()).toEqual(OFF);
  });

  test("schedules at startup when the stored setting is on", async () => {
    const notifications = new FakeNotifications();
    notifications.permission = "granted";

    const { getOutcome } = await startService({ reminder: true, notifications });

    expect(getOutcome()).toEqual(ON);
  });

  test("replaces the notification on each return to the foreground", async () => {
    const { notifications, enterForeground } = await startEnabledService();
    const [firstRequest] = notifications.getScheduledRequests();

    await enterForeground();

    expect(notifications.getScheduledRequests()).toEqual([firstRequest]);
    expect(notifications.getScheduledRequests()[0]).not.toBe(firstRequest);
  });

  test("translates the notification and its channel after a language change", async () => {
    const { notifications, settingsStore } = await startEnabledService();

    settingsStore.updateSettings({ ui_lang: "ar" });
    await flushPromises();

    expect(notifications.getScheduledRequests()).toMatchObject([{ content: { title: "عنوان" } }]);
    expect([...notifications.channels.values()]).toMatchObject([{ name: "تذكير" }]);
  });

  test.each([
    [[true, false], OFF],
    [[true, false, true], ON],
    [[true, false, true, false], OFF],
  ])("ends in the last state of the quick toggles %j", async (toggles, expectedOutcome) => {
    const { service, getOutcome } = await startService();

    const pendingToggles = [];
    for (const isEnabled of toggles) {
      pendingToggles.push(service.setReminderEnabled(isEnabled));
      await Promise.resolve();
    }
    await Promise.all(pendingToggles);

    expect(getOutcome()).toEqual(expectedOutcome);
  });
});

describe("permission", () => {
  test.each([false, true])("never prompts unasked when the setting is %s", async (reminder) => {
    const { notifications, enterForeground } = await startService({ reminder });

    await enterForeground();

    expect(notifications.promptCount).toBe(0);
  });

  test("turns the setting off when the prompt is denied", async () => {
    const { getOutcome } = await startDeniedService();

    expect(getOutcome()).toEqual(DENIED);
  });

  test("turns the setting off when the permission is revoked in the background", async () => {
    const { notifications, enterForeground, getOutcome } = await startEnabledService();

    notifications.permission = "denied";
    await enterForeground();

    expect(getOutcome()).toEqual(DENIED);
  });

  test("keeps reporting the denial while the permission stays denied", async () => {
    const { enterForeground, getOutcome } = await startDeniedService();

    await enterForeground();

    expect(getOutcome()).toEqual(DENIED);
  });

  test("clears the denial once the system settings grant the permission", async () => {
    const { notifications, enterForeground, getOutcome } = await startDeniedService();

    notifications.permission = "granted";
    await enterForeground();

    expect(getOutcome()).toEqual(OFF);
  });

  test("stays on when the app returns to the foreground during the prompt", async () => {
    const { service, notifications, enterForeground, getOutcome } = await startService();
    let answerPrompt;
    notifications.promptAnswer = new Promise((resolve) => (answerPrompt = resolve));

    void service.setReminderEnabled(true);
    await enterForeground();
    answerPrompt("granted");
    await flushPromises();

    expect(getOutcome()).toEqual(ON);
  });
});

describe("failures", () => {
  test("turns the setting off and reports when the first scheduling fails", async () => {
    const { service, notifications, onError, getOutcome } = await startService();
    notifications.scheduleError = new Error("Scheduling failed");

    await service.setReminderEnabled(true);

    expect(getOutcome()).toEqual(OFF);
    expect(onError).toHaveBeenCalledTimes(1);
  });

  test("keeps the existing reminder and reports when rescheduling fails", async () => {
    const { notifications, onError, enterForeground, getOutcome } = await startEnabledService();
    notifications.scheduleError = new Error("Scheduling failed");

    await enterForeground();

    expect(getOutcome()).toEqual(ON);
    expect(onError).toHaveBeenCalledTimes(1);
  });

  test("schedules nothing when the setting cannot be saved", async () => {
    const { service, database, getOutcome } = await startService();
    failWrites(database, { table: "settings" });

    await service.setReminderEnabled(true);

    expect(getOutcome()).toEqual(OFF);
  });
});

describe("taps", () => {
  test("delivers a tap until the listener unsubscribes", async () => {
    const { service, notifications } = await startEnabledService();
    const listener = jest.fn();
    const unsubscribe = service.subscribeToTaps(listener);

    notifications.tapNotification();
    unsubscribe();
    notifications.tapNotification();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test("delivers a cold-start tap to the first subscription only", async () => {
    const { service, notifications } = await startEnabledService();
    const listener = jest.fn();
    notifications.tapNotification();

    service.subscribeToTaps(listener);
    service.subscribeToTaps(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test("does not repeat a delivered tap for a later subscription", async () => {
    const { service, notifications } = await startEnabledService();
    const laterListener = jest.fn();
    service.subscribeToTaps(() => {});
    notifications.tapNotification();

    service.subscribeToTaps(laterListener);

    expect(laterListener).not.toHaveBeenCalled();
  });
});
