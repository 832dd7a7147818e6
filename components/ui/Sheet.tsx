import {
  useEffect,
  useEffectEvent,
  type ReactElement,
  type ReactNode,
} from "react";
import {
  BackHandler,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";
import { useRegisterOpenSheet } from "@/lib/open-sheets";
import { createThemedStyles, radii, spacing } from "@/lib/theme";
import SheetHeader, { type SheetHeaderProps } from "./SheetHeader";
import SheetPortal from "./SheetPortal";

const SLIDE_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };
const DISMISS_DISTANCE = 120;
const DISMISS_VELOCITY = 900;

interface SheetProps extends SheetHeaderProps {
  /** Fills the screen's height, as a virtualised list or a sequence of steps needs. */
  isFullHeight?: boolean;
  /** Usually a ScrollContent, then an ActionBar. */
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is mounted. See SheetPortal before adding a text input. */
export default function Sheet(props: SheetProps): ReactElement {
  return (
    <SheetPortal>
      <SheetPanel {...props} />
    </SheetPortal>
  );
}

function SheetPanel({
  isFullHeight,
  children,
  onClose,
  ...headerProps
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const offset = useSharedValue(windowHeight);
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: 1 - offset.get() / windowHeight,
  }));
  const { isCovered } = useRegisterOpenSheet();

  function finishClosing(): void {
    onClose();
    // The sheet stays mounted when `onClose` asks a question first.
    offset.set(withTiming(0, SLIDE_TIMING));
  }

  function slideOut(): void {
    offset.set(
      withTiming(windowHeight, SLIDE_TIMING, (isFinished) => {
        // A second tap cancels this animation, and must not close the sheet twice.
        if (isFinished) scheduleOnRN(finishClosing);
      }),
    );
  }

  const goBack = headerProps.onBack ?? slideOut;
  const handleBackButton = useEffectEvent(() => {
    goBack();
    return true;
  });

  useEffect(() => {
    offset.set(withTiming(0, SLIDE_TIMING));
    const subscription = BackHandler.addEventListener("hardwareBackPress", () =>
      handleBackButton(),
    );
    return () => subscription.remove();
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (
        event.translationY > DISMISS_DISTANCE ||
        event.velocityY > DISMISS_VELOCITY
      )
        slideOut();
      else offset.set(withTiming(0, SLIDE_TIMING));
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.overlay, { paddingTop: insets.top + spacing.xl }]}
    >
      <Animated.View aria-hidden style={[styles.backdrop, backdropStyle]}>
        <Pressable
          tabIndex={-1}
          onPress={slideOut}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-modal
        aria-hidden={isCovered}
        onAccessibilityEscape={goBack}
        aria-label={headerProps.title}
        style={[styles.panel, isFullHeight && styles.fullHeight, panelStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <SheetHeader {...headerProps} onClose={slideOut} />
          </View>
        </GestureDetector>
        {children}
        <View style={[styles.homeBarSpace, { height: insets.bottom }]} />
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    justifyContent: "flex-end",
    overflow: "hidden",
  },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  panel: {
    flexShrink: 1,
    overflow: "hidden",
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  fullHeight: { flexGrow: 1, flexBasis: 0 },
  homeBarSpace: { backgroundColor: colors.surface },
}));
