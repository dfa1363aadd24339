import type { ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { Divider } from "@/src/components/ui/Divider";
import { useColors } from "@/src/hooks/useTheme";
import { CARD_RADIUS, PADDED_COLUMN, SCREEN_MARGIN } from "@/src/theme/layout";
import type { Catalog, Supplication } from "@/src/types/catalog";

const CELL_PADDING = 16;
/** The margin, border and padding on both sides of a row. */
export const LIST_ROW_INSET = 2 * (SCREEN_MARGIN + 1 + CELL_PADDING);

type CellProps = { isFirst: boolean; isLast: boolean; children: ReactElement };

/** One slice of the card that holds all the rows. */
function CardCell({ isFirst, isLast, children }: CellProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.cell,
        isFirst && styles.firstCell,
        isLast && styles.lastCell,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

type Props = {
  supplications: Catalog;
  renderRow: (supplication: Supplication) => ReactElement;
  emptyState: ReactElement;
};

export function SupplicationList({ supplications, renderRow, emptyState }: Props): ReactElement {
  return (
    <FlatList
      data={supplications}
      keyExtractor={(supplication) => String(supplication.id)}
      renderItem={({ item, index }) => (
        <CardCell isFirst={index === 0} isLast={index === supplications.length - 1}>
          {renderRow(item)}
        </CardCell>
      )}
      ListEmptyComponent={emptyState}
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={2}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...PADDED_COLUMN, flexGrow: 1, paddingBottom: 12 },
  cell: { paddingHorizontal: CELL_PADDING, borderLeftWidth: 1, borderRightWidth: 1 },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
  },
  lastCell: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: CARD_RADIUS,
    borderBottomRightRadius: CARD_RADIUS,
  },
});
