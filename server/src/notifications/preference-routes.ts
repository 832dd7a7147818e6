import type { Response } from "express";
import { z } from "zod";
import { createListSchema } from "../http/fields.ts";
import { defineRoute, type Route } from "../http/route.ts";
import { HTML_CONTENT, renderTemplate } from "../http/templates.ts";
import { editPreference, getPreferences } from "./preferences.ts";
import {
  channelsSchema,
  notificationTypeSchema,
  preferenceSchema,
} from "./schemas.ts";
import {
  endSubscription,
  findSubscription,
  type Subscription,
} from "./unsubscribe.ts";

const tokenParamsSchema = z.object({ token: z.string() });

function sendUnsubscribePage(
  response: Response,
  subscription: Subscription | undefined,
): void {
  response
    .status(subscription ? 200 : 404)
    .set("Cache-Control", "no-store")
    .send(renderTemplate("pages/unsubscribe", { subscription }));
}

export const preferenceRoutes: Route[] = [
  defineRoute({
    operationId: "listNotificationPreferences",
    summary: "List the channels of each notification type",
    method: "get",
    path: "/notification-preferences",
    security: "userSession",
    response: createListSchema(preferenceSchema),
    handler: (context, { userId }) => ({
      items: getPreferences(context, userId),
    }),
  }),
  defineRoute({
    operationId: "editNotificationPreference",
    summary: "Turn channels of one notification type on or off",
    method: "patch",
    path: "/notification-preferences/:type",
    security: "userSession",
    params: z.object({ type: notificationTypeSchema }),
    body: channelsSchema.partial(),
    response: preferenceSchema,
    handler: (context, { userId, params, body }) =>
      editPreference(context, userId, params.type, body),
  }),
  defineRoute({
    operationId: "getUnsubscribePage",
    summary: "Show the page that asks before it turns off one type of email",
    method: "get",
    path: "/unsubscribe/:token",
    security: "public",
    params: tokenParamsSchema,
    response: HTML_CONTENT,
    handler: (context, { params, response }) =>
      sendUnsubscribePage(response, findSubscription(context, params.token)),
  }),
  defineRoute({
    operationId: "confirmUnsubscribe",
    summary: "Turn off the type of email that carried the link",
    method: "post",
    path: "/unsubscribe/:token",
    security: "public",
    params: tokenParamsSchema,
    response: HTML_CONTENT,
    handler: (context, { params, response }) =>
      sendUnsubscribePage(response, endSubscription(context, params.token)),
  }),
];
