import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Button } from "@/src/components/ui/Button";
import { EmptyState } from "@/src/components/ui/EmptyState";
import { Icon } from "@/src/components/ui/Icon";
import { IconButton } from "@/src/components/ui/IconButton";
import { Row } from "@/src/components/ui/Row";
import { FilledStar } from "@/src/components/ui/Star";
import { TabScreen } from "@/src/components/ui/TabScreen";
import { type ListsScreenProps, useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useIsTextLarge } from "@/src/hooks/useFontScale";
import { useListActions } from "@/src/hooks/useListActions";
import { useLists } from "@/src/hooks/useLists";
import { useColors } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";
import { formatListSize } from "@/src/i18n/format";
import { PADDED_COLUMN } from "@/src/theme/layout";
import type { UserList } from "@/src/types/models";

import type { ReorderableCardContent } from "./ReorderableCard";
import { ReorderableList } from "./ReorderableList";

export function ListsScreen({
  navigation: listsNavigation,
}: ListsScreenProps<"AllLists">): ReactElement {
  const navigation = useAppNavigation();
  const translation = useTranslation();
  const { t } = translation;
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const lists = useLists();
  const { reorderLists } = useListActions();
  const openCreateSheet = (): void => navigation.navigate("CreateList", {});

  const getContent = (list: UserList): ReorderableCardContent => {
    const size = formatListSize(list, translation);
    const badge = (
      <FilledStar size={44} color={colors.primaryContainer}>
        <Icon name="bookmarks" size={18} color={colors.primary} />
      </FilledStar>
    );
    return {
      label: `${list.name}, ${size}`,
      row: (
        <Row title={list.name} isTitleIsolated subtitle={size} leading={!isTextLarge && badge} />
      ),
      onPress: () => listsNavigation.navigate("ListDetail", { listId: list.id }),
      onPressOptions: () => navigation.navigate("ListOptions", { listId: list.id }),
    };
  };

  if (lists.length === 0) {
    return (
      <TabScreen title={t("tabLists")}>
        <ScrollView contentContainerStyle={styles.empty}>
          <EmptyState icon="bookmarks" title={t("noListsTitle")} message={t("noListsMessage")}>
            <Button icon="add" label={t("createList")} onPress={openCreateSheet} />
          </EmptyState>
        </ScrollView>
      </TabScreen>
    );
  }
  return (
    <TabScreen
      title={t("tabLists")}
      trailing={
        <IconButton
          icon="add"
          label={t("createList")}
          color={colors.onPrimary}
          backgroundColor={colors.primary}
          onPress={openCreateSheet}
        />
      }
    >
      <ReorderableList
        items={lists}
        getId={(list) => list.id}
        getContent={getContent}
        onReorder={reorderLists}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  empty: { ...PADDED_COLUMN, flexGrow: 1 },
});
