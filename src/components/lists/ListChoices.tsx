import type { ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";

import { Divider } from "@/src/components/ui/Divider";
import { SelectableRow } from "@/src/components/ui/Row";
import { useLists } from "@/src/hooks/useLists";
import { useTranslation } from "@/src/hooks/useTranslation";
import { formatListSize } from "@/src/i18n/format";
import { SCREEN_MARGIN } from "@/src/theme/layout";
import type { UserList } from "@/src/types/models";

type Props = {
  kind: "checkbox" | "radio";
  isSelected: (list: UserList) => boolean;
  onPress: (list: UserList) => void;
  emptyState?: ReactElement;
};

/** Every list as a selectable row, for a sheet. */
export function ListChoices({ kind, isSelected, onPress, emptyState }: Props): ReactElement {
  const translation = useTranslation();
  return (
    <FlatList
      data={useLists()}
      renderItem={({ item: list }) => (
        <SelectableRow
          kind={kind}
          isSelected={isSelected(list)}
          title={list.name}
          isTitleIsolated
          subtitle={formatListSize(list, translation)}
          onPress={() => onPress(list)}
        />
      )}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={emptyState}
      alwaysBounceVertical={false}
      windowSize={5}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN },
});
