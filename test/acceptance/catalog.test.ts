import { catalog } from "@/src/data/catalog";
import { enterText, openList, openTab, pressButtons, pressRole } from "@/test/actions";
import { START_TIME } from "@/test/clock";
import { getHeading, getLabels, getPageTitle, getText, t } from "@/test/queries";
import { buildDueProgress, buildList, buildScheduledProgress } from "@/test/records";
import { renderApp } from "@/test/renderApp";
import { getTitle } from "@/test/supplications";

/** Small enough for the virtualized list to render every row without a native layout. */
const SHORT_CATALOG = catalog.slice(0, 4);
const PROGRESS = [buildDueProgress(2), buildScheduledProgress(3, START_TIME.add(1, "day"))];

async function openIndex(options) {
  await renderApp(options);
  await openTab("Index");
}

const getRowLabels = () => getLabels("button", /^\d+\. /);
const getRowNumbers = () => getRowLabels().map((label) => parseInt(label, 10));

test("a row shows the number, title, status and opening Arabic words", async () => {
  await openIndex({ catalog: SHORT_CATALOG, progress: PROGRESS });

  expect(getRowLabels()).toEqual([
    `1. ${getTitle(1)}, Nouvelle`,
    `2. ${getTitle(2)}, À réviser`,
    `3. ${getTitle(3)}, Mémorisée`,
    `4. ${getTitle(4)}, Nouvelle`,
  ]);
  expect(getText(/^اللَّهُمَّ إِنِّي أَسْأَلُكَ.*…$/)).toBeOnTheScreen();
});

test("shows the memorized count", async () => {
  await openIndex({ catalog: SHORT_CATALOG, progress: PROGRESS });

  expect(getText("2 mémorisées sur 4")).toBeOnTheScreen();
});

test("a row shows a mark made in the Reader after the Index was opened", async () => {
  await openIndex();
  await openTab("Lecture");

  await pressRole("checkbox", "Mémorisée");
  await openTab("Index");

  expect(getRowLabels()[0]).toBe(`1. ${getTitle(1)}, Mémorisée`);
});

test("a tap opens the page in the whole catalog, also while a list is being read", async () => {
  await renderApp({ lists: [buildList({ supplicationIds: [5, 4] })] });
  await openList("Morning");
  await pressButtons(t("readList"));
  await openTab("Index");

  await pressButtons(/^4\. /);

  expect(getPageTitle()).toBe(getTitle(4));
  expect(getText("4 sur 50")).toBeOnTheScreen();
});

describe("filters", () => {
  test.each([
    ["Mémorisées", [2, 3]],
    ["Non mémorisées", [1, 4]],
    ["À réviser", [2]],
  ])("%s shows entries %j", async (filterName, expectedNumbers) => {
    await openIndex({ catalog: SHORT_CATALOG, progress: PROGRESS });

    await pressRole("radio", filterName);

    expect(getRowNumbers()).toEqual(expectedNumbers);
  });

  test.each([
    ["memorized", []],
    ["due", []],
    ["new", SHORT_CATALOG.map(({ id }) => buildDueProgress(id))],
  ])(
    "an empty %s filter has its own state, whose button clears the filter",
    async (filter, progress) => {
      await openIndex({ catalog: SHORT_CATALOG, progress });

      await pressRole("radio", t(`filter_${filter}`));
      expect(getHeading(t(`emptyFilterTitle_${filter}`))).toBeOnTheScreen();

      await pressButtons(t("showAll"));
      expect(getRowNumbers()).toEqual([1, 2, 3, 4]);
    },
  );
});

describe("search", () => {
  test.each([
    ["Arabic without vowels or hamza", "اسالك الهدى والتقى", 2],
    ["French in capitals without accents", "GUIDEE PIETE", 2],
    ["transcription without marks, in any order", "hasanah atina allahumma", 1],
    ["a number", "47", 47],
    ["a number from an Arabic keyboard", "٤٧", 47],
  ])("finds %s", async (_case, query, expectedNumber) => {
    await openIndex();

    await enterText("Rechercher", query);

    expect(getRowNumbers()).toEqual([expectedNumber]);
  });

  test("without results, offers to show all entries", async () => {
    await openIndex({ catalog: SHORT_CATALOG });

    await enterText("Rechercher", "zz.*%[");
    expect(getHeading(t("noResultsTitle"))).toBeOnTheScreen();

    await pressButtons(t("showAll"));
    expect(getRowNumbers()).toEqual([1, 2, 3, 4]);
  });

  test("combines with the filter", async () => {
    await openIndex({ progress: PROGRESS });

    await enterText("Rechercher", "piete");
    await pressRole("radio", "Mémorisées");

    expect(getRowNumbers()).toEqual([2]);
  });

  test("says when the filter hides its results", async () => {
    await openIndex({ progress: PROGRESS });
    await pressRole("radio", "À réviser");

    await enterText("Rechercher", "47");
    expect(getText(t("noResultsInFilterMessage"))).toBeOnTheScreen();

    await pressButtons(t("clearFilter"));
    expect(getRowNumbers()).toEqual([47]);
  });
});
