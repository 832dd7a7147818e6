import { z } from "zod";
import { sendFile } from "../files/download.ts";
import { idParamsSchema } from "../http/fields.ts";
import { pageQuerySchema } from "../http/pagination.ts";
import { defineRoute, type Route } from "../http/route.ts";
import {
  getCompetitionDetail,
  getFinishedCompetitions,
  getUpcomingCompetitions,
} from "./listing-service.ts";
import { getPosterFile } from "./poster-service.ts";
import { competitionDetailSchema, competitionListSchema } from "./schemas.ts";

export const routes: Route[] = [
  defineRoute({
    operationId: "listCompetitions",
    summary:
      "List every upcoming and running competition, or a page of finished ones",
    method: "get",
    path: "/competitions",
    security: "public",
    query: pageQuerySchema.extend({
      period: z.enum(["upcoming", "past"]).default("upcoming"),
    }),
    response: competitionListSchema,
    handler: (context, { query }) =>
      query.period === "past"
        ? getFinishedCompetitions(context, query)
        : getUpcomingCompetitions(context),
  }),
  defineRoute({
    operationId: "getCompetition",
    summary: "Read a competition with its sections and extras",
    method: "get",
    path: "/competitions/:id",
    security: "public",
    params: idParamsSchema,
    response: competitionDetailSchema,
    handler: (context, { params }) => getCompetitionDetail(context, params.id),
  }),
  defineRoute({
    operationId: "getPoster",
    summary: "Read an uploaded poster",
    method: "get",
    path: "/posters/:id",
    security: "public",
    params: idParamsSchema,
    response: { contentTypes: ["image/jpeg"] },
    handler(context, { params, response }) {
      const file = getPosterFile(context, params.id);
      // A new poster has a new id, so the content at this URL never changes.
      response.set("Cache-Control", "public, max-age=31536000, immutable");
      return sendFile(context, response, file, "inline");
    },
  }),
];
