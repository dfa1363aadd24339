import {
  type DefinedInitialDataOptions,
  type NonUndefinedGuard,
  useQuery,
} from "@tanstack/react-query";

import type { AppServices } from "@/src/services/appServices";
import type { Database } from "@/src/types/dependencies";

import { useServices } from "./useServices";

/** A synchronous database read, cached by TanStack Query under `key`. */
export type StoredQuery<Data> = { key: string; read: (services: AppServices) => Data };

/** `initialData` gives the first render its data, so no screen needs a loading state. */
export function createQueryOptions<Data>(
  query: StoredQuery<Data>,
  services: AppServices,
): DefinedInitialDataOptions<Data> {
  const read = (): Data => query.read(services);
  return {
    queryKey: [query.key],
    queryFn: read,
    initialData: read as () => NonUndefinedGuard<Data>,
  };
}

/** The component re-renders only when the value returned by `select` changes. */
export function useStoredQuery<Data, Value>(
  query: StoredQuery<Data>,
  select: (data: Data) => Value,
): Value {
  const options = createQueryOptions(query, useServices());
  return useQuery({ ...options, select }).data;
}

export function refreshQuery(services: AppServices, query: StoredQuery<unknown>): void {
  services.queryClient.setQueryData([query.key], query.read(services));
}

/**
 * Runs `write`, then rereads `queries`. If the write fails, shows a message, leaves the stored
 * state on screen and returns false.
 */
export function writeAndRefresh(
  services: AppServices,
  queries: readonly StoredQuery<unknown>[],
  write: (database: Database) => void,
): boolean {
  try {
    write(services.database);
  } catch {
    services.messageStore.showMessage("writeFailed");
    return false;
  }
  for (const query of queries) refreshQuery(services, query);
  return true;
}
