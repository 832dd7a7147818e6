import type { RequestHandler } from "express";
import { idempotencyHeadersSchema } from "../../common/idempotency-header.ts";
import type { Context } from "../../context.ts";
import { entrySchema } from "../../entries/schemas.ts";
import { createListSchema, idParamsSchema } from "../../http/fields.ts";
import { limitFailuresByAccount } from "../../http/rate-limit.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { appliedCodeSchema } from "../codes/schemas.ts";
import { describeRequest } from "../idempotency.ts";
import { refreshOrder } from "../payment/reconciliation.ts";
import {
  codeCheckInputSchema,
  extrasOrderInputSchema,
  orderInputSchema,
  orderSchema,
  quoteInputSchema,
  quoteSchema,
  ticketOrderInputSchema,
  waitlistInputSchema,
} from "../schemas.ts";
import { toOrder } from "../service.ts";
import { checkCodes, planEntryOrder, quoteEntryOrder } from "./entry-orders.ts";
import { planExtrasOrder } from "./extra-orders.ts";
import { placeOrderWithGroupCommit } from "./placement.ts";
import { planTicketOrder } from "./ticket-orders.ts";
import { acceptInvite, joinWaitlist } from "./waitlist-orders.ts";

/** Limits an account's refused requests that carry codes, so that codes cannot be guessed. */
function limitCodeGuesses(): RequestHandler[] {
  const limitFailures = limitFailuresByAccount({
    limit: 200,
    windowMinutes: 15,
  });
  return [
    (request, response, next) =>
      request.body?.codes?.length > 0
        ? limitFailures(request, response, next)
        : next(),
  ];
}

/** An instalment may have paid the order since the app last read it. */
async function refreshReplacedOrder(
  context: Context,
  userId: string,
  orderId: string | null,
): Promise<void> {
  if (orderId) await refreshOrder(context, userId, orderId);
}

export const checkoutRoutes: Route[] = [
  defineRoute({
    operationId: "checkCodes",
    summary: "Check that codes exist, are valid and can be combined",
    method: "post",
    path: "/competitions/:id/code-checks",
    security: "userSession",
    params: idParamsSchema,
    body: codeCheckInputSchema,
    createMiddleware: limitCodeGuesses,
    response: createListSchema(appliedCodeSchema),
    handler: (context, { userId, params, body }) => ({
      items: checkCodes(context, userId, params.id, body),
    }),
  }),
  defineRoute({
    operationId: "quoteOrder",
    summary: "Check and price entries without holding them",
    method: "post",
    path: "/orders/quote",
    security: "userSession",
    body: quoteInputSchema,
    createMiddleware: limitCodeGuesses,
    response: quoteSchema,
    handler: (context, { userId, body }) =>
      quoteEntryOrder(context, userId, body),
  }),
  defineRoute({
    operationId: "createOrder",
    summary: "Hold entries for 30 minutes, all or none",
    method: "post",
    path: "/orders",
    security: "userSession",
    headers: idempotencyHeadersSchema,
    body: orderInputSchema,
    createMiddleware: limitCodeGuesses,
    status: 201,
    response: orderSchema,
    async handler(context, input) {
      const { userId, body } = input;
      await refreshReplacedOrder(context, userId, body.replacesOrderId);
      return placeOrderWithGroupCommit(
        context,
        describeRequest(userId, input),
        () => planEntryOrder(context, userId, body),
      );
    },
  }),
  defineRoute({
    operationId: "createTicketOrder",
    summary: "Hold spectator tickets for 30 minutes",
    method: "post",
    path: "/ticket-orders",
    security: "userSession",
    headers: idempotencyHeadersSchema,
    body: ticketOrderInputSchema,
    status: 201,
    response: orderSchema,
    async handler(context, input) {
      const { userId, body } = input;
      await refreshReplacedOrder(context, userId, body.replacesOrderId);
      return placeOrderWithGroupCommit(
        context,
        describeRequest(userId, input),
        () => planTicketOrder(context, userId, body),
      );
    },
  }),
  defineRoute({
    operationId: "createExtrasOrder",
    summary: "Order extras for a paid or invoiced entry",
    method: "post",
    path: "/entries/:id/extras",
    security: "userSession",
    params: idParamsSchema,
    headers: idempotencyHeadersSchema,
    body: extrasOrderInputSchema,
    status: 201,
    response: orderSchema,
    handler(context, input) {
      const { userId, params, body } = input;
      return placeOrderWithGroupCommit(
        context,
        describeRequest(userId, input),
        () => planExtrasOrder(context, userId, params.id, body.extras),
      );
    },
  }),
  defineRoute({
    operationId: "joinWaitlist",
    summary: "Join a full section's waitlist, free of charge",
    method: "post",
    path: "/sections/:id/waitlist",
    security: "userSession",
    params: idParamsSchema,
    body: waitlistInputSchema,
    createMiddleware: limitCodeGuesses,
    status: 201,
    response: entrySchema,
    handler: (context, { userId, params, body }) =>
      joinWaitlist(context, userId, params.id, body),
  }),
  defineRoute({
    operationId: "acceptInvite",
    summary: "Accept a waitlist invite, which holds the entry in a new order",
    method: "post",
    path: "/entries/:id/invite/acceptance",
    security: "userSession",
    params: idParamsSchema,
    status: 201,
    response: orderSchema,
    handler: (context, { userId, params }) =>
      toOrder(context, acceptInvite(context, userId, params.id)),
  }),
];
