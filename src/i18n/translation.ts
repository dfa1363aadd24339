import { I18n, useMakePlural as createPluralizer } from "i18n-js";
import { ar as arabicPluralRule, fr as frenchPluralRule } from "make-plural/plurals";

import type { Language } from "@/src/types/models";

import { ar } from "./ar";
import { type Direction, getDirection } from "./bidi";
import { fr } from "./fr";

export type TranslationKey = keyof typeof fr;

export type Translation = {
  language: Language;
  direction: Direction;
  /** `values` must not hold text typed by the user: i18n-js would expand a `%{…}` inside it. */
  t: (key: TranslationKey, values?: Record<string, string | number>) => string;
};

const i18n = new I18n({ ar, fr });
i18n.pluralization.register("ar", createPluralizer({ pluralizer: arabicPluralRule }));
i18n.pluralization.register("fr", createPluralizer({ pluralizer: frenchPluralRule }));

function createTranslation(language: Language): Translation {
  return {
    language,
    direction: getDirection(language),
    t: (key, values) => i18n.t(key, { ...values, locale: language }),
  };
}

export const TRANSLATIONS: Record<Language, Translation> = {
  ar: createTranslation("ar"),
  fr: createTranslation("fr"),
};
