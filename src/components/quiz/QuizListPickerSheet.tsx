import type { ReactElement } from "react";

import { ListChoices } from "@/src/components/lists/ListChoices";
import { Sheet, SheetTitle } from "@/src/components/ui/Sheet";
import type { ScreenProps } from "@/src/hooks/useAppNavigation";
import { useTranslation } from "@/src/hooks/useTranslation";

export function QuizListPickerSheet({
  route,
  navigation,
}: ScreenProps<"QuizListPicker">): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet label={t("chooseList")}>
      <SheetTitle>{t("chooseList")}</SheetTitle>
      <ListChoices
        kind="radio"
        isSelected={(list) => list.id === route.params.selectedListId}
        onPress={(list) =>
          navigation.popTo("Tabs", { screen: "Quiz", params: { listId: list.id } })
        }
      />
    </Sheet>
  );
}
