import { fireEvent } from "@testing-library/react-native";
import { ScrollView, View } from "react-native";

import { openTab, playFor, pressButtons, pressRole } from "@/test/actions";
import { advanceClockBy, runInAct } from "@/test/clock";
import { getGapAnswer, getHeading, getScrollView } from "@/test/queries";
import { buildDueProgress } from "@/test/records";
import { renderApp } from "@/test/renderApp";
import { getSupplication, getSupplicationWords, getTitle, LONGEST_ID } from "@/test/supplications";

const { phrases } = getSupplication(LONGEST_ID);
const { scrollTo } = ScrollView.prototype;

/** Jest has no layout, so every measured view lies below a viewport of 600 points. */
async function layOutScrollView() {
  View.prototype.measureLayout.mockImplementation((_parent, onSuccess) =>
    onSuccess(0, 2000, 390, 100),
  );
  const scrollView = getScrollView(getHeading(getTitle(LONGEST_ID)));
  await runInAct(() =>
    fireEvent(scrollView, "layout", { nativeEvent: { layout: { height: 600 } } }),
  );
  return scrollView;
}

function playIntoPhrase(device, phraseIndex) {
  return playFor(device, phrases[phraseIndex].timing.start_ms + 200 - device.player.positionMs);
}

afterEach(() => View.prototype.measureLayout.mockReset());

describe("during a long recitation", () => {
  let device;
  let scrollView;

  beforeEach(async () => {
    device = await renderApp({ settings: { last_page: LONGEST_ID } });
    scrollView = await layOutScrollView();
    await pressButtons("Écouter");
  });

  test("the Reader scrolls once to each phrase", async () => {
    await playIntoPhrase(device, 1);

    expect(scrollTo.mock.calls).toEqual(Array(2).fill([{ y: 1750, animated: true }]));
  });

  test("the Reader scrolls to the current phrase alone after a resize", async () => {
    await playIntoPhrase(device, 1);
    scrollTo.mockClear();

    fireEvent(scrollView, "layout", { nativeEvent: { layout: { height: 400 } } });

    expect(scrollTo.mock.calls).toEqual([[{ y: 1850, animated: true }]]);
  });

  test("the Reader does not scroll while the user drags it", async () => {
    fireEvent(scrollView, "scrollBeginDrag");

    await playIntoPhrase(device, 1);

    expect(scrollTo).not.toHaveBeenCalled();
  });

  test("the Reader follows again a moment after the user has scrolled", async () => {
    fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: 40 } } });
    await playIntoPhrase(device, 0);
    expect(scrollTo).not.toHaveBeenCalled();

    await advanceClockBy(3000);
    await playIntoPhrase(device, 1);

    expect(scrollTo).toHaveBeenCalledTimes(1);
  });
});

test("a long gap question scrolls to each next gap", async () => {
  await renderApp({ progress: [buildDueProgress(LONGEST_ID)] });
  await openTab("Quiz");
  await pressRole("radio", "Mots manquants");
  await pressButtons("Commencer");
  await layOutScrollView();
  scrollTo.mockClear();

  await pressButtons(getGapAnswer(getSupplicationWords(LONGEST_ID)));

  expect(scrollTo).toHaveBeenCalledTimes(1);
});
