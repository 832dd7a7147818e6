import type { ReactElement } from "react";
import Button from "@/components/ui/Button";
import ErrorNotice from "@/components/ui/ErrorNotice";
import { useIsOnline } from "@/lib/api/connectivity";
import { formatPrice } from "@/lib/competitions/labels";
import type { Entry } from "@/lib/entries/queries";
import { useAcceptInvite, type Order } from "@/lib/orders/queries";
import { formatDateTime } from "@/lib/time";
import HoldCountdown from "./HoldCountdown";
import StatusCard from "./StatusCard";

interface InviteCardProps {
  entry: Entry;
  expiresAt: string;
  onAccepted(order: Order): void;
  onDecline(): void;
}

export default function InviteCard({
  entry,
  expiresAt,
  onAccepted,
  onDecline,
}: InviteCardProps): ReactElement {
  const isOnline = useIsOnline();
  const acceptance = useAcceptInvite(entry.id, onAccepted);
  const { currency, timeZone } = entry.competition;
  return (
    <StatusCard
      icon="star"
      tone="success"
      title="A place has opened up"
      message={`${formatPrice(entry.section.feeMinor, currency)} · accept by ${formatDateTime(expiresAt, timeZone)}`}
    >
      <HoldCountdown expiresAt={expiresAt} />
      <ErrorNotice error={acceptance.error} />
      <Button
        label={entry.section.feeMinor === 0 ? "Accept" : "Accept and pay"}
        isLoading={acceptance.isPending}
        disabledReason={isOnline ? null : "You’re offline. Connect to answer."}
        onPress={() => acceptance.mutate()}
      />
      <Button
        label="Decline"
        variant="plainDanger"
        isCompact
        isDisabled={!isOnline || acceptance.isPending}
        onPress={onDecline}
      />
    </StatusCard>
  );
}
