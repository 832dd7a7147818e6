import { useState, type ReactElement } from "react";
import BrowseButton from "@/components/browse/BrowseButton";
import EmptyState from "@/components/ui/EmptyState";
import QueryBoundary from "@/components/ui/QueryBoundary";
import Screen from "@/components/ui/Screen";
import ScrollContent from "@/components/ui/ScrollContent";
import Sheet from "@/components/ui/Sheet";
import { useCompetitions } from "@/lib/competitions/queries";
import {
  usePickerGroups,
  useSelectedCompetition,
} from "@/lib/schedule/selection";
import CompetitionPicker from "./CompetitionPicker";
import CompetitionSchedule from "./CompetitionSchedule";

export default function ScheduleScreen(): ReactElement {
  const { competitionId, selectCompetition } = useSelectedCompetition();
  const groups = usePickerGroups();
  const competitionsQuery = useCompetitions();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);

  function switchCompetition(id: string): void {
    setIsSwitcherOpen(false);
    selectCompetition(id);
  }

  if (competitionId === null) {
    return (
      <Screen
        title="Schedule"
        subtitle="Choose a competition to follow"
        isTabRoot
        query={competitionsQuery}
      >
        <QueryBoundary query={competitionsQuery}>
          {() =>
            groups.length > 0 ? (
              <CompetitionPicker
                groups={groups}
                onSelect={selectCompetition}
                onRefresh={competitionsQuery.refetch}
              />
            ) : (
              <ScrollContent onRefresh={competitionsQuery.refetch}>
                <EmptyState
                  icon="clock"
                  title="No schedules yet"
                  message="Enter or favourite a competition, and its live schedule will be here when the host publishes it."
                >
                  <BrowseButton />
                </EmptyState>
              </ScrollContent>
            )
          }
        </QueryBoundary>
      </Screen>
    );
  }

  return (
    <>
      <CompetitionSchedule
        key={competitionId}
        competitionId={competitionId}
        onSwitch={() => setIsSwitcherOpen(true)}
      />
      {isSwitcherOpen && (
        <Sheet
          title="Switch competition"
          isFullHeight
          onClose={() => setIsSwitcherOpen(false)}
        >
          <CompetitionPicker
            groups={groups}
            selectedId={competitionId}
            onSelect={switchCompetition}
          />
        </Sheet>
      )}
    </>
  );
}
