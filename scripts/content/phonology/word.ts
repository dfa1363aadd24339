import { ContentError } from "../errors";
import { ALIF, isBare, LAM, type Letter, splitLetters, TA_MARBUTA } from "./letters";
import { applyIrregularStems, CONNECTING_I_BEFORE_U, PROCLITIC_HOSTS } from "./lexicon";
import { convertConnectedLetters, convertLetters, hasSilentFinalAlif } from "./spelling";

export type ParsedWord = {
  /** The word with its full ending, without its connecting vowel, hyphenated after each prefix. */
  phonemes: string;
  /** The vowel that precedes `phonemes` when nothing else does, or null if none is needed. */
  connectingVowel: "a" | "i" | "u" | null;
  hasTanwin: boolean;
  hasTaMarbuta: boolean;
};

const PROCLITIC_SEQUENCE = /^(?:wa|fa)?(?:bi|li|ka|la|ta)?$/;
const MAX_PROCLITIC_COUNT = 2;
const CONJUNCTION_GLOSS = /^(?:(?:et|ni|mais)(?:[ ,]|$)|(?:alors|tandis) qu)/i;
const PROCLITIC_BEFORE_HOST = new RegExp(
  `(?<=^(?:wa-|fa-)?)(?:bi|li|la)(?=${PROCLITIC_HOSTS.join("|")})`,
);

/** Whether the letters begin with two consonants, or with the article before a connecting alif. */
function startsWithCluster([first, second]: Letter[]): boolean {
  if (!first || !second) return false;
  if (!first.mark || first.hasShadda) return true;
  return first.base === LAM && first.mark === "i" && isBare(second, ALIF);
}

/** Converts a word whose stem starts with a connecting alif, written or dropped after a lam. */
function convertConnectedWord(letters: Letter[]): string | null {
  for (let index = 0; index <= MAX_PROCLITIC_COUNT; index += 1) {
    const proclitics = convertLetters(letters.slice(0, index));
    if (!PROCLITIC_SEQUENCE.test(proclitics)) return null;

    const hasAlif = isBare(letters[index], ALIF);
    const stem = letters.slice(hasAlif ? index + 1 : index);
    const startsWithLam = stem[0]?.base === LAM;
    // Before a geminate, the alif of kāffah, lāmmah and tāmmah is a long vowel.
    const isLongVowel = /[klt]a$/.test(proclitics) && stem[0]?.hasShadda && !startsWithLam;
    const canConnect = hasAlif ? !isLongVowel : startsWithLam && /l[ia]$/.test(proclitics);
    if (canConnect && startsWithCluster(stem)) {
      return proclitics.replace(/../g, "$&-") + convertConnectedLetters(stem);
    }
  }
  return null;
}

/**
 * Hyphenates the proclitics that no connecting alif reveals. Spelling cannot tell wa-ʿadhābi from
 * waʿadtahū, so wa is a conjunction only if the gloss starts with one.
 */
function hyphenateProclitics(phonemes: string, gloss: string): string {
  const conjunction = CONJUNCTION_GLOSS.test(gloss)
    ? /^wa(?=[^-][aiuāīū])|^fa(?=ʾi)/
    : /^[wf]a(?=ʾi)/;
  return phonemes.replace(conjunction, "$&-").replace(PROCLITIC_BEFORE_HOST, "$&-");
}

function getConnectingVowel(phonemes: string): ParsedWord["connectingVowel"] {
  if (/^.[aiuāīū]/.test(phonemes)) return null;
  if (/^(?:.-|ll|ḷḷ)/.test(phonemes)) return "a";
  return /^..[uū]/.test(phonemes) && !CONNECTING_I_BEFORE_U.test(phonemes) ? "u" : "i";
}

/** Converts one vowelled word to phonemes. Throws a ContentError if it cannot be pronounced. */
export function parseWord(text: string, gloss: string): ParsedWord {
  const writtenLetters = splitLetters(text);
  const letters = hasSilentFinalAlif(writtenLetters) ? writtenLetters.slice(0, -1) : writtenLetters;
  const spelledPhonemes = convertConnectedWord(letters) ?? convertLetters(letters);
  if (!/[aiuāīū]/.test(spelledPhonemes)) throw new ContentError("the word has no vowel");

  const phonemes = applyIrregularStems(hyphenateProclitics(spelledPhonemes, gloss));
  const lastLetter = letters.at(-1);
  return {
    phonemes,
    connectingVowel: getConnectingVowel(phonemes),
    hasTanwin: lastLetter?.mark?.endsWith("n") ?? false,
    hasTaMarbuta: lastLetter?.base === TA_MARBUTA,
  };
}
