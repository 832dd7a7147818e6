import { getHostCompetition } from "../competitions/service.ts";
import { createListSchema, idParamsSchema } from "../http/fields.ts";
import { defineRoute, type Route } from "../http/route.ts";
import {
  redemptionInputSchema,
  ticketSchema,
  ticketTypeChangesSchema,
  ticketTypeInputSchema,
  ticketTypeSchema,
} from "./schemas.ts";
import { redeemTicket } from "./service.ts";
import {
  createTicketType,
  editTicketType,
  getTicketTypes,
} from "./type-service.ts";

export const routes: Route[] = [
  defineRoute({
    operationId: "listHostTicketTypes",
    summary: "List a competition's ticket types",
    method: "get",
    path: "/host/competitions/:id/ticket-types",
    security: "hostKey",
    params: idParamsSchema,
    response: createListSchema(ticketTypeSchema),
    handler(context, { hostId, params }) {
      const competition = getHostCompetition(context, hostId, params.id);
      return { items: getTicketTypes(context, competition.id) };
    },
  }),
  defineRoute({
    operationId: "createTicketType",
    summary: "Add a ticket type",
    method: "post",
    path: "/host/competitions/:id/ticket-types",
    security: "hostKey",
    params: idParamsSchema,
    body: ticketTypeInputSchema,
    status: 201,
    response: ticketTypeSchema,
    handler: (context, { hostId, params, body }) =>
      createTicketType(context, hostId, params.id, body),
  }),
  defineRoute({
    operationId: "editTicketType",
    summary: "Change a ticket type",
    method: "patch",
    path: "/host/ticket-types/:id",
    security: "hostKey",
    params: idParamsSchema,
    body: ticketTypeChangesSchema,
    response: ticketTypeSchema,
    handler: (context, { hostId, params, body }) =>
      editTicketType(context, hostId, params.id, body),
  }),
  defineRoute({
    operationId: "redeemTicket",
    summary: "Admit a ticket, once",
    method: "post",
    path: "/host/competitions/:id/ticket-redemptions",
    security: "hostKey",
    params: idParamsSchema,
    body: redemptionInputSchema,
    response: ticketSchema,
    handler: (context, { hostId, params, body }) =>
      redeemTicket(context, hostId, params.id, body.qrPayload),
  }),
];
