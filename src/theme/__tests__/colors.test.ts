import { COLORS, getMaskBorderColor, HEADER_COLORS, TOPIC_COLORS } from "@/src/theme/colors";

/** WCAG 2 level AA for text of normal size. */
const MIN_CONTRAST_RATIO = 4.5;

/** Returns the RGB channels, from 0 to 1, of `#RRGGBB[AA]` layers listed from top to bottom. */
function compositeLayers([topLayer, ...lowerLayers]) {
  const [red, green, blue, alpha = 1] = topLayer
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255);
  if (alpha === 1) return [red, green, blue];
  const backdrop = compositeLayers(lowerLayers);
  return [red, green, blue].map(
    (channel, index) => channel * alpha + backdrop[index] * (1 - alpha),
  );
}

function calculateLuminance(layers) {
  const [red, green, blue] = compositeLayers(layers).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(textColor, ...backgroundLayers) {
  const luminances = [[textColor, ...backgroundLayers], backgroundLayers].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Each of `pairs` is a text color followed by its background layers. */
function findLowContrastPairs(pairs) {
  return pairs.filter((pair) => !(calculateContrastRatio(...pair) >= MIN_CONTRAST_RATIO));
}

test("the contrast calculation gives WCAG's reference values", () => {
  expect(calculateContrastRatio("#000000", "#FFFFFF")).toBeCloseTo(21);
  expect(calculateContrastRatio("#777777", "#FFFFFF")).toBeCloseTo(4.48);
  expect(calculateContrastRatio("#00000088", "#FFFFFF")).toBeCloseTo(4.48);
});

describe.each(["light", "dark"])("in the %s theme", (colorScheme) => {
  const colors = COLORS[colorScheme];

  test.each([
    ["text", ["background", "surface", "surfaceMuted"]],
    ["textMuted", ["background", "surface", "surfaceMuted"]],
    ["primary", ["background", "surface", "primaryContainer"]],
    ["danger", ["background", "surface", "dangerContainer"]],
    ["due", ["dueContainer"]],
    ["onPrimary", ["primary"]],
    // The message bar inverts the theme.
    ["background", ["text"]],
    ["primaryContainer", ["text"]],
  ])("%s is readable on %j", (textName, backgroundNames) => {
    const pairs = backgroundNames.map((name) => [colors[textName], colors[name]]);

    expect(findLowContrastPairs(pairs)).toEqual([]);
  });

  test("the outline of a hidden word has the 3:1 contrast of a control", () => {
    expect(calculateContrastRatio(getMaskBorderColor(colors), colors.surface)).toBeGreaterThan(3);
  });

  test.each(Object.keys(TOPIC_COLORS))("the accent of %s is readable", (topic) => {
    const { accent, container } = TOPIC_COLORS[topic][colorScheme];
    const pairs = [container, colors.surface, colors.background].map((color) => [accent, color]);

    expect(findLowContrastPairs(pairs)).toEqual([]);
  });
});

test.each(Object.keys(TOPIC_COLORS))("text on the header of %s is readable", (topic) => {
  const { headerBackground } = TOPIC_COLORS[topic];
  const { text, textMuted, gold, raised, recessed } = HEADER_COLORS;

  expect(
    findLowContrastPairs([
      [text, headerBackground],
      [textMuted, headerBackground],
      [gold, headerBackground],
      [text, raised, headerBackground],
      [text, recessed, headerBackground],
      [gold, recessed, headerBackground],
    ]),
  ).toEqual([]);
});

test("the due badge is readable", () => {
  expect(findLowContrastPairs([[HEADER_COLORS.onGold, HEADER_COLORS.gold]])).toEqual([]);
});
