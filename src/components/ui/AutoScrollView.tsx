import { createContext, type ReactElement, use, useEffect, useRef } from "react";
import {
  type LayoutChangeEvent,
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

/** Scrolls to `target` now and after each resize, until the returned function is called. */
type KeepInView = (target: View, pausesOnManualScroll: boolean) => () => void;

const KeepInViewContext = createContext<KeepInView | null>(null);

/** A vertical scroll view that keeps its active `ScrollTarget` visible. */
export function AutoScrollView({ children, ...scrollViewProps }: ScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  const viewportHeightRef = useRef(0);
  const resizeListenersRef = useRef(new Set<() => void>());
  const automaticScrollAtRef = useRef(-Infinity);
  const manualScrollAtRef = useRef(-Infinity);
  const isDraggingRef = useRef(false);
  const isMotionReduced = useReducedMotion();

  const scrollIntoView = (target: View, pausesOnManualScroll: boolean): void => {
    const isUserScrolling =
      isDraggingRef.current || Date.now() - manualScrollAtRef.current < MANUAL_SCROLL_TIMEOUT_MS;
    if (!contentRef.current || (pausesOnManualScroll && isUserScrolling)) return;

    target.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = { top: scrollOffsetRef.current, height: viewportHeightRef.current };
      const offset = calculateRevealOffset({ top, height }, viewport);
      if (offset === null) return;
      automaticScrollAtRef.current = Date.now();
      scrollViewRef.current?.scrollTo({ y: offset, animated: !isMotionReduced });
    });
  };

  const keepInView: KeepInView = (target, pausesOnManualScroll) => {
    const scrollToTarget = (): void => scrollIntoView(target, pausesOnManualScroll);
    scrollToTarget();
    resizeListenersRef.current.add(scrollToTarget);
    return () => void resizeListenersRef.current.delete(scrollToTarget);
  };

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (layout.height === viewportHeightRef.current) return;
    viewportHeightRef.current = layout.height;
    for (const listener of resizeListenersRef.current) listener();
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
      onLayout={handleLayout}
      onScroll={handleScroll}
      onScrollBeginDrag={() => (isDraggingRef.current = true)}
      onScrollEndDrag={() => (isDraggingRef.current = false)}
      {...scrollViewProps}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <KeepInViewContext value={keepInView}>{children}</KeepInViewContext>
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
  const keepInView = use(KeepInViewContext);
  const targetRef = useRef<View>(null);

  useEffect(() => {
    if (!isActive || !targetRef.current) return;
    return keepInView?.(targetRef.current, pausesOnManualScroll);
  }, [isActive, pausesOnManualScroll, keepInView]);

  return <View ref={targetRef} collapsable={false} {...viewProps} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
