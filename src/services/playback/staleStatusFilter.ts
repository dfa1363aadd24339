import type { AudioStatus } from "expo-audio";

const POSITION_TOLERANCE_MS = 100;
/** Bounds the filter when the player never reaches the position, as with an unseekable stream. */
const MAX_STALE_STATUS_COUNT = 10;

type StaleStatusFilter = {
  expectPosition(positionMs: number): void;
  /** Call once per status, in order of arrival. */
  acceptStatus(status: AudioStatus): boolean;
};

export function isStatusAt(status: AudioStatus, positionMs: number): boolean {
  return Math.abs(status.currentTime * 1000 - positionMs) < POSITION_TOLERANCE_MS;
}

/**
 * Status events are asynchronous and do not identify their source, so those emitted before a
 * `replace` or `seekTo` can arrive after it. Both calls emit a status at the new position: the
 * filter rejects every status before that one.
 */
export function createStaleStatusFilter(): StaleStatusFilter {
  let expectedPositionMs = 0;
  let remainingRejectionCount = 0;

  return {
    expectPosition(positionMs: number): void {
      expectedPositionMs = positionMs;
      remainingRejectionCount = MAX_STALE_STATUS_COUNT;
    },

    acceptStatus(status: AudioStatus): boolean {
      const isStale = remainingRejectionCount > 0 && !isStatusAt(status, expectedPositionMs);
      remainingRejectionCount = isStale ? remainingRejectionCount - 1 : 0;
      return !isStale;
    },
  };
}
