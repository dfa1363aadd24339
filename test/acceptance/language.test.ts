import { screen } from "@testing-library/react-native";

import { TRANSLATIONS } from "@/src/i18n/translation";
import { openTab, pressRole } from "@/test/actions";
import { getPager, getText } from "@/test/queries";
import { launchApp, renderApp } from "@/test/renderApp";
import { getSupplication } from "@/test/supplications";

const LAYOUTS = {
  ar: { direction: "rtl", readerTab: "القراءة" },
  fr: { direction: "ltr", readerTab: "Lecture" },
};

function expectLayout(device, language) {
  const { direction, readerTab } = LAYOUTS[language];
  expect(screen.getByRole("tab", { name: readerTab })).toBeSelected();
  expect(screen.getByTestId("root-view")).toHaveStyle({ direction });
  expect(getPager().props.layoutDirection).toBe(direction);
  expect(device.i18nManager.getNextDirection()).toBe(direction);
}

async function switchLanguage(device, currentLanguage, nextLanguage) {
  const { t } = TRANSLATIONS[currentLanguage];
  await openTab(t("tabSettings"));
  await pressRole("radio", t(`language_${nextLanguage}`));
  expect(device.reloadApp).toHaveBeenCalledTimes(1);
  await launchApp(device);
}

test("check 11: French lays out left to right, and the Arabic text stays right to left", async () => {
  const device = await renderApp({ deviceLanguageCode: "ar" });

  await switchLanguage(device, "ar", "fr");
  await openTab("Lecture");

  expectLayout(device, "fr");
  expect(getText(getSupplication(1).text_ar)).toHaveStyle({
    direction: "rtl",
    writingDirection: "rtl",
  });
});

test.each([
  ["ar", "ar"],
  ["fr", "fr"],
  ["en", "fr"],
  ["he", "fr"],
  [null, "fr"],
])("the first launch on a device in %s is in %s", async (deviceLanguageCode, language) => {
  const device = await renderApp({ deviceLanguageCode });

  expectLayout(device, language);
});

test.each([
  ["ar", "ar"],
  ["ar", "fr"],
  ["fr", "ar"],
  ["fr", "fr"],
])("a device in %s lays the interface in %s out without a reload", async (code, language) => {
  const device = await renderApp({ deviceLanguageCode: code, settings: { ui_lang: language } });

  expectLayout(device, language);
  expect(device.reloadApp).not.toHaveBeenCalled();
});

test.each([
  ["fr", "ar", "الإعدادات"],
  ["ar", "fr", "Réglages"],
])("returns to Settings after the reload from %s to %s", async (from, to, settingsTab) => {
  const device = await renderApp({ deviceLanguageCode: from });

  await switchLanguage(device, from, to);

  expect(screen.getByRole("tab", { name: settingsTab })).toBeSelected();
});

test("opens the Reader again at the launch after a language reload", async () => {
  const device = await renderApp();
  await switchLanguage(device, "fr", "ar");

  await launchApp(device);

  expectLayout(device, "ar");
});

test("keeps the translation left to right in the Arabic interface", async () => {
  await renderApp({ settings: { ui_lang: "ar", show_translation: true } });

  expect(getText(getSupplication(1).translation_fr)).toHaveStyle({
    direction: "ltr",
    writingDirection: "ltr",
  });
});
