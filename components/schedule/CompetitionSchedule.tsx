import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import IconButton from "@/components/ui/IconButton";
import QueryBoundary from "@/components/ui/QueryBoundary";
import Screen from "@/components/ui/Screen";
import ScrollContent from "@/components/ui/ScrollContent";
import Text from "@/components/ui/Text";
import type { Schemas } from "@/lib/api/types";
import { useCompetition } from "@/lib/competitions/queries";
import { useIsScheduleLive, useSchedule } from "@/lib/schedule/hooks";
import { joinParts } from "@/lib/text";
import { MAX_FIXED_TEXT_SCALE } from "@/lib/theme";
import { formatDateRange } from "@/lib/time";
import ExportSheet from "./ExportSheet";
import ScheduleContent from "./ScheduleContent";
import ScheduleSkeleton from "./ScheduleSkeleton";
import StaleBanner from "./StaleBanner";

interface CompetitionScheduleProps {
  competitionId: string;
  /** Given on the Schedule tab's first screen, whose title opens the switcher. */
  onSwitch?(): void;
}

export default function CompetitionSchedule({
  competitionId,
  onSwitch,
}: CompetitionScheduleProps): ReactElement {
  const competitionQuery = useCompetition(competitionId);
  const scheduleQuery = useSchedule(competitionId);
  const isLive = useIsScheduleLive(competitionId);
  const [isExportOpen, setIsExportOpen] = useState(false);
  const competition = competitionQuery.data;
  const hasSchedule =
    competition !== undefined && Boolean(scheduleQuery.data?.items.length);
  const isShownLive = hasSchedule && isLive;
  const title = competition?.name ?? "Schedule";
  const zoneLabel = competition && `Times in ${competition.timeZoneLabel}`;

  return (
    <Screen
      title={title}
      subtitle={
        competition && (
          <>
            {isShownLive && (
              <Text
                variant="badge"
                color="success"
                maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
              >
                ● Live
              </Text>
            )}
            {isShownLive && " · "}
            {zoneLabel}
          </>
        )
      }
      isTabRoot={onSwitch !== undefined}
      titleAction={
        onSwitch && {
          label: joinParts(
            title,
            isShownLive && "Live",
            zoneLabel,
            "Switch competition",
          ),
          onPress: onSwitch,
        }
      }
      actions={
        hasSchedule && (
          <IconButton
            icon="download"
            label="Download the schedule"
            onPress={() => setIsExportOpen(true)}
          />
        )
      }
      query={scheduleQuery}
      banner={
        hasSchedule
          ? !isLive && (
              <StaleBanner
                updatedAt={scheduleQuery.dataUpdatedAt}
                timeZone={competition.timeZone}
              />
            )
          : undefined
      }
    >
      <QueryBoundary query={competitionQuery} skeleton={<ScheduleSkeleton />}>
        {(loadedCompetition) => (
          <QueryBoundary query={scheduleQuery} skeleton={<ScheduleSkeleton />}>
            {(schedule) =>
              schedule?.items.length ? (
                <ScheduleContent
                  items={schedule.items}
                  timeZone={loadedCompetition.timeZone}
                  onRefresh={scheduleQuery.refetch}
                />
              ) : (
                <ScrollContent onRefresh={scheduleQuery.refetch}>
                  <NotPublishedState
                    competition={loadedCompetition}
                    onSwitch={onSwitch}
                  />
                </ScrollContent>
              )
            }
          </QueryBoundary>
        )}
      </QueryBoundary>
      {isExportOpen && competition && (
        <ExportSheet
          competition={competition}
          onClose={() => setIsExportOpen(false)}
        />
      )}
    </Screen>
  );
}

function NotPublishedState({
  competition,
  onSwitch,
}: {
  competition: Schemas["Competition"];
  onSwitch?(): void;
}): ReactElement {
  const dates = formatDateRange(competition.startDate, competition.endDate);
  return (
    <EmptyState
      icon="hourglass"
      title="Schedule not yet published"
      message={`The times for ${dates} will appear here as soon as the host publishes them.`}
    >
      <Button
        label="View competition"
        onPress={() => router.navigate(`/competitions/${competition.id}`)}
      />
      {onSwitch && (
        <Button
          label="Switch competition"
          variant="secondary"
          onPress={onSwitch}
        />
      )}
    </EmptyState>
  );
}
