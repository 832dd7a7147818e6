import { idempotencyHeadersSchema } from "../common/idempotency-header.ts";
import { entrySchema } from "../entries/schemas.ts";
import { createListSchema, idParamsSchema } from "../http/fields.ts";
import { pageQuerySchema } from "../http/pagination.ts";
import { defineRoute, type Route } from "../http/route.ts";
import { codeHostRoutes } from "./codes/host-routes.ts";
import {
  hostOrderSchema,
  refundInputSchema,
  transferInputSchema,
} from "./host-schemas.ts";
import {
  cancelEntry,
  cancelOrder,
  changeHostOrder,
  getHostOrder,
  getHostOrders,
  recordRefund,
  recordTransfer,
} from "./host-service.ts";
import { describeRequest } from "./idempotency.ts";
import { orderStateSchema } from "./schemas.ts";

export const routes: Route[] = [
  ...codeHostRoutes,
  defineRoute({
    operationId: "listHostOrders",
    summary: "List a competition's orders, oldest first",
    method: "get",
    path: "/host/competitions/:id/orders",
    security: "hostKey",
    params: idParamsSchema,
    query: pageQuerySchema.extend({ state: orderStateSchema.optional() }),
    response: createListSchema(hostOrderSchema),
    handler: (context, { hostId, params, query }) =>
      getHostOrders(context, hostId, {
        competitionId: params.id,
        state: query.state ?? null,
        isRefundRelated: false,
        cursor: query.cursor ?? "",
        limit: query.limit,
      }),
  }),
  defineRoute({
    operationId: "listHostRefunds",
    summary:
      "List the orders with a refund due, a recorded refund or a withdrawn paid entry",
    method: "get",
    path: "/host/competitions/:id/refunds",
    security: "hostKey",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createListSchema(hostOrderSchema),
    handler: (context, { hostId, params, query }) =>
      getHostOrders(context, hostId, {
        competitionId: params.id,
        state: null,
        isRefundRelated: true,
        cursor: query.cursor ?? "",
        limit: query.limit,
      }),
  }),
  defineRoute({
    operationId: "getHostOrder",
    summary: "Read an order with its payments and refunds",
    method: "get",
    path: "/host/orders/:id",
    security: "hostKey",
    params: idParamsSchema,
    response: hostOrderSchema,
    handler: (context, { hostId, params }) =>
      getHostOrder(context, hostId, params.id),
  }),
  defineRoute({
    operationId: "recordTransfer",
    summary: "Record a full or part payment of an invoice",
    method: "post",
    path: "/host/orders/:id/payments",
    security: "hostKey",
    params: idParamsSchema,
    headers: idempotencyHeadersSchema,
    body: transferInputSchema,
    response: hostOrderSchema,
    handler(context, input) {
      const { hostId, params, body } = input;
      const request = describeRequest(hostId, input);
      return changeHostOrder(
        context,
        { hostId, orderId: params.id, request },
        (order) => recordTransfer(context, order, body),
      );
    },
  }),
  defineRoute({
    operationId: "recordRefund",
    summary: "Record money that the host has returned",
    method: "post",
    path: "/host/orders/:id/refunds",
    security: "hostKey",
    params: idParamsSchema,
    headers: idempotencyHeadersSchema,
    body: refundInputSchema,
    response: hostOrderSchema,
    handler(context, input) {
      const { hostId, params, body } = input;
      const request = describeRequest(hostId, input);
      return changeHostOrder(
        context,
        { hostId, orderId: params.id, request },
        (order) => recordRefund(context, order, body),
      );
    },
  }),
  defineRoute({
    operationId: "cancelHostOrder",
    summary: "Cancel an order; money already received becomes a refund due",
    method: "post",
    path: "/host/orders/:id/cancellation",
    security: "hostKey",
    params: idParamsSchema,
    response: hostOrderSchema,
    handler: (context, { hostId, params }) =>
      changeHostOrder(
        context,
        { hostId, orderId: params.id, request: null },
        (order) => cancelOrder(context, order),
      ),
  }),
  defineRoute({
    operationId: "cancelHostEntry",
    summary: "Withdraw an entry, also after the competition has started",
    method: "post",
    path: "/host/entries/:id/cancellation",
    security: "hostKey",
    params: idParamsSchema,
    response: entrySchema,
    handler: (context, { hostId, params }) =>
      cancelEntry(context, hostId, params.id),
  }),
];
