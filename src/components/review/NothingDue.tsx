import type { ReactElement } from "react";

import { Button } from "@/src/components/ui/Button";
import { EmptyState } from "@/src/components/ui/EmptyState";
import { TaskLayout } from "@/src/components/ui/TaskLayout";
import { TopBar } from "@/src/components/ui/TopBar";
import { countCalendarDays, findNextDueAt } from "@/src/domain/dueReviews";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useMemorizedIds, useProgressValue } from "@/src/hooks/useProgress";
import { useServices } from "@/src/hooks/useServices";
import { useTranslation } from "@/src/hooks/useTranslation";
import { formatRelativeDay } from "@/src/i18n/format";

export function NothingDue(): ReactElement {
  const navigation = useAppNavigation();
  const { catalog } = useServices();
  const translation = useTranslation();
  const { t } = translation;
  const memorizedIds = useMemorizedIds();
  const nextToLearn = catalog.find(({ id }) => !memorizedIds.includes(id));
  const nextReview = useProgressValue((progressRows, now) => {
    const dueAt = findNextDueAt(progressRows, now);
    return dueAt && { dayCount: countCalendarDays(now, dueAt), time: dueAt.format("HH:mm") };
  });
  const message = nextReview
    ? t("nextReview", {
        day: formatRelativeDay(nextReview.dayCount, translation),
        time: nextReview.time,
      })
    : t("nothingMemorized");

  return (
    <>
      <TopBar exit="close" title={t("review")} />
      <TaskLayout>
        <EmptyState
          icon={nextReview ? "done-all" : "history"}
          title={t(nextReview?.dayCount === 0 ? "nothingDueNow" : "nothingDueToday")}
          message={message}
        >
          {nextToLearn ? (
            <Button
              label={t("learnSupplication")}
              onPress={() => navigation.replace("Lesson", { supplicationId: nextToLearn.id })}
            />
          ) : (
            <Button
              label={t("backToReader")}
              onPress={() => navigation.popTo("Tabs", { screen: "Reader" })}
            />
          )}
        </EmptyState>
      </TaskLayout>
    </>
  );
}
