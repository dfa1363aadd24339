import dayjs from "dayjs";

import { formatDate, formatPlaybackRate, formatRelativeDay, formatSource } from "@/src/i18n/format";
import { TRANSLATIONS } from "@/src/i18n/translation";

const { ar, fr } = TRANSLATIONS;

describe("formatSource", () => {
  const source = { book_number: 1468, collection_ar: "مسلم", grader_ar: "مسلم", grade: "sahih" };

  test("names a collector who is also the grader once", () => {
    expect(formatSource(source, ar).match(/مسلم/g)).toHaveLength(1);
  });

  test("names another grader", () => {
    expect(formatSource({ ...source, grader_ar: "الألباني" }, ar)).toContain("صحّحه الألباني");
  });
});

test.each([
  [-2, "aujourd’hui", "اليوم"],
  [0, "aujourd’hui", "اليوم"],
  [1, "demain", "غدًا"],
  [2, "dans 2 jours", "بعد يومين"],
  [7, "dans 7 jours", "بعد 7 أيام"],
  [14, "dans 14 jours", "بعد 14 يومًا"],
])("formatRelativeDay formats dayCount %i", (dayCount, frenchText, arabicText) => {
  expect(formatRelativeDay(dayCount, fr)).toBe(frenchText);
  expect(formatRelativeDay(dayCount, ar)).toBe(arabicText);
});

test("formatPlaybackRate uses the language's decimal separator", () => {
  expect([fr, ar].map((language) => formatPlaybackRate(0.75, language))).toEqual([
    "0,75×",
    "0.75×",
  ]);
});

test("formatDate uses the language's month names and Latin digits", () => {
  const date = dayjs("2026-05-04T09:00:00");

  expect([fr, ar].map((language) => formatDate(date, "D MMM", language))).toEqual([
    "4 mai",
    "4 مايو",
  ]);
});

test.each([
  ["dddd", "الاثنين"],
  ["ddd", "اثنين"],
])("formatDate spells the Arabic Monday without a hamza for %s", (pattern, expectedText) => {
  expect(formatDate(dayjs("2026-05-04T09:00:00"), pattern, ar)).toBe(expectedText);
});
