import { findSpokenPhraseIndex, findSpokenWordIndex } from "@/src/domain/spokenText";

const createSegment = (start_ms, end_ms) => ({ timing: { start_ms, end_ms } });

test.each([
  [0, null],
  [300, 0],
  [999, 0],
  [1000, null],
  [1700, 1],
  [2500, null],
])("at %i ms the spoken phrase index is %p", (positionMs, expectedIndex) => {
  const supplication = { phrases: [createSegment(300, 1000), createSegment(1700, 2500)] };

  expect(findSpokenPhraseIndex(supplication, positionMs)).toBe(expectedIndex);
});

test.each([
  [299, null],
  [599, 0],
  [600, 1],
  [1000, null],
])("at %i ms the spoken word index is %p", (positionMs, expectedIndex) => {
  const phrase = { words: [createSegment(300, 600), createSegment(600, 1000)] };

  expect(findSpokenWordIndex(phrase, positionMs)).toBe(expectedIndex);
});

test("finds no word in a phrase without word timings", () => {
  expect(findSpokenWordIndex({ words: [{ timing: null }] }, 500)).toBeNull();
});
