import { expect } from "@playwright/test";

import { test } from "./support/fixtures";
import { dragElement } from "./support/gestures";

for (const buttonKey of ["addToList", "openPlayer"] as const) {
  test.describe(`the sheet opened by ${buttonKey}`, () => {
    test.beforeEach(async ({ app }) => {
      await app.open({ seed: { sample: "progress" } });
      await app.pressButton(buttonKey);
      await expect(app.getSheet()).toBeVisible();
    });

    test("closes on a downward drag", async ({ app }) => {
      await dragElement(app.getSheet().getByRole("heading"), { y: 180 });

      await expect(app.getSheet()).toBeHidden();
    });

    test("closes on a tap on the backdrop", async ({ app }) => {
      await app.pressBackdrop();

      await expect(app.getSheet()).toBeHidden();
    });
  });
}

test("a tap on the backdrop asks before discarding a typed name", async ({ app }) => {
  await app.open();
  await app.openTab("Lists");
  await app.pressButton("createList");
  await app.getByRole("textbox", "listName").fill("Morning");

  await app.pressBackdrop();

  await expect(app.getText("discardNameQuestion")).toBeVisible();
  await expect(app.getByRole("textbox", "listName")).toHaveValue("Morning");
});
