import { type PropsWithChildren, type ReactElement, type ReactNode, useEffect } from "react";
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useBottomMargin } from "@/src/hooks/useBottomMargin";
import { useColors } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";
import { BACKDROP_COLOR } from "@/src/theme/colors";
import { COLUMN, MOTION_MS, SCREEN_MARGIN } from "@/src/theme/layout";

import { AppText } from "./AppText";
import { LightStatusBar } from "./LightStatusBar";
import { MessageBar } from "./MessageBar";

type Props = PropsWithChildren<{
  label: string;
  /** A full-height sheet has no drag handle. */
  isFullHeight?: boolean;
  backgroundColor?: string;
  footer?: ReactNode;
}>;

/** Larger than the touch slop, so that content that can scroll takes the gesture first. */
const DRAG_ACTIVATION_DISTANCE = 16;
const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 800;
const SLIDE = { duration: MOTION_MS, easing: Easing.out(Easing.cubic) };

/** The frame of every `transparentModal` route. It closes by drag, backdrop and Android back. */
export function Sheet({
  label,
  isFullHeight,
  backgroundColor,
  footer,
  children,
}: Props): ReactElement {
  const navigation = useAppNavigation();
  const colors = useColors();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const bottomMargin = useBottomMargin();
  const translateY = useSharedValue(useWindowDimensions().height / 2);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));

  const dismissSheet = (): void => {
    navigation.goBack();
    // A sheet with unsaved text refuses to close.
    if (navigation.isFocused()) translateY.set(withTiming(0, SLIDE));
  };

  useEffect(() => translateY.set(withTiming(0, SLIDE)), [translateY]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .failOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .onUpdate(({ translationY }) => translateY.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      const isDismissal = translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY;
      if (isCompleted && isDismissal) scheduleOnRN(dismissSheet);
      else translateY.set(withTiming(0, SLIDE));
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={label}
      onAccessibilityEscape={dismissSheet}
      style={styles.screen}
    >
      <LightStatusBar />
      <View style={[styles.frame, { paddingTop: insets.top + 8 }]}>
        <Pressable
          role="button"
          aria-label={t("close")}
          onPress={dismissSheet}
          style={styles.backdrop}
        />
        <GestureDetector gesture={dragGesture}>
          <Animated.View
            style={[
              styles.sheet,
              isFullHeight && styles.fullHeight,
              {
                backgroundColor: backgroundColor ?? colors.surface,
                paddingBottom: bottomMargin,
              },
              slideStyle,
            ]}
          >
            {!isFullHeight && <View style={[styles.handle, { backgroundColor: colors.border }]} />}
            <View style={styles.body}>
              {children}
              <MessageBar />
            </View>
            {footer && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </GestureDetector>
      </View>
    </KeyboardAvoidingView>
  );
}

export function SheetTitle({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" variant="heading" style={styles.title}>
      {children}
    </AppText>
  );
}

/** A sheet's content, which scrolls only when it does not fit. */
export function SheetContent({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: BACKDROP_COLOR },
  frame: { flex: 1, justifyContent: "flex-end" },
  backdrop: { position: "absolute", inset: 0 },
  sheet: {
    ...COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    overflow: "hidden",
  },
  fullHeight: { flexGrow: 1, flexBasis: 0 },
  handle: { alignSelf: "center", width: 40, height: 5, borderRadius: 3, marginVertical: 12 },
  body: { flexGrow: 1, flexShrink: 1 },
  title: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 4 },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4 },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12, gap: 8 },
});
