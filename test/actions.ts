import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";
import type { ReactTestInstance } from "react-test-renderer";

import { moveItem } from "@/src/domain/arrays";
import type { Word } from "@/src/types/catalog";

import { advanceClockBy, runInAct } from "./clock";
import type { Device } from "./device";
import { getButton, getGapAnswer, getPager, type Name } from "./queries";

/** Longer than the interval in which a footer ignores the second tap of a double tap. */
const TAP_INTERVAL_MS = 400;
/** The interval between two status events of the player. */
const PLAYBACK_STEP_MS = 100;

const user = userEvent.setup({ advanceTimers: advanceClockBy });

/** Presses `element` at once, as the second tap of a double tap does. */
export async function pressImmediately(element: ReactTestInstance) {
  await user.press(element);
  await runInAct(() => {});
}

export async function pressElement(element: ReactTestInstance) {
  await advanceClockBy(TAP_INTERVAL_MS);
  await pressImmediately(element);
}

/** Presses each button in turn. */
export async function pressButtons(...names: Name[]) {
  for (const name of names) await pressElement(getButton(name));
}

export async function pressRole(role: "checkbox" | "radio" | "switch" | "tab", name: Name) {
  await pressElement(screen.getByRole(role, { name }));
}

export async function openTab(name: string) {
  await pressRole("tab", name);
}

/** Replaces the content of the text field with this label. */
export async function enterText(label: string, text: string) {
  await runInAct(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function swipePage(direction: "left" | "right") {
  await runInAct(() => getPager().swipe(direction));
}

/** Drags the seek bar to `fraction` of the track, from 0 to 1. */
export async function dragSeekBar(fraction: number) {
  const seekBar = screen.getByTestId("seek-slider", { includeHiddenElements: true });
  await runInAct(() => fireEvent(seekBar, "slidingComplete", fraction));
}

/** Ends a drag in the topmost reorderable list. The gesture itself needs a native layout. */
export async function dropRow(fromIndex: number, toIndex: number) {
  const list = screen.UNSAFE_getAllByType(DraggableFlatList).at(-1);
  const data = moveItem(list.props.data, fromIndex, toIndex);
  await runInAct(() => fireEvent(list, "dragEnd", { data, from: fromIndex, to: toIndex }));
}

/** Presses Android's back button, or completes iOS's back gesture on the topmost screen. */
export async function navigateBack() {
  await runInAct(() => {
    if (Platform.OS === "android") return DeviceEventEmitter.emit("hardwareBackPress");
    fireEvent(screen.getAllByRole("button")[0], "dismissed", { nativeEvent: { dismissCount: 1 } });
  });
}

/** Advances the audio and the JS timers together, with a render after each status event. */
export async function playFor({ player }: Device, elapsedMs: number) {
  for (let remainingMs = elapsedMs; remainingMs > 0; remainingMs -= PLAYBACK_STEP_MS) {
    await runInAct(() => player.advanceWithTimersBy(Math.min(remainingMs, PLAYBACK_STEP_MS)));
  }
}

/** Plays the start of the current track, then jumps to its end. */
export async function finishTrack(device: Device) {
  await playFor(device, PLAYBACK_STEP_MS);
  await runInAct(() => device.player.finishTrack());
}

export async function setAppState({ appState }: Device, status: "active" | "background") {
  await runInAct(() => appState.setState(status));
}

/** Returns to the app `dayCount` days later. No JS timer runs in between. */
export async function returnAfterDays(device: Device, dayCount: number) {
  await setAppState(device, "background");
  jest.setSystemTime(Date.now() + dayCount * 24 * 60 * 60 * 1000);
  await setAppState(device, "active");
}

export async function openList(name: string) {
  await openTab("Listes");
  await pressButtons(new RegExp(`^${name}, `));
}

/** Fills the gaps of `words`, whose text is on screen, with the right options. */
export async function fillGaps(words: readonly Word[]) {
  while (screen.queryByLabelText(/\(Mot à trouver\)/)) {
    await pressButtons(getGapAnswer(words));
  }
}
