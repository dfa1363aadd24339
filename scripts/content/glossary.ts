import { createFieldError, mapCollectingErrors } from "./errors";
import type { Entry } from "./sources/entries";

type EntryWord = Entry["phrases"][number]["words"][number];

function findOccurrences(words: EntryWord[], term: string): EntryWord[] {
  const termWords = term.split(" ");
  return words.flatMap((_, startIndex) =>
    termWords.every((text, offset) => words[startIndex + offset]?.text === text)
      ? words.slice(startIndex, startIndex + termWords.length)
      : [],
  );
}

/** Maps every word of every occurrence of a term to its glossary index. The shorter term wins. */
export function indexGlossary({ file, phrases, glossary }: Entry): Map<EntryWord, number> {
  const words = phrases.flatMap((phrase) => phrase.words);
  const terms = glossary
    .map(({ term }, index) => ({ term, index, wordCount: term.split(" ").length }))
    .sort((first, second) => first.wordCount - second.wordCount);
  const glossaryIndexes = new Map<EntryWord, number>();

  mapCollectingErrors(terms, ({ term, index }) => {
    const location = { file, field: `glossary[${index}].term`, value: term };
    const occurrences = findOccurrences(words, term);
    if (occurrences.length === 0) {
      throw createFieldError(location, "the term is not in the text with these vowels");
    }
    const unmarkedWords = occurrences.filter((word) => !glossaryIndexes.has(word));
    if (unmarkedWords.length === 0) {
      throw createFieldError(location, "other terms already explain every word of this term");
    }
    for (const word of unmarkedWords) glossaryIndexes.set(word, index);
  });
  return glossaryIndexes;
}
