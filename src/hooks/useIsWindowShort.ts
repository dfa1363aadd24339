import { useWindowDimensions } from "react-native";

/** Below this height, a badge or a large button would push the text out of view. */
const MIN_TALL_WINDOW_HEIGHT = 700;

export function useIsWindowShort(): boolean {
  return useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
}
