import type { SearchEntry, SearchIndex } from "@/src/domain/searchIndex";
import {
  foldArabic,
  foldArabicLoosely,
  foldFrench,
  foldTranscription,
  normalizeText,
} from "@/src/domain/textFolding";
import type { Supplication } from "@/src/types/catalog";

type Matcher = (entry: SearchEntry) => boolean;

const TERM_SEPARATORS = /[\s.,;:!?«»“”"()،؛؟]+/;
const ONLY_APOSTROPHES_OR_HYPHENS = /^['\-\u2010-\u2015]*$/;
const ARABIC_LETTER = /[\u0621-\u06D5]/;
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
const NUMBER_SIGN = /(?:#|\bn[°o]|رقم)\s*(?=\d)/g;
/** The second alif of إلاه and اللاهم, which standard spelling omits. */
const WRITTEN_DAGGER_ALIF = /^(و?ا?لل?)ا(?=هم?$)/;
/** The last alif of الهدا, which may stand for ى. */
const FINAL_ALIF = /^(.{3,})ا$/;
/** The "l" of "lorgueil", typed without its apostrophe. */
const FRENCH_ELISION = /^(?:[cdjlmnst]|qu)(?=[aeiouyh])/;
const FRENCH_PLURAL = /^(.{4,})[sx]$/;
/** The "i" of "irhamni", which is silent in "wa-rḥamnī". */
const CONNECTING_VOWEL = /^[iu](?=[^aiu]{2})/;
/** A case ending or ta marbuta after a stem of four letters or more. A pause changes both. */
const WORD_ENDING = /^(.{4,}?)(?:(?<=a)t(?:[aiu]n?)?|[aiu]n?|h)$/;
/** The last vowel of "anta", which a pause drops. So short a stem must end a word to match. */
const SHORT_WORD_ENDING = /^(.{3})[aiu]$/;
/** Folded words that name any supplication, as in "doua du voyage", and that few texts contain. */
const GENERIC_TERM = /^(?:(?:ال)?(?:دعا|ادعيه)|invocations?|d[ou]{1,2}'?aa?s?|du|de|pour)$/;
const ARABIC_ARTICLE = /^ال(?=.{3})/;
// Shorter terms would match unrelated text across word boundaries.
const MIN_LOOSE_ARABIC_LENGTH = 3;
const MIN_JOINED_TRANSCRIPTION_LENGTH = 6;

function splitQuery(normalizedQuery: string): string[] {
  return (
    normalizedQuery
      // Both digit ranges start at a multiple of 16.
      .replace(ARABIC_INDIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(NUMBER_SIGN, "")
      .split(TERM_SEPARATORS)
      .filter((term) => !ONLY_APOSTROPHES_OR_HYPHENS.test(term))
  );
}

function isEntryNumber(term: string, { supplication }: SearchEntry): boolean {
  return /^\d+$/.test(term) && Number(term) === supplication.order;
}

/** Falls back to the loose spelling only if no entry of `index` has the closer one. */
function createArabicMatcher(index: SearchIndex, term: string): Matcher {
  const letters = foldArabic(term).replace(WRITTEN_DAGGER_ALIF, "$1");
  const spellings = [letters, letters.replace(FINAL_ALIF, "$1ي")].filter(
    (spelling) => spelling !== "",
  );
  const matchesSpelling: Matcher = (entry) =>
    spellings.some((spelling) => entry.getField("arabic").includes(spelling));

  const looseLetters = foldArabicLoosely(term);
  if (looseLetters.length < MIN_LOOSE_ARABIC_LENGTH || index.some(matchesSpelling)) {
    return matchesSpelling;
  }
  return (entry) => entry.getField("looseArabic").includes(looseLetters);
}

function createFrenchMatcher(term: string): Matcher {
  const spellingsByWord = foldFrench(term)
    .split(" ")
    .map((word) => [word.replace(FRENCH_PLURAL, "$1"), word.replace(FRENCH_ELISION, " $& ")]);
  return (entry) =>
    spellingsByWord.every((spellings) =>
      spellings.some((spelling) => entry.getField("french").includes(spelling)),
    );
}

function createTranscriptionMatcher(term: string): Matcher {
  // "al-nar" spells an article that the transcription assimilates: "an-nār".
  const sounds = foldTranscription(term.replace(/^[ae]l-(?=[a-z])/, ""));
  const stem = sounds.replace(CONNECTING_VOWEL, "").replace(WORD_ENDING, "$1");
  const pausalForm = sounds.replace(SHORT_WORD_ENDING, "$1 ");
  const canSpanWords = sounds.length >= MIN_JOINED_TRANSCRIPTION_LENGTH;
  return (entry) =>
    entry.getField("transcription").includes(stem) ||
    entry.getField("transcription").includes(pausalForm) ||
    (canSpanWords && entry.getField("joinedTranscription").includes(stem));
}

function isFrenchWord(index: SearchIndex, term: string): boolean {
  const paddedWord = ` ${foldFrench(term)} `;
  return index.some((entry) => entry.getField("french").includes(paddedWord));
}

function createMatchers(index: SearchIndex, terms: readonly string[]): Matcher[] {
  const latinTerms = terms.filter((term) => /[a-z]/.test(term));
  // Read as a transcription, the French "dette" would match "ziyādatan".
  const isFrenchQuery = latinTerms.every((term) => isFrenchWord(index, term));

  return terms.map((term) => {
    if (ARABIC_LETTER.test(term)) return createArabicMatcher(index, term);
    const matchesFrench = createFrenchMatcher(term);
    if (isFrenchQuery || !latinTerms.includes(term)) {
      return (entry) => isEntryNumber(term, entry) || matchesFrench(entry);
    }
    const matchesTranscription = createTranscriptionMatcher(term);
    return (entry) => matchesFrench(entry) || matchesTranscription(entry);
  });
}

function createExplanationMatcher(term: string): Matcher {
  const spelling = ARABIC_LETTER.test(term)
    ? foldArabic(term).replace(ARABIC_ARTICLE, "")
    : ` ${foldFrench(term)} `;
  return (entry) => spelling.trim() !== "" && entry.getField("explanation").includes(spelling);
}

function filterEntries(index: SearchIndex, matchers: readonly Matcher[]): SearchEntry[] {
  return index.filter((entry) => matchers.every((matchesTerm) => matchesTerm(entry)));
}

/** Widens a search that finds nothing: first without generic terms, then to the explanations. */
function findMatches(index: SearchIndex, terms: readonly string[]): SearchEntry[] {
  const matches = filterEntries(index, createMatchers(index, terms));
  const specificTerms = terms.filter((term) => !GENERIC_TERM.test(foldArabic(term)));
  if (matches.length > 0) return matches;
  if (specificTerms.length < terms.length) return findMatches(index, specificTerms);
  return filterEntries(index, terms.map(createExplanationMatcher));
}

/**
 * Returns the supplications that match every term of `query`, in catalog order, except that a
 * match by entry number comes first. A blank `query` returns all of them.
 */
export function searchCatalog(index: SearchIndex, query: string): Supplication[] {
  const normalizedQuery = normalizeText(query).trim();
  const terms = splitQuery(normalizedQuery);
  const isOnlyPunctuation = terms.length === 0 && normalizedQuery !== "";
  if (isOnlyPunctuation) return [];

  const matches = findMatches(index, terms);
  const numberMatches = matches.filter((entry) => terms.some((term) => isEntryNumber(term, entry)));
  return [...new Set([...numberMatches, ...matches])].map((entry) => entry.supplication);
}
