import { router } from "expo-router";
import type { ReactElement } from "react";
import { Linking } from "react-native";
import Card from "@/components/ui/Card";
import CardList from "@/components/ui/CardList";
import IconTile from "@/components/ui/IconTile";
import ListRow from "@/components/ui/ListRow";
import SectionHeading from "@/components/ui/SectionHeading";
import Text from "@/components/ui/Text";
import { useNow } from "@/lib/clock";
import { describeEntryWindow } from "@/lib/competitions/entry-window";
import {
  describePaymentMethods,
  formatFullDateRange,
} from "@/lib/competitions/labels";
import type { Competition } from "@/lib/competitions/queries";
import { useEntries } from "@/lib/entries/queries";
import { formatCount } from "@/lib/text";
import { formatDate, formatDateTime } from "@/lib/time";
import { useShowToast } from "@/lib/toast";
import Venue from "./Venue";

export default function AboutTab({
  competition,
}: {
  competition: Competition;
}): ReactElement {
  const entryWindow = describeEntryWindow(competition, useNow());
  return (
    <>
      <CompetitionLinks competition={competition} />
      <CardList>
        <ListRow
          leading={<IconTile icon="calendar" />}
          title={formatFullDateRange(
            competition.startDate,
            competition.endDate,
          )}
          subtitle={`Times in ${competition.timeZoneLabel}`}
        />
        <ListRow
          leading={<IconTile icon="deadline" tone={entryWindow.tone} />}
          title={entryWindow.title}
          subtitle={entryWindow.detail}
        />
        <Venue competition={competition} />
      </CardList>
      {competition.description !== null && (
        <>
          <SectionHeading title="From the host" />
          <Card isPadded>
            <Text selectable>{competition.description}</Text>
          </Card>
        </>
      )}
      <SectionHeading title="Good to know" />
      <EntryTerms competition={competition} />
    </>
  );
}

function CompetitionLinks({
  competition,
}: {
  competition: Competition;
}): ReactElement | null {
  const { id, hasPublicResults, scheduleStatus } = competition;
  const entries = useEntries().data ?? [];
  const entryCount = entries.filter(
    (entry) => entry.competitionId === id && entry.status !== "withdrawn",
  ).length;
  if (entryCount === 0 && scheduleStatus === "none" && !hasPublicResults)
    return null;
  return (
    <CardList>
      {entryCount > 0 && (
        <ListRow
          leading={<IconTile icon="checkCircle" tone="success" />}
          title="Your entries"
          subtitle={formatCount(entryCount, "entry", "entries")}
          onPress={() => router.push(`/competitions/${id}/entries`)}
        />
      )}
      {scheduleStatus === "published" && (
        <ListRow
          leading={<IconTile icon="clock" />}
          title="Schedule"
          subtitle="Who is on, and when"
          onPress={() => router.push(`/competitions/${id}/schedule`)}
        />
      )}
      {hasPublicResults && (
        <ListRow
          leading={<IconTile icon="trophy" tone="warning" />}
          title="Results"
          subtitle="Placings and awards"
          onPress={() => router.push(`/competitions/${id}/results`)}
        />
      )}
    </CardList>
  );
}

function EntryTerms({
  competition,
}: {
  competition: Competition;
}): ReactElement {
  const { currency, hostEmail, musicDueAt, sections } = competition;
  const showToast = useShowToast();
  const hasAgeLimits = sections.some(
    ({ minAge, maxAge }) => minAge !== null || maxAge !== null,
  );

  function writeToHost(): void {
    Linking.openURL(
      `mailto:${hostEmail}?subject=${encodeURIComponent(competition.name)}`,
    ).catch(() =>
      showToast({
        message: `There’s no mail app to open. Write to ${hostEmail}.`,
      }),
    );
  }

  return (
    <CardList>
      <ListRow
        leading={<IconTile icon="card" />}
        title={`Fees are in ${currency}`}
        subtitle={describePaymentMethods(competition.paymentMethods)}
      />
      {hasAgeLimits && (
        <ListRow
          leading={<IconTile icon="person" />}
          title="Age groups"
          subtitle={`By age on ${formatDate(competition.ageReferenceDate ?? competition.startDate, "d MMMM yyyy")}`}
        />
      )}
      {musicDueAt !== null && (
        <ListRow
          leading={<IconTile icon="music" />}
          title="Music"
          subtitle={`Upload by ${formatDateTime(musicDueAt, competition.timeZone)}`}
        />
      )}
      {competition.waiverText !== null && (
        <ListRow
          leading={<IconTile icon="signature" />}
          title="Waiver"
          subtitle="Sign in the app, or send it to a guardian"
        />
      )}
      <ListRow
        leading={<IconTile icon="mail" />}
        title="Contact the host"
        subtitle={hostEmail}
        onPress={writeToHost}
      />
    </CardList>
  );
}
