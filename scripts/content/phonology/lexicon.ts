// The facts that a word's spelling does not show. All patterns match phonemes (see letters.ts).

const PROCLITICS = "(?:(?:wa|fa|bi|li|ka|la|ta)-?)*";

function createStemPattern(stem: string): RegExp {
  return new RegExp(`(?<=^${PROCLITICS}(?:.-)?)${stem}`);
}

/** Stems with an unwritten long a or a silent letter. `ḷ` is the heavy lam of the divine name. */
const IRREGULAR_STEMS: [RegExp, string][] = [
  [createStemPattern("l-?l[aā]h(?=[aiu]?$|umma$)"), "ḷḷāh"],
  [createStemPattern("ʾilah"), "ʾilāh"],
  [createStemPattern("haḏ(?=ā|ihi$|ayni$)"), "hāḏ"],
  [createStemPattern("hakaḏā"), "hākaḏā"],
  [createStemPattern("haʾulāʾ"), "hāʾulāʾ"],
  [createStemPattern("ḏalik"), "ḏālik"],
  [createStemPattern("lakin"), "lākin"],
  [createStemPattern("ʾūl[aā]ʾik"), "ʾulāʾik"],
  [createStemPattern("raḥman(?=[aiu]$)"), "raḥmān"],
  [createStemPattern("samawāt"), "samāwāt"],
];

export function applyIrregularStems(phonemes: string): string {
  return IRREGULAR_STEMS.reduce((result, rule) => result.replace(...rule), phonemes);
}

const PROPER_NAMES = ["muḥammad", "ʾibrāhīm"];

export const PROPER_NAME = createStemPattern(`(?:${PROPER_NAMES.join("|")})`);

/** The pronoun "I", whose final alif is pronounced only at a pause. */
export const FIRST_PERSON_PRONOUN = createStemPattern("ʾanā$");

/** Words whose final ha is a root letter, and so does not lengthen like the pronoun. */
export const FINAL_ROOT_HA = createStemPattern(
  "(?:[ʾnty](?:akra|afqa|ušbi)|fawāki|makāri|tawajju)h[iu]$",
);

/** Words whose connecting alif takes i although their first vowel is u. */
export const CONNECTING_I_BEFORE_U = /^(?:smu|bnu|mruʾ|bnū|mšū|mḍū|qḍū|ʾtū)/;

/** Stems before which an initial bi, li or la is a proclitic. An unlisted stem gets no hyphen. */
export const PROCLITIC_HOSTS = [
  ...PROPER_NAMES,
  "ʾasmāʿ",
  "ʿilm",
  "ʿizzat",
  "ḏanb",
  "faḍl",
  "ḥalāl",
  "ḥamd",
  "kalimāt",
  "kitāb",
  "mā$",
  "muʿāfāt",
  "munqalib",
  "niʿmat",
  "qudrat",
  "riḍā",
];
