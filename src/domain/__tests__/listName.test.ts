import { MAX_LIST_NAME_LENGTH, parseListName } from "@/src/domain/listName";

test("trims surrounding whitespace", () => {
  expect(parseListName("\u00A0 Matin \r\n")).toEqual({ name: "Matin" });
});

test.each(["أَذْكَار", "Prie\u0300re  du soir", "👨‍👩‍👧", "❤️", `"%{name}"`, "0"])(
  "keeps %s as typed",
  (name) => {
    expect(parseListName(name)).toEqual({ name });
  },
);

test.each([
  ["no character", ""],
  ["whitespace", " \t\n\u00A0"],
  ["bidirectional marks", "\u200F \u200E\u061C"],
  ["zero-width characters", "\u200B\u200D\u2060\uFE0F"],
  ["blank glyphs", "\u2800\u3164"],
])("rejects a name of %s as blank", (_, input) => {
  expect(parseListName(input)).toEqual({ error: "blank" });
});

test("counts code points after trimming", () => {
  const name = "🌙".repeat(MAX_LIST_NAME_LENGTH);

  expect(parseListName(` ${name} `)).toEqual({ name });
});

test("rejects a name of 41 characters", () => {
  expect(parseListName("a".repeat(41))).toEqual({ error: "tooLong" });
});
