import type { ProgressStatus } from "@/src/types/models";

export const CATALOG_FILTERS = ["all", "memorized", "new", "due"] as const;

export type CatalogFilter = (typeof CATALOG_FILTERS)[number];

export function matchesFilter(status: ProgressStatus, filter: CatalogFilter): boolean {
  if (filter === "all") return true;
  // A due item is still memorized.
  if (filter === "memorized") return status !== "new";
  return status === filter;
}
