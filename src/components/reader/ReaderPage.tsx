import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AutoScrollView } from "@/src/components/ui/AutoScrollView";
import { PADDED_COLUMN } from "@/src/theme/layout";
import type { Supplication } from "@/src/types/catalog";

import { DisplayToggles } from "./DisplayToggles";
import { ExplanationCard } from "./ExplanationCard";
import { PinnedHeader, TitleHeader } from "./ReaderHeader";
import { SupplicationCard } from "./SupplicationCard";
import { WholeTextAids } from "./ReadingAids";

export function ReaderPage({ supplication }: { supplication: Supplication }): ReactElement {
  return (
    <>
      <PinnedHeader supplication={supplication} />
      <AutoScrollView showsVerticalScrollIndicator={false}>
        <TitleHeader supplication={supplication} />
        <View style={styles.content}>
          <SupplicationCard supplication={supplication} />
          <DisplayToggles topic={supplication.topic} />
          <WholeTextAids supplication={supplication} />
          <ExplanationCard supplication={supplication} />
        </View>
      </AutoScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { ...PADDED_COLUMN, paddingBottom: 16, gap: 12 },
});
