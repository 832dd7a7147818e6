import { createListSchema, idParamsSchema } from "../http/fields.ts";
import { defineRoute, type Route } from "../http/route.ts";
import { expireHoldsAndInvites } from "../orders/transitions.ts";
import { checkEligibility } from "./eligibility.ts";
import {
  eligibilityInputSchema,
  eligibilitySchema,
  entrySchema,
} from "./schemas.ts";
import { getEntries, getEntry } from "./service.ts";

export const routes: Route[] = [
  defineRoute({
    operationId: "listEntries",
    summary: "List all of the account's entries, oldest first",
    method: "get",
    path: "/entries",
    security: "userSession",
    response: createListSchema(entrySchema),
    handler(context, { userId }) {
      expireHoldsAndInvites(context);
      return { items: getEntries(context, userId) };
    },
  }),
  defineRoute({
    operationId: "getEntry",
    summary: "Read an entry",
    method: "get",
    path: "/entries/:id",
    security: "userSession",
    params: idParamsSchema,
    response: entrySchema,
    handler(context, { userId, params }) {
      expireHoldsAndInvites(context);
      return getEntry(context, userId, params.id);
    },
  }),
  defineRoute({
    operationId: "checkEligibility",
    summary:
      "Say which of the account's profiles can enter a section, and why not",
    method: "post",
    path: "/sections/:id/eligibility",
    security: "userSession",
    params: idParamsSchema,
    body: eligibilityInputSchema,
    response: eligibilitySchema,
    handler(context, { userId, params, body }) {
      expireHoldsAndInvites(context);
      return checkEligibility(context, userId, params.id, body);
    },
  }),
];
