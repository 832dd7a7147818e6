import type { ReactElement } from "react";
import ActionBar from "@/components/ui/ActionBar";
import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import ScrollContent from "@/components/ui/ScrollContent";
import type { Order } from "@/lib/orders/queries";
import {
  describeOrderStatus,
  isAwaitingPayment,
} from "@/lib/orders/status-text";
import OrderConfirmation from "./OrderConfirmation";
import PaymentForm from "./PaymentForm";

interface PaymentStepsProps {
  order: Order;
  isPayingInvoice?: boolean;
  onDone(): void;
}

/** The body of a sheet: the payment form, then its outcome. */
export default function PaymentSteps({
  order,
  isPayingInvoice,
  onDone,
}: PaymentStepsProps): ReactElement {
  if (isAwaitingPayment(order, isPayingInvoice))
    return <PaymentForm order={order} />;
  const hasEnded = order.state === "failed" || order.state === "refunded";
  return (
    <>
      <ScrollContent>
        {hasEnded ? (
          <EmptyState
            icon="hourglass"
            tone="warning"
            {...describeOrderStatus(order)}
          />
        ) : (
          <OrderConfirmation order={order} />
        )}
      </ScrollContent>
      <ActionBar>
        <Button label="Done" onPress={onDone} />
      </ActionBar>
    </>
  );
}
