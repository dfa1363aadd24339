import { FakePlayer } from "@/test/fakes/FakePlayer";

import { createExplanationSource } from "../explanationSource";

const STREAM_URL = "https://audio.example/2.mp3";

function createSource(netInfoState = {}) {
  const player = new FakePlayer({ getDurationMs: () => 60_000 });
  const netInfo = { configure: jest.fn(), refresh: async () => netInfoState };
  return { player, netInfo, source: createExplanationSource({ player, netInfo }) };
}

test("turns the reachability probe off", () => {
  const { netInfo } = createSource();

  const [configuration] = netInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  ["wifi", true, true],
  ["none", false, false],
  ["unknown", false, true],
  ["unknown", null, true],
])("isOnline with type %s and isConnected %s is %s", async (type, isConnected, expected) => {
  const { source } = createSource({ type, isConnected, isInternetReachable: false });

  expect(await source.isOnline()).toBe(expected);
});

test("loads the URL without playing it", async () => {
  const { player, source } = createSource();
  player.replace(1);
  player.play();
  await player.advanceBy(1_000);

  await source.load(STREAM_URL);

  expect(player).toMatchObject({ source: { uri: STREAM_URL }, playing: false });
});

test("rejects on an error that follows a stale status of the previous source", async () => {
  const { player, source } = createSource();
  player.replace(1);
  player.play();
  await player.advanceBy(1_000);
  player.nextLoadResult = "error";

  await expect(source.load(STREAM_URL)).rejects.toThrow(`Failed to load url ${STREAM_URL}`);
});
