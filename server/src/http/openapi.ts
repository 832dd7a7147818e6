import { z } from "zod";
import {
  createDocument,
  type ZodOpenApiContentObject,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from "zod-openapi";
import { errorSchema } from "./errors.ts";
import { getSuccessStatus, type RawContent, type Route } from "./route.ts";

/** `eventSchemas` are the socket payloads; each needs `.meta({ id })` to become a component. */
export function createOpenApiDocument(
  routes: Route[],
  eventSchemas: z.ZodType[],
): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, "{$1}");
    paths[path] = { ...paths[path], [route.method]: describeOperation(route) };
  }
  return createDocument({
    openapi: "3.1.0",
    info: { title: "Sidestage API", version: "1.0.0" },
    paths,
    components: {
      schemas: Object.fromEntries(
        eventSchemas.map((schema) => [schema.meta()?.id, schema]),
      ),
      securitySchemes: {
        userSession: {
          type: "http",
          scheme: "bearer",
          description: "Token from POST /auth/sessions",
        },
        hostKey: {
          type: "http",
          scheme: "bearer",
          description: "Key from the create-host command",
        },
      },
    },
  });
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  const body = route.body ?? route.rawBody;
  return {
    operationId: route.operationId,
    summary: route.summary,
    security: route.security === "public" ? [] : [{ [route.security]: [] }],
    requestParams: {
      ...(route.params && { path: route.params }),
      ...(route.query && { query: route.query }),
      ...(route.headers && { header: route.headers }),
    },
    requestBody: body && { required: true, content: describeContent(body) },
    responses: {
      [getSuccessStatus(route)]: {
        description: "Success",
        content: route.response && describeContent(route.response),
      },
      default: { description: "Error", content: describeContent(errorSchema) },
    },
  };
}

function describeContent(
  content: z.ZodType | RawContent,
): ZodOpenApiContentObject {
  if (content instanceof z.ZodType)
    return { "application/json": { schema: content } };
  const schema = content.schema ?? { type: "string", format: "binary" };
  return Object.fromEntries(
    content.contentTypes.map((contentType) => [contentType, { schema }]),
  );
}
