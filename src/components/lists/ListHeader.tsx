import formatDuration from "format-duration";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { Button } from "@/src/components/ui/Button";
import { ButtonRow } from "@/src/components/ui/ButtonRow";
import { useTabNavigation } from "@/src/hooks/useAppNavigation";
import { useServices } from "@/src/hooks/useServices";
import { useColors } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";
import { isolateText } from "@/src/i18n/bidi";
import { formatListSize, joinDetails } from "@/src/i18n/format";
import { SCREEN_MARGIN } from "@/src/theme/layout";
import type { UserList } from "@/src/types/models";

export function ListHeader({ list }: { list: UserList }): ReactElement {
  const navigation = useTabNavigation();
  const { getSupplication, playback } = useServices();
  const translation = useTranslation();
  const { t } = translation;
  const colors = useColors();
  const isEmpty = list.supplicationIds.length === 0;
  const size = formatListSize(list, translation);
  const durationMs = list.supplicationIds.reduce(
    (totalMs, supplicationId) => totalMs + getSupplication(supplicationId).recitation_ms,
    0,
  );

  const readList = (): void => {
    playback.openList(list);
    navigation.navigate("Reader");
  };

  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText role="heading" variant="title" aria-label={list.name}>
          {isolateText(list.name)}
        </AppText>
        <AppText fontSize={14} color={colors.textMuted}>
          {isEmpty ? size : joinDetails(size, formatDuration(durationMs))}
        </AppText>
      </View>
      <ButtonRow>
        <Button
          icon="play-arrow"
          label={t("playList")}
          disabled={isEmpty}
          onPress={() => playback.playList(list)}
        />
        <Button
          variant="secondary"
          icon="menu-book"
          label={t("readList")}
          disabled={isEmpty}
          onPress={readList}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12, gap: 12 },
  text: { paddingHorizontal: 4 },
});
