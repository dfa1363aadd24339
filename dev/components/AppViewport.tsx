import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SafeAreaFrameContext, SafeAreaInsetsContext } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { directionStore } from "../standIns/previewDirection";

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const INSETS_BY_NAME = new Map([
  ["phone", { ...NO_INSETS, top: 47, bottom: 34 }],
  ["compact", { ...NO_INSETS, top: 20 }],
]);

type Props = { insetsName: string; children: ReactNode };

/** Gives the app what a phone's window does: safe-area insets, system bars and a direction. */
export function AppViewport({ insetsName, children }: Props): ReactElement {
  const { width, height } = useWindowDimensions();
  const insets = INSETS_BY_NAME.get(insetsName) ?? NO_INSETS;
  // react-native-web resolves start and end styles from `dir`, a prop that ViewProps lacks.
  const webProps = { dir: useStore(directionStore) };
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={insets}>
        <View id="app" style={styles.root} {...webProps}>
          {children}
        </View>
        {insets.top > 0 && <div className="status-bar" style={{ height: insets.top }} />}
        {insets.bottom > 0 && <div className="home-indicator" />}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
