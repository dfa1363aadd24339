import { setImmediate } from "node:timers/promises";

import { act } from "@testing-library/react-native";
import dayjs from "dayjs";

/** The time at which every whole-app test starts: a Monday, in the machine's time zone. */
export const START_TIME = dayjs("2026-05-04T09:00:00");

export function startFakeClock() {
  jest.useFakeTimers({
    now: START_TIME.toDate(),
    doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
  });
}

/** Runs `action`, then every promise callback and render that follows from it. Runs no timer. */
export async function runInAct(action: () => unknown) {
  await act(async () => {
    await action();
    await setImmediate();
  });
}

/** Runs the JS timers. The player's position does not change. */
export async function advanceClockBy(elapsedMs: number) {
  await runInAct(() => jest.advanceTimersByTime(elapsedMs));
}
