import { useDeferredValue } from "react";

import { searchCatalog } from "@/src/domain/search";
import type { Catalog } from "@/src/types/catalog";

import { useServices } from "./useServices";

/** The results follow `query` at a lower priority, so that typing never waits for the rows. */
export function useSearchResults(query: string): Catalog {
  const { catalog, getSearchIndex } = useServices();
  const deferredQuery = useDeferredValue(query);
  return deferredQuery === "" ? catalog : searchCatalog(getSearchIndex(), deferredQuery);
}
