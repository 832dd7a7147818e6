import { getPublishedCompetition } from "../competitions/service.ts";
import { createListSchema, idParamsSchema } from "../http/fields.ts";
import { defineRoute, type Route } from "../http/route.ts";
import { PDF_CONTENT } from "../pdf/render.ts";
import { sendReport } from "./report.ts";
import {
  entryIdParamsSchema,
  entryResultSchema,
  resultSummarySchema,
  sectionPlacingsSchema,
} from "./schemas.ts";
import {
  getOwnPerformance,
  getPublicPlacings,
  getPublicPlacingsVersion,
  getResultSummaries,
} from "./service.ts";

const placingListSchema = createListSchema(sectionPlacingsSchema);

export const routes: Route[] = [
  defineRoute({
    operationId: "listPlacings",
    summary: "List the placings and awards of each released section",
    method: "get",
    path: "/competitions/:id/results",
    security: "public",
    params: idParamsSchema,
    response: placingListSchema,
    handler(context, { params, response }) {
      const { id } = getPublishedCompetition(context, params.id);
      response.set("X-Robots-Tag", "noindex");
      return context.responseCache.get({
        key: `placings:${id}`,
        version: getPublicPlacingsVersion(context, id),
        schema: placingListSchema,
        build: () => ({ items: getPublicPlacings(context, id) }),
      });
    },
  }),
  defineRoute({
    operationId: "listResults",
    summary: "List the account's released placings and awards, newest first",
    method: "get",
    path: "/results",
    security: "userSession",
    response: createListSchema(resultSummarySchema),
    handler: (context, { userId }) => ({
      items: getResultSummaries(context, userId),
    }),
  }),
  defineRoute({
    operationId: "getEntryResult",
    summary: "Read an entry's placing, scores and feedback, once released",
    method: "get",
    path: "/results/:entryId",
    security: "userSession",
    params: entryIdParamsSchema,
    response: entryResultSchema,
    handler: (context, { userId, params }) =>
      getOwnPerformance(context, userId, params.entryId),
  }),
  defineRoute({
    operationId: "downloadReport",
    summary: "Download the latest version of an entry's report sheet",
    method: "get",
    path: "/results/:entryId/report",
    security: "userSession",
    params: entryIdParamsSchema,
    response: PDF_CONTENT,
    handler: (context, { userId, params, response }) =>
      sendReport(
        context,
        response,
        getOwnPerformance(context, userId, params.entryId),
      ),
  }),
];
