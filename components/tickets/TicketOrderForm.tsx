import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import AmountRow from "@/components/orders/AmountRow";
import PaymentSheet from "@/components/orders/PaymentSheet";
import ActionBar from "@/components/ui/ActionBar";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import CardList from "@/components/ui/CardList";
import Notice from "@/components/ui/Notice";
import ScrollContent from "@/components/ui/ScrollContent";
import SectionHeading from "@/components/ui/SectionHeading";
import { useIsOnline } from "@/lib/api/connectivity";
import { useOrder } from "@/lib/orders/queries";
import { useRequireSession } from "@/lib/session/hooks";
import { formatCount } from "@/lib/text";
import {
  describeTicketOrderError,
  useOrderTickets,
  useUnpaidTicketOrders,
} from "@/lib/tickets/purchase";
import type { TicketOffer } from "@/lib/tickets/queries";
import {
  buildTicketChoices,
  sumTicketChoices,
  type TicketQuantities,
} from "@/lib/tickets/selection";
import CompetitionHeading from "./CompetitionHeading";
import PosterStrip from "./PosterStrip";
import TicketChoiceRow from "./TicketChoiceRow";
import UnpaidTicketOrders from "./UnpaidTicketOrders";

interface TicketOrderFormProps {
  offer: TicketOffer;
  onRefresh(): Promise<unknown>;
}

export default function TicketOrderForm({
  offer,
  onRefresh,
}: TicketOrderFormProps): ReactElement {
  const { competition, maxTicketsPerOrder } = offer;
  const isOnline = useIsOnline();
  const requireSession = useRequireSession();
  const [quantities, setQuantities] = useState<TicketQuantities>({});
  const [orderId, setOrderId] = useState<string | null>(null);
  const [isPaying, setIsPaying] = useState(false);
  const order = useOrder(orderId).data;
  const heldOrder = order?.holdExpiresAt ? order : undefined;
  const otherUnpaidOrders = useUnpaidTicketOrders().filter(
    ({ id, competitionId }) =>
      competitionId === competition.id && id !== heldOrder?.id,
  );
  const orderMutation = useOrderTickets({
    onSuccess({ id }) {
      setOrderId(id);
      setIsPaying(true);
    },
    onError: () => void onRefresh(),
  });

  const choices = buildTicketChoices(
    offer.items,
    quantities,
    heldOrder?.lines ?? [],
  );
  const { ticketCount, totalMinor } = sumTicketChoices(choices);
  const isOrderFull = ticketCount >= maxTicketsPerOrder;

  function changeQuantity(ticketTypeId: string, qty: number): void {
    setQuantities({ ...quantities, [ticketTypeId]: qty });
    if (orderMutation.isError) orderMutation.reset();
  }

  function submitOrder(): void {
    orderMutation.mutate({
      competitionId: competition.id,
      tickets: choices
        .filter(({ qty }) => qty > 0)
        .map(({ ticketType, qty }) => ({ ticketTypeId: ticketType.id, qty })),
      replacesOrderId: heldOrder?.id,
    });
  }

  function closePayment(): void {
    setIsPaying(false);
    // An invoiced selection is ordered; leaving it in place would invite a second order.
    if (order?.invoiceNumber) setQuantities({});
  }

  function getDisabledReason(): string | null {
    if (!isOnline) return "You’re offline. Connect to buy tickets.";
    if (choices.every(({ availableCount }) => availableCount === 0))
      return "All tickets have sold out.";
    return ticketCount === 0 ? "Choose at least one ticket." : null;
  }

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <Card>
          <PosterStrip competition={competition} />
          <CompetitionHeading
            competition={competition}
            overline="Spectator tickets"
          />
        </Card>
        {otherUnpaidOrders.length > 0 && (
          <UnpaidTicketOrders orders={otherUnpaidOrders} />
        )}
        <SectionHeading title="Choose your tickets" />
        <CardList>
          {choices.map((choice) => (
            <TicketChoiceRow
              key={choice.ticketType.id}
              choice={choice}
              currency={competition.currency}
              isOrderFull={isOrderFull}
              onChange={(qty) => changeQuantity(choice.ticketType.id, qty)}
            />
          ))}
        </CardList>
        {isOrderFull && (
          <Notice
            message={`You can buy up to ${formatCount(maxTicketsPerOrder, "ticket")} at a time.`}
          />
        )}
      </ScrollContent>
      <ActionBar>
        {orderMutation.error && (
          <Notice
            tone="danger"
            message={describeTicketOrderError(orderMutation.error)}
          />
        )}
        {ticketCount > 0 && (
          <AmountRow
            variant="bodyStrong"
            label={`${formatCount(ticketCount, "ticket")} (${competition.currency})`}
            amountMinor={totalMinor}
            currency={competition.currency}
          />
        )}
        <Button
          label={
            ticketCount > 0 && totalMinor === 0
              ? "Get tickets"
              : "Choose how to pay"
          }
          isLoading={orderMutation.isPending}
          disabledReason={getDisabledReason()}
          onPress={() => requireSession(submitOrder)}
        />
      </ActionBar>
      {isPaying && orderId && (
        <PaymentSheet
          orderId={orderId}
          onClose={closePayment}
          onPaid={() => router.replace("/tickets")}
        />
      )}
    </>
  );
}
