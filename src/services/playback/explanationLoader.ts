import type { AppDependencies } from "@/src/types/dependencies";

import { createStreamTimeout } from "./streamTimeout";

export type ExplanationFailure = "offline" | "error";

type Options = Pick<AppDependencies, "player" | "explanationSource" | "appState" | "getNowMs"> & {
  onFailure(failure: ExplanationFailure): void;
};

type LoadRequest = {
  url: string;
  /** Called just before the stream replaces the player's source. */
  onOnline(): void;
  onReady(): void;
};

type ExplanationLoader = {
  /** Cancels the previous request. A cancelled request calls none of its callbacks. */
  load(request: LoadRequest): Promise<void>;
  /** Reports an error unless it is called again, or `cancel` is, within the timeout. */
  restartStallTimeout(): void;
  cancel(): void;
};

export function createExplanationLoader(options: Options): ExplanationLoader {
  const { explanationSource } = options;
  const timeout = createStreamTimeout({ ...options, onTimeout: () => reportFailure("error") });
  let activeRequest: LoadRequest | null = null;

  function cancel(): void {
    activeRequest = null;
    timeout.cancel();
  }

  function reportFailure(failure: ExplanationFailure): void {
    cancel();
    options.onFailure(failure);
  }

  function isActive(request: LoadRequest): boolean {
    timeout.checkDeadline();
    return activeRequest === request;
  }

  async function load(request: LoadRequest): Promise<void> {
    activeRequest = request;
    timeout.restart();
    try {
      const isOnline = await explanationSource.isOnline();
      if (!isActive(request)) return;
      if (!isOnline) {
        reportFailure("offline");
        return;
      }
      request.onOnline();
      await explanationSource.load(request.url);
      if (!isActive(request)) return;
      cancel();
      request.onReady();
    } catch {
      if (activeRequest === request) reportFailure("error");
    }
  }

  return { load, restartStallTimeout: timeout.restart, cancel };
}
