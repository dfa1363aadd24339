import { screen, within } from "@testing-library/react-native";

import { readAllProgress } from "@/src/storage/progress";
import { readLatestQuizSessions } from "@/src/storage/quizSessions";
import { COLORS } from "@/src/theme/colors";
import { fillGaps, navigateBack, openTab, pressButtons, pressRole } from "@/test/actions";
import {
  getAnnouncements,
  getButton,
  getGapAnswer,
  getHeading,
  getLabels,
  getText,
  queryText,
  t,
} from "@/test/queries";
import { buildDueProgress, buildList } from "@/test/records";
import { renderApp } from "@/test/renderApp";
import {
  getSupplication,
  getSupplicationWords,
  getTitle,
  LONGEST_ID,
  SHORTEST_ID,
} from "@/test/supplications";

async function startQuiz(modeName, memorizedIds) {
  const device = await renderApp({ progress: memorizedIds.map((id) => buildDueProgress(id)) });
  await openTab("Quiz");
  await pressRole("radio", modeName);
  await pressButtons("Commencer");
  return device;
}

function getStages(database) {
  return readAllProgress(database).map((progress) => progress.stage);
}

describe("in recall mode", () => {
  test("a question shows the title and translation with the Arabic hidden", async () => {
    await startQuiz("De mémoire", [2]);

    expect(getHeading(getTitle(2))).toBeOnTheScreen();
    expect(getText(getSupplication(2).translation_fr)).toBeOnTheScreen();
    expect(queryText(/[\u0621-\u064A]/)).toBeNull();
  });

  test("asks each item once, in shuffled order", async () => {
    const memorizedIds = [1, 2, 3, 4, 6];
    await startQuiz("De mémoire", memorizedIds);
    const askedTitles = [];

    while (askedTitles.length < memorizedIds.length) {
      askedTitles.push(screen.getByRole("heading").props.children);
      await pressButtons("Afficher", "Je savais");
    }

    const catalogTitles = memorizedIds.map(getTitle);
    expect(askedTitles).not.toEqual(catalogTitles);
    expect([...askedTitles].sort()).toEqual([...catalogTitles].sort());
  });

  test("the results show the score, and each outcome and next review", async () => {
    await startQuiz("De mémoire", [2, 3]);

    await pressButtons("Afficher", "Je savais", "Afficher", "J’ai oublié");

    expect(getLabels("img", /./)).toEqual([
      t("score", { score: 1, total: 2 }),
      "J’ai oublié",
      "Je savais",
    ]);
    expect(getText("À réviser demain")).toBeOnTheScreen();
    expect(getText("À réviser dans 3 jours")).toBeOnTheScreen();
  });

  test("a finished quiz is stored and listed in the latest scores", async () => {
    const { database } = await startQuiz("De mémoire", [2, 3]);

    await pressButtons("Afficher", "Je savais", "Afficher", "J’ai oublié", "Terminer");

    expect(readLatestQuizSessions(database, 5)).toMatchObject([
      { scope: "memorized", list_id: null, mode: "recall", score: 1, total: 2 },
    ]);
    expect(getText("1 sur 2")).toBeOnTheScreen();
  });

  test("a missed item offers its lesson", async () => {
    await startQuiz("De mémoire", [2]);
    await pressButtons("Afficher", "J’ai oublié");

    await pressButtons(`Apprendre, ${getTitle(2)}`);

    expect(getHeading(getTitle(2))).toBeOnTheScreen();
    expect(getText("Passage 1 sur 2")).toBeOnTheScreen();
  });

  test.each([
    ["the close button", () => pressButtons("Fermer")],
    ["the system's back action", navigateBack],
  ])("leaving early by %s keeps the grades and stores no session", async (_exit, leaveQuiz) => {
    const { database } = await startQuiz("De mémoire", [2, 3]);
    await pressButtons("Afficher", "Je savais");

    await leaveQuiz();

    expect(getButton("Commencer")).toBeOnTheScreen();
    expect(getStages(database).sort()).toEqual([1, 2]);
    expect(readLatestQuizSessions(database, 5)).toEqual([]);
  });
});

