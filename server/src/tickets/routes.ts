import { createListSchema, idParamsSchema } from "../http/fields.ts";
import { defineRoute, type Route } from "../http/route.ts";
import { PDF_CONTENT, renderPdf, sendPdf } from "../pdf/render.ts";
import { buildTicketsPdf } from "./pdf.ts";
import { ticketOfferSchema, ticketSchema } from "./schemas.ts";
import { getTickets } from "./service.ts";
import { getTicketOffer } from "./type-service.ts";

export const routes: Route[] = [
  defineRoute({
    operationId: "getTicketOffer",
    summary: "List the spectator tickets that a competition sells",
    method: "get",
    path: "/competitions/:id/ticket-types",
    security: "public",
    params: idParamsSchema,
    response: ticketOfferSchema,
    handler: (context, { params }) => getTicketOffer(context, params.id),
  }),
  defineRoute({
    operationId: "listTickets",
    summary: "List the account's paid tickets",
    method: "get",
    path: "/tickets",
    security: "userSession",
    response: createListSchema(ticketSchema),
    handler: (context, { userId }) => ({ items: getTickets(context, userId) }),
  }),
  defineRoute({
    operationId: "getTicketsPdf",
    summary: "Download the account's tickets for a competition",
    method: "get",
    path: "/competitions/:id/tickets.pdf",
    security: "userSession",
    params: idParamsSchema,
    response: PDF_CONTENT,
    async handler(context, { userId, params, response }) {
      const content = buildTicketsPdf(context, userId, params.id);
      sendPdf(
        response,
        `${content.subtitle} tickets`,
        await renderPdf(content),
      );
    },
  }),
];
