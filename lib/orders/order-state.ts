import type { Tone } from "@/lib/theme";
import type { OrderSummary } from "./queries";

export type OrderStage =
  | "held"
  | "invoiced"
  | "paid"
  | "refunded"
  | "expired"
  | "replaced"
  | "cancelled";

export function getOrderStage({
  state,
  holdExpiresAt,
  failureReason,
}: OrderSummary): OrderStage {
  if (state === "pending") return holdExpiresAt === null ? "invoiced" : "held";
  if (state !== "failed") return state;
  if (failureReason === "hold_expired") return "expired";
  return failureReason === "replaced" ? "replaced" : "cancelled";
}

const BADGE_BY_STAGE: Record<OrderStage, { label: string; tone: Tone }> = {
  held: { label: "Unpaid", tone: "warning" },
  invoiced: { label: "Invoiced", tone: "warning" },
  paid: { label: "Paid", tone: "success" },
  refunded: { label: "Refunded", tone: "neutral" },
  expired: { label: "Hold expired", tone: "neutral" },
  replaced: { label: "Replaced", tone: "neutral" },
  cancelled: { label: "Cancelled", tone: "neutral" },
};

export function getOrderBadge(order: OrderSummary): {
  label: string;
  tone: Tone;
} {
  if (order.isOverdue) return { label: "Overdue", tone: "danger" };
  if (order.refundDueMinor > 0) return { label: "Refund due", tone: "accent" };
  return BADGE_BY_STAGE[getOrderStage(order)];
}
