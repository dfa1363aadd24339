import {
  foldArabic,
  foldArabicLoosely,
  foldFrench,
  foldTranscription,
} from "@/src/domain/textFolding";
import type { Catalog, Supplication } from "@/src/types/catalog";

/** The article in "fi d-dunyā", with the space before it. */
const DETACHED_ARTICLE = / ([^\saiu]{1,2})-/g;

function listTranscriptionForms({ transliteration, phrases }: Supplication): string {
  const isolatedForms = phrases.flatMap(({ words }) => words.map((word) => word.transliteration));
  // People attach the article to the preceding word, as it is pronounced: "fid dunya".
  const phraseForms = transliteration.replace(DETACHED_ARTICLE, "$1 ");
  // Every word is followed by a space, the last one too.
  return `${phraseForms} ${isolatedForms.join(" ")} `;
}

const FIELD_BUILDERS = {
  arabic: ({ title_ar, text_ar }) => foldArabic(`${title_ar} ${text_ar}`),
  looseArabic: ({ title_ar, text_ar }) => foldArabicLoosely(`${title_ar} ${text_ar}`),
  // Padded so that every word lies between two spaces.
  french: ({ title_fr, translation_fr }) => ` ${foldFrench(`${title_fr} ${translation_fr}`)} `,
  transcription: (supplication) => foldTranscription(listTranscriptionForms(supplication)),
  joinedTranscription: ({ transliteration }) =>
    foldTranscription(transliteration.replace(/[\s,.]/g, "")),
  explanation: ({ explanation_ar, explanation_fr, source }) =>
    ` ${foldArabic(explanation_ar)} ${foldFrench(explanation_fr)} ${source.book_number} `,
} satisfies Record<string, (supplication: Supplication) => string>;

type SearchField = keyof typeof FIELD_BUILDERS;

export type SearchEntry = {
  supplication: Supplication;
  /** Folds the field on first use and caches it. */
  getField(field: SearchField): string;
};

export type SearchIndex = readonly SearchEntry[];

/** Does no text processing: each field is folded when it is first needed. */
export function createSearchIndex(catalog: Catalog): SearchIndex {
  return catalog.map((supplication) => {
    const fields: Partial<Record<SearchField, string>> = {};
    return {
      supplication,
      getField: (field) => (fields[field] ??= FIELD_BUILDERS[field](supplication)),
    };
  });
}

/** Folds the fields that most queries need, so that the first keys do not have to. */
export function prepareSearchIndex(index: SearchIndex): void {
  for (const { getField } of index) {
    getField("arabic");
    getField("french");
    getField("transcription");
  }
}
