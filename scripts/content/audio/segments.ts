/** One MBROLA phoneme, named by its symbol in the ar2 voice. */
export type Segment = {
  symbol: string;
  durationMs: number;
  kind: "consonant" | "vowel" | "stressedVowel";
};

/** The symbols that differ from the phoneme's own character. */
const SYMBOLS: Record<string, string> = {
  ʾ: "?",
  ṯ: "T",
  j: "Z",
  ḥ: "X",
  ḫ: "x",
  ḏ: "D",
  š: "S",
  ṣ: "s.",
  ḍ: "d.",
  ṭ: "t.",
  ẓ: "z.",
  ʿ: "H",
  ġ: "G",
  ḷ: "l",
  y: "j",
  ā: "a",
  ī: "i",
  ū: "u",
};

const VOWEL = /[aiuāīū]/;
const LONG_VOWEL = /[āīū]/;
const EMPHATIC = /[ṣḍṭẓḷ]/;
const VOICELESS = /[tṯḥḫsšṣṭfqk]/;
/** A vowel, a consonant or a geminate. */
const SOUND = /([^aiuāīū])\1?|./g;
const FINAL_CONSONANT_EXTRA_MS = 50;

type SoundContext = {
  /** The previous phoneme in the phrase, or an empty string. */
  previous: string;
  isPhraseFinal: boolean;
  isLastVowel: boolean;
};

function getConsonantDurationMs(phoneme: string, isGeminate: boolean): number {
  if (phoneme === "r") return isGeminate ? 160 : 70;
  if (isGeminate) return /[mn]/.test(phoneme) ? 260 : 210;
  return VOICELESS.test(phoneme) ? 120 : 90;
}

function createConsonantSegments(sound: string, context: SoundContext): Segment[] {
  const phoneme = sound.charAt(0);
  const isGeminate = sound.length === 2;
  const symbol = SYMBOLS[phoneme] ?? phoneme;
  const extraMs = context.isPhraseFinal ? FINAL_CONSONANT_EXTRA_MS : 0;
  const durationMs = getConsonantDurationMs(phoneme, isGeminate);
  const kind = "consonant";

  // The voice has no diphone from silence to hamza.
  if (phoneme === "ʾ" && context.previous === "") return [];
  // The diphone between two hamzas adds the glottal closure.
  if (phoneme === "ʾ" && VOWEL.test(context.previous)) {
    return [0, extraMs].map((addedMs) => ({ symbol, durationMs: durationMs / 2 + addedMs, kind }));
  }
  // The voice's jim is a fricative; a d before it makes the affricate.
  if (phoneme === "j") {
    return [
      { symbol: "d", durationMs: isGeminate ? 140 : 40, kind },
      { symbol, durationMs: 70 + extraMs, kind },
    ];
  }
  return [{ symbol, durationMs: durationMs + extraMs, kind }];
}

function getVowelDurationsMs(phoneme: string, context: SoundContext): number[] {
  const { previous, isPhraseFinal, isLastVowel } = context;
  if (!LONG_VOWEL.test(phoneme)) return [isLastVowel ? 130 : 105];
  const durationMs = isLastVowel ? 340 : 250;
  // As one segment, a long a after these consonants sounds nearly emphatic.
  if (phoneme === "ā" && /[fwb]/.test(previous)) return [40, durationMs - 80, 40];
  return isPhraseFinal && !/[qrġḫ]/.test(previous) ? [240, 100] : [durationMs];
}

/** The stress falls on a superheavy final syllable, else a heavy penult, else the antepenult. */
function findStressIndex(phonemes: string): number | undefined {
  const rhymes = [...phonemes.matchAll(/[aiuāīū][^aiuāīū]*/g)];
  const [final, penult, antepenult] = [rhymes.at(-1), rhymes.at(-2), rhymes.at(-3)];
  if (final && /^(?:[āīū].|...)/.test(final[0])) return final.index;
  // The last consonant of a non-final match is the next syllable's onset.
  if (penult && /^(?:[āīū]|...)/.test(penult[0])) return penult.index;
  return (antepenult ?? penult)?.index;
}

/** Converts one word's phonemes, given the phonemes before and after it in its phrase. */
export function createWordSegments(word: string, before: string, after: string): Segment[] {
  const phonemes = word.replaceAll("-", "");
  const stressIndex = findStressIndex(phonemes);

  return [...phonemes.matchAll(SOUND)].flatMap(({ 0: sound, index }): Segment[] => {
    const remainder = phonemes.slice(index + sound.length) + after;
    const context = {
      previous: (before + phonemes.slice(0, index)).slice(-1),
      isPhraseFinal: remainder === "",
      isLastVowel: !VOWEL.test(remainder),
    };
    if (!VOWEL.test(sound)) return createConsonantSegments(sound, context);

    const symbol = (SYMBOLS[sound] ?? sound) + (EMPHATIC.test(context.previous) ? "." : "");
    const kind = index === stressIndex ? "stressedVowel" : "vowel";
    return getVowelDurationsMs(sound, context).map((durationMs) => ({ symbol, durationMs, kind }));
  });
}
