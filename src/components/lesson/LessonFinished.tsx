import type { ReactElement } from "react";

import { Button } from "@/src/components/ui/Button";
import { EmptyState } from "@/src/components/ui/EmptyState";
import { TaskLayout } from "@/src/components/ui/TaskLayout";
import { TopBar } from "@/src/components/ui/TopBar";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useProgress } from "@/src/hooks/useProgress";
import { useProgressActions } from "@/src/hooks/useProgressActions";
import { useTranslation } from "@/src/hooks/useTranslation";
import type { Supplication } from "@/src/types/catalog";

export function LessonFinished({ supplication }: { supplication: Supplication }): ReactElement {
  const navigation = useAppNavigation();
  const { t, language } = useTranslation();
  const progress = useProgress(supplication.id);
  const { markAsMemorized } = useProgressActions();
  const closeLesson = (): void => navigation.goBack();

  const footer = progress.memorized ? (
    <Button label={t("finish")} onPress={closeLesson} />
  ) : (
    <>
      <Button variant="plain" label={t("later")} onPress={closeLesson} />
      <Button
        icon="check"
        label={t("markMemorized")}
        onPress={() => markAsMemorized(progress) && closeLesson()}
      />
    </>
  );

  return (
    <>
      <TopBar exit="close" title={supplication[`title_${language}`]} />
      <TaskLayout footer={footer}>
        <EmptyState
          icon="done-all"
          title={t("lessonFinished")}
          message={t(progress.memorized ? "alreadyMemorized" : "offerMemorized")}
        />
      </TaskLayout>
    </>
  );
}
