import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import FavouriteButton from "@/components/favourites/FavouriteButton";
import IconButton from "@/components/ui/IconButton";
import Text from "@/components/ui/Text";
import type { CompetitionSummary } from "@/lib/competitions/queries";
import { shareCompetition } from "@/lib/competitions/share";
import { navigateBack } from "@/lib/navigation";
import {
  createThemedStyles,
  MAX_FIXED_TEXT_SCALE,
  MIN_TOUCH_SIZE,
  spacing,
} from "@/lib/theme";
import { useShowToast } from "@/lib/toast";

/** Below the status bar. */
export const TOP_BAR_HEIGHT = MIN_TOUCH_SIZE + 2 * spacing.sm;

const FADE_TIMING = { duration: 150 };

interface TopBarProps {
  competition: CompetitionSummary;
  /** The bar floats over the poster, and gains a background and a title once that has scrolled away. */
  isOpaque: boolean;
}

export default function TopBar({
  competition,
  isOpaque,
}: TopBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const showToast = useShowToast();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isOpaque ? 1 : 0, FADE_TIMING),
  }));
  const { id, name } = competition;

  function openShareSheet(): void {
    shareCompetition(competition).catch(() =>
      showToast({ message: "Sharing isn’t available on this device." }),
    );
  }

  return (
    <View
      pointerEvents={isOpaque ? "auto" : "box-none"}
      style={[styles.bar, { paddingTop: insets.top + spacing.sm }]}
    >
      {isFocused && !isOpaque && <StatusBar style="light" />}
      <Animated.View
        pointerEvents="none"
        style={[styles.background, fadeStyle]}
      />
      <IconButton icon="back" label="Back" onPress={navigateBack} />
      <View pointerEvents="none" style={styles.title}>
        {isOpaque && (
          <Text
            variant="subheading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
          >
            {name}
          </Text>
        )}
      </View>
      <IconButton icon="share" label="Share" onPress={openShareSheet} />
      <FavouriteButton
        subject={name}
        targetType="competition"
        targetId={id}
        competitionId={id}
      />
    </View>
  );
}

/** Keeps content that starts at the top of the screen clear of the bar. */
export function TopBarSpace(): ReactElement {
  return <View style={{ height: useSafeAreaInsets().top + TOP_BAR_HEIGHT }} />;
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: "absolute",
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  background: {
    position: "absolute",
    inset: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.header,
  },
  title: { flex: 1, paddingLeft: spacing.xs },
}));
