import { getOpeningText } from "@/src/domain/openingText";
import { getSupplication } from "@/test/supplications";

const getOpening = (supplicationId, maxLength) =>
  getOpeningText(getSupplication(supplicationId).phrases, maxLength);

test("returns a text that fits without an ellipsis", () => {
  expect(getOpening(6, 18)).toBe(getSupplication(6).text_ar);
});

test("cuts a longer text between two words", () => {
  expect(getOpening(6, 17)).toBe("اللَّهُمَّ اهْدِنِي…");
});

test("does not cut a phrase before its exception", () => {
  expect(getOpening(22, 24)).toBe("اللَّهُمَّ أَنْتَ رَبِّي…");
});

test("keeps an opening phrase with an exception that exceeds maxLength", () => {
  expect(getOpening(21, 7)).toBe("لَا إِلَهَ إِلَّا اللَّهُ الْعَظِيمُ الْحَلِيمُ…");
});
