import { createListSchema, idParamsSchema } from "../http/fields.ts";
import { defineRoute, type Route } from "../http/route.ts";
import { PDF_CONTENT, sendPdf } from "../pdf/render.ts";
import { checkInEntry, getCheckInWindows } from "./check-in.ts";
import { exportFullPdf, exportOwnCalendar, exportOwnPdf } from "./exports.ts";
import {
  checkInSchema,
  checkInWindowSchema,
  scheduleSchema,
} from "./schemas.ts";
import { getCachedSchedule } from "./service.ts";

export const routes: Route[] = [
  defineRoute({
    operationId: "getSchedule",
    summary: "Read a published schedule, in order of day and start",
    method: "get",
    path: "/competitions/:id/schedule",
    security: "public",
    params: idParamsSchema,
    response: scheduleSchema,
    handler(context, { params, response }) {
      response.setHeader("X-Robots-Tag", "noindex");
      return getCachedSchedule(context, params.id);
    },
  }),
  defineRoute({
    operationId: "getSchedulePdf",
    summary: "Download the full schedule",
    method: "get",
    path: "/competitions/:id/schedule.pdf",
    security: "public",
    params: idParamsSchema,
    response: PDF_CONTENT,
    async handler(context, { params, response }) {
      const { fileName, content } = await exportFullPdf(context, params.id);
      response.set({ "X-Robots-Tag": "noindex", "Cache-Control": "no-cache" });
      sendPdf(response, fileName, content);
    },
  }),
  defineRoute({
    operationId: "getOwnSchedulePdf",
    summary: "Download the account's own performances and rehearsals",
    method: "get",
    path: "/competitions/:id/my-schedule.pdf",
    security: "userSession",
    params: idParamsSchema,
    response: PDF_CONTENT,
    async handler(context, { userId, params, response }) {
      const file = await exportOwnPdf(context, userId, params.id);
      sendPdf(response, file.fileName, file.content);
    },
  }),
  defineRoute({
    operationId: "getOwnScheduleCalendar",
    summary: "Download the account's own schedule as an iCalendar file",
    method: "get",
    path: "/competitions/:id/my-schedule.ics",
    security: "userSession",
    params: idParamsSchema,
    response: { contentTypes: ["text/calendar"] },
    handler(context, { userId, params, response }) {
      const calendar = exportOwnCalendar(context, userId, params.id);
      response.attachment("My schedule.ics").send(calendar);
    },
  }),
  defineRoute({
    operationId: "listCheckInWindows",
    summary: "List the account's open and future check-in windows",
    method: "get",
    path: "/check-in-windows",
    security: "userSession",
    response: createListSchema(checkInWindowSchema),
    handler: (context, { userId }) => ({
      items: getCheckInWindows(context, userId),
    }),
  }),
  defineRoute({
    operationId: "checkInEntry",
    summary:
      "Check in an entry, and its performers' other entries whose window is open",
    method: "post",
    path: "/entries/:id/check-in",
    security: "userSession",
    params: idParamsSchema,
    response: checkInSchema,
    handler: (context, { userId, params }) =>
      checkInEntry(context, userId, params.id),
  }),
];
