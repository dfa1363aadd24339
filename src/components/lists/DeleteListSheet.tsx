import type { ReactElement } from "react";

import { ConfirmSheet } from "@/src/components/ui/ConfirmSheet";
import type { ScreenProps } from "@/src/hooks/useAppNavigation";
import { useListActions } from "@/src/hooks/useListActions";
import { useList } from "@/src/hooks/useLists";
import { useTranslation } from "@/src/hooks/useTranslation";
import { isolateText } from "@/src/i18n/bidi";
import { formatListSize, joinDetails } from "@/src/i18n/format";

export function DeleteListSheet({
  route,
  navigation,
}: ScreenProps<"DeleteList">): ReactElement | null {
  const translation = useTranslation();
  const { t } = translation;
  const { deleteList } = useListActions();
  const list = useList(route.params.listId);
  if (!list) return null;

  const summary = joinDetails(isolateText(list.name), formatListSize(list, translation));
  return (
    <ConfirmSheet
      icon="delete-outline"
      title={t("deleteListTitle")}
      message={`${summary}\n${t("deleteListMessage")}`}
      confirmLabel={t("delete")}
      onConfirm={() => deleteList(list.id) && navigation.goBack()}
    />
  );
}
