import { existsSync } from "node:fs";

import { ContentError, createFieldError } from "../errors";
import type { Entry } from "../sources/entries";
import { runProgram } from "./programs";
import { LEADING_SILENCE_MS, PAUSE_MS, type UtterancePhrase } from "./utterance";

const VOICE_FILE = process.env.MBROLA_VOICE ?? "/usr/share/mbrola/ar2/ar2";
const SILENCE = "_";

const START_PITCH_HZ = 112;
const END_PITCH_HZ = 100;
const STRESS_PITCH_HZ = 8;
const PAUSE_PITCH_HZ = 96;
const FINAL_PITCH_HZ = 84;

/** One .pho line per segment: symbol, duration, then pairs of position (%) and pitch (Hz). */
function formatPhrase({ words, timing }: UtterancePhrase, closingPitchHz: number): string[] {
  const segments = words.flatMap((word) => word.segments);
  const lastVowelIndex = segments.findLastIndex(({ kind }) => kind !== "consonant");
  let elapsedMs = 0;

  return segments.map(({ symbol, durationMs, kind }, index) => {
    const progress = (elapsedMs + durationMs / 2) / (timing.end_ms - timing.start_ms);
    elapsedMs += durationMs;
    if (kind === "consonant") return `${symbol} ${durationMs}`;

    const baselineHz = START_PITCH_HZ + (END_PITCH_HZ - START_PITCH_HZ) * progress;
    const pitchHz = Math.round(baselineHz + (kind === "stressedVowel" ? STRESS_PITCH_HZ : 0));
    const pitchPoints =
      index === lastVowelIndex ? `20 ${pitchHz} 100 ${closingPitchHz}` : `50 ${pitchHz}`;
    return `${symbol} ${durationMs} ${pitchPoints}`;
  });
}

function formatUtterance(utterance: UtterancePhrase[]): string {
  const phraseLines = utterance.flatMap((phrase, index) => [
    ...formatPhrase(phrase, index === utterance.length - 1 ? FINAL_PITCH_HZ : PAUSE_PITCH_HZ),
    `${SILENCE} ${PAUSE_MS}`,
  ]);
  return [`${SILENCE} ${LEADING_SILENCE_MS} 0 ${START_PITCH_HZ}`, ...phraseLines, ""].join("\n");
}

/** Returns an error for the first word whose segments, with their neighbors, contain `diphone`. */
function createDiphoneError(
  entry: Entry,
  utterance: UtterancePhrase[],
  diphone: string,
): ContentError {
  const reason = `the voice has no diphone ${diphone}`;
  for (const [phraseIndex, { words }] of utterance.entries()) {
    for (const [wordIndex, { segments }] of words.entries()) {
      const symbols = [
        words[wordIndex - 1]?.segments.at(-1)?.symbol ?? SILENCE,
        ...segments.map(({ symbol }) => symbol),
        words[wordIndex + 1]?.segments[0]?.symbol ?? SILENCE,
      ];
      if (!`-${symbols.join("-")}-`.includes(`-${diphone}-`)) continue;
      const field = `phrases[${phraseIndex}].words[${wordIndex}]`;
      const value = entry.phrases[phraseIndex]?.words[wordIndex]?.text;
      return createFieldError({ file: entry.file, field, value }, reason);
    }
  }
  return createFieldError({ file: entry.file, field: "phrases", value: diphone }, reason);
}

export function synthesizeSpeech(
  entry: Entry,
  utterance: UtterancePhrase[],
  wavFile: string,
): void {
  // Without -e, MBROLA fails on a missing diphone instead of replacing it with silence.
  const args = ["-v", "0.5", VOICE_FILE, "-", wavFile];
  const { hasSucceeded, stderr } = runProgram("mbrola", args, formatUtterance(utterance));
  if (hasSucceeded) return;

  if (!existsSync(VOICE_FILE)) {
    throw new ContentError(`voice "${VOICE_FILE}" is missing; install it or set MBROLA_VOICE`);
  }
  const diphone = /Unknown recovery for (\S+) segment/.exec(stderr)?.[1];
  if (diphone) throw createDiphoneError(entry, utterance, diphone);
  throw new ContentError(`${entry.file}: mbrola failed: ${stderr}`);
}
