import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { openAuthSessionAsync } from "expo-web-browser";
import { atom } from "jotai";
import { useEditUser } from "@/lib/account/queries";
import { useAdapters } from "@/lib/adapters";
import { readResponse } from "@/lib/api/client";
import { describeError } from "@/lib/api/error-messages";
import { ApiError, hasErrorCode } from "@/lib/api/errors";
import type { Schemas } from "@/lib/api/types";
import { useRuntime, type Runtime } from "@/lib/runtime";
import type { CardDetails } from "./card-tokenizer";
import { isOutcomeUnknown, useIdempotentAttempt } from "./idempotency";
import {
  applyOrderUpdate,
  fetchOrder,
  invalidateOrders,
  type Order,
} from "./queries";

export type PaymentMethod = Schemas["PaymentMethod"];

interface PaymentInput {
  method: PaymentMethod;
  card?: CardDetails;
  billingAddress?: string;
  /** Saved as the account's name first, since the invoice is addressed to that. */
  payerName?: string;
}

const PAYMENT_RETURN_URL = "sidestage://payment-return";

export const OFFLINE_PAYMENT_MESSAGE = "You’re offline. Connect to pay.";

/** The order whose instalment page was last opened since the app started. */
export const redirectedOrderIdAtom = atom<string | null>(null);

/** The methods that the server offers and this build can carry out. */
export function usePaymentMethods({ offeredMethods }: Order): PaymentMethod[] {
  const { cardTokenizer } = useAdapters();
  return offeredMethods.filter(
    (method) => method !== "card" || cardTokenizer !== null,
  );
}

async function runInstalmentRedirect(
  { api, queryClient, store }: Runtime,
  orderId: string,
  redirectUrl: string,
): Promise<void> {
  store.set(redirectedOrderIdAtom, orderId);
  // The result is ignored: Android can report `dismiss` after an approval, and only the server knows.
  // An ephemeral session spares iOS users a consent prompt that speaks of signing in.
  await openAuthSessionAsync(redirectUrl, PAYMENT_RETURN_URL, {
    preferEphemeralSession: true,
  });
  const order = await fetchOrder(api, orderId);
  applyOrderUpdate(queryClient, order);
  if (order.lastPaymentState === "declined") {
    throw new ApiError(
      "payment_declined",
      `The instalment plan of order ${orderId} was declined`,
    );
  }
}

export function usePayOrder(
  order: Order,
  onDeclined?: () => void,
): UseMutationResult<void, Error, PaymentInput> {
  const runtime = useRuntime();
  const { adapters, api, queryClient } = runtime;
  const runAttempt = useIdempotentAttempt();
  const editUser = useEditUser();

  async function createPayment(input: PaymentInput): Promise<Order> {
    const { card, ...fields } = input;
    const updatedOrder = await runAttempt(input, async (key) => {
      const cardToken =
        card && (await adapters.cardTokenizer?.createToken(card));
      return () =>
        readResponse(
          api.POST("/orders/{id}/payments", {
            params: {
              path: { id: order.id },
              header: { "idempotency-key": key },
            },
            body: { ...fields, cardToken },
          }),
        );
    });
    applyOrderUpdate(queryClient, updatedOrder);
    return updatedOrder;
  }

  return useMutation({
    async mutationFn({ payerName, ...input }: PaymentInput) {
      if (payerName) await editUser.mutateAsync({ displayName: payerName });
      const isInstalment = input.method === "instalment";
      const { redirectUrl } =
        isInstalment && order.redirectUrl ? order : await createPayment(input);
      if (isInstalment && redirectUrl)
        await runInstalmentRedirect(runtime, order.id, redirectUrl);
    },
    onError(error) {
      // A decline restarts the hold, and a lost response can hide a successful charge.
      invalidateOrders(queryClient);
      if (hasErrorCode(error, "payment_declined")) onDeclined?.();
    },
  });
}

function describePaymentError(error: Error): string {
  if (isOutcomeUnknown(error)) {
    return "We couldn’t confirm your payment. Try again: you won’t be charged twice.";
  }
  if (error instanceof ApiError) return describeError(error);
  return "We couldn’t start that payment. Check the details and your connection, then try again.";
}

/** Reads the order too, because Android's return link remounts the form and so loses `error`. */
export function getPaymentNotice(
  order: Order,
  error: Error | null,
): { tone: "danger" | "warning"; message: string } | null {
  if (error) return { tone: "danger", message: describePaymentError(error) };
  if (order.redirectUrl)
    return {
      tone: "warning",
      message:
        "Your instalment plan isn’t confirmed yet. Finish it, or pay another way.",
    };
  if (order.lastPaymentState === "declined")
    return {
      tone: "warning",
      message:
        "Your last payment was declined. Try another card or way to pay.",
    };
  return null;
}
