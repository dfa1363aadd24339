import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { parseDocument } from "yaml";
import { z } from "zod";

import { ContentError, formatProblem } from "../errors";

/** The directory's file names, sorted, without hidden files. */
export function listFiles(rootDirectory: string, directory: string): string[] {
  const absolutePath = path.join(rootDirectory, directory);
  const names = existsSync(absolutePath) ? readdirSync(absolutePath) : [];
  return names.filter((name) => !name.startsWith(".")).sort();
}

/** The file's UTF-8 text, without a byte order mark and with LF line endings. */
export function readText(rootDirectory: string, file: string): string {
  const absolutePath = path.join(rootDirectory, file);
  if (!existsSync(absolutePath)) throw new ContentError(`${file}: the file is missing`);
  const bytes = readFileSync(absolutePath);
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes).replace(/\r\n?/g, "\n");
  } catch {
    throw new ContentError(`${file}: the file is not UTF-8; save it with that encoding`);
  }
}

export function readYaml<Output>(
  rootDirectory: string,
  file: string,
  schema: z.ZodType<Output>,
): Output {
  const document = parseDocument(readText(rootDirectory, file));
  const [syntaxError] = document.errors;
  if (syntaxError) throw new ContentError(`${file}: invalid YAML: ${syntaxError.message}`);

  const result = schema.safeParse(document.toJS());
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path: fieldPath, message }) => {
    const field = z.core.toDotPath(fieldPath) || "top level";
    return formatProblem({ file, field, value: document.getIn(fieldPath) }, message);
  });
  throw new ContentError(problems.join("\n"));
}
