import type { Topic } from "@/src/types/catalog";

export type ColorScheme = "light" | "dark";

const LIGHT_COLORS = {
  background: "#F5F1E8",
  surface: "#FFFDF8",
  surfaceMuted: "#ECE6D9",
  border: "#E0D9C9",
  text: "#1B2622",
  textMuted: "#59635E",
  primary: "#14584A",
  onPrimary: "#FFFFFF",
  primaryContainer: "#DCEAE2",
  due: "#7A4E00",
  dueContainer: "#F8E4B4",
  danger: "#A1312A",
  dangerContainer: "#F7DEDA",
};

export type Colors = typeof LIGHT_COLORS;

const DARK_COLORS: Colors = {
  background: "#0E1513",
  surface: "#18221F",
  surfaceMuted: "#222E2A",
  border: "#2C3A35",
  text: "#F0EBDF",
  textMuted: "#A4B0AA",
  primary: "#7FD1B6",
  onPrimary: "#06251D",
  primaryContainer: "#1B3A31",
  due: "#F2C766",
  dueContainer: "#3B2F12",
  danger: "#F4A39A",
  dangerContainer: "#41211E",
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** The outline of a hidden word: `textMuted` at 70% opacity. */
export function getMaskBorderColor({ textMuted }: Colors): string {
  return `${textMuted}B3`;
}

/** A background and the text color that is readable on it. */
export type Tint = { container: string; accent: string };

export const TOPIC_COLORS: Record<Topic, { headerBackground: string } & Record<ColorScheme, Tint>> =
  {
    guidance: {
      headerBackground: "#14584A",
      light: { container: "#DCEAE2", accent: "#14584A" },
      dark: { container: "#1B3A31", accent: "#7FD1B6" },
    },
    refuge: {
      headerBackground: "#34407F",
      light: { container: "#E0E3F4", accent: "#34407F" },
      dark: { container: "#252C4F", accent: "#B2BCF5" },
    },
    forgiveness: {
      headerBackground: "#672C52",
      light: { container: "#F1DFEA", accent: "#672C52" },
      dark: { container: "#3D2234", accent: "#E7ADD2" },
    },
    daily: {
      headerBackground: "#853F22",
      light: { container: "#F5E1D4", accent: "#853F22" },
      dark: { container: "#42281B", accent: "#F0B394" },
    },
    wellbeing: {
      headerBackground: "#14536E",
      light: { container: "#D9E9F0", accent: "#14536E" },
      dark: { container: "#173544", accent: "#8FCDE8" },
    },
    prayer: {
      headerBackground: "#4F5519",
      light: { container: "#E9EACB", accent: "#4F5519" },
      dark: { container: "#313419", accent: "#CDD381" },
    },
  };

/** Colors for content on a topic header background, which is dark in both themes. */
export const HEADER_COLORS = {
  defaultBackground: LIGHT_COLORS.primary,
  text: LIGHT_COLORS.onPrimary,
  textMuted: `${LIGHT_COLORS.onPrimary}D9`,
  track: `${LIGHT_COLORS.onPrimary}52`,
  raised: `${LIGHT_COLORS.onPrimary}24`,
  pattern: `${LIGHT_COLORS.onPrimary}14`,
  recessed: `${DARK_COLORS.background}52`,
  gold: "#EBCB85",
  onGold: "#3A2800",
};

export const HEADER_CHIP_TINT: Tint = {
  container: HEADER_COLORS.recessed,
  accent: HEADER_COLORS.text,
};

export const BACKDROP_COLOR = "#00000099";
export const SHADOW_COLOR = `${DARK_COLORS.background}33`;
export const RIPPLE_COLOR = `${DARK_COLORS.textMuted}4D`;
