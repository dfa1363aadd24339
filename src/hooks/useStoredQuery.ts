import {
  type DefinedInitialDataOptions,
  type NonUndefinedGuard,
  useQuery,
  type UseQueryOptions,
} from "@tanstack/react-query";

import type { AppServices } from "@/src/services/appServices";
import type { Database } from "@/src/types/dependencies";

import { useServices } from "./useServices";

/** A synchronous database read, cached by TanStack Query under `key`. */
export type StoredQuery<Data> = { key: string; read: (services: AppServices) => Data };

type Options<Data, Value> = Pick<
  UseQueryOptions<Data, Error, Value>,
  "refetchInterval" | "refetchOnWindowFocus"
> & { select: (data: Data) => Value };

/** The first render already has the data, so no screen needs a loading state. */
export function useStoredQuery<Data, Value>(
  query: StoredQuery<Data>,
  options: Options<Data, Value>,
): Value {
  const services = useServices();
  const read = (): Data => query.read(services);
  const queryOptions: DefinedInitialDataOptions<Data, Error, Value> = {
    ...options,
    queryKey: [query.key],
    queryFn: read,
    initialData: read as () => NonUndefinedGuard<Data>,
  };
  return useQuery(queryOptions).data;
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
  for (const query of queries) services.queryClient.setQueryData([query.key], query.read(services));
  return true;
}
