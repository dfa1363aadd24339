import { screen } from "@testing-library/react-native";

import { readLists } from "@/src/storage/lists";
import { readAllProgress } from "@/src/storage/progress";
import { readLatestQuizSessions } from "@/src/storage/quizSessions";
import { dropRow, enterText, openTab, pressButtons, pressRole } from "@/test/actions";
import { failWrites } from "@/test/database";
import {
  getAnnouncements,
  getButton,
  getHeading,
  getListItemTitles,
  getListNames,
  getText,
  t,
} from "@/test/queries";
import { buildDueProgress, buildList, buildQuizSession } from "@/test/records";
import { renderApp } from "@/test/renderApp";
import { getTitle } from "@/test/supplications";

function expectWriteFailureMessage() {
  expect(getText(t("writeFailed"))).toBeOnTheScreen();
  expect(getAnnouncements()).toContain(t("writeFailed"));
}

test("a failed mark leaves the checkbox unchecked", async () => {
  const { database } = await renderApp();
  failWrites(database, { table: "progress" });

  await pressRole("checkbox", "Mémorisée");

  expectWriteFailureMessage();
  expect(screen.getByRole("checkbox", { name: "Mémorisée" })).not.toBeChecked();
});

test("a failed setting leaves its switch as stored", async () => {
  const { database } = await renderApp();
  failWrites(database, { table: "settings" });

  await pressRole("switch", "Traduction");

  expectWriteFailureMessage();
  expect(screen.getByRole("switch", { name: "Traduction" })).toBeChecked();
});

test("a failed language change does not reload", async () => {
  const { database, reloadApp } = await renderApp();
  await openTab("Réglages");
  failWrites(database, { table: "settings" });

  await pressRole("radio", "العربية");

  expectWriteFailureMessage();
  expect(reloadApp).not.toHaveBeenCalled();
});

test("a failed grade stays on the item, which can be graded again", async () => {
  const { database } = await renderApp({ progress: [buildDueProgress(2)] });
  await pressButtons("1 à réviser", "Afficher");
  const restoreWrites = failWrites(database, { table: "progress" });

  await pressButtons("Je savais");
  expectWriteFailureMessage();
  expect(getHeading(getTitle(2))).toBeOnTheScreen();

  restoreWrites();
  await pressButtons("Je savais");
  expect(readAllProgress(database)).toMatchObject([{ stage: 2 }]);
});

describe.each(["progress", "quiz_session"])("a quiz's last grade that fails in %s", (table) => {
  const progress = [buildDueProgress(2)];
  let database;
  let restoreWrites;

  beforeEach(async () => {
    ({ database } = await renderApp({ progress }));
    await openTab("Quiz");
    restoreWrites = failWrites(database, { table });
    await pressButtons("Commencer", "Afficher", "Je savais");
  });

  test("stores neither the grade nor the session", () => {
    expectWriteFailureMessage();
    expect(readAllProgress(database)).toEqual(progress);
    expect(readLatestQuizSessions(database, 5)).toEqual([]);
  });

  test("stores both, once, on retry", async () => {
    restoreWrites();

    await pressButtons("Je savais");

    expect(readAllProgress(database)).toMatchObject([{ stage: 2 }]);
    expect(readLatestQuizSessions(database, 5)).toMatchObject([{ score: 1, total: 1 }]);
  });
});

test("a failed list creation keeps the typed name", async () => {
  const { database } = await renderApp();
  await openTab("Listes");
  await pressButtons("Créer une liste");
  await enterText("Nom de la liste", "Matin");
  failWrites(database, { table: "user_list" });

  await pressButtons("Créer");

  expectWriteFailureMessage();
  expect(screen.getByLabelText("Nom de la liste")).toHaveDisplayValue("Matin");
});

test("an item reorder that fails partway changes nothing", async () => {
  const list = buildList({ supplicationIds: [2, 5, 7] });
  const { database } = await renderApp({ lists: [list] });
  await openTab("Listes");
  await pressButtons(/^Morning/);
  failWrites(database, { table: "list_item", condition: "NEW.supplication_id = 2" });

  await dropRow(0, 2);

  expectWriteFailureMessage();
  expect(getListItemTitles()).toEqual([2, 5, 7].map(getTitle));
  expect(readLists(database)).toEqual([list]);
});

test("a list reorder that fails partway changes nothing", async () => {
  const lists = ["A", "B", "C"].map((name) => buildList({ id: name, name }));
  const { database } = await renderApp({ lists });
  await openTab("Listes");
  failWrites(database, { table: "user_list", condition: "NEW.id = 'C'" });

  await dropRow(0, 2);

  expectWriteFailureMessage();
  expect(getListNames()).toEqual(["A", "B", "C"]);
  expect(readLists(database)).toEqual(lists);
});

test("a reset that fails partway changes nothing", async () => {
  const progress = [buildDueProgress(2)];
  const { database } = await renderApp({ progress, quizSessions: [buildQuizSession()] });
  await openTab("Réglages");
  failWrites(database, { table: "quiz_session" });

  await pressButtons("Réinitialiser la progression", "Réinitialiser");
  expectWriteFailureMessage();

  await pressButtons("Annuler");
  await openTab("Lecture");
  expect(getButton("1 à réviser")).toBeOnTheScreen();
  expect(readAllProgress(database)).toEqual(progress);
});
