import { setImmediate } from "node:timers/promises";

import type { AudioMetadata, AudioSource, AudioStatus } from "expo-audio";
import { Platform } from "react-native";

import type { Player } from "@/src/types/dependencies";

const STATUS_INTERVAL_MS = 100;
const TIME_STEP_MS = 10;

type StatusListener = (status: AudioStatus) => void;
type Options = { getDurationMs(source: AudioSource): number };

/**
 * Models the expo-audio player of the Jest preset's platform. Events are asynchronous and do not
 * identify their source. Time passes only in `advanceBy` and `advanceWithTimersBy`. Each async
 * control emits its first event synchronously and resolves once the app has handled them all.
 */
export class FakePlayer implements Player {
  source: AudioSource = null;
  positionMs = 0;
  playbackRate = 1;
  /** One entry per load whose position advanced, in order. */
  playedSources: AudioSource[] = [];
  lockScreenMetadata: AudioMetadata | undefined;
  lockScreenActivationCount = 0;
  /** The result of the next `replace`. A hanging load ends with `recover` or `fail`. */
  nextLoadResult: "success" | "hang" | "error" = "success";
  /** Makes `play` throw, as iOS does when it cannot activate the audio session. */
  shouldRefusePlay = false;

  private readonly isAndroid = Platform.OS === "android";
  private readonly listeners = new Set<StatusListener>();
  private state: "idle" | "loading" | "ready" | "stalled" | "ended" = "idle";
  private playWhenReady = false;
  private hasAudioFocus = false;
  private isInterrupted = false;
  private loadCount = 0;
  private lastPlayedLoadCount = 0;
  private msSinceStatus = 0;

  constructor(private readonly options: Options) {}

  get playing() {
    return this.playWhenReady && this.state === "ready";
  }

  private get durationMs() {
    return this.state === "idle" || this.state === "loading"
      ? 0
      : this.options.getDurationMs(this.source);
  }

  addListener = ((_eventName: string, listener: StatusListener) => {
    this.listeners.add(listener);
    return { remove: () => void this.listeners.delete(listener) };
  }) as Player["addListener"];

  removeAllListeners() {
    this.listeners.clear();
  }

  play() {
    if (this.shouldRefusePlay) throw new Error("Audio session activation failed");
    this.hasAudioFocus = true;
    this.setPlayWhenReady(true);
  }

  pause() {
    this.setPlayWhenReady(false);
  }

  replace(source: AudioSource) {
    if (source === null) throw new Error("source must not be null");
    const loadCount = ++this.loadCount;
    const result = this.nextLoadResult;
    this.nextLoadResult = "success";
    this.source = source;
    this.positionMs = 0;
    this.playbackRate = 1;
    this.state = "loading";
    if (this.isAndroid) this.emitStatus();
    void Promise.resolve().then(() => {
      if (loadCount !== this.loadCount || result === "hang") return;
      void (result === "error" ? this.fail() : this.recover());
    });
  }

  /** A seek never finishes the track, and an ended Android player restarts unless it is paused. */
  async seekTo(seconds: number) {
    if (!this.isAndroid && this.state === "loading") return;
    const loadCount = this.loadCount;
    await Promise.resolve();
    if (loadCount !== this.loadCount) return;
    this.positionMs = Math.min(Math.round(seconds * 1000), this.durationMs || Infinity);
    if (this.state === "ended") this.state = "ready";
    if (this.isAndroid && this.playing) this.hasAudioFocus = false;
    if (this.isAndroid) this.emitStatus({ isLoaded: false, isBuffering: true });
    this.emitStatus();
  }

  setPlaybackRate(rate: number) {
    this.playbackRate = rate;
  }

  setActiveForLockScreen(_isActive: boolean, metadata?: AudioMetadata) {
    this.lockScreenActivationCount += 1;
    this.lockScreenMetadata = metadata;
  }

  updateLockScreenMetadata(metadata: AudioMetadata) {
    if (this.lockScreenActivationCount > 0) this.lockScreenMetadata = metadata;
  }

  /** Resolves once every emitted event and promise callback has run. Runs no JS timer. */
  async flushEvents() {
    await setImmediate();
  }

