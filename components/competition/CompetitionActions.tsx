import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import ActionBar from "@/components/ui/ActionBar";
import Button from "@/components/ui/Button";
import Text from "@/components/ui/Text";
import { useIsOnline } from "@/lib/api/connectivity";
import { useNow } from "@/lib/clock";
import { hasFinished } from "@/lib/competitions/entry-window";
import type {
  Competition,
  CompetitionSummary,
} from "@/lib/competitions/queries";
import { formatCount } from "@/lib/text";
import { MAX_FIXED_TEXT_SCALE, spacing } from "@/lib/theme";
import { formatDateTime } from "@/lib/time";
import { countUnorderedEntries } from "@/lib/wizard/draft";
import { useDrafts } from "@/lib/wizard/draft-store";

/** The detail fields are absent until the full record has loaded. */
type KnownCompetition = CompetitionSummary & Partial<Competition>;

interface CompetitionActionsProps {
  competition: KnownCompetition;
  onEnter(): void;
}

interface MainAction {
  label: string;
  /** Without it, the action is disabled and `note` says why. */
  onPress?(): void;
  note?: string;
}

export default function CompetitionActions({
  competition,
  onEnter,
}: CompetitionActionsProps): ReactElement {
  const isOnline = useIsOnline();
  const isFinished = hasFinished(competition, useNow());
  const draft = useDrafts()[competition.id];
  const draftEntryCount = draft ? countUnorderedEntries(draft) : 0;
  const { label, onPress, note } =
    competition.entryWindowState === "closed"
      ? getClosedAction(competition, isFinished)
      : getEntryAction(competition, isOnline, draftEntryCount, onEnter);

  return (
    <ActionBar>
      <View style={styles.buttons}>
        {competition.ticketsEnabled && !isFinished && (
          <Button
            label="Tickets"
            icon="ticket"
            variant="secondary"
            onPress={() =>
              router.push(`/competitions/${competition.id}/tickets`)
            }
            style={styles.tickets}
          />
        )}
        <Button
          label={label}
          isDisabled={!onPress}
          onPress={() => onPress?.()}
          style={styles.main}
        />
      </View>
      {note !== undefined && (
        <Text
          variant="caption"
          color="muted"
          isCentered
          maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
        >
          {note}
        </Text>
      )}
    </ActionBar>
  );
}

function getEntryAction(
  competition: KnownCompetition,
  isOnline: boolean,
  draftEntryCount: number,
  onPress: () => void,
): MainAction {
  if (competition.sections?.length === 0)
    return { label: "Enter", note: "The host hasn’t added any sections yet." };
  if (!isOnline)
    return { label: "Enter", note: "You’re offline. Connect to enter." };
  if (competition.entryWindowState === "not_open") {
    const opening = formatDateTime(
      competition.entriesOpenAt,
      competition.timeZone,
    );
    return {
      label: "Prepare entries",
      onPress,
      note: `Pay from ${opening}, or now with an early code.`,
    };
  }
  if (draftEntryCount > 0) {
    const draftEntries = formatCount(
      draftEntryCount,
      "draft entry",
      "draft entries",
    );
    return {
      label: "Enter",
      onPress,
      note: `You have ${draftEntries} to finish.`,
    };
  }
  return { label: "Enter", onPress };
}

function getClosedAction(
  { id, hasPublicResults, scheduleStatus }: KnownCompetition,
  isFinished: boolean,
): MainAction {
  const hasSchedule = scheduleStatus === "published";
  if (hasPublicResults && (isFinished || !hasSchedule))
    return {
      label: "See results",
      onPress: () => router.push(`/competitions/${id}/results`),
    };
  if (hasSchedule)
    return {
      label: "See schedule",
      onPress: () => router.push(`/competitions/${id}/schedule`),
    };
  return {
    label: "Enter",
    note: isFinished
      ? "This competition has finished."
      : "Entries have closed.",
  };
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tickets: { flexGrow: 1 },
  main: { flexGrow: 6 },
});
