import type { ReactElement } from "react";

import { AppText } from "@/src/components/ui/AppText";
import { Button } from "@/src/components/ui/Button";
import { ButtonRow } from "@/src/components/ui/ButtonRow";
import { countCalendarDays } from "@/src/domain/dueReviews";
import { gradeProgress } from "@/src/domain/reviewSchedule";
import { findProgress, useProgressValue } from "@/src/hooks/useProgress";
import { useColors } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";
import { formatRelativeDay } from "@/src/i18n/format";
import type { Grade } from "@/src/types/models";

type Props = { supplicationId: number; onGrade: (grade: Grade) => void };

function GradeButton({ supplicationId, grade, onGrade }: Props & { grade: Grade }): ReactElement {
  const translation = useTranslation();
  const { t } = translation;
  const colors = useColors();
  const dayCount = useProgressValue((progressRows, now) => {
    const { due_at } = gradeProgress(findProgress(progressRows, supplicationId), grade, now);
    return due_at === null ? null : countCalendarDays(now, due_at);
  });

  return (
    <>
      <Button
        variant={grade === "knew" ? "primary" : "danger"}
        icon={grade === "knew" ? "check" : "close"}
        label={t(`grade_${grade}`)}
        onPress={() => onGrade(grade)}
      />
      {dayCount !== null && (
        <AppText variant="control" color={colors.textMuted} isCentered>
          {t("returns", { day: formatRelativeDay(dayCount, translation) })}
        </AppText>
      )}
    </>
  );
}

export function GradeButtons(props: Props): ReactElement {
  return (
    <ButtonRow>
      <GradeButton {...props} grade="missed" />
      <GradeButton {...props} grade="knew" />
    </ButtonRow>
  );
}
