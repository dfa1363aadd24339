import { screen } from "@testing-library/react-native";

import { readLatestQuizSessions } from "@/src/storage/quizSessions";
import { readSettings } from "@/src/storage/settings";
import {
  dropRow,
  finishTrack,
  openList,
  openTab,
  playFor,
  pressButtons,
  swipePage,
} from "@/test/actions";
import { getMiniPlayer, getPageTitle, getText, t } from "@/test/queries";
import { buildList, buildQuizSession } from "@/test/records";
import { launchApp, renderApp } from "@/test/renderApp";
import { getTitle } from "@/test/supplications";

async function startList(action, supplicationIds, options = {}) {
  const device = await renderApp({ lists: [buildList({ supplicationIds })], ...options });
  await openList("Morning");
  await pressButtons(t(action));
  return device;
}

describe("Read", () => {
  test("pages through the list in its order, under its name", async () => {
    await startList("readList", [5, 2]);
    expect(getPageTitle()).toBe(getTitle(5));

    await swipePage("left");

    expect(getPageTitle()).toBe(getTitle(2));
    expect(getText("Morning")).toBeOnTheScreen();
    expect(getText("2 sur 2")).toBeOnTheScreen();
  });

  test("can return to the same page in the whole catalog", async () => {
    await startList("readList", [5, 2]);

    await pressButtons(new RegExp(t("leaveList")));

    expect(getPageTitle()).toBe(getTitle(5));
    expect(getText("5 sur 50")).toBeOnTheScreen();
  });

  test("is followed by the same page in the whole catalog after a restart", async () => {
    const device = await startList("readList", [5, 2]);

    await launchApp(device);

    expect(getText("5 sur 50")).toBeOnTheScreen();
  });
});

test("a tap on an item opens its page in the list", async () => {
  await renderApp({ lists: [buildList({ supplicationIds: [5, 2] })] });
  await openList("Morning");

  await pressButtons(getTitle(2));

  expect(getPageTitle()).toBe(getTitle(2));
  expect(getText("2 sur 2")).toBeOnTheScreen();
});

describe("Play", () => {
  test("turns auto-next on", async () => {
    const { database } = await startList("playList", [2, 5]);

    expect(readSettings(database).auto_next).toBe(true);
  });

  test("plays 2, 5, 2 with repeat all", async () => {
    const device = await startList("playList", [2, 5], { settings: { repeat: "all" } });

    await finishTrack(device);
    await finishTrack(device);
    await playFor(device, 100);

    expect(device.player.playedSources).toEqual([2, 5, 2]);
  });
});

describe("while a list plays", () => {
  test("a reorder changes the next track without restarting the current one", async () => {
    const device = await startList("playList", [2, 5, 7]);
    await playFor(device, 500);

    await dropRow(2, 1);
    expect(device.player).toMatchObject({ source: 2, playing: true, positionMs: 500 });

    await finishTrack(device);
    expect(device.player.source).toBe(7);
  });

  test("a removed current item plays to its end and is followed by the next", async () => {
    const device = await startList("playList", [2, 5, 7]);

    await pressButtons(`Options, ${getTitle(2)}`, "Retirer de la liste");
    await finishTrack(device);
    await playFor(device, 100);

    expect(device.player.playedSources).toEqual([2, 5]);
  });

  test("deleting it returns to the catalog and keeps past scores", async () => {
    const quizSessions = [buildQuizSession({ scope: "list", list_id: "morning" })];
    const { database } = await startList("playList", [5, 2], { quizSessions });

    await pressButtons("Supprimer la liste", "Supprimer");
    await openTab("Lecture");

    expect(getText("5 sur 50")).toBeOnTheScreen();
    expect(readLatestQuizSessions(database, 5)).toMatchObject([{ list_id: null, score: 2 }]);
  });
});

test('Play turns repeat "one" off, so that the list advances', async () => {
  const { database } = await startList("playList", [2, 5], { settings: { repeat: "one" } });

  expect(readSettings(database).repeat).toBe("off");
});

test("Play marks the row that is playing", async () => {
  await startList("playList", [2, 5]);

  expect(screen.getByLabelText(getTitle(2))).toHaveTextContent(t("nowPlaying"), { exact: false });
});

test("the mini player shows no list position for a track outside the list", async () => {
  await renderApp({ lists: [buildList({ supplicationIds: [2, 5] })] });
  await pressButtons("Écouter");
  await openList("Morning");

  await pressButtons(t("readList"));

  expect(getMiniPlayer()).not.toHaveTextContent(/Morning/);
});
