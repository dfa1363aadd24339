import { screen } from "@testing-library/react-native";

import { playFor, pressButtons, swipePage } from "@/test/actions";
import { getMiniPlayer, getPager, getPageTitle, getText } from "@/test/queries";
import { launchApp, renderApp } from "@/test/renderApp";
import { getSupplication, getTitle } from "@/test/supplications";

function getRenderedTitles() {
  return screen
    .getAllByRole("heading", { includeHiddenElements: true })
    .map((heading) => heading.props.children);
}

describe.each([
  { language: "fr", forward: "left", backward: "right" },
  { language: "ar", forward: "right", backward: "left" },
])("in language $language", ({ language, forward, backward }) => {
  const getLocalizedTitle = (id) => getSupplication(id)[`title_${language}`];

  test(`check 2: a swipe ${forward} shows the next page, which a restart reopens`, async () => {
    const device = await renderApp({ deviceLanguageCode: language });

    await swipePage(forward);
    expect(getPageTitle()).toBe(getLocalizedTitle(2));

    await launchApp(device);
    expect(getPageTitle()).toBe(getLocalizedTitle(2));
  });

  test(`a swipe ${backward} shows the previous page`, async () => {
    await renderApp({ deviceLanguageCode: language, settings: { last_page: 5 } });

    await swipePage(backward);

    expect(getPageTitle()).toBe(getLocalizedTitle(4));
  });
});

test("opens on the stored page without ever showing page 1", async () => {
  await renderApp({ settings: { last_page: 12 } });

  expect(getPager().shownPageIndices).toEqual([11]);
  expect(getText("12 sur 50")).toBeOnTheScreen();
});

test("opens page 1 when the stored page no longer exists", async () => {
  await renderApp({ settings: { last_page: 73 } });

  expect(getPageTitle()).toBe(getTitle(1));
});

test("renders only the visible page and its neighbors", async () => {
  await renderApp({ settings: { last_page: 12 } });
  expect(getRenderedTitles()).toEqual([11, 12, 13].map(getTitle));

  await swipePage("left");

  expect(getRenderedTitles()).toEqual([12, 13, 14].map(getTitle));
});

test("the mini player follows the visible page while nothing has been started", async () => {
  await renderApp();

  await swipePage("left");

  expect(getMiniPlayer()).toHaveTextContent(getTitle(2), { exact: false });
});

test("a swipe does not interrupt playback", async () => {
  const device = await renderApp();
  await pressButtons("Écouter");
  await playFor(device, 500);

  await swipePage("left");
  await playFor(device, 500);

  expect(getPageTitle()).toBe(getTitle(2));
  expect(device.player).toMatchObject({ source: 1, playing: true, positionMs: 1000 });
  expect(getMiniPlayer()).toHaveTextContent(getTitle(1), { exact: false });
});
