import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RecitedText } from "@/src/components/text/RecitedText";
import { Transliteration } from "@/src/components/text/Transliteration";
import { ScrollTarget } from "@/src/components/ui/AutoScrollView";
import { Card } from "@/src/components/ui/Card";
import { Chip } from "@/src/components/ui/Chip";
import { useExcerptCleanup, useIsReciting, usePlayback } from "@/src/hooks/usePlayback";
import { useServices } from "@/src/hooks/useServices";
import { useSetting } from "@/src/hooks/useSetting";
import { useTopicTint } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";
import type { Supplication } from "@/src/types/catalog";

export function RevealedCard({ supplication }: { supplication: Supplication }): ReactElement {
  const { playback } = useServices();
  const { t } = useTranslation();
  const tint = useTopicTint(supplication.topic);
  const showsTransliteration = useSetting("show_transliteration");
  const isReciting = useIsReciting(supplication);
  const hasStarted = usePlayback(
    (state) => state.playbackMode === "single" && state.track !== null,
  );
  useExcerptCleanup();

  return (
    <ScrollTarget isActive>
      <Card style={styles.card}>
        <RecitedText supplication={supplication} highlight={tint} />
        {showsTransliteration && (
          <View style={styles.transliteration}>
            <Transliteration topic={supplication.topic} isCentered>
              {supplication.transliteration}
            </Transliteration>
          </View>
        )}
        <Chip
          icon={isReciting ? "pause" : "play-arrow"}
          label={t(isReciting ? "pause" : "listen")}
          tint={tint}
          onPress={() =>
            hasStarted ? playback.togglePlayback() : playback.playSingle(supplication.id)
          }
          style={styles.listen}
        />
      </Card>
    </ScrollTarget>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 16 },
  transliteration: { paddingTop: 8 },
  listen: { alignSelf: "center", marginTop: 12 },
});
