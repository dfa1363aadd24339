import { z } from "zod";

import { ContentError } from "../errors";
import { findJunctionProblem, pronouncePhrase } from "../phonology/phrase";
import { parseWord } from "../phonology/word";
import { frenchSchema, normalizeVowelledText } from "./text";

export const FULL_STOP = ".";

const MISSING_GLOSS = 'the gloss is missing; expected one "word: gloss" pair';
const TRAILING_PUNCTUATION = / ?([،.])$/;

const wordSchema = z.record(z.string(), z.unknown(), MISSING_GLOSS).transform((pair, context) => {
  try {
    const [key = "", ...otherKeys] = Object.keys(pair);
    const gloss = frenchSchema.safeParse(pair[key]).data;
    if (gloss === undefined || otherKeys.length > 0) throw new ContentError(MISSING_GLOSS);
    const [text = "", punctuation = ""] = normalizeVowelledText(key).split(TRAILING_PUNCTUATION);
    return { text, punctuation, gloss, ...parseWord(text, gloss) };
  } catch (error) {
    if (!(error instanceof ContentError)) throw error;
    context.addIssue(error.message);
    return z.NEVER;
  }
});

const wordsSchema = z
  .array(wordSchema)
  .min(1)
  .transform((words, context) => {
    for (const [index, word] of words.entries()) {
      const hasInnerFullStop = word.punctuation === FULL_STOP && index < words.length - 1;
      const message = hasInnerFullStop
        ? "a full stop must end its phrase"
        : findJunctionProblem(word, words[index - 1]);
      if (message) context.addIssue({ code: "custom", path: [index], message });
    }
    return pronouncePhrase(words);
  });

/** Validates a phrase and converts its words to phonemes. */
export const phraseSchema = z.strictObject({ words: wordsSchema, fr: frenchSchema });
