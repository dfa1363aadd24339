import { openDatabaseSync } from "expo-sqlite";

import type { Database } from "@/src/types/dependencies";

export function openDatabase(): Database {
  return openDatabaseSync("jawami.db");
}
