import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { DoubleTapGuard } from "@/src/components/ui/DoubleTapGuard";
import { Icon, type IconName } from "@/src/components/ui/Icon";
import { Touchable, type TouchableProps } from "@/src/components/ui/Touchable";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useFontScale } from "@/src/hooks/useFontScale";
import { useIsReciting } from "@/src/hooks/usePlayback";
import { useProgress } from "@/src/hooks/useProgress";
import { useProgressActions } from "@/src/hooks/useProgressActions";
import { useServices } from "@/src/hooks/useServices";
import { useColors, useTopicTint } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";
import { formatShareMessage } from "@/src/i18n/format";
import { SCREEN_MARGIN } from "@/src/theme/layout";
import { TEXT_VARIANTS } from "@/src/theme/typography";
import type { Supplication } from "@/src/types/catalog";

const COLUMN_COUNT = 5;
/** From the window's edge to the row's. */
const ROW_INSET = SCREEN_MARGIN + 5;
/** The width that the longest label of either language needs at a font scale of 1. */
const MAX_LABEL_WIDTH = 62;

/** Returns a basis that puts the actions on one row, or on two if a label would not fit. */
function useColumnStyle(): ViewStyle {
  const columnWidth = (useWindowDimensions().width - 2 * ROW_INSET) / COLUMN_COUNT;
  const labelWidth = MAX_LABEL_WIDTH * useFontScale(TEXT_VARIANTS.iconLabel.maxScale);
  return { flexBasis: labelWidth <= columnWidth ? 0 : "30%" };
}

type ActionProps = TouchableProps & { icon: IconName; label: string; color?: string };

function Action({ icon, label, color, style, ...touchableProps }: ActionProps): ReactElement {
  const { textMuted } = useColors();
  return (
    <Touchable aria-label={label} style={[styles.action, style]} {...touchableProps}>
      <Icon name={icon} color={color ?? textMuted} />
      <AppText variant="iconLabel" color={color ?? textMuted} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ReaderActions({ supplication }: { supplication: Supplication }): ReactElement {
  const navigation = useAppNavigation();
  const { playback, dependencies, messageStore } = useServices();
  const translation = useTranslation();
  const { t } = translation;
  const { accent } = useTopicTint(supplication.topic);
  const isReciting = useIsReciting(supplication);
  const progress = useProgress(supplication.id);
  const { markAsMemorized, unmarkWithUndo } = useProgressActions();
  const columnStyle = useColumnStyle();
  const supplicationId = supplication.id;

  // iOS drops a share's title, so the message holds everything.
  const shareSupplication = (): Promise<unknown> =>
    dependencies
      .share({ message: formatShareMessage(supplication, translation) })
      .catch(() => messageStore.showMessage("shareFailed"));

  return (
    <View style={styles.row}>
      <Action
        icon={isReciting ? "pause-circle-filled" : "play-circle-filled"}
        label={t(isReciting ? "pause" : "listen")}
        style={columnStyle}
        color={accent}
        onPress={() => playback.toggleRecitation(supplicationId)}
      />
      <Action
        icon="record-voice-over"
        label={t("learn")}
        style={columnStyle}
        onPress={() => navigation.navigate("Lesson", { supplicationId })}
      />
      <Action
        icon="playlist-add"
        label={t("add")}
        aria-label={t("addToList")}
        style={columnStyle}
        onPress={() => navigation.navigate("AddToList", { supplicationId })}
      />
      <Action icon="share" label={t("share")} style={columnStyle} onPress={shareSupplication} />
      {/* A double tap would otherwise unmark and mark again, which resets the schedule. */}
      <DoubleTapGuard stepKey={String(progress.memorized)} style={[styles.guard, columnStyle]}>
        <Action
          role="checkbox"
          aria-checked={progress.memorized}
          icon={progress.memorized ? "check-box" : "check-box-outline-blank"}
          label={t("memorized")}
          color={progress.memorized ? accent : undefined}
          onPress={() =>
            progress.memorized ? unmarkWithUndo(progress) : markAsMemorized(progress)
          }
        />
      </DoubleTapGuard>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -12, paddingVertical: 4 },
  guard: { flexGrow: 1, flexDirection: "row" },
  action: { flexGrow: 1, borderRadius: 16, paddingVertical: 8, alignItems: "center", gap: 4 },
});
