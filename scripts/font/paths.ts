// Both paths are relative to the project's root directory.
export const SOURCE_FONT_FILE =
  "node_modules/@expo-google-fonts/amiri/400Regular/Amiri_400Regular.ttf";
export const BUNDLED_FONT_FILE = "assets/fonts/amiri.ttf";
