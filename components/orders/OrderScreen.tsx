import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import Button from "@/components/ui/Button";
import QueryBoundary from "@/components/ui/QueryBoundary";
import Screen from "@/components/ui/Screen";
import ScrollContent from "@/components/ui/ScrollContent";
import SectionHeading from "@/components/ui/SectionHeading";
import EntryWizard from "@/components/wizard/EntryWizard";
import { getOrderStage } from "@/lib/orders/order-state";
import { useOrder, type Order } from "@/lib/orders/queries";
import BankDetailsCard from "./BankDetailsCard";
import CancelOrderSheet from "./CancelOrderSheet";
import OrderDocuments from "./OrderDocuments";
import OrderLines from "./OrderLines";
import OrderStatusCard from "./OrderStatusCard";
import PaymentSheet from "./PaymentSheet";

export default function OrderScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const orderQuery = useOrder(id);
  const order = orderQuery.data;
  return (
    <Screen
      title={order?.invoiceNumber ? `Invoice ${order.invoiceNumber}` : "Order"}
      subtitle={order?.competition.name}
      query={orderQuery}
    >
      <QueryBoundary query={orderQuery}>
        {(loadedOrder) => (
          <OrderContent order={loadedOrder} onRefresh={orderQuery.refetch} />
        )}
      </QueryBoundary>
    </Screen>
  );
}

function OrderContent({
  order,
  onRefresh,
}: {
  order: Order;
  onRefresh(): Promise<unknown>;
}): ReactElement {
  const [sheet, setSheet] = useState<
    "payment" | "wizard" | "cancellation" | null
  >(null);
  const closeSheet = (): void => setSheet(null);
  const stage = getOrderStage(order);
  const isTicketOrder = order.kind === "tickets";

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <OrderStatusCard
          order={order}
          onPay={() => setSheet("payment")}
          onEnterAgain={() => setSheet("wizard")}
        >
          {isTicketOrder && stage === "paid" && (
            <Button
              label="Show tickets"
              icon="ticket"
              onPress={() => router.push("/tickets")}
            />
          )}
          {isTicketOrder && stage === "expired" && (
            <Button
              label="Buy tickets again"
              icon="ticket"
              onPress={() =>
                router.push(`/competitions/${order.competitionId}/tickets`)
              }
            />
          )}
        </OrderStatusCard>
        {stage === "invoiced" && (
          <>
            <SectionHeading title="Bank details" />
            <BankDetailsCard order={order} />
          </>
        )}
        <OrderDocuments order={order} />
        <OrderLines order={order} />
        {stage === "held" && (
          <Button
            label="Cancel order"
            variant="plainDanger"
            onPress={() => setSheet("cancellation")}
          />
        )}
      </ScrollContent>
      {sheet === "payment" && (
        <PaymentSheet orderId={order.id} onClose={closeSheet} />
      )}
      {sheet === "wizard" && (
        <EntryWizard competitionId={order.competitionId} onClose={closeSheet} />
      )}
      {sheet === "cancellation" && (
        <CancelOrderSheet order={order} onClose={closeSheet} />
      )}
    </>
  );
}
