import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";

import { playHaptic } from "@/src/services/haptics";
import { COLUMN } from "@/src/theme/layout";

import { ReorderableCard, type ReorderableCardContent } from "./ReorderableCard";

type Props<Item> = {
  items: Item[];
  getId: (item: Item) => string | number;
  getContent: (item: Item) => ReorderableCardContent;
  /** Returns false if the order was not saved. */
  onReorder: (items: Item[]) => boolean;
  header?: ReactElement;
  footer?: ReactElement;
};

/** Larger than the touch slop, so that a swipe outside a drag scrolls the list. */
const DRAG_ACTIVATION_DISTANCE = 12;

export function ReorderableList<Item>({
  items,
  getId,
  getContent,
  onReorder,
  header,
  footer,
}: Props<Item>): ReactElement {
  const [failedSaveCount, setFailedSaveCount] = useState(0);
  const [isDragging, setIsDragging] = useState(false);

  return (
    <DraggableFlatList
      // The library keeps a dropped row where it fell until `data` changes, so a failure remounts it.
      key={failedSaveCount}
      data={items}
      // The library joins keys without a separator, so bare IDs 1 and 11 would hide a swap.
      keyExtractor={(item) => `item-${getId(item)}`}
      renderItem={({ item, drag, isActive }) => (
        <ReorderableCard {...getContent(item)} isDragging={isActive} onStartDrag={drag} />
      )}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      onDragBegin={() => {
        setIsDragging(true);
        playHaptic();
      }}
      onDragEnd={({ data, from, to }) => {
        setIsDragging(false);
        if (from !== to && !onReorder(data)) setFailedSaveCount(failedSaveCount + 1);
      }}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      initialNumToRender={7}
      maxToRenderPerBatch={4}
      // The dragged row would unmount under the finger if its position left the window.
      windowSize={isDragging ? 21 : 2}
      containerStyle={styles.fill}
      style={styles.fill}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { ...COLUMN, paddingBottom: 12 },
});
