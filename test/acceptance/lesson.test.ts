import { screen } from "@testing-library/react-native";

import { getPunctuatedText, getWords } from "@/src/domain/words";
import { ar } from "@/src/i18n/ar";
import { readAllProgress } from "@/src/storage/progress";
import { fillGaps, pressButtons, returnAfterDays } from "@/test/actions";
import { getButton, getHeading, getLabels, getText, queryText, t } from "@/test/queries";
import { buildDueProgress } from "@/test/records";
import { launchApp, renderApp } from "@/test/renderApp";
import { getSupplication, LONGEST_ID, SHORTEST_ID } from "@/test/supplications";

const { phrases } = getSupplication(LONGEST_ID);

async function openLesson(supplicationId, progress = []) {
  const device = await renderApp({ settings: { last_page: supplicationId }, progress });
  await pressButtons("Apprendre");
  return device;
}

async function advanceToReciteStep(phrase) {
  await pressButtons("Continuer");
  await fillGaps(phrase.words);
  await pressButtons("Continuer");
}

const finishReciteStep = () => pressButtons("Afficher", "Continuer");
const getHiddenWordCount = () => getLabels("button", /^Afficher le mot /).length;

function expectListenStep(phraseNumber) {
  expect(getText(`Passage ${phraseNumber} sur ${phrases.length}`)).toBeOnTheScreen();
  expect(screen.getByRole("img", { name: "Étape : Écouter" })).toBeOnTheScreen();
}

describe("the lesson of the shortest entry", () => {
  async function finishLesson(progress) {
    const device = await openLesson(SHORTEST_ID, progress);
    await advanceToReciteStep(getSupplication(SHORTEST_ID).phrases[0]);
    await finishReciteStep();
    return device;
  }

  test("asks to check the recitation once the whole text is revealed", async () => {
    await openLesson(SHORTEST_ID);
    await advanceToReciteStep(getSupplication(SHORTEST_ID).phrases[0]);

    await pressButtons("Afficher");

    expect(getText(t("checkRecitation"))).toBeOnTheScreen();
    expect(queryText(t("reciteWholeText"))).toBeNull();
  });

  test("ends after three steps with the offer to mark it", async () => {
    await finishLesson();

    expect(getHeading("Leçon terminée")).toBeOnTheScreen();
    expect(getButton("Marquer comme mémorisée")).toBeOnTheScreen();
  });

  test("makes the marked entry due a day later", async () => {
    const device = await finishLesson();

    await pressButtons("Marquer comme mémorisée");
    expect(getButton("0 à réviser")).toBeOnTheScreen();

    await returnAfterDays(device, 1);
    expect(getButton("1 à réviser")).toBeOnTheScreen();
  });

  test("leaves the entry unmarked after Later", async () => {
    await finishLesson();

    await pressButtons("Plus tard");

    expect(screen.getByRole("checkbox", { name: "Mémorisée" })).not.toBeChecked();
  });
});

test("the lesson of the longest entry hides up to three phrases, then the whole text", async () => {
  const { database } = await openLesson(LONGEST_ID);

  for (const [phraseIndex, phrase] of phrases.entries()) {
    await advanceToReciteStep(phrase);
    const hiddenPhrases = phrases.slice(Math.max(phraseIndex - 2, 0), phraseIndex + 1);
    expect(getHiddenWordCount()).toBe(getWords(hiddenPhrases).length);
    await finishReciteStep();
  }
  expect(getHiddenWordCount()).toBe(getWords(phrases).length);
  await finishReciteStep();
  await pressButtons("Marquer comme mémorisée");

  expect(readAllProgress(database)).toMatchObject([
    { supplication_id: LONGEST_ID, memorized: true, lesson_phrase_index: null },
  ]);
});

test("a lesson leaves an existing schedule unchanged", async () => {
  const progress = [buildDueProgress(2, { stage: 4, lapses: 1 })];
  const { database } = await openLesson(2, progress);

  for (const phrase of getSupplication(2).phrases) {
    await advanceToReciteStep(phrase);
    await finishReciteStep();
  }

  expect(getText(t("alreadyMemorized"))).toBeOnTheScreen();
  expect(readAllProgress(database)).toEqual(progress);
});

test("Undo of a grade keeps the resume index of a lesson opened after it", async () => {
  const progress = buildDueProgress(LONGEST_ID, { stage: 3 });
  const { database } = await renderApp({ progress: [progress] });
  await pressButtons("1 à réviser", "Afficher", "J’ai oublié", /^Apprendre, /);
  await advanceToReciteStep(phrases[0]);
  await finishReciteStep();
  await pressButtons("Fermer");

  await pressButtons(t("undoGrade"));

  expect(readAllProgress(database)).toEqual([{ ...progress, lesson_phrase_index: 1 }]);
});

describe("the recite step", () => {
  beforeEach(async () => {
    await openLesson(LONGEST_ID);
    await advanceToReciteStep(phrases[0]);
  });

  test("reveals only the tapped word", async () => {
    const words = phrases[0].words.map(getPunctuatedText);

    await pressButtons("Afficher le mot 2");

    expect(words.filter((word) => queryText(word))).toEqual([words[1]]);
  });

  test("can redo the phrase", async () => {
    await pressButtons("Refaire");

    expectListenStep(1);
  });
});

describe("a lesson interrupted by a restart", () => {
  beforeEach(async () => {
    const device = await openLesson(LONGEST_ID);
    await advanceToReciteStep(phrases[0]);
    await finishReciteStep();
    await launchApp(device);
    await pressButtons("Apprendre");
  });

  test("resumes at its phrase", async () => {
    await pressButtons("Reprendre");

    expectListenStep(2);
  });

  test("can start over, and is then not offered again", async () => {
    await pressButtons("Recommencer");
    expectListenStep(1);

    await pressButtons("Fermer", "Apprendre");
    expectListenStep(1);
  });
});

test.each([false, true])(
  "in Arabic, a lesson follows show_translation set to %s",
  async (show_translation) => {
    await renderApp({
      deviceLanguageCode: "ar",
      settings: { last_page: LONGEST_ID, show_translation },
    });

    await pressButtons(ar.learn);

    expect(queryText(phrases[0].translation_fr) !== null).toBe(show_translation);
  },
);
