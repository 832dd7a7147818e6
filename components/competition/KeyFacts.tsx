import type { ReactElement } from "react";
import CardList from "@/components/ui/CardList";
import IconTile from "@/components/ui/IconTile";
import ListRow from "@/components/ui/ListRow";
import { useNow } from "@/lib/clock";
import { describeEntryWindow } from "@/lib/competitions/entry-window";
import { formatFullDateRange } from "@/lib/competitions/labels";
import type { CompetitionSummary } from "@/lib/competitions/queries";
import Venue from "./Venue";

export default function KeyFacts({
  competition,
}: {
  competition: CompetitionSummary;
}): ReactElement {
  const entryWindow = describeEntryWindow(competition, useNow());
  return (
    <CardList>
      <ListRow
        leading={<IconTile icon="calendar" />}
        title={formatFullDateRange(competition.startDate, competition.endDate)}
        subtitle={`Times in ${competition.timeZoneLabel}`}
      />
      <ListRow
        leading={<IconTile icon="deadline" tone={entryWindow.tone} />}
        title={entryWindow.title}
        subtitle={entryWindow.detail}
      />
      <Venue competition={competition} />
    </CardList>
  );
}
