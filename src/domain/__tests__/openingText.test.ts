import { getOpeningText } from "@/src/domain/openingText";
import { getSupplication } from "@/test/supplications";

const getOpening = (supplicationId, widthEm) =>
  getOpeningText(getSupplication(supplicationId).phrases, widthEm);

test("returns a text that fits without an ellipsis", () => {
  expect(getOpening(6, 9)).toBe(getSupplication(6).text_ar);
});

test("cuts a longer text between two words", () => {
  expect(getOpening(6, 8)).toBe("اللَّهُمَّ اهْدِنِي…");
});

test("does not cut a phrase before its exception", () => {
  expect(getOpening(22, 11)).toBe("اللَّهُمَّ أَنْتَ رَبِّي…");
});

test("keeps an opening phrase with an exception that exceeds widthEm", () => {
  expect(getOpening(21, 5)).toBe("لَا إِلَهَ إِلَّا اللَّهُ الْعَظِيمُ الْحَلِيمُ…");
});
