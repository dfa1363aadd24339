import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { DoubleTapGuard } from "@/src/components/ui/DoubleTapGuard";
import { Icon, type IconName } from "@/src/components/ui/Icon";
import { Touchable, type TouchableProps } from "@/src/components/ui/Touchable";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useIsReciting } from "@/src/hooks/usePlayback";
import { useProgress } from "@/src/hooks/useProgress";
import { useProgressActions } from "@/src/hooks/useProgressActions";
import { useServices } from "@/src/hooks/useServices";
import { useColors, useTopicTint } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";
import { formatShareMessage } from "@/src/i18n/format";
import type { Supplication } from "@/src/types/catalog";

type ActionProps = TouchableProps & { icon: IconName; label: string; color?: string };

function Action({ icon, label, color, ...touchableProps }: ActionProps): ReactElement {
  const { textMuted } = useColors();
  return (
    <Touchable aria-label={label} style={styles.action} {...touchableProps}>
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
        color={accent}
        onPress={() => playback.toggleRecitation(supplicationId)}
      />
      <Action
        icon="record-voice-over"
        label={t("learn")}
        onPress={() => navigation.navigate("Lesson", { supplicationId })}
      />
      <Action
        icon="playlist-add"
        label={t("add")}
        aria-label={t("addToList")}
        onPress={() => navigation.navigate("AddToList", { supplicationId })}
      />
      <Action icon="share" label={t("share")} onPress={shareSupplication} />
      {/* A double tap would otherwise unmark and mark again, which resets the schedule. */}
      <DoubleTapGuard stepKey={String(progress.memorized)} style={styles.guard}>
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
  guard: { flexGrow: 1 },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 4,
    marginHorizontal: -12,
    paddingVertical: 4,
  },
  // Each cell takes its label's width and an equal share of the rest, so no label breaks.
  action: {
    flexGrow: 1,

    minWidth: 48,
    borderRadius: 16,
    paddingVertical: 8,
    alignItems: "center",
    gap: 4,
  },
});
