import { selectionAsync } from "expo-haptics";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import Icon, { type IconName } from "@/components/ui/Icon";
import Text from "@/components/ui/Text";
import Touchable from "@/components/ui/Touchable";
import { createThemedStyles, spacing } from "@/lib/theme";

/** A release beyond this distance runs the action. It is also the width of the action's label. */
const TRIGGER_DISTANCE = 96;
/** Below this distance, a drag is left to the list's scrolling. */
const ACTIVATION_DISTANCE = 16;
const SLIDE_TIMING = { duration: 180 };

interface SwipeAction {
  label: string;
  icon: IconName;
  run(): void;
}

interface SwipeRowProps {
  /** Names the gesture in tests. */
  testID: string;
  accessibilityLabel: string;
  onPress(): void;
  /** Runs on a swipe to the right, and the row springs back. */
  toggleAction: SwipeAction;
  /** Runs on a swipe to the left, once the row has slid out. */
  removeAction: SwipeAction;
  children: ReactNode;
}

/** A pressable row. Screen readers get both swipes as custom actions. */
export default function SwipeRow({
  testID,
  accessibilityLabel,
  onPress,
  toggleAction,
  removeAction,
  children,
}: SwipeRowProps): ReactElement {
  const styles = useStyles();
  const windowWidth = useWindowDimensions().width;
  const offset = useSharedValue(0);
  const isSwipe = useSharedValue(false);
  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));
  const toggleStyle = useAnimatedStyle(() => ({
    opacity: offset.get() > 0 ? 1 : 0,
  }));
  const removeStyle = useAnimatedStyle(() => ({
    opacity: offset.get() < 0 ? 1 : 0,
  }));

  function playHaptic(): void {
    void selectionAsync();
  }

  function finishRemoval(): void {
    removeAction.run();
    // The row returns after Undo or a failed request, and may still be mounted then.
    offset.set(withDelay(SLIDE_TIMING.duration, withTiming(0, SLIDE_TIMING)));
  }

  const runToggleAction = toggleAction.run;
  const swipeGesture = Gesture.Pan()
    .withTestId(testID)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onBegin(() => isSwipe.set(false))
    .onStart(() => isSwipe.set(true))
    .onUpdate(({ translationX }) => {
      const wasPastThreshold = Math.abs(offset.get()) > TRIGGER_DISTANCE;
      const isPastThreshold = Math.abs(translationX) > TRIGGER_DISTANCE;
      if (isPastThreshold !== wasPastThreshold) scheduleOnRN(playHaptic);
      offset.set(translationX);
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && translationX < -TRIGGER_DISTANCE) {
        offset.set(
          withTiming(-windowWidth, SLIDE_TIMING, () =>
            scheduleOnRN(finishRemoval),
          ),
        );
        return;
      }
      if (isCompleted && translationX > TRIGGER_DISTANCE)
        scheduleOnRN(runToggleAction);
      offset.set(withTiming(0, SLIDE_TIMING));
    });

  function handlePress(): void {
    // The release that ends a swipe can also arrive as a press.
    if (!isSwipe.get()) onPress();
    isSwipe.set(false);
  }

  return (
    <View>
      <Animated.View
        aria-hidden
        style={[styles.action, styles.toggle, toggleStyle]}
      >
        <ActionLabel action={toggleAction} />
      </Animated.View>
      <Animated.View
        aria-hidden
        style={[styles.action, styles.remove, removeStyle]}
      >
        <ActionLabel action={removeAction} />
      </Animated.View>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View style={[styles.row, rowStyle]}>
          <Touchable
            aria-label={accessibilityLabel}
            onPress={handlePress}
            accessibilityActions={[
              { name: "toggle", label: toggleAction.label },
              { name: "remove", label: removeAction.label },
            ]}
            onAccessibilityAction={({ nativeEvent }) =>
              (nativeEvent.actionName === "toggle"
                ? toggleAction
                : removeAction
              ).run()
            }
          >
            {children}
          </Touchable>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

function ActionLabel({ action }: { action: SwipeAction }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.label}>
      <Icon name={action.icon} color="onAccent" />
      <Text
        variant="badge"
        color="onAccent"
        isCentered
        maxFontSizeMultiplier={1.2}
      >
        {action.label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { backgroundColor: colors.surface },
  action: { ...StyleSheet.absoluteFill, justifyContent: "center" },
  toggle: { alignItems: "flex-start", backgroundColor: colors.accent },
  remove: { alignItems: "flex-end", backgroundColor: colors.danger },
  label: { width: TRIGGER_DISTANCE, alignItems: "center", gap: spacing.xs },
}));
