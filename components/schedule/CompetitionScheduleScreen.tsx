import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import CompetitionSchedule from "./CompetitionSchedule";

export default function CompetitionScheduleScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CompetitionSchedule key={id} competitionId={id} />;
}
