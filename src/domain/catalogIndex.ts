import type { Catalog, Supplication } from "@/src/types/catalog";

import { getItemAt } from "./getItemAt";
import { createWordPool, type WordPool } from "./gapQuestion";
import { createSearchIndex, type SearchIndex } from "./searchIndex";

export type CatalogIndex = {
  catalog: Catalog;
  firstSupplication: Supplication;
  hasSupplication: (supplicationId: number) => boolean;
  getSupplication: (supplicationId: number) => Supplication;
  getSearchIndex: () => SearchIndex;
  getWordPool: () => WordPool;
};

/** The search index and the word pool are built at their first use, to keep them out of startup. */
export function createCatalogIndex(catalog: Catalog): CatalogIndex {
  const supplicationsById = new Map(catalog.map((supplication) => [supplication.id, supplication]));
  let searchIndex: SearchIndex | undefined;
  let wordPool: WordPool | undefined;

  return {
    catalog,
    firstSupplication: getItemAt(catalog, 0),
    hasSupplication: (supplicationId) => supplicationsById.has(supplicationId),
    getSupplication: (supplicationId) => {
      const supplication = supplicationsById.get(supplicationId);
      if (!supplication) throw new Error(`Unknown supplicationId: ${supplicationId}`);
      return supplication;
    },
    getSearchIndex: () => (searchIndex ??= createSearchIndex(catalog)),
    getWordPool: () => (wordPool ??= createWordPool(catalog)),
  };
}
