import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RecitedPhrases } from "@/src/components/text/RecitedText";
import { AutoScrollView } from "@/src/components/ui/AutoScrollView";
import { Deferred } from "@/src/components/ui/Deferred";
import { Sheet } from "@/src/components/ui/Sheet";
import { useIsWindowShort } from "@/src/hooks/useIsWindowShort";
import { usePlayback, usePlayerSupplication } from "@/src/hooks/usePlayback";
import { useTranslation } from "@/src/hooks/useTranslation";
import { HEADER_COLORS, TOPIC_COLORS } from "@/src/theme/colors";
import { SCREEN_MARGIN } from "@/src/theme/layout";
import type { Supplication } from "@/src/types/catalog";

import { ExplanationNotice } from "./ExplanationNotice";
import { PlaybackOptions } from "./PlaybackOptions";
import { PlayerTopBar, TrackHeading } from "./PlayerHeader";
import { SeekBar } from "./SeekBar";
import { TransportControls } from "./TransportControls";

const HIGHLIGHT = { container: HEADER_COLORS.recessed, accent: HEADER_COLORS.gold };

type ControlsProps = { supplication: Supplication; backgroundColor: string };

function PlayerControls({ supplication, backgroundColor }: ControlsProps): ReactElement {
  const isWindowShort = useIsWindowShort();
  const hasFailed = usePlayback(({ explanationStatus }) =>
    ["offline", "error"].includes(explanationStatus),
  );
  return (
    <>
      <ExplanationNotice supplicationId={supplication.id} />
      <View style={{ direction: "ltr" }}>
        <SeekBar key={supplication.id} supplication={supplication} />
        <TransportControls backgroundColor={backgroundColor} />
      </View>
      {/* A short window has room for the text and only one of the notice and the options. */}
      {!(isWindowShort && hasFailed) && <PlaybackOptions backgroundColor={backgroundColor} />}
    </>
  );
}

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
          <PlayerControls supplication={supplication} backgroundColor={backgroundColor} />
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
