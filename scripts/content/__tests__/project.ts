import { execFileSync, spawnSync } from "node:child_process";
import { createHash } from "node:crypto";
import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { compileContent } from "../compile";
import { CATALOG_FILE, NAMES_FILE } from "../paths";

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, "../../..");
export const ENTRY_FILE = "content/supplications/001.yaml";

export const ENTRY = `id: 1
order: 1
topic: forgiveness
title:
  ar: طلب المغفرة
  fr: Le pardon
source:
  book_number: 1872
  narrator:
    ar: عبد الله بن عمر
    fr: Abd Allah ibn Umar
  collections:
    abu_dawud: 1516
    tirmidhi: 3434
  grade: sahih
  graded_by: [albani]
phrases:
  - words:
      - رَبِّ: Seigneur
      - اغْفِرْ: pardonne
      - لِي،: à moi
    fr: Seigneur, pardonne-moi,
  - words:
      - رَبِّ: Seigneur
      - آتِنَا: accorde-nous
      - حَسَنَةً: un bien
    fr: Seigneur, accorde-nous un bien.
explanation:
  ar: دعاء قصير.
  fr: >-
    Il disait : « Seigneur »
    à chaque assemblée.
glossary:
  - term: رَبِّ
    ar: يا ربي.
    fr: Mon Seigneur.
explanation_audio:
  url: https://example.test/1.mp3
  speaker:
    ar: متحدث
    fr: Un orateur
  site: example.test
`;

export const SECOND_ENTRY_FILE = "content/supplications/002.yaml";
export const SECOND_ENTRY = ENTRY.replace("id: 1\norder: 1", "id: 2\norder: 2");

const projectDirectories = [];

afterEach(() => {
  for (const directory of projectDirectories.splice(0)) fs.rmSync(directory, { recursive: true });
});

/** A temporary project with the real names, ENTRY and `files` (contents by relative path). */
export function createProject(files = {}) {
  const directory = fs.mkdtempSync(path.join(tmpdir(), "jawami-test-"));
  projectDirectories.push(directory);
  const resolvePath = (file) => path.join(directory, file);

  const project = {
    directory,
    resolvePath,
    writeFile(file, contents) {
      fs.mkdirSync(path.dirname(resolvePath(file)), { recursive: true });
      fs.writeFileSync(resolvePath(file), contents);
    },
    /** Writes audio from an ffmpeg source filter. */
    generateAudio(file, source, outputArgs = []) {
      const args = ["-v", "error", "-f", "lavfi", "-i", source, ...outputArgs, resolvePath(file)];
      execFileSync("ffmpeg", args);
    },
    compileCatalog: () => compileContent(directory).map(({ supplication }) => supplication),
    readCatalog: () => JSON.parse(fs.readFileSync(resolvePath(CATALOG_FILE), "utf8")),
    /** The hash of every file outside content/, by relative path. */
    hashOutput() {
      const outputFiles = fs
        .readdirSync(directory, { recursive: true })
        .filter((file) => !file.startsWith("content") && fs.statSync(resolvePath(file)).isFile());
      const hashFile = (file) =>
        createHash("sha256")
          .update(fs.readFileSync(resolvePath(file)))
          .digest("hex");
      return Object.fromEntries(outputFiles.map((file) => [file, hashFile(file)]));
    },
    runScript(script, environment = {}) {
      const args = [require.resolve("tsx/cli"), path.join(__dirname, "..", script)];
      const env = { ...process.env, ...environment };
      return spawnSync(process.execPath, args, { cwd: directory, env, encoding: "utf8" });
    },
  };

  const names = fs.readFileSync(path.join(REPOSITORY_DIRECTORY, NAMES_FILE));
  const allFiles = { [NAMES_FILE]: names, [ENTRY_FILE]: ENTRY, ...files };
  for (const [file, contents] of Object.entries(allFiles)) project.writeFile(file, contents);
  return project;
}
