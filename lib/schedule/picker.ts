import type { Schemas } from "@/lib/api/types";
import { createSearchMatcher, normaliseSearchText } from "@/lib/text";

type PickerCompetition = Pick<
  Schemas["CompetitionSummary"],
  "id" | "name" | "startDate" | "endDate" | "startsAt" | "endsAt" | "venueName"
>;

export interface PickerGroup {
  title: string;
  competitions: PickerCompetition[];
}

export interface PickerRow {
  competition: PickerCompetition;
  /** The group's title, on its first row. */
  heading: string | null;
  isLast: boolean;
}

export function buildPickerGroups(
  trackedIds: string[],
  entered: PickerCompetition[],
  listed: Schemas["CompetitionSummary"][],
): PickerGroup[] {
  const competitionsById = new Map(
    [...entered, ...listed].map((competition) => [competition.id, competition]),
  );
  const isUntracked = ({ id }: PickerCompetition): boolean =>
    !trackedIds.includes(id);
  const past = [
    ...new Map(
      entered
        .filter(isUntracked)
        .map((competition) => [competition.id, competition]),
    ).values(),
  ];
  const groups = [
    {
      title: "Your competitions",
      competitions: trackedIds.flatMap((id) => competitionsById.get(id) ?? []),
    },
    {
      title: "Published schedules",
      competitions: listed.filter(
        (competition) =>
          competition.scheduleStatus === "published" &&
          isUntracked(competition),
      ),
    },
    {
      title: "Your past competitions",
      competitions: past.sort((first, second) =>
        second.startDate.localeCompare(first.startDate),
      ),
    },
  ];
  return groups.filter((group) => group.competitions.length > 0);
}

export function buildPickerRows(
  groups: PickerGroup[],
  searchText: string,
): PickerRow[] {
  const isMatch = createSearchMatcher(searchText);
  return groups.flatMap(({ title, competitions }) =>
    competitions
      .filter(({ name, venueName }) =>
        isMatch(normaliseSearchText(`${name} ${venueName}`)),
      )
      .map((competition, index, matches) => ({
        competition,
        heading: index === 0 ? title : null,
        isLast: index === matches.length - 1,
      })),
  );
}
