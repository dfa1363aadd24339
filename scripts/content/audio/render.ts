import path from "node:path";

import type { CompiledEntry } from "../compile";
import { ContentError, createFieldError } from "../errors";
import type { Recording } from "../sources/recordings";
import { decodeAudio, encodeRecitation, measureAudio } from "./ffmpeg";
import { synthesizeSpeech } from "./mbrola";

/** Decoders disagree by a few frames on the length of a compressed file. */
const LABEL_END_TOLERANCE_MS = 100;

/** Runs `action`, and prefixes its ContentError with `file`. */
function attributeErrors(file: string, action: () => void): void {
  try {
    action();
  } catch (error) {
    throw error instanceof ContentError ? new ContentError(`${file}: ${error.message}`) : error;
  }
}

function decodeRecording(rootDirectory: string, recording: Recording, wavFile: string): void {
  const { audioFile, labelFile, timings } = recording;
  attributeErrors(audioFile, () => decodeAudio(path.join(rootDirectory, audioFile), wavFile));

  const { durationMs } = measureAudio(wavFile);
  const endMs = timings.at(-1)?.end_ms ?? 0;
  if (!(endMs <= durationMs + LABEL_END_TOLERANCE_MS)) {
    throw createFieldError(
      { file: labelFile, field: "last region's end", value: endMs / 1000 },
      `${audioFile} lasts only ${durationMs / 1000} s`,
    );
  }
}

/** Writes the entry's `recitation_file`, and an intermediate WAV file, in `outputDirectory`. */
export function renderRecitation(
  rootDirectory: string,
  { entry, voice, supplication }: CompiledEntry,
  outputDirectory: string,
): void {
  const wavFile = path.join(outputDirectory, "source.wav");
  if (voice.kind === "human") decodeRecording(rootDirectory, voice.recording, wavFile);
  else synthesizeSpeech(entry, voice.utterance, wavFile);

  const m4aFile = path.join(outputDirectory, supplication.recitation_file);
  attributeErrors(voice.kind === "human" ? voice.recording.audioFile : entry.file, () =>
    encodeRecitation(wavFile, m4aFile, supplication.recitation_ms),
  );
}
