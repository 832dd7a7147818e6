import { createListSchema, idParamsSchema } from "../http/fields.ts";
import { defineRoute, type Route } from "../http/route.ts";
import {
  profileChangesSchema,
  profileInputSchema,
  profileSchema,
} from "./schemas.ts";
import {
  createProfile,
  deleteProfile,
  editProfile,
  getProfiles,
} from "./service.ts";

export const routes: Route[] = [
  defineRoute({
    operationId: "listProfiles",
    summary: "List the account's performers and groups",
    method: "get",
    path: "/profiles",
    security: "userSession",
    response: createListSchema(profileSchema),
    handler: (context, { userId }) => ({ items: getProfiles(context, userId) }),
  }),
  defineRoute({
    operationId: "createProfile",
    summary: "Add a performer or a group",
    method: "post",
    path: "/profiles",
    security: "userSession",
    body: profileInputSchema,
    status: 201,
    response: profileSchema,
    handler: (context, { userId, body }) =>
      createProfile(context, userId, body),
  }),
  defineRoute({
    operationId: "editProfile",
    summary: "Change a profile",
    method: "patch",
    path: "/profiles/:id",
    security: "userSession",
    params: idParamsSchema,
    body: profileChangesSchema,
    response: profileSchema,
    handler: (context, { userId, params, body }) =>
      editProfile(context, userId, params.id, body),
  }),
  defineRoute({
    operationId: "deleteProfile",
    summary: "Delete a profile that has no active entries",
    method: "delete",
    path: "/profiles/:id",
    security: "userSession",
    params: idParamsSchema,
    handler: (context, { userId, params }) =>
      deleteProfile(context, userId, params.id),
  }),
];
