import { fireEvent, screen, within } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

import { TRANSLATIONS } from "@/src/i18n/translation";
import { AMIRI_LINE_HEIGHT_RATIO, LINE_HEIGHT_RATIOS } from "@/src/theme/typography";
import { openTab, pressButtons } from "@/test/actions";
import { runInAct } from "@/test/clock";
import { getText, queryButton } from "@/test/queries";
import { buildDueProgress, buildList } from "@/test/records";
import { renderApp } from "@/test/renderApp";
import { getSupplication } from "@/test/supplications";

const CONTROL_ROLES = /^(button|checkbox|radio|slider|switch|tab)$/;
const ARABIC_LETTER = /[\u0621-\u064A]/;
const { t } = TRANSLATIONS.ar;

/** Each screen's tab, and the buttons that lead from the tab to the screen. */
const SCREENS = [
  ["Reader", "tabReader", []],
  ["Player", "tabReader", [t("openPlayer")]],
  ["Add to list", "tabReader", [t("addToList")]],
  ["Review", "tabReader", [t("dueCount", { count: 1 })]],
  ["Lesson", "tabReader", [t("learn")]],
  ["Index", "tabIndex", []],
  ["Lists", "tabLists", []],
  ["List", "tabLists", [/^الصباح, /]],
  ["Quiz", "tabQuiz", []],
  ["Settings", "tabSettings", []],
  ["About", "tabSettings", [t("about")]],
];

function getAccessibleName(control) {
  const texts = within(control).queryAllByText(/./);
  return (
    control.props["aria-label"] ??
    control.props.accessibilityLabel ??
    texts.map((text) => text.props.children).join(" ")
  );
}

test.each(SCREENS)("every control of %s has an Arabic name", async (_name, tabKey, buttonNames) => {
  await renderApp({
    deviceLanguageCode: "ar",
    progress: [buildDueProgress(2)],
    lists: [buildList({ name: "الصباح", supplicationIds: [2] })],
  });
  await openTab(t(tabKey));
  await pressButtons(...buttonNames);

  const names = screen.getAllByRole(CONTROL_ROLES).map(getAccessibleName);

  // Each language is named in that language.
  const foreignNames = names.filter((name) => !ARABIC_LETTER.test(name) && name !== "Français");
  expect(foreignNames).toEqual([]);
});

test("a sheet is modal and hides the screen behind it from the screen reader", async () => {
  await renderApp();

  await pressButtons("Ouvrir le lecteur");

  expect(screen.getByLabelText("Lecteur")).toHaveProp("aria-modal", true);
  expect(queryButton("Partager")).toBeNull();
});

test("a screen reader's adjustment of the seek bar seeks", async () => {
  const { player } = await renderApp();
  await pressButtons("Écouter", "Ouvrir le lecteur");
  const seekBar = screen.getByRole("slider", { name: "Position de lecture" });

  await runInAct(() =>
    fireEvent(seekBar, "accessibilityAction", { nativeEvent: { actionName: "increment" } }),
  );

  expect(player.positionMs).toBe(2000);
  expect(seekBar).toHaveAccessibilityValue({ text: "0:02 sur 0:10" });
});

test("text follows the system's font scale", async () => {
  await renderApp({ fontScale: 1.25, settings: { ar_font_pt: 28, content_font_pt: 16 } });

  expect(getText(getSupplication(1).text_ar)).toHaveStyle({ fontSize: 35 });
  expect(getText(getSupplication(1).translation_fr)).toHaveStyle({ fontSize: 20 });
});

test.each([
  ["text_ar", AMIRI_LINE_HEIGHT_RATIO],
  ["translation_fr", LINE_HEIGHT_RATIOS.fr],
])("%s keeps its line-height ratio at a font scale of 2", async (textKey, expectedRatio) => {
  await renderApp({ fontScale: 2 });

  const text = getText(getSupplication(1)[textKey]);

  const { fontSize, lineHeight } = StyleSheet.flatten(text.props.style);
  expect(lineHeight / fontSize).toBeCloseTo(expectedRatio, 1);
  // Android's own scaling would enlarge lineHeight less than fontSize.
  expect(text).toHaveProp("allowFontScaling", false);
});
