import { readLists } from "@/src/storage/lists";
import type { UserList } from "@/src/types/models";

import { type StoredQuery, useStoredQuery } from "./useStoredQuery";

export const LISTS_QUERY: StoredQuery<UserList[]> = {
  key: "lists",
  read: ({ database, hasSupplication }) =>
    readLists(database).map((list) => ({
      ...list,
      // Items of entries that left the catalog stay stored, in case the entry returns.
      supplicationIds: list.supplicationIds.filter(hasSupplication),
    })),
};

/** Spares the Reader from reading every list at startup, when its queue is the catalog. */
const NO_LISTS_QUERY: StoredQuery<UserList[]> = { key: "noLists", read: () => [] };

export function useLists(): UserList[] {
  return useStoredQuery(LISTS_QUERY, (lists) => lists);
}

/** Returns null for a null `listId` or a deleted list. */
export function useList(listId: string | null): UserList | null {
  return useStoredQuery(
    listId === null ? NO_LISTS_QUERY : LISTS_QUERY,
    (lists) => lists.find((list) => list.id === listId) ?? null,
  );
}
