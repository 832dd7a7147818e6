import type { ReactElement } from "react";
import { View } from "react-native";
import { createThemedStyles, radii } from "@/lib/theme";
import { formatDate } from "@/lib/time";
import Text from "./Text";

/** Decorative: the text beside it must state the date. `date` is `YYYY-MM-DD`. */
export default function CalendarTile({ date }: { date: string }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.tile}>
      <Text
        variant="tabLabel"
        color="white"
        isCentered
        allowFontScaling={false}
        style={styles.month}
      >
        {formatDate(date, "MMM").toUpperCase()}
      </Text>
      <Text
        variant="title"
        isCentered
        allowFontScaling={false}
        style={styles.day}
      >
        {formatDate(date, "d")}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: 48,
    height: 54,
    overflow: "hidden",
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  month: { paddingVertical: 3, backgroundColor: colors.calendarCap },
  day: { paddingVertical: 3 },
}));
