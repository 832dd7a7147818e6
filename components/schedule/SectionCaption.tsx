import type { ReactElement } from "react";
import { View } from "react-native";
import Text from "@/components/ui/Text";
import type { ScheduleItem } from "@/lib/schedule/items";
import { joinParts } from "@/lib/text";
import {
  MAX_FIXED_TEXT_SCALE,
  createThemedStyles,
  radii,
  spacing,
} from "@/lib/theme";
import { MIN_ROW_HEIGHT } from "./RowFrame";

interface SectionCaptionProps {
  item: ScheduleItem;
  location: string;
}

/** Covers the top row in place of its section's heading, once that has scrolled away. */
export default function SectionCaption({
  item,
  location,
}: SectionCaptionProps): ReactElement {
  const styles = useStyles();
  const overline = joinParts(
    item.sectionNumber && `Section ${item.sectionNumber}`,
    location,
  );
  const textProps = {
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_FIXED_TEXT_SCALE,
  };
  return (
    <View aria-hidden style={styles.backdrop}>
      <View style={styles.caption}>
        {overline ? (
          <Text {...textProps} variant="overline" color="accent">
            {overline}
          </Text>
        ) : null}
        <Text {...textProps} variant="subheading">
          {item.sectionName}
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
    backgroundColor: colors.background,
  },
  caption: {
    minHeight: MIN_ROW_HEIGHT + 1,
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderBottomColor: colors.divider,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.header,
  },
}));
