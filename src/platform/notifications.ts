import * as Notifications from "expo-notifications";

import type { NotificationsApi } from "@/src/types/dependencies";

/** Returns expo-notifications, set to show the reminder while the app is in the foreground too. */
export function configureNotifications(): NotificationsApi {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return Notifications;
}
