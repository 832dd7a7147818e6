import { idParamsSchema } from "../http/fields.ts";
import { defineRoute, type Route } from "../http/route.ts";
import { sendFile } from "./download.ts";
import {
  describeUploadBody,
  FILE_CONTENT,
  fileSchema,
  type FilePurpose,
} from "./schemas.ts";
import { getFileForHost } from "./service.ts";
import { receiveUpload } from "./upload.ts";

const HOST_PURPOSES: FilePurpose[] = ["judge_audio", "report"];

export const routes: Route[] = [
  defineRoute({
    operationId: "uploadHostFile",
    summary: "Upload judge audio or a report",
    method: "post",
    path: "/host/files",
    security: "hostKey",
    rawBody: describeUploadBody(HOST_PURPOSES),
    status: 201,
    response: fileSchema,
    handler: (context, { hostId, request, response }) =>
      receiveUpload(context, request, response, {
        owner: { hostId },
        purposes: HOST_PURPOSES,
      }),
  }),
  defineRoute({
    operationId: "downloadHostFile",
    summary:
      "Download an own upload, or an entrant's music, sheet music or signature",
    method: "get",
    path: "/host/files/:id",
    security: "hostKey",
    params: idParamsSchema,
    response: FILE_CONTENT,
    handler: (context, { hostId, params, response }) =>
      sendFile(context, response, getFileForHost(context, hostId, params.id)),
  }),
];
