import type { ReactElement } from "react";
import { View } from "react-native";
import Text from "@/components/ui/Text";
import { createThemedStyles, radii, spacing } from "@/lib/theme";

/** Stands in for a section's heading once that has scrolled away. */
export default function SectionCaption({
  label,
}: {
  label: string;
}): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.backdrop}>
      <View style={styles.caption}>
        <Text
          variant="label"
          color="accent"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    position: "absolute",
    top: 0,
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: "none",
    backgroundColor: colors.background,
  },
  caption: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.border,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.header,
  },
}));
