import type { ReactElement, ReactNode } from "react";
import Button from "@/components/ui/Button";
import type { IconName } from "@/components/ui/Icon";
import { useIsOnline } from "@/lib/api/connectivity";
import {
  getOrderBadge,
  getOrderStage,
  type OrderStage,
} from "@/lib/orders/order-state";
import {
  OFFLINE_PAYMENT_MESSAGE,
  usePaymentMethods,
} from "@/lib/orders/payment";
import type { Order } from "@/lib/orders/queries";
import { describeOrderStatus } from "@/lib/orders/status-text";
import { useRestoreExpiredOrder } from "@/lib/wizard/enter-again";
import HoldCountdown from "./HoldCountdown";
import StatusCard from "./StatusCard";

const ICON_BY_STAGE: Record<OrderStage, IconName> = {
  held: "card",
  invoiced: "bank",
  paid: "checkCircle",
  refunded: "undo",
  expired: "hourglass",
  replaced: "swap",
  cancelled: "blocked",
};

interface OrderStatusCardProps {
  order: Order;
  onPay(): void;
  /** Called once the expired order's entries are in the draft. */
  onEnterAgain(): void;
  /** Further buttons. */
  children?: ReactNode;
}

export default function OrderStatusCard({
  order,
  onPay,
  onEnterAgain,
  children,
}: OrderStatusCardProps): ReactElement {
  const isOnline = useIsOnline();
  const canPayInApp = usePaymentMethods(order).length > 0;
  const restoreEntries = useRestoreExpiredOrder(order);
  const stage = getOrderStage(order);

  function enterAgain(): void {
    restoreEntries?.();
    onEnterAgain();
  }

  return (
    <StatusCard
      icon={ICON_BY_STAGE[stage]}
      tone={getOrderBadge(order).tone}
      {...describeOrderStatus(order)}
    >
      {stage === "held" && order.holdExpiresAt && (
        <HoldCountdown expiresAt={order.holdExpiresAt} />
      )}
      {(stage === "held" || canPayInApp) && (
        <Button
          label={stage === "held" ? "Pay now" : "Pay another way"}
          variant={stage === "held" ? "primary" : "secondary"}
          disabledReason={isOnline ? null : OFFLINE_PAYMENT_MESSAGE}
          onPress={onPay}
        />
      )}
      {restoreEntries && (
        <Button label="Enter again" icon="refresh" onPress={enterAgain} />
      )}
      {children}
    </StatusCard>
  );
}
