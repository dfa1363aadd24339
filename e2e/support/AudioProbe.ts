import { expect, type Page } from "@playwright/test";

type AudioEvent = {
  type: "playing" | "pause";
  source: string;
  positionMs: number;
};
type AudioState = { source: string; isPlaying: boolean; positionMs: number };

declare global {
  interface Window {
    audioProbe: { elements: HTMLAudioElement[]; events: AudioEvent[] };
  }
}

/** Runs in the page. expo-audio keeps its elements out of the document, one for each source. */
function recordAudioElements(): void {
  window.audioProbe = { elements: [], events: [] };
  window.Audio = class extends Audio {
    constructor(source?: string) {
      super(source);
      window.audioProbe.elements.push(this);
      this.addEventListener("playing", () => this.recordEvent("playing"));
    }

    override pause(): void {
      this.recordEvent("pause");
      super.pause();
    }

    recordEvent(type: AudioEvent["type"]): void {
      const positionMs = this.currentTime * 1000;
      window.audioProbe.events.push({ type, source: this.src, positionMs });
    }
  };
}

/** Returns the ID in the URL of a recitation asset, or null for any other `source`. */
function parseRecitationId(source: string): number | null {
  const match = /\/recitations\/(\d+)\./.exec(source);
  return match ? Number(match[1]) : null;
}

/** Observes the browser's audio elements, independently of what the app displays. */
export class AudioProbe {
  constructor(private readonly page: Page) {}

  async install(): Promise<void> {
    await this.page.addInitScript(recordAudioElements);
  }

  /** Returns the state of the current source. */
  getState(): Promise<AudioState> {
    return this.page.evaluate(() => {
      const audio = window.audioProbe.elements.at(-1);
      return {
        source: audio?.src ?? "",
        isPlaying: audio?.paused === false,
        positionMs: (audio?.currentTime ?? 0) * 1000,
      };
    });
  }

  async getEvents(type: AudioEvent["type"]): Promise<AudioEvent[]> {
    const events = await this.page.evaluate(() => window.audioProbe.events);
    return events.filter((event) => event.type === type);
  }

  /** Returns the furthest position at which the app has paused or replaced a source. */
  async getMaxStopPositionMs(): Promise<number> {
    const events = await this.getEvents("pause");
    return Math.max(0, ...events.map((event) => event.positionMs));
  }

  /** Returns the recitations that have started, in order, without consecutive repeats. */
  async getPlayedIds(): Promise<(number | null)[]> {
    const ids = (await this.getEvents("playing")).map(({ source }) => parseRecitationId(source));
    return ids.filter((id, index) => id !== ids[index - 1]);
  }

  /** Waits until `track`, a supplication ID or a URL, is playing beyond `minPositionMs`. */
  async expectPlaying(track: number | string, minPositionMs = 0): Promise<void> {
    const getPlayingTrack = async (): Promise<number | string | null> => {
      const { source, isPlaying, positionMs } = await this.getState();
      return isPlaying && positionMs > minPositionMs ? (parseRecitationId(source) ?? source) : null;
    };
    await expect.poll(getPlayingTrack, { intervals: [100] }).toBe(track);
  }

  /** Waits until exactly `supplicationIds` have started, in order, and nothing plays any more. */
  async expectPlaybackFinished(supplicationIds: number[]): Promise<void> {
    await expect.poll(() => this.getPlayedIds()).toEqual(supplicationIds);
    await this.expectSilence();
    expect(await this.getPlayedIds()).toEqual(supplicationIds);
  }

  countPlayingElements(): Promise<number> {
    return this.page.evaluate(
      () => window.audioProbe.elements.filter((audio) => !audio.paused).length,
    );
  }

  async expectSilence(): Promise<void> {
    await expect.poll(() => this.countPlayingElements()).toBe(0);
  }

  /** Keeps the current source playing at `positionMs`, with a rate of 0. */
  async freezeAt(positionMs: number): Promise<void> {
    await this.page.evaluate((seconds) => {
      Object.assign(window.audioProbe.elements.at(-1) ?? {}, {
        playbackRate: 0,
        currentTime: seconds,
      });
    }, positionMs / 1000);
  }
}
