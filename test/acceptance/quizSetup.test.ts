import { screen } from "@testing-library/react-native";

import { openTab, pressButtons, pressRole } from "@/test/actions";
import { START_TIME } from "@/test/clock";
import { getButton, getHeading, getLabels, getText, queryText, t } from "@/test/queries";
import {
  buildDueProgress,
  buildList,
  buildQuizSession,
  buildScheduledProgress,
} from "@/test/records";
import { renderApp } from "@/test/renderApp";
import { getTitle } from "@/test/supplications";

const PROGRESS = [
  buildDueProgress(2),
  buildScheduledProgress(3, START_TIME.add(2, "day")),
  buildScheduledProgress(4, START_TIME.add(2, "day")),
];

async function openQuizSetup(options) {
  await renderApp(options);
  await openTab("Quiz");
}

test("check 9: with nothing memorized, Start is disabled and the hint is shown", async () => {
  await openQuizSetup();

  expect(screen.getByRole("radio", { name: "Toutes les mémorisées" })).toBeChecked();
  expect(getButton("Commencer")).toBeDisabled();
  expect(getText("Marquez d’abord des invocations comme mémorisées")).toBeOnTheScreen();
});

test.each([
  ["no due item", "À réviser seulement", []],
  ["no list", "Une liste", []],
  ["an empty list", "Une liste", [buildList()]],
])("a scope with %s disables Start and shows the hint", async (_case, scopeName, lists) => {
  await openQuizSetup({ progress: [PROGRESS[1]], lists });
  expect(queryText(t("emptyScopeHint"))).toBeNull();

  await pressRole("radio", scopeName);

  expect(getButton("Commencer")).toBeDisabled();
  expect(getText(t("emptyScopeHint"))).toBeOnTheScreen();
});

test("an empty scope leads to the Reader", async () => {
  await openQuizSetup();

  await pressButtons("Lire");

  expect(screen.getByRole("checkbox", { name: "Mémorisée" })).toBeOnTheScreen();
});

test("shows the memorized count and the size of each scope", async () => {
  await openQuizSetup({ progress: PROGRESS, lists: [buildList({ supplicationIds: [7, 8] })] });

  expect(getText("3 sur 50")).toBeOnTheScreen();
  expect(getLabels("radio", /invocation/)).toEqual([
    "Toutes les mémorisées, 3 invocations",
    "À réviser seulement, 1 invocation",
    expect.stringMatching(/^Une liste, .Morning.\s· 2 invocations$/),
  ]);
});

test("forecasts the reviews of seven days", async () => {
  await openQuizSetup({ progress: PROGRESS });

  expect(getLabels("img", /révision/)).toEqual([
    "aujourd’hui, 1 révision",
    "mardi, aucune révision",
    "mercredi, 2 révisions",
    "jeudi, aucune révision",
    "vendredi, aucune révision",
    "samedi, aucune révision",
    "dimanche, aucune révision",
  ]);
});

test("shows the latest scores", async () => {
  await openQuizSetup({ quizSessions: [buildQuizSession({ started_at: START_TIME.format() })] });

  expect(getText("De mémoire · 4 mai")).toBeOnTheScreen();
  expect(getText("2 sur 3")).toBeOnTheScreen();
});

test("the due scope asks only the due items", async () => {
  await openQuizSetup({ progress: PROGRESS });

  await pressRole("radio", "À réviser seulement");
  await pressButtons("Commencer");

  expect(getHeading(getTitle(2))).toBeOnTheScreen();
  expect(getText("1 sur 1")).toBeOnTheScreen();
});

test("the list scope keeps the chosen list across tabs and asks its items", async () => {
  const evening = buildList({ id: "evening", name: "Evening", supplicationIds: [9] });
  await openQuizSetup({ lists: [buildList({ supplicationIds: [7] }), evening] });

  await pressRole("radio", "Une liste");
  await pressRole("radio", /^Evening,/);
  await openTab("Lecture");
  await openTab("Quiz");
  await pressButtons("Commencer");

  expect(getHeading(getTitle(9))).toBeOnTheScreen();
});
