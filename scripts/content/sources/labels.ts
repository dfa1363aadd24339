import type { Timing } from "@/src/types/catalog";

import { createFieldError } from "../errors";

/** Start and end in seconds, with a decimal point or comma, then the label's optional text. */
const REGION_LINE = /^(\d+(?:[.,]\d+)?)\s+(\d+(?:[.,]\d+)?)(?:\s|$)/;
/** Audacity writes a label's frequency range on an extra line that starts with a backslash. */
const FREQUENCY_LINE_PREFIX = "\\";

function parseMilliseconds(seconds: string): number {
  return Math.round(Number(seconds.replace(",", ".")) * 1000);
}

/** Parses an Audacity label export, whose regions must be in order and must not overlap. */
export function parseLabels(file: string, text: string): Timing[] {
  const timings: Timing[] = [];
  for (const [index, rawLine] of text.split("\n").entries()) {
    const line = rawLine.trim();
    if (line === "" || line.startsWith(FREQUENCY_LINE_PREFIX)) continue;

    const location = { file, field: `line ${index + 1}`, value: line };
    const [, start, end] = REGION_LINE.exec(line) ?? [];
    if (start === undefined || end === undefined) {
      throw createFieldError(
        location,
        "expected a start and an end in seconds, separated by a tab",
      );
    }
    const timing = { start_ms: parseMilliseconds(start), end_ms: parseMilliseconds(end) };
    if (timing.end_ms <= timing.start_ms) {
      throw createFieldError(location, "expected a region that ends after its start");
    }
    if (timing.start_ms < (timings.at(-1)?.end_ms ?? 0)) {
      throw createFieldError(location, "the region starts before the previous one ends");
    }
    timings.push(timing);
  }
  return timings;
}
