import { ar } from "@/src/i18n/ar";
import { fr } from "@/src/i18n/fr";
import { TRANSLATIONS } from "@/src/i18n/translation";

/** Returns each string of `strings` with its key. A plural has one string per form. */
function listStrings(strings) {
  return Object.entries(strings).flatMap(([key, value]) =>
    (typeof value === "string" ? [value] : Object.values(value)).map((text) => ({ key, text })),
  );
}

/** Omits `count`, which a plural form can spell out. */
function getPlaceholders(text) {
  const placeholders = text.match(/%\{\w+\}/g) ?? [];
  return placeholders.filter((placeholder) => placeholder !== "%{count}").sort();
}

const allStrings = [...listStrings(fr), ...listStrings(ar)];

test("both languages have the same keys", () => {
  expect(Object.keys(ar).sort()).toEqual(Object.keys(fr).sort());
});

test("every form of a key has the same placeholders in both languages", () => {
  const expectedByKey = new Map(
    listStrings(fr).map(({ key, text }) => [key, getPlaceholders(text)]),
  );

  const mismatches = allStrings.filter(
    ({ key, text }) => getPlaceholders(text).join() !== expectedByKey.get(key).join(),
  );

  expect(mismatches).toEqual([]);
});

test("a string that is not a plural shows count in both languages or in neither", () => {
  const mismatchedKeys = Object.keys(fr).filter(
    (key) =>
      typeof fr[key] === "string" && fr[key].includes("%{count}") !== ar[key].includes("%{count}"),
  );

  expect(mismatchedKeys).toEqual([]);
});

test("no string is blank", () => {
  expect(allStrings.filter(({ text }) => text.trim() === "")).toEqual([]);
});

test("no string contains U+202F, which the interface font lacks", () => {
  expect(allStrings.filter(({ text }) => text.includes("\u202F"))).toEqual([]);
});

test("French double punctuation and guillemets have no breaking space beside them", () => {
  expect(listStrings(fr).filter(({ text }) => / [:;?!»]|« /.test(text))).toEqual([]);
});

test("every Arabic plural has all six forms", () => {
  const pluralKeys = Object.keys(fr).filter((key) => typeof fr[key] !== "string");

  const formLists = new Set(pluralKeys.map((key) => Object.keys(ar[key]).sort().join()));

  expect([...formLists]).toEqual(["few,many,one,other,two,zero"]);
});

test.each([
  [0, "لا أدعية"],
  [1, "دعاء واحد"],
  [2, "دعاءان"],
  [3, "3 أدعية"],
  [10, "10 أدعية"],
  [11, "11 دعاءً"],
  [99, "99 دعاءً"],
  [100, "100 دعاء"],
  [103, "103 أدعية"],
])("Arabic selects the plural form for %i", (count, expectedText) => {
  expect(TRANSLATIONS.ar.t("supplicationCount", { count })).toBe(expectedText);
});

test.each([
  [0, "0 mémorisée sur 50"],
  [1, "1 mémorisée sur 50"],
  [2, "2 mémorisées sur 50"],
])("French selects the plural form for %i", (count, expectedText) => {
  expect(TRANSLATIONS.fr.t("memorizedOfTotal", { count, total: 50 })).toBe(expectedText);
});
