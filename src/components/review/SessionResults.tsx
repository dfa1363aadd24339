import { Fragment, type PropsWithChildren, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/src/components/ui/AppText";
import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { Divider } from "@/src/components/ui/Divider";
import { LightStatusBar } from "@/src/components/ui/LightStatusBar";
import { OutlinedStar, StarPattern } from "@/src/components/ui/Star";
import { TaskLayout } from "@/src/components/ui/TaskLayout";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { countKnown, type GradeResult } from "@/src/hooks/useGradingSession";
import { useTranslation } from "@/src/hooks/useTranslation";
import type { TranslationKey } from "@/src/i18n/translation";
import { HEADER_COLORS } from "@/src/theme/colors";
import { CARD_OVERLAP, SCREEN_MARGIN } from "@/src/theme/layout";

import { ResultRow } from "./ResultRow";

/** `children` are further actions, above Finish. */
type Props = PropsWithChildren<{ results: readonly GradeResult[] }>;

function getVerdictKey(score: number, total: number): TranslationKey {
  if (score === total) return "resultsPerfect";
  return score / total >= 0.6 ? "resultsGood" : "resultsLow";
}

function ScoreBanner({ score, total }: { score: number; total: number }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const scoreLabel = t("score", { score, total });
  useAnnouncement(scoreLabel);

  return (
    <View style={styles.banner}>
      <StarPattern offsetY={insets.top} />
      <View accessible role="img" aria-label={scoreLabel} style={styles.score}>
        <OutlinedStar size={152}>
          <AppText
            variant="title"
            language="fr"
            fontSize={total < 10 ? 40 : 28}
            maxScale={1}
            color={HEADER_COLORS.gold}
          >
            {`${score}/${total}`}
          </AppText>
        </OutlinedStar>
      </View>
      <AppText role="heading" variant="title" color={HEADER_COLORS.text} isCentered>
        {t(getVerdictKey(score, total))}
      </AppText>
      <AppText fontSize={15} color={HEADER_COLORS.text} isCentered>
        {t("missedCount", { count: total - score })}
      </AppText>
    </View>
  );
}

/** The end of a review or quiz: the score, then each item, missed ones first. */
export function SessionResults({ results, children }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sortedResults = [
    ...results.filter((result) => result.grade === "missed"),
    ...results.filter((result) => result.grade === "knew"),
  ];

  return (
    <>
      <LightStatusBar />
      <View style={[styles.statusBar, { height: insets.top }]}>
        <StarPattern />
      </View>
      <TaskLayout
        banner={<ScoreBanner score={countKnown(results)} total={results.length} />}
        footer={
          <>
            {children}
            <Button label={t("finish")} onPress={() => navigation.goBack()} />
          </>
        }
      >
        <Card>
          {sortedResults.map((result, index) => (
            <Fragment key={result.supplicationId}>
              {index > 0 && <Divider />}
              <ResultRow supplicationId={result.supplicationId} grade={result.grade} />
            </Fragment>
          ))}
        </Card>
      </TaskLayout>
    </>
  );
}

const styles = StyleSheet.create({
  statusBar: { marginBottom: -1, zIndex: 1, backgroundColor: HEADER_COLORS.defaultBackground },
  banner: {
    backgroundColor: HEADER_COLORS.defaultBackground,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 24,
    paddingBottom: CARD_OVERLAP + 24,
    marginBottom: -CARD_OVERLAP,
  },
  score: { alignSelf: "center", marginBottom: 12 },
});
