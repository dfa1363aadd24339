import { type NavigationProp, useNavigation } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

import type { ListsStackParams, RootStackParams, TabParams } from "@/src/types/navigation";

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export type ListsScreenProps<Name extends keyof ListsStackParams> = NativeStackScreenProps<
  ListsStackParams,
  Name
>;

export function useAppNavigation(): NativeStackNavigationProp<RootStackParams> {
  return useNavigation();
}

/** For a screen inside the tabs. Going through the root stack would render the navigators twice. */
export function useTabNavigation(): NavigationProp<TabParams> {
  return useNavigation();
}
