import express, { type Express } from "express";
import { z } from "zod";
import { routes as accountRoutes } from "./account/routes.ts";
import { jobs as alertJobs } from "./alerts/jobs.ts";
import { routes as alertRoutes } from "./alerts/routes.ts";
import { routes as attentionRoutes } from "./attention/routes.ts";
import { jobs as authJobs } from "./auth/jobs.ts";
import { routes as authRoutes } from "./auth/routes.ts";
import { authenticateUser } from "./auth/service.ts";
import { routes as competitionHostRoutes } from "./competitions/host-routes.ts";
import { routes as competitionRoutes } from "./competitions/routes.ts";
import type { Context, Dependencies, Job } from "./context.ts";
import { routes as entryHostRoutes } from "./entries/host-routes.ts";
import { routes as entryRoutes } from "./entries/routes.ts";
import { routes as favouriteRoutes } from "./favourites/routes.ts";
import { routes as fileHostRoutes } from "./files/host-routes.ts";
import { jobs as fileJobs } from "./files/jobs.ts";
import { routes as fileRoutes } from "./files/routes.ts";
import { routes as hostRoutes } from "./hosts/host-routes.ts";
import { authenticateHost } from "./hosts/service.ts";
import {
  createErrorHandler,
  handleUnknownRoute,
} from "./http/error-handler.ts";
import {
  createCommonHeadersHandler,
  setBrowserHeaders,
} from "./http/headers.ts";
import { createOpenApiDocument } from "./http/openapi.ts";
import { createRequestLogger } from "./http/request-logger.ts";
import { createResponseCache } from "./http/response-cache.ts";
import { defineRoute, type Route } from "./http/route.ts";
import { addRoutes } from "./http/router.ts";
import { PUBLIC_DIRECTORY } from "./http/templates.ts";
import { createJobRunner } from "./jobs/runner.ts";
import { routes as linkRoutes } from "./links/routes.ts";
import { mailDeliveryJob } from "./mail/outbox.ts";
import { routes as notificationHostRoutes } from "./notifications/host-routes.ts";
import { jobs as notificationJobs } from "./notifications/jobs.ts";
import { routes as notificationRoutes } from "./notifications/routes.ts";
import { routes as orderHostRoutes } from "./orders/host-routes.ts";
import { jobs as orderJobs } from "./orders/jobs.ts";
import { routes as orderRoutes } from "./orders/routes.ts";
import { jobs as preparationJobs } from "./preparation/jobs.ts";
import { routes as preparationRoutes } from "./preparation/routes.ts";
import { routes as profileRoutes } from "./profiles/routes.ts";
import { userInvalidateEventSchema } from "./realtime/events.ts";
import { createRealtime } from "./realtime/realtime.ts";
import { eventSchemas as resultEventSchemas } from "./results/events.ts";
import { routes as resultHostRoutes } from "./results/host-routes.ts";
import { routes as resultRoutes } from "./results/routes.ts";
import { eventSchemas as scheduleEventSchemas } from "./schedule/events.ts";
import { routes as scheduleHostRoutes } from "./schedule/host-routes.ts";
import { jobs as scheduleJobs } from "./schedule/jobs.ts";
import { routes as scheduleRoutes } from "./schedule/routes.ts";
import { routes as spreadsheetHostRoutes } from "./spreadsheets/host-routes.ts";
import { routes as ticketHostRoutes } from "./tickets/host-routes.ts";
import { routes as ticketRoutes } from "./tickets/routes.ts";
import { routes as waiverHostRoutes } from "./waivers/host-routes.ts";
import { routes as waiverRoutes } from "./waivers/routes.ts";

/** Express tries routes in order, so those that a whole audience calls at once come first. */
const routes: Route[] = [
  ...scheduleRoutes,
  ...competitionRoutes,
  ...orderRoutes,
  defineRoute({
    operationId: "getHealth",
    summary: "Check that the server can read its database",
    method: "get",
    path: "/health",
    security: "public",
    response: z.object({ status: z.literal("ok") }),
    handler(context) {
      context.database.get("SELECT 1 FROM hosts LIMIT 1");
      return { status: "ok" as const };
    },
  }),
  defineRoute({
    operationId: "getOpenApiDocument",
    summary: "Read this document",
    method: "get",
    path: "/openapi.json",
    security: "public",
    response: z.unknown(),
    handler: (context) =>
      context.responseCache.get({
        key: "openapi",
        version: 1,
        schema: z.unknown(),
        build: describeApi,
      }),
  }),
  ...accountRoutes,
  ...alertRoutes,
  ...attentionRoutes,
  ...authRoutes,
  ...competitionHostRoutes,
  ...entryRoutes,
  ...entryHostRoutes,
  ...favouriteRoutes,
  ...fileRoutes,
  ...fileHostRoutes,
  ...hostRoutes,
  ...linkRoutes,
  ...notificationRoutes,
  ...notificationHostRoutes,
  ...orderHostRoutes,
  ...preparationRoutes,
  ...profileRoutes,
  ...resultRoutes,
  ...resultHostRoutes,
  ...scheduleHostRoutes,
  ...spreadsheetHostRoutes,
  ...ticketRoutes,
  ...ticketHostRoutes,
  ...waiverRoutes,
  ...waiverHostRoutes,
];

/** Mail comes last, so that one pass over the jobs also delivers what the others enqueue. */
const jobs: Job[] = [
  ...orderJobs,
  ...scheduleJobs,
  ...alertJobs,
  ...notificationJobs,
  ...preparationJobs,
  ...authJobs,
  ...fileJobs,
  mailDeliveryJob,
];

export function describeApi(): object {
  return createOpenApiDocument(routes, [
    userInvalidateEventSchema,
    ...scheduleEventSchemas,
    ...resultEventSchemas,
  ]);
}

export function createApp(dependencies: Dependencies): {
  app: Express;
  context: Context;
} {
  const context: Context = {
    ...dependencies,
    realtime: createRealtime(dependencies.database, (token) =>
      authenticateUser(dependencies, token),
    ),
    jobRunner: createJobRunner(
      jobs.map((job) => ({ ...job, run: () => job.run(context) })),
      dependencies.logger,
    ),
    responseCache: createResponseCache(),
  };

  const app = express();
  app.set("trust proxy", context.config.trustedProxyCount);
  // Private responses are never cached, and public ones set their own ETag.
  app.set("etag", false);
  app.disable("x-powered-by");
  app.use(createRequestLogger(context.logger));
  app.use(createCommonHeadersHandler(context.clock));
  addRoutes(app, context, routes, {
    userSession: authenticateUser,
    hostKey: authenticateHost,
  });
  app.use(setBrowserHeaders);
  app.use("/static", express.static(PUBLIC_DIRECTORY, { maxAge: "1h" }));
  app.use(handleUnknownRoute);
  app.use(createErrorHandler(context.logger));
  return { app, context };
}