  /** Plays for `elapsedMs` with JS timers suspended, as Android does in the background. */
  async advanceBy(elapsedMs: number) {
    await this.advanceInSteps(elapsedMs, STATUS_INTERVAL_MS, () => {});
  }

  /** Plays for `elapsedMs` while Jest's fake timers and clock advance in step. */
  async advanceWithTimersBy(elapsedMs: number) {
    await this.advanceInSteps(elapsedMs, TIME_STEP_MS, (stepMs) =>
      jest.advanceTimersByTime(stepMs),
    );
  }

  /** Jumps to the end of a playing track. The browser player emits up to 3 finish events. */
  async finishTrack(finishEventCount = 1) {
    if (this.playing) this.endTrack(finishEventCount);
    await this.flushEvents();
  }

  /** Starts a call. An Android player without audio focus keeps playing through it. */
  async beginInterruption() {
    if (this.playing && (this.hasAudioFocus || !this.isAndroid)) {
      this.isInterrupted = true;
      this.pause();
    }
    await this.flushEvents();
  }

  async endInterruption() {
    if (this.isInterrupted) this.setPlayWhenReady(true);
    this.isInterrupted = false;
    await this.flushEvents();
  }

  /** Also stands for unplugged headphones and a permanent loss of audio focus. */
  async pauseFromLockScreen() {
    this.pause();
    await this.flushEvents();
  }

  /** Does not request audio focus. */
  async playFromLockScreen() {
    this.setPlayWhenReady(true);
    await this.flushEvents();
  }

  async seekFromLockScreen(positionMs: number) {
    await this.seekTo(positionMs / 1000);
    await this.flushEvents();
  }

  async stall() {
    if (this.playing) {
      this.state = "stalled";
      this.hasAudioFocus = false;
      this.emitStatus();
    }
    await this.flushEvents();
  }

  /** Ends a stall or a hanging load. */
  async recover() {
    if (this.state === "loading" || this.state === "stalled") {
      this.state = "ready";
      this.emitStatus();
    }
    await this.flushEvents();
  }

  async fail() {
    this.state = "idle";
    this.emitStatus({ error: "Source error" });
    await this.flushEvents();
  }

  private async advanceInSteps(
    elapsedMs: number,
    maxStepMs: number,
    onStep: (stepMs: number) => void,
  ) {
    for (let remainingMs = elapsedMs; remainingMs > 0; remainingMs -= maxStepMs) {
      const stepMs = Math.min(remainingMs, maxStepMs);
      if (this.playing) this.advancePosition(stepMs);
      onStep(stepMs);
      await this.flushEvents();
    }
  }

  private advancePosition(stepMs: number) {
    if (this.lastPlayedLoadCount !== this.loadCount) this.playedSources.push(this.source);
    this.lastPlayedLoadCount = this.loadCount;
    this.positionMs += stepMs * this.playbackRate;
    this.msSinceStatus += stepMs;
    if (this.positionMs >= this.durationMs) this.endTrack(1);
    else if (this.msSinceStatus >= STATUS_INTERVAL_MS) this.emitStatus();
  }

  private endTrack(finishEventCount: number) {
    this.positionMs = this.durationMs;
    this.state = "ended";
    this.hasAudioFocus = false;
    if (!this.isAndroid) {
      this.playWhenReady = false;
      // The periodic time observer also fires when playback stops.
      this.emitStatus();
    }
    for (let count = 0; count < finishEventCount; count += 1)
      this.emitStatus({ didJustFinish: true });
  }

  private setPlayWhenReady(playWhenReady: boolean) {
    const wasPlaying = this.playing;
    this.playWhenReady = playWhenReady;
    if (this.playing !== wasPlaying) this.emitStatus();
  }

  private emitStatus(overrides: Partial<AudioStatus> = {}) {
    this.msSinceStatus = 0;
    const isStalled = this.state === "stalled";
    const isBuffering = isStalled || this.state === "loading";
    const status = {
      currentTime: this.positionMs / 1000,
      duration: this.durationMs / 1000,
      playing: this.playing || (this.isAndroid && isStalled),
      isBuffering,
      isLoaded: this.durationMs > 0 && !(this.isAndroid && isStalled),
      didJustFinish: false,
      error: null,
      ...overrides,
    } as AudioStatus;
    void Promise.resolve().then(() => [...this.listeners].forEach((listener) => listener(status)));
  }
}
