import type { Catalog } from "@/src/types/catalog";

import supplications from "./supplications.json";

// A JSON import widens `topic` and `grade` to string; the content build has validated both.
export const catalog = supplications as Catalog;
