import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AutoScrollView } from "@/src/components/ui/AutoScrollView";
import { Card } from "@/src/components/ui/Card";
import { Divider } from "@/src/components/ui/Divider";
import { getWords } from "@/src/domain/words";
import { PADDED_COLUMN } from "@/src/theme/layout";
import type { Supplication } from "@/src/types/catalog";

import { DisplayToggles } from "./DisplayToggles";
import { ExplanationCard } from "./ExplanationCard";
import { ReaderActions } from "./ReaderActions";
import { PinnedHeader, TitleHeader } from "./ReaderHeader";
import { SupplicationCard } from "./SupplicationCard";
import { WholeTextAids } from "./ReadingAids";

/** Below a text with more words the controls would be out of view, so they precede it. */
const MAX_SHORT_ENTRY_WORDS = 20;

export function ReaderPage({ supplication }: { supplication: Supplication }): ReactElement {
  const isLong = getWords(supplication.phrases).length > MAX_SHORT_ENTRY_WORDS;
  const actions = <ReaderActions supplication={supplication} />;
  const toggles = <DisplayToggles topic={supplication.topic} />;

  return (
    <>
      <PinnedHeader supplication={supplication} />
      <AutoScrollView showsVerticalScrollIndicator={false}>
        <TitleHeader supplication={supplication} />
        <View style={styles.content}>
          {isLong ? (
            <>
              <Card>{actions}</Card>
              {toggles}
              <SupplicationCard supplication={supplication} />
            </>
          ) : (
            <>
              <SupplicationCard supplication={supplication}>
                <Divider />
                {actions}
              </SupplicationCard>
              {toggles}
            </>
          )}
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
