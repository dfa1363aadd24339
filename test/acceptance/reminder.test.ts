import { screen } from "@testing-library/react-native";

import { TRANSLATIONS } from "@/src/i18n/translation";
import { openTab, pressButtons, pressRole, returnAfterDays, setAppState } from "@/test/actions";
import { runInAct, START_TIME } from "@/test/clock";
import { createDevice } from "@/test/device";
import { getHeading, getPageTitle, getText, queryText, t } from "@/test/queries";
import { buildDueProgress, buildScheduledProgress } from "@/test/records";
import { launchApp, renderApp, terminateApp } from "@/test/renderApp";
import { getTitle } from "@/test/supplications";

const getReminderSwitch = () => screen.getByRole("switch", { name: "Rappel quotidien" });
const toggleReminder = () => pressRole("switch", "Rappel quotidien");

async function enableReminder(notificationState = {}) {
  const device = await createDevice({ progress: [buildDueProgress(2)] });
  Object.assign(device.notifications, notificationState);
  await launchApp(device);
  await openTab("Réglages");
  await toggleReminder();
  return device;
}

test("is off, and asks for no permission, until it is switched on", async () => {
  const { notifications } = await renderApp();

  await openTab("Réglages");

  expect(getReminderSwitch()).not.toBeChecked();
  expect(notifications.promptCount).toBe(0);
});

test("keeps exactly one daily notification at 08:00 across returns and restarts", async () => {
  const device = await enableReminder();
  expect(getReminderSwitch()).toBeChecked();

  await returnAfterDays(device, 1);
  await launchApp(device);

  expect(device.notifications.promptCount).toBe(1);
  expect(device.notifications.getScheduledRequests()).toMatchObject([
    { content: { title: t("reminderTitle") }, trigger: { type: "daily", hour: 8, minute: 0 } },
  ]);
});

test("cancels the notification when it is switched off", async () => {
  const { notifications } = await enableReminder();

  await toggleReminder();

  expect(notifications.getScheduledRequests()).toEqual([]);
});

test("follows a language change", async () => {
  const device = await enableReminder();

  await pressRole("radio", "العربية");
  await launchApp(device);

  expect(device.notifications.getScheduledRequests()).toMatchObject([
    { content: { body: TRANSLATIONS.ar.t("reminderBody") } },
  ]);
});

test("turns off with a message when scheduling fails", async () => {
  await enableReminder({ scheduleError: new Error("Alarm service unavailable") });

  expect(getReminderSwitch()).not.toBeChecked();
  expect(getText(t("reminderFailed"))).toBeOnTheScreen();
});

describe("without permission", () => {
  test("turns off with an explanation when it is denied", async () => {
    const { notifications } = await enableReminder({ promptAnswer: "denied" });

    expect(getReminderSwitch()).not.toBeChecked();
    expect(getText(t("reminderDenied"))).toBeOnTheScreen();
    expect(notifications.getScheduledRequests()).toEqual([]);
  });

  test("turns off with an explanation when it is revoked later", async () => {
    const device = await enableReminder();

    device.notifications.permission = "denied";
    await returnAfterDays(device, 1);

    expect(getReminderSwitch()).not.toBeChecked();
    expect(getText(t("reminderDenied"))).toBeOnTheScreen();
  });

  test("offers the system settings", async () => {
    const { openSystemSettings } = await enableReminder({ promptAnswer: "denied" });

    await pressButtons(t("openSystemSettings"));

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test("removes the explanation once it is granted in the system settings", async () => {
    const device = await enableReminder({ promptAnswer: "denied" });

    device.notifications.permission = "granted";
    await returnAfterDays(device, 0);

    expect(queryText(t("reminderDenied"))).toBeNull();
  });
});

describe("a tap on the notification", () => {
  function expectReviewOfDueItem() {
    expect(getHeading(getTitle(2))).toBeOnTheScreen();
    expect(getText(t("recallPrompt"))).toBeOnTheScreen();
  }

  test("opens Review instead of an open sheet", async () => {
    const { notifications } = await enableReminder();
    await pressButtons("Ouvrir le lecteur");

    await runInAct(() => notifications.tapNotification());
    expectReviewOfDueItem();

    await pressButtons("Fermer");
    expect(getHeading("Réglages")).toBeOnTheScreen();
  });

  test("opens Review from a cold start, and not at the next launch", async () => {
    const device = await enableReminder();
    await terminateApp();

    device.notifications.tapNotification();
    await launchApp(device);
    expectReviewOfDueItem();

    await launchApp(device);
    expect(getPageTitle()).toBe(getTitle(1));
  });

  test("does not reopen a finished review's summary", async () => {
    const device = await enableReminder();
    await runInAct(() => device.notifications.tapNotification());
    await pressButtons("Afficher", "J’ai oublié");
    await returnAfterDays(device, 1);

    await runInAct(() => device.notifications.tapNotification());

    expectReviewOfDueItem();
  });
});

test("a tap that precedes the foreground event reviews what fell due overnight", async () => {
  const progress = [buildDueProgress(2), buildScheduledProgress(3, START_TIME.add(5, "hour"))];
  const device = await renderApp({ progress });
  await openTab("Réglages");
  await toggleReminder();
  await setAppState(device, "background");
  jest.setSystemTime(START_TIME.add(23, "hour").toDate());

  await runInAct(() => device.notifications.tapNotification());

  expect(getText("1 sur 2")).toBeOnTheScreen();
});
