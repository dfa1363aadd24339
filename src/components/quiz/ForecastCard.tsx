import { type ReactElement, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";

import { DueBadge } from "@/src/components/review/DueBadge";
import { AppText } from "@/src/components/ui/AppText";
import { StarPattern } from "@/src/components/ui/Star";
import { forecastReviews } from "@/src/domain/dueReviews";
import { useMemorizedIds, useProgressValue } from "@/src/hooks/useProgress";
import { useServices } from "@/src/hooks/useServices";
import { useTranslation } from "@/src/hooks/useTranslation";
import { formatDate } from "@/src/i18n/format";
import { HEADER_COLORS } from "@/src/theme/colors";
import { CARD_RADIUS } from "@/src/theme/layout";

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 36;

export function ForecastCard(): ReactElement {
  const { catalog } = useServices();
  const translation = useTranslation();
  const { t } = translation;
  const memorizedCount = useMemorizedIds().length;
  // Deferred, so that a grade on another screen does not wait for the chart.
  const days = useDeferredValue(useProgressValue(forecastReviews));
  const maxReviewCount = Math.max(1, ...days.map((day) => day.reviewCount));

  return (
    <View style={styles.card}>
      <StarPattern />
      <View style={styles.summary}>
        <View style={styles.count}>
          <AppText variant="heading" color={HEADER_COLORS.text}>
            {t("position", { position: memorizedCount, total: catalog.length })}
          </AppText>
          <AppText variant="control" color={HEADER_COLORS.text}>
            {t("memorizedCaption")}
          </AppText>
        </View>
        <DueBadge />
      </View>
      <View style={styles.days}>
        {days.map(({ date, reviewCount }, dayIndex) => {
          const isToday = dayIndex === 0;
          const dayName = isToday ? t("today") : formatDate(date, "dddd", translation);
          const barStyle = {
            height:
              MIN_BAR_HEIGHT + ((MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) * reviewCount) / maxReviewCount,
            backgroundColor: isToday && reviewCount > 0 ? HEADER_COLORS.gold : HEADER_COLORS.track,
          };
          return (
            <View
              key={dayIndex}
              accessible
              role="img"
              aria-label={`${dayName}, ${t("reviewCount", { count: reviewCount })}`}
              style={styles.day}
            >
              {reviewCount > 0 && (
                <AppText variant="iconLabelStrong" color={HEADER_COLORS.text} isCentered>
                  {String(reviewCount)}
                </AppText>
              )}
              <View style={[styles.bar, barStyle]} />
              <AppText variant="iconLabel" maxScale={1} color={HEADER_COLORS.text} isCentered>
                {isToday ? t("todayShort") : formatDate(date, "ddd", translation)}
              </AppText>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: CARD_RADIUS,
    overflow: "hidden",
    padding: 16,
    gap: 8,
    backgroundColor: HEADER_COLORS.defaultBackground,
  },
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 8,
  },
  count: { flexGrow: 1, flexBasis: 120 },
  days: { flexDirection: "row", alignItems: "flex-end", marginHorizontal: -4 },
  day: { flex: 1, gap: 2 },
  bar: { borderRadius: 6, marginHorizontal: 4 },
});
