/** Longer than the interval between two status events, so that one always falls within it. */
const LOOKAHEAD_MS = 300;

type RangeEndTimer = {
  /** Call on each audible status with the playing time left, which depends on the rate. */
  schedule(remainingMs: number): void;
  cancel(): void;
};

/** Ends a range between two status events: the silence after a phrase can be shorter than that. */
export function createRangeEndTimer(onRangeEnd: () => void): RangeEndTimer {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancel(): void {
    clearTimeout(timer);
  }

  function schedule(remainingMs: number): void {
    cancel();
    if (remainingMs <= 0) onRangeEnd();
    else if (remainingMs <= LOOKAHEAD_MS) timer = setTimeout(onRangeEnd, remainingMs);
  }

  return { schedule, cancel };
}
