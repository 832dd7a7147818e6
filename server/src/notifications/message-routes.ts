import { z } from "zod";
import { createListSchema, idParamsSchema, idSchema } from "../http/fields.ts";
import { pageQuerySchema } from "../http/pagination.ts";
import { defineRoute, type Route } from "../http/route.ts";
import {
  getMessage,
  getMessages,
  getPushFeed,
  getUnreadCount,
  markInboxRead,
  setMessageDeleted,
  setMessageRead,
} from "./inbox.ts";
import { messageSchema, pushFeedSchema } from "./schemas.ts";

export const messageRoutes: Route[] = [
  defineRoute({
    operationId: "listMessages",
    summary: "List the inbox, newest first, with its count of unread messages",
    method: "get",
    path: "/messages",
    security: "userSession",
    query: pageQuerySchema,
    response: createListSchema(messageSchema)
      .extend({ unreadCount: z.int() })
      .meta({ id: "MessagePage" }),
    handler: (context, { userId, query }) => ({
      ...getMessages(context, userId, query),
      unreadCount: getUnreadCount(context, userId),
    }),
  }),
  defineRoute({
    operationId: "markInboxRead",
    summary: "Mark one message and every older message as read",
    method: "post",
    path: "/messages/read",
    security: "userSession",
    body: z.object({ newestMessageId: idSchema }),
    handler: (context, { userId, body }) =>
      markInboxRead(context, userId, body.newestMessageId),
  }),
  defineRoute({
    operationId: "getMessage",
    summary: "Read a message, on whichever channel it was delivered",
    method: "get",
    path: "/messages/:id",
    security: "userSession",
    params: idParamsSchema,
    response: messageSchema,
    handler: (context, { userId, params }) =>
      getMessage(context, userId, params.id),
  }),
  defineRoute({
    operationId: "editMessage",
    summary: "Mark a message as read or unread",
    method: "patch",
    path: "/messages/:id",
    security: "userSession",
    params: idParamsSchema,
    body: z.object({ read: z.boolean() }),
    response: messageSchema,
    handler: (context, { userId, params, body }) =>
      setMessageRead(context, userId, params.id, body.read),
  }),
  defineRoute({
    operationId: "deleteMessage",
    summary: "Delete a message",
    method: "delete",
    path: "/messages/:id",
    security: "userSession",
    params: idParamsSchema,
    handler: (context, { userId, params }) =>
      setMessageDeleted(context, userId, params.id, true),
  }),
  defineRoute({
    operationId: "restoreMessage",
    summary: "Undo the deletion of a message",
    method: "post",
    path: "/messages/:id/restoration",
    security: "userSession",
    params: idParamsSchema,
    handler: (context, { userId, params }) =>
      setMessageDeleted(context, userId, params.id, false),
  }),
  defineRoute({
    operationId: "getPushFeed",
    summary:
      "List the messages that the phone should raise as notifications, oldest first",
    method: "get",
    path: "/push-feed",
    security: "userSession",
    query: z.object({
      after: idSchema.optional().meta({
        description:
          "The previous response's cursor. Without it, items is empty",
      }),
    }),
    response: pushFeedSchema,
    handler: (context, { userId, query }) =>
      getPushFeed(context, userId, query.after),
  }),
];
