import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "@/lib/accessibility";
import {
  MAX_FIXED_TEXT_SCALE,
  radii,
  spacing,
  tones,
  useColors,
  type Tone,
} from "@/lib/theme";
import Icon, { type IconName } from "./Icon";
import Text from "./Text";

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** Spans the screen's width under the header, without rounded corners. */
  isBanner?: boolean;
}

export default function Notice({
  message,
  tone = "accent",
  icon,
  isBanner,
}: NoticeProps): ReactElement {
  const colors = useColors();
  const { color, tint } = tones[tone];
  const isError = tone === "danger";
  useAnnouncement(isError ? message : null);
  return (
    <View
      accessible
      role={isError ? "alert" : undefined}
      aria-live={isError ? undefined : "polite"}
      style={[
        styles.notice,
        isBanner && styles.banner,
        { backgroundColor: colors[tint] },
      ]}
    >
      <Icon
        name={icon ?? (isError ? "error" : "info")}
        color={color}
        size={18}
      />
      <Text
        variant="label"
        color={color}
        maxFontSizeMultiplier={isBanner ? MAX_FIXED_TEXT_SCALE : undefined}
        style={styles.message}
      >
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: 0,
  },
  message: { flex: 1 },
});
