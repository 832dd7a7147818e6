import type { ReactElement } from "react";
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import {
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  useColors,
  type ColorName,
} from "@/lib/theme";
import Icon, { type IconName } from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

const VARIANTS = {
  primary: { text: "onAccent", background: "accent", border: "accent" },
  secondary: { text: "accent", background: "surface", border: "border" },
  danger: { text: "onAccent", background: "danger", border: "danger" },
  plain: { text: "accent" },
  plainDanger: { text: "danger" },
} satisfies Record<string, VariantColors>;

interface VariantColors {
  text: ColorName;
  background?: ColorName;
  border?: ColorName;
}

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button, and says why beneath it. */
  disabledReason?: string | null;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export default function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isCompact,
  isLoading,
  isDisabled,
  disabledReason,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { text, background, border }: VariantColors = VARIANTS[variant];
  return (
    <View style={[styles.container, style]}>
      <Touchable
        onPress={() => onPress()}
        disabled={Boolean(isDisabled || disabledReason || isLoading)}
        aria-label={accessibilityLabel ?? label}
        aria-busy={isLoading}
        accessibilityHint={disabledReason ?? undefined}
        style={[
          styles.button,
          isCompact && styles.compact,
          background &&
            border && {
              backgroundColor: colors[background],
              borderColor: colors[border],
            },
        ]}
      >
        {isLoading && <ActivityIndicator aria-hidden color={colors[text]} />}
        {icon && !isLoading && <Icon name={icon} color={text} />}
        <Text
          variant={isCompact ? "bodyStrong" : "subheading"}
          color={text}
          isCentered
          style={styles.label}
        >
          {label}
        </Text>
      </Touchable>
      {disabledReason ? (
        <Text variant="caption" color="muted" isCentered>
          {disabledReason}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  button: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: "transparent",
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
