import { z } from "zod";
import { countrySchema, createListSchema } from "../http/fields.ts";
import { defineRoute, type Route } from "../http/route.ts";
import { alertAreaInputSchema, alertAreaSchema } from "./schemas.ts";
import { getAlertArea, getRegions, setAlertArea } from "./service.ts";

export const routes: Route[] = [
  defineRoute({
    operationId: "getAlertArea",
    summary:
      "Read the area of new-competition alerts, which is null until it is set",
    method: "get",
    path: "/alert-area",
    security: "userSession",
    response: z.object({ area: alertAreaSchema.nullable() }),
    handler: (context, { userId }) => ({ area: getAlertArea(context, userId) }),
  }),
  defineRoute({
    operationId: "setAlertArea",
    summary: "Replace the area of new-competition alerts",
    method: "put",
    path: "/alert-area",
    security: "userSession",
    body: alertAreaInputSchema,
    response: alertAreaSchema,
    handler: (context, { userId, body }) => setAlertArea(context, userId, body),
  }),
  defineRoute({
    operationId: "listRegions",
    summary: "List a country's standard regions and those that hosts have used",
    method: "get",
    path: "/countries/:country/regions",
    security: "public",
    params: z.object({ country: countrySchema }),
    response: createListSchema(z.string()),
    handler: (context, { params }) => ({
      items: getRegions(context, params.country),
    }),
  }),
];
