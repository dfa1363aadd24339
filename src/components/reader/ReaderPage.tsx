import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AutoScrollView } from "@/src/components/ui/AutoScrollView";
import { Card } from "@/src/components/ui/Card";
import { Divider } from "@/src/components/ui/Divider";
import { getWords, MAX_SHORT_TEXT_WORDS } from "@/src/domain/words";
import type { ReadingOptions } from "@/src/hooks/useReadingOptions";
import { PADDED_COLUMN } from "@/src/theme/layout";
import type { Supplication } from "@/src/types/catalog";

import { DisplayToggles } from "./DisplayToggles";
import { ExplanationCard } from "./ExplanationCard";
import { ReaderActions } from "./ReaderActions";
import { PinnedHeader, TitleHeader } from "./ReaderHeader";
import { WholeTextAids } from "./ReadingAids";
import { SupplicationCard } from "./SupplicationCard";

type Props = { supplication: Supplication; options: ReadingOptions };

export function ReaderPage({ supplication, options }: Props): ReactElement {
  // Below a long text the controls would be out of view, so they precede it.
  const isLong = getWords(supplication.phrases).length > MAX_SHORT_TEXT_WORDS;
  const actions = <ReaderActions supplication={supplication} />;
  const toggles = <DisplayToggles topic={supplication.topic} options={options} />;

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
              <SupplicationCard supplication={supplication} options={options} />
            </>
          ) : (
            <>
              <SupplicationCard supplication={supplication} options={options}>
                <Divider />
                {actions}
              </SupplicationCard>
              {toggles}
            </>
          )}
          <WholeTextAids supplication={supplication} options={options} />
          <ExplanationCard supplication={supplication} />
        </View>
      </AutoScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { ...PADDED_COLUMN, paddingBottom: 16, gap: 12 },
});
