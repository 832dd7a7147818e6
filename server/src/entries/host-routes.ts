import { createListSchema, idParamsSchema, idSchema } from "../http/fields.ts";
import { pageQuerySchema } from "../http/pagination.ts";
import { defineRoute, type Route } from "../http/route.ts";
import { entryStatusSchema, hostEntrySchema } from "./schemas.ts";
import { getHostEntries } from "./service.ts";

export const routes: Route[] = [
  defineRoute({
    operationId: "listHostEntries",
    summary: "List a competition's entries, oldest first",
    method: "get",
    path: "/host/competitions/:id/entries",
    security: "hostKey",
    params: idParamsSchema,
    query: pageQuerySchema.extend({
      sectionId: idSchema.optional(),
      status: entryStatusSchema.optional(),
    }),
    response: createListSchema(hostEntrySchema),
    handler: (context, { hostId, params, query }) =>
      getHostEntries(context, hostId, {
        competitionId: params.id,
        sectionId: query.sectionId ?? null,
        status: query.status ?? null,
        cursor: query.cursor ?? "",
        limit: query.limit,
      }),
  }),
];
