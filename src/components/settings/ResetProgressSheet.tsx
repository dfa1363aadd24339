import type { ReactElement } from "react";

import { ConfirmSheet } from "@/src/components/ui/ConfirmSheet";
import type { ScreenProps } from "@/src/hooks/useAppNavigation";
import { useMemorizedIds } from "@/src/hooks/useProgress";
import { useProgressActions } from "@/src/hooks/useProgressActions";
import { useTranslation } from "@/src/hooks/useTranslation";

export function ResetProgressSheet({ navigation }: ScreenProps<"ResetProgress">): ReactElement {
  const { t } = useTranslation();
  const { resetAllProgress } = useProgressActions();
  const memorizedCount = useMemorizedIds().length;
  return (
    <ConfirmSheet
      icon="restart-alt"
      title={t("resetTitle")}
      message={`${t("resetMessage", { count: memorizedCount })} ${t("resetKeeps")}`}
      confirmLabel={t("reset")}
      onConfirm={() => resetAllProgress() && navigation.goBack()}
    />
  );
}
