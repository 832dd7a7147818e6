import { idempotencyHeadersSchema } from "../common/idempotency-header.ts";
import { entrySchema } from "../entries/schemas.ts";
import { createListSchema, idParamsSchema } from "../http/fields.ts";
import { defineRoute, type Route } from "../http/route.ts";
import { PDF_CONTENT, renderPdf, sendPdf } from "../pdf/render.ts";
import { checkoutRoutes } from "./checkout/routes.ts";
import { buildInvoicePdf, buildReceiptPdf } from "./documents/pdf.ts";
import { describeRequest } from "./idempotency.ts";
import { refreshOrder } from "./payment/reconciliation.ts";
import { payOrder } from "./payment/service.ts";
import {
  orderSchema,
  orderSummarySchema,
  paymentInputSchema,
  withdrawalPreviewSchema,
} from "./schemas.ts";
import { getOrder, getOrders, getUserOrderRecord, toOrder } from "./service.ts";
import { expireHoldsAndInvites } from "./transitions.ts";
import {
  cancelHeldOrder,
  previewWithdrawal,
  withdrawEntry,
} from "./withdrawals.ts";

export const routes: Route[] = [
  ...checkoutRoutes,
  defineRoute({
    operationId: "listOrders",
    summary: "List the account's orders, newest first",
    method: "get",
    path: "/orders",
    security: "userSession",
    response: createListSchema(orderSummarySchema),
    handler(context, { userId }) {
      expireHoldsAndInvites(context);
      return { items: getOrders(context, userId) };
    },
  }),
  defineRoute({
    operationId: "getOrder",
    summary: "Read an order, after asking the gateway about a pending payment",
    method: "get",
    path: "/orders/:id",
    security: "userSession",
    params: idParamsSchema,
    response: orderSchema,
    async handler(context, { userId, params }) {
      await refreshOrder(context, userId, params.id);
      return getOrder(context, userId, params.id);
    },
  }),
  defineRoute({
    operationId: "payOrder",
    summary: "Charge a card, start an instalment plan or issue an invoice",
    method: "post",
    path: "/orders/:id/payments",
    security: "userSession",
    params: idParamsSchema,
    headers: idempotencyHeadersSchema,
    body: paymentInputSchema,
    response: orderSchema,
    handler(context, input) {
      const { userId, params, body } = input;
      const request = describeRequest(userId, input);
      return payOrder(context, userId, params.id, body, request);
    },
  }),
  defineRoute({
    operationId: "cancelOrder",
    summary: "Give up a held order",
    method: "post",
    path: "/orders/:id/cancellation",
    security: "userSession",
    params: idParamsSchema,
    response: orderSchema,
    async handler(context, { userId, params }) {
      await refreshOrder(context, userId, params.id);
      return toOrder(context, cancelHeldOrder(context, userId, params.id));
    },
  }),
  defineRoute({
    operationId: "getInvoicePdf",
    summary: "Download an order's invoice",
    method: "get",
    path: "/orders/:id/invoice.pdf",
    security: "userSession",
    params: idParamsSchema,
    response: PDF_CONTENT,
    async handler(context, { userId, params, response }) {
      const order = getUserOrderRecord(context, userId, params.id);
      const pdf = await renderPdf(buildInvoicePdf(context, order));
      sendPdf(response, `Invoice ${order.invoiceNumber}`, pdf);
    },
  }),
  defineRoute({
    operationId: "getReceiptPdf",
    summary: "Download an order's receipt",
    method: "get",
    path: "/orders/:id/receipt.pdf",
    security: "userSession",
    params: idParamsSchema,
    response: PDF_CONTENT,
    async handler(context, { userId, params, response }) {
      const order = getUserOrderRecord(context, userId, params.id);
      const pdf = await renderPdf(buildReceiptPdf(context, order));
      sendPdf(response, `Receipt ${order.receiptNumber}`, pdf);
    },
  }),
  defineRoute({
    operationId: "previewWithdrawal",
    summary: "Read what withdrawing an entry would do to its order",
    method: "get",
    path: "/entries/:id/withdrawal",
    security: "userSession",
    params: idParamsSchema,
    response: withdrawalPreviewSchema,
    handler: (context, { userId, params }) =>
      previewWithdrawal(context, userId, params.id),
  }),
  defineRoute({
    operationId: "withdrawEntry",
    summary: "Withdraw an entry, leave a waitlist or decline an invite",
    method: "post",
    path: "/entries/:id/withdrawal",
    security: "userSession",
    params: idParamsSchema,
    response: entrySchema,
    handler: (context, { userId, params }) =>
      withdrawEntry(context, userId, params.id),
  }),
];
