import { idempotencyHeadersSchema } from "../common/idempotency-header.ts";
import { createListSchema, idParamsSchema } from "../http/fields.ts";
import { defineRoute, type Route } from "../http/route.ts";
import { getHostMessages, sendHostMessage } from "./host-messages.ts";
import { hostMessageInputSchema, hostMessageSchema } from "./schemas.ts";

export const routes: Route[] = [
  defineRoute({
    operationId: "sendHostMessage",
    summary: "Message every entrant of a competition, or of one section",
    method: "post",
    path: "/host/competitions/:id/messages",
    security: "hostKey",
    params: idParamsSchema,
    headers: idempotencyHeadersSchema,
    body: hostMessageInputSchema,
    status: 201,
    response: hostMessageSchema,
    handler: (context, { hostId, params, headers, body }) =>
      sendHostMessage(context, hostId, {
        ...body,
        competitionId: params.id,
        idempotencyKey: headers["idempotency-key"] ?? null,
      }),
  }),
  defineRoute({
    operationId: "listHostMessages",
    summary: "List the messages sent to a competition's entrants, newest first",
    method: "get",
    path: "/host/competitions/:id/messages",
    security: "hostKey",
    params: idParamsSchema,
    response: createListSchema(hostMessageSchema),
    handler: (context, { hostId, params }) => ({
      items: getHostMessages(context, hostId, params.id),
    }),
  }),
];
