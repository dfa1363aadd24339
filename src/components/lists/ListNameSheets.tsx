import type { ReactElement } from "react";

import type { ScreenProps } from "@/src/hooks/useAppNavigation";
import { useListActions } from "@/src/hooks/useListActions";
import { useList } from "@/src/hooks/useLists";
import { useTranslation } from "@/src/hooks/useTranslation";

import { ListNameForm } from "./ListNameForm";

export function CreateListSheet({ route, navigation }: ScreenProps<"CreateList">): ReactElement {
  const { supplicationId } = route.params;
  const { t } = useTranslation();
  const { createList } = useListActions();

  const submitName = (name: string): void => {
    // The second tap of a double tap arrives while the sheet closes.
    if (!navigation.isFocused()) return;
    if (supplicationId !== undefined) {
      if (createList(name, [supplicationId])) navigation.pop();
      return;
    }
    const list = createList(name, []);
    if (list) {
      navigation.popTo("Tabs", {
        screen: "Lists",
        params: { screen: "ListDetail", params: { listId: list.id } },
      });
    }
  };

  return (
    <ListNameForm
      title={t("newList")}
      submitLabel={t("create")}
      initialName=""
      onSubmit={submitName}
    />
  );
}

export function RenameListSheet({
  route,
  navigation,
}: ScreenProps<"RenameList">): ReactElement | null {
  const { t } = useTranslation();
  const { renameList } = useListActions();
  const list = useList(route.params.listId);
  if (!list) return null;

  return (
    <ListNameForm
      title={t("renameList")}
      submitLabel={t("save")}
      initialName={list.name}
      onSubmit={(name) => renameList(list.id, name) && navigation.pop()}
    />
  );
}
