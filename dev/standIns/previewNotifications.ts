import { PermissionStatus } from "expo";
import type {
  DailyTriggerInput,
  NotificationPermissionsStatus,
  NotificationResponse,
} from "expo-notifications";

import type { NotificationsApi } from "@/src/types/dependencies";

import { controlsStore, outputsStore, type ScheduledReminder } from "../previewState";
import { getPreviewNowMs } from "./previewClock";

export type PreviewNotifications = NotificationsApi & {
  /** Delivers a tap on the scheduled reminder. Throws when none is scheduled. */
  tapReminder: () => void;
};

const PERMISSION_STATUSES = {
  undetermined: PermissionStatus.UNDETERMINED,
  granted: PermissionStatus.GRANTED,
  denied: PermissionStatus.DENIED,
} as const;

async function getPermissionsAsync(): Promise<NotificationPermissionsStatus> {
  const permission = controlsStore.getState().notificationPermission;
  return {
    status: PERMISSION_STATUSES[permission],
    granted: permission === "granted",
    canAskAgain: permission !== "denied",
    expires: "never",
  };
}

function createResponse({ identifier, title, body }: ScheduledReminder): NotificationResponse {
  const content = { title, body, subtitle: null, data: {}, categoryIdentifier: null, sound: null };
  return {
    actionIdentifier: "expo.modules.notifications.actions.DEFAULT",
    notification: { date: getPreviewNowMs(), request: { identifier, content, trigger: null } },
  };
}

/** Takes the permission from the controls and shows the scheduled reminder beside the frame. */
export function createPreviewNotifications(): PreviewNotifications {
  const listeners = new Set<(response: NotificationResponse) => void>();
  let lastResponse: NotificationResponse | null = null;

  return {
    setNotificationChannelAsync: async () => null,
    getPermissionsAsync,
    requestPermissionsAsync() {
      if (controlsStore.getState().notificationPermission === "undetermined") {
        controlsStore.update({ notificationPermission: "granted" });
      }
      return getPermissionsAsync();
    },
    async scheduleNotificationAsync({ identifier = crypto.randomUUID(), content, trigger }) {
      const { hour, minute } = trigger as DailyTriggerInput;
      const title = content.title ?? "";
      const body = content.body ?? "";
      outputsStore.update({ reminder: { identifier, title, body, hour, minute } });
      return identifier;
    },
    cancelScheduledNotificationAsync: async () => outputsStore.update({ reminder: null }),
    addNotificationResponseReceivedListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse() {
      lastResponse = null;
    },
    tapReminder() {
      const { reminder } = outputsStore.getState();
      if (!reminder) throw new Error("No reminder is scheduled");
      const response = createResponse(reminder);
      lastResponse = response;
      listeners.forEach((listener) => listener(response));
    },
  };
}
