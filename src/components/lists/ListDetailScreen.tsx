import { type ReactElement, useEffect } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { SupplicationRow } from "@/src/components/text/SupplicationRow";
import { Button } from "@/src/components/ui/Button";
import { ChipLabel } from "@/src/components/ui/Chip";
import { Deferred } from "@/src/components/ui/Deferred";
import { EmptyState } from "@/src/components/ui/EmptyState";
import { IconButton } from "@/src/components/ui/IconButton";
import { MessageBar } from "@/src/components/ui/MessageBar";
import { TopBar } from "@/src/components/ui/TopBar";
import {
  type ListsScreenProps,
  useAppNavigation,
  useTabNavigation,
} from "@/src/hooks/useAppNavigation";
import { useListActions } from "@/src/hooks/useListActions";
import { useList } from "@/src/hooks/useLists";
import { usePlayback } from "@/src/hooks/usePlayback";
import { useServices } from "@/src/hooks/useServices";
import { useTints } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";
import { COLUMN, SCREEN_MARGIN } from "@/src/theme/layout";
import type { UserList } from "@/src/types/models";

import { ListHeader } from "./ListHeader";
import { CARD_ROW_INSET, type ReorderableCardContent } from "./ReorderableCard";
import { ReorderableList } from "./ReorderableList";

function PlayingMark({ supplicationId }: { supplicationId: number }): ReactElement | null {
  const { t } = useTranslation();
  const { primary } = useTints();
  const isPlaying = usePlayback(
    (state) => state.isPlaying && state.track?.supplicationId === supplicationId,
  );
  return isPlaying ? (
    <ChipLabel isCompact icon="headphones" label={t("nowPlaying")} tint={primary} />
  ) : null;
}

function ListItems({ list }: { list: UserList }): ReactElement {
  const navigation = useAppNavigation();
  const tabNavigation = useTabNavigation();
  const { getSupplication, playback } = useServices();
  const { t, language } = useTranslation();
  const { reorderItems } = useListActions();
  const openPicker = (): void => navigation.navigate("SupplicationPicker", { listId: list.id });

  const getContent = (supplicationId: number): ReorderableCardContent => {
    const supplication = getSupplication(supplicationId);
    return {
      label: supplication[`title_${language}`],
      row: (
        <SupplicationRow
          supplication={supplication}
          inset={CARD_ROW_INSET}
          titleAccessory={<PlayingMark supplicationId={supplicationId} />}
        />
      ),
      onPress: () => {
        playback.openList(list);
        playback.showPage(supplicationId);
        tabNavigation.navigate("Reader");
      },
      onPressOptions: () =>
        navigation.navigate("ListItemOptions", { listId: list.id, supplicationId }),
    };
  };

  if (list.supplicationIds.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        <ListHeader list={list} />
        <EmptyState icon="playlist-add" title={t("emptyListTitle")} message={t("emptyListMessage")}>
          <Button icon="add" label={t("addSupplications")} onPress={openPicker} />
        </EmptyState>
      </ScrollView>
    );
  }
  return (
    <ReorderableList
      items={list.supplicationIds}
      getId={(supplicationId) => supplicationId}
      getContent={getContent}
      onReorder={(supplicationIds) => reorderItems(list.id, supplicationIds)}
      header={<ListHeader list={list} />}
      footer={
        <Button
          variant="plain"
          icon="add"
          label={t("addSupplications")}
          onPress={openPicker}
          style={styles.addButton}
        />
      }
    />
  );
}

export function ListDetailScreen({
  route,
  navigation: listsNavigation,
}: ListsScreenProps<"ListDetail">): ReactElement | null {
  const { listId } = route.params;
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  const list = useList(listId);
  const isDeleted = list === null;

  useEffect(() => {
    if (isDeleted) listsNavigation.popTo("AllLists");
  }, [isDeleted, listsNavigation]);

  if (isDeleted) return null;
  return (
    <View style={styles.fill}>
      <TopBar exit="back">
        <View style={styles.fill} />
        <IconButton
          icon="edit"
          label={t("renameList")}
          onPress={() => navigation.navigate("RenameList", { listId })}
        />
        <IconButton
          icon="delete-outline"
          label={t("deleteList")}
          onPress={() => navigation.navigate("DeleteList", { listId })}
        />
      </TopBar>
      <Deferred>
        <ListItems list={list} />
      </Deferred>
      <MessageBar />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  empty: { ...COLUMN, flexGrow: 1 },
  addButton: { marginHorizontal: SCREEN_MARGIN, marginTop: 4 },
});
