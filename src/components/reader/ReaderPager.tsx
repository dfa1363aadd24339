import { type ReactElement, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";

import { usePagerSync } from "@/src/hooks/usePagerSync";
import { usePlayback } from "@/src/hooks/usePlayback";
import { useReadingOptions } from "@/src/hooks/useReadingOptions";
import { useServices } from "@/src/hooks/useServices";
import { useTranslation } from "@/src/hooks/useTranslation";

import { ReaderPage } from "./ReaderPage";

type PageProps = { supplicationId: number; isVisible: boolean };

function MountedPage({ supplicationId, isVisible }: PageProps): ReactElement {
  const { getSupplication } = useServices();
  const options = useReadingOptions();
  // A toggle does not wait for the neighbors to follow it.
  const deferredOptions = useDeferredValue(options);
  return (
    <View aria-hidden={!isVisible} style={styles.fill}>
      <ReaderPage
        supplication={getSupplication(supplicationId)}
        options={isVisible ? options : deferredOptions}
      />
    </View>
  );
}

type SlotProps = {
  supplicationId: number;
  previousId: number | undefined;
  nextId: number | undefined;
};

/** The pager mounts all its children, so a slot is empty unless it is visible or a neighbor. */
function PageSlot({ supplicationId, previousId, nextId }: SlotProps): ReactElement | null {
  const proximity = usePlayback(({ visibleId }) => {
    if (visibleId === supplicationId) return "visible";
    return visibleId === previousId || visibleId === nextId ? "neighbor" : "distant";
  });
  const isVisible = proximity === "visible";
  // A neighbor mounts and unmounts after the visible page has been painted.
  const isNearby = useDeferredValue(proximity !== "distant", false);

  if (!isVisible && !isNearby) return null;
  return <MountedPage supplicationId={supplicationId} isVisible={isVisible} />;
}

export function ReaderPager({
  supplicationIds,
}: {
  supplicationIds: readonly number[];
}): ReactElement {
  const { Pager } = useServices().dependencies;
  const { direction } = useTranslation();
  const syncProps = usePagerSync(supplicationIds);

  return (
    <Pager testID="reader-pager" style={styles.fill} layoutDirection={direction} {...syncProps}>
      {supplicationIds.map((supplicationId, index) => (
        <View key={supplicationId} collapsable={false} style={styles.fill}>
          <PageSlot
            supplicationId={supplicationId}
            previousId={supplicationIds[index - 1]}
            nextId={supplicationIds[index + 1]}
          />
        </View>
      ))}
    </Pager>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
