import type { ReactElement } from "react";
import { View } from "react-native";
import {
  createThemedStyles,
  MAX_FIXED_TEXT_SCALE,
  radii,
  spacing,
} from "@/lib/theme";
import IconButton from "./IconButton";
import ProgressBar from "./ProgressBar";
import Text from "./Text";

export interface SheetHeaderProps {
  title: string;
  overline?: string;
  /** The completed fraction of a sequence of steps. */
  progress?: number;
  /** Shows a Back button. Android's Back calls it too, in place of closing the sheet. */
  onBack?(): void;
  onClose(): void;
}

export default function SheetHeader({
  title,
  overline,
  progress,
  onBack,
  onClose,
}: SheetHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.grabber} />
      <View style={styles.row}>
        {onBack && (
          <View style={styles.back}>
            <IconButton
              icon="back"
              label="Previous step"
              color="text"
              isPlain
              onPress={onBack}
            />
          </View>
        )}
        <View style={styles.titles}>
          {overline ? (
            <Text
              variant="overline"
              color="accent"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
            >
              {overline}
            </Text>
          ) : null}
          <Text
            role="heading"
            variant="title"
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
          >
            {title}
          </Text>
        </View>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
      {progress !== undefined && (
        <ProgressBar label="Progress" fraction={progress} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  grabber: {
    alignSelf: "center",
    width: 40,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
    opacity: 0.4,
  },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  back: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  titles: { flex: 1 },
}));
