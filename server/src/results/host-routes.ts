import { dryRunQuerySchema } from "../common/replacement.ts";
import { createListSchema, idParamsSchema } from "../http/fields.ts";
import { defineRoute, type Route } from "../http/route.ts";
import { PDF_CONTENT } from "../pdf/render.ts";
import {
  editEntryResult,
  getHostResults,
  replaceEntryResult,
  replaceResults,
} from "./recording.ts";
import { releaseCompetition, releaseSection } from "./release.ts";
import { sendReport } from "./report.ts";
import {
  releaseSchema,
  resultChangesSchema,
  resultDifferenceSchema,
  resultInputSchema,
  resultRecordSchema,
  resultsInputSchema,
} from "./schemas.ts";
import { getHostPerformance } from "./service.ts";

export const routes: Route[] = [
  defineRoute({
    operationId: "listHostResults",
    summary: "List a competition's results, released or not",
    method: "get",
    path: "/host/competitions/:id/results",
    security: "hostKey",
    params: idParamsSchema,
    response: createListSchema(resultRecordSchema),
    handler: (context, { hostId, params }) => ({
      items: getHostResults(context, hostId, params.id),
    }),
  }),
  defineRoute({
    operationId: "replaceResults",
    summary: "Replace the results of each section that has an entry in items",
    method: "put",
    path: "/host/competitions/:id/results",
    security: "hostKey",
    params: idParamsSchema,
    query: dryRunQuerySchema,
    body: resultsInputSchema,
    isBulkWrite: true,
    response: resultDifferenceSchema,
    handler: (context, { hostId, params, query, body }) =>
      replaceResults(context, hostId, params.id, { ...body, ...query }),
  }),
  defineRoute({
    operationId: "replaceEntryResult",
    summary: "Write one entry's result; after release this is a correction",
    method: "put",
    path: "/host/entries/:id/result",
    security: "hostKey",
    params: idParamsSchema,
    body: resultInputSchema,
    response: resultDifferenceSchema,
    handler: (context, { hostId, params, body }) =>
      replaceEntryResult(context, hostId, params.id, body),
  }),
  defineRoute({
    operationId: "editEntryResult",
    summary: "Change some fields of one entry's result, such as reportPdfId",
    method: "patch",
    path: "/host/entries/:id/result",
    security: "hostKey",
    params: idParamsSchema,
    body: resultChangesSchema,
    response: resultDifferenceSchema,
    handler: (context, { hostId, params, body }) =>
      editEntryResult(context, hostId, params.id, body),
  }),
  defineRoute({
    operationId: "deleteEntryResult",
    summary: "Remove one entry's result",
    method: "delete",
    path: "/host/entries/:id/result",
    security: "hostKey",
    params: idParamsSchema,
    handler(context, { hostId, params }) {
      replaceEntryResult(context, hostId, params.id, null);
    },
  }),
  defineRoute({
    operationId: "previewReport",
    summary: "Download an entry's report sheet, released or not",
    method: "get",
    path: "/host/entries/:id/result/report",
    security: "hostKey",
    params: idParamsSchema,
    response: PDF_CONTENT,
    handler: (context, { hostId, params, response }) =>
      sendReport(
        context,
        response,
        getHostPerformance(context, hostId, params.id),
      ),
  }),
  defineRoute({
    operationId: "releaseSectionResults",
    summary: "Release one section's results ahead of the others",
    method: "post",
    path: "/host/sections/:id/results/release",
    security: "hostKey",
    params: idParamsSchema,
    response: releaseSchema,
    handler: (context, { hostId, params }) =>
      releaseSection(context, hostId, params.id),
  }),
  defineRoute({
    operationId: "releaseCompetitionResults",
    summary: "Release every section's results",
    method: "post",
    path: "/host/competitions/:id/results/release",
    security: "hostKey",
    params: idParamsSchema,
    response: releaseSchema,
    handler: (context, { hostId, params }) =>
      releaseCompetition(context, hostId, params.id),
  }),
];
