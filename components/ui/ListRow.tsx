import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type PressableProps } from "react-native";
import { useIsLargeText } from "@/lib/accessibility";
import { spacing, type ColorName } from "@/lib/theme";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

export interface ListRowProps extends Pick<
  PressableProps,
  "role" | "aria-checked" | "aria-label" | "accessibilityHint"
> {
  title: string;
  subtitle?: string | null;
  titleColor?: ColorName;
  subtitleColor?: ColorName;
  leading?: ReactNode;
  /** Content inside the row's touch area. It replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  /** A separate control beside the touch area, since controls must not nest. */
  action?: ReactNode;
  onPress?(): void;
  isDisabled?: boolean;
}

export default function ListRow({
  title,
  subtitle,
  titleColor,
  subtitleColor = "muted",
  leading,
  trailing,
  action,
  onPress,
  isDisabled,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const contentStyle = [
    styles.content,
    action ? styles.contentBeforeAction : null,
  ];
  const content = (
    <>
      {leading}
      <View style={[styles.body, isLargeText && styles.wrappingBody]}>
        <View style={[styles.text, isLargeText && styles.wideText]}>
          <Text variant="bodyStrong" color={titleColor}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color={subtitleColor}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing ??
          (onPress && !action && (
            <Icon name="chevronRight" color="muted" size={18} />
          ))}
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          {...accessibilityProps}
          onPress={() => onPress()}
          disabled={isDisabled}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  contentBeforeAction: { paddingRight: spacing.xs },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    columnGap: spacing.md,
  },
  text: { flexGrow: 1, flexBasis: 0, minWidth: 0, gap: 1 },
  // An icon or a switch still fits beside the text, and a price or a badge moves below it.
  wrappingBody: { flexWrap: "wrap", rowGap: spacing.xs },
  wideText: { flexBasis: "74%" },
  action: { paddingRight: spacing.sm },
});
