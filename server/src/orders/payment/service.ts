import { getInstant } from "../../clock.ts";
import { getPublishedCompetition } from "../../competitions/service.ts";
import type { Context } from "../../context.ts";
import { createId } from "../../database/id.ts";
import { ApiError } from "../../http/errors.ts";
import type { GatewayMethod } from "../../payments/gateway.ts";
import { assertNoUnansweredPayment } from "../checkout/placement.ts";
import { issueInvoice } from "../documents/invoices.ts";
import {
  findEarlierResultId,
  saveResultId,
  type IdempotentRequest,
} from "../idempotency.ts";
import { isBillingAddressRequired } from "../pricing.ts";
import type { OrderRecord } from "../repository.ts";
import type { Order, PaymentInput } from "../schemas.ts";
import {
  getOrder,
  getOrderMethods,
  getOrderRecord,
  getOutstandingMinor,
  getUserOrderRecord,
} from "../service.ts";
import {
  expireHoldsAndInvites,
  runOrderTransaction,
  saveOrder,
} from "../transitions.ts";
import { callGateway, runWithOrderLock } from "./gateway-calls.ts";
import { cancelPayment, reconcilePayments } from "./reconciliation.ts";
import {
  listPayments,
  listPendingPayments,
  upsertPayment,
  type PaymentRecord,
} from "./repository.ts";
import { settlePayment } from "./settlement.ts";

const RETURN_URL = "sidestage://payment-return";

/** Paying an order that is already paid, or invoicing one twice, returns it unchanged. */
export function payOrder(
  context: Context,
  userId: string,
  orderId: string,
  input: PaymentInput,
  request: IdempotentRequest,
): Promise<Order> {
  getUserOrderRecord(context, userId, orderId);
  return runWithOrderLock(orderId, async () => {
    await reconcilePayments(context, orderId);
    expireHoldsAndInvites(context);
    const isAnswered = replayEarlierRequest(context, orderId, request);
    if (!isAnswered && checkPaymentNeeded(context, orderId, input)) {
      await supersedePendingPayments(context, orderId);
      const payment = startPayment(context, orderId, input, request);
      if (payment) await executePayment(context, payment, input);
    }
    return getOrder(context, userId, orderId);
  });
}

function createDeclineError(context: Context, orderId: string): ApiError {
  const { holdExpiresAt } = getOrderRecord(context, orderId);
  return new ApiError(
    "payment_declined",
    `The payment of order ${orderId} was declined`,
    { orderId, holdExpiresAt },
  );
}

/** Returns true when the request was already answered, and throws if the answer was a decline. */
function replayEarlierRequest(
  context: Context,
  orderId: string,
  request: IdempotentRequest,
): boolean {
  const resultId = findEarlierResultId(context, request);
  if (!resultId) return false;
  const payment = listPayments(context.database, orderId).find(
    ({ id }) => id === resultId,
  );
  if (!payment || payment.redirectUrl !== null) return true;
  if (payment.state === "declined") throw createDeclineError(context, orderId);
  // Otherwise the gateway never answered, so the retry is a real attempt.
  return payment.state === "succeeded";
}

/** Returns false when the order already has what `input` asks for, and throws when it cannot. */
function checkPaymentNeeded(
  context: Context,
  orderId: string,
  { method, cardToken, billingAddress }: PaymentInput,
): boolean {
  const order = getOrderRecord(context, orderId);
  if (order.state === "paid") return false;
  assertPending(order);
  if (method === "invoice" && order.invoiceNumber) return false;
  const competition = getPublishedCompetition(context, order.competitionId);
  const offeredMethods = getOrderMethods(context, order, competition);
  if (!offeredMethods.includes(method)) {
    throw new ApiError(
      "payment_method_unavailable",
      `method must be one of [${offeredMethods.join(", ")}], received ${method}`,
      { offeredMethods },
    );
  }
  if (method === "card" && !cardToken) {
    throw new ApiError(
      "validation_failed",
      "cardToken is required when method is card",
    );
  }
  if (
    isBillingAddressRequired(order) &&
    !(billingAddress ?? order.billingAddress)
  ) {
    throw new ApiError(
      "billing_address_required",
      `billingAddress is required for a VAT invoice with totalMinor ${order.totalMinor}`,
    );
  }
  return true;
}

function assertPending({ id, state, failureReason }: OrderRecord): void {
  if (state === "pending") return;
  if (failureReason === "hold_expired") {
    throw new ApiError("hold_expired", `The hold of order ${id} has expired`, {
      orderId: id,
    });
  }
  throw new ApiError(
    "order_not_payable",
    `Order state must be pending, received ${state}`,
    { state, failureReason },
  );
}

async function supersedePendingPayments(
  context: Context,
  orderId: string,
): Promise<void> {
  assertNoUnansweredPayment(context, orderId);
  for (const payment of listPendingPayments(context.database, orderId)) {
    if (await cancelPayment(context, payment)) continue;
    upsertPayment(context.database, { ...payment, isSuperseded: true });
  }
}

/** Issues the invoice, or commits the attempt that the gateway is about to receive. */
function startPayment(
  context: Context,
  orderId: string,
  input: PaymentInput,
  request: IdempotentRequest,
): PaymentRecord | undefined {
  return runOrderTransaction(context, () => {
    // The order, and the key's use, can have changed while the gateway was called.
    findEarlierResultId(context, request);
    if (!checkPaymentNeeded(context, orderId, input)) return undefined;
    const stored = getOrderRecord(context, orderId);
    const order = {
      ...stored,
      billingAddress: input.billingAddress ?? stored.billingAddress,
    };
    if (input.method === "invoice") {
      issueInvoice(context, order);
      saveResultId(context, request, orderId);
      return undefined;
    }
    if (input.billingAddress) saveOrder(context, order);
    const payment: PaymentRecord = {
      id: createId(),
      orderId,
      method: input.method,
      state: "pending",
      amountMinor: getOutstandingMinor(order),
      redirectUrl: null,
      isSuperseded: false,
      note: null,
      createdAt: getInstant(context.clock),
    };
    upsertPayment(context.database, payment);
    saveResultId(context, request, payment.id);
    return payment;
  });
}

async function executePayment(
  context: Context,
  payment: PaymentRecord,
  { cardToken }: PaymentInput,
): Promise<void> {
  const { id: paymentId, orderId, amountMinor } = payment;
  const { competitionId, currency, userId } = getOrderRecord(context, orderId);
  const payableOrder = {
    orderId,
    paymentId,
    amountMinor,
    currency,
    description: getPublishedCompetition(context, competitionId).name,
    returnUrl: `${RETURN_URL}?orderId=${orderId}`,
  };
  const method: GatewayMethod =
    payment.method === "card" && cardToken
      ? { type: "card", cardToken }
      : { type: "instalment" };
  const result = await callGateway(context, orderId, (gateway) =>
    gateway.createPayment(payableOrder, method),
  );
  if (result.status === "pending") {
    const { redirectUrl } = result;
    upsertPayment(context.database, { ...payment, redirectUrl });
    context.realtime.invalidateUser(userId, ["orders"]);
    return;
  }
  const isPaid = result.status === "paid";
  settlePayment(context, payment, isPaid ? "succeeded" : "declined");
  if (!isPaid) throw createDeclineError(context, orderId);
}
