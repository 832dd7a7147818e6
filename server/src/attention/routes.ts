import { createListSchema } from "../http/fields.ts";
import { defineRoute, type Route } from "../http/route.ts";
import { attentionItemSchema } from "./schemas.ts";
import { getAttentionItems } from "./service.ts";

export const routes: Route[] = [
  defineRoute({
    operationId: "listAttentionItems",
    summary: "List what the account still has to do, most urgent first",
    method: "get",
    path: "/attention-items",
    security: "userSession",
    response: createListSchema(attentionItemSchema),
    handler: (context, { userId }) => ({
      items: getAttentionItems(context, userId),
    }),
  }),
];
