import { inviteWaitlistedEntries } from "../entries/waitlist.ts";
import { createListSchema, idParamsSchema } from "../http/fields.ts";
import { defineRoute, type Route } from "../http/route.ts";
import {
  sectionChangesSchema,
  sectionInputSchema,
  sectionSchema,
} from "./schemas.ts";
import {
  createSection,
  deleteSection,
  editSection,
} from "./section-service.ts";
import {
  getHostCompetition,
  getSectionAvailability,
  getSectionsWithAvailability,
} from "./service.ts";

export const routes: Route[] = [
  defineRoute({
    operationId: "listHostSections",
    summary: "List a competition's sections",
    method: "get",
    path: "/host/competitions/:id/sections",
    security: "hostKey",
    params: idParamsSchema,
    response: createListSchema(sectionSchema),
    handler(context, { hostId, params }) {
      const { id } = getHostCompetition(context, hostId, params.id);
      return { items: getSectionsWithAvailability(context, id) };
    },
  }),
  defineRoute({
    operationId: "createSection",
    summary: "Add a section",
    method: "post",
    path: "/host/competitions/:id/sections",
    security: "hostKey",
    params: idParamsSchema,
    body: sectionInputSchema,
    status: 201,
    response: sectionSchema,
    handler(context, { hostId, params, body }) {
      const section = createSection(context, hostId, params.id, body);
      return { ...section, ...getSectionAvailability(context, section) };
    },
  }),
  defineRoute({
    operationId: "editSection",
    summary: "Change a section. Added capacity is offered to the waitlist",
    method: "patch",
    path: "/host/sections/:id",
    security: "hostKey",
    params: idParamsSchema,
    body: sectionChangesSchema,
    response: sectionSchema,
    handler: (context, { hostId, params, body }) =>
      context.database.transaction(() => {
        const section = editSection(context, hostId, params.id, body);
        inviteWaitlistedEntries(context, section.id);
        return { ...section, ...getSectionAvailability(context, section) };
      }),
  }),
  defineRoute({
    operationId: "deleteSection",
    summary: "Delete a section that has no entries",
    method: "delete",
    path: "/host/sections/:id",
    security: "hostKey",
    params: idParamsSchema,
    handler: (context, { hostId, params }) =>
      deleteSection(context, hostId, params.id),
  }),
];
