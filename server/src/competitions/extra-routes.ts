import { createListSchema, idParamsSchema } from "../http/fields.ts";
import { defineRoute, type Route } from "../http/route.ts";
import { createExtra, deleteExtra, editExtra } from "./extra-service.ts";
import {
  extraChangesSchema,
  extraInputSchema,
  extraSchema,
} from "./schemas.ts";
import { getExtras, getHostCompetition } from "./service.ts";

export const routes: Route[] = [
  defineRoute({
    operationId: "listHostExtras",
    summary: "List a competition's extras and compulsory fees",
    method: "get",
    path: "/host/competitions/:id/extras",
    security: "hostKey",
    params: idParamsSchema,
    response: createListSchema(extraSchema),
    handler(context, { hostId, params }) {
      const { id } = getHostCompetition(context, hostId, params.id);
      return { items: getExtras(context, id) };
    },
  }),
  defineRoute({
    operationId: "createExtra",
    summary: "Add an extra or a compulsory fee",
    method: "post",
    path: "/host/competitions/:id/extras",
    security: "hostKey",
    params: idParamsSchema,
    body: extraInputSchema,
    status: 201,
    response: extraSchema,
    handler: (context, { hostId, params, body }) =>
      createExtra(context, hostId, params.id, body),
  }),
  defineRoute({
    operationId: "editExtra",
    summary: "Change an extra. Existing orders keep their price",
    method: "patch",
    path: "/host/extras/:id",
    security: "hostKey",
    params: idParamsSchema,
    body: extraChangesSchema,
    response: extraSchema,
    handler: (context, { hostId, params, body }) =>
      editExtra(context, hostId, params.id, body),
  }),
  defineRoute({
    operationId: "deleteExtra",
    summary: "Delete an extra that no one has ordered",
    method: "delete",
    path: "/host/extras/:id",
    security: "hostKey",
    params: idParamsSchema,
    handler: (context, { hostId, params }) =>
      deleteExtra(context, hostId, params.id),
  }),
];
