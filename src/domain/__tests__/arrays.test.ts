import { moveItem, reorderSubset, shuffleItems } from "@/src/domain/arrays";
import { createSeededRandom } from "@/test/seededRandom";

const ITEMS = Object.freeze(["a", "b", "c"]);

test("shuffleItems produces every permutation and nothing else", () => {
  const random = createSeededRandom(1);

  const permutations = Array.from({ length: 100 }, () => shuffleItems(ITEMS, random).join(""));

  expect(new Set(permutations)).toEqual(new Set(["abc", "acb", "bac", "bca", "cab", "cba"]));
});

test.each([
  [0, 2, "bca"],
  [2, 0, "cab"],
  [1, 1, "abc"],
  [0, -1, "abc"],
  [2, 3, "abc"],
  [-1, 0, "abc"],
])("moveItem from index %i to %i gives %s", (fromIndex, toIndex, expectedOrder) => {
  expect(moveItem(ITEMS, fromIndex, toIndex).join("")).toBe(expectedOrder);
});

test.each([
  ["applies a complete order", "cab", "cab"],
  ["keeps an omitted item at its index", "ca", "cba"],
  ["ignores an unknown value", "xba", "bac"],
  ["ignores a repeated value", "cca", "cba"],
])("reorderSubset %s", (_, orderedSubset, expectedOrder) => {
  expect(reorderSubset(ITEMS, [...orderedSubset]).join("")).toBe(expectedOrder);
});
