import "dayjs/locale/ar";
import "dayjs/locale/fr";

import type { Dayjs } from "dayjs";

import type { Source, Supplication } from "@/src/types/catalog";
import type { Language, UserList } from "@/src/types/models";

import type { Translation } from "./translation";

export function joinDetails(...details: string[]): string {
  return details.join("\u00A0· ");
}

/** Puts a word joiner after each hyphen, because Readex Pro has no non-breaking hyphen. */
export function preventHyphenBreaks(text: string): string {
  return text.replaceAll("-", "-\u2060");
}

export function formatNumberedTitle(supplication: Supplication, language: Language): string {
  return `${supplication.order}. ${supplication[`title_${language}`]}`;
}

export function formatSource(source: Source, { t, language }: Translation): string {
  const collection = source[`collection_${language}`];
  const grader = source[`grader_${language}`];
  return joinDetails(
    t("bookReference", { number: source.book_number }),
    t("collectedBy", { collection }),
    // Al-Bukhari and Muslim grade the hadiths that they collect, so the name appears once.
    grader === collection ? t(`grade_${source.grade}`) : t(`gradedBy_${source.grade}`, { grader }),
  );
}

export function formatShareMessage(supplication: Supplication, translation: Translation): string {
  return [
    supplication[`title_${translation.language}`],
    supplication.text_ar,
    supplication.translation_fr,
    formatSource(supplication.source, translation),
  ].join("\n\n");
}

/** Returns the name of the reciter, or the label of the synthetic voice. */
export function formatVoice(supplication: Supplication, { t, language }: Translation): string {
  return supplication.reciter?.[`name_${language}`] ?? t("syntheticVoice");
}

export function formatExplanationCredit(
  { explanation_audio_credit: credit }: Supplication,
  { language }: Translation,
): string {
  return credit ? joinDetails(credit[`speaker_${language}`], credit.site) : "";
}

export function formatPlaybackRate(rate: number, { t }: Translation): string {
  return `${String(rate).replace(".", t("decimalSeparator"))}×`;
}

/** Returns "today", "tomorrow" or "in N days". An overdue `dayCount` reads as today. */
export function formatRelativeDay(dayCount: number, { t }: Translation): string {
  return dayCount <= 0 ? t("today") : t("inDays", { count: dayCount });
}

export function formatDate(date: Dayjs, pattern: string, { language }: Translation): string {
  // dayjs misspells the Arabic Monday with a hamza.
  return date.locale(language).format(pattern).replace("إثنين", "اثنين");
}

export function formatListSize(list: UserList, { t }: Translation): string {
  return t("supplicationCount", { count: list.supplicationIds.length });
}
