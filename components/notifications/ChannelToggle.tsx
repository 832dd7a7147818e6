import type { ReactElement } from "react";
import Icon from "@/components/ui/Icon";
import Text from "@/components/ui/Text";
import Touchable from "@/components/ui/Touchable";
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from "@/lib/theme";

interface ChannelToggleProps {
  label: string;
  accessibilityLabel: string;
  isEnabled: boolean;
  onChange(isEnabled: boolean): void;
}

export default function ChannelToggle({
  label,
  accessibilityLabel,
  isEnabled,
  onChange,
}: ChannelToggleProps): ReactElement {
  const styles = useStyles();
  const color = isEnabled ? "accent" : "muted";
  return (
    <Touchable
      role="checkbox"
      aria-checked={isEnabled}
      aria-label={accessibilityLabel}
      onPress={() => onChange(!isEnabled)}
      style={[styles.toggle, isEnabled && styles.enabled]}
    >
      <Icon name={isEnabled ? "check" : "add"} color={color} size={16} />
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toggle: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  enabled: {
    borderColor: colors.accentTint,
    backgroundColor: colors.accentTint,
  },
}));