describe("in gap mode", () => {
  const words = getSupplicationWords(2);
  const getOptions = () => getLabels("button", /^[\u0621-\u064A]/);

  async function pickWrongOption() {
    const answer = getGapAnswer(words);
    const wrongOption = getOptions().find((option) => option !== answer);
    await pressButtons(wrongOption);
    return { answer, wrongOption };
  }

  test.each([
    [SHORTEST_ID, 1],
    [LONGEST_ID, 21],
  ])("entry %i has %i gaps, and right picks count as known", async (id, gapCount) => {
    const { database } = await startQuiz("Mots manquants", [id]);
    expect(getLabels("img", /^Mot /)).toHaveLength(gapCount);

    await fillGaps(getSupplicationWords(id));
    await pressButtons("Continuer");

    expect(getStages(database)).toEqual([2]);
    expect(readLatestQuizSessions(database, 5)).toMatchObject([{ mode: "gaps", score: 1 }]);
  });

  test("a gap offers four distinct options", async () => {
    await startQuiz("Mots manquants", [2]);

    expect(new Set(getOptions()).size).toBe(4);
  });

  test("a right pick is announced", async () => {
    await startQuiz("Mots manquants", [2]);

    await pressButtons(getGapAnswer(words));

    expect(getAnnouncements()).toEqual([expect.stringContaining(t("gapCorrect"))]);
  });

  test("a wrong pick shows and announces the right word", async () => {
    await startQuiz("Mots manquants", [2]);

    const { answer, wrongOption } = await pickWrongOption();

    expect(getButton(`${wrongOption}, Mauvaise réponse`)).toBeOnTheScreen();
    expect(getButton(`${answer}, Bonne réponse`)).toBeOnTheScreen();
    expect(getAnnouncements()).toEqual([`${t("gapWrong")} ${answer}`]);
  });

  test("a wrong pick leaves the gap blank", async () => {
    await startQuiz("Mots manquants", [2]);

    await pickWrongOption();

    expect(getLabels("img", /^Mot à trouver$/)).toHaveLength(1);
  });

  test("a missed word fills its gap in the due color", async () => {
    await startQuiz("Mots manquants", [2]);
    const { answer } = await pickWrongOption();

    await pressButtons(`${answer}, Bonne réponse`);

    const text = within(screen.getByLabelText(/\(Mot à trouver\)/));
    expect(text.getByText(new RegExp(answer))).toHaveStyle({ color: COLORS.light.due });
  });

  test("one wrong first pick counts the question as missed", async () => {
    const { database } = await startQuiz("Mots manquants", [2]);

    const { answer } = await pickWrongOption();
    await pressButtons(`${answer}, Bonne réponse`);
    await fillGaps(words);
    await pressButtons("Continuer");

    expect(readAllProgress(database)).toMatchObject([{ stage: 1, lapses: 1 }]);
    expect(getText("0/1")).toBeOnTheScreen();
  });

  test("leaving before Continue keeps the grade of the answered question", async () => {
    const { database } = await startQuiz("Mots manquants", [2]);
    await fillGaps(words);

    await pressButtons("Fermer");

    expect(getStages(database)).toEqual([2]);
  });
});

test("an item that is not memorized counts in the score and gets no schedule", async () => {
  const { database } = await renderApp({ lists: [buildList({ supplicationIds: [3] })] });
  await openTab("Quiz");
  await pressRole("radio", "Une liste");

  await pressButtons("Commencer", "Afficher", "Je savais");

  expect(getText(t("notScheduled"))).toBeOnTheScreen();
  expect(readAllProgress(database)).toEqual([]);
  expect(readLatestQuizSessions(database, 5)).toMatchObject([
    { scope: "list", list_id: "morning", score: 1, total: 1 },
  ]);
});

test("starting a quiz pauses playback", async () => {
  const { player } = await renderApp({ progress: [buildDueProgress(2)] });
  await pressButtons("Écouter");
  await openTab("Quiz");
  expect(player.playing).toBe(true);

  await pressButtons("Commencer");

  expect(player.playing).toBe(false);
});
