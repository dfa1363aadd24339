import { expect, test as baseTest } from "@playwright/test";

import { AppDriver } from "./AppDriver";

const EXTERNAL_URL = /^https?:\/\/(?!127\.0\.0\.1:)/;

/**
 * The interface language follows the `locale` option. A test fails on an uncaught exception, an
 * unexpected console error, or an external request that it does not intercept with `page.route`.
 */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: [
    async ({ context, page, locale }, runTest) => {
      const app = new AppDriver(page, locale === "ar" ? "ar" : "fr");
      const errors: string[] = [];
      page.on("pageerror", (error) => errors.push(`Uncaught exception: ${error.stack}`));
      page.on("console", (message) => {
        const text = message.text();
        if (message.type() === "error" && !app.expectedErrors.some((error) => error.test(text))) {
          errors.push(`Console error: ${text}`);
        }
      });
      await context.route(EXTERNAL_URL, (route) => {
        errors.push(`External request: ${route.request().url()}`);
        return route.abort();
      });
      await app.audio.install();

      await runTest(app);

      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});
