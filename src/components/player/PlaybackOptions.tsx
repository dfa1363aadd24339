import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { Icon } from "@/src/components/ui/Icon";
import { Touchable, type TouchableProps } from "@/src/components/ui/Touchable";
import { getNextRepeatMode } from "@/src/domain/playbackRules";
import { usePlaybackRate } from "@/src/hooks/usePlaybackRate";
import { useServices } from "@/src/hooks/useServices";
import { useSetting } from "@/src/hooks/useSetting";
import { useTranslation } from "@/src/hooks/useTranslation";
import { HEADER_COLORS } from "@/src/theme/colors";
import { BUTTON_RADIUS } from "@/src/theme/layout";

type OptionProps = Omit<TouchableProps, "children"> & {
  label: string;
  isOn: boolean;
  children: ReactElement;
};

function Option({ label, isOn, children, ...touchableProps }: OptionProps): ReactElement {
  const backgroundColor = isOn ? HEADER_COLORS.text : HEADER_COLORS.raised;
  return (
    <Touchable aria-label={label} style={styles.option} {...touchableProps}>
      <View style={[styles.symbol, { backgroundColor }]}>{children}</View>
      <AppText variant="iconLabel" fontSize={12} color={HEADER_COLORS.text} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

export function PlaybackOptions({ backgroundColor }: { backgroundColor: string }): ReactElement {
  const { updateSettings } = useServices().settingsStore;
  const { t } = useTranslation();
  const repeatMode = useSetting("repeat");
  const isAutoNextOn = useSetting("auto_next");
  const { rateLabel, isNormalRate, cycleRate } = usePlaybackRate();
  const isRepeatOn = repeatMode !== "off";
  const getSymbolColor = (isOn: boolean): string => (isOn ? backgroundColor : HEADER_COLORS.text);

  return (
    <View style={styles.row}>
      <Option
        label={t(`repeat_${repeatMode}`)}
        isOn={isRepeatOn}
        onPress={() => updateSettings({ repeat: getNextRepeatMode(repeatMode) })}
      >
        <Icon
          name={repeatMode === "one" ? "repeat-one" : "repeat"}
          color={getSymbolColor(isRepeatOn)}
        />
      </Option>
      <Option
        role="switch"
        aria-checked={isAutoNextOn}
        label={t("autoNext")}
        isOn={isAutoNextOn}
        onPress={() => updateSettings({ auto_next: !isAutoNextOn })}
      >
        <Icon name="playlist-play" color={getSymbolColor(isAutoNextOn)} />
      </Option>
      <Option
        label={t("speed")}
        aria-label={`${t("speed")} ${rateLabel}`}
        isOn={!isNormalRate}
        onPress={cycleRate}
      >
        <AppText variant="controlStrong" language="fr" color={getSymbolColor(!isNormalRate)}>
          {rateLabel}
        </AppText>
      </Option>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  option: { flex: 1, borderRadius: BUTTON_RADIUS, alignItems: "center", gap: 4 },
  symbol: {
    width: 60,
    height: 44,
    borderRadius: BUTTON_RADIUS,
    alignItems: "center",
    justifyContent: "center",
  },
});
