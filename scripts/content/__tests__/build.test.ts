import { rmSync } from "node:fs";

import { synthesizeSpeech } from "../audio/mbrola";
import { compileContent } from "../compile";
import { buildContent, checkContent } from "../output";
import { ASSET_MAP_FILE, CATALOG_FILE } from "../paths";
import { expectNormalizedRecitation, expectPhrasesAligned } from "./audioAssertions";
import { createProject, ENTRY, ENTRY_FILE, SECOND_ENTRY, SECOND_ENTRY_FILE } from "./project";

const RECITATION_FILE = "assets/recitations/001.m4a";

function createBuiltProject(files = {}) {
  const project = createProject(files);
  buildContent(project.directory);
  return project;
}

describe("content:build", () => {
  test("writes a recitation that matches the catalog's timings", () => {
    const project = createBuiltProject();
    const [supplication] = project.readCatalog();
    expectNormalizedRecitation(project.resolvePath(RECITATION_FILE), supplication.recitation_ms);
    expectPhrasesAligned(project.resolvePath(RECITATION_FILE), supplication);
  });

  test("writes the same bytes on every run", () => {
    expect(createBuiltProject().hashOutput()).toEqual(createBuiltProject().hashOutput());
  });

  test("deletes the recitation of a removed entry and keeps the notice", () => {
    const noticeFile = "assets/recitations/NOTICE.md";
    const project = createBuiltProject({ [SECOND_ENTRY_FILE]: SECOND_ENTRY, [noticeFile]: "Text" });
    rmSync(project.resolvePath(SECOND_ENTRY_FILE));
    buildContent(project.directory);
    expect(Object.keys(project.hashOutput()).sort()).toEqual([
      RECITATION_FILE,
      noticeFile,
      ASSET_MAP_FILE,
      CATALOG_FILE,
    ]);
  });

  test("keeps the previous output when a later entry's audio fails", () => {
    const project = createBuiltProject();
    const previousOutput = project.hashOutput();
    project.writeFile(ENTRY_FILE, ENTRY.replace("آتِنَا", "قِنَا"));
    project.writeFile(SECOND_ENTRY_FILE, SECOND_ENTRY);
    project.writeFile("content/recordings/002.wav", "not audio");
    project.writeFile("content/recordings/002.txt", "0\t1\n2\t3\n");
    project.writeFile("content/recordings/002.yaml", "reciter: { ar: قارئ, fr: Lecteur }");

    expect(() => buildContent(project.directory)).toThrow("002.wav: ffmpeg failed");
    expect(project.hashOutput()).toEqual(previousOutput);
  });

  test("names a missing program and exits with code 1", () => {
    const project = createProject();
    expect(project.runScript("build.ts", { PATH: project.directory })).toMatchObject({
      status: 1,
      stderr: 'program "mbrola" is not on PATH; see docs/content.md\n',
    });
  });

  test("names a missing voice", () => {
    const project = createProject();
    const voiceFile = project.resolvePath("ar2");
    const { stderr } = project.runScript("build.ts", { MBROLA_VOICE: voiceFile });
    expect(stderr).toContain(`voice "${voiceFile}" is missing`);
  });

  test("names the word that needs a missing diphone", () => {
    const project = createProject();
    const [{ entry, voice }] = compileContent(project.directory);
    voice.utterance[1].words[2].segments[0].symbol = "s.";
    expect(() => synthesizeSpeech(entry, voice.utterance, project.resolvePath("out.wav"))).toThrow(
      `${ENTRY_FILE}: phrases[1].words[2]: the voice has no diphone s.-a (value: "حَسَنَةً")`,
    );
  });
});

describe("content:check", () => {
  test("passes after a build, without mbrola or ffmpeg", () => {
    const project = createBuiltProject();
    expect(project.runScript("check.ts", { PATH: project.directory }).status).toBe(0);
  });

  test.each([
    [ENTRY_FILE, ENTRY.replace("Le pardon", "Pardon"), `${CATALOG_FILE}: differs`],
    [ASSET_MAP_FILE, "", `${ASSET_MAP_FILE}: differs`],
    ["assets/recitations/009.m4a", "", "009.m4a: belongs to no entry"],
  ])("fails after a write to %s, and changes nothing", (file, contents, message) => {
    const project = createBuiltProject();
    project.writeFile(file, contents);
    const previousOutput = project.hashOutput();
    expect(() => checkContent(project.directory)).toThrow(message);
    expect(project.hashOutput()).toEqual(previousOutput);
  });

  test("fails when a recitation is missing", () => {
    const project = createBuiltProject();
    rmSync(project.resolvePath(RECITATION_FILE));
    expect(() => checkContent(project.directory)).toThrow(
      `${RECITATION_FILE}: the file is missing`,
    );
  });
});
