import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/src/hooks/useTheme";
import { isolateText } from "@/src/i18n/bidi";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

type ContentProps = {
  title: string;
  /** Set for a title whose direction can differ from the interface's, such as a list name. */
  isTitleIsolated?: boolean;
  subtitle?: string;
  color?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
};

export function Row({
  title,
  isTitleIsolated,
  subtitle,
  color,
  leading,
  trailing,
}: ContentProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.text}>
        <AppText variant="label" color={color}>
          {isTitleIsolated ? isolateText(title) : title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color={colors.textMuted}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

export function TouchableRow({
  title,
  isTitleIsolated,
  subtitle,
  color,
  leading,
  trailing,
  ...touchableProps
}: ContentProps & TouchableProps): ReactElement {
  return (
    <Touchable aria-label={subtitle ? `${title}, ${subtitle}` : title} {...touchableProps}>
      <Row
        title={title}
        isTitleIsolated={isTitleIsolated}
        subtitle={subtitle}
        color={color}
        leading={leading}
        trailing={trailing}
      />
    </Touchable>
  );
}

const SELECTION_ICONS = {
  checkbox: { selected: "check-box", unselected: "check-box-outline-blank" },
  radio: { selected: "radio-button-checked", unselected: "radio-button-unchecked" },
} as const;

type SelectionProps = { kind: keyof typeof SELECTION_ICONS; isSelected: boolean };

export function SelectionIcon({ kind, isSelected }: SelectionProps): ReactElement {
  const colors = useColors();
  return isSelected ? (
    <Icon name={SELECTION_ICONS[kind].selected} color={colors.primary} />
  ) : (
    <Icon name={SELECTION_ICONS[kind].unselected} color={colors.textMuted} />
  );
}

/** The selection icon leads the row, or trails it if `leading` is set. */
export function SelectableRow({
  kind,
  isSelected,
  leading,
  ...rowProps
}: SelectionProps & Omit<ContentProps, "trailing"> & TouchableProps): ReactElement {
  const icon = <SelectionIcon kind={kind} isSelected={isSelected} />;
  return (
    <TouchableRow
      role={kind}
      aria-checked={isSelected}
      leading={leading ?? icon}
      trailing={leading ? icon : undefined}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: 8, flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1 },
});
