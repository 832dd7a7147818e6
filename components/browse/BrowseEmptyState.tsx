import { router } from "expo-router";
import type { ReactElement } from "react";
import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import {
  CLEARED_CRITERIA,
  hasActiveFilters,
  type Criteria,
} from "@/lib/browse/criteria";
import { useRequireSession } from "@/lib/session/hooks";

interface BrowseEmptyStateProps {
  criteria: Criteria;
  onChange(changes: Partial<Criteria>): void;
}

export default function BrowseEmptyState({
  criteria,
  onChange,
}: BrowseEmptyStateProps): ReactElement {
  const requireSession = useRequireSession();
  const openAlertSetup = (): void =>
    requireSession(() => router.push("/alert-setup"));

  if (hasActiveFilters(criteria)) {
    const message = criteria.isFavouritesOnly
      ? "Tap the heart on a competition to keep it here."
      : "Try another search or fewer filters, or get an alert when a new one is listed.";
    return (
      <EmptyState icon="search" title="No competitions match" message={message}>
        <Button
          label="Clear filters"
          onPress={() => onChange(CLEARED_CRITERIA)}
        />
        <Button
          label="Set up alerts"
          variant="secondary"
          onPress={openAlertSetup}
        />
      </EmptyState>
    );
  }
  if (criteria.isFinished) {
    return (
      <EmptyState
        icon="history"
        title="Nothing has finished yet"
        message="Competitions move here with their results once they’re over."
      >
        <Button
          label="See what’s coming up"
          onPress={() => onChange({ isFinished: false })}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="calendar"
      title="Nothing coming up yet"
      message="We can tell you as soon as a host lists a competition near you."
    >
      <Button label="Set up alerts" onPress={openAlertSetup} />
    </EmptyState>
  );
}
