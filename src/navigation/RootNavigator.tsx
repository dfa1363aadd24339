import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ReactElement, useEffect, useState } from "react";

import { AboutScreen } from "@/src/components/about/AboutScreen";
import { LicensesScreen } from "@/src/components/about/LicensesScreen";
import { LessonScreen } from "@/src/components/lesson/LessonScreen";
import { AddToListSheet } from "@/src/components/lists/AddToListSheet";
import { DeleteListSheet } from "@/src/components/lists/DeleteListSheet";
import { CreateListSheet, RenameListSheet } from "@/src/components/lists/ListNameSheets";
import { ListItemOptionsSheet, ListOptionsSheet } from "@/src/components/lists/OptionsSheets";
import { SupplicationPickerScreen } from "@/src/components/lists/SupplicationPickerScreen";
import { PlayerSheet } from "@/src/components/player/PlayerSheet";
import { QuizListPickerSheet } from "@/src/components/quiz/QuizListPickerSheet";
import { QuizRunScreen } from "@/src/components/quiz/QuizRunScreen";
import { WordSheet } from "@/src/components/reader/WordSheet";
import { ReviewScreen } from "@/src/components/review/ReviewScreen";
import { ResetProgressSheet } from "@/src/components/settings/ResetProgressSheet";
import { PROGRESS_QUERY, useProgressRefetch } from "@/src/hooks/useProgress";
import { useServices } from "@/src/hooks/useServices";
import { refreshQuery } from "@/src/hooks/useStoredQuery";
import { useColors } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";
import { MOTION_MS } from "@/src/theme/layout";
import type { RootStackParams } from "@/src/types/navigation";

import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<RootStackParams>();

const SHEET_OPTIONS = {
  presentation: "transparentModal",
  animation: "fade",
  animationDuration: MOTION_MS,
} as const;

export function RootNavigator(): ReactElement {
  const services = useServices();
  const { t, direction } = useTranslation();
  const { background, surface, text, border, primary } = useColors();
  const navigationRef = useNavigationContainerRef<RootStackParams>();
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  useProgressRefetch();

  useEffect(() => {
    if (!isNavigationReady) return;
    return services.reminder.subscribeToTaps(() => {
      // The tap can arrive before the foreground event that rereads what is due.
      refreshQuery(services, PROGRESS_QUERY);
      // A new Review replaces whatever covers the tabs, including the results of an earlier one.
      navigationRef.dispatch(StackActions.popTo("Tabs"));
      navigationRef.navigate("Review");
    });
  }, [isNavigationReady, navigationRef, services]);

  return (
    <NavigationContainer
      ref={navigationRef}
      direction={direction}
      documentTitle={{ formatter: () => t("appName") }}
      theme={{
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background, card: surface, text, border, primary },
      }}
      onReady={() => setIsNavigationReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="QuizRun" component={QuizRunScreen} />
        <Stack.Screen name="Lesson" component={LessonScreen} />
        <Stack.Screen name="SupplicationPicker" component={SupplicationPickerScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        <Stack.Group screenOptions={SHEET_OPTIONS}>
          <Stack.Screen name="Player" component={PlayerSheet} />
          <Stack.Screen name="Word" component={WordSheet} />
          <Stack.Screen name="AddToList" component={AddToListSheet} />
          <Stack.Screen name="CreateList" component={CreateListSheet} />
          <Stack.Screen name="RenameList" component={RenameListSheet} />
          <Stack.Screen name="DeleteList" component={DeleteListSheet} />
          <Stack.Screen name="ListOptions" component={ListOptionsSheet} />
          <Stack.Screen name="ListItemOptions" component={ListItemOptionsSheet} />
          <Stack.Screen name="QuizListPicker" component={QuizListPickerSheet} />
          <Stack.Screen name="ResetProgress" component={ResetProgressSheet} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
