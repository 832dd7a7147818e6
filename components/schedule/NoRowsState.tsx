import type { ReactElement } from "react";
import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import type { ScheduleFilters } from "@/lib/schedule/filters";
import { formatDate } from "@/lib/time";

interface NoRowsStateProps {
  filters: ScheduleFilters;
  onChange(changes: Partial<ScheduleFilters>): void;
}

/** Names the filter that left the list empty, and offers to undo it. */
export default function NoRowsState({
  filters,
  onChange,
}: NoRowsStateProps): ReactElement {
  const day = formatDate(filters.eventDay, "EEEE");

  if (filters.searchText) {
    return (
      <EmptyState
        icon="search"
        title="Nothing matches"
        message="Try a first name, a competitor number, a title or a section."
      >
        <Button
          label="Clear search"
          variant="secondary"
          onPress={() => onChange({ searchText: "" })}
        />
      </EmptyState>
    );
  }
  if (filters.stageName !== null) {
    return (
      <EmptyState
        icon="drama"
        title="Nothing on this stage"
        message={`There’s nothing to show for ${filters.stageName} on ${day}.`}
      >
        <Button
          label="Show all stages"
          onPress={() => onChange({ stageName: null })}
        />
      </EmptyState>
    );
  }
  if (filters.isRehearsalsOnly) {
    return (
      <EmptyState
        icon="timer"
        title="No rehearsals"
        message={
          filters.isOwnOnly
            ? `You have none on ${day}.`
            : `The host hasn’t listed any for ${day}.`
        }
      >
        <Button
          label="Show performances"
          onPress={() => onChange({ isRehearsalsOnly: false })}
        />
      </EmptyState>
    );
  }
  if (filters.isOwnOnly) {
    return (
      <EmptyState
        icon="calendar"
        title={`Nothing of yours on ${day}`}
        message="Tap the heart on a section, break or competitor to follow it here."
      >
        <Button
          label="Show full schedule"
          onPress={() => onChange({ isOwnOnly: false })}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="timer"
      title="Rehearsals only"
      message={`There are no performances on ${day}.`}
    >
      <Button
        label="Show rehearsals"
        onPress={() => onChange({ isRehearsalsOnly: true })}
      />
    </EmptyState>
  );
}
