import { catalog } from "@/src/data/catalog";
import { getPunctuatedText } from "@/src/domain/words";
import { readAllProgress } from "@/src/storage/progress";
import { finishTrack, navigateBack, pressButtons, pressImmediately } from "@/test/actions";
import { START_TIME } from "@/test/clock";
import {
  getAnnouncements,
  getButton,
  getHeading,
  getPageTitle,
  getText,
  queryText,
  t,
} from "@/test/queries";
import { buildDueProgress, buildScheduledProgress } from "@/test/records";
import { renderApp } from "@/test/renderApp";
import { getSupplication, getSupplicationWords, getTitle } from "@/test/supplications";

/** Entry 4 has been due for longer than entry 2. */
const PROGRESS = [
  buildDueProgress(2),
  buildDueProgress(4, { stage: 2, due_at: "2026-05-01T09:00:00+02:00" }),
];
const firstItem = getSupplication(4);

async function openReview(progress = PROGRESS, settings = {}) {
  const device = await renderApp({ progress, settings });
  await pressButtons(/^\d+ à réviser$/);
  return device;
}

describe("a hidden item", () => {
  const words = getSupplicationWords(4).map(getPunctuatedText);

  test("is the oldest due one, with its title and translation but no Arabic", async () => {
    await openReview();

    expect(getHeading(firstItem.title_fr)).toBeOnTheScreen();
    expect(getText(firstItem.translation_fr)).toBeOnTheScreen();
    expect(words.filter((word) => queryText(word))).toEqual([]);
  });

  test("reveals and announces one more word at each hint", async () => {
    await openReview();

    await pressButtons("Un indice", "Un indice");

    expect(words.filter((word) => queryText(word))).toEqual(words.slice(0, 2));
    expect(getAnnouncements()).toEqual(words.slice(0, 2));
  });
});

describe("a revealed item", () => {
  test("shows its text and when each grade brings it back", async () => {
    await openReview();

    await pressButtons("Afficher");

    expect(getText(firstItem.text_ar)).toBeOnTheScreen();
    expect(getText("Revient demain")).toBeOnTheScreen();
    expect(getText("Revient dans 7 jours")).toBeOnTheScreen();
  });

  test.each([true, false])("follows show_transliteration = %s", async (isShown) => {
    await openReview(PROGRESS, { show_transliteration: isShown });

    await pressButtons("Afficher");

    expect(queryText(firstItem.transliteration) !== null).toBe(isShown);
  });

  test("plays once, despite repeat and auto-next", async () => {
    const device = await openReview(PROGRESS, { repeat: "all", auto_next: true });
    await pressButtons("Afficher", "Écouter");

    await finishTrack(device);

    expect(device.player).toMatchObject({ playedSources: [4], playing: false });
  });

  test("stops playing when it is graded", async () => {
    const { player } = await openReview();

    await pressButtons("Afficher", "Écouter", "Je savais");

    expect(player.playing).toBe(false);
  });
});

describe("grading", () => {
  test("a double tap grades once and leaves the next item hidden", async () => {
    const { database } = await openReview();
    await pressButtons("Afficher", "Je savais");

    // The second tap lands on the button that replaced the grade button.
    await pressImmediately(getButton("Afficher"));

    expect(readAllProgress(database)).toMatchObject([{ stage: 1 }, { stage: 3 }]);
    expect(getButton("Afficher")).toBeOnTheScreen();
  });

  test("a double tap on Reveal does not grade", async () => {
    const { database } = await openReview();
    await pressButtons("Afficher");

    await pressImmediately(getButton("Je savais"));

    expect(readAllProgress(database)).toEqual(PROGRESS);
  });

  test("Undo restores the last item and its schedule", async () => {
    const { database } = await openReview();
    await pressButtons("Afficher", "J’ai oublié");

    await pressButtons(t("undoGrade"));

    expect(readAllProgress(database)).toEqual(PROGRESS);
    expect(getHeading(firstItem.title_fr)).toBeOnTheScreen();
  });

  test("Undo is also offered on the summary", async () => {
    const { database } = await openReview([PROGRESS[0]]);
    await pressButtons("Afficher", "Je savais");

    await pressButtons(t("undoGrade"));

    expect(readAllProgress(database)).toEqual([PROGRESS[0]]);
  });

  test.each([
    ["the close button", () => pressButtons("Fermer")],
    ["the system's back action", navigateBack],
  ])("leaving by %s keeps the grades given", async (_exit, leaveReview) => {
    await openReview();
    await pressButtons("Afficher", "Je savais");

    await leaveReview();

    expect(getButton("1 à réviser")).toBeOnTheScreen();
  });

  test("ends on a summary with the score and each next review", async () => {
    await openReview();

    await pressButtons("Afficher", "Je savais", "Afficher", "J’ai oublié");

    expect(getText("1/2")).toBeOnTheScreen();
    expect(getText("À réviser demain")).toBeOnTheScreen();
    expect(getText("À réviser dans 7 jours")).toBeOnTheScreen();
    expect(getAnnouncements()).toEqual([t("score", { score: 1, total: 2 })]);
  });
});

test("opening Review pauses playback", async () => {
  const { player } = await renderApp();

  await pressButtons("Écouter", "0 à réviser");

  expect(player.playing).toBe(false);
});

describe("with nothing due", () => {
  test("says how to start when nothing is memorized", async () => {
    await openReview([]);

    expect(getHeading("Rien à réviser aujourd’hui")).toBeOnTheScreen();
    expect(getText(t("nothingMemorized"))).toBeOnTheScreen();
  });

  test("says when the next review is", async () => {
    await openReview([buildScheduledProgress(1, START_TIME.add(3, "day"))]);

    expect(getHeading("Rien à réviser aujourd’hui")).toBeOnTheScreen();
    expect(getText("Prochaine révision : dans 3 jours à 09:00.")).toBeOnTheScreen();
  });

  test("says 'for now' when an item falls due later today", async () => {
    await openReview([buildScheduledProgress(1, START_TIME.add(5, "hour"))]);

    expect(getHeading("Rien à réviser pour l’instant")).toBeOnTheScreen();
    expect(getText("Prochaine révision : aujourd’hui à 14:00.")).toBeOnTheScreen();
  });

  test("offers the lesson of the first entry that is not memorized", async () => {
    await openReview([1, 3].map((id) => buildScheduledProgress(id, START_TIME.add(1, "day"))));

    await pressButtons("Apprendre une invocation");

    expect(getHeading(getTitle(2))).toBeOnTheScreen();
    expect(getText("Passage 1 sur 2")).toBeOnTheScreen();
  });

  test("returns to the Reader when everything is memorized", async () => {
    await openReview(catalog.map(({ id }) => buildScheduledProgress(id, START_TIME.add(1, "day"))));

    await pressButtons("Revenir à la lecture");

    expect(getPageTitle()).toBe(getTitle(1));
  });
});
