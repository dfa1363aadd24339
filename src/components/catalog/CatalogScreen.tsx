import { type ReactElement, useDeferredValue, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { Chip } from "@/src/components/ui/Chip";
import { TabScreen } from "@/src/components/ui/TabScreen";
import { CATALOG_FILTERS, type CatalogFilter, matchesFilter } from "@/src/domain/catalogFilter";
import { useDueIds, useMemorizedIds } from "@/src/hooks/useProgress";
import { useSearchResults } from "@/src/hooks/useSearchResults";
import { useServices } from "@/src/hooks/useServices";
import { useColors } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";
import { COLUMN, PADDED_COLUMN, SCREEN_MARGIN } from "@/src/theme/layout";
import type { Supplication } from "@/src/types/catalog";
import type { ProgressStatus } from "@/src/types/models";

import { CatalogEmptyState } from "./CatalogEmptyState";
import { CatalogRow } from "./CatalogRow";
import { SearchField } from "./SearchField";
import { SupplicationList } from "./SupplicationList";

export function CatalogScreen(): ReactElement {
  const { catalog } = useServices();
  const { t } = useTranslation();
  const colors = useColors();
  const [query, setQuery] = useState("");
  const [filter, setFilter] = useState<CatalogFilter>("all");
  const memorizedIds = new Set(useMemorizedIds());
  const dueIds = new Set(useDueIds());
  const searchResults = useSearchResults(query);
  // The chip responds before the rows do.
  const appliedFilter = useDeferredValue(filter);

  const getStatus = ({ id }: Supplication): ProgressStatus => {
    if (dueIds.has(id)) return "due";
    return memorizedIds.has(id) ? "memorized" : "new";
  };
  const selectedTint = { container: colors.primary, accent: colors.onPrimary };

  return (
    <TabScreen
      title={t("tabIndex")}
      trailing={
        <AppText variant="control" color={colors.textMuted} style={styles.count}>
          {t("memorizedOfTotal", { count: memorizedIds.size, total: catalog.length })}
        </AppText>
      }
    >
      <View style={styles.search}>
        <SearchField query={query} onChangeQuery={setQuery} />
      </View>
      <View role="radiogroup" aria-label={t("filters")} style={styles.filters}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.filterRow}
        >
          {CATALOG_FILTERS.map((value) => (
            <Chip
              key={value}
              role="radio"
              aria-checked={value === filter}
              label={t(`filter_${value}`)}
              tint={value === filter ? selectedTint : undefined}
              onPress={() => setFilter(value)}
            />
          ))}
        </ScrollView>
      </View>
      <SupplicationList
        supplications={searchResults.filter((result) =>
          matchesFilter(getStatus(result), appliedFilter),
        )}
        renderRow={(supplication) => (
          <CatalogRow supplication={supplication} status={getStatus(supplication)} />
        )}
        emptyState={
          <CatalogEmptyState
            filter={appliedFilter}
            searchResultCount={searchResults.length}
            onClearQuery={() => setQuery("")}
            onClearFilter={() => setFilter("all")}
          />
        }
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  count: { flexShrink: 1, paddingHorizontal: 4 },
  search: PADDED_COLUMN,
  filters: COLUMN,
  filterRow: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12, gap: 8 },
});
