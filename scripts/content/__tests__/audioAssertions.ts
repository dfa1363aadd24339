import { execFileSync } from "node:child_process";

import { measureAudio } from "../audio/ffmpeg";

export function expectNormalizedRecitation(file, expectedDurationMs) {
  const { loudnessLufs, truePeakDbfs, durationMs } = measureAudio(file);
  expect(Math.abs(loudnessLufs + 16)).toBeLessThanOrEqual(1);
  expect(truePeakDbfs).toBeLessThan(0);
  expect(Math.abs(durationMs - expectedDurationMs)).toBeLessThanOrEqual(100);
}

const SAMPLES_PER_MS = 8;
const SILENCE_PEAK = 0.02;
const TRANSITION_MS = 100;

/** Each phrase's interval has sound, and the pause after it has none. */
export function expectPhrasesAligned(file, { phrases, recitation_ms }) {
  const args = ["-v", "error", "-i", file, "-ar", `${SAMPLES_PER_MS}000`, "-f", "f32le", "-"];
  const bytes = execFileSync("ffmpeg", args, { maxBuffer: Infinity });
  const samples = new Float32Array(new Uint8Array(bytes).buffer);
  const getPeak = (startMs, endMs) =>
    samples
      .subarray(startMs * SAMPLES_PER_MS, endMs * SAMPLES_PER_MS)
      .reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);

  phrases.forEach(({ timing }, index) => {
    const pauseEndMs = phrases[index + 1]?.timing.start_ms ?? recitation_ms;
    expect(getPeak(timing.start_ms, timing.start_ms + 300)).toBeGreaterThan(SILENCE_PEAK);
    expect(getPeak(timing.end_ms - 500, timing.end_ms)).toBeGreaterThan(SILENCE_PEAK);
    expect(getPeak(timing.end_ms + TRANSITION_MS, pauseEndMs - TRANSITION_MS)).toBeLessThan(
      SILENCE_PEAK,
    );
  });
}
