import { createContext, use } from "react";

import { COLORS, type Colors, type ColorScheme, type Tint, TOPIC_COLORS } from "@/src/theme/colors";
import type { Topic } from "@/src/types/catalog";

export const ColorSchemeContext = createContext<ColorScheme>("light");

export function useColors(): Colors {
  return COLORS[use(ColorSchemeContext)];
}

export function useTopicTint(topic: Topic): Tint {
  return TOPIC_COLORS[topic][use(ColorSchemeContext)];
}

export type Tone = "primary" | "neutral" | "due" | "danger";

export function useTints(): Record<Tone, Tint> {
  const colors = useColors();
  return {
    primary: { container: colors.primaryContainer, accent: colors.primary },
    neutral: { container: colors.surfaceMuted, accent: colors.textMuted },
    due: { container: colors.dueContainer, accent: colors.due },
    danger: { container: colors.dangerContainer, accent: colors.danger },
  };
}
