import { screen } from "@testing-library/react-native";

import { readLists } from "@/src/storage/lists";
import { enterText, openList, openTab, pressButtons } from "@/test/actions";
import { getAnnouncements, getListNames, getText, t } from "@/test/queries";
import { buildList } from "@/test/records";
import { renderApp } from "@/test/renderApp";

async function typeNewListName(name, lists = []) {
  const device = await renderApp({ lists });
  await openTab("Listes");
  await pressButtons("Créer une liste");
  await enterText("Nom de la liste", name);
  return device;
}

function getStoredNames(database) {
  return readLists(database).map((list) => list.name);
}

test.each(["أذكار الصباح", "🌙 Soir 👨‍👩‍👧", `L'aube "1"; --`, "%{name} %{count}", "x".repeat(40)])(
  "stores and shows the name %s as typed",
  async (name) => {
    const { database } = await typeNewListName(name);

    await pressButtons("Créer", "Retour");

    expect(getStoredNames(database)).toEqual([name]);
    expect(getListNames()).toEqual([name]);
  },
);

describe("a name with a placeholder", () => {
  beforeEach(async () => {
    await renderApp({ lists: [buildList({ name: "%{total}", supplicationIds: [2] })] });
    await openTab("Listes");
    await pressButtons("%{total}, 1 invocation");
  });

  test("appears as typed in the Reader", async () => {
    await pressButtons(t("readList"));

    expect(getText("%{total}")).toBeOnTheScreen();
  });

  test("appears as typed in the delete confirmation", async () => {
    await pressButtons("Supprimer la liste");

    expect(getText(/^%\{total\} · 1 invocation/)).toBeOnTheScreen();
  });
});

test("trims the name", async () => {
  const { database } = await typeNewListName("  Soir ");

  await pressButtons("Créer");

  expect(getStoredNames(database)).toEqual(["Soir"]);
});

test("allows a duplicate name", async () => {
  const { database } = await typeNewListName("Morning", [buildList()]);

  await pressButtons("Créer");

  expect(getStoredNames(database)).toEqual(["Morning", "Morning"]);
});

test.each([
  ["blank", "   "],
  ["tooLong", "x".repeat(41)],
])("refuses a %s name with an inline, announced message", async (error, name) => {
  const { database } = await typeNewListName(name);

  await pressButtons("Créer");

  const message = t(`listNameError_${error}`, { max: 40 });
  expect(getText(message)).toBeOnTheScreen();
  expect(getAnnouncements()).toEqual([message]);
  expect(getStoredNames(database)).toEqual([]);
});

test("asks before the backdrop discards a typed name", async () => {
  await typeNewListName("Soir");

  await pressButtons("Fermer");
  expect(getText(t("discardNameQuestion"))).toBeOnTheScreen();
  expect(screen.getByLabelText("Nom de la liste")).toHaveDisplayValue("Soir");

  await pressButtons(t("discard"));
  expect(getText(t("noListsTitle"))).toBeOnTheScreen();
});

test("renames a list", async () => {
  const { database } = await renderApp({ lists: [buildList()] });
  await openList("Morning");
  await pressButtons("Renommer la liste");
  expect(screen.getByLabelText("Nom de la liste")).toHaveDisplayValue("Morning");

  await enterText("Nom de la liste", "Matin");
  await pressButtons("Enregistrer");

  expect(getText("Matin")).toBeOnTheScreen();
  expect(getStoredNames(database)).toEqual(["Matin"]);
});
