import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Button from "@/components/ui/Button";
import Chip from "@/components/ui/Chip";
import ChipRow from "@/components/ui/ChipRow";
import IconButton from "@/components/ui/IconButton";
import OptionSheet from "@/components/ui/OptionSheet";
import SearchField from "@/components/ui/SearchField";
import type { ScheduleFilters } from "@/lib/schedule/filters";
import { useRequireSession } from "@/lib/session/hooks";
import { spacing } from "@/lib/theme";
import DayTabs from "./DayTabs";

const ALL_STAGES_LABEL = "All stages";

interface ScheduleControlsProps {
  eventDays: string[];
  stageNames: string[];
  filters: ScheduleFilters;
  onChange(changes: Partial<ScheduleFilters>): void;
}

export default function ScheduleControls({
  eventDays,
  stageNames,
  filters,
  onChange,
}: ScheduleControlsProps): ReactElement {
  const requireSession = useRequireSession();
  const [isStageSheetOpen, setIsStageSheetOpen] = useState(false);

  if (filters.searchText !== null) {
    return (
      <View style={styles.row}>
        <View style={styles.field}>
          <SearchField
            label="Name, number or section"
            autoFocus
            value={filters.searchText}
            onChangeText={(searchText) => onChange({ searchText })}
          />
        </View>
        <Button
          label="Cancel"
          variant="plain"
          isCompact
          onPress={() => onChange({ searchText: null })}
        />
      </View>
    );
  }

  return (
    <View style={styles.controls}>
      <DayTabs
        eventDays={eventDays}
        value={filters.eventDay}
        onChange={(eventDay) => onChange({ eventDay })}
      />
      <ChipRow>
        <View style={styles.search}>
          <IconButton
            icon="search"
            label="Search the schedule"
            color="text"
            isPlain
            onPress={() => onChange({ searchText: "" })}
          />
        </View>
        <Chip
          label="My Schedule Only"
          isSelected={filters.isOwnOnly}
          onPress={() =>
            requireSession(() => onChange({ isOwnOnly: !filters.isOwnOnly }))
          }
        />
        <Chip
          label="Rehearsals"
          isSelected={filters.isRehearsalsOnly}
          onPress={() =>
            onChange({ isRehearsalsOnly: !filters.isRehearsalsOnly })
          }
        />
        {stageNames.length > 1 && (
          <Chip
            kind="menu"
            label={filters.stageName ?? "Stage"}
            accessibilityLabel={`Stage: ${filters.stageName ?? ALL_STAGES_LABEL}`}
            isSelected={filters.stageName !== null}
            onPress={() => setIsStageSheetOpen(true)}
          />
        )}
      </ChipRow>
      {isStageSheetOpen && (
        <OptionSheet
          title="Stage"
          options={[null, ...stageNames].map((value) => ({
            value,
            label: value ?? ALL_STAGES_LABEL,
          }))}
          value={filters.stageName}
          onChange={(stageName) => onChange({ stageName })}
          onClose={() => setIsStageSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  field: { flex: 1 },
  search: { marginHorizontal: -spacing.sm },
});
