import type { ReactElement } from "react";
import CardList from "@/components/ui/CardList";
import EmptyState from "@/components/ui/EmptyState";
import IconTile from "@/components/ui/IconTile";
import ListRow from "@/components/ui/ListRow";
import Text from "@/components/ui/Text";
import type { Schemas } from "@/lib/api/types";
import { formatPrice } from "@/lib/competitions/labels";
import type { Competition } from "@/lib/competitions/queries";

const DESCRIPTION_BY_CHARGE_MODE: Record<Schemas["ChargeMode"], string> = {
  optional: "Optional, now or later",
  per_account: "Compulsory, once for your family",
  per_performer: "Compulsory, once for each performer",
};

export default function ExtrasTab({
  competition,
}: {
  competition: Competition;
}): ReactElement {
  if (competition.extras.length === 0) {
    return (
      <EmptyState
        icon="bag"
        title="No extras"
        message="You pay only the fee for each section that you enter."
      />
    );
  }
  return (
    <CardList>
      {competition.extras.map(({ id, name, chargeMode, priceMinor }) => (
        <ListRow
          key={id}
          leading={
            chargeMode === "optional" ? (
              <IconTile icon="bag" />
            ) : (
              <IconTile icon="receipt" tone="warning" />
            )
          }
          title={name}
          subtitle={DESCRIPTION_BY_CHARGE_MODE[chargeMode]}
          trailing={
            <Text variant="bodyStrong" isTabular>
              {formatPrice(priceMinor, competition.currency)}
            </Text>
          }
        />
      ))}
    </CardList>
  );
}
