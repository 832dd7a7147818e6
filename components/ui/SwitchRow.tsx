import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import { createThemedStyles, radii } from "@/lib/theme";
import ListRow, { type ListRowProps } from "./ListRow";

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<
  ListRowProps,
  "title" | "subtitle" | "leading" | "isDisabled" | "aria-label"
> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, since the platform's own control is smaller than a touch target. */
export default function SwitchRow({
  value,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) },
    ],
  }));
  return (
    <ListRow
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle ?? undefined}
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    padding: 3,
    paddingRight: THUMB_TRAVEL + 3,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.onAccent,
  },
}));
