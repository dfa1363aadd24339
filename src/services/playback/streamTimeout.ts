import type { AppDependencies } from "@/src/types/dependencies";

const STREAM_TIMEOUT_MS = 15_000;

type Options = Pick<AppDependencies, "player" | "appState" | "getNowMs"> & { onTimeout(): void };

type StreamTimeout = {
  restart(): void;
  cancel(): void;
  /** Calls `onTimeout` if the deadline has passed. */
  checkDeadline(): void;
};

/**
 * Android suspends JS timers in the background, so the deadline is also checked on every status
 * event and app state change.
 */
export function createStreamTimeout({
  player,
  appState,
  getNowMs,
  onTimeout,
}: Options): StreamTimeout {
  let deadlineMs = Infinity;
  let timer: ReturnType<typeof setTimeout> | undefined;

  player.addListener("playbackStatusUpdate", checkDeadline);
  appState.addEventListener("change", checkDeadline);

  function restart(): void {
    cancel();
    deadlineMs = getNowMs() + STREAM_TIMEOUT_MS;
    timer = setTimeout(handleTimeout, STREAM_TIMEOUT_MS);
  }

  function cancel(): void {
    deadlineMs = Infinity;
    clearTimeout(timer);
  }

  function handleTimeout(): void {
    cancel();
    onTimeout();
  }

  function checkDeadline(): void {
    if (getNowMs() >= deadlineMs) handleTimeout();
  }

  return { restart, cancel, checkDeadline };
}
