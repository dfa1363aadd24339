import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RecitedPhrases } from "@/src/components/text/RecitedText";
import { AutoScrollView } from "@/src/components/ui/AutoScrollView";
import { Deferred } from "@/src/components/ui/Deferred";
import { Sheet } from "@/src/components/ui/Sheet";
import { usePlayerSupplication } from "@/src/hooks/usePlayback";
import { useTranslation } from "@/src/hooks/useTranslation";
import { HEADER_COLORS, TOPIC_COLORS } from "@/src/theme/colors";
import { SCREEN_MARGIN } from "@/src/theme/layout";

import { ExplanationNotice } from "./ExplanationNotice";
import { PlaybackOptions } from "./PlaybackOptions";
import { PlayerTopBar, TrackHeading } from "./PlayerHeader";
import { SeekBar } from "./SeekBar";
import { TransportControls } from "./TransportControls";

const HIGHLIGHT = { container: HEADER_COLORS.recessed, accent: HEADER_COLORS.gold };

export function PlayerSheet(): ReactElement {
  const { t } = useTranslation();
  const supplication = usePlayerSupplication();
  const backgroundColor = TOPIC_COLORS[supplication.topic].headerBackground;

  // The sheet starts to slide in with only its close button, and the rest mounts during the slide.
  return (
    <Sheet
      label={t("player")}
      isFullHeight
      backgroundColor={backgroundColor}
      footer={
        <Deferred>
          <ExplanationNotice supplicationId={supplication.id} />
          <View style={{ direction: "ltr" }}>
            <SeekBar key={supplication.id} supplication={supplication} />
            <TransportControls backgroundColor={backgroundColor} />
          </View>
          <PlaybackOptions backgroundColor={backgroundColor} />
        </Deferred>
      }
    >
      <PlayerTopBar supplication={supplication} />
      <Deferred>
        <AutoScrollView
          key={supplication.id}
          alwaysBounceVertical={false}
          style={styles.scrollView}
        >
          <TrackHeading supplication={supplication} />
          <View style={styles.text}>
            <RecitedPhrases
              supplication={supplication}
              color={HEADER_COLORS.text}
              highlight={HIGHLIGHT}
            />
          </View>
        </AutoScrollView>
      </Deferred>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The line shows that a cut row of text continues below.
  scrollView: { borderBottomWidth: 1, borderColor: HEADER_COLORS.raised },
  text: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 8,
  },
});
