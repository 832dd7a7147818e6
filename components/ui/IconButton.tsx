import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  radii,
  useColors,
  type ColorName,
} from "@/lib/theme";
import Icon, { type IconName } from "./Icon";
import Touchable from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  /** Omits the outlined surface. */
  isPlain?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export default function IconButton({
  icon,
  label,
  onPress,
  color = "accent",
  isPlain,
  isLoading,
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useIconButtonStyles();
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      style={[styles.button, !isPlain && styles.outlined]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} color={color} />
      )}
    </Touchable>
  );
}

export const useIconButtonStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  outlined: {
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
