import type { PropsWithChildren, ReactElement } from "react";

import { Divider } from "@/src/components/ui/Divider";
import { Icon, type IconName } from "@/src/components/ui/Icon";
import { TouchableRow } from "@/src/components/ui/Row";
import { Sheet, SheetContent, SheetTitle } from "@/src/components/ui/Sheet";
import { moveItem } from "@/src/domain/arrays";
import { type ScreenProps, useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useListActions } from "@/src/hooks/useListActions";
import { useList, useLists } from "@/src/hooks/useLists";
import { useServices } from "@/src/hooks/useServices";
import { useColors } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";
import { isolateText } from "@/src/i18n/bidi";

type OptionProps = {
  icon: IconName;
  title: string;
  isDanger?: boolean;
  disabled?: boolean;
  onPress: () => void;
};

function Option({ icon, isDanger, ...rowProps }: OptionProps): ReactElement {
  const colors = useColors();
  const color = isDanger ? colors.danger : colors.text;
  return <TouchableRow color={color} leading={<Icon name={icon} color={color} />} {...rowProps} />;
}

type SheetProps<Item> = PropsWithChildren<{
  title: string;
  items: readonly Item[];
  item: Item;
  onReorder: (items: Item[]) => boolean;
}>;

/** Move up and Move down for `item`, followed by the options in `children`. */
function OptionsSheet<Item>({
  title,
  items,
  item,
  onReorder,
  children,
}: SheetProps<Item>): ReactElement {
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  const index = items.indexOf(item);
  const moveTo = (toIndex: number): void => {
    if (onReorder(moveItem(items, index, toIndex))) navigation.goBack();
  };

  return (
    <Sheet label={title}>
      <SheetTitle>{isolateText(title)}</SheetTitle>
      <SheetContent>
        <Option
          icon="arrow-upward"
          title={t("moveUp")}
          disabled={index === 0}
          onPress={() => moveTo(index - 1)}
        />
        <Option
          icon="arrow-downward"
          title={t("moveDown")}
          disabled={index === items.length - 1}
          onPress={() => moveTo(index + 1)}
        />
        <Divider />
        {children}
      </SheetContent>
    </Sheet>
  );
}

export function ListOptionsSheet({
  route,
  navigation,
}: ScreenProps<"ListOptions">): ReactElement | null {
  const { listId } = route.params;
  const { t } = useTranslation();
  const { reorderLists } = useListActions();
  const lists = useLists();
  const list = lists.find(({ id }) => id === listId);
  if (!list) return null;

  return (
    <OptionsSheet title={list.name} items={lists} item={list} onReorder={reorderLists}>
      <Option
        icon="edit"
        title={t("renameList")}
        onPress={() => navigation.replace("RenameList", { listId })}
      />
      <Option
        isDanger
        icon="delete-outline"
        title={t("deleteList")}
        onPress={() => navigation.replace("DeleteList", { listId })}
      />
    </OptionsSheet>
  );
}

export function ListItemOptionsSheet({
  route,
  navigation,
}: ScreenProps<"ListItemOptions">): ReactElement | null {
  const { listId, supplicationId } = route.params;
  const { getSupplication } = useServices();
  const { t, language } = useTranslation();
  const { reorderItems, removeItemWithUndo } = useListActions();
  const list = useList(listId);
  if (!list) return null;

  return (
    <OptionsSheet
      title={getSupplication(supplicationId)[`title_${language}`]}
      items={list.supplicationIds}
      item={supplicationId}
      onReorder={(supplicationIds) => reorderItems(listId, supplicationIds)}
    >
      <Option
        isDanger
        icon="playlist-remove"
        title={t("removeFromList")}
        onPress={() => removeItemWithUndo(list, supplicationId) && navigation.goBack()}
      />
    </OptionsSheet>
  );
}
