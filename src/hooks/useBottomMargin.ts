import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SCREEN_MARGIN } from "@/src/theme/layout";

/** Returns the space to leave under content that reaches the bottom of the window. */
export function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, SCREEN_MARGIN);
}
