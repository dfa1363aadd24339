export type Language = "ar" | "fr";
export type ThemePreference = "light" | "dark" | "system";
export type RepeatMode = "off" | "one" | "all";
export type Grade = "knew" | "missed";
export type QuizScope = "memorized" | "list" | "due";
export type QuizMode = "recall" | "gaps";
export type ReviewStage = 1 | 2 | 3 | 4 | 5;
export type ProgressStatus = "new" | "memorized" | "due";

/** Dates are local ISO strings with their UTC offset. */
export type Progress = {
  supplication_id: number;
  memorized: boolean;
  memorized_at: string | null;
  stage: 0 | ReviewStage;
  due_at: string | null;
  last_reviewed_at: string | null;
  lapses: number;
  /** The phrase at which an interrupted lesson resumes. */
  lesson_phrase_index: number | null;
};

/** A list with the IDs of its items, in order. */
export type UserList = {
  id: string;
  name: string;
  created_at: string;
  supplicationIds: number[];
};

export type QuizSession = {
  id: string;
  scope: QuizScope;
  list_id: string | null;
  mode: QuizMode;
  started_at: string;
  score: number;
  total: number;
};

export type Settings = {
  ui_lang: Language;
  theme: ThemePreference;
  ar_font_pt: number;
  content_font_pt: number;
  show_translation: boolean;
  show_transliteration: boolean;
  show_phrases: boolean;
  repeat: RepeatMode;
  auto_next: boolean;
  playback_rate: number;
  reminder: boolean;
  /** A supplication ID, not a page index. */
  last_page: number;
  /** Set before a language reload, so that the app returns to Settings. */
  reopen_settings: boolean;
};
