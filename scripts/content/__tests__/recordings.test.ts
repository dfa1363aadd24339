import { buildContent, checkContent } from "../output";
import { ASSET_MAP_FILE } from "../paths";
import { expectNormalizedRecitation, expectPhrasesAligned } from "./audioAssertions";
import { createProject, ENTRY_FILE } from "./project";

const WAV_FILE = "content/recordings/001.wav";
const LABEL_FILE = "content/recordings/001.txt";
const CREDIT_FILE = "content/recordings/001.yaml";
const RECITATION_FILE = "assets/recitations/001.m4a";

const LABELS = "0.500000\t2.000000\tfirst\n2.750000\t4.250000\tsecond\n";
const CREDIT = "reciter:\n  ar: أحمد علي\n  fr: Ahmad Ali\n";
const RECORDING_FILES = { [LABEL_FILE]: LABELS, [CREDIT_FILE]: CREDIT };

/** A tone during each region of LABELS. */
const createToneSource = (amplitude, durationSeconds = 6) =>
  `aevalsrc='${amplitude}*sin(2*PI*220*t)*(between(t,0.5,2)+between(t,2.75,4.25))':d=${durationSeconds}`;

const compileRecording = (files) =>
  createProject({ [WAV_FILE]: "", ...RECORDING_FILES, ...files }).compileCatalog()[0];

test("a recording gives the reciter and phrase timings, and no word timings", () => {
  const { reciter, phrases, recitation_ms } = compileRecording({});
  expect(reciter).toEqual({ name_ar: "أحمد علي", name_fr: "Ahmad Ali" });
  expect(phrases.map(({ timing }) => timing)).toEqual([
    { start_ms: 500, end_ms: 2000 },
    { start_ms: 2750, end_ms: 4250 },
  ]);
  expect(phrases.flatMap(({ words }) => words.map(({ timing }) => timing))).toEqual(
    Array(6).fill(null),
  );
  expect(recitation_ms).toBe(4950);
});

test.each([
  ["a quiet mono 8 kHz WAV", "001.wav", createToneSource(0.01), ["-ar", "8000"]],
  ["a loud stereo 96 kHz WAV", "001.WAV", createToneSource(1), ["-ac", "2", "-ar", "96000"]],
  ["a stereo MP3", "001.mp3", createToneSource(0.3), ["-ac", "2"]],
  ["an M4A that ends with its last phrase", "1.m4a", createToneSource(0.3, 4.25), ["-ar", "48000"]],
])("%s is normalized and aligned with its labels", (_, name, source, outputArgs) => {
  const project = createProject(RECORDING_FILES);
  project.generateAudio(`content/recordings/${name}`, source, outputArgs);
  buildContent(project.directory);

  const [supplication] = project.readCatalog();
  expect(supplication).toEqual(compileRecording({}));
  expectNormalizedRecitation(project.resolvePath(RECITATION_FILE), supplication.recitation_ms);
  expectPhrasesAligned(project.resolvePath(RECITATION_FILE), supplication);
});

test("content:check fails when a recording is replaced and its labels are unchanged", () => {
  const project = createProject(RECORDING_FILES);
  project.generateAudio(WAV_FILE, createToneSource(0.3));
  buildContent(project.directory);
  expect(checkContent(project.directory)).toBe(1);

  project.generateAudio(WAV_FILE, createToneSource(0.5), ["-y"]);
  expect(() => checkContent(project.directory)).toThrow(`${ASSET_MAP_FILE}: differs`);
});

test.each([
  ["CRLF and a byte order mark", `\uFEFF${LABELS.replaceAll("\n", "\r\n")}`],
  ["decimal commas", LABELS.replaceAll(".", ",")],
  ["no text and blank lines", "\n0.5\t2\t\n\n2.75\t4.25"],
  ["frequency ranges", LABELS.replaceAll("\n", "\n\\\t100.0\t2000.0\n")],
])("labels with %s give the same entry", (_, labels) => {
  expect(compileRecording({ [LABEL_FILE]: labels })).toEqual(compileRecording({}));
});

test.each([
  [
    "too few regions",
    "0\t1\n",
    `region count: expected 2, one per phrase of ${ENTRY_FILE} (value: 1)`,
  ],
  ["a point label", "0\t1\n2\t2\n", "line 2: expected a region that ends after its start"],
  ["overlapping regions", "0\t2\n1\t3\n", "line 2: the region starts before the previous one ends"],
  ["a time in minutes", "0:01\t0:02\n", "line 1: expected a start and an end in seconds"],
])("labels with %s are rejected", (_, labels, message) => {
  expect(() => compileRecording({ [LABEL_FILE]: labels })).toThrow(`${LABEL_FILE}: ${message}`);
});

test.each([
  ["no labels", { [WAV_FILE]: "", [CREDIT_FILE]: CREDIT }, "exactly one label file"],
  ["no reciter", { [WAV_FILE]: "", [LABEL_FILE]: LABELS }, "one file with the reciter's name"],
  ["no audio", RECORDING_FILES, "exactly one audio file"],
  [
    "two audio files",
    { ...RECORDING_FILES, [WAV_FILE]: "", "content/recordings/001.mp3": "" },
    "exactly one audio file",
  ],
  ["an unknown ID", { "content/recordings/009.wav": "" }, "009.wav: file name: expected"],
  ["an unsupported format", { "content/recordings/001.ogg": "" }, "001.ogg: file name: expected"],
])("a recording with %s is rejected", (_, files, message) => {
  expect(createProject(files).compileCatalog).toThrow(message);
});

test.each([
  [
    "is shorter than its labels",
    createToneSource(0.3, 3),
    `${LABEL_FILE}: last region's end: ${WAV_FILE} lasts only 3 s (value: 4.25)`,
  ],
  ["is silent", createToneSource(0), `${WAV_FILE}: the audio is silent`],
])("audio that %s is rejected", (_, source, message) => {
  const project = createProject(RECORDING_FILES);
  project.generateAudio(WAV_FILE, source);
  expect(() => buildContent(project.directory)).toThrow(message);
});
