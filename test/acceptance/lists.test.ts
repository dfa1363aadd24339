import { screen } from "@testing-library/react-native";

import { readLists } from "@/src/storage/lists";
import { readAllProgress } from "@/src/storage/progress";
import {
  dropRow,
  enterText,
  finishTrack,
  openList,
  openTab,
  pressButtons,
  pressRole,
} from "@/test/actions";
import { getButton, getHeading, getListItemTitles, getListNames, t } from "@/test/queries";
import { buildDueProgress, buildList } from "@/test/records";
import { launchApp, renderApp } from "@/test/renderApp";
import { getTitle } from "@/test/supplications";

const THREE_LISTS = ["A", "B", "C"].map((name) => buildList({ id: name, name }));

async function openMorningList(supplicationIds) {
  const device = await renderApp({ lists: [buildList({ supplicationIds })] });
  await openList("Morning");
  return device;
}

function getStoredItemIds(database) {
  return readLists(database)[0].supplicationIds;
}

test("check 10: a list reordered to 2, 5 plays so, and deleting it keeps progress", async () => {
  const progress = [buildDueProgress(2), buildDueProgress(5)];
  const device = await renderApp({ progress });
  await openTab("Listes");
  await pressButtons("Créer une liste");
  await enterText("Nom de la liste", "Morning");
  await pressButtons("Créer", "Ajouter des invocations");
  await pressRole("checkbox", /^5\. /);
  await pressRole("checkbox", /^2\. /);
  await pressButtons("Terminé");
  expect(getListItemTitles()).toEqual([5, 2].map(getTitle));

  await dropRow(1, 0);
  await pressButtons(t("playList"));
  await finishTrack(device);
  await finishTrack(device);
  expect(device.player).toMatchObject({ playedSources: [2, 5], playing: false });

  await pressButtons("Supprimer la liste", "Supprimer");
  expect(readLists(device.database)).toEqual([]);
  expect(readAllProgress(device.database)).toEqual(progress);
});

test("without lists, the tab invites to create one", async () => {
  await renderApp();

  await openTab("Listes");

  expect(getHeading("Pas encore de liste — créez-en une")).toBeOnTheScreen();
});

test("an empty list has its own state, with Play and Read disabled", async () => {
  await openMorningList([]);

  expect(getHeading(t("emptyListTitle"))).toBeOnTheScreen();
  expect(getButton(t("playList"))).toBeDisabled();
  expect(getButton(t("readList"))).toBeDisabled();
});

describe("deleting", () => {
  test("Cancel keeps the list", async () => {
    const { database } = await openMorningList([2]);

    await pressButtons("Supprimer la liste", "Annuler");

    expect(readLists(database)).toHaveLength(1);
  });

  test("returns from the list to the remaining lists", async () => {
    await renderApp({ lists: THREE_LISTS });
    await openList("B");

    await pressButtons("Supprimer la liste", "Supprimer");

    expect(getListNames()).toEqual(["A", "C"]);
  });
});

describe("adding", () => {
  test("the Reader's sheet adds the page to a list and removes it again", async () => {
    const { database } = await renderApp({ lists: [buildList({ supplicationIds: [5] })] });
    await pressButtons("Ajouter à une liste");

    await pressRole("checkbox", /^Morning,/);
    expect(getStoredItemIds(database)).toEqual([5, 1]);

    await pressRole("checkbox", /^Morning,/);
    expect(getStoredItemIds(database)).toEqual([5]);
  });

  test("the Reader's sheet creates a list that holds the page", async () => {
    await renderApp();
    await pressButtons("Ajouter à une liste", "Nouvelle liste");

    await enterText("Nom de la liste", "Soir");
    await pressButtons("Créer");

    expect(screen.getByRole("checkbox", { name: "Soir, 1 invocation" })).toBeChecked();
  });

  test("the picker finds an entry by search", async () => {
    await openMorningList([2]);
    await pressButtons("Ajouter des invocations");

    await enterText("Rechercher", "istikhara");
    await pressRole("checkbox", /^26\. /);
    await pressButtons("Terminé");

    expect(getListItemTitles()).toEqual([2, 26].map(getTitle));
  });
});

describe("removing an item", () => {
  let database;

  beforeEach(async () => {
    ({ database } = await openMorningList([2, 5, 7]));
    await pressButtons(`Options, ${getTitle(5)}`, "Retirer de la liste");
  });

  test("removes its row", () => {
    expect(getListItemTitles()).toEqual([2, 7].map(getTitle));
  });

  test("offers Undo, which restores it at its index", async () => {
    await pressButtons("Annuler");

    expect(getListItemTitles()).toEqual([2, 5, 7].map(getTitle));
    expect(getStoredItemIds(database)).toEqual([2, 5, 7]);
  });
});

describe("reordering", () => {
  test.each([
    ["Monter", [5, 2, 7]],
    ["Descendre", [2, 7, 5]],
  ])("%s moves an item", async (optionName, expectedIds) => {
    await openMorningList([2, 5, 7]);

    await pressButtons(`Options, ${getTitle(5)}`, optionName);

    expect(getListItemTitles()).toEqual(expectedIds.map(getTitle));
  });

  test.each([
    ["Monter", ["B", "A", "C"]],
    ["Descendre", ["A", "C", "B"]],
  ])("%s moves a list", async (optionName, expectedNames) => {
    await renderApp({ lists: THREE_LISTS });
    await openTab("Listes");

    await pressButtons(/^Options, B/, optionName);

    expect(getListNames()).toEqual(expectedNames);
  });

  test("the only item can move neither up nor down", async () => {
    await openMorningList([2]);

    await pressButtons(`Options, ${getTitle(2)}`);

    expect(getButton("Monter")).toBeDisabled();
    expect(getButton("Descendre")).toBeDisabled();
  });

  test("a drag swaps entries 1 and 11", async () => {
    await openMorningList([1, 11]);

    await dropRow(0, 1);

    expect(getListItemTitles()).toEqual([11, 1].map(getTitle));
  });

  test("a dragged list keeps its index after a restart", async () => {
    const device = await renderApp({ lists: THREE_LISTS });
    await openTab("Listes");

    await dropRow(2, 0);
    await launchApp(device);
    await openTab("Listes");

    expect(getListNames()).toEqual(["C", "A", "B"]);
  });
});
