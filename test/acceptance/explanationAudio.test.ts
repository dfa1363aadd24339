import { screen } from "@testing-library/react-native";

import { playFor, pressButtons, pressRole } from "@/test/actions";
import { advanceClockBy, runInAct } from "@/test/clock";
import {
  getAnnouncements,
  getMiniPlayer,
  getText,
  queryButton,
  queryText,
  t,
} from "@/test/queries";
import { renderApp } from "@/test/renderApp";
import { EXPLAINED_ID, getSupplication } from "@/test/supplications";

const TIMEOUT_MS = 15_000;
const { explanation_audio_url: url, explanation_audio_credit: credit } =
  getSupplication(EXPLAINED_ID);

async function selectExplanation(mode) {
  const device = await renderApp({ settings: { last_page: EXPLAINED_ID } });
  device.explanationSource.mode = mode;
  await pressButtons("Ouvrir le lecteur");
  await pressRole("radio", "Explication");
  return device;
}

test("check 6: offline, the message appears and the recitation is still playable", async () => {
  const device = await selectExplanation("offline");
  expect(getText("Connexion Internet requise pour les explications audio")).toBeOnTheScreen();

  await pressButtons(t("play"));
  await playFor(device, 200);

  expect(device.player).toMatchObject({ playedSources: [EXPLAINED_ID], playing: true });
  expect(device.explanationSource.requestedUrls).toEqual([]);
});

test("offline, a playing recitation is not interrupted", async () => {
  const device = await renderApp({ settings: { last_page: EXPLAINED_ID } });
  device.explanationSource.mode = "offline";
  await pressButtons("Écouter", "Ouvrir le lecteur");
  await playFor(device, 500);

  await pressRole("radio", "Explication");

  expect(getText(t("explanation_offline"))).toBeOnTheScreen();
  expect(device.player).toMatchObject({ source: EXPLAINED_ID, playing: true, positionMs: 500 });
});

test("an entry without an explanation disables the choice and says why", async () => {
  await renderApp();

  await pressButtons("Ouvrir le lecteur");

  expect(screen.getByRole("radio", { name: "Explication" })).toBeDisabled();
  expect(getText(t("explanationNone"))).toBeOnTheScreen();
});

test("an entry without an explanation does not offer one in the Reader", async () => {
  await renderApp();

  await pressButtons("Explication");

  expect(queryButton(t("listenToExplanation"))).toBeNull();
});

test("the Reader's explanation section starts the stream", async () => {
  const { player } = await renderApp({ settings: { last_page: EXPLAINED_ID } });

  await pressButtons("Explication", t("listenToExplanation"));

  expect(player).toMatchObject({ source: { uri: url }, playing: true });
  expect(screen.getByRole("radio", { name: "Explication" })).toBeChecked();
});

test("a playing explanation credits its speaker and site", async () => {
  const { player } = await selectExplanation("online");

  expect(player).toMatchObject({ source: { uri: url }, playing: true });
  expect(getText(`${credit.speaker_fr} · ${credit.site} · en arabe`)).toBeOnTheScreen();
});

test("shows the loading state until the timeout, then the error", async () => {
  await selectExplanation("hang");

  await advanceClockBy(TIMEOUT_MS - 1);
  expect(getText(t("explanation_loading"))).toBeOnTheScreen();

  await advanceClockBy(1);
  expect(getText("Impossible de charger l’explication, réessayez")).toBeOnTheScreen();
});

test("the mini player shows the loading state", async () => {
  await selectExplanation("hang");

  await pressButtons("Réduire le lecteur");

  expect(getMiniPlayer()).toHaveTextContent(t("explanation_loading"), { exact: false });
});

test("announces the loading state and an HTTP error", async () => {
  const { player } = await selectExplanation("hang");

  await runInAct(() => player.fail());

  expect(getAnnouncements()).toEqual([t("explanation_loading"), t("explanation_error")]);
});

test("Retry repeats the request after an HTTP error", async () => {
  const { explanationSource, player } = await selectExplanation("httpError");
  expect(getText(t("explanation_error"))).toBeOnTheScreen();
  explanationSource.mode = "online";

  await pressButtons("Réessayer");

  expect(explanationSource.requestedUrls).toEqual([url, url]);
  expect(player).toMatchObject({ source: { uri: url }, playing: true });
  expect(queryText(t("explanation_error"))).toBeNull();
});

test("the recitation is playable after an HTTP error", async () => {
  const { player } = await selectExplanation("httpError");

  await pressButtons(t("play"));

  expect(player).toMatchObject({ source: EXPLAINED_ID, playing: true });
});

test("a stall in the stream ends in the error", async () => {
  const device = await selectExplanation("online");
  await playFor(device, 500);

  await runInAct(() => device.player.stall());
  await advanceClockBy(TIMEOUT_MS);

  expect(getText(t("explanation_error"))).toBeOnTheScreen();
});

test.each([
  ["track", () => pressRole("radio", "Récitation"), EXPLAINED_ID],
  ["entry", () => pressButtons("Invocation suivante"), EXPLAINED_ID + 1],
])("switching %s cancels the load", async (_target, switchAway, expectedSource) => {
  const device = await selectExplanation("hang");

  await switchAway();
  await advanceClockBy(TIMEOUT_MS);
  await playFor(device, 200);

  expect(device.player.playedSources).toEqual([expectedSource]);
  expect(queryText(t("explanation_error"))).toBeNull();
});

test("a late connectivity result does not start a cancelled explanation", async () => {
  const device = await renderApp({ settings: { last_page: EXPLAINED_ID } });
  let resolveIsOnline;
  device.explanationSource.isOnline = () => new Promise((resolve) => (resolveIsOnline = resolve));
  await pressButtons("Ouvrir le lecteur");
  await pressRole("radio", "Explication");
  await pressButtons("Invocation suivante");

  await runInAct(() => resolveIsOnline(true));

  expect(device.explanationSource.requestedUrls).toEqual([]);
  expect(device.player.source).toBe(EXPLAINED_ID + 1);
});
