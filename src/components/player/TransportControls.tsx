import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/src/components/ui/Icon";
import { IconButton } from "@/src/components/ui/IconButton";
import { useIsWindowShort } from "@/src/hooks/useIsWindowShort";
import { useServices } from "@/src/hooks/useServices";
import { useTranslation } from "@/src/hooks/useTranslation";
import { HEADER_COLORS } from "@/src/theme/colors";

import { PlayPauseButton } from "./PlayPauseButton";

const SKIP_MS = 10_000;

type ButtonProps = { icon: IconName; label: string; onPress: () => void };

function TransportButton(props: ButtonProps): ReactElement {
  return <IconButton iconSize={34} color={HEADER_COLORS.text} {...props} />;
}

export function TransportControls({ backgroundColor }: { backgroundColor: string }): ReactElement {
  const { playback } = useServices();
  const { t } = useTranslation();
  const isWindowShort = useIsWindowShort();
  return (
    <View style={styles.row}>
      <TransportButton
        icon="skip-previous"
        label={t("previous")}
        onPress={() => playback.playPrevious()}
      />
      <TransportButton
        icon="replay-10"
        label={t("skipBack")}
        onPress={() => playback.skipBy(-SKIP_MS)}
      />
      <PlayPauseButton size={isWindowShort ? 56 : 76} iconColor={backgroundColor} />
      <TransportButton
        icon="forward-10"
        label={t("skipForward")}
        onPress={() => playback.skipBy(SKIP_MS)}
      />
      <TransportButton icon="skip-next" label={t("next")} onPress={() => playback.playNext()} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: 8,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
