import createIconSet from "@expo/vector-icons/createIconSet";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import glyphMap from "@/assets/fonts/icons.json";
import { useTranslation } from "@/src/hooks/useTranslation";

/** To add an icon, list it in scripts/generateIcons.ts and run `npm run icons:build`. */
export type IconName = keyof typeof glyphMap;

const MaterialIcons = createIconSet(glyphMap, "icons", require("@/assets/fonts/icons.ttf"));

export const ICON_FONT = MaterialIcons.font;

type Props = { name: IconName; color: string; size?: number };

/** Icons that point along the reading direction. Media controls never mirror. */
const MIRRORED_ICONS: ReadonlySet<IconName> = new Set([
  "arrow-back",
  "chevron-right",
  "format-list-bulleted",
  "playlist-add",
  "playlist-remove",
  "record-voice-over",
  "undo",
]);

export function Icon({ name, color, size = 24 }: Props): ReactElement {
  const isMirrored = useTranslation().direction === "rtl" && MIRRORED_ICONS.has(name);
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      color={color}
      size={size}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
