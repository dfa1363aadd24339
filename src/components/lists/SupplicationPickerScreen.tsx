import { type ReactElement, useState } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";

import { NoSearchResults } from "@/src/components/catalog/CatalogEmptyState";
import { SearchField } from "@/src/components/catalog/SearchField";
import { LIST_ROW_INSET, SupplicationList } from "@/src/components/catalog/SupplicationList";
import { SupplicationRow } from "@/src/components/text/SupplicationRow";
import { Button } from "@/src/components/ui/Button";
import { MessageBar } from "@/src/components/ui/MessageBar";
import { SelectionIcon } from "@/src/components/ui/Row";
import { TopBar } from "@/src/components/ui/TopBar";
import { Touchable } from "@/src/components/ui/Touchable";
import type { ScreenProps } from "@/src/hooks/useAppNavigation";
import { useBottomMargin } from "@/src/hooks/useBottomMargin";
import { useListActions } from "@/src/hooks/useListActions";
import { useList } from "@/src/hooks/useLists";
import { useSearchResults } from "@/src/hooks/useSearchResults";
import { useTranslation } from "@/src/hooks/useTranslation";
import { formatNumberedTitle } from "@/src/i18n/format";
import { PADDED_COLUMN } from "@/src/theme/layout";
import type { Supplication } from "@/src/types/catalog";

/** The icon and the gap before it. */
const CHECKBOX_WIDTH = 36;

export function SupplicationPickerScreen({
  route,
  navigation,
}: ScreenProps<"SupplicationPicker">): ReactElement | null {
  const { t, language } = useTranslation();
  const bottomMargin = useBottomMargin();
  const list = useList(route.params.listId);
  const { toggleItem } = useListActions();
  const [query, setQuery] = useState("");
  const searchResults = useSearchResults(query);
  if (!list) return null;

  const renderRow = (supplication: Supplication): ReactElement => {
    const isInList = list.supplicationIds.includes(supplication.id);
    return (
      <Touchable
        role="checkbox"
        aria-checked={isInList}
        aria-label={formatNumberedTitle(supplication, language)}
        onPress={() => toggleItem(list, supplication.id)}
        style={styles.row}
      >
        <SupplicationRow supplication={supplication} inset={LIST_ROW_INSET + CHECKBOX_WIDTH} />
        <SelectionIcon kind="checkbox" isSelected={isInList} />
      </Touchable>
    );
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <TopBar exit="back" title={t("addSupplications")} />
      <View style={styles.search}>
        <SearchField query={query} onChangeQuery={setQuery} />
      </View>
      <View style={styles.fill}>
        <SupplicationList
          supplications={searchResults}
          renderRow={renderRow}
          emptyState={
            <NoSearchResults buttonVariant="secondary" onClearQuery={() => setQuery("")} />
          }
        />
        <MessageBar />
      </View>
      <View style={[styles.footer, { paddingBottom: bottomMargin }]}>
        <Button label={t("done")} onPress={() => navigation.goBack()} />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  search: { ...PADDED_COLUMN, paddingBottom: 12 },
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  footer: { ...PADDED_COLUMN, paddingTop: 8 },
});
