// Writes the app's icon font and glyph map: the Material Icons named in ICON_NAMES. The complete font
// and map would add 400 KB to the app.
import { readFile, writeFile } from "node:fs/promises";

import subsetFont from "subset-font";

const SOURCE_DIRECTORY = "node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons";
const FONT_PATH = "assets/fonts/icons.ttf";
const GLYPH_MAP_PATH = "assets/fonts/icons.json";

const ICON_NAMES = [
  "add",
  "arrow-back",
  "arrow-downward",
  "arrow-upward",
  "bookmarks",
  "cancel",
  "check",
  "check-box",
  "check-box-outline-blank",
  "check-circle",
  "chevron-right",
  "close",
  "delete-outline",
  "done-all",
  "drag-handle",
  "edit",
  "error-outline",
  "expand-less",
  "expand-more",
  "format-list-bulleted",
  "forward-10",
  "headphones",
  "help-outline",
  "history",
  "info-outline",
  "lightbulb",
  "menu-book",
  "more-vert",
  "notifications-off",
  "pause",
  "pause-circle-filled",
  "play-arrow",
  "play-circle-filled",
  "play-circle-outline",
  "playlist-add",
  "playlist-play",
  "playlist-remove",
  "radio-button-checked",
  "radio-button-unchecked",
  "record-voice-over",
  "refresh",
  "remove",
  "repeat",
  "repeat-one",
  "replay",
  "replay-10",
  "restart-alt",
  "school",
  "search",
  "search-off",
  "share",
  "skip-next",
  "skip-previous",
  "speed",
  "tune",
  "undo",
  "visibility",
  "wifi-off",
];

async function generateIcons(): Promise<void> {
  const codePointsByName: Record<string, number> = JSON.parse(
    await readFile(`${SOURCE_DIRECTORY}/glyphmaps/MaterialIcons.json`, "utf8"),
  );
  const glyphMap = Object.fromEntries(
    ICON_NAMES.map((name) => {
      const codePoint = codePointsByName[name];
      if (codePoint === undefined) throw new Error(`Unknown Material icon name: ${name}`);
      return [name, codePoint];
    }),
  );
  const font = await subsetFont(
    await readFile(`${SOURCE_DIRECTORY}/Fonts/MaterialIcons.ttf`),
    String.fromCodePoint(...Object.values(glyphMap)),
    { targetFormat: "sfnt" },
  );

  await writeFile(FONT_PATH, font);
  await writeFile(GLYPH_MAP_PATH, `${JSON.stringify(glyphMap, null, 2)}\n`);
}

void generateIcons();
