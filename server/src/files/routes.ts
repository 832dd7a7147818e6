import { z } from "zod";
import { createListSchema, idParamsSchema } from "../http/fields.ts";
import { defineRoute, type Route } from "../http/route.ts";
import { isReleasedJudgeAudio } from "../results/service.ts";
import { sendFile } from "./download.ts";
import {
  describeUploadBody,
  FILE_CONTENT,
  fileSchema,
  type FilePurpose,
} from "./schemas.ts";
import { getFile, getOwnedFile, getUserFiles } from "./service.ts";
import { receiveUpload } from "./upload.ts";

const USER_PURPOSES: FilePurpose[] = ["music", "sheet_music", "signature"];

export const routes: Route[] = [
  defineRoute({
    operationId: "uploadFile",
    summary: "Upload music, sheet music or a signature",
    method: "post",
    path: "/files",
    security: "userSession",
    rawBody: describeUploadBody(USER_PURPOSES),
    status: 201,
    response: fileSchema,
    handler: (context, { userId, request, response }) =>
      receiveUpload(context, request, response, {
        owner: { userId },
        purposes: USER_PURPOSES,
      }),
  }),
  defineRoute({
    operationId: "listFiles",
    summary: "List the account's uploads for reuse, newest first",
    method: "get",
    path: "/files",
    security: "userSession",
    query: z.object({ purpose: z.enum(["music", "sheet_music"]) }),
    response: createListSchema(fileSchema),
    handler: (context, { userId, query }) => ({
      items: getUserFiles(context, userId, query.purpose),
    }),
  }),
  defineRoute({
    operationId: "downloadFile",
    summary: "Download an own upload or released judge audio; supports Range",
    method: "get",
    path: "/files/:id",
    security: "userSession",
    params: idParamsSchema,
    response: FILE_CONTENT,
    handler(context, { userId, params, response }) {
      const file = isReleasedJudgeAudio(context, userId, params.id)
        ? getFile(context, params.id)
        : getOwnedFile(context, { userId }, params.id);
      return sendFile(context, response, file);
    },
  }),
];
