import { createListSchema, idParamsSchema } from "../../http/fields.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { createCode, editCode, getHostCodes } from "./host-service.ts";
import { codeChangesSchema, codeInputSchema, codeSchema } from "./schemas.ts";

export const codeHostRoutes: Route[] = [
  defineRoute({
    operationId: "listCodes",
    summary: "List a competition's codes and their uses",
    method: "get",
    path: "/host/competitions/:id/codes",
    security: "hostKey",
    params: idParamsSchema,
    response: createListSchema(codeSchema),
    handler: (context, { hostId, params }) => ({
      items: getHostCodes(context, hostId, params.id),
    }),
  }),
  defineRoute({
    operationId: "createCode",
    summary: "Add an early entry, late entry or discount code",
    method: "post",
    path: "/host/competitions/:id/codes",
    security: "hostKey",
    params: idParamsSchema,
    body: codeInputSchema,
    status: 201,
    response: codeSchema,
    handler: (context, { hostId, params, body }) =>
      createCode(context, hostId, params.id, body),
  }),
  defineRoute({
    operationId: "editCode",
    summary: "Change when and how often a code can be used",
    method: "patch",
    path: "/host/codes/:id",
    security: "hostKey",
    params: idParamsSchema,
    body: codeChangesSchema,
    response: codeSchema,
    handler: (context, { hostId, params, body }) =>
      editCode(context, hostId, params.id, body),
  }),
];
