import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useDeferredValue, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { getItemAt } from "@/src/domain/getItemAt";
import { useIsAppActive } from "@/src/hooks/useIsAppActive";
import { usePlayback } from "@/src/hooks/usePlayback";
import { useServices } from "@/src/hooks/useServices";
import { useTranslation } from "@/src/hooks/useTranslation";
import type { PagerHandle } from "@/src/types/dependencies";

import { ReaderPage } from "./ReaderPage";

type Props = { supplicationIds: readonly number[] };

export function ReaderPager({ supplicationIds }: Props): ReactElement {
  const { dependencies, playback, getSupplication } = useServices();
  const { Pager } = dependencies;
  const { direction } = useTranslation();
  const isFocused = useIsFocused();
  const isOnScreen = useIsAppActive() && isFocused;
  const pageIndex = supplicationIds.indexOf(usePlayback((state) => state.visibleId));
  const [initialPageIndex] = useState(pageIndex);
  // The neighbors render after the visible page has been painted.
  const neighborCenterIndex = useDeferredValue(pageIndex, -Infinity);
  const pagerRef = useRef<PagerHandle>(null);
  const nativePageIndexRef = useRef<number | null>(pageIndex);

  useEffect(() => {
    if (nativePageIndexRef.current !== pageIndex)
      pagerRef.current?.setPageWithoutAnimation(pageIndex);
    // A covered or backgrounded pager can drop the command, so it is repeated on return.
    nativePageIndexRef.current = isOnScreen ? pageIndex : null;
  }, [pageIndex, isOnScreen]);

  return (
    <Pager
      ref={pagerRef}
      testID="reader-pager"
      style={styles.pager}
      initialPage={initialPageIndex}
      layoutDirection={direction}
      onPageSelected={({ nativeEvent: { position } }) => {
        // Off screen, an event is the late echo of a command and could name an earlier page.
        if (!isOnScreen) return;
        nativePageIndexRef.current = position;
        playback.showPage(getItemAt(supplicationIds, position));
      }}
    >
      {supplicationIds.map((supplicationId, index) => (
        <View
          key={supplicationId}
          collapsable={false}
          aria-hidden={index !== pageIndex}
          style={styles.pager}
        >
          {(index === pageIndex || Math.abs(index - neighborCenterIndex) <= 1) && (
            <ReaderPage supplication={getSupplication(supplicationId)} />
          )}
        </View>
      ))}
    </Pager>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
