import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { LightStatusBar } from "@/src/components/ui/LightStatusBar";
import { MessageBar } from "@/src/components/ui/MessageBar";
import { usePlayback } from "@/src/hooks/usePlayback";
import { useTranslation } from "@/src/hooks/useTranslation";

import { ReaderPager } from "./ReaderPager";

export function ReaderScreen(): ReactElement {
  const { direction } = useTranslation();
  const { listId, supplicationIds } = usePlayback((state) => state.queue);
  return (
    <View style={styles.screen}>
      <LightStatusBar />
      {/* The native pager cannot change its pages or direction while mounted. */}
      <ReaderPager
        key={[direction, listId, ...supplicationIds].join()}
        supplicationIds={supplicationIds}
      />
      <MessageBar />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
