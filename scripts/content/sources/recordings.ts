import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";

import { z } from "zod";

import type { Reciter, Timing } from "@/src/types/catalog";

import { ContentError, createFieldError, mapCollectingErrors } from "../errors";
import { RECORDINGS_DIRECTORY } from "../paths";
import type { Entry } from "./entries";
import { listFiles, readText, readYaml } from "./files";
import { parseLabels } from "./labels";
import { bilingualSchema } from "./text";

export type Recording = {
  audioFile: string;
  audioSha256: string;
  labelFile: string;
  reciter: Reciter;
  /** One per phrase. */
  timings: Timing[];
};

type RecordingFile = { file: string; id: number; extension: string };

const RECORDING_FILE_NAME = /^(\d+)\.(wav|mp3|m4a|txt|yaml)$/i;
const creditSchema = z.strictObject({ reciter: bilingualSchema });

/** Rejects unknown files, since a misnamed recording would silently leave the synthetic voice. */
function listRecordingFiles(rootDirectory: string, entries: Entry[]): RecordingFile[] {
  const names = listFiles(rootDirectory, RECORDINGS_DIRECTORY).filter(
    (name) => name !== "README.md",
  );
  return mapCollectingErrors(names, (name) => {
    const file = `${RECORDINGS_DIRECTORY}/${name}`;
    const [, id, extension] = RECORDING_FILE_NAME.exec(name) ?? [];
    if (extension === undefined || !entries.some((entry) => entry.id === Number(id))) {
      throw createFieldError(
        { file, field: "file name", value: name },
        "expected an entry's ID followed by .wav, .mp3, .m4a, .txt or .yaml",
      );
    }
    return { file, id: Number(id), extension: extension.toLowerCase() };
  });
}

function selectFile(files: RecordingFile[], role: string, extensions: string[]): string {
  const [match, ...otherMatches] = files.filter(({ extension }) => extensions.includes(extension));
  if (match && otherMatches.length === 0) return match.file;
  const fileList = files.map(({ file }) => file).join(", ");
  throw new ContentError(`${fileList}: expected exactly one ${role} (.${extensions.join(", .")})`);
}

function readRecording(rootDirectory: string, entry: Entry, files: RecordingFile[]): Recording {
  const audioFile = selectFile(files, "audio file", ["wav", "mp3", "m4a"]);
  const labelFile = selectFile(files, "label file", ["txt"]);
  const creditFile = selectFile(files, "file with the reciter's name", ["yaml"]);

  const timings = parseLabels(labelFile, readText(rootDirectory, labelFile));
  if (timings.length !== entry.phrases.length) {
    throw createFieldError(
      { file: labelFile, field: "region count", value: timings.length },
      `expected ${entry.phrases.length}, one per phrase of ${entry.file}`,
    );
  }
  const { reciter } = readYaml(rootDirectory, creditFile, creditSchema);
  const audioBytes = readFileSync(path.join(rootDirectory, audioFile));
  return {
    audioFile,
    audioSha256: createHash("sha256").update(audioBytes).digest("hex"),
    labelFile,
    timings,
    reciter: { name_ar: reciter.ar, name_fr: reciter.fr },
  };
}

/** The human recordings, by entry ID. */
export function readRecordings(rootDirectory: string, entries: Entry[]): Map<number, Recording> {
  const files = listRecordingFiles(rootDirectory, entries);
  const recordedEntries = entries.filter((entry) => files.some(({ id }) => id === entry.id));
  return new Map(
    mapCollectingErrors(recordedEntries, (entry) => {
      const entryFiles = files.filter(({ id }) => id === entry.id);
      return [entry.id, readRecording(rootDirectory, entry, entryFiles)];
    }),
  );
}
