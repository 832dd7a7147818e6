import { useState, type ReactElement } from "react";
import ActionBar from "@/components/ui/ActionBar";
import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import ErrorNotice from "@/components/ui/ErrorNotice";
import QueryBoundary from "@/components/ui/QueryBoundary";
import ScrollContent from "@/components/ui/ScrollContent";
import Sheet from "@/components/ui/Sheet";
import { useIsOnline } from "@/lib/api/connectivity";
import { useCompetition, type Competition } from "@/lib/competitions/queries";
import { useEntry, type Entry } from "@/lib/entries/queries";
import { OFFLINE_PAYMENT_MESSAGE } from "@/lib/orders/payment";
import { useOrderExtras, type ExtraSelection } from "@/lib/orders/queries";
import { getOptionalExtras } from "@/lib/wizard/draft";
import AmountRow from "./AmountRow";
import ExtrasPicker from "./ExtrasPicker";
import PaymentSheet from "./PaymentSheet";

export default function AddExtrasSheet({
  entryId,
  onClose,
}: {
  entryId: string;
  onClose(): void;
}): ReactElement | null {
  const entry = useEntry(entryId).data;
  const [orderId, setOrderId] = useState<string | null>(null);
  if (orderId) return <PaymentSheet orderId={orderId} onClose={onClose} />;
  if (!entry) return null;
  return (
    <Sheet title="Add extras" overline={entry.section.name} onClose={onClose}>
      <ExtrasQuery entry={entry} onOrdered={setOrderId} />
    </Sheet>
  );
}

interface ExtrasFormProps {
  entry: Entry;
  onOrdered(orderId: string): void;
}

function ExtrasQuery(props: ExtrasFormProps): ReactElement {
  return (
    <QueryBoundary query={useCompetition(props.entry.competitionId)}>
      {(competition) => <ExtrasForm {...props} competition={competition} />}
    </QueryBoundary>
  );
}

function ExtrasForm({
  entry,
  competition,
  onOrdered,
}: ExtrasFormProps & { competition: Competition }): ReactElement {
  const isOnline = useIsOnline();
  const ordering = useOrderExtras(entry.id);
  const [selections, setSelections] = useState<ExtraSelection[]>([]);
  const extras = getOptionalExtras(competition);
  if (extras.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon="bag"
          title="No extras"
          message="The host isn’t offering any for this competition."
        />
      </ScrollContent>
    );
  }

  const totalMinor = selections.reduce(
    (sum, { extraId, qty }) =>
      sum + qty * (extras.find(({ id }) => id === extraId)?.priceMinor ?? 0),
    0,
  );
  const emptyReason =
    selections.length === 0 ? "Choose at least one extra" : null;
  return (
    <>
      <ScrollContent>
        <ExtrasPicker
          competition={competition}
          selections={selections}
          onChange={setSelections}
        />
      </ScrollContent>
      <ActionBar>
        <ErrorNotice error={ordering.error} />
        <AmountRow
          label={`Total (${competition.currency})`}
          amountMinor={totalMinor}
          currency={competition.currency}
          variant="bodyStrong"
        />
        <Button
          label="Continue"
          isLoading={ordering.isPending}
          disabledReason={isOnline ? emptyReason : OFFLINE_PAYMENT_MESSAGE}
          onPress={() =>
            ordering.mutate(selections, {
              onSuccess: ({ id }) => onOrdered(id),
            })
          }
        />
      </ActionBar>
    </>
  );
}
