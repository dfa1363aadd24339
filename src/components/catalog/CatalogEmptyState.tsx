import type { ReactElement } from "react";

import { Button } from "@/src/components/ui/Button";
import { EmptyState } from "@/src/components/ui/EmptyState";
import type { CatalogFilter } from "@/src/domain/catalogFilter";
import { useServices } from "@/src/hooks/useServices";
import { useTranslation } from "@/src/hooks/useTranslation";

const FILTER_ICONS = { memorized: "check-box", new: "done-all", due: "history" } as const;

type NoResultsProps = { buttonVariant?: "primary" | "secondary"; onClearQuery: () => void };

export function NoSearchResults({ buttonVariant, onClearQuery }: NoResultsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon="search-off" title={t("noResultsTitle")} message={t("noResultsMessage")}>
      <Button variant={buttonVariant} label={t("showAll")} onPress={onClearQuery} />
    </EmptyState>
  );
}

type Props = {
  filter: CatalogFilter;
  /** Before the filter. */
  searchResultCount: number;
  onClearQuery: () => void;
  onClearFilter: () => void;
};

export function CatalogEmptyState({
  filter,
  searchResultCount,
  onClearQuery,
  onClearFilter,
}: Props): ReactElement {
  const { catalog } = useServices();
  const { t } = useTranslation();

  if (filter === "all" || searchResultCount === 0) {
    const clearQueryAndFilter = (): void => {
      onClearQuery();
      onClearFilter();
    };
    return <NoSearchResults onClearQuery={clearQueryAndFilter} />;
  }
  if (searchResultCount < catalog.length) {
    return (
      <EmptyState
        icon="search-off"
        title={t("noResultsTitle")}
        message={t("noResultsInFilterMessage")}
      >
        <Button label={t("clearFilter")} onPress={onClearFilter} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={FILTER_ICONS[filter]}
      title={t(`emptyFilterTitle_${filter}`)}
      message={t(`emptyFilterMessage_${filter}`)}
    >
      <Button label={t("showAll")} onPress={onClearFilter} />
    </EmptyState>
  );
}
