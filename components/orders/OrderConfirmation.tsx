import type { ReactElement } from "react";
import Notice from "@/components/ui/Notice";
import { formatMoney } from "@/lib/money";
import { formatOrderItems } from "@/lib/orders/labels";
import type { Order } from "@/lib/orders/queries";
import { describeInvoiceTerms } from "@/lib/orders/status-text";
import BankDetailsCard from "./BankDetailsCard";
import ConfirmationCard from "./ConfirmationCard";
import OrderDocuments from "./OrderDocuments";

/** What a user sees straight after paying an order or having it invoiced. */
export default function OrderConfirmation({
  order,
}: {
  order: Order;
}): ReactElement {
  const { competition, currency, totalMinor, paidMinor, refundDueMinor } =
    order;
  if (order.state === "pending") {
    return (
      <>
        <ConfirmationCard
          icon="bank"
          overline={competition.name}
          title={`${formatMoney(order.outstandingMinor, currency)} to pay`}
          message={`${describeInvoiceTerms(order)} We’ve emailed you the invoice.`}
        />
        <BankDetailsCard order={order} />
        <OrderDocuments order={order} />
      </>
    );
  }
  // A payment that arrives after the hold confirms only the entries that still fit.
  const itemCount =
    order.kind === "entries"
      ? order.entries.filter(({ status }) => status === "paid").length
      : order.itemCount;
  return (
    <>
      <ConfirmationCard
        icon="check"
        overline={competition.name}
        title={`${formatOrderItems({ ...order, itemCount })} confirmed`}
        message={
          totalMinor === 0
            ? "There was nothing to pay."
            : `You paid ${formatMoney(paidMinor, currency)} ${currency}. A confirmation is on its way to your email.`
        }
      />
      {refundDueMinor > 0 && (
        <Notice
          tone="warning"
          message={`The host owes you a refund of ${formatMoney(refundDueMinor, currency)}. Your inbox has the details.`}
        />
      )}
      <OrderDocuments order={order} />
    </>
  );
}
