import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ReactElement, useEffect, useState } from "react";

import { CatalogScreen } from "@/src/components/catalog/CatalogScreen";
import { ListDetailScreen } from "@/src/components/lists/ListDetailScreen";
import { ListsScreen } from "@/src/components/lists/ListsScreen";
import { QuizSetupScreen } from "@/src/components/quiz/QuizSetupScreen";
import { ReaderScreen } from "@/src/components/reader/ReaderScreen";
import { SettingsScreen } from "@/src/components/settings/SettingsScreen";
import { useServices } from "@/src/hooks/useServices";
import type { ListsStackParams, TabParams } from "@/src/types/navigation";

import { PreloadedTab } from "./PreloadedTab";
import { TabBar } from "./TabBar";

const Tabs = createBottomTabNavigator<TabParams>();
const ListsStack = createNativeStackNavigator<ListsStackParams>();

/** Separates the first renders of the hidden tabs, so that they do not add up to one long task. */
const PRELOAD_INTERVAL_MS = 250;

function ListsNavigator(): ReactElement {
  return (
    <ListsStack.Navigator screenOptions={{ headerShown: false }}>
      <ListsStack.Screen name="AllLists" component={ListsScreen} />
      <ListsStack.Screen name="ListDetail" component={ListDetailScreen} />
    </ListsStack.Navigator>
  );
}

export function TabNavigator(): ReactElement {
  const { settingsStore } = useServices();
  const [reopensSettings] = useState(() => settingsStore.getState().reopen_settings);

  useEffect(() => {
    settingsStore.updateSettings({ reopen_settings: false });
  }, [settingsStore]);

  return (
    <Tabs.Navigator
      initialRouteName={reopensSettings ? "Settings" : "Reader"}
      screenOptions={{ headerShown: false, lazy: false }}
      screenLayout={({ route, navigation, children }) => (
        <PreloadedTab
          delayMs={PRELOAD_INTERVAL_MS * navigation.getState().routeNames.indexOf(route.name)}
        >
          {children}
        </PreloadedTab>
      )}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Reader" component={ReaderScreen} />
      <Tabs.Screen name="Index" component={CatalogScreen} />
      <Tabs.Screen name="Lists" component={ListsNavigator} />
      <Tabs.Screen name="Quiz" component={QuizSetupScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
