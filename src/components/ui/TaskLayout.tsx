import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useBottomMargin } from "@/src/hooks/useBottomMargin";
import { PADDED_COLUMN } from "@/src/theme/layout";

import { AutoScrollView } from "./AutoScrollView";
import { DoubleTapGuard } from "./DoubleTapGuard";
import { MessageBar } from "./MessageBar";

type Props = PropsWithChildren<{
  /** Scrolls with the content, across the screen's full width. */
  banner?: ReactNode;
  footer?: ReactNode;
  /** Must change when other controls replace those in `footer`. */
  footerKey?: string | number;
}>;

/** Scrolling content above actions that stay within thumb reach, for a screen without tabs. */
export function TaskLayout({ banner, footer, footerKey = 0, children }: Props): ReactElement {
  const bottomMargin = useBottomMargin();
  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        <AutoScrollView>
          {banner}
          <View style={[styles.content, { paddingBottom: footer ? 8 : bottomMargin }]}>
            {children}
          </View>
        </AutoScrollView>
        <MessageBar bottomMargin={footer ? undefined : bottomMargin} />
      </View>
      {footer && (
        <DoubleTapGuard stepKey={footerKey} style={[styles.footer, { marginBottom: bottomMargin }]}>
          {footer}
        </DoubleTapGuard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { ...PADDED_COLUMN, flexGrow: 1, gap: 16 },
  footer: { ...PADDED_COLUMN, paddingTop: 8, gap: 8 },
});
