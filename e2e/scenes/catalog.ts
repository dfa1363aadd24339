import { catalog } from "@/src/data/catalog";
import type { CatalogFilter } from "@/src/domain/catalogFilter";

import type { AppDriver } from "../support/AppDriver";
import { insertMemorizedProgress } from "../support/seeds";
import type { Scene } from "./scene";

async function openIndex(app: AppDriver, filter: CatalogFilter, query = ""): Promise<void> {
  await app.openTab("Index");
  await app.getByRole("radio", `filter_${filter}`).click();
  if (query) await app.getByRole("searchbox", "search").fill(query);
}

export const INDEX_SCENES: Scene[] = [
  {
    name: "index",
    isScreen: true,
    seed: { sample: "progress" },
    arrange: (app) => app.openTab("Index"),
    getTarget: (app) => app.getByRole("searchbox", "search"),
  },
  {
    name: "index-search",
    seed: { sample: "progress" },
    arrange: (app) => openIndex(app, "all", app.language === "ar" ? "اسالك" : "pardon"),
    getTarget: (app) => app.getButton("clearSearch"),
  },
  {
    name: "index-no-results",
    arrange: (app) => openIndex(app, "all", "xyz"),
    getTarget: (app) => app.getText("noResultsMessage"),
  },
  {
    name: "index-no-results-in-filter",
    arrange: (app) => openIndex(app, "memorized", "pardon"),
    getTarget: (app) => app.getText("noResultsInFilterMessage"),
  },
  {
    name: "index-none-memorized",
    arrange: (app) => openIndex(app, "memorized"),
    getTarget: (app) => app.getText("emptyFilterTitle_memorized"),
  },
  {
    name: "index-none-due",
    arrange: (app) => openIndex(app, "due"),
    getTarget: (app) => app.getText("emptyFilterTitle_due"),
  },
  {
    name: "index-all-memorized",
    seed: {
      sql: insertMemorizedProgress(
        catalog.map(({ id }) => id),
        1,
      ),
    },
    arrange: (app) => openIndex(app, "new"),
    getTarget: (app) => app.getText("emptyFilterTitle_new"),
  },
];
