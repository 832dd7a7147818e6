import type { ReactElement } from "react";
import Icon from "@/components/ui/Icon";
import Text from "@/components/ui/Text";
import Touchable from "@/components/ui/Touchable";
import { describeConflict, type Conflict } from "@/lib/schedule/conflicts";
import { joinParts } from "@/lib/text";
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from "@/lib/theme";
import { formatClockTime, formatDate } from "@/lib/time";

interface ConflictWarningProps {
  /** In order of start. */
  conflicts: Conflict[];
  timeZone: string;
  onPress(): void;
}

/** States the next conflict, and counts the later ones. */
export default function ConflictWarning({
  conflicts,
  timeZone,
  onPress,
}: ConflictWarningProps): ReactElement | null {
  const styles = useStyles();
  const [nextConflict, ...laterConflicts] = conflicts;
  if (!nextConflict) return null;

  const { eventDay, currentStart } = nextConflict.first;
  const summary = joinParts(
    describeConflict(nextConflict),
    `${formatDate(eventDay, "EEE")}\u00a0${formatClockTime(currentStart, timeZone)}`,
    laterConflicts.length > 0 && `${laterConflicts.length} more`,
  );

  return (
    <Touchable
      aria-label={summary}
      onPress={() => onPress()}
      style={styles.warning}
    >
      <Icon name="warning" color="warning" size={18} />
      <Text variant="label" color="warning" style={styles.summary}>
        {summary}
      </Text>
      <Icon name="chevronRight" color="warning" size={16} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  warning: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.warningTint,
  },
  summary: { flex: 1 },
}));
