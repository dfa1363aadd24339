import { useNavigation } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

import type { ListsStackParams, RootStackParams } from "@/src/types/navigation";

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
