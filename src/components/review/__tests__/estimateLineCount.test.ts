import { estimateLineCount } from "@/src/components/review/estimateLineCount";

test.each([
  [20, 1],
  [11, 2],
  [7.2, 4],
])(
  "at lineWidthEm %d the phrase wraps at its spaces into %i lines",
  (lineWidthEm, expectedCount) => {
    expect(estimateLineCount("Ô Allah, accorde-nous un bien ici-bas,", lineWidthEm)).toBe(
      expectedCount,
    );
  },
);
