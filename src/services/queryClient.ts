import { focusManager, notifyManager, QueryClient } from "@tanstack/react-query";

import type { AppDependencies } from "@/src/types/dependencies";

// The default scheduler is a timer, which would show a write one frame after its tap.
notifyManager.setScheduler(queueMicrotask);

export function createQueryClient(appState: AppDependencies["appState"]): QueryClient {
  focusManager.setEventListener((setFocused) => {
    const subscription = appState.addEventListener("change", (status) =>
      setFocused(status === "active"),
    );
    // Android can recreate the activity, and this listener, after a missed event.
    setFocused(appState.currentState !== "background");
    return () => subscription.remove();
  });

  // Only this app writes the database, and every write updates the cache.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", staleTime: Infinity, gcTime: Infinity, retry: false },
    },
  });
}
