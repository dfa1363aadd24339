import type { Locator, Page } from "@playwright/test";

type Offset = { x?: number; y?: number };
type Box = { x: number; y: number; width: number; height: number };

const DRAG_STEP_COUNT = 10;

export async function getBox(locator: Locator): Promise<Box> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`No bounding box for locator: ${locator}`);
  return box;
}

async function waitForFrame(page: Page): Promise<void> {
  await page.evaluate(() => new Promise(requestAnimationFrame));
}

/** Presses the center of `locator` and moves by `offset`, one step a frame, without releasing. */
export async function startDrag(locator: Locator, { x = 0, y = 0 }: Offset): Promise<void> {
  const page = locator.page();
  await locator.hover();
  const box = await getBox(locator);
  await page.mouse.down();
  for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
    await waitForFrame(page);
    await page.mouse.move(
      box.x + box.width / 2 + (x * step) / DRAG_STEP_COUNT,
      box.y + box.height / 2 + (y * step) / DRAG_STEP_COUNT,
    );
  }
  await waitForFrame(page);
}

export async function dragElement(locator: Locator, offset: Offset): Promise<void> {
  await startDrag(locator, offset);
  await locator.page().mouse.up();
}
