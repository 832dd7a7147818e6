import type { Request, RequestHandler, Response } from "express";
import type { z } from "zod";
import type { Context } from "../context.ts";
import type { SerializedJson } from "./response-cache.ts";

/** The fields that each security scheme adds to a handler's input. */
export interface CallerBySecurity {
  public: object;
  userSession: { userId: string; sessionId: string };
  hostKey: { hostId: string };
}
export type Security = keyof CallerBySecurity;

/** A body that is not JSON. The handler reads `request` or writes `response` itself. */
export interface RawContent {
  contentTypes: string[];
  schema?: z.ZodType;
}

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;
type HandlerResult<Schema> = Schema extends z.ZodType
  ? z.input<Schema> | SerializedJson
  : void;

export interface Route<
  Scheme extends Security = Security,
  Params = z.ZodObject,
  Query = z.ZodObject,
  Headers = z.ZodObject,
  Body = z.ZodType,
  Result = z.ZodType | RawContent,
> {
  operationId: string;
  summary: string;
  method: "get" | "post" | "put" | "patch" | "delete";
  /** Express syntax, such as `/profiles/:id`. */
  path: string;
  security: Scheme;
  params?: Params;
  query?: Query;
  /** Keys are lower-case header names. */
  headers?: Headers;
  body?: Body;
  rawBody?: RawContent;
  /** Raises the JSON body limit from 1 MB to 30 MB. */
  isBulkWrite?: boolean;
  /** Without a response the status is 204. A schema also removes undeclared fields. */
  response?: Result;
  status?: 200 | 201 | 202;
  /** Called once per app. The middleware runs after authentication and JSON parsing. */
  createMiddleware?: (context: Context) => RequestHandler[];
  handler(
    context: Context,
    input: CallerBySecurity[Scheme] & {
      params: Parsed<Params>;
      query: Parsed<Query>;
      headers: Parsed<Headers>;
      body: Parsed<Body>;
      request: Request;
      response: Response;
    },
  ): HandlerResult<Result> | Promise<HandlerResult<Result>>;
}

/** Infers the handler's types from the schemas. Validation and OpenAPI read the same object. */
export function defineRoute<
  Scheme extends Security,
  Params extends z.ZodObject | undefined = undefined,
  Query extends z.ZodObject | undefined = undefined,
  Headers extends z.ZodObject | undefined = undefined,
  Body extends z.ZodType | undefined = undefined,
  Result extends z.ZodType | RawContent | undefined = undefined,
>(route: Route<Scheme, Params, Query, Headers, Body, Result>): Route {
  return route as unknown as Route;
}

export function getSuccessStatus(route: Route): number {
  return route.status ?? (route.response ? 200 : 204);
}
