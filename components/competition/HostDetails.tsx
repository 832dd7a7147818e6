import type { ReactElement } from "react";
import Card from "@/components/ui/Card";
import CardList from "@/components/ui/CardList";
import IconTile from "@/components/ui/IconTile";
import ListRow from "@/components/ui/ListRow";
import SectionHeading from "@/components/ui/SectionHeading";
import Text from "@/components/ui/Text";
import { useComposeHostEmail } from "@/lib/competitions/host-email";
import { describePaymentMethods, hasAgeLimit } from "@/lib/competitions/labels";
import type { Competition } from "@/lib/competitions/queries";
import { formatDate, formatDateTime } from "@/lib/time";

export default function HostDetails({
  competition,
}: {
  competition: Competition;
}): ReactElement {
  return (
    <>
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

function EntryTerms({
  competition,
}: {
  competition: Competition;
}): ReactElement {
  const { currency, hostEmail, musicDueAt, sections } = competition;
  const composeHostEmail = useComposeHostEmail();
  const hasAgeLimits = sections.some(hasAgeLimit);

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
        onPress={() => composeHostEmail(competition)}
      />
    </CardList>
  );
}
