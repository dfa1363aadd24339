import { screen } from "@testing-library/react-native";
import dayjs from "dayjs";

import { readAllProgress } from "@/src/storage/progress";
import { pressButtons, pressImmediately, pressRole, returnAfterDays } from "@/test/actions";
import { advanceClockBy, START_TIME } from "@/test/clock";
import { getAnnouncements, getButton, queryButton, t } from "@/test/queries";
import { buildDueProgress, buildScheduledProgress } from "@/test/records";
import { renderApp } from "@/test/renderApp";

/** Returns the current second plus `dayCount` days, in the stored format. */
function formatInDays(dayCount) {
  return dayjs().add(dayCount, "day").format();
}

test("check 7: a marked item is due a day later, and three days after it is known", async () => {
  const device = await renderApp();
  await pressRole("checkbox", "Mémorisée");
  expect(getButton("0 à réviser")).toBeOnTheScreen();

  await returnAfterDays(device, 1);
  await pressButtons("1 à réviser", "Afficher", "Je savais");
  expect(readAllProgress(device.database)).toMatchObject([{ stage: 2, due_at: formatInDays(3) }]);

  await pressButtons("Terminer");
  expect(getButton("0 à réviser")).toBeOnTheScreen();
});

test("check 8: a missed item at stage 3 returns to stage 1, due the next day", async () => {
  const { database } = await renderApp({ progress: [buildDueProgress(2, { stage: 3 })] });

  await pressButtons("1 à réviser", "Afficher", "J’ai oublié");

  expect(readAllProgress(database)).toMatchObject([
    { stage: 1, due_at: formatInDays(1), lapses: 1 },
  ]);
});

test("marking stores stage 1, due the next day, and announces it", async () => {
  const { database } = await renderApp();

  await pressRole("checkbox", "Mémorisée");

  expect(screen.getByRole("checkbox", { name: "Mémorisée" })).toBeChecked();
  expect(readAllProgress(database)).toMatchObject([
    { supplication_id: 1, memorized: true, stage: 1, due_at: formatInDays(1) },
  ]);
  expect(getAnnouncements()).toEqual([t("markedMemorized")]);
});

describe("unmarking", () => {
  const progress = buildDueProgress(1, { stage: 4, lapses: 2 });
  let database;

  beforeEach(async () => {
    ({ database } = await renderApp({ progress: [progress] }));
    await pressRole("checkbox", "Mémorisée");
  });

  test("clears the stage and the due date", () => {
    expect(readAllProgress(database)).toMatchObject([{ memorized: false, stage: 0, due_at: null }]);
    expect(getButton("0 à réviser")).toBeOnTheScreen();
  });

  test("offers Undo, which restores the stage and the due date", async () => {
    await pressButtons("Annuler");

    expect(readAllProgress(database)).toEqual([progress]);
    expect(getButton("1 à réviser")).toBeOnTheScreen();
  });

  test("withdraws Undo after a timeout", async () => {
    await advanceClockBy(30_000);

    expect(queryButton("Annuler")).toBeNull();
  });
});

test("the due count updates on return to the foreground", async () => {
  const progress = [1, 2, 5].map((id) => buildScheduledProgress(id, START_TIME.add(id, "day")));
  const device = await renderApp({ progress });

  await returnAfterDays(device, 2);

  expect(getButton("2 à réviser")).toBeOnTheScreen();
});

test("the due count updates as each item falls due while the app is open", async () => {
  const progress = [1, 2].map((id) => buildScheduledProgress(id, START_TIME.add(id, "minute")));
  await renderApp({ progress });

  await advanceClockBy(59_999);
  expect(getButton("0 à réviser")).toBeOnTheScreen();

  await advanceClockBy(1);
  expect(getButton("1 à réviser")).toBeOnTheScreen();

  await advanceClockBy(60_000);
  expect(getButton("2 à réviser")).toBeOnTheScreen();
});

test("a double tap on a memorized item does not mark it again", async () => {
  const { database } = await renderApp({ progress: [buildDueProgress(1)] });

  await pressRole("checkbox", "Mémorisée");
  await pressImmediately(screen.getByRole("checkbox", { name: "Mémorisée" }));

  expect(readAllProgress(database)).toMatchObject([{ memorized: false }]);
});
