import {
  clampPosition,
  getNextPlaybackRate,
  getNextRepeatMode,
  getPhraseRange,
  getTrackEndAction,
  PLAYBACK_RATES,
} from "../playbackRules";

test("repeat cycles through off, one and all", () => {
  expect(["off", "one", "all"].map(getNextRepeatMode)).toEqual(["one", "all", "off"]);
});

test("the rate cycles upward and wraps to the lowest", () => {
  expect(PLAYBACK_RATES.map(getNextPlaybackRate)).toEqual([0.9, 1, 1.25, 1.5, 0.75]);
});

test.each([
  [-5_000, 0],
  [5_000, 5_000],
  [25_000, 20_000],
])("clampPosition maps %i ms to %i ms in a 20 s track", (positionMs, expectedMs) => {
  expect(clampPosition(positionMs, { startMs: 0, endMs: 20_000 })).toBe(expectedMs);
});

test.each([
  ["off", false, 1, { type: "stop" }],
  ["off", true, 1, { type: "advance", supplicationId: 5 }],
  ["off", true, 2, { type: "stop" }],
  ["one", false, 1, { type: "restart" }],
  ["one", true, 1, { type: "restart" }],
  ["all", false, 1, { type: "advance", supplicationId: 5 }],
  ["all", false, 2, { type: "advance", supplicationId: 2 }],
])(
  "track end with repeat %s, auto_next %s and nextIndex %i",
  (repeat, auto_next, nextIndex, expected) => {
    const queue = { listId: "morning", supplicationIds: [2, 5] };

    expect(getTrackEndAction(queue, nextIndex, { repeat, auto_next })).toEqual(expected);
  },
);

describe("getPhraseRange", () => {
  const createSupplication = (silenceMs) => ({
    id: 7,
    recitation_ms: 5_000,
    phrases: [
      { timing: { start_ms: 300, end_ms: 2_000 } },
      { timing: { start_ms: 2_000 + silenceMs, end_ms: 5_000 } },
    ],
  });

  test.each([
    [700, 2_100],
    [250, 2_050],
    [60, 2_000],
  ])("with %i ms of silence ends at %i ms", (silenceMs, endMs) => {
    expect(getPhraseRange(createSupplication(silenceMs), 0)).toEqual({ startMs: 300, endMs });
  });

  test("ends the last phrase within the recitation", () => {
    expect(getPhraseRange(createSupplication(700), 1)).toEqual({ startMs: 2_700, endMs: 5_000 });
  });

  test("rejects an unknown phraseIndex", () => {
    expect(() => getPhraseRange(createSupplication(700), 2)).toThrow(
      "Unknown phraseIndex 2 for supplicationId 7",
    );
  });
});
