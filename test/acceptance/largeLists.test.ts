import { fireEvent } from "@testing-library/react-native";

import { catalog } from "@/src/data/catalog";
import { openTab, pressButtons } from "@/test/actions";
import { advanceClockBy, runInAct } from "@/test/clock";
import { createDevice } from "@/test/device";
import { getButton, getListItemTitles, getListNames, getScrollView } from "@/test/queries";
import { buildList } from "@/test/records";
import { launchApp, renderApp } from "@/test/renderApp";
import { getTitle } from "@/test/supplications";

const LIST_COUNT = 200;
const ROW_HEIGHT = 80;
const VIEWPORT = { width: 390, height: 600 };

const lists = Array.from({ length: LIST_COUNT }, (_, index) =>
  buildList({
    id: `list-${index}`,
    name: `List ${index}`,
    supplicationIds: catalog.map(({ id }) => id),
  }),
);

/** Reports a native layout, from which the list renders further rows. */
async function layOutList() {
  const contentSize = { width: VIEWPORT.width, height: getListNames().length * ROW_HEIGHT };
  const scrollView = getScrollView(getButton("List 0, 50 invocations"));
  await runInAct(() => {
    fireEvent(scrollView, "layout", { nativeEvent: { layout: VIEWPORT } });
    fireEvent(scrollView, "contentSizeChange", contentSize.width, contentSize.height);
  });
  await advanceClockBy(100);
}

test("the Lists tab renders 200 lists in batches", async () => {
  await renderApp({ lists });
  await openTab("Listes");
  const initialRowCount = getListNames().length;

  await layOutList();

  expect(getListNames().length).toBeGreaterThan(initialRowCount);
  expect(getListNames().length).toBeLessThan(LIST_COUNT);
});

test("showing 200 lists and opening one takes a single list query", async () => {
  const device = await createDevice({ lists });
  const readSpies = ["getAllSync", "getFirstSync"].map((name) => jest.spyOn(device.database, name));
  await launchApp(device);
  await openTab("Listes");
  await layOutList();

  await pressButtons(`${getListNames().at(-1)}, 50 invocations`);

  const statements = readSpies.flatMap((spy) => spy.mock.calls.map(([statement]) => statement));
  expect(getListItemTitles()[0]).toBe(getTitle(1));
  expect(statements.filter((statement) => /user_list|list_item/.test(statement))).toHaveLength(1);
});
