import type {
  NotificationChannelInput,
  NotificationPermissionsStatus,
  NotificationRequestInput,
  NotificationResponse,
} from "expo-notifications";

import type { NotificationsApi } from "@/src/types/dependencies";

type Permission = "undetermined" | "granted" | "denied";
type ResponseListener = (response: NotificationResponse) => void;

/** expo-notifications with an in-memory schedule, and a user who answers the permission prompt. */
export class FakeNotifications implements NotificationsApi {
  permission: Permission = "undetermined";
  /** The user's answer, which is asked for only while `permission` is "undetermined". */
  promptAnswer: "granted" | "denied" | Promise<"granted" | "denied"> = "granted";
  promptCount = 0;
  /** When set, scheduling rejects with it. */
  scheduleError: Error | null = null;
  readonly channels = new Map<string, NotificationChannelInput>();

  private readonly requestsByIdentifier = new Map<string, NotificationRequestInput>();
  private readonly listeners = new Set<ResponseListener>();
  private lastResponse: NotificationResponse | null = null;

  getScheduledRequests(): NotificationRequestInput[] {
    return [...this.requestsByIdentifier.values()];
  }

  /** Taps the scheduled notification. Before the app subscribes, this is a cold start. */
  tapNotification(): void {
    const [identifier] = this.requestsByIdentifier.keys();
    if (!identifier) throw new Error("No notification is scheduled");
    const response = { notification: { request: { identifier } } } as NotificationResponse;
    this.lastResponse = response;
    this.listeners.forEach((listener) => listener(response));
  }

  setNotificationChannelAsync = async (channelId: string, channel: NotificationChannelInput) => {
    this.channels.set(channelId, channel);
    return null;
  };

  // On Android 13 and later, `granted` stays true when notifications are disabled in the settings.
  getPermissionsAsync = async () =>
    ({
      status: this.permission,
      granted: this.permission !== "undetermined",
    }) as NotificationPermissionsStatus;

  requestPermissionsAsync = async () => {
    // Android 13 and later show the prompt only once a channel exists.
    if (this.permission === "undetermined" && this.channels.size > 0) {
      this.promptCount += 1;
      this.permission = await this.promptAnswer;
    }
    return this.getPermissionsAsync();
  };

  scheduleNotificationAsync = async (request: NotificationRequestInput) => {
    if (this.scheduleError) throw this.scheduleError;
    const identifier = request.identifier ?? `generated-${this.requestsByIdentifier.size}`;
    this.requestsByIdentifier.set(identifier, request);
    return identifier;
  };

  cancelScheduledNotificationAsync = async (identifier: string) => {
    this.requestsByIdentifier.delete(identifier);
  };

  addNotificationResponseReceivedListener = (listener: ResponseListener) => {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  };

  getLastNotificationResponse = () => this.lastResponse;

  clearLastNotificationResponse = () => {
    this.lastResponse = null;
  };
}
