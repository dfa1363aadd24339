export type Topic = "guidance" | "refuge" | "forgiveness" | "daily" | "wellbeing" | "prayer";

/** The interval of a recitation in which a word or phrase is spoken, without the silence after it. */
export type Timing = { start_ms: number; end_ms: number };

export type Word = {
  /** Vowelled, without punctuation. */
  text_ar: string;
  /** The punctuation that follows the word, or an empty string. */
  punctuation: string;
  /** The word's form in isolation. */
  transliteration: string;
  gloss_fr: string;
  /** Index in `Supplication.glossary` of the entry that explains this word. */
  glossary_index: number | null;
  /** Null for a human recording, which has phrase timings only. */
  timing: Timing | null;
};

export type Phrase = {
  words: Word[];
  translation_fr: string;
  transliteration: string;
  timing: Timing;
};

type GlossaryEntry = { term_ar: string; note_ar: string; note_fr: string };

export type Source = {
  /** Hadith number in Riyad as-Salihin. */
  book_number: number;
  narrator_ar: string;
  narrator_fr: string;
  /** The primary collections' names, joined, without hadith numbers. */
  collection_ar: string;
  collection_fr: string;
  grade: "sahih" | "hasan";
  grader_ar: string;
  grader_fr: string;
};

type ExplanationCredit = { speaker_ar: string; speaker_fr: string; site: string };

export type Reciter = { name_ar: string; name_fr: string };

export type Supplication = {
  id: number;
  order: number;
  topic: Topic;
  title_ar: string;
  title_fr: string;
  text_ar: string;
  translation_fr: string;
  transliteration: string;
  explanation_ar: string;
  explanation_fr: string;
  glossary: GlossaryEntry[];
  phrases: Phrase[];
  source: Source;
  recitation_file: string;
  recitation_ms: number;
  /** Null for the synthetic voice. */
  reciter: Reciter | null;
  explanation_audio_url: string | null;
  explanation_audio_credit: ExplanationCredit | null;
};

/** All supplications, sorted by `order`. Never empty. */
export type Catalog = readonly Supplication[];
