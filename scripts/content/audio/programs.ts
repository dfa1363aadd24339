import { spawnSync } from "node:child_process";

import { ContentError } from "../errors";

type ProgramResult = { hasSucceeded: boolean; stderr: string };

export function runProgram(program: string, args: string[], input = ""): ProgramResult {
  const { error, status, stderr } = spawnSync(program, args, { input, encoding: "utf8" });
  if (error && "code" in error && error.code === "ENOENT") {
    throw new ContentError(`program "${program}" is not on PATH; see docs/content.md`);
  }
  if (status === null && error) throw error;
  return { hasSucceeded: status === 0, stderr: stderr.trim() };
}
