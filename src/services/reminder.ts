import type {
  AndroidImportance,
  NotificationResponse,
  SchedulableTriggerInputTypes,
} from "expo-notifications";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { AppDependencies, NotificationsApi } from "@/src/types/dependencies";

import type { SettingsStore } from "./settingsStore";

/** Scheduling under an existing identifier replaces that notification, so only one ever exists. */
const REMINDER_ID = "daily-review";
const CHANNEL_ID = "review-reminder";
const REMINDER_HOUR = 8;
// Importing the enums' values would load the native modules that `notifications` abstracts.
const DAILY_TRIGGER = "daily" as SchedulableTriggerInputTypes.DAILY;
const DEFAULT_IMPORTANCE: AndroidImportance.DEFAULT = 5;

type ReminderState = { isPermissionDenied: boolean };

type ReminderOptions = {
  notifications: NotificationsApi;
  settingsStore: SettingsStore;
  appState: AppDependencies["appState"];
  /** Returns the text in the current interface language. */
  getContent: () => { title: string; body: string; channelName: string };
  onError: () => void;
};

export type ReminderService = {
  store: Pick<StoreApi<ReminderState>, "getState" | "getInitialState" | "subscribe">;
  /** Saves the setting at once and resolves when the system's schedule matches it. */
  setReminderEnabled: (isEnabled: boolean) => Promise<void>;
  /** Calls `listener` on each tap, including one that launched the app. Returns an unsubscriber. */
  subscribeToTaps: (listener: () => void) => () => void;
};

/** Keeps the system's daily notification in step with the setting, language and permission. */
export function createReminderService({
  notifications,
  settingsStore,
  appState,
  getContent,
  onError,
}: ReminderOptions): ReminderService {
  const store = createStore<ReminderState>(() => ({ isPermissionDenied: false }));
  let lastSynchronization = Promise.resolve();
  /** True from switching the reminder on until the permission request for it starts. */
  let shouldRequestPermission = false;

  const isReminderEnabled = (): boolean => settingsStore.getState().reminder;

  async function checkPermission(shouldRequest: boolean): Promise<boolean> {
    const { status } = shouldRequest
      ? await notifications.requestPermissionsAsync()
      : await notifications.getPermissionsAsync();
    // The `granted` field ignores notifications that are disabled in Android's settings.
    return status === "granted";
  }

  async function scheduleReminder(shouldRequest: boolean): Promise<void> {
    const { title, body, channelName } = getContent();
    // Android 13 shows the permission prompt only once a channel exists.
    await notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: DEFAULT_IMPORTANCE,
    });
    if (await checkPermission(shouldRequest)) {
      await notifications.scheduleNotificationAsync({
        identifier: REMINDER_ID,
        content: { title, body, sound: true },
        trigger: { type: DAILY_TRIGGER, hour: REMINDER_HOUR, minute: 0, channelId: CHANNEL_ID },
      });
    } else if (isReminderEnabled() && !shouldRequestPermission) {
      store.setState({ isPermissionDenied: true });
      settingsStore.updateSettings({ reminder: false });
      await notifications.cancelScheduledNotificationAsync(REMINDER_ID);
    }
  }

  async function cancelReminder(): Promise<void> {
    await notifications.cancelScheduledNotificationAsync(REMINDER_ID);
    if (store.getState().isPermissionDenied && (await checkPermission(false))) {
      store.setState({ isPermissionDenied: false });
    }
  }

  async function synchronizeReminder(): Promise<void> {
    const wasJustEnabled = shouldRequestPermission;
    shouldRequestPermission = false;
    try {
      await (isReminderEnabled() ? scheduleReminder(wasJustEnabled) : cancelReminder());
    } catch {
      // After a failed rescheduling the previous notification still exists, so the setting stays.
      if (wasJustEnabled) settingsStore.updateSettings({ reminder: false });
      onError();
    }
  }

  /** Runs synchronizations one at a time, so that the last one sees the final setting. */
  function enqueueSynchronization(): Promise<void> {
    lastSynchronization = lastSynchronization.then(synchronizeReminder);
    return lastSynchronization;
  }

  // The time zone and the permission can change while the app is in the background.
  appState.addEventListener("change", (status) => {
    if (status === "active") void enqueueSynchronization();
  });
  settingsStore.subscribe((settings, previousSettings) => {
    if (settings.ui_lang !== previousSettings.ui_lang) void enqueueSynchronization();
  });
  void enqueueSynchronization();

  return {
    store,
    async setReminderEnabled(isEnabled) {
      if (!settingsStore.updateSettings({ reminder: isEnabled })) return;
      shouldRequestPermission = isEnabled;
      store.setState({ isPermissionDenied: false });
      await enqueueSynchronization();
    },
    subscribeToTaps(listener) {
      function handleResponse(response: NotificationResponse | null): void {
        if (response?.notification.request.identifier !== REMINDER_ID) return;
        notifications.clearLastNotificationResponse();
        listener();
      }
      const subscription = notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
