import { catalog } from "@/src/data/catalog";
import { createCatalogIndex } from "@/src/domain/catalogIndex";

const [first, , third] = catalog;
const index = createCatalogIndex([third, first]);

test("finds an entry by its ID, not by its index", () => {
  expect(index.getSupplication(1)).toBe(first);
});

test("takes the first entry from the catalog's order", () => {
  expect(index.firstSupplication).toBe(third);
});

test("tells which IDs exist", () => {
  expect([1, 2, 3].filter(index.hasSupplication)).toEqual([1, 3]);
});

test("names an unknown ID in its error", () => {
  expect(() => index.getSupplication(73)).toThrow("Unknown supplicationId: 73");
});

test.each(["getSearchIndex", "getWordPool"])("%s builds its result once", (getterName) => {
  expect(index[getterName]()).toBe(index[getterName]());
});

test("reads no text before the search index or the word pool is used", () => {
  const readPhrases = jest.fn(() => first.phrases);
  const supplication = Object.defineProperty({ ...first }, "phrases", { get: readPhrases });

  const { getWordPool } = createCatalogIndex([supplication]);
  expect(readPhrases).not.toHaveBeenCalled();

  getWordPool();
  expect(readPhrases).toHaveBeenCalled();
});
