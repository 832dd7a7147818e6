import type { RequestHandler } from "express";
import { entrySchema } from "../entries/schemas.ts";
import { describeUploadBody, fileSchema } from "../files/schemas.ts";
import { idParamsSchema } from "../http/fields.ts";
import { limitFailuresByAddress } from "../http/rate-limit.ts";
import { defineRoute, type Route } from "../http/route.ts";
import { HTML_CONTENT, renderTemplate } from "../http/templates.ts";
import {
  createPairingCode,
  getPairingTarget,
  PAIRING_PAGE_PATH,
  receivePairedUpload,
} from "./pairing.ts";
import {
  entryChangesSchema,
  pairingCodeSchema,
  pairingParamsSchema,
  pairingTargetSchema,
} from "./schemas.ts";
import { editEntry } from "./service.ts";

/** A whole theatre shares one IP address, and each of its uploads counts until it succeeds. */
function limitWrongCodes(): RequestHandler[] {
  return [limitFailuresByAddress({ limit: 500, windowMinutes: 10 })];
}

export const routes: Route[] = [
  defineRoute({
    operationId: "editEntry",
    summary: "Change an entry's title, answers, music or sheet music",
    method: "patch",
    path: "/entries/:id",
    security: "userSession",
    params: idParamsSchema,
    body: entryChangesSchema,
    response: entrySchema,
    handler: (context, { userId, params, body }) =>
      editEntry(context, userId, params.id, body),
  }),
  defineRoute({
    operationId: "createPairingCode",
    summary: "Create a 10-minute code for uploading to an entry",
    method: "post",
    path: "/entries/:id/pairing-codes",
    security: "userSession",
    params: idParamsSchema,
    status: 201,
    response: pairingCodeSchema,
    handler: (context, { userId, params }) =>
      createPairingCode(context, userId, params.id),
  }),
  defineRoute({
    operationId: "getPairingPage",
    summary: "Show the page for uploading from a computer",
    method: "get",
    path: PAIRING_PAGE_PATH,
    security: "public",
    response: HTML_CONTENT,
    handler(_context, { response }) {
      response.send(renderTemplate("pages/pairing", {}));
    },
  }),
  defineRoute({
    operationId: "getPairingTarget",
    summary: "Describe the entry that a pairing code uploads to",
    method: "get",
    path: "/pairing/:code",
    security: "public",
    params: pairingParamsSchema,
    response: pairingTargetSchema,
    createMiddleware: limitWrongCodes,
    handler(context, { params, response }) {
      response.set("Cache-Control", "no-store");
      return getPairingTarget(context, params.code);
    },
  }),
  defineRoute({
    operationId: "uploadPairedFile",
    summary: "Upload music or sheet music to a pairing code's entry",
    method: "post",
    path: "/pairing/:code/files",
    security: "public",
    params: pairingParamsSchema,
    rawBody: describeUploadBody(["music", "sheet_music"]),
    status: 201,
    response: fileSchema,
    createMiddleware: limitWrongCodes,
    handler: (context, { params, request, response }) =>
      receivePairedUpload(context, params.code, request, response),
  }),
];
