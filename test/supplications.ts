import { catalog } from "@/src/data/catalog";
import { createCatalogIndex } from "@/src/domain/catalogIndex";
import { getWords } from "@/src/domain/words";

/** The entry with 3 words. */
export const SHORTEST_ID = 6;
/** The entry with 67 words. */
export const LONGEST_ID = 26;
/** An entry with an audio explanation. */
export const EXPLAINED_ID = 8;

/** Returns the bundled entry with this ID. */
export const { getSupplication } = createCatalogIndex(catalog);

export function getTitle(supplicationId: number) {
  return getSupplication(supplicationId).title_fr;
}

export function getSupplicationWords(supplicationId: number) {
  return getWords(getSupplication(supplicationId).phrases);
}
