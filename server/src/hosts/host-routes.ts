import { createPatchSchema } from "../http/fields.ts";
import { defineRoute, type Route } from "../http/route.ts";
import { hostInputSchema, hostSchema } from "./schemas.ts";
import { editHost, getHost } from "./service.ts";

export const routes: Route[] = [
  defineRoute({
    operationId: "getHost",
    summary: "Read the host's contact, bank and tax details",
    method: "get",
    path: "/host",
    security: "hostKey",
    response: hostSchema,
    handler: (context, { hostId }) => getHost(context, hostId),
  }),
  defineRoute({
    operationId: "editHost",
    summary: "Change the host's contact, bank or tax details",
    method: "patch",
    path: "/host",
    security: "hostKey",
    body: createPatchSchema(hostInputSchema),
    response: hostSchema,
    handler: (context, { hostId, body }) => editHost(context, hostId, body),
  }),
];
