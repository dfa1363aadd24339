import type { ReactElement } from "react";

import { Button } from "@/src/components/ui/Button";
import { EmptyState } from "@/src/components/ui/EmptyState";
import { Sheet, SheetTitle } from "@/src/components/ui/Sheet";
import type { ScreenProps } from "@/src/hooks/useAppNavigation";
import { useListActions } from "@/src/hooks/useListActions";
import { useLists } from "@/src/hooks/useLists";
import { useTranslation } from "@/src/hooks/useTranslation";

import { ListChoices } from "./ListChoices";

export function AddToListSheet({ route, navigation }: ScreenProps<"AddToList">): ReactElement {
  const { supplicationId } = route.params;
  const { t } = useTranslation();
  const { toggleItem } = useListActions();
  const hasLists = useLists().length > 0;

  return (
    <Sheet
      label={t("addToList")}
      footer={
        <>
          <Button
            variant={hasLists ? "plain" : "primary"}
            icon="add"
            label={t("newList")}
            onPress={() => navigation.navigate("CreateList", { supplicationId })}
          />
          {hasLists && <Button label={t("done")} onPress={() => navigation.goBack()} />}
        </>
      }
    >
      {hasLists && <SheetTitle>{t("addToList")}</SheetTitle>}
      <ListChoices
        kind="checkbox"
        isSelected={(list) => list.supplicationIds.includes(supplicationId)}
        onPress={(list) => toggleItem(list, supplicationId)}
        emptyState={
          <EmptyState
            isCompact
            icon="bookmarks"
            title={t("noListsTitle")}
            message={t("noListsMessage")}
          />
        }
      />
    </Sheet>
  );
}
