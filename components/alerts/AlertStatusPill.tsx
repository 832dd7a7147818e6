import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import Icon from "@/components/ui/Icon";
import Text from "@/components/ui/Text";
import Touchable from "@/components/ui/Touchable";
import { useAlertStatus } from "@/lib/alerts/queries";
import { useRequireSession } from "@/lib/session/hooks";
import {
  createThemedStyles,
  MAX_FIXED_TEXT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from "@/lib/theme";

export default function AlertStatusPill(): ReactElement {
  const styles = useStyles();
  const requireSession = useRequireSession();
  const { isEnabled, label } = useAlertStatus();
  return (
    <Touchable
      onPress={() => requireSession(() => router.push("/alert-setup"))}
      style={styles.touchArea}
    >
      <View style={styles.pill}>
        <Icon name={isEnabled ? "bellActive" : "bellOff"} size={16} />
        <Text
          variant="label"
          color="accent"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
        >
          {label ?? "Alerts"}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  pill: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
}));
