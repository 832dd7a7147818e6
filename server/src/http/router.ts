import compression from "compression";
import express, {
  type Express,
  type Request,
  type RequestHandler,
} from "express";
import { z } from "zod";
import type { Context } from "../context.ts";
import { ApiError, parseInput } from "./errors.ts";
import { setBrowserHeaders } from "./headers.ts";
import { SerializedJson } from "./response-cache.ts";
import {
  getSuccessStatus,
  type CallerBySecurity,
  type Route,
  type Security,
} from "./route.ts";

/** Each function resolves a bearer token to its caller, or returns undefined to refuse it. */
type Authenticators = {
  [Scheme in Exclude<Security, "public">]: (
    context: Context,
    token: string,
  ) => CallerBySecurity[Scheme] | undefined;
};

/** A smaller body fits in a few packets, and compressing it would cost more than building it. */
const compressResponse = compression({ threshold: "4kb" });
const parseJsonBody = express.json({ limit: "1mb" });
const parseBulkJsonBody = express.json({ limit: "30mb" });

export function addRoutes(
  app: Express,
  context: Context,
  routes: Route[],
  authenticators: Authenticators,
): void {
  for (const route of routes)
    app[route.method](
      route.path,
      createHandlers(context, route, authenticators),
    );
}

function createHandlers(
  context: Context,
  route: Route,
  authenticators: Authenticators,
): RequestHandler[] {
  const handlers: RequestHandler[] = [];
  if (route.response && !(route.response instanceof z.ZodType))
    handlers.push(setBrowserHeaders, compressResponse);
  // Authentication precedes parsing, so that no anonymous caller can make the server read a bulk body.
  if (route.security !== "public") {
    handlers.push(
      createAuthenticationHandler(context, route.security, authenticators),
    );
  }
  if (route.body)
    handlers.push(route.isBulkWrite ? parseBulkJsonBody : parseJsonBody);
  return [
    ...handlers,
    ...(route.createMiddleware?.(context) ?? []),
    createRouteHandler(context, route),
  ];
}

function getBearerToken(request: Request): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
}

function createAuthenticationHandler(
  context: Context,
  security: keyof Authenticators,
  authenticators: Authenticators,
): RequestHandler {
  return (request, response, next) => {
    const token = getBearerToken(request);
    const caller = token && authenticators[security](context, token);
    if (!caller) {
      response.set("WWW-Authenticate", "Bearer");
      throw new ApiError(
        "unauthenticated",
        `Authorization must hold a valid ${security} bearer token`,
      );
    }
    response.locals.caller = caller;
    response.set("Cache-Control", "no-store");
    next();
  };
}

function createRouteHandler(context: Context, route: Route): RequestHandler {
  return async (request, response) => {
    response.status(getSuccessStatus(route));
    const result = await route.handler(context, {
      ...response.locals.caller,
      params: route.params && parseInput(route.params, request.params),
      query: route.query && parseInput(route.query, request.query),
      headers: route.headers && parseInput(route.headers, request.headers),
      body: route.body && parseInput(route.body, request.body ?? {}),
      request,
      response,
    });
    if (result instanceof SerializedJson) {
      result.send(request, response);
    } else if (route.response instanceof z.ZodType) {
      const body = route.response.parse(result);
      compressResponse(request, response, () => response.json(body));
    } else if (!route.response) {
      response.end();
    }
  };
}
