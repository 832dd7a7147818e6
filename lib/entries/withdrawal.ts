import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { readResponse } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { formatMoney } from "@/lib/money";
import { useApi } from "@/lib/runtime";
import { applyEntryUpdate, type Entry } from "./queries";

type WithdrawalPreview = Schemas["WithdrawalPreview"];

export function useWithdrawalPreview(
  entryId: string,
  isEnabled: boolean,
): UseQueryResult<WithdrawalPreview> {
  const api = useApi();
  return useQuery({
    queryKey: ["user", "orders", "withdrawal", entryId],
    queryFn: () =>
      readResponse(
        api.GET("/entries/{id}/withdrawal", {
          params: { path: { id: entryId } },
        }),
      ),
    enabled: isEnabled,
    // An amount from an earlier visit must never be the one that is confirmed.
    gcTime: 0,
    meta: { isTransient: true },
  });
}

export function useWithdrawEntry(
  entryId: string,
): UseMutationResult<Entry, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      readResponse(
        api.POST("/entries/{id}/withdrawal", {
          params: { path: { id: entryId } },
        }),
      ),
    onSuccess(entry) {
      applyEntryUpdate(queryClient, entry);
      void queryClient.invalidateQueries({ queryKey: ["user", "orders"] });
    },
  });
}

export function getWithdrawalLabel({ status }: Entry): string {
  if (status === "waitlisted") return "Leave waitlist";
  return status === "invited" ? "Decline invitation" : "Withdraw entry";
}

/** Null for an expired hold or invitation, which has a card of its own with the next action. */
export function describeWithdrawnEntry({
  withdrawalReason,
}: Entry): string | null {
  switch (withdrawalReason) {
    case "user_request":
      return "You withdrew this entry.";
    case "invite_declined":
      return "You declined the invitation, and left the waitlist.";
    case "host_cancelled":
      return "The host cancelled this entry. Their contact details are on the competition’s page.";
    default:
      return null;
  }
}

export function describeWithdrawal(preview: WithdrawalPreview): string {
  const { consequence, currency, hostName, hostEmail } = preview;
  const amount = formatMoney(preview.amountMinor, currency);
  const refund =
    preview.refundDueMinor > 0
      ? ` ${hostName} will owe you ${formatMoney(preview.refundDueMinor, currency)}.`
      : "";
  switch (consequence) {
    case "leaves_waitlist":
      return "You’ll lose your position in the queue. If you join again, you’ll start at the back.";
    case "declines_invite":
      return "The place will be offered to the next in the queue, and you’ll leave the waitlist.";
    case "reduces_order":
      return `You’ll give up this place. ${amount} comes off your order, leaving ${formatMoney(preview.outstandingMinor, currency)} to pay.${refund}`;
    case "cancels_order":
      return `You’ll give up this place. Your order will be cancelled, with nothing left to pay.${refund}`;
    case "refund_at_host_discretion":
      return `You’ll give up this place. The ${amount} you paid isn’t refunded automatically: ${hostName} decides on refunds, and you can ask them at ${hostEmail}.`;
    case "nothing_paid":
      return "You’ll give up this place. It was free, so there’s nothing to refund.";
  }
}
