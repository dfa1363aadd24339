import { recordRenders } from "@/test/renderRecorder";

import { playFor, pressButtons } from "@/test/actions";
import { advanceClockBy } from "@/test/clock";
import { renderApp } from "@/test/renderApp";
import { getSupplicationWords } from "@/test/supplications";

/** Library components and shared primitives, which render as parts of the components under test. */
const PRIMITIVES = /^(View|Text|AppText|SliderComponent|RNCSlider)$/;

const [firstWord, , , , lastWordOfPhrase] = getSupplicationWords(1);

async function startRecitation() {
  const device = await renderApp();
  // The other tabs mount on timers after startup, and their renders must not be recorded.
  await advanceClockBy(5000);
  await pressButtons("Écouter");
  return device;
}

async function recordPlayback(device, elapsedMs) {
  const names = await recordRenders(() => playFor(device, elapsedMs));
  return names.filter((name) => !PRIMITIVES.test(name));
}

/** Returns the names of the components that render while the first word stays highlighted. */
async function recordWithinFirstWord(device) {
  await playFor(device, firstWord.timing.start_ms + 100);
  const names = await recordPlayback(
    device,
    firstWord.timing.end_ms - device.player.positionMs - 100,
  );
  return [...new Set(names)].sort();
}

test("in the Reader, a position update renders only the mini player's time and bar", async () => {
  const device = await startRecitation();

  expect(await recordWithinFirstWord(device)).toEqual(["TrackProgress", "TrackSubtitle"]);
});

test("in the player, a position update also renders the seek bar and nothing else", async () => {
  const device = await startRecitation();
  await pressButtons("Ouvrir le lecteur");

  expect(await recordWithinFirstWord(device)).toEqual([
    "SeekBar",
    "TrackProgress",
    "TrackSubtitle",
  ]);
});

test("the text renders once per word", async () => {
  const device = await startRecitation();

  const names = await recordPlayback(device, lastWordOfPhrase.timing.start_ms + 200);

  expect(names.filter((name) => name === "RecitedParagraph")).toHaveLength(5);
});
