import { getDefaultNormalizer, screen, within } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import type { ReactTestInstance } from "react-test-renderer";

import { TRANSLATIONS } from "@/src/i18n/translation";
import type { Word } from "@/src/types/catalog";

import { FakeNativePager } from "./fakes/FakeNativePager";

export type Name = string | RegExp;

const FORMAT_CHARACTERS = /\p{Cf}/gu;
const collapseWhitespace = getDefaultNormalizer();

/** Returns a French interface string. Tests spell out short labels and look sentences up by key. */
export const { t } = TRANSLATIONS.fr;

function normalizeText(text: string) {
  return collapseWhitespace(text.replace(FORMAT_CHARACTERS, ""));
}

export function getButton(name: Name) {
  return screen.getByRole("button", { name });
}

export function queryButton(name: Name) {
  return screen.queryByRole("button", { name });
}

export function getHeading(name: Name) {
  return screen.getByRole("heading", { name });
}

/** Ignores the invisible direction marks, isolates and word joiners. */
export function getText(text: Name) {
  return screen.getByText(text, { normalizer: normalizeText });
}

export function queryText(text: Name) {
  return screen.queryByText(text, { normalizer: normalizeText });
}

/** Returns the labels of the elements with `role` whose label matches `pattern`, in order. */
export function getLabels(role: string, pattern: RegExp) {
  return screen
    .queryAllByRole(role)
    .map(({ props }) => props["aria-label"] ?? props.accessibilityLabel ?? "")
    .filter((label) => pattern.test(label));
}

/** Returns the title of each row of the open list, in order. */
export function getListItemTitles() {
  return getLabels("button", /^Options, /).map((label) => label.replace(/^Options, /, ""));
}

/** Returns the name of each row of the Lists tab, in order. */
export function getListNames() {
  return getListItemTitles().map((label) => label.replace(/, [^,]+$/, ""));
}

/** Returns the word of `words` that belongs in the current gap. */
export function getGapAnswer(words: readonly Word[]) {
  const label = screen.getByLabelText(/\(Mot à trouver\)/).props["aria-label"];
  const [textBeforeGap] = label.split("(Mot à trouver)");
  return words[textBeforeGap.split(" ").length - 1].text_ar;
}

/** Returns the scroll view that contains `element`. */
export function getScrollView(element: ReactTestInstance): ReactTestInstance {
  if (!element.parent) throw new Error("element is not inside a scroll view");
  return element.parent.type === "RCTScrollView" ? element.parent : getScrollView(element.parent);
}

export function getMiniPlayer() {
  return screen.getByTestId("mini-player");
}

export function getPager(): FakeNativePager {
  return screen.UNSAFE_getByType(FakeNativePager).instance;
}

/** Returns the title on the page that the native pager shows. Throws if that page is hidden. */
export function getPageTitle() {
  const page = screen.getByTestId("reader-pager").children[getPager().pageIndex];
  return within(page).getByRole("heading").props.children;
}

/** Returns the words that the follow-along text highlights, with their punctuation. */
export function getHighlightedWords() {
  return screen.queryAllByTestId("spoken-word").map((word) => word.props.children);
}

/** Returns what the app has asked the screen reader to speak during this test. */
export function getAnnouncements() {
  const { calls } = jest.mocked(AccessibilityInfo.announceForAccessibility).mock;
  return calls.map(([text]) => text);
}
