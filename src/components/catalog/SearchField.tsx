import type { ReactElement } from "react";

import { Icon } from "@/src/components/ui/Icon";
import { IconButton } from "@/src/components/ui/IconButton";
import { TextField } from "@/src/components/ui/TextField";
import { prepareSearchIndex } from "@/src/domain/searchIndex";
import { useServices } from "@/src/hooks/useServices";
import { useColors } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";

type Props = { query: string; onChangeQuery: (query: string) => void };

export function SearchField({ query, onChangeQuery }: Props): ReactElement {
  const { getSearchIndex } = useServices();
  const colors = useColors();
  const { t } = useTranslation();
  return (
    <TextField
      role="searchbox"
      aria-label={t("search")}
      placeholder={t("searchPlaceholder")}
      value={query}
      onChangeText={onChangeQuery}
      // The keyboard takes longer to open than the index takes to build.
      onFocus={() => prepareSearchIndex(getSearchIndex())}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" color={colors.textMuted} />}
      trailing={
        query !== "" && (
          <IconButton
            icon="close"
            iconSize={20}
            label={t("clearSearch")}
            color={colors.textMuted}
            onPress={() => onChangeQuery("")}
          />
        )
      }
    />
  );
}
