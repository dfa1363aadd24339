/** A problem that the content's author can fix. The commands print its message without a stack. */
export class ContentError extends Error {}

type ErrorLocation = { file: string; field: string; value: unknown };

const MAX_VALUE_LENGTH = 120;

export function formatProblem({ file, field, value }: ErrorLocation, reason: string): string {
  const json = JSON.stringify(value ?? null);
  const excerpt = json.length > MAX_VALUE_LENGTH ? `${json.slice(0, MAX_VALUE_LENGTH)}…` : json;
  return `${file}: ${field}: ${reason} (value: ${excerpt})`;
}

export function createFieldError(location: ErrorLocation, reason: string): ContentError {
  return new ContentError(formatProblem(location, reason));
}

/** Like `items.map`, but continues after a ContentError and throws all messages as one error. */
export function mapCollectingErrors<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
): Result[] {
  const messages: string[] = [];
  const results = items.flatMap((item) => {
    try {
      return [mapItem(item)];
    } catch (error) {
      if (!(error instanceof ContentError)) throw error;
      messages.push(error.message);
      return [];
    }
  });
  if (messages.length > 0) throw new ContentError(messages.join("\n"));
  return results;
}

/** Prints the summary that `command` returns, or its ContentError with exit code 1. */
export function runCommand(command: () => string): void {
  try {
    console.log(command());
  } catch (error) {
    if (!(error instanceof ContentError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
