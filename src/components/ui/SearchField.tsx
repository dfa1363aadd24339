import type { ReactElement } from "react";

import { useColors } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { TextField } from "./TextField";

type Props = { query: string; onChangeQuery: (query: string) => void };

export function SearchField({ query, onChangeQuery }: Props): ReactElement {
  const colors = useColors();
  const { t } = useTranslation();
  return (
    <TextField
      role="searchbox"
      aria-label={t("search")}
      placeholder={t("searchPlaceholder")}
      value={query}
      onChangeText={onChangeQuery}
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
