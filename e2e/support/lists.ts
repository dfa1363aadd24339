import type { Locator } from "@playwright/test";

import type { AppDriver } from "./AppDriver";
import { getBox, startDrag } from "./gestures";

export async function openList(app: AppDriver, name: string): Promise<void> {
  await app.openTab("Lists");
  await app.page.getByRole("button", { name: new RegExp(`^${name}`) }).click();
}

export function getOptionsButtons(app: AppDriver): Locator {
  return app.page.getByRole("button", { name: new RegExp(`^${app.t("options")}`) });
}

/** Drags the first row down by `rowCount` rows, without releasing it. */
export async function startRowDrag(app: AppDriver, rowCount: number): Promise<void> {
  const handles = app.getByTestId("drag-handle");
  const firstBox = await getBox(handles.nth(0));
  const secondBox = await getBox(handles.nth(1));
  await startDrag(handles.first(), { y: (secondBox.y - firstBox.y) * rowCount });
}
