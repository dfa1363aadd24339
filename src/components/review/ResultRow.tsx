import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/src/components/ui/Chip";
import { Icon } from "@/src/components/ui/Icon";
import { Row } from "@/src/components/ui/Row";
import { StarBadge } from "@/src/components/ui/StarBadge";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useDaysUntilReview } from "@/src/hooks/useProgress";
import { useServices } from "@/src/hooks/useServices";
import { useTints } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";
import { formatRelativeDay } from "@/src/i18n/format";
import type { Grade } from "@/src/types/models";

type Props = { supplicationId: number; grade: Grade };

const BADGE_SIZE = 40;

export function ResultRow({ supplicationId, grade }: Props): ReactElement {
  const navigation = useAppNavigation();
  const supplication = useServices().getSupplication(supplicationId);
  const translation = useTranslation();
  const { t, language } = translation;
  const tints = useTints();
  const title = supplication[`title_${language}`];
  const dayCount = useDaysUntilReview(supplicationId);

  return (
    <View>
      <Row
        title={title}
        subtitle={
          dayCount === null
            ? t("notScheduled")
            : t("reviewOn", { day: formatRelativeDay(dayCount, translation) })
        }
        leading={<StarBadge supplication={supplication} size={BADGE_SIZE} />}
        trailing={
          <View accessible role="img" aria-label={t(`grade_${grade}`)}>
            {grade === "knew" ? (
              <Icon name="check-circle" color={tints.primary.accent} />
            ) : (
              <Icon name="cancel" color={tints.danger.accent} />
            )}
          </View>
        }
      />
      {grade === "missed" && (
        <Chip
          icon="record-voice-over"
          label={t("learn")}
          aria-label={`${t("learn")}, ${title}`}
          tint={tints.primary}
          onPress={() => navigation.navigate("Lesson", { supplicationId })}
          style={styles.learn}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  learn: { alignSelf: "flex-start", marginStart: BADGE_SIZE + 12, marginBottom: 12 },
});
