import { z } from "zod";
import { ApiError } from "../http/errors.ts";
import { idParamsSchema } from "../http/fields.ts";
import { defineRoute, type Route } from "../http/route.ts";
import { HTML_CONTENT, renderTemplate } from "../http/templates.ts";
import {
  describeAndroidAssociation,
  describeAppleAssociation,
} from "./associations.ts";
import { renderCompetitionPage } from "./competition-page.ts";

export const routes: Route[] = [
  defineRoute({
    operationId: "getCompetitionPage",
    summary: "Show a shared competition to someone without the app",
    method: "get",
    path: "/c/:id",
    security: "public",
    params: idParamsSchema,
    query: z.object({ day: z.string().optional() }),
    response: HTML_CONTENT,
    handler(context, { params, query, response }) {
      response.set("Cache-Control", "no-cache");
      try {
        response.send(renderCompetitionPage(context, params.id, query.day));
      } catch (error) {
        if (!(error instanceof ApiError && error.code === "not_found"))
          throw error;
        response
          .status(404)
          .send(renderTemplate("pages/competition-not-found", {}));
      }
    },
  }),
  defineRoute({
    operationId: "getAppleAssociation",
    summary: "Let iOS open shared links in the app",
    method: "get",
    path: "/.well-known/apple-app-site-association",
    security: "public",
    response: z.unknown(),
    handler: (context) => describeAppleAssociation(context.config),
  }),
  defineRoute({
    operationId: "getAndroidAssociation",
    summary: "Let Android open shared links in the app",
    method: "get",
    path: "/.well-known/assetlinks.json",
    security: "public",
    response: z.unknown(),
    handler: (context) => describeAndroidAssociation(context.config),
  }),
];
