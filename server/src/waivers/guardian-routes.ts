import { readFileSync } from "node:fs";
import { formatNames } from "../common/text.ts";
import { hashToken } from "../database/tokens.ts";
import { describeUploadBody } from "../files/schemas.ts";
import { deleteFile } from "../files/service.ts";
import { receiveUpload } from "../files/upload.ts";
import { parseInput } from "../http/errors.ts";
import { defineRoute, type Route } from "../http/route.ts";
import { HTML_CONTENT, renderTemplate } from "../http/templates.ts";
import { summariseNames } from "./mail.ts";
import { guardianFieldsSchema, waiverLinkParamsSchema } from "./schemas.ts";
import {
  getSignableLink,
  resolveWaiverLink,
  signWaiverByLink,
} from "./service.ts";

const signaturePadScript = readFileSync(
  new URL(import.meta.resolve("signature_pad")),
);

export const guardianRoutes: Route[] = [
  defineRoute({
    operationId: "getWaiverPage",
    summary: "Show a guardian the waiver; opening the link consumes nothing",
    method: "get",
    path: "/waivers/:token",
    security: "public",
    params: waiverLinkParamsSchema,
    response: HTML_CONTENT,
    handler(context, { params, response }) {
      const link = resolveWaiverLink(context, params.token);
      response.set("Cache-Control", "no-store");
      if (!link) {
        response.status(404).send(renderTemplate("pages/waiver-invalid", {}));
        return;
      }
      response.send(
        renderTemplate("pages/waiver", {
          competitionName: link.competitionName,
          nameSummary: summariseNames(link.performerNames),
          performerNames: formatNames(link.performerNames),
          text: link.text,
          textHash: hashToken(link.text),
          isSigned: link.state === "signed",
        }),
      );
    },
  }),
  defineRoute({
    operationId: "signWaiverByLink",
    summary: "Sign as a guardian, with a name and a signature image",
    method: "post",
    path: "/waivers/:token/signature",
    security: "public",
    params: waiverLinkParamsSchema,
    rawBody: describeUploadBody(["signature"], guardianFieldsSchema.shape),
    async handler(context, { params, request, response }) {
      const { userId } = getSignableLink(context, params.token);
      const image = await receiveUpload(context, request, response, {
        owner: { userId },
        purposes: ["signature"],
      });
      try {
        signWaiverByLink(context, params.token, {
          ...parseInput(guardianFieldsSchema, request.body),
          signatureImageId: image.id,
        });
      } catch (error) {
        deleteFile(context, image.id);
        throw error;
      }
    },
  }),
  defineRoute({
    operationId: "getSignaturePadScript",
    summary: "Serve the drawing library of the guardian's page",
    method: "get",
    path: "/static/signature-pad.js",
    security: "public",
    response: { contentTypes: ["text/javascript"] },
    handler(_context, { response }) {
      response.set("Cache-Control", "public, max-age=3600");
      response.type("js").send(signaturePadScript);
    },
  }),
];
