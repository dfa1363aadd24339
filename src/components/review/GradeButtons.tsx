import type { ReactElement } from "react";

import { AppText } from "@/src/components/ui/AppText";
import { Button } from "@/src/components/ui/Button";
import { ButtonRow } from "@/src/components/ui/ButtonRow";
import { useDaysUntilReview } from "@/src/hooks/useProgress";
import { useColors } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";
import { formatRelativeDay } from "@/src/i18n/format";
import type { Grade } from "@/src/types/models";

type Props = { supplicationId: number; onGrade: (grade: Grade) => void };

function GradeButton({ supplicationId, grade, onGrade }: Props & { grade: Grade }): ReactElement {
  const translation = useTranslation();
  const { t } = translation;
  const colors = useColors();
  const dayCount = useDaysUntilReview(supplicationId, grade);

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
