import type { ReactElement } from "react";
import Card from "@/components/ui/Card";
import IconTile from "@/components/ui/IconTile";
import ListRow from "@/components/ui/ListRow";
import type { Schemas } from "@/lib/api/types";
import type { Competition } from "@/lib/competitions/queries";
import { describeCode } from "@/lib/orders/labels";
import { joinParts } from "@/lib/text";

interface CodesCardProps {
  competition: Competition;
  codes: Schemas["AppliedCode"][];
  onPress?(): void;
}

export default function CodesCard({
  competition,
  codes,
  onPress,
}: CodesCardProps): ReactElement {
  const { currency, entryWindowState } = competition;
  const hint =
    entryWindowState === "not_open"
      ? "An early entry code lets you enter now"
      : null;
  return (
    <Card>
      {codes.length > 0 ? (
        <ListRow
          title={codes.map(({ code }) => code).join(", ")}
          subtitle={joinParts(
            ...codes.map((code) => describeCode(code, currency)),
          )}
          leading={<IconTile icon="tag" tone="success" />}
          onPress={onPress}
        />
      ) : (
        <ListRow
          title="Add a code"
          subtitle={hint}
          leading={<IconTile icon="tag" />}
          onPress={onPress}
        />
      )}
    </Card>
  );
}
