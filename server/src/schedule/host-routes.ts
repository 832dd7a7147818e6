import { dryRunQuerySchema } from "../common/replacement.ts";
import { createListSchema, idParamsSchema } from "../http/fields.ts";
import { pageQuerySchema } from "../http/pagination.ts";
import { defineRoute, type Route } from "../http/route.ts";
import { getHostCheckIns } from "./check-in.ts";
import { scheduleBulkUpdateEventSchema } from "./events.ts";
import { editScheduleItem, shiftStage } from "./live-changes.ts";
import {
  hostCheckInSchema,
  scheduleDifferenceSchema,
  scheduleInputSchema,
  scheduleItemChangesSchema,
  scheduleItemSchema,
  scheduleSchema,
  stageShiftSchema,
} from "./schemas.ts";
import {
  getHostSchedule,
  publishSchedule,
  replaceSchedule,
} from "./service.ts";

export const routes: Route[] = [
  defineRoute({
    operationId: "getHostSchedule",
    summary: "Read a schedule, published or not",
    method: "get",
    path: "/host/competitions/:id/schedule",
    security: "hostKey",
    params: idParamsSchema,
    response: scheduleSchema,
    handler: (context, { hostId, params }) =>
      getHostSchedule(context, hostId, params.id),
  }),
  defineRoute({
    operationId: "replaceSchedule",
    summary: "Replace the whole schedule, keeping the ids of existing items",
    method: "put",
    path: "/host/competitions/:id/schedule",
    security: "hostKey",
    params: idParamsSchema,
    query: dryRunQuerySchema,
    body: scheduleInputSchema,
    isBulkWrite: true,
    response: scheduleDifferenceSchema,
    handler: (context, { hostId, params, query, body }) =>
      replaceSchedule(context, hostId, params.id, { ...body, ...query }),
  }),
  defineRoute({
    operationId: "publishSchedule",
    summary: "Publish the schedule, which fixes each originalStart",
    method: "post",
    path: "/host/competitions/:id/schedule/publication",
    security: "hostKey",
    params: idParamsSchema,
    response: scheduleSchema,
    handler: (context, { hostId, params }) =>
      publishSchedule(context, hostId, params.id),
  }),
  defineRoute({
    operationId: "editScheduleItem",
    summary:
      "Change one item; on_stage also finishes the item that held its stage",
    method: "patch",
    path: "/host/schedule-items/:id",
    security: "hostKey",
    params: idParamsSchema,
    body: scheduleItemChangesSchema,
    response: scheduleItemSchema,
    handler: (context, { hostId, params, body }) =>
      editScheduleItem(context, hostId, params.id, body),
  }),
  defineRoute({
    operationId: "shiftStage",
    summary: "Delay or advance a stage from this item to the end of its day",
    method: "post",
    path: "/host/schedule-items/:id/shift",
    security: "hostKey",
    params: idParamsSchema,
    body: stageShiftSchema,
    response: scheduleBulkUpdateEventSchema,
    handler: (context, { hostId, params, body }) =>
      shiftStage(context, hostId, params.id, body.minutes),
  }),
  defineRoute({
    operationId: "listHostCheckIns",
    summary: "List the entries, each with its check-in time or null",
    method: "get",
    path: "/host/competitions/:id/check-ins",
    security: "hostKey",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createListSchema(hostCheckInSchema),
    handler: (context, { hostId, params, query }) =>
      getHostCheckIns(context, hostId, params.id, query),
  }),
];
