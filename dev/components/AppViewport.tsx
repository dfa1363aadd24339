import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SafeAreaFrameContext, SafeAreaInsetsContext } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { directionStore } from "../standIns/previewDirection";

const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

type Props = { hasPhoneInsets: boolean; children: ReactNode };

/** Gives the app what a phone's window does: safe-area insets, system bars and a direction. */
export function AppViewport({ hasPhoneInsets, children }: Props): ReactElement {
  const { width, height } = useWindowDimensions();
  // react-native-web resolves start and end styles from `dir`, a prop that ViewProps lacks.
  const webProps = { dir: useStore(directionStore) };
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={hasPhoneInsets ? PHONE_INSETS : NO_INSETS}>
        <View id="app" style={styles.root} {...webProps}>
          {children}
        </View>
        {hasPhoneInsets && (
          <>
            <div className="status-bar" />
            <div className="home-indicator" />
          </>
        )}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
