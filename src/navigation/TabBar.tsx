import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { type Route, useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MiniPlayer } from "@/src/components/player/MiniPlayer";
import { AppText } from "@/src/components/ui/AppText";
import { DoubleTapGuard } from "@/src/components/ui/DoubleTapGuard";
import { Icon, type IconName } from "@/src/components/ui/Icon";
import { Touchable } from "@/src/components/ui/Touchable";
import { useColors } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";
import { BUTTON_RADIUS, COLUMN } from "@/src/theme/layout";
import type { TabParams } from "@/src/types/navigation";

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Reader: "menu-book",
  Index: "format-list-bulleted",
  Lists: "bookmarks",
  Quiz: "school",
  Settings: "tune",
};

type TabProps = {
  route: Route<string>;
  isSelected: boolean;
  navigation: BottomTabBarProps["navigation"];
};

function Tab({ route, isSelected, navigation }: TabProps): ReactElement {
  const name = route.name as keyof TabParams;
  const { t } = useTranslation();
  const colors = useColors();
  const color = isSelected ? colors.primary : colors.textMuted;

  const selectTab = (): void => {
    // On the selected tab, the event returns its stack to the first screen.
    navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (!isSelected) navigation.navigate(name, route.params);
  };

  return (
    <Touchable
      role="tab"
      aria-label={t(`tab${name}`)}
      aria-selected={isSelected}
      onPress={selectTab}
      style={styles.tab}
    >
      <View
        style={[
          styles.indicator,
          { backgroundColor: isSelected ? colors.primaryContainer : colors.surface },
        ]}
      >
        <Icon name={TAB_ICONS[name]} color={color} />
      </View>
      <AppText variant={isSelected ? "iconLabelStrong" : "iconLabel"} color={color} isCentered>
        {t(`tab${name}`)}
      </AppText>
    </Touchable>
  );
}

/** The mini player and the tabs, above the system's navigation bar. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const isFocused = useIsFocused();
  // The button that closes a sheet or a quiz lies over the tabs.
  return (
    <DoubleTapGuard stepKey={String(isFocused)}>
      <MiniPlayer />
      <View
        style={[
          styles.bar,
          {
            backgroundColor: colors.surface,
            borderColor: colors.border,
            paddingBottom: insets.bottom,
          },
        ]}
      >
        <View role="tablist" style={styles.tabs}>
          {state.routes.map((route, index) => (
            <Tab
              key={route.key}
              route={route}
              isSelected={index === state.index}
              navigation={navigation}
            />
          ))}
        </View>
      </View>
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  tabs: { ...COLUMN, flexDirection: "row" },
  tab: {
    flex: 1,
    borderRadius: BUTTON_RADIUS,
    paddingTop: 8,
    paddingBottom: 4,
    alignItems: "center",
    gap: 2,
  },
  indicator: {
    width: 56,
    height: 30,
    borderRadius: 15,
    alignItems: "center",
    justifyContent: "center",
  },
});
