import { screen } from "@testing-library/react-native";

import { catalog } from "@/src/data/catalog";
import { openList, pressButtons } from "@/test/actions";
import { getButton, getListItemTitles, getPageTitle, getText } from "@/test/queries";
import { buildDueProgress, buildList } from "@/test/records";
import { launchApp, renderApp } from "@/test/renderApp";
import { getTitle } from "@/test/supplications";

const STORED_STATE = {
  settings: { last_page: 2 },
  progress: [buildDueProgress(2), buildDueProgress(5)],
  lists: [buildList({ supplicationIds: [5, 7, 2] })],
};

function renumberCatalog(supplications) {
  return supplications.map((supplication, index) => ({ ...supplication, order: index + 1 }));
}

describe("after an update reverses the catalog", () => {
  beforeEach(async () => {
    await renderApp({ ...STORED_STATE, catalog: renumberCatalog([...catalog].reverse()) });
  });

  test("the stored page and the progress follow their ID", () => {
    expect(getPageTitle()).toBe(getTitle(2));
    expect(getText("49 sur 50")).toBeOnTheScreen();
    expect(screen.getByRole("checkbox", { name: "Mémorisée" })).toBeChecked();
  });

  test("a list keeps its entries and their order", async () => {
    await openList("Morning");

    expect(getListItemTitles()).toEqual([5, 7, 2].map(getTitle));
  });
});

describe("after an update removes an entry", () => {
  let device;

  beforeEach(async () => {
    const remainingEntries = catalog.filter(({ id }) => id !== 5);
    device = await renderApp({ ...STORED_STATE, catalog: renumberCatalog(remainingEntries) });
  });

  test("its review is not counted", () => {
    expect(getButton("1 à réviser")).toBeOnTheScreen();
  });

  test("a list shows its other entries", async () => {
    await openList("Morning");

    expect(getListItemTitles()).toEqual([7, 2].map(getTitle));
  });

  test("its progress and list item come back with it, even after a list edit", async () => {
    await openList("Morning");
    await pressButtons(`Options, ${getTitle(2)}`, "Monter");

    await launchApp({ ...device, catalog });
    expect(getButton("2 à réviser")).toBeOnTheScreen();

    await openList("Morning");
    expect(getListItemTitles()).toEqual([5, 2, 7].map(getTitle));
  });
});
