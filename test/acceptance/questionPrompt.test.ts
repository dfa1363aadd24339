import { pressButtons } from "@/test/actions";
import { getButton, getText, queryButton } from "@/test/queries";
import { buildDueProgress } from "@/test/records";
import { renderApp } from "@/test/renderApp";
import { getSupplication, LONGEST_ID } from "@/test/supplications";

async function openReview(supplicationId, options) {
  await renderApp({ progress: [buildDueProgress(supplicationId)], ...options });
  await pressButtons("1 à réviser");
}

function getLineLimit(supplicationId) {
  return getText(getSupplication(supplicationId).translation_fr).props.numberOfLines;
}

test("a short translation has no line limit and no control", async () => {
  await openReview(1);

  expect(getLineLimit(1)).toBeUndefined();
  expect(queryButton("Voir la suite")).toBeNull();
});

test("a long translation is collapsed to four lines", async () => {
  await openReview(LONGEST_ID);

  expect(getLineLimit(LONGEST_ID)).toBe(4);
  expect(getButton("Voir la suite")).toBeCollapsed();
});

test("the control expands a long translation", async () => {
  await openReview(LONGEST_ID);

  await pressButtons("Voir la suite");

  expect(getLineLimit(LONGEST_ID)).toBeUndefined();
  expect(getButton("Voir moins")).toBeExpanded();
});

test.each([
  ["text size", { settings: { content_font_pt: 40 } }],
  ["system font scale", { settings: { content_font_pt: 20 }, fontScale: 2 }],
])("a large %s collapses a short translation to fewer lines", async (_cause, options) => {
  await openReview(1, options);

  expect(getLineLimit(1)).toBe(3);
});
