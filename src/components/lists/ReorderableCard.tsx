import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { Card } from "@/src/components/ui/Card";
import { Icon } from "@/src/components/ui/Icon";
import { IconButton } from "@/src/components/ui/IconButton";
import { Touchable } from "@/src/components/ui/Touchable";
import { useColors } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";
import { SHADOW_COLOR } from "@/src/theme/colors";
import { CARD_RADIUS, SCREEN_MARGIN, TOUCH_TARGET } from "@/src/theme/layout";

export type ReorderableCardContent = {
  label: string;
  row: ReactElement;
  onPress: () => void;
  /** Opens the sheet with Move up and Move down, which replaces the drag for screen readers. */
  onPressOptions: () => void;
};

type Props = ReorderableCardContent & { isDragging: boolean; onStartDrag: () => void };

const OPTIONS_BUTTON_SIZE = 40;
const ROW_PADDING = 12;
/** The margins, borders, padding, options button and drag handle around a row. */
export const CARD_ROW_INSET =
  2 * (SCREEN_MARGIN + 1) + ROW_PADDING + OPTIONS_BUTTON_SIZE + TOUCH_TARGET;

export function ReorderableCard({
  label,
  row,
  onPress,
  onPressOptions,
  isDragging,
  onStartDrag,
}: Props): ReactElement {
  const colors = useColors();
  const { t } = useTranslation();
  return (
    <View style={styles.cell}>
      <Card style={[styles.card, isDragging && [styles.dragging, { borderColor: colors.primary }]]}>
        <Touchable
          aria-label={label}
          onPress={onPress}
          onLongPress={onStartDrag}
          style={styles.row}
        >
          {row}
        </Touchable>
        <IconButton
          icon="more-vert"
          label={`${t("options")}, ${label}`}
          color={colors.textMuted}
          size={OPTIONS_BUTTON_SIZE}
          iconSize={24}
          hitSlop={4}
          onPress={onPressOptions}
        />
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="drag-handle"
          onPressIn={onStartDrag}
          style={styles.handle}
        >
          <Icon name="drag-handle" color={isDragging ? colors.primary : colors.textMuted} />
        </Pressable>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4 },
  card: { paddingHorizontal: 0, flexDirection: "row", alignItems: "center" },
  dragging: { transform: [{ scale: 1.03 }], boxShadow: `0 8px 16px ${SHADOW_COLOR}` },
  row: { flex: 1, paddingStart: ROW_PADDING, borderRadius: CARD_RADIUS },
  handle: {
    width: TOUCH_TARGET,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
  },
});
