import type { ReactElement } from "react";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import { useIsOnline } from "@/lib/api/connectivity";
import { formatOrderItems } from "@/lib/orders/labels";
import { useCancelOrder, type Order } from "@/lib/orders/queries";

export default function CancelOrderSheet({
  order,
  onClose,
}: {
  order: Order;
  onClose(): void;
}): ReactElement {
  const isOnline = useIsOnline();
  const cancellation = useCancelOrder(order.id);
  return (
    <ConfirmSheet
      title="Cancel this order?"
      message={`This releases ${formatOrderItems(order)}, and there will be nothing to pay.`}
      confirmLabel="Yes, cancel it"
      cancelLabel="Keep it"
      isLoading={cancellation.isPending}
      disabledReason={isOnline ? null : "You’re offline. Connect to cancel."}
      error={cancellation.error}
      onConfirm={() => cancellation.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
