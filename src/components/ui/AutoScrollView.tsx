import { createContext, type ReactElement, use, useEffect, useRef, useState } from "react";
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
  type ViewProps,
} from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { calculateRevealOffset } from "@/src/domain/revealOffset";

/** Scroll events this soon after an automatic scroll belong to its animation. */
const SCROLL_ANIMATION_MS = 700;
const MANUAL_SCROLL_TIMEOUT_MS = 3000;

type ScrollIntoView = (target: View, pausesOnManualScroll: boolean) => void;

const ScrollIntoViewContext = createContext<ScrollIntoView | null>(null);

/** A vertical scroll view that keeps its active `ScrollTarget` visible. */
export function AutoScrollView({ children, ...scrollViewProps }: ScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  // State, so that the active target scrolls into view again when the height changes.
  const [viewportHeight, setViewportHeight] = useState(0);
  const automaticScrollAtRef = useRef(-Infinity);
  const manualScrollAtRef = useRef(-Infinity);
  const isDraggingRef = useRef(false);
  const isMotionReduced = useReducedMotion();

  const scrollIntoView: ScrollIntoView = (target, pausesOnManualScroll) => {
    const isUserScrolling =
      isDraggingRef.current || Date.now() - manualScrollAtRef.current < MANUAL_SCROLL_TIMEOUT_MS;
    if (!contentRef.current || (pausesOnManualScroll && isUserScrolling)) return;

    target.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = { top: scrollOffsetRef.current, height: viewportHeight };
      const offset = calculateRevealOffset({ top, height }, viewport);
      if (offset === null) return;
      automaticScrollAtRef.current = Date.now();
      scrollViewRef.current?.scrollTo({ y: offset, animated: !isMotionReduced });
    });
  };

  const handleScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void => {
    scrollOffsetRef.current = nativeEvent.contentOffset.y;
    if (isDraggingRef.current || Date.now() - automaticScrollAtRef.current > SCROLL_ANIMATION_MS) {
      manualScrollAtRef.current = Date.now();
    }
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      scrollEventThrottle={50}
      contentContainerStyle={styles.content}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      onScroll={handleScroll}
      onScrollBeginDrag={() => (isDraggingRef.current = true)}
      onScrollEndDrag={() => (isDraggingRef.current = false)}
      {...scrollViewProps}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}

type TargetProps = ViewProps & {
  isActive: boolean;
  /** Skips the automatic scroll while the user scrolls, and for a moment after. */
  pausesOnManualScroll?: boolean;
};

/** Scrolls into view when `isActive` becomes true. */
export function ScrollTarget({
  isActive,
  pausesOnManualScroll = false,
  ...viewProps
}: TargetProps): ReactElement {
  const scrollIntoView = use(ScrollIntoViewContext);
  const targetRef = useRef<View>(null);

  useEffect(() => {
    if (isActive && targetRef.current) scrollIntoView?.(targetRef.current, pausesOnManualScroll);
  }, [isActive, pausesOnManualScroll, scrollIntoView]);

  return <View ref={targetRef} collapsable={false} {...viewProps} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
