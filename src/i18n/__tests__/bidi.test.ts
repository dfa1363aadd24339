import { isolateText, markParagraph } from "@/src/i18n/bidi";

describe("markParagraph", () => {
  test.each([
    ["Matin", "ltr"],
    ["« Élan »", "ltr"],
    ["3 أدعية", "rtl"],
    ["اسم Matin", "rtl"],
  ])("leaves %s unchanged in an %s paragraph", (text, direction) => {
    expect(markParagraph(text, direction)).toBe(text);
  });

  test.each([
    ["Matin صباح", "rtl", "\u200F"],
    ["🌙 الصباح", "ltr", "\u200E"],
    ["0:05", "rtl", "\u200F"],
  ])("prefixes %s with a mark in an %s paragraph", (text, direction, expectedMark) => {
    expect(markParagraph(text, direction)).toBe(expectedMark + text);
  });
});

test("isolateText wraps text in a first-strong isolate", () => {
  expect(isolateText("الصباح")).toBe("\u2068الصباح\u2069");
});
