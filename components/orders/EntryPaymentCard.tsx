import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import WithdrawSheet from "@/components/entry/WithdrawSheet";
import Button from "@/components/ui/Button";
import ListSkeleton from "@/components/ui/ListSkeleton";
import QueryBoundary from "@/components/ui/QueryBoundary";
import EntryWizard from "@/components/wizard/EntryWizard";
import { useEntry, type Entry } from "@/lib/entries/queries";
import { useOrder } from "@/lib/orders/queries";
import { formatOrdinal } from "@/lib/text";
import InviteCard from "./InviteCard";
import OrderStatusCard from "./OrderStatusCard";
import PaymentSheet from "./PaymentSheet";
import StatusCard from "./StatusCard";

type OpenSheet =
  { kind: "payment"; orderId: string } | { kind: "wizard" | "decline" };

/** The entry's own order and its orders of extras, where they still need the user. */
function getOpenOrderIds({
  status,
  withdrawalReason,
  orderId,
  extras,
}: Entry): string[] {
  const isOwnOrderOpen =
    status === "unpaid" || withdrawalReason === "hold_expired";
  const extrasOrderIds =
    status === "withdrawn"
      ? []
      : extras.filter(({ isPaid }) => !isPaid).map((extra) => extra.orderId);
  return [
    ...new Set([
      ...(isOwnOrderOpen && orderId ? [orderId] : []),
      ...extrasOrderIds,
    ]),
  ];
}

/** What stands between an entry and a paid place. It shows nothing once everything is paid. */
export default function EntryPaymentCard({
  entryId,
}: {
  entryId: string;
}): ReactElement | null {
  const entry = useEntry(entryId).data;
  // Kept here, so that a sheet stays open when the card that opened it goes away.
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  if (!entry) return null;

  return (
    <>
      {entry.status === "waitlisted" && entry.waitlistPosition !== null && (
        <StatusCard
          icon="hourglass"
          tone="warning"
          title={`${formatOrdinal(entry.waitlistPosition)} on the waitlist`}
          message="There’s nothing to pay yet. If a place frees up, we’ll send an invitation to your inbox and email."
        />
      )}
      {entry.status === "invited" && entry.invite && (
        <InviteCard
          entry={entry}
          expiresAt={entry.invite.expiresAt}
          onAccepted={({ id }) => setSheet({ kind: "payment", orderId: id })}
          onDecline={() => setSheet({ kind: "decline" })}
        />
      )}
      {entry.withdrawalReason === "invite_expired" && (
        <StatusCard
          icon="hourglass"
          tone="neutral"
          title="The invitation has ended"
          message="It wasn’t accepted in time, so the place was released."
        />
      )}
      {getOpenOrderIds(entry).map((orderId) => (
        <OpenOrderCard key={orderId} orderId={orderId} onOpenSheet={setSheet} />
      ))}
      {sheet?.kind === "payment" && (
        <PaymentSheet orderId={sheet.orderId} onClose={closeSheet} />
      )}
      {sheet?.kind === "wizard" && (
        <EntryWizard competitionId={entry.competitionId} onClose={closeSheet} />
      )}
      {sheet?.kind === "decline" && (
        <WithdrawSheet entry={entry} onClose={closeSheet} />
      )}
    </>
  );
}

function OpenOrderCard({
  orderId,
  onOpenSheet,
}: {
  orderId: string;
  onOpenSheet(sheet: OpenSheet): void;
}): ReactElement {
  return (
    <QueryBoundary
      query={useOrder(orderId)}
      skeleton={<ListSkeleton rowCount={2} />}
      isInline
    >
      {(order) => (
        <OrderStatusCard
          order={order}
          onPay={() => onOpenSheet({ kind: "payment", orderId })}
          onEnterAgain={() => onOpenSheet({ kind: "wizard" })}
        >
          <Button
            label={order.bankDetails ? "See bank details" : "See order"}
            variant="plain"
            isCompact
            onPress={() => router.push(`/orders/${orderId}`)}
          />
        </OrderStatusCard>
      )}
    </QueryBoundary>
  );
}
