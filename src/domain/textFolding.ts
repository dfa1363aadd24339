// Folding maps the spellings of a word to one string that is only compared, never displayed.

// Latin accents, Arabic vowel and Quranic marks, and tatweel. Hamza above (U+0654) stays.
const MARKS = /[\u0300-\u036F\u0610-\u061A\u0640\u064B-\u0653\u0655-\u065F\u0670\u06D6-\u06ED]+/g;
// Soft hyphen, bidirectional controls, zero-width characters and variation selectors.
const INVISIBLE_CHARACTERS =
  /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFE00-\uFE0F\uFEFF]/g;
// U+00B4 is a spacing accent that some keyboards produce for an apostrophe.
const APOSTROPHES = /[`\u00B4\u02B9-\u02BF\u2018\u2019\u2032]/g;

/** Removes case, marks and invisible characters, and expands ligatures and presentation forms. */
export function normalizeText(text: string): string {
  return text
    .replace(APOSTROPHES, "'")
    .normalize("NFKD")
    .replace(MARKS, "")
    .replace(INVISIBLE_CHARACTERS, "")
    .toLowerCase();
}

/** Returns the letters of `text` without hamza, with ة as ه, ى as ي and Persian letters as Arabic. */
export function foldArabic(text: string): string {
  return normalizeText(text)
    .replace(/[ء\u0654]/g, "")
    .replace(/ٱ/g, "ا")
    .replace(/[ىیے]/g, "ي")
    .replace(/[ةۃہھە]/g, "ه")
    .replace(/ک/g, "ك");
}

/**
 * Extends `foldArabic` by dropping hamza seats, alifs and spaces, and by merging ظ with ض, so that
 * اسئلك equals أسألك, السموات equals السماوات and اغفرلي equals اغفر لي.
 */
export function foldArabicLoosely(text: string): string {
  return foldArabic(normalizeText(text).replace(/[ويىی]\u0654/g, ""))
    .replace(/[ا\s،.]/g, "")
    .replace(/ظ/g, "ض");
}

/** Returns `text` without accents and with spaces for punctuation. Other symbols stay. */
export function foldFrench(text: string): string {
  return normalizeText(text)
    .replace(/œ/g, "oe")
    .replace(/æ/g, "ae")
    .replace(/['\-\u2010-\u2015.,;:!?«»“”"()]/g, " ")
    .trim();
}

/**
 * Maps scholarly, French and chat spellings of Arabic sounds to one alphabet without doubled
 * letters, so that aʿūdhu, a3oudhou and aouzou are equal.
 */
export function foldTranscription(text: string): string {
  return normalizeText(text)
    .replace(/['23\-\u2010-\u2015]/g, "")
    .replace(/5/g, "kh")
    .replace(/7/g, "h")
    .replace(/[q9]/g, "k")
    .replace(/c/g, "s")
    .replace(/z/g, "d")
    .replace(/dj/g, "j")
    .replace(/([dgt])h+/g, "$1")
    .replace(/[ow]/g, "u")
    .replace(/ee|y/g, "i")
    .replace(/e/g, "a")
    .replace(/(sh|[a-z])\1+/g, "$1");
}
