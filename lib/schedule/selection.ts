import { router, useLocalSearchParams } from "expo-router";
import { useAtom } from "jotai";
import { useMemo } from "react";
import { useCompetitions } from "@/lib/competitions/queries";
import { useEntries } from "@/lib/entries/queries";
import { isEntered } from "@/lib/entries/readiness";
import { createStoredAtom } from "@/lib/storage/stored-atom";
import { useTrackedCompetitionIds } from "./hooks";
import { buildPickerGroups, type PickerGroup } from "./picker";

/** Brings someone without entries back to the schedule that they were following, after a restart. */
const lastSelectedIdAtom = createStoredAtom<string | null>(
  "device",
  "last-schedule-id",
  null,
);

/** The Schedule tab's competition: the route's, else the user's current or next, else the last chosen. */
export function useSelectedCompetition(): {
  competitionId: string | null;
  selectCompetition(competitionId: string): void;
} {
  const params = useLocalSearchParams<{ competitionId?: string }>();
  const trackedIds = useTrackedCompetitionIds();
  const [lastSelectedId, setLastSelectedId] = useAtom(lastSelectedIdAtom);

  function selectCompetition(competitionId: string): void {
    setLastSelectedId(competitionId);
    router.setParams({ competitionId, itemId: undefined });
  }

  return {
    competitionId: params.competitionId ?? trackedIds[0] ?? lastSelectedId,
    selectCompetition,
  };
}

export function usePickerGroups(): PickerGroup[] {
  const trackedIds = useTrackedCompetitionIds();
  const entries = useEntries().data;
  const competitions = useCompetitions().data;
  return useMemo(() => {
    const entered = (entries ?? [])
      .filter(isEntered)
      .map((entry) => entry.competition);
    return buildPickerGroups(trackedIds, entered, competitions ?? []);
  }, [trackedIds, entries, competitions]);
}
