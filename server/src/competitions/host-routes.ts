import { announceCompetition } from "../alerts/service.ts";
import type { Context } from "../context.ts";
import { alignInvitesWithStart } from "../entries/waitlist.ts";
import { describeUploadBody } from "../files/schemas.ts";
import { deleteFile } from "../files/service.ts";
import { getFilePath } from "../files/storage.ts";
import { receiveUpload } from "../files/upload.ts";
import { createListSchema, idParamsSchema } from "../http/fields.ts";
import { pageQuerySchema } from "../http/pagination.ts";
import { defineRoute, type Route } from "../http/route.ts";
import { routes as extraRoutes } from "./extra-routes.ts";
import {
  createCompetition,
  deleteCompetition,
  editCompetition,
  getHostCompetitions,
  publishCompetition,
} from "./host-service.ts";
import { setPoster } from "./poster-service.ts";
import {
  competitionChangesSchema,
  competitionInputSchema,
  hostCompetitionSchema,
  type Competition,
} from "./schemas.ts";
import { routes as sectionRoutes } from "./section-routes.ts";
import { getHostCompetition, getPosterUrl } from "./service.ts";

function addPosterUrl(context: Context, competition: Competition): Competition {
  return { ...competition, posterUrl: getPosterUrl(context, competition) };
}

export const routes: Route[] = [
  defineRoute({
    operationId: "listHostCompetitions",
    summary: "List the host's competitions, drafts included",
    method: "get",
    path: "/host/competitions",
    security: "hostKey",
    query: pageQuerySchema,
    response: createListSchema(hostCompetitionSchema),
    handler(context, { hostId, query }) {
      const page = getHostCompetitions(context, hostId, query);
      return {
        ...page,
        items: page.items.map((item) => addPosterUrl(context, item)),
      };
    },
  }),
  defineRoute({
    operationId: "createCompetition",
    summary: "Create a competition as a draft",
    method: "post",
    path: "/host/competitions",
    security: "hostKey",
    body: competitionInputSchema,
    status: 201,
    response: hostCompetitionSchema,
    handler: (context, { hostId, body }) =>
      createCompetition(context, hostId, body),
  }),
  defineRoute({
    operationId: "getHostCompetition",
    summary: "Read one of the host's competitions",
    method: "get",
    path: "/host/competitions/:id",
    security: "hostKey",
    params: idParamsSchema,
    response: hostCompetitionSchema,
    handler: (context, { hostId, params }) =>
      addPosterUrl(context, getHostCompetition(context, hostId, params.id)),
  }),
  defineRoute({
    operationId: "editCompetition",
    summary: "Change a competition",
    method: "patch",
    path: "/host/competitions/:id",
    security: "hostKey",
    params: idParamsSchema,
    body: competitionChangesSchema,
    response: hostCompetitionSchema,
    handler: (context, { hostId, params, body }) =>
      context.database.transaction(() => {
        const competition = editCompetition(context, hostId, params.id, body);
        alignInvitesWithStart(context, competition);
        return addPosterUrl(context, competition);
      }),
  }),
  defineRoute({
    operationId: "deleteCompetition",
    summary: "Delete a competition that no other record refers to",
    method: "delete",
    path: "/host/competitions/:id",
    security: "hostKey",
    params: idParamsSchema,
    handler: (context, { hostId, params }) =>
      deleteCompetition(context, hostId, params.id),
  }),
  defineRoute({
    operationId: "publishCompetition",
    summary: "List the competition in the app, and send new-competition alerts",
    method: "post",
    path: "/host/competitions/:id/publication",
    security: "hostKey",
    params: idParamsSchema,
    response: hostCompetitionSchema,
    handler: (context, { hostId, params }) =>
      context.database.transaction(() => {
        const { competition, isFirstPublication } = publishCompetition(
          context,
          hostId,
          params.id,
        );
        if (isFirstPublication) announceCompetition(context, competition.id);
        return addPosterUrl(context, competition);
      }),
  }),
  defineRoute({
    operationId: "uploadPoster",
    summary: "Upload a portrait or landscape poster, replacing any earlier one",
    method: "put",
    path: "/host/competitions/:id/poster",
    security: "hostKey",
    params: idParamsSchema,
    rawBody: describeUploadBody(["poster"]),
    response: hostCompetitionSchema,
    async handler(context, { hostId, params, request, response }) {
      const { id } = getHostCompetition(context, hostId, params.id);
      const upload = await receiveUpload(context, request, response, {
        owner: { hostId },
        purposes: ["poster"],
      });
      try {
        const uploadPath = getFilePath(context, upload.id);
        return addPosterUrl(
          context,
          await setPoster(context, hostId, id, uploadPath),
        );
      } finally {
        deleteFile(context, upload.id);
      }
    },
  }),
  ...sectionRoutes,
  ...extraRoutes,
];
