import { createLessonSteps, findPhraseStepIndex } from "@/src/domain/lessonSteps";

describe("createLessonSteps", () => {
  test("has no recite step for one phrase", () => {
    expect(createLessonSteps(1)).toEqual([
      { kind: "listen", phraseIndex: 0 },
      { kind: "complete", phraseIndex: 0 },
      { kind: "final", phraseIndex: 0 },
    ]);
  });

  test("drops the last recite step when it covers the whole text", () => {
    const labels = createLessonSteps(3).map((step) => `${step.kind} ${step.phraseIndex}`);

    expect(labels).toEqual([
      "listen 0",
      "complete 0",
      "recite 0",
      "listen 1",
      "complete 1",
      "recite 1",
      "listen 2",
      "complete 2",
      "final 2",
    ]);
  });

  test("recites each phrase with up to two before it", () => {
    const ranges = createLessonSteps(4)
      .filter((step) => step.kind === "recite")
      .map((step) => `${step.firstPhraseIndex}-${step.phraseIndex}`);

    expect(ranges).toEqual(["0-0", "0-1", "0-2", "1-3"]);
  });

  test("ends a long lesson with the final step", () => {
    expect(createLessonSteps(15).at(-1)).toEqual({ kind: "final", phraseIndex: 14 });
  });
});

describe("findPhraseStepIndex", () => {
  const steps = createLessonSteps(4);

  test("finds the listen step of a phrase", () => {
    expect(steps[findPhraseStepIndex(steps, 3)]).toEqual({ kind: "listen", phraseIndex: 3 });
  });

  test.each([null, -1, 4])("returns 0 for phraseIndex %p", (phraseIndex) => {
    expect(findPhraseStepIndex(steps, phraseIndex)).toBe(0);
  });
});
