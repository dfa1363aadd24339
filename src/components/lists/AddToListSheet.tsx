import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/src/components/ui/Button";
import { Divider } from "@/src/components/ui/Divider";
import { EmptyState } from "@/src/components/ui/EmptyState";
import { Icon } from "@/src/components/ui/Icon";
import { TouchableRow } from "@/src/components/ui/Row";
import { Sheet, SheetTitle } from "@/src/components/ui/Sheet";
import type { ScreenProps } from "@/src/hooks/useAppNavigation";
import { useListActions } from "@/src/hooks/useListActions";
import { useLists } from "@/src/hooks/useLists";
import { useColors } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";
import { SCREEN_MARGIN } from "@/src/theme/layout";

import { ListChoices } from "./ListChoices";

export function AddToListSheet({ route, navigation }: ScreenProps<"AddToList">): ReactElement {
  const { supplicationId } = route.params;
  const { t } = useTranslation();
  const colors = useColors();
  const { toggleItem } = useListActions();
  const hasLists = useLists().length > 0;
  const openNameSheet = (): void => navigation.navigate("CreateList", { supplicationId });

  return (
    <Sheet
      label={t("addToList")}
      footer={
        hasLists ? (
          <Button label={t("done")} onPress={() => navigation.goBack()} />
        ) : (
          <Button icon="add" label={t("newList")} onPress={openNameSheet} />
        )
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
      {hasLists && (
        <View style={styles.newList}>
          <Divider />
          <TouchableRow
            title={t("newList")}
            color={colors.primary}
            leading={<Icon name="add" color={colors.primary} />}
            onPress={openNameSheet}
          />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  newList: { paddingHorizontal: SCREEN_MARGIN },
});
