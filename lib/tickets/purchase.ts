import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { readResponse } from "@/lib/api/client";
import { describeError } from "@/lib/api/error-messages";
import { hasErrorCode } from "@/lib/api/errors";
import { useIdempotentAttempt } from "@/lib/orders/idempotency";
import {
  applyOrderUpdate,
  useOrders,
  type Order,
  type OrderSummary,
} from "@/lib/orders/queries";
import { useRuntime } from "@/lib/runtime";

interface TicketOrderInput {
  competitionId: string;
  tickets: { ticketTypeId: string; qty: number }[];
  replacesOrderId?: string;
}

export function useUnpaidTicketOrders(): OrderSummary[] {
  const orders = useOrders().data ?? [];
  return orders.filter(
    ({ kind, state }) => kind === "tickets" && state === "pending",
  );
}

export function useOrderTickets(callbacks: {
  onSuccess(order: Order): void;
  onError(): void;
}): UseMutationResult<Order, Error, TicketOrderInput> {
  const { api, queryClient } = useRuntime();
  const runAttempt = useIdempotentAttempt();
  return useMutation({
    mutationFn: (body: TicketOrderInput) =>
      runAttempt(
        body,
        (key) => () =>
          readResponse(
            api.POST("/ticket-orders", {
              params: { header: { "idempotency-key": key } },
              body,
            }),
          ),
      ),
    onSuccess(order) {
      applyOrderUpdate(queryClient, order);
      callbacks.onSuccess(order);
    },
    onError: callbacks.onError,
  });
}

export function describeTicketOrderError(error: Error): string {
  if (hasErrorCode(error, "tickets_sold_out")) {
    const { ticketTypeName, remainingCapacity } = error.details;
    return remainingCapacity === 0
      ? `${ticketTypeName} has just sold out.`
      : `${ticketTypeName} has only ${remainingCapacity} left, so we’ve lowered your choice.`;
  }
  if (hasErrorCode(error, "limit_exceeded")) {
    return `You can have up to ${error.details.limit} unpaid tickets. Choose fewer, or pay for your other tickets first.`;
  }
  return describeError(error);
}
