import { useState, type ReactElement } from "react";
import QueryBoundary from "@/components/ui/QueryBoundary";
import Sheet from "@/components/ui/Sheet";
import { useOrder } from "@/lib/orders/queries";
import { getPaymentTitle, isAwaitingPayment } from "@/lib/orders/status-text";
import PaymentSteps from "./PaymentSteps";

interface PaymentSheetProps {
  orderId: string;
  onClose(): void;
  /** Called after `onClose` when the order is paid. */
  onPaid?(): void;
}

/** Pays any pending order, then shows its confirmation. */
export default function PaymentSheet({
  orderId,
  onClose,
  onPaid,
}: PaymentSheetProps): ReactElement {
  const orderQuery = useOrder(orderId);
  const order = orderQuery.data;
  const [isPayingInvoice, setIsPayingInvoice] = useState<boolean>();
  if (order && isPayingInvoice === undefined)
    setIsPayingInvoice(order.invoiceNumber !== null);

  function closeSheet(): void {
    onClose();
    if (order?.state === "paid") onPaid?.();
  }

  return (
    <Sheet
      title={getPaymentTitle(order, isPayingInvoice)}
      overline={
        order && isAwaitingPayment(order, isPayingInvoice)
          ? order.competition.name
          : undefined
      }
      isFullHeight
      onClose={closeSheet}
    >
      <QueryBoundary query={orderQuery}>
        {(loadedOrder) => (
          <PaymentSteps
            order={loadedOrder}
            isPayingInvoice={isPayingInvoice}
            onDone={closeSheet}
          />
        )}
      </QueryBoundary>
    </Sheet>
  );
}
