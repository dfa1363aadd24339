import type { Locator, Page } from "@playwright/test";

import type { PreviewApi } from "@/dev/previewApi";
import { type AppState, openApp } from "@/scripts/preview/openApp";
import { type Translation, type TranslationKey, TRANSLATIONS } from "@/src/i18n/translation";
import type { Language } from "@/src/types/models";
import { getSupplication } from "@/test/supplications";

import { AudioProbe } from "./AudioProbe";

type Role = Parameters<Page["getByRole"]>[0];
type Values = Parameters<Translation["t"]>[1];

/** Finds the app's controls by role and localized label, and calls the preview's API. */
export class AppDriver {
  readonly t: Translation["t"];
  readonly audio: AudioProbe;
  /** A console error that matches none of these fails the test. */
  readonly expectedErrors: RegExp[] = [];

  constructor(
    readonly page: Page,
    readonly language: Language,
  ) {
    this.t = TRANSLATIONS[language].t;
    this.audio = new AudioProbe(page);
  }

  /** Opens the app and waits for its first screen. */
  async open(state: AppState = {}): Promise<void> {
    await openApp(this.page, state);
    await this.page.getByRole("heading").first().waitFor();
  }

  getByRole(role: Role, key: TranslationKey, values?: Values): Locator {
    return this.page.getByRole(role, { name: this.t(key, values), exact: true });
  }

  getButton(key: TranslationKey, values?: Values): Locator {
    return this.getByRole("button", key, values);
  }

  getText(key: TranslationKey, values?: Values): Locator {
    return this.excludeCovered(this.page.getByText(this.t(key, values)));
  }

  getByTestId(testId: string): Locator {
    return this.excludeCovered(this.page.getByTestId(testId));
  }

  getTitle(supplicationId: number): string {
    return getSupplication(supplicationId)[`title_${this.language}`];
  }

  getTitleHeading(supplicationId: number): Locator {
    return this.page.getByRole("heading", { name: this.getTitle(supplicationId) });
  }

  getSheet(): Locator {
    return this.page.getByRole("dialog");
  }

  async pressButton(key: TranslationKey, values?: Values): Promise<void> {
    await this.getButton(key, values).click();
  }

  async pressBackdrop(): Promise<void> {
    await this.getButton("close").click({ position: { x: 20, y: 10 } });
  }

  async openTab(name: "Reader" | "Index" | "Lists" | "Quiz" | "Settings"): Promise<void> {
    await this.getByRole("tab", `tab${name}`).click();
  }

  setControls(changes: Parameters<PreviewApi["setControls"]>[0]): Promise<void> {
    return this.page.evaluate((argument) => window.jawamiPreview.setControls(argument), changes);
  }

  getOutputs(): Promise<ReturnType<PreviewApi["getOutputs"]>> {
    return this.page.evaluate(() => window.jawamiPreview.getOutputs());
  }

  queryDatabase(sql: string): Promise<unknown[]> {
    return this.page.evaluate((argument) => window.jawamiPreview.queryDatabase(argument), sql);
  }

  /** Unlike a role query, a text or test ID query also matches other pages, tabs and screens. */
  private excludeCovered(locator: Locator): Locator {
    return locator.and(this.page.locator(':not([aria-hidden="true"] *)'));
  }
}
